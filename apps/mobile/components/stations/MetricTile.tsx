import { formatNumber, getExcess, type Metric, metricDefinitions, type Station } from '@headgate/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { MetricValue } from './MetricValue';

function describeLimit(station: Station, metric: Metric): string {
  const { valueKey, timeKey, limitKey } = metricDefinitions[metric];
  const excess = getExcess(station, metric);
  if (excess !== null) return `${excess < 0.005 ? 'Just' : formatNumber(excess)} above the limit`;
  if (station[valueKey] === null && station[timeKey] !== null) return 'Sensor is silent';
  return station[limitKey] === null ? 'No limit set' : `Limit ${formatNumber(station[limitKey])}`;
}

export function MetricTile({ station, metric }: { station: Station; metric: Metric }): ReactNode {
  const tone = getExcess(station, metric) === null ? undefined : 'danger';
  return (
    <Card tone={tone} style={styles.tile}>
      <Text variant="caption">{metric === 'level' ? 'Water level' : 'Flow'}</Text>
      <MetricValue station={station} metric={metric} variant="display" />
      <Text variant="caption" tone={tone}>
        {describeLimit(station, metric)}
      </Text>
    </Card>
  );
}

// A tile takes its own row rather than break its number.
const styles = StyleSheet.create({ tile: { flexGrow: 1, minWidth: '48%', gap: 2 } });
