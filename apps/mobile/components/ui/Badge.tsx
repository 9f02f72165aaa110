import { getToneColor, getToneTint, heights, radii, type Tone } from '@headgate/theme';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone: Tone;
  /** `solid` is reserved for alarms and faults; `opaque` is for accent cards, maps and video. */
  variant?: 'tinted' | 'solid' | 'opaque';
}

export function Badge({ label, tone, variant = 'tinted' }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const toneColor = getToneColor(colors, tone);
  const backgroundColor = { tinted: getToneTint(colors, tone), solid: toneColor, opaque: colors.background }[
    variant
  ];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {variant === 'solid' ? (
        <TriangleAlert size={12} color={colors.surface} />
      ) : (
        <View style={[styles.dot, { backgroundColor: toneColor }]} />
      )}
      <Text variant="badge" color="surface" tone={variant === 'solid' ? undefined : tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: heights.badge,
    borderRadius: radii.pill,
    paddingHorizontal: 9,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
  },
  dot: { width: 6, height: 6, borderRadius: 3 },
});
