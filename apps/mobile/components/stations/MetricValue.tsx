import { formatNumber, type Metric, metricDefinitions, type Station } from '@headgate/domain';
import { getMetricTone } from '@headgate/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Quantity } from '@/components/ui/Quantity';
import { Text } from '@/components/ui/Text';
import type { TextVariant } from '@/constants/typography';

interface MetricValueProps {
  station: Station;
  metric: Metric;
  variant?: TextVariant;
  hasLabel?: boolean;
}

export function MetricValue({ station, metric, variant, hasLabel }: MetricValueProps): ReactNode {
  const { valueKey, unit, label } = metricDefinitions[metric];
  return (
    <View>
      <Quantity
        value={formatNumber(station[valueKey])}
        unit={unit}
        variant={variant}
        tone={getMetricTone(station, metric)}
      />
      {hasLabel && <Text variant="caption">{label}</Text>}
    </View>
  );
}
