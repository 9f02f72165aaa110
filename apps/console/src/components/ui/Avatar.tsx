import type { ReactNode } from 'react';
import { getToneStyle } from '@/theme/theme';
import classes from './ui.module.css';

export function Avatar({ name, isMuted }: { name: string; isMuted?: boolean }): ReactNode {
  const initials = name.match(/(?<=^|\s)\S/gu)?.slice(0, 2);
  return (
    <span
      aria-hidden
      className={classes.disc}
      style={{ ...getToneStyle(isMuted ? 'neutral' : 'primary'), width: 40, height: 40 }}
    >
      {initials?.join('').toUpperCase()}
    </span>
  );
}
