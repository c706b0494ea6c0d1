import { applyToSettings } from '@study/entries';
import { examDateProblem, type Settings } from '@study/settings';
import { useEffect, useState } from 'react';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import { ExamPicker } from '@/components/settings/ExamPicker';
import { newWindow, WindowsEditor } from '@/components/settings/WindowsEditor';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { MomentField } from '@/components/ui/MomentField';
import { Progress } from '@/components/ui/Progress';
import { Body, Footer, Screen, TopBar } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAccount, useAccountState } from '@/lib/account/use-account';
import { askReminderPermission, useReminderPermission } from '@/lib/notifier/use-reminders';
import { useTask } from '@/lib/use-task';
import { selectSettings, selectToday } from '@/store/account-state';
import { signOut } from '@/store/signed-in';

const STEPS = [
  {
    question: 'Which exam are you preparing for?',
    help: 'Each day’s topics are chosen for it. You can change it at any time.',
  },
  {
    question: 'When is your exam?',
    help: 'With a date, your revision is planned to finish before the exam. Leave it empty if you don’t know yet.',
  },
  {
    question: 'When can you study?',
    help: 'Set up to four windows. A session is ready when one opens, and skipping it costs nothing.',
  },
];

export function OnboardingScreen() {
  const { save, report } = useAccount();
  const today = useAccountState(selectToday);
  const saved = useAccountState(selectSettings);
  const { isGranted } = useReminderPermission();
  const { run, failure } = useTask();
  const [step, setStep] = useState(0);
  const [problem, setProblem] = useState<string | null>(null);
  const [draft, setDraft] = useState<Settings>(() => ({
    ...saved,
    windows: [newWindow('Commute', '08:30')],
  }));

  useEffect(() => {
    if (Platform.OS !== 'android' || step === 0) return undefined;
    return BackHandler.addEventListener('hardwareBackPress', () => {
      setStep(step - 1);
      return true;
    }).remove;
  }, [step]);

  function change(changes: Partial<Settings>) {
    setDraft({ ...draft, ...changes });
    setProblem(null);
  }
  function goOn() {
    const found = [
      draft.examId ? null : 'Choose an exam to continue.',
      examDateProblem(draft.examDate, today),
    ][step];
    setProblem(found ?? null);
    if (found) return;
    if (step < STEPS.length - 1) setStep(step + 1);
    else void run(() => save({ kind: 'settings', changes: draft }));
  }
  function goBack() {
    setProblem(null);
    if (step > 0) setStep(step - 1);
    else void run(() => signOut({ keepUnsent: true }));
  }

  return (
    <Screen>
      <TopBar label={step > 0 ? 'Back' : 'Sign out'} onBack={goBack}>
        <Progress noun="Step" step={step + 1} total={STEPS.length} />
      </TopBar>
      <Body key={step}>
        <Column gap={8} style={styles.question}>
          <Text variant="question" level={1}>
            {STEPS[step]?.question}
          </Text>
          <Text tone="secondary">{STEPS[step]?.help}</Text>
        </Column>
        {step === 0 && (
          <ExamPicker examId={draft.examId} onChange={(examId) => change({ examId })} />
        )}
        {step === 1 && (
          <MomentField
            mode="date"
            label="Exam date (optional)"
            value={draft.examDate}
            onChange={(examDate) => change({ examDate })}
            error={problem}
          />
        )}
        {step === 1 && draft.examDate !== null && (
          <Button kind="quiet" label="Clear the date" onPress={() => change({ examDate: null })} />
        )}
        {step === 2 && (
          <WindowsEditor
            windows={draft.windows}
            onChange={async (entry) => setDraft(applyToSettings(draft, entry))}
          />
        )}
        {step === 2 && isGranted === null && (
          <Button
            kind="secondary"
            icon="bell-o"
            label="Allow notifications"
            onPress={() => askReminderPermission().catch(report)}
          />
        )}
      </Body>
      <Footer>
        <ErrorText message={failure ?? (step === 0 ? problem : null)} />
        <Button label="Continue" onPress={goOn} />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({ question: { marginVertical: 12 } });
