import { formatDay, listDates, metricDefinitions, toLocalDate } from '@headgate/domain';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useDistrict } from '@/contexts/SessionContext';
import { getServerTimeMs } from '@/services/serverClock';
import { createBarAxis } from './BarPlot';
import { ChartHeader } from './ChartHeader';
import { PeriodBarChart } from './PeriodBarChart';
import { useSeriesColors } from './SeriesDot';
import { SeriesLabels } from './SeriesLabels';
import { describeReadout, formatSeriesValues, type SeriesCardProps } from './seriesText';
import { listDateTicks } from './timeTicks';

/** More bars side by side are too thin to compare, so each station then gets its own row and scale. */
const MAX_GROUPED_BARS = 62;

export function DailyAverageCard({ seriesList, stationNames, metric, from, to }: SeriesCardProps): ReactNode {
  const today = toLocalDate(getServerTimeMs(), useDistrict().timeZone);
  const seriesColors = useSeriesColors();
  const [touchedIndex, setTouchedIndex] = useState<number>();
  const { dates, ticks, groups, rows } = useMemo(() => {
    const dates = listDates(from, to);
    const groups = dates.map((date) =>
      seriesList.map(({ dailyAverages }, index) => ({
        value: dailyAverages.find((average) => average.date === date)?.value ?? null,
        color: seriesColors[index],
      })),
    );
    const groupsByRow =
      dates.length * seriesList.length > MAX_GROUPED_BARS
        ? seriesList.map((_, index) => groups.map((group) => group.slice(index, index + 1)))
        : [groups];
    const rows = groupsByRow.map((rowGroups) => ({
      groups: rowGroups,
      axis: createBarAxis(rowGroups, groupsByRow.length > 1 ? 3 : 4),
    }));
    return { dates, ticks: listDateTicks(dates), groups, rows };
  }, [seriesList, seriesColors, from, to]);

  const selectedIndex =
    touchedIndex ?? groups.map((group) => group.some(({ value }) => value !== null)).lastIndexOf(true);
  const cursorLabel = formatDay(dates[selectedIndex] ?? to, today);
  const values = formatSeriesValues(seriesList, groups[selectedIndex]?.map(({ value }) => value) ?? []);
  const hasRows = rows.length > 1;

  return (
    <Card>
      <ChartHeader
        title="Daily average"
        unit={metricDefinitions[metric].unit}
        cursorLabel={cursorLabel}
        isStacked={values.length > 2}
      >
        <SeriesLabels labels={values} variant="label" />
      </ChartHeader>
      {rows.map((row, index) => (
        <View key={index}>
          {hasRows && (
            <Text variant="caption" numberOfLines={1}>
              {stationNames[index]}
            </Text>
          )}
          <PeriodBarChart
            label={hasRows ? `Daily average chart, ${stationNames[index]}` : 'Daily average chart'}
            {...row}
            plotHeight={hasRows ? 48 : 88}
            ticks={index === rows.length - 1 ? ticks : []}
            valueText={describeReadout(cursorLabel, stationNames, values)}
            selectedIndex={selectedIndex}
            onSelect={setTouchedIndex}
          />
        </View>
      ))}
    </Card>
  );
}
