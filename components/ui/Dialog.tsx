import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, DARK, HAIRLINE, RADIUS, usePalette } from '@/lib/theme/theme';
import { useTask } from '@/lib/use-task';
import { Button, ButtonPair } from './Button';
import { ErrorText } from './Field';
import { Text } from './Text';

const MARGIN = 16;

interface DialogAction {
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
  const { surface, outline, hairline } = usePalette();
  // A browser's Back button can leave the screen that opened it.
  if (!useIsFocused()) return null;

  const [mainButton, ...otherButtons] = actions.map(({ label, isDangerous, run }) => (
    <Button
      key={label}
      label={label}
      kind={isDangerous ? 'danger' : 'primary'}
      isBusy={task.isBusy}
      onPress={() => task.run(async () => (await run()) !== false && onClose())}
    />
  ));
  return (
    <Modal
      isVisible
      aria-label={title}
      animationIn="fadeIn"
      animationInTiming={1}
      backdropTransitionInTiming={1}
      customBackdrop={<View style={styles.backdrop} />}
      onBackButtonPress={onClose}
      style={{ marginTop: top + MARGIN, marginBottom: bottom + MARGIN }}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={top + MARGIN}
        style={styles.centre}
      >
        <View style={[styles.dialog, { backgroundColor: surface, borderColor: outline }]}>
          <ScrollView
            // With no field to focus, a keyboard could not otherwise scroll it.
            tabIndex={children ? undefined : 0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Text variant="title" level={2}>
              {title}
            </Text>
            {message && <Text tone="secondary">{message}</Text>}
            {children}
            {otherButtons}
          </ScrollView>
          <View style={[styles.foot, { borderColor: hairline }]}>
            <ErrorText message={task.failure} />
            <ButtonPair
              first={<Button kind="secondary" label="Cancel" onPress={onClose} />}
              second={mainButton}
            />
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: DARK.screen },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: {
    flexShrink: 1,
    borderWidth: HAIRLINE,
    overflow: 'hidden',
    width: '100%',
    maxWidth: COLUMN.dialog,
    borderRadius: RADIUS.dialog,
  },
  content: { padding: 22, paddingBottom: 16, gap: 12 },
  foot: { paddingHorizontal: 22, paddingVertical: 14, gap: 8, borderTopWidth: HAIRLINE },
});
