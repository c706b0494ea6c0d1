import { Text as NativeText, StyleSheet } from 'react-native';
import { Text, type Props as TextProps } from '@/components/ui/Text';
import { usePalette } from '@/lib/theme/theme';
import type { Span } from '@/lib/topics/figures';

export function RichText({ spans, ...text }: TextProps & { spans: Span[] }) {
  const { cover } = usePalette();
  return (
    <Text variant="reading" {...text}>
      {spans.map((span, index) =>
        span.kind === 'blank' ? (
          // The eye sees a bar of one length, and a screen reader says the word.
          <NativeText key={index} style={{ color: cover, backgroundColor: cover }}>
            {'\u00A0blank\u00A0'}
          </NativeText>
        ) : span.kind === 'figure' && !text.level ? (
          <NativeText key={index} style={styles.figure}>
            {span.text}
          </NativeText>
        ) : (
          span.text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ figure: { fontWeight: '600' } });
