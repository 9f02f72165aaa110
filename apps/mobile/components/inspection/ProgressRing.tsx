import { heights } from '@headgate/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeContext';

const SIZE = heights.touchTarget + 4;
const STROKE_WIDTH = 5;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const circleProps = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

export function ProgressRing({
  doneCount,
  totalCount,
}: {
  doneCount: number;
  totalCount: number;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={`${doneCount} of ${totalCount} checked in`} style={styles.ring}>
      <View style={styles.drawing}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...circleProps} stroke={colors.progressBackground} />
          {doneCount > 0 && (
            <Circle
              {...circleProps}
              stroke={doneCount === totalCount ? colors.success : colors.primaryText}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * doneCount) / totalCount, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <Text variant={totalCount < 10 ? 'control' : 'badge'} maxFontSizeMultiplier={1}>
        {totalCount < 100 ? `${doneCount}/${totalCount}` : `${Math.floor((100 * doneCount) / totalCount)}%`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
