import { formatTime } from '@headgate/domain';
import { radii } from '@headgate/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useDistrict } from '@/contexts/SessionContext';
import { createStyleHook } from '@/contexts/ThemeContext';
import { findPositionPct, getPositionPct, type TimelinePeriod } from './timeline';

const AXIS_HEIGHT = 20;
const NOW_LABEL_WIDTH = 44;

interface TimeAxisProps {
  period: TimelinePeriod;
  nowMs: number;
  /** The lanes below the axis. */
  children: ReactNode;
}

export function TimeAxis({ period, nowMs, children }: TimeAxisProps): ReactNode {
  const styles = useStyles();
  const { timeZone } = useDistrict();
  const nowPct = findPositionPct(period, nowMs);
  return (
    <View>
      <View aria-hidden style={styles.axis}>
        {period.ticks.map(({ atMs, label }) => {
          const positionPct = getPositionPct(period, atMs);
          const isUnderNowLabel = nowPct !== null && nowPct - positionPct > -8 && nowPct - positionPct < 14;
          return (
            !isUnderNowLabel && (
              <Text
                key={atMs}
                variant="caption"
                maxFontSizeMultiplier={1.1}
                style={[styles.tick, { left: `${positionPct}%` }]}
              >
                {label}
              </Text>
            )
          );
        })}
      </View>
      {children}
      {nowPct !== null && (
        <View style={[styles.nowLabel, { left: `${Math.min(96, Math.max(4, nowPct))}%` }]}>
          <Text variant="badge" color="background" maxFontSizeMultiplier={1}>
            {formatTime(nowMs, timeZone)}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  axis: { height: AXIS_HEIGHT + 4 },
  tick: { position: 'absolute', top: 2 },
  nowLabel: {
    position: 'absolute',
    width: NOW_LABEL_WIDTH,
    height: AXIS_HEIGHT,
    marginLeft: -NOW_LABEL_WIDTH / 2,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.text,
  },
}));
