import { StyleSheet, View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  gap?: number;
  /** Takes the room that its neighbours leave. */
  fills?: boolean;
}

export const Column = ({ gap = 12, fills, style, ...rest }: Props) => (
  <View {...rest} style={[{ gap }, fills && styles.fills, style]} />
);

export const Row = ({ wraps, style, gap = 8, ...rest }: Props & { wraps?: boolean }) => (
  <Column {...rest} gap={gap} style={[styles.row, wraps && styles.wraps, style]} />
);

const styles = StyleSheet.create({
  fills: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wraps: { flexWrap: 'wrap' },
});
