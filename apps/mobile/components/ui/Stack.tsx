import { spacing } from '@headgate/theme';
import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

interface StackProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the parent's remaining space. */
  fill?: boolean;
  wrap?: boolean;
}

export function Column({
  gap = spacing.gap,
  align,
  justify,
  fill,
  wrap,
  style,
  ...props
}: StackProps): ReactNode {
  const layout: ViewStyle = {
    rowGap: gap,
    columnGap: gap,
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <View {...props} style={[layout, fill && { flex: 1, minWidth: 0 }, style]} />;
}

export function Row({ align = 'center', style, ...props }: StackProps): ReactNode {
  return <Column {...props} align={align} style={[{ flexDirection: 'row' }, style]} />;
}
