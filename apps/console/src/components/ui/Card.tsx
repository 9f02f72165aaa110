import { Group } from '@mantine/core';
import type { PropsWithChildren, ReactNode } from 'react';
import classes from './ui.module.css';

interface CardProps {
  title: string;
  /** A badge or buttons, opposite the title. */
  accessory?: ReactNode;
}

export function Card({ title, accessory, children }: PropsWithChildren<CardProps>): ReactNode {
  return (
    <section aria-label={title} className={classes.card}>
      <Group justify="space-between" gap="xs">
        <h2 className={classes.cardTitle}>{title}</h2>
        {accessory}
      </Group>
      {children}
    </section>
  );
}
