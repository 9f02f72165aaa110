import type { DistrictEvent } from '@headgate/domain';
import Archive from 'lucide-react-native/icons/archive';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { SparklineCard } from '@/components/stations/SparklineCard';
import { StationCard } from '@/components/stations/StationCard';
import { StationEquipment } from '@/components/stations/StationEquipment';
import { Card } from '@/components/ui/Card';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useStation } from '@/hooks/useStations';
import { useAppNavigation } from '@/navigation/types';

/** Links to the event's plan, and to its station, gates and cameras with their current state. */
export function EventLinks({ event: { type, stationId, planId } }: { event: DistrictEvent }): ReactNode {
  const navigation = useAppNavigation();
  const station = useStation(stationId ?? undefined).data;
  return (
    <>
      {planId !== null && (
        <ListCard>
          <ListRow
            icon={CalendarClock}
            tone="primary"
            title="Open the dispatch plan"
            onPress={() => navigation.navigate('PlanDetail', { planId })}
          />
        </ListCard>
      )}
      {stationId !== null && station === null && (
        <Notice tone="neutral" icon={Archive} message="This station has since been deleted." />
      )}
      {station && (
        <>
          <SectionTitle>Right now</SectionTitle>
          <Card>
            <StationCard station={station} />
          </Card>
          {(type === 'threshold' || type === 'offline') && <SparklineCard station={station} />}
          <StationEquipment station={station} />
        </>
      )}
    </>
  );
}
