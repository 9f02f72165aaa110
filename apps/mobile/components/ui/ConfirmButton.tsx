import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { Button, type ButtonProps } from './Button';
import { ConfirmSheet } from './ConfirmSheet';

interface ConfirmButtonProps extends Omit<ButtonProps, 'onPress'> {
  title: string;
  message: string;
  cancelLabel?: string;
  /** The sheet stays open and shows the error if this rejects. */
  onConfirm: () => Promise<unknown>;
}

/** A destructive action behind a confirmation sheet. */
export function ConfirmButton({
  title,
  message,
  cancelLabel,
  onConfirm,
  ...props
}: ConfirmButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: onConfirm,
    onSuccess: () => setIsOpen(false),
  });
  return (
    <>
      <Button
        variant="danger"
        {...props}
        onPress={() => {
          reset();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <ConfirmSheet
          title={title}
          message={message}
          confirmLabel={props.label}
          cancelLabel={cancelLabel}
          isDestructive
          isLoading={isPending}
          error={error}
          onConfirm={() => mutate()}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
