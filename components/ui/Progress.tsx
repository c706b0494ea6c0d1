import { StyleSheet, View } from 'react-native';
import { RADIUS, usePalette } from '@/lib/theme/theme';
import { Row } from './Layout';

const MOST_SEGMENTS = 20;

/** `step` counts from 1. */
export function Progress({ noun, step, total }: { noun: string; step: number; total: number }) {
  const { accent, hairline } = usePalette();
  const segments = Math.min(total, MOST_SEGMENTS);
  return (
    <Row
      fills
      gap={3}
      accessible
      role="progressbar"
      aria-label={`${noun} ${step} of ${total}`}
      aria-valuemin={0}
      aria-valuenow={step}
      aria-valuemax={total}
    >
      {Array.from({ length: segments }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index * total < step * segments ? accent : hairline },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ segment: { flex: 1, height: 4, borderRadius: RADIUS.pill } });
