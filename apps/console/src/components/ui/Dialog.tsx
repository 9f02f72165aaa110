import { Modal, Text } from '@mantine/core';
import { type PropsWithChildren, type ReactNode, useEffect, useRef } from 'react';
import classes from './Dialog.module.css';
import { Notice } from './Notice';

export interface DialogProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  width?: number;
  errorMessage?: string;
  buttons: ReactNode;
  /** Set while another dialog is shown above this one. */
  isCovered?: boolean;
  /** Handles Escape and a click outside. Without it, only `buttons` close the dialog. */
  onDismiss?: () => void;
  onSubmit?: () => unknown;
}

/** A centred panel, and an inset bottom sheet on narrow screens. */
export function Dialog({
  title,
  subtitle,
  width = 500,
  errorMessage,
  buttons,
  isCovered,
  onDismiss,
  onSubmit,
  children,
}: DialogProps): ReactNode {
  const { overlay, inner, content } = classes;
  const footerRef = useRef<HTMLDivElement>(null);
  // A loading button is disabled and loses the focus, after which Tab would leave the dialog.
  useEffect(() => {
    if (errorMessage) footerRef.current?.focus();
  }, [errorMessage]);

  return (
    <Modal.Root
      opened
      centered
      size={width}
      classNames={{ overlay, inner, content }}
      trapFocus={!isCovered}
      closeOnEscape={!isCovered}
      returnFocus={false}
      onClose={() => onDismiss?.()}
    >
      <Modal.Overlay />
      <Modal.Content>
        <form
          noValidate
          className={classes.form}
          onSubmit={(event) => {
            event.preventDefault();
            onSubmit?.();
          }}
        >
          <div className={classes.header}>
            <Modal.Title className={classes.title}>{title}</Modal.Title>
            {subtitle && (
              <Text size="sm" c="dimmed" mt={4}>
                {subtitle}
              </Text>
            )}
          </div>
          <Modal.Body className={classes.body}>{children}</Modal.Body>
          <div ref={footerRef} tabIndex={-1} className={classes.footer}>
            {errorMessage && <Notice tone="danger">{errorMessage}</Notice>}
            <div className={classes.buttons}>{buttons}</div>
          </div>
        </form>
      </Modal.Content>
    </Modal.Root>
  );
}
