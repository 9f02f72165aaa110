import type { Tone } from '@headgate/theme';
import { Stack, Text, Title } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { PropsWithChildren, ReactNode } from 'react';
import { IconDisc } from './IconDisc';
import classes from './ui.module.css';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  /** Says what to do next; `children` is the button that does it. */
  message: string;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactNode {
  return (
    <Stack className={classes.card} align="center" ta="center" py="9vh">
      <IconDisc icon={icon} tone={tone} size={60} />
      <Title order={2}>{title}</Title>
      <Text size="sm" c="dimmed" maw={380} mb={4}>
        {message}
      </Text>
      {children}
    </Stack>
  );
}
