import { StyleSheet } from 'react-native';
import { RADIUS, usePalette } from '@/lib/theme/theme';
import { CardButton } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const MARKS = {
  chosen: { icon: 'dot-circle-o', tone: 'accent' },
  right: { icon: 'check-circle', tone: 'done' },
  wrong: { icon: 'times-circle', tone: 'error' },
} as const;

interface Props {
  label: string;
  detail?: string;
  isChosen: boolean;
  verdict?: 'right' | 'wrong';
  /** Without it, the option only shows a result. */
  onPress?: () => void;
}

/** One of a list from which a single choice is made. */
export function Option({ label, detail, isChosen, verdict, onPress }: Props) {
  const palette = usePalette();
  const mark = verdict ? MARKS[verdict] : isChosen ? MARKS.chosen : undefined;
  return (
    <CardButton
      role="radio"
      aria-checked={isChosen}
      disabled={!onPress}
      onPress={onPress}
      style={[
        styles.option,
        mark && { borderColor: palette[mark.tone], backgroundColor: palette[`${mark.tone}Tint`] },
      ]}
    >
      <Row gap={12}>
        <Icon
          name={mark?.icon ?? 'circle-o'}
          tone={mark?.tone ?? (onPress ? 'muted' : 'hairline')}
          size={20}
        />
        <Column fills gap={2}>
          <Text isStrong={!!detail} tone={onPress || verdict ? 'text' : 'muted'}>
            {label}
          </Text>
          {detail && (
            <Text variant="small" tone="secondary">
              {detail}
            </Text>
          )}
        </Column>
      </Row>
    </CardButton>
  );
}

const styles = StyleSheet.create({
  option: {
    borderWidth: 1,
    borderRadius: RADIUS.control,
    paddingVertical: 12,
    paddingHorizontal: 14,
  },
});
