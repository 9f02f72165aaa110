import type { User } from '@headgate/domain';
import { SimpleGrid, Stack } from '@mantine/core';
import { Pencil } from 'lucide-react';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { ConnectionCard } from '@/components/districts/ConnectionCard';
import { DistrictDialog } from '@/components/districts/DistrictDialog';
import { DistrictSummary } from '@/components/districts/DistrictSummary';
import { FeeRateCard } from '@/components/districts/FeeRateCard';
import { isSetupComplete, SetupChecklist } from '@/components/districts/SetupChecklist';
import { PageHeader } from '@/components/layout/PageHeader';
import { StationMap } from '@/components/map/StationMap';
import { DialogButton } from '@/components/ui/DialogButton';
import { QueryView } from '@/components/ui/QueryView';
import { useDistrict } from '@/contexts/SessionContext';
import { combineQueries, type Inventory, useInventory, useUsers } from '@/hooks/useResources';
import { getStationPath } from '@/navigation/paths';

export function OverviewPage(): ReactNode {
  const navigate = useNavigate();
  const district = useDistrict();
  const query = combineQueries({ inventory: useInventory(), users: useUsers() });

  function renderContent({ inventory, users }: { inventory: Inventory; users: User[] }): ReactNode {
    const members = users.filter(
      ({ active, role, districtIds }) => active && role !== 'admin' && districtIds.includes(district.id),
    );
    const setupState = { ...inventory, district, members };
    const isComplete = isSetupComplete(setupState);
    const feeRateCard = <FeeRateCard district={district} />;
    const hasStations = inventory.stations.length > 0;
    return (
      <>
        {hasStations && <DistrictSummary {...inventory} />}
        <SimpleGrid cols={{ base: 1, lg: 2 }} spacing="sm">
          {isComplete ? (
            <Stack gap="sm">
              <ConnectionCard {...inventory} />
              {feeRateCard}
            </Stack>
          ) : (
            <SetupChecklist {...setupState} />
          )}
          <Stack gap="sm" mih={{ lg: hasStations ? 560 : 0 }}>
            {hasStations && (
              <StationMap
                stations={inventory.stations}
                onSelect={(station) => navigate(getStationPath(station))}
              />
            )}
            {!isComplete && feeRateCard}
          </Stack>
        </SimpleGrid>
      </>
    );
  }

  return (
    <>
      <PageHeader overline={`${district.timeZone} · ${district.currency}`} title={district.name}>
        <DialogButton
          label="Edit district"
          icon={Pencil}
          variant="secondary"
          dialog={<DistrictDialog district={district} />}
        />
      </PageHeader>
      <QueryView query={query} timeZone={district.timeZone} skeletonHeights={[110, 480]}>
        {renderContent}
      </QueryView>
    </>
  );
}
