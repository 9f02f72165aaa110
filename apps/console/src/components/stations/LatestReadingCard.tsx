import { formatNumber, getStationMetrics, metricDefinitions, type Station } from '@headgate/domain';
import { statusBadges } from '@headgate/theme';
import { SimpleGrid, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { describeAge } from '@/utils/status';
import { MetricValue } from './MetricValue';

export function LatestReadingCard({ station }: { station: Station }): ReactNode {
  return (
    <Card title="Last reading" accessory={<Badge {...statusBadges[station.status]} />}>
      <SimpleGrid cols={2} spacing="sm">
        {getStationMetrics(station.kind).map((metric) => {
          const { label, limitKey } = metricDefinitions[metric];
          return (
            <div key={metric}>
              <Text size="xs" c="dimmed">
                {label}
              </Text>
              <MetricValue station={station} metric={metric} size={31} />
              <Text size="xs" c="dimmed">
                {station[limitKey] === null ? 'No limit' : `Limit ${formatNumber(station[limitKey])}`}
              </Text>
            </div>
          );
        })}
      </SimpleGrid>
      <Text size="sm" c="dimmed">
        {describeAge(station.lastReadingAt, 'No readings yet')}
        {!station.billable && ' · not counted in district totals and fees'}
      </Text>
    </Card>
  );
}
