import { Switch } from '@mantine/core';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { type FieldProps, useFieldProps } from './useFieldProps';

export function SwitchField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactNode {
  const { value, ...inputProps } = useFieldProps(props);
  return <Switch {...inputProps} checked={Boolean(value)} />;
}
