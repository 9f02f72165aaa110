import type { Tone } from '@headgate/theme';
import { TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { getToneStyle } from '@/theme/theme';
import classes from './ui.module.css';

export interface BadgeProps {
  label: string;
  tone: Tone;
  /** `solid` is reserved for alarms and faults. */
  variant?: 'tinted' | 'solid';
}

export function Badge({ label, tone, variant }: BadgeProps): ReactNode {
  const style = getToneStyle(tone);
  const isSolid = variant === 'solid';
  return (
    <span
      className={classes.badge}
      style={isSolid ? { color: 'var(--surface)', backgroundColor: style.color } : style}
    >
      {isSolid ? <TriangleAlert size={12} /> : <span className={classes.badgeDot} />}
      {label}
    </span>
  );
}
