import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook, useTheme } from '@/contexts/ThemeContext';
import { useTopMargin } from '@/hooks/useScreenMargins';
import { Glow } from './Glow';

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
