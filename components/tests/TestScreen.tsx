import { EXAMS } from '@study/exams';
import { scoreAnswers } from '@study/scoring';
import { useQuery } from '@tanstack/react-query';
import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { Button } from '@/components/ui/Button';
import { HeroCard, LinkRow, Section } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { EmptyState } from '@/components/ui/Notice';
import { Body, Header, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAccount, useAccountState } from '@/lib/account/use-account';
import { nameTestSet, overviewQuery, type TestOverview } from '@/lib/tests/test-queries';
import { counted, formatDay } from '@/lib/wording';
import { selectAttempt, selectExamId } from '@/store/account-state';

type TestSet = TestOverview['sets'][number];

function useStanding({ id, answerKey }: TestSet) {
  const attempt = useAccountState((state) => selectAttempt(state, id));
  const { score, outOf } = scoreAnswers(attempt?.answers ?? [], answerKey);
  const open = () => router.navigate({ pathname: '/paper/[id]', params: { id } });
  if (!attempt) return { open, detail: counted(outOf, 'question'), action: 'Start test' };
  if (!attempt.isSubmitted) return { open, detail: 'In progress', action: 'Continue test' };
  return { open, detail: `Scored ${score} out of ${outOf}`, action: 'See results' };
}

function CurrentSet({ set }: { set: TestSet }) {
  const { open, detail, action } = useStanding(set);
  return (
    <HeroCard label="Weekly set" title={nameTestSet(set)}>
      <Text tone="onAccent">{detail}</Text>
      <Button kind="onHero" label={action} onPress={open} />
    </HeroCard>
  );
}

function SetRow({ set }: { set: TestSet }) {
  const { open, detail } = useStanding(set);
  return (
    <LinkRow
      title={nameTestSet(set)}
      detail={set.section ? `${formatDay(set.createdOn)} · ${detail}` : detail}
      onPress={open}
    />
  );
}

function Sets({ sets }: TestOverview) {
  const [current, ...past] = sets.filter(({ weekStart }) => weekStart);
  const rowsOf = (listed: TestSet[]) => listed.map((set) => <SetRow key={set.id} set={set} />);
  return (
    <>
      {current ? (
        <CurrentSet set={current} />
      ) : (
        <EmptyState
          icon="calendar-o"
          title="Your first weekly set arrives after your first week of reading."
        />
      )}
      <Section label="By subject">
        <LinkRow
          title="Sectional test"
          detail="10 or 20 questions from one section"
          onPress={() => router.navigate('/sectional')}
        />
        {rowsOf(sets.filter(({ section }) => section))}
      </Section>
      {past.length > 0 && <Section label="Past sets">{rowsOf(past)}</Section>}
    </>
  );
}

export function TestScreen() {
  const examId = useAccountState(selectExamId);
  const overview = useQuery(overviewQuery(useAccount(), examId));
  const { refetch } = overview;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  return (
    <Screen isTab>
      <Body>
        <Header
          above={EXAMS[examId].name}
          title="Test"
          below="A set each Sunday, and any section at any time"
        />
        <Loaded query={overview} shape="heroAndRows">
          {(data) => <Sets {...data} />}
        </Loaded>
      </Body>
    </Screen>
  );
}
