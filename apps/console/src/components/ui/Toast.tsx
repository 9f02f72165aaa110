import { Group } from '@mantine/core';
import { CircleCheck, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import classes from './ui.module.css';

export interface ToastProps {
  message: string;
  isWarning?: boolean;
}

export function Toast({ message, isWarning }: ToastProps): ReactNode {
  return (
    <Group className={classes.toast} gap="xs" wrap="nowrap">
      {isWarning ? (
        <TriangleAlert size={18} color="var(--warning)" />
      ) : (
        <CircleCheck size={18} color="var(--success)" />
      )}
      {message}
    </Group>
  );
}
