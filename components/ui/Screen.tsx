import type { ReactNode, Ref } from 'react';
import {
  FlatList,
  type FlatListProps,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '@/lib/navigation';
import { COLUMN, GUTTER, HAIRLINE, usePalette } from '@/lib/theme/theme';
import { useHasWaited } from '@/lib/use-has-waited';
import { Button } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** A screen's frame. It holds a TopBar, a Body or ListBody, and a Footer. */
export function Screen({ isTab, children }: { isTab?: boolean; children: ReactNode }) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const insets = {
    paddingTop: top,
    paddingBottom: isTab ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <View role="main" style={[styles.fills, insets, { backgroundColor: usePalette().screen }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fills}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

interface TopBarProps {
  label?: string;
  onBack?: () => void;
  isWide?: boolean;
  children?: ReactNode;
}

export const TopBar = ({ label = 'Back', onBack = goBack, isWide, children }: TopBarProps) => (
  <Row gap={16} style={[styles.column, isWide && styles.wide]}>
    <Button
      kind="quiet"
      icon={label === 'Back' ? 'chevron-left' : 'close'}
      label={label}
      onPress={onBack}
    />
    {children}
  </Row>
);

export const Body = ({
  isWide,
  contentContainerStyle,
  ...rest
}: ScrollViewProps & { isWide?: boolean; ref?: Ref<ScrollView> }) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    {...rest}
    contentContainerStyle={[
      styles.column,
      styles.body,
      styles.spaced,
      isWide && styles.wide,
      contentContainerStyle,
    ]}
  />
);

/** A Body that draws only the rows in view. Its children go above them. */
export function ListBody<T>({ children, ...rest }: FlatListProps<T> & { children: ReactNode }) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      windowSize={5}
      ListHeaderComponent={<Column style={styles.listHeader}>{children}</Column>}
      ItemSeparatorComponent={Gap}
      {...rest}
      contentContainerStyle={[styles.column, styles.body]}
    />
  );
}

const Gap = () => <View style={styles.gap} />;

const DOUBLE_TAP_MS = 220;

/**
 * Pinned at the bottom, in reach of a thumb. New controls appear under that thumb, so they sit out
 * the second half of a double tap. Give it a `key` that changes with them.
 */
export function Footer({ children }: { children: ReactNode }) {
  const takesTaps = useHasWaited(DOUBLE_TAP_MS);
  return (
    <View
      style={[
        styles.footer,
        { borderColor: usePalette().hairline },
        !takesTaps && styles.untouchable,
      ]}
    >
      <Column gap={8} style={styles.column}>
        {children}
      </Column>
    </View>
  );
}

export const Header = ({
  above,
  title,
  below,
  action,
}: {
  above?: string;
  title: string;
  below?: string;
  action?: ReactNode;
}) => (
  <Row gap={12} style={styles.header}>
    <Column fills gap={3}>
      {above && (
        <Text variant="capitals" tone="muted">
          {above}
        </Text>
      )}
      <Text variant="title" level={1}>
        {title}
      </Text>
      {below && (
        <Text variant="small" tone="secondary">
          {below}
        </Text>
      )}
    </Column>
    {action}
  </Row>
);

const styles = StyleSheet.create({
  fills: { flex: 1 },
  untouchable: { pointerEvents: 'none' },
  column: {
    width: '100%',
    maxWidth: COLUMN.reading,
    alignSelf: 'center',
    paddingHorizontal: GUTTER,
  },
  wide: { maxWidth: COLUMN.wide },
  body: { flexGrow: 1, paddingBottom: 24 },
  spaced: { gap: 12 },
  listHeader: { marginBottom: 8 },
  gap: { height: 8 },
  header: { marginTop: 16, marginBottom: 4 },
  footer: { borderTopWidth: HAIRLINE, paddingVertical: 10 },
});
