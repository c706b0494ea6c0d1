import { type StudyWindow, WINDOW_LABEL_LIMIT, windowSchema } from '@study/settings';
import { useState } from 'react';
import * as z from 'zod/mini';
import { Chips } from '@/components/ui/Chips';
import { Dialog } from '@/components/ui/Dialog';
import { Field, Labelled } from '@/components/ui/Field';
import { MinutesStepper } from '@/components/ui/MinutesStepper';
import { MomentField } from '@/components/ui/MomentField';
import { MONDAY_FIRST, shortWeekday } from '@/lib/wording';

interface Props {
  window: StudyWindow;
  onSave: (window: StudyWindow) => Promise<void>;
  /** Absent for a window that is being added. */
  onRemove?: () => Promise<void>;
  onClose: () => void;
}

export function WindowDialog({ window, onSave, onRemove, onClose }: Props) {
  const [draft, setDraft] = useState(window);
  const [hasTried, setTried] = useState(false);
  const change = (changes: Partial<StudyWindow>) => setDraft({ ...draft, ...changes });
  const { data: valid, error } = windowSchema.safeParse(draft);
  const errors = hasTried && error ? z.flattenError(error).fieldErrors : {};

  async function save() {
    setTried(true);
    return valid ? onSave(valid) : false;
  }
  const toggleDay = (day: number) =>
    change({
      days: MONDAY_FIRST.filter((other) => draft.days.includes(other) !== (other === day)),
    });

  return (
    <Dialog
      title="Study window"
      actions={[
        { label: 'Save', run: save },
        ...(onRemove ? [{ label: 'Remove window', isDangerous: true, run: onRemove }] : []),
      ]}
      onClose={onClose}
    >
      <Field
        label="Label"
        placeholder="Metro"
        maxLength={WINDOW_LABEL_LIMIT}
        value={draft.label}
        onChangeText={(label) => change({ label })}
        error={errors.label?.[0]}
      />
      <MomentField
        mode="time"
        label="Start time"
        value={draft.startTime}
        onChange={(time) => change({ startTime: time ?? '' })}
        error={errors.startTime?.[0]}
      />
      <Chips
        label="Days"
        options={MONDAY_FIRST}
        nameOf={shortWeekday}
        chosen={draft.days}
        onPress={toggleDay}
        error={errors.days?.[0]}
      />
      <Labelled label="Session length">
        <MinutesStepper minutes={draft.minutes} onChange={(minutes) => change({ minutes })} />
      </Labelled>
      {onRemove && (
        <Chips
          label="Status"
          options={['On', 'Paused']}
          nameOf={String}
          chosen={draft.enabled ? 'On' : 'Paused'}
          onPress={(status) => change({ enabled: status === 'On' })}
        />
      )}
    </Dialog>
  );
}
