import { Button, Text } from '@mantine/core';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { Dialog, type DialogProps } from '@/components/ui/Dialog';
import { useNavigationBlocker } from '@/contexts/BlockerContext';
import { useDialogs } from '@/contexts/DialogContext';
import { useShowToast } from '@/contexts/ToastContext';
import { submitForm } from './submitForm';

interface FormDialogProps<Values extends FieldValues, Output, Result> extends Pick<
  DialogProps,
  'title' | 'subtitle' | 'width' | 'children'
> {
  form: UseFormReturn<Values, unknown, Output>;
  saveLabel: string;
  successMessage: string;
  onSave: (values: Output) => Promise<Result>;
  /** Runs once the lists hold the change. */
  onSuccess?: (result: Result) => void;
}

/** Keeps the input after a failed save, and asks before unsaved input is discarded in any way. */
export function FormDialog<Values extends FieldValues, Output, Result>({
  form,
  saveLabel,
  successMessage,
  onSave,
  onSuccess,
  ...dialogProps
}: FormDialogProps<Values, Output, Result>): ReactNode {
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const { closeDialog } = useDialogs();
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  const [isCloseRequested, setIsCloseRequested] = useState(false);
  // The page's links are behind the dialog, which leaves the browser's Back and Forward.
  const blocker = useNavigationBlocker(isDirty);
  const isConfirmingDiscard = isCloseRequested || blocker.state === 'blocked';
  const requestClose = isDirty ? () => setIsCloseRequested(true) : closeDialog;

  async function saveValues(values: Output): Promise<void> {
    const result = await onSave(values);
    await queryClient.invalidateQueries();
    showToast({ message: successMessage });
    closeDialog();
    onSuccess?.(result);
  }

  function resumeEditing(): void {
    setIsCloseRequested(false);
    blocker.reset?.();
  }

  const formButtons = (
    <>
      <Button size="lg" variant="secondary" disabled={isSubmitting} onClick={requestClose}>
        Cancel
      </Button>
      <Button size="lg" type="submit" loading={isSubmitting}>
        {saveLabel}
      </Button>
    </>
  );
  const discardButtons = (
    <>
      <Button size="lg" variant="secondary" onClick={resumeEditing}>
        Keep editing
      </Button>
      <Button
        size="lg"
        variant="danger"
        onClick={() => {
          blocker.proceed?.();
          closeDialog();
        }}
      >
        Discard
      </Button>
    </>
  );
  return (
    <>
      <Dialog
        {...dialogProps}
        errorMessage={errors.root?.message}
        buttons={formButtons}
        isCovered={isConfirmingDiscard}
        onDismiss={isSubmitting ? undefined : requestClose}
        onSubmit={() => submitForm(form, saveValues)}
      />
      {isConfirmingDiscard && (
        <Dialog title="Discard your changes?" width={420} buttons={discardButtons} onDismiss={resumeEditing}>
          <Text fz={14.5} c="var(--textSecondary)">
            What you entered has not been saved.
          </Text>
        </Dialog>
      )}
    </>
  );
}
