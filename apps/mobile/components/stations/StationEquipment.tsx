import { compareByName, type Station } from '@headgate/domain';
import { getGateBadge } from '@headgate/theme';
import ChartLine from 'lucide-react-native/icons/chart-line';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { GateScheduleLine } from '@/components/dispatch/GateSchedule';
import { CommandHistory } from '@/components/gates/CommandHistory';
import { GateNameSheet } from '@/components/gates/GateNameSheet';
import { describeGatePosition } from '@/components/gates/gateStatus';
import { GateIcon } from '@/components/ui/icons';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StationCameraRows } from '@/components/video/StationCameraRows';
import { usePermission } from '@/contexts/SessionContext';
import { useCameras } from '@/hooks/useCameras';
import { useGates } from '@/hooks/useGates';
import { useAppNavigation } from '@/navigation/types';

const RECENT_COMMAND_COUNT = 3;

export function StationEquipment({ station }: { station: Station }): ReactNode {
  const navigation = useAppNavigation();
  const canAdminister = usePermission('system:administer');
  const gatesQuery = useGates((items) =>
    items.filter(({ stationId }) => stationId === station.id).sort(compareByName),
  );
  const gates = gatesQuery.data ?? [];
  const [isAddingGate, setIsAddingGate] = useState(false);

  return (
    <>
      <SectionTitle>At this station</SectionTitle>
      <ListCard>
        {gates.map((gate) => (
          <ListRow
            key={gate.id}
            icon={GateIcon}
            tone={getGateBadge(gate).tone}
            title={gate.name}
            subtitle={describeGatePosition(gate)}
            onPress={() => navigation.navigate('GateDetail', { gateId: gate.id })}
          >
            <GateScheduleLine gate={gate} />
          </ListRow>
        ))}
        <StationCameraRows stationId={station.id} />
        {canAdminister && (
          <ListRow icon={Plus} tone="primary" title="Add gate" onPress={() => setIsAddingGate(true)} />
        )}
        <ListRow
          icon={MapPin}
          title="Show on the map"
          subtitle={`${station.lat.toFixed(5)}, ${station.lng.toFixed(5)}`}
          onPress={() => navigation.popTo('Tabs', { screen: 'Map', params: { selectedId: station.id } })}
        />
        <ListRow
          icon={ChartLine}
          title="Open in Statistics"
          onPress={() =>
            navigation.popTo('Tabs', { screen: 'Statistics', params: { stationId: station.id } })
          }
        />
      </ListCard>
      <QueryView query={gatesQuery} sectionName="Gates" />
      <QueryView query={useCameras(station.id)} sectionName="Cameras" />
      {gates.map(
        (gate) =>
          gate.lastCommandId && (
            <CommandHistory
              key={gate.id}
              gate={gate}
              limit={RECENT_COMMAND_COUNT}
              title={gates.length > 1 ? `Recent commands · ${gate.name}` : 'Recent commands'}
            />
          ),
      )}
      {isAddingGate && <GateNameSheet stationId={station.id} onClose={() => setIsAddingGate(false)} />}
    </>
  );
}
