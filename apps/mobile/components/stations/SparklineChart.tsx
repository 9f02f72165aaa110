import { formatNumber } from '@headgate/domain';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Path } from 'react-native-svg';
import { TIME_AXIS_HEIGHT, getPlotLeft, PLOT_TOP, ChartAxes } from '@/components/ui/ChartAxes';
import { useTheme } from '@/contexts/ThemeContext';
import { createChartAxis } from '@/utils/chartAxis';

export const SPARKLINE_HEIGHT = 136;
const PLOT_BOTTOM = SPARKLINE_HEIGHT - TIME_AXIS_HEIGHT;

interface SparklineChartProps {
  /** Evenly spaced, with at least one number; null breaks the line. */
  values: readonly (number | null)[];
  limit: number | null;
  /** Evenly spaced from the first value to the last. */
  timeLabels: readonly string[];
  unit: string;
}

export function SparklineChart({ values, limit, timeLabels, unit }: SparklineChartProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const numbers = values.filter((value) => value !== null);
  const [low, high] = [Math.min(...numbers), Math.max(...numbers)];
  const axis = createChartAxis(Math.min(low, limit ?? low), Math.max(high, limit ?? high), 4);
  const ticks = timeLabels.map((label, index) => ({ label, fraction: index / (timeLabels.length - 1) }));
  const plotLeft = getPlotLeft(axis);
  const getX = (fraction: number): number => plotLeft + fraction * (width - 3 - plotLeft);
  const getY = (value: number): number =>
    PLOT_BOTTOM - ((value - axis.min) / (axis.max - axis.min)) * (PLOT_BOTTOM - PLOT_TOP);

  const paths = { line: '', area: '', dots: '' };
  for (const [index, value] of values.entries()) {
    if (value === null) continue;
    const [x, y] = [getX(index / (values.length - 1)), getY(value)];
    const isFirst = typeof values[index - 1] !== 'number';
    const isLast = typeof values[index + 1] !== 'number';
    paths.line += `${isFirst ? 'M' : 'L'}${x} ${y}`;
    paths.area += `${isFirst ? `M${x} ${PLOT_BOTTOM}` : ''}L${x} ${y}${isLast ? `V${PLOT_BOTTOM}Z` : ''}`;
    if (isLast) paths.dots += `M${x} ${y}h0.01`;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Chart from ${formatNumber(low)} to ${formatNumber(high)} ${unit}`}
      style={{ height: SPARKLINE_HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={SPARKLINE_HEIGHT}>
        <ChartAxes axis={axis} ticks={ticks} width={width} plotHeight={PLOT_BOTTOM - PLOT_TOP} />
        <Path d={paths.area} fill={colors.primary} fillOpacity={0.18} />
        {limit !== null && (
          <Line
            x1={plotLeft}
            x2={width}
            y1={getY(limit)}
            y2={getY(limit)}
            stroke={colors.warning}
            strokeWidth={1.5}
            strokeDasharray="5 4"
          />
        )}
        <G fill="none" stroke={colors.primaryText} strokeLinecap="round" strokeLinejoin="round">
          <Path d={paths.line} strokeWidth={2} />
          <Path d={paths.dots} strokeWidth={5.5} />
        </G>
      </Svg>
    </View>
  );
}
