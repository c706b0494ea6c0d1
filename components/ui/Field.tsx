import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { CONTROL_HEIGHT, RADIUS, textScaled, TYPE, usePalette } from '@/lib/theme/theme';
import { Column } from './Layout';
import { Text } from './Text';

export const ErrorText = ({ message }: { message?: string | null }) =>
  message ? (
    <Text role="alert" aria-live="polite" variant="small" tone="error">
      {message}
    </Text>
  ) : null;

export interface LabelProps {
  label: string;
  hint?: string;
  error?: string | null;
}

export const Labelled = ({
  label,
  hint,
  error,
  children,
}: LabelProps & { children: ReactNode }) => (
  <Column gap={6}>
    <Text variant="section" tone="secondary">
      {label}
    </Text>
    {children}
    {hint && (
      <Text variant="small" tone="muted">
        {hint}
      </Text>
    )}
    <ErrorText message={error} />
  </Column>
);

/** In terms that both React Native and the browser's own inputs take. */
export function useInputStyle(hasError: boolean) {
  const palette = usePalette();
  return {
    minHeight: CONTROL_HEIGHT,
    padding: 13,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderStyle: 'solid',
    borderColor: hasError ? palette.error : palette.outline,
    backgroundColor: palette.surface,
    color: palette.text,
    fontSize: TYPE.reading.fontSize,
  } as const;
}

export function Field({
  label,
  hint,
  error,
  lines,
  ...input
}: LabelProps & TextInputProps & { lines?: number }) {
  const tall = lines
    ? ({ minHeight: textScaled(lines * 22 + 28), textAlignVertical: 'top' } as const)
    : null;
  return (
    <Labelled label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        multiline={!!lines}
        placeholderTextColor={usePalette().muted}
        {...input}
        style={[useInputStyle(!!error), tall]}
      />
    </Labelled>
  );
}
