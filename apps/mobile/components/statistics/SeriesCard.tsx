import { formatDayTime, getDateRangeInterval, metricDefinitions, SECOND_MS } from '@headgate/domain';
import { type ReactNode, useMemo, useState } from 'react';
import { Card } from '@/components/ui/Card';
import { useDistrict } from '@/contexts/SessionContext';
import { getServerTimeMs } from '@/services/serverClock';
import { createChartAxis } from '@/utils/chartAxis';
import { ChartFrame } from './ChartFrame';
import { ChartHeader } from './ChartHeader';
import { LinePlot } from './LinePlot';
import { getFraction, getReadout } from './linePoints';
import { SeriesLabels } from './SeriesLabels';
import { describeReadout, formatSeriesValues, type SeriesCardProps } from './seriesText';
import { listTimeTicks } from './timeTicks';

const PLOT_HEIGHT = 136;

export function SeriesCard({ seriesList, stationNames, metric, from, to }: SeriesCardProps): ReactNode {
  const { timeZone } = useDistrict();
  const [touchFraction, setTouchFraction] = useState<number>();
  const { interval, ticks } = useMemo(
    () => ({
      interval: getDateRangeInterval(from, to, timeZone),
      ticks: listTimeTicks({ from, to }, timeZone),
    }),
    [from, to, timeZone],
  );
  const axis = useMemo(() => {
    // Flows are compared against zero; a level's zero is an arbitrary datum.
    const values = [...seriesList.flatMap((series) => series.values), ...(metric === 'flow' ? [0] : [])];
    return createChartAxis(Math.min(...values), Math.max(...values), 5);
  }, [seriesList, metric]);

  const { label, unit } = metricDefinitions[metric];
  const latestMs = Math.max(...seriesList.flatMap(({ timestamps }) => timestamps.slice(-1))) * SECOND_MS;
  const cursorFraction = touchFraction ?? getFraction(latestMs, interval);
  const readout = getReadout(
    seriesList,
    interval.startMs + cursorFraction * (interval.endMs - interval.startMs),
  );
  const cursorLabel = formatDayTime(readout.atMs, getServerTimeMs(), timeZone);
  const values = formatSeriesValues(seriesList, readout.values);
  const isHourly = seriesList.every(({ resolution, avg }) => resolution === 'hour' || avg === null);
  const legendLabels = seriesList.map(
    ({ resolution }, index) =>
      `${stationNames[index]}${resolution === 'hour' && !isHourly ? ' (hourly)' : ''}`,
  );

  return (
    <Card>
      <ChartHeader
        title={label}
        unit={isHourly ? `Hourly averages · ${unit}` : unit}
        cursorLabel={cursorLabel}
        isStacked={values.length > 2}
      >
        <SeriesLabels labels={values} variant="label" />
      </ChartHeader>
      <ChartFrame
        label={`${label} chart`}
        axis={axis}
        plotHeight={PLOT_HEIGHT}
        ticks={ticks}
        cursorFraction={cursorFraction}
        markerFraction={getFraction(readout.atMs, interval)}
        valueText={describeReadout(cursorLabel, stationNames, values)}
        stepFraction={1 / 48}
        onMoveCursor={setTouchFraction}
      >
        {(width) => (
          <LinePlot
            seriesList={seriesList}
            interval={interval}
            axis={axis}
            width={width}
            height={PLOT_HEIGHT}
          />
        )}
      </ChartFrame>
      <SeriesLabels labels={legendLabels} variant="caption" />
    </Card>
  );
}
