import {
  formatTime,
  getStationMetrics,
  HOUR_MS,
  type Metric,
  metricDefinitions,
  type Station,
  toEpochMs,
} from '@headgate/domain';
import { type ReactNode, useState } from 'react';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useDistrict } from '@/contexts/SessionContext';
import { useSparkline } from '@/hooks/useStations';
import { SPARKLINE_HEIGHT, SparklineChart } from './SparklineChart';
import { getLeadingMetric } from './stationStatus';

export function SparklineCard({ station }: { station: Station }): ReactNode {
  const { timeZone } = useDistrict();
  const query = useSparkline(station.id);
  const [selectedMetric, setSelectedMetric] = useState<Metric>();
  const options = getStationMetrics(station.kind).map((value) => ({
    value,
    label: metricDefinitions[value].label,
  }));
  const metric = options.find(({ value }) => value === selectedMetric)?.value ?? getLeadingMetric(station);
  const { limitKey, unit } = metricDefinitions[metric];

  return (
    <Card>
      <Row justify="space-between">
        <Text variant="label">Last 24 hours</Text>
        {options.length > 1 && (
          <ChipGroup label="Metric" options={options} value={metric} onChange={setSelectedMetric} />
        )}
      </Row>
      <QueryView query={query} skeletonHeights={[SPARKLINE_HEIGHT]} sectionName="Readings">
        {({ startAt, [metric]: values }) =>
          values.some((value) => value !== null) ? (
            <SparklineChart
              values={values}
              limit={station[limitKey]}
              unit={unit}
              timeLabels={[
                ...[0, 8, 16].map((hours) => formatTime(toEpochMs(startAt) + hours * HOUR_MS, timeZone)),
                'Now',
              ]}
            />
          ) : (
            <Text color="textMuted">No {metric} readings in the last 24 hours.</Text>
          )
        }
      </QueryView>
    </Card>
  );
}
