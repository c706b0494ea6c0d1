import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { RADIUS, textScaled, usePalette } from '@/lib/theme/theme';
import type { Span } from '@/lib/topics/figures';
import { RichText } from './RichText';

export function Facts({ facts }: { facts: Span[][] }) {
  const { accentTint } = usePalette();
  return (
    <Column gap={14} role="list">
      {facts.map((spans, index) => (
        <Row key={index} gap={12} role="listitem" style={styles.fact}>
          <Text
            variant="section"
            tone="accent"
            isCentred
            style={[styles.number, { backgroundColor: accentTint }]}
          >
            {index + 1}
          </Text>
          <Column fills>
            <RichText spans={spans} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  fact: { alignItems: 'flex-start' },
  number: {
    width: textScaled(26),
    paddingVertical: 3,
    marginTop: 1,
    borderRadius: RADIUS.chip,
    overflow: 'hidden',
  },
});
