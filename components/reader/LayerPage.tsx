import { SKIPPED_ANSWER } from '@study/entries';
import { EXAMS } from '@study/exams';
import { memo, useState } from 'react';
import { LockedLayer } from '@/components/paywall/Locks';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAccount, useAccountState } from '@/lib/account/use-account';
import { emphasiseFigures } from '@/lib/topics/figures';
import { LAST_FREE_LAYER, type Layer, LAYERS, type TopicText } from '@/lib/topics/topic';
import { selectHasFullAccess } from '@/store/account-state';
import { Facts } from './Facts';
import { QuestionCard } from './QuestionCard';
import { RichText } from './RichText';

const Prose = ({ text }: { text: string }) => (
  <Column>
    {text.split(/\s*\n\s*/).map((paragraph, index) => (
      <RichText key={index} spans={emphasiseFigures(paragraph)} />
    ))}
  </Column>
);

function WhyItMatters({ pro }: { pro: NonNullable<TopicText['pro']> }) {
  const [chosen, setChosen] = useState<number>();
  const isOpen = chosen === undefined;
  return (
    <Column gap={8}>
      <Text variant="capitals" tone="muted" level={2}>
        Examiner’s angle · {EXAMS[pro.examId].name}
      </Text>
      <Prose text={pro.whyAngle} />
      <Text variant="capitals" tone="muted" level={2} style={{ marginTop: 14 }}>
        Sample question
      </Text>
      <QuestionCard
        question={pro.sampleQuestion}
        chosen={chosen}
        onChoose={isOpen ? setChosen : undefined}
      />
      {isOpen && (
        <Button kind="quiet" label="Reveal the answer" onPress={() => setChosen(SKIPPED_ANSWER)} />
      )}
    </Column>
  );
}

export const LayerPage = memo(function LayerPage({
  layer,
  text,
}: {
  layer: Layer;
  text: TopicText;
}) {
  const { refresh } = useAccount();
  const hasFullAccess = useAccountState(selectHasFullAccess);
  if (layer <= LAST_FREE_LAYER)
    return <Prose text={layer === 0 ? text.readText : text.understandText} />;
  if (!hasFullAccess) return <LockedLayer name={LAYERS[layer]} />;
  if (!text.pro)
    return <Notice message="This layer will arrive with the next download." onRetry={refresh} />;
  return layer === 2 ? (
    <Facts facts={text.pro.rememberFacts.map(emphasiseFigures)} />
  ) : (
    <WhyItMatters pro={text.pro} />
  );
});
