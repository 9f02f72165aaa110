import type { Tone } from '@headgate/theme';
import { Box } from '@mantine/core';
import { Info, type LucideIcon, TriangleAlert } from 'lucide-react';
import type { PropsWithChildren, ReactNode } from 'react';
import { getToneStyle } from '@/theme/theme';
import classes from './ui.module.css';

interface NoticeProps {
  tone: Tone;
  icon?: LucideIcon;
  action?: ReactNode;
}

export function Notice({
  tone,
  icon: Icon = tone === 'primary' ? Info : TriangleAlert,
  action,
  children,
}: PropsWithChildren<NoticeProps>): ReactNode {
  return (
    <div role={tone === 'danger' ? 'alert' : 'status'} className={classes.notice} style={getToneStyle(tone)}>
      <Icon size={17} />
      <Box flex={1}>{children}</Box>
      {action}
    </div>
  );
}
