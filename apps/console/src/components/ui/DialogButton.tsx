import { Button } from '@mantine/core';
import { type LucideIcon, Plus } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { useDialogs } from '@/contexts/DialogContext';

interface DialogButtonProps {
  label: string;
  dialog: ReactElement;
  icon?: LucideIcon;
  variant?: 'primary' | 'secondary' | 'danger';
}

export function DialogButton({ label, dialog, icon: Icon = Plus, variant }: DialogButtonProps): ReactNode {
  const { openDialog } = useDialogs();
  return (
    <Button variant={variant} leftSection={<Icon size={17} />} onClick={() => openDialog(dialog)}>
      {label}
    </Button>
  );
}
