import { FLAG_REASON_LIMIT, flagReasonSchema } from '@study/entries';
import { memo, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { ErrorText, Field } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { useAccount, useAccountState } from '@/lib/account/use-account';
import { restTopic } from '@/lib/reviews/actions';
import { selectHistory } from '@/lib/reviews/study-day';
import type { TopicText } from '@/lib/topics/topic';
import { useTask } from '@/lib/use-task';
import { Sources } from './Sources';

/** A topic's sources, and the two things that a reader rarely needs. */
export const TopicFoot = memo(function TopicFoot({
  text: { id: topicId, sources },
}: {
  text: TopicText;
}) {
  const account = useAccount();
  const isBeingRevised = useAccountState(
    (state) => selectHistory(state, topicId)?.restedOn === null,
  );
  const [report, setReport] = useState<'closed' | 'open' | 'saved'>('closed');
  const [typed, setTyped] = useState('');
  const { run, failure } = useTask();

  async function saveReport() {
    const { data: reason, error } = flagReasonSchema.safeParse(typed);
    if (error) throw new Error(error.issues[0]?.message);
    await account.save({ kind: 'flag', topicId, reason });
    setTyped('');
    setReport('saved');
  }

  return (
    <Column gap={0}>
      <Sources sources={sources} />
      {report === 'saved' && <Notice message="Thank you. Your report will go to an editor." />}
      <Row wraps gap={0} style={{ columnGap: 24 }}>
        <Button kind="quiet" icon="flag-o" label="Report issue" onPress={() => setReport('open')} />
        {isBeingRevised && (
          <Button
            kind="quiet"
            icon="pause"
            label="Stop revising"
            onPress={() => run(() => restTopic(account, topicId))}
          />
        )}
      </Row>
      <ErrorText message={failure} />
      {report === 'open' && (
        <Dialog
          title="Report an issue"
          actions={[{ label: 'Send report', run: saveReport }]}
          onClose={() => setReport((now) => (now === 'open' ? 'closed' : now))}
        >
          <Field
            label="What looks wrong?"
            hint={`${typed.length} of ${FLAG_REASON_LIMIT} characters`}
            lines={4}
            maxLength={FLAG_REASON_LIMIT}
            autoFocus
            value={typed}
            onChangeText={setTyped}
          />
        </Dialog>
      )}
    </Column>
  );
});
