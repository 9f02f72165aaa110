import { Box, Text } from '@mantine/core';
import type { PropsWithChildren, ReactNode } from 'react';
import classes from './ui.module.css';

interface ListRowProps {
  leading?: ReactNode;
  title: ReactNode;
  subtitle: string;
}

export function ListRow({ leading, title, subtitle, children }: PropsWithChildren<ListRowProps>): ReactNode {
  return (
    <div role="listitem" className={classes.listRow}>
      {leading}
      <Box flex="1 1 9rem">
        <Text fz={14.5} fw={500}>
          {title}
        </Text>
        <Text fz={12.5} c="dimmed">
          {subtitle}
        </Text>
      </Box>
      {children}
    </div>
  );
}
