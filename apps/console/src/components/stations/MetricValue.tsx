import { formatNumber, type Metric, metricDefinitions, type Station } from '@headgate/domain';
import type { ReactNode } from 'react';
import { Quantity } from '@/components/ui/Quantity';
import { statusBadges } from '@/utils/status';

export function MetricValue({
  station,
  metric,
  size,
}: {
  station: Station;
  metric: Metric;
  size?: number;
}): ReactNode {
  const { valueKey, limitKey, unit } = metricDefinitions[metric];
  const { status, [valueKey]: value, [limitKey]: limit } = station;
  const hasStatusTone = status === 'offline' || (value !== null && limit !== null && value > limit);
  return (
    <Quantity
      value={formatNumber(value)}
      unit={unit}
      size={size}
      tone={hasStatusTone ? statusBadges[status].tone : undefined}
    />
  );
}
