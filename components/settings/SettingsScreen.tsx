import { EXAMS } from '@study/exams';
import { router } from 'expo-router';
import { useState } from 'react';
import { Platform } from 'react-native';
import { PinnedSyncNotice } from '@/components/shell/SyncNotice';
import { LinkRow, Section } from '@/components/ui/Card';
import { Body, Header, Screen, TopBar } from '@/components/ui/Screen';
import { useAccount, useAccountState } from '@/lib/account/use-account';
import { formatDay } from '@/lib/wording';
import { selectExamId, selectSettings } from '@/store/account-state';
import { AccountSection } from './AccountSection';
import { ExamDateDialog, ExamDialog } from './ExamDialogs';
import { SubscriptionSection } from './SubscriptionSection';
import { UnsentSection } from './UnsentSection';
import { SavedWindows } from './WindowsEditor';

export function SettingsScreen() {
  const { user } = useAccount();
  const examId = useAccountState(selectExamId);
  const { examDate } = useAccountState(selectSettings);
  const isEditor = useAccountState(({ profile }) => profile?.role === 'editor');
  const [dialog, setDialog] = useState<'exam' | 'date' | null>(null);
  const close = () => setDialog(null);
  return (
    <Screen>
      <TopBar />
      <Body>
        <Header title="Settings" below={user.email} />
        <Section label="Preparing for">
          <LinkRow title="Exam" detail={EXAMS[examId].name} onPress={() => setDialog('exam')} />
          <LinkRow
            title="Exam date"
            detail={examDate ? formatDay(examDate) : 'Not set'}
            onPress={() => setDialog('date')}
          />
        </Section>
        <SavedWindows />
        <SubscriptionSection />
        {isEditor && Platform.OS === 'web' && (
          <Section label="For editors">
            <LinkRow
              title="Topic Review"
              detail="Topics that readers have reported"
              onPress={() => router.push('/topic-review')}
            />
          </Section>
        )}
        <UnsentSection />
        <AccountSection />
      </Body>
      <PinnedSyncNotice />
      {dialog === 'exam' && <ExamDialog onClose={close} />}
      {dialog === 'date' && <ExamDateDialog onClose={close} />}
    </Screen>
  );
}
