import type { ReactNode } from 'react';
import { Text, type TextProps } from './Text';

interface QuantityProps extends TextProps {
  value: string;
  unit: string;
  unitColor?: TextProps['color'];
}

/** A number with its small unit on the same baseline. */
export function Quantity({ value, unit, unitColor, variant = 'number', ...props }: QuantityProps): ReactNode {
  return (
    <Text {...props} variant={variant}>
      {value}
      <Text variant="caption" color={unitColor}>{`\u00A0${unit}`}</Text>
    </Text>
  );
}
