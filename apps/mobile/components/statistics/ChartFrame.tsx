import { type ReactNode, useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { ChartAxes, getPlotLeft, PLOT_TOP, TIME_AXIS_HEIGHT, type TimeTick } from '@/components/ui/ChartAxes';
import { useTheme } from '@/contexts/ThemeContext';
import type { ChartAxis } from '@/utils/chartAxis';

const MAX_TAP_DISTANCE = 8;

/** Makes a gifted-charts chart draw only its data: the frame draws the axes and handles touches. */
export const plotOnlyProps = {
  hideAxesAndRules: true,
  disableScroll: true,
  xAxisThickness: 0,
  yAxisThickness: 0,
  yAxisLabelWidth: 0,
  yAxisExtraHeight: PLOT_TOP,
  initialSpacing: 0,
  endSpacing: 0,
};

export interface ChartFrameProps {
  label: string;
  axis: ChartAxis;
  plotHeight: number;
  ticks: readonly TimeTick[];
  /** Position that the user selected, from 0 to 1. */
  cursorFraction: number;
  /** Position of a vertical line. */
  markerFraction?: number;
  /** The value at the cursor, and the length of a cursor step, for screen readers. */
  valueText: string;
  stepFraction: number;
  onMoveCursor: (fraction: number) => void;
  onTap?: ((fraction: number) => void) | undefined;
  children: (plotWidth: number) => ReactNode;
}

/** Axes and touch handling around a plot, so that line and bar charts look and respond alike. */
export function ChartFrame({
  label,
  axis,
  plotHeight,
  ticks,
  cursorFraction,
  markerFraction,
  valueText,
  stepFraction,
  onMoveCursor,
  onTap,
  children,
}: ChartFrameProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const touchStart = useRef({ pageX: 0, locationX: 0 });
  const plotLeft = getPlotLeft(axis);
  const plotWidth = width - plotLeft;
  const plotBottom = PLOT_TOP + plotHeight;
  const height = plotBottom + (ticks.length > 0 ? TIME_AXIS_HEIGHT : 6);
  const getX = (fraction: number): number => plotLeft + fraction * plotWidth;
  const clampFraction = (fraction: number): number => Math.max(0, Math.min(fraction, 1 - Number.EPSILON));
  const getDragDistance = ({ nativeEvent }: GestureResponderEvent): number =>
    nativeEvent.pageX - touchStart.current.pageX;
  // On Android, the `locationX` of a move is relative to whichever view is then under the finger.
  const getTouchFraction = (event: GestureResponderEvent): number =>
    clampFraction((touchStart.current.locationX + getDragDistance(event)) / plotWidth);

  return (
    // A screen that another one covers reports a width of zero.
    <View style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      {plotWidth > 0 && (
        <View aria-hidden style={styles.drawing}>
          <Svg width={width} height={height}>
            <ChartAxes axis={axis} ticks={ticks} width={width} plotHeight={plotHeight} />
            {markerFraction !== undefined && (
              <Line
                x1={getX(markerFraction)}
                x2={getX(markerFraction)}
                y1={PLOT_TOP}
                y2={plotBottom}
                stroke={colors.textMuted}
                strokeDasharray="3 3"
              />
            )}
          </Svg>
          <View testID={`${label} plot`} style={[styles.plot, { left: plotLeft }]}>
            {children(plotWidth)}
          </View>
        </View>
      )}
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(cursorFraction * 100)}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          onMoveCursor(clampFraction(cursorFraction + (actionName === 'increment' ? 1 : -1) * stepFraction))
        }
        style={[styles.plot, { left: plotLeft }]}
        onStartShouldSetResponder={() => true}
        onResponderGrant={(event) => {
          const { pageX, locationX } = event.nativeEvent;
          touchStart.current = { pageX, locationX };
          onMoveCursor(getTouchFraction(event));
        }}
        onResponderMove={(event) => onMoveCursor(getTouchFraction(event))}
        onResponderRelease={(event) => {
          if (Math.abs(getDragDistance(event)) <= MAX_TAP_DISTANCE) onTap?.(getTouchFraction(event));
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { overflow: 'hidden', pointerEvents: 'none', userSelect: 'none' },
  plot: { position: 'absolute', top: 0, right: 0, bottom: 0 },
});
