import { createSafeContext } from '@mantine/core';
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';

interface DialogControls {
  /** Shows `dialog` instead of the open one, if any. Closing it moves the focus back to `trigger`. */
  openDialog: (dialog: ReactElement, trigger?: Element | null) => void;
  closeDialog: () => void;
}

const [ControlsProvider, useDialogs] = createSafeContext<DialogControls>(
  'useDialogs requires a DialogProvider',
);
export { useDialogs };

export function DialogProvider({ children }: PropsWithChildren): ReactNode {
  const [dialog, setDialog] = useState<ReactElement | null>(null);
  const triggerRef = useRef<Element | null>(null);
  const controls = useMemo<DialogControls>(
    () => ({
      openDialog(newDialog, trigger = document.activeElement) {
        triggerRef.current ??= trigger;
        setDialog(newDialog);
      },
      closeDialog: () => setDialog(null),
    }),
    [],
  );

  useEffect(() => {
    if (dialog) return;
    if (triggerRef.current instanceof HTMLElement) triggerRef.current.focus({ preventScroll: true });
    triggerRef.current = null;
  }, [dialog]);

  return (
    <ControlsProvider value={controls}>
      {children}
      {dialog}
    </ControlsProvider>
  );
}
