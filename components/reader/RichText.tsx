import { Text as NativeText, StyleSheet } from 'react-native';
import { Text, type Props as TextProps } from '@/components/ui/Text';
import { usePalette } from '@/lib/theme/theme';
import type { Span } from '@/lib/topics/figures';

export function RichText({ spans, ...rest }: TextProps & { spans: Span[] }) {
  const { cover } = usePalette();
  const emphasis = !rest.level && styles.figure;
  const looks = {
    figure: emphasis,
    answer: [emphasis, { backgroundColor: cover }],
    blank: { color: cover, backgroundColor: cover },
  };
  return (
    <Text variant="reading" {...rest}>
      {spans.map(({ kind, text }, index) =>
        kind === 'plain' ? (
          text
        ) : (
          <NativeText key={index} style={looks[kind]}>
            {text}
          </NativeText>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ figure: { fontWeight: '600' } });
