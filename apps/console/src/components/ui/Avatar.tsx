import { formatInitials } from '@headgate/domain';
import type { ReactNode } from 'react';
import { getToneStyle } from '@/theme/theme';
import classes from './ui.module.css';

export function Avatar({ name, isMuted }: { name: string; isMuted?: boolean }): ReactNode {
  return (
    <span
      aria-hidden
      className={classes.disc}
      style={{ ...getToneStyle(isMuted ? 'neutral' : 'primary'), width: 40, height: 40 }}
    >
      {formatInitials(name)}
    </span>
  );
}
