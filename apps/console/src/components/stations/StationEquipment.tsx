import { type Camera, compareByName, formatPercent, type Gate } from '@headgate/domain';
import { getGateBadge } from '@headgate/theme';
import { Text } from '@mantine/core';
import { Video } from 'lucide-react';
import type { ReactNode } from 'react';
import { CameraDialog } from '@/components/cameras/CameraDialog';
import { CameraMenu } from '@/components/cameras/CameraMenu';
import { GateDialog } from '@/components/gates/GateDialog';
import { GateMenu } from '@/components/gates/GateMenu';
import { Card } from '@/components/ui/Card';
import { DialogButton } from '@/components/ui/DialogButton';
import { GateIcon } from '@/components/ui/GateIcon';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { describeSteering, getCameraBadge } from '@/utils/status';

interface StationEquipmentProps {
  stationId: string;
  /** All of the district's gates and cameras. */
  gates: Gate[];
  cameras: Camera[];
}

function renderGate(gate: Gate): ReactNode {
  const { label, tone } = getGateBadge(gate);
  const subtitle =
    gate.openingPct === null
      ? 'No position reported yet'
      : `${label} · ${formatPercent(gate.openingPct)} open`;
  return (
    <ListRow
      key={gate.id}
      leading={<IconDisc icon={GateIcon} tone={tone} />}
      title={gate.name}
      subtitle={subtitle}
    >
      <GateMenu gate={gate} />
    </ListRow>
  );
}

function renderCamera(camera: Camera): ReactNode {
  const { label, tone } = getCameraBadge(camera);
  return (
    <ListRow
      key={camera.id}
      leading={<IconDisc icon={Video} tone={tone} />}
      title={camera.name}
      subtitle={`${label} · ${describeSteering(camera)}`}
    >
      <CameraMenu camera={camera} />
    </ListRow>
  );
}

export function StationEquipment({ stationId, gates, cameras }: StationEquipmentProps): ReactNode {
  function renderList<Item extends Gate | Camera>(
    items: Item[],
    renderItem: (item: Item) => ReactNode,
    emptyMessage: string,
  ): ReactNode {
    const stationItems = items.filter((item) => item.stationId === stationId).sort(compareByName);
    return stationItems.length > 0 ? (
      <div role="list">{stationItems.map(renderItem)}</div>
    ) : (
      <Text size="sm" c="dimmed">
        {emptyMessage}
      </Text>
    );
  }

  return (
    <>
      <Card
        title="Gates"
        accessory={
          <DialogButton
            label="Add gate"
            variant="secondary"
            dialog={<GateDialog defaultStationId={stationId} />}
          />
        }
      >
        {renderList(
          gates,
          renderGate,
          'No gates here. Add one so that project leads can move it from the app.',
        )}
      </Card>
      <Card
        title="Cameras"
        accessory={
          <DialogButton
            label="Add camera"
            variant="secondary"
            dialog={<CameraDialog defaultStationId={stationId} />}
          />
        }
      >
        {renderList(
          cameras,
          renderCamera,
          'No cameras here. Add one to show live video of this site in the app.',
        )}
      </Card>
    </>
  );
}
