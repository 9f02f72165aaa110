import { Group, Text, UnstyledButton } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';
import { useDialogs } from '@/contexts/DialogContext';
import classes from './table.module.css';

interface RowTitleProps {
  leading: ReactNode;
  title: string;
  subtitle?: ReactNode;
  /** The path or the dialog that a click on the row opens. */
  target: string | ReactElement;
}

export function RowTitle({ leading, title, subtitle, target }: RowTitleProps): ReactNode {
  const { openDialog } = useDialogs();
  return (
    <Group gap="sm" wrap="nowrap">
      {leading}
      <div>
        {typeof target === 'string' ? (
          <Link to={target} className={classes.rowTitle}>
            {title}
          </Link>
        ) : (
          <UnstyledButton className={classes.rowTitle} onClick={() => openDialog(target)}>
            {title}
          </UnstyledButton>
        )}
        {subtitle && (
          <Text fz={12.5} c="dimmed">
            {subtitle}
          </Text>
        )}
      </div>
    </Group>
  );
}
