import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { getErrorBody } from '@/services/apiClient';

/** Validates `form` and calls `onValid`. A refusal is shown at the fields that it names, or else as the `root` error. */
export function submitForm<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onValid: (values: Output) => Promise<void>,
): Promise<unknown> {
  function showError(error: Error): void {
    const body = getErrorBody(error);
    const fieldMessages = body?.code === 'EMAIL_IN_USE' ? { email: error.message } : body?.details?.fields;
    const entries = Object.entries(fieldMessages ?? {}) as [Path<Values>, string][];
    const formEntries = entries.filter(([name]) => form.getValues(name) !== undefined);
    for (const [name, message] of formEntries) form.setError(name, { message }, { shouldFocus: true });
    if (formEntries.length === 0) form.setError('root', { message: error.message });
  }
  return form.handleSubmit((values) => onValid(values).catch(showError))();
}
