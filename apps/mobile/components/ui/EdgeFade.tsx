import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';

interface EdgeFadeProps {
  edge: 'top' | 'bottom';
  height: number;
  style?: ViewStyle;
}

/** Fades content into the page towards `edge`, where controls cover it. */
export function EdgeFade({ edge, height, style }: EdgeFadeProps): ReactNode {
  const { background } = useTheme().colors;
  const endY = edge === 'top' ? 0 : 1;
  return (
    <LinearGradient
      colors={[`${background}00`, background]}
      locations={[0, 0.7]}
      start={{ x: 0, y: 1 - endY }}
      end={{ x: 0, y: endY }}
      style={[styles.fade, { [edge]: 0, height }, style]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
