import { stationKindLabels } from '@headgate/domain';
import { SimpleGrid, Stack } from '@mantine/core';
import { Pencil, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { useNavigate, useParams } from 'react-router';
import { PageHeader } from '@/components/layout/PageHeader';
import { StationMap } from '@/components/map/StationMap';
import { DeleteStationDialog } from '@/components/stations/DeleteStationDialog';
import { DeviceKeyCard } from '@/components/stations/DeviceKeyCard';
import { LatestReadingCard } from '@/components/stations/LatestReadingCard';
import { StationDialog } from '@/components/stations/StationDialog';
import { StationEquipment } from '@/components/stations/StationEquipment';
import { DialogButton } from '@/components/ui/DialogButton';
import { QueryView } from '@/components/ui/QueryView';
import { useDistrict } from '@/contexts/SessionContext';
import { useInventory } from '@/hooks/useResources';
import { NotFoundPage } from './NotFoundPage';

export function StationPage(): ReactNode {
  const navigate = useNavigate();
  const district = useDistrict();
  const { stationId } = useParams();
  const query = useInventory();
  const station = query.data?.stations.find(({ id }) => id === stationId);
  if (query.data && !station) return <NotFoundPage />;

  const openList = (): unknown => navigate('..', { relative: 'path', replace: true });
  return (
    <>
      <PageHeader
        overline={
          station ? `${stationKindLabels[station.kind]} · ${station.lat}, ${station.lng}` : district.name
        }
        title={station?.name ?? 'Station'}
        backLabel="Back to stations"
      >
        {station && (
          <>
            <DialogButton
              label="Edit station"
              icon={Pencil}
              variant="secondary"
              dialog={<StationDialog station={station} />}
            />
            <DialogButton
              label="Delete"
              icon={Trash2}
              variant="danger"
              dialog={<DeleteStationDialog station={station} onSuccess={openList} />}
            />
          </>
        )}
      </PageHeader>
      <QueryView query={query} timeZone={district.timeZone} skeletonHeights={[360, 140]}>
        {({ stations, gates, cameras }) =>
          station && (
            <SimpleGrid cols={{ base: 1, sm: 2 }} spacing="sm">
              <Stack gap="sm">
                <LatestReadingCard station={station} />
                <DeviceKeyCard station={station} />
              </Stack>
              <StationMap stations={stations} pin={station} />
              <StationEquipment stationId={station.id} gates={gates} cameras={cameras} />
            </SimpleGrid>
          )
        }
      </QueryView>
    </>
  );
}
