import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { HAIRLINE, RADIUS, usePalette } from '@/lib/theme/theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable, type Props as TouchableProps } from './Touchable';

function useCardStyle() {
  const { surface, hairline } = usePalette();
  return [styles.card, { backgroundColor: surface, borderColor: hairline }];
}

export function Card({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[useCardStyle(), style]} />;
}

export function CardButton({ style, ...rest }: TouchableProps) {
  return <Touchable {...rest} style={[useCardStyle(), style]} />;
}

/** A row that leads somewhere. */
export const LinkRow = ({
  title,
  detail,
  onPress,
}: {
  title: string;
  detail: string;
  onPress: () => void;
}) => (
  <CardButton onPress={onPress}>
    <Row gap={12}>
      <Column fills gap={2}>
        <Text isStrong>{title}</Text>
        <Text variant="small" tone="secondary">
          {detail}
        </Text>
      </Column>
      <Icon name="angle-right" tone="muted" size={18} />
    </Row>
  </CardButton>
);

/** The screen's main action. One a screen. */
export function HeroCard({
  label,
  title,
  children,
}: {
  label: string;
  title: string;
  children?: ReactNode;
}) {
  return (
    <Column style={[styles.hero, { backgroundColor: usePalette().accent }]}>
      <Column gap={6}>
        <Text variant="capitals" tone="onAccent">
          {label}
        </Text>
        <Text variant="hero" tone="onAccent" level={2}>
          {title}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

export const Section = ({ label, children }: { label: string; children?: ReactNode }) => (
  <Column gap={8} style={styles.section}>
    <Text variant="section" tone="secondary" level={2}>
      {label}
    </Text>
    {children}
  </Column>
);

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: HAIRLINE,
    paddingHorizontal: 16,
    paddingVertical: 14,
    gap: 8,
  },
  hero: { borderRadius: RADIUS.hero, padding: 16 },
  section: { marginTop: 8 },
});
