import type { SyntheticEvent } from 'react';
import { Labelled, useInputStyle } from './Field';
import type { MomentFieldProps } from './MomentField';

export function MomentField({ mode, value, onChange, ...labels }: MomentFieldProps) {
  const report = ({ currentTarget: input }: SyntheticEvent<HTMLInputElement>) =>
    onChange(input.value || (input.validity.badInput ? '' : null));
  return (
    <Labelled {...labels}>
      <input
        type={mode}
        aria-label={labels.label}
        value={value ?? ''}
        max={mode === 'date' ? '2999-12-31' : undefined}
        onChange={report}
        // A partly typed date fires no change.
        onKeyUp={report}
        style={{
          ...useInputStyle(!!labels.error),
          boxSizing: 'border-box',
          width: '100%',
          fontFamily: 'system-ui, sans-serif',
        }}
      />
    </Labelled>
  );
}
