import type { Camera } from '@headgate/domain';
import { Text } from '@mantine/core';
import { Video } from 'lucide-react';
import type { ReactNode } from 'react';
import { CameraDialog } from '@/components/cameras/CameraDialog';
import { CameraMenu } from '@/components/cameras/CameraMenu';
import { EquipmentList } from '@/components/stations/EquipmentList';
import type { Column } from '@/components/table/tableModel';
import { useCameras } from '@/hooks/useResources';
import { describeSteering, getCameraBadge } from '@/utils/status';

const columns: Column<Camera>[] = [
  { title: 'Steering', width: '18%', getSortKey: describeSteering, renderCell: describeSteering },
  {
    title: 'Stream URL',
    width: '34%',
    renderCell: ({ streamUrl }) => (
      <Text ff="monospace" size="xs" lineClamp={2}>
        {streamUrl}
      </Text>
    ),
  },
];

export function CamerasPage(): ReactNode {
  return (
    <EquipmentList
      noun="camera"
      icon={Video}
      query={useCameras()}
      columns={columns}
      emptyMessage="Add a camera with the address of its HLS stream to show live video of a site in the app."
      getBadge={getCameraBadge}
      renderDialog={(camera) => <CameraDialog camera={camera} />}
      renderActions={(camera) => <CameraMenu camera={camera} />}
    />
  );
}
