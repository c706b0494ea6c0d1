import { useState } from 'react';
import { Sources } from '@/components/reader/Sources';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { ErrorText } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/lib/account/use-account';
import {
  type Correction,
  correctionProblems,
  type FlaggedTopic,
  giveVerdict,
  tidyCorrection,
  type Verdict,
} from '@/lib/review-desk/flagged';
import { useTask } from '@/lib/use-task';
import { counted, formatDay } from '@/lib/wording';
import { CorrectionFields } from './CorrectionFields';

export function FlaggedCard({ topic }: { topic: FlaggedTopic }) {
  const account = useAccount();
  const [mode, setMode] = useState<'reading' | 'editing' | 'unpublishing'>('reading');
  const [draft, setDraft] = useState<Correction>(topic);
  const { run, isBusy, failure } = useTask();

  async function decide(verdict: Verdict) {
    await giveVerdict(account, topic, verdict);
    void account.refresh();
  }
  async function saveCorrection() {
    const correction = tidyCorrection(draft);
    if (Object.keys(correctionProblems(correction)).length > 0)
      throw new Error('Mend the marked fields first.');
    if (JSON.stringify(correction) === JSON.stringify(tidyCorrection(topic)))
      throw new Error('Nothing has been changed.');
    await decide(correction);
  }

  return (
    <Card role="article" aria-label={topic.title} style={{ gap: 12 }}>
      <Text variant="capitals" tone="muted">
        {counted(topic.flagCount, 'report')} · Event of {formatDay(topic.eventDate)}
      </Text>
      <Text variant="headline" level={2}>
        {topic.title}
      </Text>
      {topic.reasons.map((reason, index) => (
        <Row key={index} gap={10}>
          <Icon name="flag" tone="important" size={13} />
          <Text>{reason}</Text>
        </Row>
      ))}
      <Sources sources={topic.sources} />
      {mode === 'editing' ? (
        <>
          <CorrectionFields draft={draft} onChange={setDraft} />
          <Text variant="small" tone="secondary">
            Readers will see it marked as corrected, and its test questions will be withdrawn.
          </Text>
          <Row wraps>
            <Button label="Save correction" isBusy={isBusy} onPress={() => run(saveCorrection)} />
            <Button kind="secondary" label="Close editor" onPress={() => setMode('reading')} />
          </Row>
        </>
      ) : (
        <>
          <Text tone="secondary">{topic.readText}</Text>
          <Row wraps>
            <Button label="Edit layers" onPress={() => setMode('editing')} />
            <Button
              kind="secondary"
              label="Dismiss flags"
              isBusy={isBusy}
              onPress={() => run(() => decide('dismiss_flags'))}
            />
            <Button kind="danger" label="Unpublish" onPress={() => setMode('unpublishing')} />
          </Row>
        </>
      )}
      <ErrorText message={failure} />
      {mode === 'unpublishing' && (
        <Dialog
          title="Unpublish this topic?"
          message="It will leave every list, queue and test."
          actions={[
            { label: 'Unpublish topic', isDangerous: true, run: () => decide('unpublish_topic') },
          ]}
          onClose={() => setMode('reading')}
        />
      )}
    </Card>
  );
}
