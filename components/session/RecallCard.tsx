import { Facts } from '@/components/reader/Facts';
import { RatingBar } from '@/components/reader/RatingBar';
import { RichText } from '@/components/reader/RichText';
import { TopicHeader } from '@/components/reader/TopicHeader';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Body, Footer } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAccountState } from '@/lib/account/use-account';
import { emphasiseFigures, hideFigures } from '@/lib/topics/figures';
import type { Topic } from '@/lib/topics/topic';
import { useKeys } from '@/lib/use-keys';
import { selectHasFullAccess } from '@/store/account-state';

interface Props {
  topic: Topic;
  isRevealed: boolean;
  onReveal: () => void;
  onOpenLayers: () => void;
}

/** A review asks for recall before it shows the answer. */
export function RecallCard({ topic, isRevealed, onReveal, onOpenLayers }: Props) {
  const facts = useAccountState(selectHasFullAccess) ? topic.text.pro?.rememberFacts : undefined;
  const toSpans = isRevealed ? emphasiseFigures : hideFigures;
  useKeys({ ArrowRight: onReveal });
  return (
    <>
      <Body>
        <TopicHeader topic={topic} hidesFigures={!isRevealed} />
        <Card style={{ gap: 14 }}>
          <Text variant="capitals" tone="muted" level={2}>
            {isRevealed ? 'The answer' : 'Recall what is hidden'}
          </Text>
          {facts ? (
            <Facts facts={facts.map(toSpans)} />
          ) : (
            <RichText spans={toSpans(topic.text.readText)} />
          )}
        </Card>
        <Button kind="quiet" icon="clone" label="Open the four layers" onPress={onOpenLayers} />
      </Body>
      <Footer>
        {isRevealed ? (
          <RatingBar heading={topic.heading} />
        ) : (
          <Button label="Show answer" onPress={onReveal} />
        )}
      </Footer>
    </>
  );
}
