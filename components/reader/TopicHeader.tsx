import { Column, Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useAccountState } from '@/lib/account/use-account';
import type { Span } from '@/lib/topics/figures';
import { shownPlacement, type Topic } from '@/lib/topics/topic';
import { formatDay } from '@/lib/wording';
import { selectExamId } from '@/store/account-state';
import { RichText } from './RichText';

export function TopicHeader({
  topic: { heading, text },
  headline = [{ kind: 'plain', text: heading.title }],
}: {
  topic: Topic;
  headline?: Span[];
}) {
  const { subject } = shownPlacement(heading, useAccountState(selectExamId));
  return (
    <Column gap={8} style={{ paddingVertical: 4 }}>
      <Row wraps gap={6}>
        <Pill label={subject} />
        {heading.isSample && <Pill tone="info" label="Sample" />}
        <Text variant="small" tone="muted">
          {formatDay(heading.eventDate)}
        </Text>
        {text.correctedOn && (
          <Pill tone="info" label={`Corrected ${formatDay(text.correctedOn)}`} />
        )}
      </Row>
      <RichText variant="headline" level={1} spans={headline} />
    </Column>
  );
}
