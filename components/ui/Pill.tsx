import { StyleSheet } from 'react-native';
import { RADIUS, type TintedTone, usePalette } from '@/lib/theme/theme';
import { Text } from './Text';

export function Pill({ label, tone = 'accent' }: { label: string; tone?: TintedTone }) {
  return (
    <Text
      variant="tiny"
      tone={tone}
      style={[styles.pill, { backgroundColor: usePalette()[`${tone}Tint`] }]}
    >
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: RADIUS.pill, paddingHorizontal: 7, paddingVertical: 3, overflow: 'hidden' },
});
