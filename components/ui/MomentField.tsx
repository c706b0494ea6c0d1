import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { Platform } from 'react-native';
import { formatDay, formatTime } from '@/lib/wording';
import { Labelled, type LabelProps, useInputStyle } from './Field';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface MomentFieldProps extends LabelProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`. Null when empty, and '' when only partly typed. */
  value: string | null;
  onChange: (value: string | null) => void;
}

const MODES = {
  date: {
    pattern: 'yyyy-MM-dd',
    describe: formatDay,
    toDate: (day: string) => new Date(`${day}T12:00`),
  },
  time: {
    pattern: 'HH:mm',
    describe: formatTime,
    toDate: (time: string) => new Date(`2000-01-01T${time}`),
  },
};

/** A date or a time, through the system's own picker. */
export function MomentField({ mode, value, onChange, ...labels }: MomentFieldProps) {
  const [isPicking, setPicking] = useState(false);
  const { pattern, describe, toDate } = MODES[mode];
  const shown = value ? describe(value) : `Choose a ${mode}`;
  return (
    <Labelled {...labels}>
      <Touchable
        aria-label={`${labels.label}: ${shown}`}
        onPress={() => setPicking(!isPicking)}
        style={useInputStyle(!!labels.error)}
      >
        <Text tone={value ? 'text' : 'muted'}>{shown}</Text>
      </Touchable>
      {isPicking && (
        <DateTimePicker
          mode={mode}
          display={Platform.OS === 'ios' ? 'spinner' : 'default'}
          value={value ? toDate(value) : new Date()}
          onDismiss={() => setPicking(false)}
          onValueChange={(_, picked) => {
            // Android's picker is a dialog, which has now closed. The one on iOS stays in place.
            setPicking(Platform.OS === 'ios');
            onChange(format(picked, pattern));
          }}
        />
      )}
    </Labelled>
  );
}
