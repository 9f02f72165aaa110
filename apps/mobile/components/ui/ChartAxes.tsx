import { formatNumber } from '@headgate/domain';
import type { ReactNode } from 'react';
import { G, Line, Text as SvgText } from 'react-native-svg';
import { textVariants } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import type { ChartAxis } from '@/utils/chartAxis';

export const PLOT_TOP = 10;
export const TIME_AXIS_HEIGHT = 22;
/** Upper estimate for the labels' font. */
const CHARACTER_WIDTH = 6.6;

export interface TimeTick {
  /** Position on the axis, from 0 to 1. */
  fraction: number;
  label: string;
}

function listValueLabels({ ticks, fractionDigits }: ChartAxis): string[] {
  return ticks.map((tick) => formatNumber(tick, fractionDigits));
}

/** Returns the width that the value labels of `axis` take. */
export function getPlotLeft(axis: ChartAxis): number {
  return Math.max(3, ...listValueLabels(axis).map(({ length }) => length)) * CHARACTER_WIDTH + 8;
}

interface ChartAxesProps {
  axis: ChartAxis;
  ticks: readonly TimeTick[];
  /** Includes the value labels. */
  width: number;
  plotHeight: number;
}

/** Grid lines with value and time labels. It must be inside an `Svg`. */
export function ChartAxes({ axis, ticks, width, plotHeight }: ChartAxesProps): ReactNode {
  const { colors } = useTheme();
  const plotLeft = getPlotLeft(axis);
  const plotBottom = PLOT_TOP + plotHeight;
  return (
    <G fill={colors.textMuted} fontSize={11} fontFamily={textVariants.caption.fontFamily}>
      {listValueLabels(axis).map((label, index) => {
        const y = plotBottom - (index / (axis.ticks.length - 1)) * plotHeight;
        return (
          <G key={label}>
            <Line x1={plotLeft} x2={width} y1={y} y2={y} stroke={colors.progressBackground} />
            <SvgText x={plotLeft - 7} y={y + 4} textAnchor="end">
              {label}
            </SvgText>
          </G>
        );
      })}
      {ticks.map(({ fraction, label }) => (
        <SvgText
          key={fraction}
          x={Math.min(
            plotLeft + fraction * (width - plotLeft),
            width - (label.length * CHARACTER_WIDTH) / 2 - 2,
          )}
          y={plotBottom + TIME_AXIS_HEIGHT - 4}
          textAnchor="middle"
        >
          {label}
        </SvgText>
      ))}
    </G>
  );
}
