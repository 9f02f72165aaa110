import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import Svg, { Path } from 'react-native-svg';
import { PLOT_TOP } from '@/components/ui/ChartAxes';
import { type ChartAxis, createChartAxis } from '@/utils/chartAxis';
import { plotOnlyProps } from './ChartFrame';

const MAX_BAR_WIDTH = 36;
/** Zero is a value, and must not look like a missing day. */
const MIN_BAR_HEIGHT = 2;
/** Share of a period's width that its bars fill. */
const BAR_WIDTH_FRACTION = 0.74;
/** Below this width per period, views snap to pixels and show irregular bands. */
const MIN_WIDE_GROUP_WIDTH = 6;

/** The bars of one period; a null value leaves its space empty. */
export type BarGroup = readonly { value: number | null; color: string | undefined }[];

/** Returns an axis that includes zero and, because gifted-charts requires one, a section above it. */
export function createBarAxis(groups: readonly BarGroup[], sectionCount: number): ChartAxis {
  const values = groups.flat().map(({ value }) => value ?? 0);
  return createChartAxis(Math.min(0, ...values), Math.max(1e-6, ...values), sectionCount);
}

interface BarPlotProps {
  groups: readonly BarGroup[];
  axis: ChartAxis;
  width: number;
  height: number;
}

function WideBars({ groups, axis, width, height }: BarPlotProps): ReactNode {
  const barCount = groups[0]?.length ?? 1;
  const groupWidth = width / groups.length;
  const barSpacing = Math.min(2, groupWidth * 0.04);
  const barWidth = Math.min(
    MAX_BAR_WIDTH,
    (groupWidth * BAR_WIDTH_FRACTION + barSpacing) / barCount - barSpacing,
  );
  const groupSpacing = groupWidth - barCount * (barWidth + barSpacing) + barSpacing;
  const sectionCount = axis.ticks.length - 1;
  const positiveSectionCount = axis.ticks.filter((tick) => tick > 0).length;
  const stepValue = (axis.max - axis.min) / sectionCount;
  return (
    <View style={{ paddingLeft: groupSpacing / 2 }}>
      <BarChart
        {...plotOnlyProps}
        data={groups.flatMap((group) =>
          group.map(({ value, color }, index) => ({
            value: value ?? 0,
            frontColor: value === null ? 'transparent' : color,
            spacing: index === barCount - 1 ? groupSpacing : barSpacing,
          })),
        )}
        width={width}
        height={(height * positiveSectionCount) / sectionCount}
        maxValue={axis.max}
        mostNegativeValue={axis.min}
        stepValue={stepValue}
        negativeStepValue={stepValue}
        noOfSections={positiveSectionCount}
        noOfSectionsBelowXAxis={sectionCount - positiveSectionCount}
        barWidth={barWidth}
        barBorderRadius={Math.min(4, barWidth / 3)}
        minHeight={MIN_BAR_HEIGHT}
        // Without a pointer configuration, the chart wraps its bars in an unlabelled button.
        pointerConfig={{}}
      />
    </View>
  );
}

/** One series as a single path: gifted-charts mounts five views per bar. */
function NarrowBars({ groups, axis, width, height }: BarPlotProps): ReactNode {
  const groupWidth = width / groups.length;
  const barWidth = groupWidth * BAR_WIDTH_FRACTION;
  const scale = height / (axis.max - axis.min);
  const rectangles = groups.map(([bar], index) => {
    if (!bar || bar.value === null) return '';
    const barHeight = Math.max(MIN_BAR_HEIGHT, Math.abs(bar.value) * scale) * (bar.value < 0 ? -1 : 1);
    return `M${(index + 0.5) * groupWidth - barWidth / 2} ${PLOT_TOP + axis.max * scale}h${barWidth}v${-barHeight}h${-barWidth}z`;
  });
  return (
    <Svg width={width} height={PLOT_TOP + height}>
      <Path d={rectangles.join('')} fill={groups[0]?.[0]?.color} />
    </Svg>
  );
}

export const BarPlot = memo(function BarPlot(props: BarPlotProps): ReactNode {
  const { groups, width } = props;
  const isSingleSeries = new Set(groups.flat().map(({ color }) => color)).size === 1;
  return isSingleSeries && width / groups.length < MIN_WIDE_GROUP_WIDTH ? (
    <NarrowBars {...props} />
  ) : (
    <WideBars {...props} />
  );
});
