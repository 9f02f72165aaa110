import {
  compareByName,
  getDayDifference,
  metricDefinitions,
  metrics,
  toLocalDate,
  validateStatisticsRange,
} from '@headgate/domain';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Receipt from 'lucide-react-native/icons/receipt';
import { type ReactNode, useState } from 'react';
import { PeriodPicker } from '@/components/statistics/PeriodPicker';
import {
  formatRangeTitle,
  hasMetric,
  presetDayCounts,
  type RangeChoice,
  resolveRangeChoice,
  resolveSeriesChoice,
  type SeriesChoice,
  stepRangeChoice,
} from '@/components/statistics/selection';
import { StationPicker } from '@/components/statistics/StationPicker';
import { StatisticsReport } from '@/components/statistics/StatisticsReport';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { DateRangeSheet } from '@/components/ui/DateRangeSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineBar } from '@/components/ui/OfflineBar';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column, Row } from '@/components/ui/Stack';
import { TabScreen } from '@/components/ui/TabScreen';
import { useDistrict } from '@/contexts/SessionContext';
import { useNow } from '@/hooks/useNow';
import { useStations } from '@/hooks/useStations';
import { useStatistics } from '@/hooks/useStatistics';
import { type TabRouteProps, useAppNavigation } from '@/navigation/types';

const NO_DATA_TITLE = 'No data for this range';
const REPORT_HEIGHTS = [274, 200, 128];

const rangeOptions = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'custom', label: 'Custom' },
] as const;
const metricOptions = metrics.map((value) => ({ value, label: metricDefinitions[value].label }));

export function StatisticsScreen({ route: { params } }: TabRouteProps<'Statistics'>): ReactNode {
  const navigation = useAppNavigation();
  const today = toLocalDate(useNow(), useDistrict().timeZone);
  const [rangeChoice, setRangeChoice] = useState<RangeChoice>({
    kind: 'week',
    dayCount: presetDayCounts.week,
  });
  const [seriesChoice, setSeriesChoice] = useState<SeriesChoice>({});
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  // The tab stays mounted, and each link from a station passes a new `params` object.
  const [appliedParams, setAppliedParams] = useState<typeof params>();
  if (params && params !== appliedParams) {
    setAppliedParams(params);
    setSeriesChoice({ stationIds: [params.stationId] });
  }

  const stationsQuery = useStations((items) => [...items].sort(compareByName));
  const stations = stationsQuery.data ?? [];
  const { metric, selectedStations } = resolveSeriesChoice(seriesChoice, stations);
  const stationIds = selectedStations.map(({ id }) => id);
  const range = resolveRangeChoice(rangeChoice, today);
  const query = useStatistics({ ...range, stationIds, metric });

  const controls = (
    <Column gap={4}>
      <SegmentedControl
        label="Range"
        options={rangeOptions}
        value={rangeChoice.kind}
        onChange={(kind) =>
          kind === 'custom'
            ? setIsChoosingDates(true)
            : setRangeChoice({ kind, dayCount: presetDayCounts[kind] })
        }
      />
      <Row justify="space-between">
        <ChipGroup
          label="Metric"
          options={metricOptions}
          value={metric}
          onChange={(value) =>
            setSeriesChoice({
              stationIds: seriesChoice.stationIds ?? (stationIds.length > 0 ? stationIds : undefined),
              metric: value,
            })
          }
        />
        <StationPicker
          stations={stations}
          metric={metric}
          selectedIds={stationIds}
          onChange={(selectedIds) => setSeriesChoice({ stationIds: selectedIds, metric })}
        />
      </Row>
      <PeriodPicker
        title={formatRangeTitle(range, today)}
        unitName={rangeChoice.kind === 'custom' ? 'period' : rangeChoice.kind}
        isLatest={range.to >= today}
        onStep={(direction) => setRangeChoice(stepRangeChoice(rangeChoice, direction, today))}
        onOpen={() => setIsChoosingDates(true)}
      />
    </Column>
  );
  const report = (
    <QueryView query={query} skeletonHeights={REPORT_HEIGHTS}>
      {({ series }) =>
        series.some(({ avg }) => avg !== null) ? (
          <StatisticsReport
            key={[range.from, range.to, metric, ...stationIds].join()}
            {...range}
            seriesList={series}
            stationNames={selectedStations.map(({ name }) => name)}
            metric={metric}
          />
        ) : (
          <EmptyState
            icon={ChartLine}
            title={NO_DATA_TITLE}
            message="Try another period or other stations."
          />
        )
      }
    </QueryView>
  );
  const noSelection = stations.some((station) => hasMetric(station, metric)) ? (
    <EmptyState
      icon={ChartLine}
      title="No stations chosen"
      message="Choose one to four stations to compare."
    />
  ) : (
    <EmptyState
      icon={ChartLine}
      title={NO_DATA_TITLE}
      message={
        stations.length > 0
          ? `No station in this district measures ${metric}.`
          : 'Charts appear here once an administrator adds a station and it reports.'
      }
    />
  );

  return (
    <TabScreen
      title="Statistics"
      actions={
        <IconButton
          icon={Receipt}
          label="Water use and fees"
          isLabelVisible
          onPress={() => navigation.navigate('WaterUse')}
        />
      }
    >
      <ScrollBody>
        <OfflineBar query={stationIds.length > 0 ? query : stationsQuery} />
        <QueryView query={stationsQuery} skeletonHeights={[44, 34, 44, ...REPORT_HEIGHTS]}>
          {() => (
            <>
              {stations.length > 0 && controls}
              {stationIds.length > 0 ? report : noSelection}
            </>
          )}
        </QueryView>
      </ScrollBody>
      {isChoosingDates && (
        <DateRangeSheet
          title="Custom range"
          initialRange={range}
          validateRange={validateStatisticsRange}
          onSelect={({ from, to }) =>
            setRangeChoice({ kind: 'custom', dayCount: getDayDifference(from, to) + 1, lastDate: to })
          }
          onClose={() => setIsChoosingDates(false)}
        />
      )}
    </TabScreen>
  );
}
