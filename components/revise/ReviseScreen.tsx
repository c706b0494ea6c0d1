import { EXAMS } from '@study/exams';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { FreeCapNote } from '@/components/paywall/Locks';
import { Downloaded } from '@/components/shell/Downloaded';
import { PinnedSyncNotice } from '@/components/shell/SyncNotice';
import { type ListRow, TopicList } from '@/components/topics/TopicList';
import { Button } from '@/components/ui/Button';
import { HeroCard, Section } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/Notice';
import { Header, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAccount, useAccountState, useShownState } from '@/lib/account/use-account';
import { openSession } from '@/lib/navigation';
import { selectStudyDay, type StudyDay } from '@/lib/reviews/study-day';
import { counted, describeDay } from '@/lib/wording';
import { type AccountState, selectExamId } from '@/store/account-state';
import { WeekChart } from './WeekChart';

function upcomingRows(
  { plan, resting, today }: StudyDay,
  headings: AccountState['headings'],
): ListRow[] {
  const group = (label: string, topicIds: string[]) =>
    topicIds.length > 0 ? [label, ...topicIds.flatMap((id) => headings.get(id) ?? [])] : [];
  return [
    ...plan.upcoming.flatMap(({ day, topicIds }) => group(describeDay(day, today), topicIds)),
    ...group('If time allows', plan.ifTimeAllows),
    ...group('Not being revised', resting),
  ];
}

function RevisionHero({ day: { plan } }: { day: StudyDay }) {
  const account = useAccount();
  const count = plan.portion.length + plan.repeats.length;
  const start = () => openSession(account, null);
  return (
    <HeroCard
      label="Today’s revision"
      title={count > 0 ? `${count} to revise today` : 'Nothing more to revise today'}
    >
      <Text tone="onAccent">
        {count > 0
          ? `About ${counted(count, 'minute')}. Stop whenever you like.`
          : 'Each topic returns on its own day.'}
      </Text>
      {count > 0 && <Button kind="onHero" icon="play" label="Start revision" onPress={start} />}
      {count === 0 && plan.aFewMore.length > 0 && (
        <Button kind="onHero" label="Revise a few more" onPress={start} />
      )}
    </HeroCard>
  );
}

export function ReviseScreen() {
  const day = useShownState(selectStudyDay);
  const examId = useAccountState(selectExamId);
  const headings = useAccountState((state) => state.headings);
  const rows = useMemo(() => upcomingRows(day, headings), [day, headings]);
  const hasQueue = day.queued.size > 0;
  return (
    <Screen isTab>
      <TopicList rows={rows} examId={examId}>
        <Header
          above={EXAMS[examId].name}
          title="Revise"
          below="Each topic returns before you would forget it"
        />
        <Downloaded hasContent={hasQueue}>
          {hasQueue ? (
            <>
              <RevisionHero day={day} />
              {day.plan.locked.size > 0 && <FreeCapNote />}
              <Section label="Next 7 days">
                <WeekChart day={day} />
              </Section>
              {rows.length > 0 && <Section label="Upcoming" />}
            </>
          ) : (
            <EmptyState icon="book" title="Read a topic to start your revision queue.">
              <Button
                kind="secondary"
                label="See today’s topics"
                onPress={() => router.navigate('/')}
              />
            </EmptyState>
          )}
        </Downloaded>
      </TopicList>
      <PinnedSyncNotice />
    </Screen>
  );
}
