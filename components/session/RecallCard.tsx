import { Facts } from '@/components/reader/Facts';
import { RatingBar } from '@/components/reader/RatingBar';
import { RichText } from '@/components/reader/RichText';
import { TopicHeader } from '@/components/reader/TopicHeader';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Body, Footer } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAccountState } from '@/lib/account/use-account';
import { hideAnswers, markAnswers, type Span } from '@/lib/topics/figures';
import type { Topic } from '@/lib/topics/topic';
import { useKeys } from '@/lib/use-keys';
import { formatDay } from '@/lib/wording';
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
  const { title, eventDate } = topic.heading;
  const texts = facts ?? [topic.text.readText];
  const marked = markAnswers(title, texts, formatDay(eventDate, 'd MMMM yyyy'));
  const show = (line: Span[]) => (isRevealed ? line : hideAnswers(line));
  const spans = marked.facts.map(show);
  useKeys({ ArrowRight: onReveal });
  return (
    <>
      <Body>
        <TopicHeader topic={topic} headline={show(marked.headline)} />
        <Card style={{ gap: 14 }}>
          <Text variant="capitals" tone="muted" level={2}>
            {isRevealed ? 'The answer' : 'Recall what is hidden'}
          </Text>
          {facts ? <Facts facts={spans} /> : <RichText spans={spans.flat()} />}
        </Card>
        <Button kind="quiet" icon="clone" label="Open the four layers" onPress={onOpenLayers} />
      </Body>
      <Footer key={String(isRevealed)}>
        {isRevealed ? (
          <RatingBar heading={topic.heading} />
        ) : (
          <Button label="Show answer" onPress={onReveal} />
        )}
      </Footer>
    </>
  );
}
