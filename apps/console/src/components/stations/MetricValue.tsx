import { formatNumber, type Metric, metricDefinitions, type Station } from '@headgate/domain';
import { getMetricTone } from '@headgate/theme';
import type { ReactNode } from 'react';
import { Quantity } from '@/components/ui/Quantity';

export function MetricValue({
  station,
  metric,
  size,
}: {
  station: Station;
  metric: Metric;
  size?: number;
}): ReactNode {
  const { valueKey, unit } = metricDefinitions[metric];
  return (
    <Quantity
      value={formatNumber(station[valueKey])}
      unit={unit}
      size={size}
      tone={getMetricTone(station, metric)}
    />
  );
}
