import { useQuery } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { Loaded } from '@/components/ui/Loaded';
import { EmptyState } from '@/components/ui/Notice';
import { Body, Header, Screen, TopBar } from '@/components/ui/Screen';
import { useAccount, useAccountState } from '@/lib/account/use-account';
import { flaggedQuery } from '@/lib/review-desk/flagged';
import { FlaggedCard } from './FlaggedCard';

function FlaggedTopics() {
  return (
    <Loaded query={useQuery(flaggedQuery(useAccount()))} shape="rows">
      {(topics) =>
        topics.length > 0 ? (
          topics.map((topic) => <FlaggedCard key={`${topic.id}/${topic.revision}`} topic={topic} />)
        ) : (
          <EmptyState
            icon="flag-o"
            title="No topic is flagged"
            detail="Readers’ reports will appear here."
          />
        )
      }
    </Loaded>
  );
}

export function TopicReviewScreen() {
  const isEditor = useAccountState(({ profile }) => profile?.role === 'editor');
  return (
    <Screen>
      <TopBar isWide />
      <Body isWide>
        <Header
          above="For editors"
          title="Topic Review"
          below="Reported topics, the longest waiting first"
        />
        {isEditor && Platform.OS === 'web' ? (
          <FlaggedTopics />
        ) : (
          <EmptyState icon="lock" title="Only editors can open this, on the web" />
        )}
      </Body>
    </Screen>
  );
}
