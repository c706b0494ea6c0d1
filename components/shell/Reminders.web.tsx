import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { notifier } from '@/lib/notifier/device-notifier.web';
import { useReminders } from '@/lib/notifier/use-reminders';
import { COLUMN, usePalette } from '@/lib/theme/theme';

/** On the web, the page shows a reminder itself while it is open. */
export function Reminders() {
  useReminders();
  useEffect(() => notifier.dismiss, []);
  const { accent } = usePalette();
  const reminder = useStore(notifier.fired);
  const isInSession = usePathname() === '/session';
  return (
    reminder &&
    !isInSession && (
      <Card role="alert" style={[styles.banner, { borderColor: accent }]}>
        <Row gap={12}>
          <Icon name="bell" tone="accent" size={18} />
          <Touchable onPress={notifier.tap} style={styles.message}>
            <Text isStrong>{reminder.title}</Text>
            <Text variant="small" tone="secondary">
              {reminder.body}
            </Text>
          </Touchable>
          <IconButton label="Dismiss reminder" icon="close" onPress={notifier.dismiss} />
        </Row>
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: 10,
    alignSelf: 'center',
    width: '94%',
    maxWidth: COLUMN.dialog,
    borderWidth: 1,
  },
  message: { flex: 1 },
});
