import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { DISPLAY_GROWTH, type Tone, TYPE, usePalette } from '@/lib/theme/theme';

export interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  isStrong?: boolean;
  isCentred?: boolean;
  /** Makes it a heading of this level. */
  level?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  tone = 'text',
  isStrong,
  isCentred,
  level,
  style,
  ...rest
}: Props) {
  const color = usePalette()[tone];
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={'fontFamily' in TYPE[variant] ? DISPLAY_GROWTH : undefined}
      {...rest}
      style={[
        styles.base,
        styles[variant],
        isStrong && styles.strong,
        isCentred && styles.centred,
        { color },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  base: { flexShrink: 1, maxWidth: '100%', minWidth: 0 },
  strong: { fontWeight: '600' },
  centred: { textAlign: 'center' },
});
