import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { GateIcon } from '@/components/ui/GateIcon';
import classes from './layout.module.css';

export function Logo(): ReactNode {
  return (
    <Group gap={10} wrap="nowrap">
      <span className={classes.logoMark}>
        <GateIcon />
      </span>
      <div className={classes.logoText}>
        <Text ff="heading" fz={21} fw={700} lh={1.15} lts="-0.02em">
          Headgate
        </Text>
        <Text size="xs" c="dimmed">
          Admin console
        </Text>
      </div>
    </Group>
  );
}
