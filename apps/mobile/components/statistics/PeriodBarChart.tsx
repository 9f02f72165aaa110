import { type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '@/contexts/ThemeContext';
import { type BarGroup, BarPlot } from './BarPlot';
import { ChartFrame, type ChartFrameProps } from './ChartFrame';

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
