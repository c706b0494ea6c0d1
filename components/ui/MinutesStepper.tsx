import { SESSION_MINUTES } from '@study/settings';
import type { Tone } from '@/lib/theme/theme';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

const STEP = 5;

export function MinutesStepper({
  minutes,
  onChange,
  tone,
}: {
  minutes: number;
  onChange: (minutes: number) => void;
  tone?: Tone;
}) {
  const { min, max } = SESSION_MINUTES;
  return (
    <Row>
      <Column fills>
        <Text tone={tone} aria-live="polite">
          {minutes} minutes
        </Text>
      </Column>
      <IconButton
        label="Shorter session"
        icon="minus"
        tone={tone}
        disabled={minutes <= min}
        onPress={() => onChange(Math.max(min, minutes - STEP))}
      />
      <IconButton
        label="Longer session"
        icon="plus"
        tone={tone}
        disabled={minutes >= max}
        onPress={() => onChange(Math.min(max, minutes + STEP))}
      />
    </Row>
  );
}
