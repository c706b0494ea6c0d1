import type { ExamId } from '@study/exams';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListBody } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { Heading } from '@/lib/topics/topic';
import { TopicRow } from './TopicRow';

/** A string is the label of the topics that follow it. */
export type ListRow = Heading | string;

interface Props {
  rows: ListRow[];
  examId: ExamId | null;
  footer?: ReactElement | null;
  onEndReached?: () => void;
  children: ReactNode;
}

export const TopicList = ({ rows, examId, footer, ...rest }: Props) => (
  <ListBody
    {...rest}
    data={rows}
    keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
    ListFooterComponent={footer}
    renderItem={({ item }) =>
      typeof item === 'string' ? (
        <Text variant="capitals" tone="muted" level={2} style={styles.label}>
          {item}
        </Text>
      ) : (
        <TopicRow heading={item} examId={examId} />
      )
    }
  />
);

const styles = StyleSheet.create({ label: { marginTop: 8 } });
