import type { ExamId } from '@study/exams';
import { memo } from 'react';
import { CardButton } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { openTopic } from '@/lib/navigation';
import { type Heading, shownPlacement } from '@/lib/topics/topic';

const IMPORTANCE = { 1: 'Good to know', 2: 'Important', 3: 'High importance' };

export const TopicRow = memo(function TopicRow({
  heading,
  examId,
  isRead,
}: {
  heading: Heading;
  examId: ExamId | null;
  isRead?: boolean;
}) {
  const { subject, importance } = shownPlacement(heading, examId);
  const notes = [subject, IMPORTANCE[importance], heading.isSample && 'Sample', isRead && 'Done'];
  return (
    <CardButton
      role="link"
      aria-label={[heading.title, ...notes].filter(Boolean).join('. ')}
      onPress={() => openTopic(heading.id)}
    >
      <Row gap={12}>
        <Column fills gap={7}>
          <Row wraps gap={6}>
            <Pill label={subject} />
            {importance === 3 && <Pill tone="important" label={IMPORTANCE[3]} />}
            <Text variant="tiny" tone="muted">
              {[importance < 3 && IMPORTANCE[importance], heading.isSample && 'Sample']
                .filter(Boolean)
                .join(' · ')}
            </Text>
          </Row>
          <Text isStrong tone={isRead ? 'secondary' : 'text'}>
            {heading.title}
          </Text>
        </Column>
        {isRead && <Icon name="check-circle" tone="done" size={22} />}
      </Row>
    </CardButton>
  );
});
