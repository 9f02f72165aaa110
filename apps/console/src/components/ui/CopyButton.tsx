import { ActionIcon } from '@mantine/core';
import { Copy } from 'lucide-react';
import type { ReactNode } from 'react';
import { useShowToast } from '@/contexts/ToastContext';

export function CopyButton({ label, text }: { label: string; text: string }): ReactNode {
  const showToast = useShowToast();

  async function copyText(): Promise<void> {
    try {
      await navigator.clipboard.writeText(text);
      showToast({ message: `${label} copied` });
    } catch {
      // Browsers provide the clipboard only over HTTPS and on loopback addresses.
      showToast({ message: 'Not copied. Select the text and copy it by hand.', isWarning: true });
    }
  }

  return (
    <ActionIcon aria-label={`Copy ${label}`} title="Copy" onClick={copyText}>
      <Copy size={16} />
    </ActionIcon>
  );
}
