import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/Notice';
import { Body, Header } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import type { Topic } from '@/lib/topics/topic';
import { useTopic } from '@/lib/topics/use-topic';

interface Props {
  topicId: string;
  /** The button to offer when the topic cannot be shown. */
  wayOn: ReactNode;
  children: (topic: Topic) => ReactNode;
}

export function WithTopic({ topicId, wayOn, children }: Props) {
  const { data: topic, error, isPending, refetch } = useTopic(topicId);
  if (topic) return children(topic);
  if (isPending) {
    return (
      <Body>
        <Skeleton shape="article" />
      </Body>
    );
  }
  return (
    <Body>
      <Header title="Topic unavailable" />
      {error ? (
        <EmptyState
          icon="cloud-download"
          title="It is not on this device yet"
          detail={error.message}
        >
          <Button kind="secondary" label="Retry" onPress={() => refetch()} />
          {wayOn}
        </EmptyState>
      ) : (
        <EmptyState icon="unlink" title="It was withdrawn, or the link is wrong">
          {wayOn}
        </EmptyState>
      )}
    </Body>
  );
}
