import {
  getStationMetrics,
  metricDefinitions,
  metrics,
  type Station,
  stationKindLabels,
  stationStatuses,
} from '@headgate/domain';
import { statusBadges } from '@headgate/theme';
import { Waves, WifiOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { PageHeader } from '@/components/layout/PageHeader';
import { MetricValue } from '@/components/stations/MetricValue';
import { StationDialog } from '@/components/stations/StationDialog';
import { StationMenu } from '@/components/stations/StationMenu';
import { DataTable, TABLE_SKELETON_HEIGHTS } from '@/components/table/DataTable';
import { RowTitle } from '@/components/table/RowTitle';
import type { Column, RowFilter } from '@/components/table/tableModel';
import { Badge } from '@/components/ui/Badge';
import { DialogButton } from '@/components/ui/DialogButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconDisc } from '@/components/ui/IconDisc';
import { QueryView } from '@/components/ui/QueryView';
import { useDistrict } from '@/contexts/SessionContext';
import { useStations } from '@/hooks/useResources';
import { describeAge } from '@/utils/status';

const columns: [Column<Station>, ...Column<Station>[]] = [
  {
    title: 'Station',
    getSortKey: ({ name }) => name,
    renderCell: ({ id, name, kind, status, billable, hasDeviceKey }) => (
      <RowTitle
        leading={<IconDisc icon={status === 'offline' ? WifiOff : Waves} tone={statusBadges[status].tone} />}
        title={name}
        subtitle={[stationKindLabels[kind], !billable && 'not billed', !hasDeviceKey && 'no device key']
          .filter(Boolean)
          .join(' · ')}
        target={id}
      />
    ),
  },
  {
    title: 'Status',
    width: '13%',
    getSortKey: ({ status }) => stationStatuses.indexOf(status),
    renderCell: ({ status }) => <Badge {...statusBadges[status]} />,
  },
  ...metrics.map((metric): Column<Station> => ({
    title: metricDefinitions[metric].label,
    width: '14%',
    getSortKey: (station) => station[metricDefinitions[metric].valueKey],
    renderCell: (station) =>
      getStationMetrics(station.kind).includes(metric) && <MetricValue station={station} metric={metric} />,
  })),
  {
    title: 'Last reading',
    width: '15%',
    getSortKey: ({ lastReadingAt }) => lastReadingAt,
    renderCell: ({ lastReadingAt }) => describeAge(lastReadingAt, 'No readings yet'),
  },
];

const filters: RowFilter<Station>[] = [
  ...stationStatuses.map((status) => ({
    label: statusBadges[status].label,
    includesRow: (station: Station) => station.status === status,
  })),
  { label: 'No key', includesRow: ({ hasDeviceKey }) => !hasDeviceKey },
];

const addButton = <DialogButton label="Add station" dialog={<StationDialog />} />;

export function StationsPage(): ReactNode {
  const district = useDistrict();
  const query = useStations();
  return (
    <>
      <PageHeader overline={district.name} title="Stations">
        {query.data?.[0] && addButton}
      </PageHeader>
      <QueryView query={query} timeZone={district.timeZone} skeletonHeights={TABLE_SKELETON_HEIGHTS}>
        {(stations) => (
          <DataTable
            noun="station"
            rows={stations}
            columns={columns}
            filters={filters}
            getSearchText={({ name }) => name}
            renderActions={(station) => <StationMenu station={station} />}
            emptyState={
              <EmptyState
                icon={Waves}
                title="No stations yet"
                message="A station is a site where a logger measures flow or water level. Gates and cameras belong to a station."
              >
                {addButton}
              </EmptyState>
            }
          />
        )}
      </QueryView>
    </>
  );
}
