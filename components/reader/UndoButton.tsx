import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/Field';
import { useAccount } from '@/lib/account/use-account';
import { undoLast } from '@/lib/reviews/actions';
import { useTask } from '@/lib/use-task';

export function UndoButton({ topicId, kind }: { topicId: string; kind: 'quiet' | 'secondary' }) {
  const account = useAccount();
  const { run, failure } = useTask();
  return (
    <>
      <Button
        kind={kind}
        icon="undo"
        label="Undo"
        onPress={() => run(() => undoLast(account, topicId))}
      />
      <ErrorText message={failure} />
    </>
  );
}
