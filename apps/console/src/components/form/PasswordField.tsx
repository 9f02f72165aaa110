import { heights } from '@headgate/theme';
import { PasswordInput, type PasswordInputProps } from '@mantine/core';
import { Eye, EyeOff } from 'lucide-react';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { type FieldProps, useFieldProps } from './useFieldProps';

function VisibilityIcon({ reveal }: { reveal: boolean }): ReactNode {
  return reveal ? <EyeOff size={18} /> : <Eye size={18} />;
}

export function PasswordField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & PasswordInputProps,
): ReactNode {
  return (
    <PasswordInput
      autoComplete="new-password"
      rightSectionWidth={heights.input}
      visibilityToggleIcon={VisibilityIcon}
      visibilityToggleButtonProps={{
        'aria-label': 'Show characters',
        size: heights.touchTarget,
        tabIndex: 0,
      }}
      {...useFieldProps<Values, Output>(props)}
    />
  );
}
