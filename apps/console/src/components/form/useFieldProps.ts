import {
  type Control,
  type ControllerRenderProps,
  type FieldValues,
  type Path,
  useController,
} from 'react-hook-form';

export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
  description?: string;
}

/** Replaces `control` with the value, handlers and error that a Mantine input takes. */
export function useFieldProps<Values extends FieldValues, Output>({
  control,
  ...props
}: FieldProps<Values, Output>): ControllerRenderProps<Values> & { label: string; error: string | undefined } {
  const { field, fieldState } = useController({ control, name: props.name });
  return { ...field, ...props, error: fieldState.error?.message };
}
