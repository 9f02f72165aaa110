import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { createStyleHook } from '@/contexts/ThemeContext';
import { type ChartAxis, createChartAxis } from '@/utils/chartAxis';
import { ChartFrame, type ChartFrameProps, plotOnlyProps } from './ChartFrame';

const MAX_BAR_WIDTH = 36;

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

const BarPlot = memo(function BarPlot({ groups, axis, width, height }: BarPlotProps): ReactNode {
  const barCount = groups[0]?.length ?? 1;
  const groupWidth = width / groups.length;
  const barSpacing = Math.min(2, groupWidth * 0.04);
  const barWidth = Math.min(MAX_BAR_WIDTH, (groupWidth * 0.74 + barSpacing) / barCount - barSpacing);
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
        // Zero is a value, and must not look like a missing day.
        minHeight={2}
        // Without a pointer configuration, the chart wraps its bars in an unlabelled button.
        pointerConfig={{}}
      />
    </View>
  );
});

interface PeriodBarChartProps extends Pick<
  ChartFrameProps,
  'label' | 'axis' | 'plotHeight' | 'ticks' | 'valueText'
> {
  groups: readonly BarGroup[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  onTap?: ((index: number) => void) | undefined;
}

/** One group of bars per day or month. Keep `groups` and `axis` memoized, so that a touch redraws no bar. */
export function PeriodBarChart({
  groups,
  selectedIndex,
  onSelect,
  onTap,
  ...props
}: PeriodBarChartProps): ReactNode {
  const styles = useStyles();
  const getIndex = (fraction: number): number => Math.floor(fraction * groups.length);
  return (
    <ChartFrame
      {...props}
      cursorFraction={(selectedIndex + 0.5) / groups.length}
      stepFraction={1 / groups.length}
      onMoveCursor={(fraction) => onSelect(getIndex(fraction))}
      onTap={onTap && ((fraction) => onTap(getIndex(fraction)))}
    >
      {(width) => (
        <>
          {groups.length > 1 && (
            <View
              style={[
                styles.selection,
                {
                  left: (width * selectedIndex) / groups.length,
                  width: width / groups.length,
                  height: props.plotHeight + 8,
                },
              ]}
            />
          )}
          <BarPlot groups={groups} axis={props.axis} width={width} height={props.plotHeight} />
        </>
      )}
    </ChartFrame>
  );
}

const useStyles = createStyleHook((colors) => ({
  selection: { position: 'absolute', top: 6, borderRadius: 6, backgroundColor: colors.border },
}));
