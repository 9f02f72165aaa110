import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, useTheme } from '@/contexts/ThemeContext';
import { Glow } from './Glow';

/** Returns the distance from the screen's top edge to its header. */
export function useTopMargin(): number {
  return Math.max(useSafeAreaInsets().top, 12) + 8;
}

export function Screen({ hasGlow, children }: PropsWithChildren<{ hasGlow?: boolean }>): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.screen, { paddingTop: useTopMargin() }]}>
      {hasGlow && (
        <View style={styles.decoration}>
          <Glow color={colors.primary} opacity={0.26} size={340} top={-130} right={-100} />
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  decoration: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
}));
