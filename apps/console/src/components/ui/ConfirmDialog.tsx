import { Button, Text } from '@mantine/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { Archive } from 'lucide-react';
import type { ReactNode } from 'react';
import { useDialogs } from '@/contexts/DialogContext';
import { useShowToast } from '@/contexts/ToastContext';
import { Dialog } from './Dialog';
import { Notice } from './Notice';

interface ConfirmDialogProps<Result> {
  title: string;
  message: string;
  /** Says what a destructive action leaves intact. Omitted for an action that destroys nothing. */
  retentionMessage?: string;
  confirmLabel: string;
  successMessage?: string;
  onConfirm: () => Promise<Result>;
  onSuccess?: (result: Result) => void;
}

export function ConfirmDialog<Result>({
  title,
  message,
  retentionMessage,
  confirmLabel,
  successMessage,
  onConfirm,
  onSuccess,
}: ConfirmDialogProps<Result>): ReactNode {
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const { closeDialog } = useDialogs();
  const { mutate, isPending, error } = useMutation({
    mutationFn: onConfirm,
    onSuccess(result) {
      void queryClient.invalidateQueries();
      if (successMessage) showToast({ message: successMessage });
      closeDialog();
      onSuccess?.(result);
    },
  });

  const buttons = (
    <>
      <Button size="lg" variant="secondary" disabled={isPending} onClick={closeDialog}>
        Cancel
      </Button>
      <Button
        size="lg"
        variant={retentionMessage ? 'danger' : 'primary'}
        loading={isPending}
        onClick={() => mutate()}
      >
        {confirmLabel}
      </Button>
    </>
  );
  return (
    <Dialog
      title={title}
      errorMessage={error?.message}
      buttons={buttons}
      onDismiss={isPending ? undefined : closeDialog}
    >
      <Text fz={14.5} c="var(--textSecondary)">
        {message}
      </Text>
      {retentionMessage && (
        <Notice tone="primary" icon={Archive}>
          {retentionMessage}
        </Notice>
      )}
    </Dialog>
  );
}
