import { examDateProblem } from '@study/settings';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { MomentField } from '@/components/ui/MomentField';
import { useAccount, useAccountState } from '@/lib/account/use-account';
import { selectExamId, selectSettings, selectToday } from '@/store/account-state';
import { ExamPicker } from './ExamPicker';

export function ExamDialog({ onClose }: { onClose: () => void }) {
  const { save } = useAccount();
  const [examId, setExamId] = useState(useAccountState(selectExamId));
  return (
    <Dialog
      title="Your exam"
      message="Topics that the new exam shares stay in your queue. The others come back if you return."
      actions={[{ label: 'Save', run: () => save({ kind: 'settings', changes: { examId } }) }]}
      onClose={onClose}
    >
      <ExamPicker examId={examId} onChange={setExamId} />
    </Dialog>
  );
}

export function ExamDateDialog({ onClose }: { onClose: () => void }) {
  const { save } = useAccount();
  const today = useAccountState(selectToday);
  const [examDate, setExamDate] = useState(useAccountState(selectSettings).examDate);

  async function run() {
    const problem = examDateProblem(examDate, today);
    if (problem) throw new Error(problem);
    await save({ kind: 'settings', changes: { examDate } });
  }
  return (
    <Dialog
      title="When is your exam?"
      message="Moving or clearing the date loses nothing."
      actions={[{ label: 'Save', run }]}
      onClose={onClose}
    >
      <MomentField mode="date" label="Exam date" value={examDate} onChange={setExamDate} />
      {examDate !== null && (
        <Button kind="quiet" label="Clear the date" onPress={() => setExamDate(null)} />
      )}
    </Dialog>
  );
}
