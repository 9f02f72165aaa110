import type { DistrictEvent } from '@headgate/domain';
import Archive from 'lucide-react-native/icons/archive';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { describeGatePosition, getGateBadge } from '@/components/gates/gateStatus';
import { SparklineCard } from '@/components/stations/SparklineCard';
import { StationCard } from '@/components/stations/StationCard';
import { Card } from '@/components/ui/Card';
import { GateIcon } from '@/components/ui/icons';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useGates } from '@/hooks/useGates';
import { useStation } from '@/hooks/useStations';
import { useAppNavigation } from '@/navigation/types';

/** The current state of the event's station and gate, with links to everything that the event refers to. */
export function EventLinks({
  event: { stationId, gateId, planId, cameraId },
}: {
  event: DistrictEvent;
}): ReactNode {
  const navigation = useAppNavigation();
  const station = useStation(stationId ?? undefined).data;
  // An event without a gate of its own offers the station's gates, with which a lead responds to it.
  const gates = useGates().data?.filter((gate) =>
    gateId ? gate.id === gateId : gate.stationId === stationId,
  );
  if (stationId === null || station === undefined) return null;
  if (station === null)
    return <Notice tone="neutral" icon={Archive} message="This station has since been deleted." />;

  return (
    <>
      <SectionTitle>Right now</SectionTitle>
      <Card>
        <StationCard station={station} />
      </Card>
      {gateId === null && cameraId === null && <SparklineCard station={station} />}
      <ListCard>
        {gates?.map((gate) => (
          <ListRow
            key={gate.id}
            icon={GateIcon}
            tone={getGateBadge(gate).tone}
            title={gate.name}
            subtitle={describeGatePosition(gate)}
            onPress={() => navigation.navigate('GateDetail', { gateId: gate.id })}
          />
        ))}
        {planId !== null && (
          <ListRow
            icon={CalendarClock}
            title="Dispatch plan"
            onPress={() => navigation.navigate('PlanDetail', { planId })}
          />
        )}
        {cameraId !== null && (
          <ListRow icon={Video} title="Camera" onPress={() => navigation.navigate('Camera', { cameraId })} />
        )}
        <ListRow
          icon={MapPin}
          title="Show on the map"
          onPress={() => navigation.popTo('Tabs', { screen: 'Map', params: { selectedId: stationId } })}
        />
      </ListCard>
    </>
  );
}
