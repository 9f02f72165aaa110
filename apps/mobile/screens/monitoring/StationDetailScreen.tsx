import { getStationMetrics, stationKindLabels } from '@headgate/domain';
import { statusBadges } from '@headgate/theme';
import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { RecentEvents } from '@/components/events/RecentEvents';
import { MetricTile } from '@/components/stations/MetricTile';
import { SparklineCard } from '@/components/stations/SparklineCard';
import { StationEquipment } from '@/components/stations/StationEquipment';
import { describeLastReading } from '@/components/stations/stationStatus';
import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineBar } from '@/components/ui/OfflineBar';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Row } from '@/components/ui/Stack';
import { StackScreen } from '@/components/ui/StackScreen';
import { usePermission } from '@/contexts/SessionContext';
import { useNow } from '@/hooks/useNow';
import { useStation } from '@/hooks/useStations';
import type { StackRouteProps } from '@/navigation/types';

export function StationDetailScreen({ route, navigation }: StackRouteProps<'StationDetail'>): ReactNode {
  const { stationId } = route.params;
  const canAdminister = usePermission('system:administer');
  const query = useStation(stationId);
  const station = query.data ?? undefined;
  const nowMs = useNow();

  const actions = station && (
    <>
      <Badge {...statusBadges[station.status]} />
      {canAdminister && (
        <IconButton
          icon={Pencil}
          label="Edit station"
          onPress={() => navigation.navigate('StationForm', { stationId })}
        />
      )}
    </>
  );
  return (
    <StackScreen
      title={station?.name ?? 'Station'}
      subtitle={station && `${stationKindLabels[station.kind]} · ${describeLastReading(station, nowMs)}`}
      actions={actions}
    >
      <ScrollBody>
        <OfflineBar query={query} />
        <QueryView query={query} skeletonHeights={[100, 210, 128, 140]}>
          {() =>
            station ? (
              <>
                <Row align="stretch" wrap>
                  {getStationMetrics(station.kind).map((metric) => (
                    <MetricTile key={metric} station={station} metric={metric} />
                  ))}
                </Row>
                <SparklineCard station={station} />
                <StationEquipment station={station} />
                <RecentEvents stationId={stationId} />
              </>
            ) : (
              <EmptyState
                icon={Archive}
                title="This station was deleted"
                message="Its past water use, events and inspections are kept."
              />
            )
          }
        </QueryView>
      </ScrollBody>
    </StackScreen>
  );
}
