import type { Tone } from '@headgate/theme';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { getToneStyle } from '@/theme/theme';
import classes from './ui.module.css';

interface IconDiscProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ icon: Icon, tone = 'primary', size = 40 }: IconDiscProps): ReactNode {
  return (
    <span className={classes.disc} style={{ ...getToneStyle(tone), width: size, height: size }}>
      <Icon size={size * 0.46} />
    </span>
  );
}
