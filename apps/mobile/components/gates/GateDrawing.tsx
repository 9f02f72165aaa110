import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStyleHook } from '@/contexts/ThemeContext';

const LEAF_TRAVEL = 26;

/** A sluice gate whose leaf follows the reported opening. */
export function GateDrawing({ openingPct }: { openingPct: number | null }): ReactNode {
  const styles = useStyles();
  const offset = (-(openingPct ?? 0) / 100) * LEAF_TRAVEL;
  const liftStyle = useAnimatedStyle(
    () => ({ transform: [{ translateY: withTiming(offset, { duration: 400 }) }] }),
    [offset],
  );
  return (
    <View aria-hidden style={[styles.sill, openingPct === null && styles.unknown]}>
      <View style={styles.frame}>
        <View style={styles.water} />
        <Animated.View style={[styles.lift, liftStyle]}>
          <View style={styles.stem} />
          <View style={styles.leaf}>
            <View style={styles.rib} />
            <View style={styles.rib} />
          </View>
        </Animated.View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  sill: { paddingHorizontal: 4, borderBottomWidth: 3, borderColor: colors.textSecondary },
  unknown: { opacity: 0.35 },
  frame: {
    width: 66,
    height: 60,
    borderWidth: 3,
    borderBottomWidth: 0,
    borderColor: colors.textSecondary,
    overflow: 'hidden',
    justifyContent: 'flex-end',
  },
  water: { height: LEAF_TRAVEL, backgroundColor: colors.primary },
  lift: { position: 'absolute', left: 1, right: 1, bottom: 0 },
  stem: { alignSelf: 'center', width: 3, height: 30, backgroundColor: colors.textSecondary },
  leaf: {
    height: 30,
    paddingHorizontal: 6,
    justifyContent: 'space-evenly',
    borderRadius: 3,
    borderWidth: 1,
    borderColor: colors.textMuted,
    backgroundColor: colors.progressBackground,
  },
  rib: { height: 1, backgroundColor: colors.textMuted },
}));
