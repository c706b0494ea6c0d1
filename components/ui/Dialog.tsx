import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, DARK, RADIUS, usePalette } from '@/lib/theme/theme';
import { useTask } from '@/lib/use-task';
import { Button } from './Button';
import { ErrorText } from './Field';
import { Text } from './Text';

export interface DialogAction {
  label: string;
  isDangerous?: boolean;
  /** The dialog closes when this ends, unless it fails or gives false. */
  run: () => Promise<unknown>;
}

interface Props {
  title: string;
  message?: string;
  actions: DialogAction[];
  onClose: () => void;
  children?: ReactNode;
}

/** Open for as long as it is mounted. A tap outside does not close it, so typing is never lost. */
export function Dialog({ title, message, actions, onClose, children }: Props) {
  const task = useTask();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      isVisible
      aria-label={title}
      animationIn="fadeIn"
      animationInTiming={1}
      backdropTransitionInTiming={1}
      customBackdrop={<View style={styles.backdrop} />}
      onBackButtonPress={onClose}
      style={{ marginTop: top + 16, marginBottom: bottom + 16 }}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.centre}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={[styles.dialog, { backgroundColor: usePalette().surface }]}
          contentContainerStyle={styles.content}
        >
          <Text variant="title" level={2}>
            {title}
          </Text>
          {message && <Text tone="secondary">{message}</Text>}
          {children}
          <ErrorText message={task.failure} />
          {actions.map(({ label, isDangerous, run }) => (
            <Button
              key={label}
              label={label}
              kind={isDangerous ? 'danger' : 'primary'}
              isBusy={task.isBusy}
              onPress={() => task.run(async () => (await run()) !== false && onClose())}
            />
          ))}
          <Button kind="quiet" label="Cancel" onPress={onClose} />
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: DARK.screen },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: { flexGrow: 0, width: '100%', maxWidth: COLUMN.dialog, borderRadius: RADIUS.dialog },
  content: { padding: 22, paddingBottom: 12, gap: 12 },
});
