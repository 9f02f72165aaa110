import { Text, TextInput, type TextInputProps } from '@mantine/core';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { type FieldProps, useFieldProps } from './useFieldProps';

export function TextField<Values extends FieldValues, Output>({
  unit,
  ...props
}: FieldProps<Values, Output> & TextInputProps & { unit?: string }): ReactNode {
  const unitProps = unit && {
    rightSection: <Text size="xs">{unit}</Text>,
    rightSectionWidth: `${1.5 + unit.length * 0.42}rem`,
    rightSectionPointerEvents: 'none' as const,
  };
  return (
    <TextInput
      autoComplete="off"
      spellCheck={false}
      {...unitProps}
      {...useFieldProps<Values, Output>(props)}
    />
  );
}
