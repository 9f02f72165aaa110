import { getStationMetrics, type Station, stationKindLabels } from '@headgate/domain';
import { statusBadges } from '@headgate/theme';
import type { ReactNode } from 'react';
import { CardHeader } from '@/components/ui/CardHeader';
import { Row } from '@/components/ui/Stack';
import { useNow } from '@/hooks/useNow';
import { useAppNavigation } from '@/navigation/types';
import { MetricValue } from './MetricValue';
import { describeLastReading } from './stationStatus';

/** Content of the map's card for a station. */
export function StationCard({ station }: { station: Station }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <>
      <CardHeader
        title={station.name}
        subtitle={`${stationKindLabels[station.kind]} · ${describeLastReading(station, useNow())}`}
        badge={statusBadges[station.status]}
        onPress={() => navigation.navigate('StationDetail', { stationId: station.id })}
      />
      <Row wrap style={{ columnGap: 28 }}>
        {getStationMetrics(station.kind).map((metric) => (
          <MetricValue key={metric} station={station} metric={metric} variant="display" hasLabel />
        ))}
      </Row>
    </>
  );
}
