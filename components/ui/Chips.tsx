import { StyleSheet } from 'react-native';
import { HAIRLINE, RADIUS, usePalette } from '@/lib/theme/theme';
import { Labelled } from './Field';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<T> {
  label: string;
  options: readonly T[];
  nameOf: (option: T) => string;
  /** A list allows several. */
  chosen: T | readonly T[];
  onPress: (option: T) => void;
  error?: string;
}

export function Chips<T extends string | number | null>({
  label,
  options,
  nameOf,
  chosen,
  onPress,
  error,
}: Props<T>) {
  const palette = usePalette();
  const allowsSeveral = Array.isArray(chosen);
  return (
    <Labelled label={label} error={error}>
      <Row wraps gap={6} role={allowsSeveral ? 'group' : 'radiogroup'} aria-label={label}>
        {options.map((option) => {
          const isChosen = allowsSeveral ? chosen.includes(option) : chosen === option;
          return (
            <Touchable
              key={String(option)}
              role={allowsSeveral ? 'checkbox' : 'radio'}
              aria-checked={isChosen}
              onPress={() => onPress(option)}
              style={[
                styles.chip,
                {
                  backgroundColor: isChosen ? palette.text : palette.surface,
                  borderColor: palette.outline,
                },
              ]}
            >
              <Text variant="small" tone={isChosen ? 'screen' : 'secondary'} isStrong isCentred>
                {nameOf(option)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  chip: {
    borderRadius: RADIUS.chip,
    borderWidth: HAIRLINE,
    paddingHorizontal: 12,
    paddingVertical: 4,
  },
});
