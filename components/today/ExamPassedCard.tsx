import { useState } from 'react';
import { ExamDateDialog } from '@/components/settings/ExamDialogs';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/lib/account/use-account';

/** Either answer changes the date, so the question is asked once, on whichever device. */
export function ExamPassedCard() {
  const { save, report } = useAccount();
  const [isChoosing, setChoosing] = useState(false);
  return (
    <Card>
      <Text variant="headline">Your exam date has passed</Text>
      <Text tone="secondary">Is there another one ahead? Your queue carries on either way.</Text>
      <Button kind="secondary" label="Set a new date" onPress={() => setChoosing(true)} />
      <Button
        kind="quiet"
        label="Not now"
        onPress={() => save({ kind: 'settings', changes: { examDate: null } }).catch(report)}
      />
      {isChoosing && <ExamDateDialog onClose={() => setChoosing(false)} />}
    </Card>
  );
}
