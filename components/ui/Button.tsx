import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  CONTROL_HEIGHT,
  RADIUS,
  textScaled,
  type Tone,
  TOUCH_TARGET,
  usePalette,
} from '@/lib/theme/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable, type Props as TouchableProps } from './Touchable';

const KINDS = {
  primary: { ground: 'accent', ink: 'onAccent' },
  secondary: { ground: 'accentTint', ink: 'accent' },
  danger: { ground: 'errorTint', ink: 'error' },
  onHero: { ground: 'onAccent', ink: 'accent' },
  quiet: { ink: 'accent' },
  quietOnHero: { ink: 'onAccent' },
} satisfies Record<string, Look>;

interface Look {
  ground?: Tone;
  ink: Tone;
}

interface Props extends TouchableProps {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  isBusy?: boolean;
}

export function Button({ label, kind = 'primary', icon, isBusy, style, ...rest }: Props) {
  const palette = usePalette();
  const { ground, ink }: Look = KINDS[kind];
  return (
    <Touchable
      aria-busy={isBusy}
      {...rest}
      style={[
        styles.button,
        ground && [styles.filled, { backgroundColor: palette[ground] }],
        rest.disabled && styles.disabled,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        icon && <Icon name={icon} tone={ink} size={14} />
      )}
      <Text tone={ink} isStrong isCentred>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  icon,
  tone,
  ...rest
}: TouchableProps & { label: string; icon: IconName; tone?: Tone }) {
  const borderColor = usePalette()[tone ?? 'outline'];
  return (
    <Touchable
      aria-label={label}
      {...rest}
      style={[styles.round, { borderColor }, rest.disabled && styles.disabled]}
    >
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

/** Two buttons of equal width, one above the other when the text is large. */
export const ButtonPair = ({ first, second }: { first: ReactNode; second: ReactNode }) => (
  <Row wraps>
    <View style={styles.half}>{first}</View>
    <View style={styles.half}>{second}</View>
  </Row>
);

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: textScaled(110) },
  button: { flexDirection: 'row', alignItems: 'center', gap: 8, borderRadius: RADIUS.control },
  filled: { minHeight: CONTROL_HEIGHT, paddingHorizontal: 16, paddingVertical: 8 },
  round: { alignItems: 'center', borderRadius: TOUCH_TARGET / 2, borderWidth: 1 },
  disabled: { opacity: 0.4 },
});
