import {
  type DispatchPlan,
  doIntervalsOverlap,
  formatTime,
  getPlanInterval,
  type Interval,
} from '@headgate/domain';
import { getToneColor, getToneTint, heights, type Palette } from '@headgate/theme';
import { type ReactNode, useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDistrict } from '@/contexts/SessionContext';
import { createStyleHook, useTheme } from '@/contexts/ThemeContext';
import { useAppNavigation } from '@/navigation/types';
import { getDeviationBadge } from './planStatus';
import { findPositionPct, getPositionPct, type TimelinePeriod } from './timeline';

const BLOCK_HEIGHT = 28;
const BLOCK_MARGIN = (heights.touchTarget - BLOCK_HEIGHT) / 2;
/** A narrower block has no room for its target. */
const MIN_LABELLED_WIDTH_PCT = 13;

interface PlanLaneProps {
  gateName: string;
  plans: readonly DispatchPlan[];
  period: TimelinePeriod;
  nowMs: number;
  /** The interval that is being chosen in the form. */
  draft?: Interval & { hasConflict: boolean };
  onFreeTimePress?: ((atMs: number) => void) | undefined;
}

function getBlockColors(
  plan: DispatchPlan,
  colors: Palette,
): { box: ViewStyle; color: string; tint?: string } {
  const tone = getDeviationBadge(plan)?.tone ?? (plan.status === 'planned' ? 'primary' : undefined);
  if (tone)
    return {
      box: { backgroundColor: colors.surface, borderColor: getToneColor(colors, tone) },
      color: getToneColor(colors, tone),
      tint: getToneTint(colors, tone),
    };
  return plan.status === 'running'
    ? { box: { backgroundColor: colors.success, borderColor: colors.success }, color: colors.surface }
    : {
        box: { backgroundColor: colors.progressBackground, borderColor: colors.border },
        color: colors.textSecondary,
      };
}

/** One gate's plans along a time axis. */
export function PlanLane({
  gateName,
  plans,
  period,
  nowMs,
  draft,
  onFreeTimePress,
}: PlanLaneProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { timeZone } = useDistrict();
  const navigation = useAppNavigation();
  const laneRef = useRef<View>(null);
  const getWidthPct = ({ startMs, endMs }: Interval): number =>
    getPositionPct(period, endMs) - getPositionPct(period, startMs);
  const getBounds = (interval: Interval): ViewStyle => ({
    left: `${getPositionPct(period, interval.startMs)}%`,
    width: `${getWidthPct(interval)}%`,
  });
  const nowPct = findPositionPct(period, nowMs);
  const draftTone = draft?.hasConflict ? 'danger' : 'primary';

  function handleFreeTimePress({ nativeEvent: { pageX } }: GestureResponderEvent): void {
    laneRef.current?.measureInWindow((left, _top, width) => {
      // A keyboard or screen reader activation has no position.
      const fraction = Math.max(0, (pageX - left) / width || 0);
      onFreeTimePress?.(period.startMs + fraction * (period.endMs - period.startMs));
    });
  }

  return (
    <View ref={laneRef} collapsable={false} style={styles.lane}>
      <View style={styles.track}>
        {period.ticks.slice(1).map(({ atMs }) => (
          <View key={atMs} style={[styles.gridLine, { left: `${getPositionPct(period, atMs)}%` }]} />
        ))}
      </View>
      {onFreeTimePress && (
        <Touchable
          aria-label={`Plan free time on ${gateName}`}
          style={StyleSheet.absoluteFill}
          onPress={handleFreeTimePress}
        />
      )}
      {plans.map((plan, index) => {
        const interval = getPlanInterval(plan);
        if (plan.status === 'cancelled' || !doIntervalsOverlap(interval, period)) return null;
        const { box, color, tint } = getBlockColors(plan, colors);
        const hasLabel = getWidthPct(interval) >= MIN_LABELLED_WIDTH_PCT;
        const deviation = getDeviationBadge(plan);
        const label = [
          `${gateName} to ${plan.targetPct}% at ${formatTime(plan.startAt, timeZone)}`,
          plan.status,
          deviation?.label,
        ];
        return (
          <Touchable
            // A recycled lane reuses its blocks for the next gate's plans.
            key={index}
            aria-label={label.filter(Boolean).join(', ')}
            hitSlop={{ left: 4, right: 4 }}
            style={[styles.target, getBounds(interval)]}
            onPress={() => navigation.push('PlanDetail', { planId: plan.id })}
          >
            <View style={[styles.block, box, hasLabel && styles.labelledBlock]}>
              {tint && <View style={[StyleSheet.absoluteFill, { backgroundColor: tint }]} />}
              {(hasLabel || deviation) && (
                <Text variant="badge" numberOfLines={1} maxFontSizeMultiplier={1.1} style={{ color }}>
                  {[deviation && '!', hasLabel && `${plan.targetPct}%`].filter(Boolean).join(' ')}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
      {nowPct !== null && <View style={[styles.nowLine, { left: `${nowPct}%` }]} />}
      {draft && draft.startMs < draft.endMs && (
        <View
          style={[
            styles.draft,
            getBounds(draft),
            { borderColor: getToneColor(colors, draftTone), backgroundColor: getToneTint(colors, draftTone) },
          ]}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  // The touch targets extend above and below the visible blocks.
  lane: { height: heights.touchTarget, marginVertical: -BLOCK_MARGIN, justifyContent: 'center' },
  track: { height: BLOCK_HEIGHT, borderRadius: 9, backgroundColor: colors.surfaceRaised },
  gridLine: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.surface },
  nowLine: {
    position: 'absolute',
    top: BLOCK_MARGIN - 4,
    bottom: 0,
    width: 1,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
  target: { position: 'absolute', top: 0, bottom: 0, minWidth: 6, justifyContent: 'center' },
  block: {
    height: BLOCK_HEIGHT,
    borderRadius: 8,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  labelledBlock: { alignItems: 'flex-start', paddingLeft: 6 },
  draft: {
    position: 'absolute',
    top: BLOCK_MARGIN - 3,
    bottom: BLOCK_MARGIN - 3,
    minWidth: 6,
    borderRadius: 9,
    borderWidth: 2,
    borderStyle: 'dashed',
    pointerEvents: 'none',
  },
}));
