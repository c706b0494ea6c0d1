import type { NewEntry } from '@study/entries';
import { MAX_WINDOWS, type StudyWindow } from '@study/settings';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { LinkRow, Section } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { host } from '@/lib/account/host';
import { useAccount, useAccountState } from '@/lib/account/use-account';
import { useReminderPermission } from '@/lib/notifier/use-reminders';
import { describeWindow, MONDAY_FIRST } from '@/lib/wording';
import { selectSettings } from '@/store/account-state';
import { WindowDialog } from './WindowDialog';

export const newWindow = (label: string, startTime: string): StudyWindow => ({
  id: host.newId(),
  label,
  startTime,
  days: MONDAY_FIRST,
  minutes: 15,
  enabled: true,
});

export function WindowsEditor({
  windows,
  onChange,
}: {
  windows: StudyWindow[];
  onChange: (change: NewEntry) => Promise<void>;
}) {
  const [editing, setEditing] = useState<StudyWindow | null>(null);
  const { isGranted } = useReminderPermission();
  return (
    <Column gap={8}>
      {windows.map((window) => (
        <LinkRow
          key={window.id}
          title={window.label}
          detail={`${describeWindow(window)}${window.enabled ? '' : ' · Paused'}`}
          onPress={() => setEditing(window)}
        />
      ))}
      {windows.length < MAX_WINDOWS && (
        <Button
          kind="quiet"
          icon="plus"
          label="Add a window"
          onPress={() => setEditing(newWindow('', '19:00'))}
        />
      )}
      {isGranted === false && (
        <Notice message="Notifications are off on this device. Your windows still appear on Today." />
      )}
      {editing && (
        <WindowDialog
          window={editing}
          onSave={(window) => onChange({ kind: 'window', windowId: editing.id, window })}
          onRemove={
            windows.some(({ id }) => id === editing.id)
              ? () => onChange({ kind: 'window', windowId: editing.id, window: null })
              : undefined
          }
          onClose={() => setEditing(null)}
        />
      )}
    </Column>
  );
}

/** The account's own windows, saved as they are edited. */
export function SavedWindows() {
  const { save } = useAccount();
  const saved = useAccountState((state) => selectSettings(state).windows);
  return (
    <Section label="Study windows">
      <WindowsEditor windows={saved} onChange={save} />
    </Section>
  );
}
