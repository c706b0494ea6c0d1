import { useQuery } from '@tanstack/react-query';
import { useAccount, useAccountState } from '@/lib/account/use-account';
import { selectTopicVersion, topicQuery } from './topic-query';

export function useTopic(topicId: string) {
  const version = useAccountState((state) => selectTopicVersion(state, topicId));
  return useQuery(topicQuery(useAccount(), topicId, version));
}
