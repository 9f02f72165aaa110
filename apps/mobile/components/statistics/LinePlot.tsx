import type { Interval, Series } from '@headgate/domain';
import { memo, type ReactNode } from 'react';
import { LineChart } from 'react-native-gifted-charts';
import type { ChartAxis } from '@/utils/chartAxis';
import { plotOnlyProps } from './ChartFrame';
import { isJoinedToNext, listGapRanges, reduceSeries } from './linePoints';
import { useSeriesColors } from './SeriesDot';

/** Each column keeps two points, so the chart has about one per point of width. */
const COLUMN_WIDTH = 2;

interface LinePlotProps {
  seriesList: readonly Series[];
  interval: Interval;
  axis: ChartAxis;
  width: number;
  height: number;
}

export const LinePlot = memo(function LinePlot({
  seriesList,
  interval,
  axis,
  width,
  height,
}: LinePlotProps): ReactNode {
  const seriesColors = useSeriesColors();
  const dataSets = seriesList.map((series, seriesIndex) => {
    const points = reduceSeries(series, interval, Math.ceil(width / COLUMN_WIDTH));
    return {
      color: seriesColors[seriesIndex],
      dataPointsColor: seriesColors[seriesIndex],
      data: points.map(({ fraction, value }, index) => ({
        x: fraction * width,
        value: value - axis.min,
        // A reading between two gaps has no line, so it gets a dot.
        hideDataPoint: isJoinedToNext(points, index - 1) || isJoinedToNext(points, index),
      })),
      lineSegments: listGapRanges(points).map((range) => ({ ...range, color: 'transparent' })),
    };
  });
  // The chart does not redraw when its `dataSet` prop changes, so each line goes into the numbered props.
  const lineProps = dataSets
    .filter(({ data }) => data.length > 0)
    .flatMap((dataSet, index) =>
      Object.entries(dataSet).map(([name, value]) => [`${name}${index + 2}`, value] as const),
    );

  return (
    <LineChart
      {...plotOnlyProps}
      {...Object.fromEntries(lineProps)}
      // The first line gets a label view per point, so it is an invisible one that only spans the width.
      data={[0, width].map((x) => ({ x, value: 0, hideDataPoint: true, label: ' ' }))}
      color1="transparent"
      width={width}
      height={height}
      maxValue={axis.max - axis.min}
      xOffset={0}
      xScale={1}
      spacing={0}
      // Lines are drawn one point higher than bars.
      yAxisExtraHeight={plotOnlyProps.yAxisExtraHeight + 1}
      thickness={1.75}
      dataPointsRadius={2}
      strokeLinecap="round"
    />
  );
});
