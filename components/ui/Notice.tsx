import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, usePalette } from '@/lib/theme/theme';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** A line of information. With `onRetry`, it is the retry chip. */
export function Notice({
  message,
  onRetry,
  isBusy,
}: {
  message: string;
  onRetry?: () => void;
  isBusy?: boolean;
}) {
  return (
    <Row gap={12} style={[styles.notice, { backgroundColor: usePalette().infoTint }]}>
      <Column fills role="status" style={styles.message}>
        <Text variant="small" tone="info">
          {message}
        </Text>
      </Column>
      {onRetry && (
        <Button kind="quiet" icon="refresh" label="Retry" isBusy={isBusy} onPress={onRetry} />
      )}
    </Row>
  );
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  detail?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, detail, children }: EmptyStateProps) {
  return (
    <Card style={styles.empty}>
      <Column style={[styles.emblem, { backgroundColor: usePalette().accentTint }]}>
        <Icon name={icon} tone="accent" size={22} />
      </Column>
      <Text variant="headline" isCentred>
        {title}
      </Text>
      {detail && (
        <Text tone="secondary" isCentred>
          {detail}
        </Text>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.chip, paddingHorizontal: 12 },
  message: { paddingVertical: 10 },
  empty: { paddingVertical: 24, gap: 12 },
  emblem: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 52,
    height: 52,
    borderRadius: RADIUS.card,
  },
});
