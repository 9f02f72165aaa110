import { radii } from '@headgate/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '@/contexts/ThemeContext';
import { Column } from './Stack';

/** Placeholder blocks with the heights of the content that is loading. */
export function Skeleton({ heights }: { heights: readonly number[] }): ReactNode {
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label="Loading">
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height, opacity: Math.max(0.25, 0.7 - index * 0.08) }]} />
      ))}
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  block: { borderRadius: radii.row, backgroundColor: colors.progressBackground },
}));
