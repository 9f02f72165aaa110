import { formatNumber } from '@headgate/domain';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Path, Text as SvgText } from 'react-native-svg';
import { textVariants } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import { createChartAxis } from '@/utils/chartAxis';

export const SPARKLINE_HEIGHT = 136;
const PLOT_TOP = 8;
const PLOT_BOTTOM = SPARKLINE_HEIGHT - 22;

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
  const tickLabels = axis.ticks.map((tick) => formatNumber(tick, axis.fractionDigits));
  const plotLeft = Math.max(...tickLabels.map(({ length }) => length)) * 6.5 + 8;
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
  const labelProps = { fill: colors.textMuted, fontSize: 11, fontFamily: textVariants.caption.fontFamily };

  return (
    <View
      role="img"
      aria-label={`Chart from ${formatNumber(low)} to ${formatNumber(high)} ${unit}`}
      style={{ height: SPARKLINE_HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={SPARKLINE_HEIGHT}>
        {axis.ticks.map((tick, index) => (
          <G key={tick}>
            <Line
              x1={plotLeft}
              x2={width}
              y1={getY(tick)}
              y2={getY(tick)}
              stroke={colors.progressBackground}
            />
            <SvgText {...labelProps} x={plotLeft - 7} y={getY(tick) + 4} textAnchor="end">
              {tickLabels[index]}
            </SvgText>
          </G>
        ))}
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
        {timeLabels.map((label, index) => (
          <SvgText
            {...labelProps}
            key={index}
            x={getX(index / (timeLabels.length - 1))}
            y={SPARKLINE_HEIGHT - 4}
            textAnchor={index === 0 ? 'start' : index === timeLabels.length - 1 ? 'end' : 'middle'}
          >
            {label}
          </SvgText>
        ))}
      </Svg>
    </View>
  );
}
