import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { Loaded } from '@/components/ui/Loaded';
import { Body, Header, Screen, TopBar } from '@/components/ui/Screen';
import { useAccount, useAccountState } from '@/lib/account/use-account';
import { paperQuery } from '@/lib/tests/test-queries';
import { selectAttempt } from '@/store/account-state';
import { Questions } from './Questions';
import { Results } from './Results';

export function PaperScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(paperQuery(useAccount(), id));
  const attempt = useAccountState((state) => selectAttempt(state, id));
  const paper = query.data;
  if (!paper) {
    return (
      <Screen>
        <TopBar />
        <Body>
          <Header title="Test" />
          <Loaded query={query} shape="article">
            {() => null}
          </Loaded>
        </Body>
      </Screen>
    );
  }
  const isOver = attempt?.isSubmitted || paper.questions.length === 0;
  return (
    <Screen>
      {isOver ? (
        <Results paper={paper} answers={attempt?.answers ?? []} />
      ) : (
        <Questions paper={paper} attempt={attempt} />
      )}
    </Screen>
  );
}
