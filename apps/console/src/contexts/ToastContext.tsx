import { createSafeContext } from '@mantine/core';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { Toast, type ToastProps } from '@/components/ui/Toast';

const TOAST_DURATION_MS = 4000;

const [ShowToastProvider, useShowToast] = createSafeContext<(toast: ToastProps) => void>(
  'useShowToast requires a ToastProvider',
);
export { useShowToast };

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<ToastProps | null>(null);
  useEffect(() => {
    const timer = setTimeout(setToast, TOAST_DURATION_MS, null);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastProvider value={setToast}>
      {children}
      <div role="status">{toast && <Toast {...toast} />}</div>
    </ShowToastProvider>
  );
}
