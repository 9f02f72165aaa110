import type { Tone } from '@headgate/theme';
import { Box } from '@mantine/core';
import type { ReactNode } from 'react';
import { getToneStyle } from '@/theme/theme';
import classes from './ui.module.css';

interface QuantityProps {
  value: string;
  unit?: string;
  size?: number;
  tone?: Tone;
}

export function Quantity({ value, unit, size = 17, tone }: QuantityProps): ReactNode {
  return (
    <Box component="span" className={classes.quantity} fz={size} c={tone && getToneStyle(tone).color}>
      {value} {unit && <small>{unit}</small>}
    </Box>
  );
}
