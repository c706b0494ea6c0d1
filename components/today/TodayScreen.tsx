import { type Day, daysBetween } from '@study/days';
import { EXAMS } from '@study/exams';
import { router } from 'expo-router';
import { SavedWindows } from '@/components/settings/WindowsEditor';
import { Downloaded } from '@/components/shell/Downloaded';
import { PinnedSyncNotice } from '@/components/shell/SyncNotice';
import { TopicRow } from '@/components/topics/TopicRow';
import { Button, IconButton } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { EmptyState } from '@/components/ui/Notice';
import { Body, Header, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAccount, useAccountState, useShownState } from '@/lib/account/use-account';
import { selectStudyDay } from '@/lib/reviews/study-day';
import type { EditionTopic } from '@/lib/topics/editions';
import { useTask } from '@/lib/use-task';
import { formatDay } from '@/lib/wording';
import {
  type AccountState,
  selectExamId,
  selectLacksDownload,
  selectSettings,
} from '@/store/account-state';
import { ExamPassedCard } from './ExamPassedCard';
import { SessionHero } from './SessionHero';

function selectGreeting({ nowMs }: AccountState): string {
  const hour = new Date(nowMs).getHours();
  return hour < 4 || hour >= 17 ? 'Good evening' : hour < 12 ? 'Good morning' : 'Good afternoon';
}

function describeWait(examDate: Day | null, today: Day): string {
  if (!examDate || examDate < today) return '';
  const days = daysBetween(today, examDate);
  return ` · Exam ${['today', 'tomorrow'][days] ?? `in ${days} days`}`;
}

function OfflineReadiness() {
  const isReady = useAccountState(
    (state) => !selectLacksDownload(state) && state.download?.hasAllTexts,
  );
  return (
    <Row gap={6} style={{ justifyContent: 'center' }}>
      <Icon name={isReady ? 'check' : 'cloud-download'} tone="muted" size={12} />
      <Text variant="small" tone="muted">
        {isReady ? 'Ready for offline use' : 'Some topics are still to download'}
      </Text>
    </Row>
  );
}

function NoEdition() {
  const { refresh } = useAccount();
  const { run, isBusy } = useTask();
  return (
    <EmptyState
      icon="newspaper-o"
      title="No edition yet"
      detail="Topics for your exam are published at 4 am IST each day."
    >
      <Button kind="secondary" label="Check again" isBusy={isBusy} onPress={() => run(refresh)} />
    </EmptyState>
  );
}

export function TodayScreen() {
  const day = useShownState(selectStudyDay);
  const examId = useAccountState(selectExamId);
  const examDate = useAccountState((state) => selectSettings(state).examDate);
  const { today, editionOn, edition, earlierImportant, queued } = day;
  const rowsOf = (topics: EditionTopic[]) =>
    topics.map(({ heading }) => (
      <TopicRow
        key={heading.id}
        heading={heading}
        examId={examId}
        isRead={queued.has(heading.id)}
      />
    ));

  return (
    <Screen isTab>
      <Body>
        <Header
          above={formatDay(today, 'EEEE, d MMMM')}
          title={useAccountState(selectGreeting)}
          below={EXAMS[examId].name + describeWait(examDate, today)}
          action={
            <IconButton label="Settings" icon="cog" onPress={() => router.navigate('/settings')} />
          }
        />
        <Downloaded hasContent={!!editionOn}>
          {examDate && examDate < today && <ExamPassedCard />}
          {editionOn ? (
            <>
              <SessionHero day={day} />
              <OfflineReadiness />
              <Section
                label={
                  editionOn === today
                    ? 'Today’s topics'
                    : `Topics of ${formatDay(editionOn, 'EEEE, d MMMM')}`
                }
              >
                {rowsOf(edition)}
              </Section>
            </>
          ) : (
            <NoEdition />
          )}
          {earlierImportant.length > 0 && (
            <Section label="Worth reading from earlier days">{rowsOf(earlierImportant)}</Section>
          )}
          <SavedWindows />
        </Downloaded>
      </Body>
      <PinnedSyncNotice />
    </Screen>
  );
}
