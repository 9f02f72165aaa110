import { capitalizeText, formatAge, getStationMetrics, type Station } from '@headgate/domain';
import { statusBadges } from '@headgate/theme';
import Waves from 'lucide-react-native/icons/waves';
import { memo, type ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { useAppNavigation } from '@/navigation/types';
import { MetricValue } from './MetricValue';

export const StationRow = memo(function StationRow({ station }: { station: Station }): ReactNode {
  const navigation = useAppNavigation();
  const nowMs = useNow();
  const badge = statusBadges[station.status];
  return (
    <Card isListItem onPress={() => navigation.navigate('StationDetail', { stationId: station.id })}>
      <Row gap={12}>
        <IconDisc icon={Waves} tone={badge.tone} />
        <Column fill gap={4}>
          <Row justify="space-between">
            <Text variant="label">{station.name}</Text>
            <Badge {...badge} />
          </Row>
          <Row gap={2} justify="space-between" wrap>
            <Row gap={12}>
              {getStationMetrics(station.kind).map((metric) => (
                <MetricValue key={metric} station={station} metric={metric} />
              ))}
            </Row>
            <Text variant="caption">
              {station.lastReadingAt
                ? capitalizeText(formatAge(station.lastReadingAt, nowMs))
                : 'No readings yet'}
            </Text>
          </Row>
        </Column>
      </Row>
    </Card>
  );
});
