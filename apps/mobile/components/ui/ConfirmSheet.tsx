import type { ReactNode } from 'react';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { Sheet, type SheetProps } from './Sheet';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface ConfirmSheetProps extends Pick<SheetProps, 'title' | 'subtitle' | 'onClose' | 'children'> {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** The sheet cannot be dismissed meanwhile: that would look like cancelling a request that is already sent. */
  isLoading?: boolean;
  error?: Error | null;
  unknownOutcomeText?: string;
  onConfirm: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isDisabled,
  isLoading,
  error,
  unknownOutcomeText,
  onConfirm,
  onClose,
  children,
  ...props
}: ConfirmSheetProps): ReactNode {
  const footer = (
    <Column gap={12}>
      <ErrorNotice error={error} unknownOutcomeText={unknownOutcomeText} />
      <Row>
        <Button label={cancelLabel} variant="secondary" flex={1} disabled={isLoading} onPress={onClose} />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          flex={1.3}
          disabled={isDisabled}
          isLoading={isLoading}
          onPress={onConfirm}
        />
      </Row>
    </Column>
  );
  return (
    <Sheet {...props} footer={footer} onClose={() => !isLoading && onClose()}>
      {message !== undefined && <Text color="textSecondary">{message}</Text>}
      {children}
    </Sheet>
  );
}
