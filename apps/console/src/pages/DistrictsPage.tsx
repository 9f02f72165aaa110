import type { District } from '@headgate/domain';
import { Building2, Pencil, Receipt } from 'lucide-react';
import type { ReactNode } from 'react';
import { DistrictDialog } from '@/components/districts/DistrictDialog';
import { FeeRateDialog } from '@/components/districts/FeeRateDialog';
import { formatMonth, getCurrentMonth, listLaterRates } from '@/components/districts/months';
import { PageHeader } from '@/components/layout/PageHeader';
import { DataTable, TABLE_SKELETON_HEIGHTS } from '@/components/table/DataTable';
import { RowTitle } from '@/components/table/RowTitle';
import type { Column } from '@/components/table/tableModel';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { DialogButton } from '@/components/ui/DialogButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconDisc } from '@/components/ui/IconDisc';
import { Quantity } from '@/components/ui/Quantity';
import { QueryView } from '@/components/ui/QueryView';
import { useProfile } from '@/contexts/SessionContext';
import { useSessionQuery } from '@/hooks/useResources';

function describeNextRate({ feeRates, timeZone }: District): string {
  const [rate] = listLaterRates(feeRates, getCurrentMonth(timeZone));
  return rate ? `${rate.feeRatePerM3} from ${formatMonth(rate.effectiveMonth)}` : 'None planned';
}

const columns: [Column<District>, ...Column<District>[]] = [
  {
    title: 'District',
    getSortKey: ({ name }) => name,
    renderCell: ({ id, name }) => (
      <RowTitle leading={<IconDisc icon={Building2} />} title={name} target={id} />
    ),
  },
  {
    title: 'Time zone',
    width: '20%',
    getSortKey: ({ timeZone }) => timeZone,
    renderCell: ({ timeZone }) => timeZone,
  },
  {
    title: 'Fee rate',
    width: '18%',
    renderCell: ({ feeRatePerM3, currency }) => <Quantity value={feeRatePerM3} unit={`${currency} per m³`} />,
  },
  { title: 'Next rate', width: '22%', renderCell: describeNextRate },
];

function renderActions(district: District): ReactNode {
  const actions = [
    { label: 'Edit', icon: Pencil, dialog: <DistrictDialog district={district} /> },
    { label: 'Change fee rate', icon: Receipt, dialog: <FeeRateDialog district={district} /> },
  ];
  return <ActionMenu name={district.name} actions={actions} />;
}

const addButton = <DialogButton label="Add district" dialog={<DistrictDialog />} />;

export function DistrictsPage(): ReactNode {
  const { districts } = useProfile();
  return (
    <>
      <PageHeader overline="All districts" title="Districts">
        {districts.length > 0 && addButton}
      </PageHeader>
      <QueryView query={useSessionQuery()} skeletonHeights={TABLE_SKELETON_HEIGHTS}>
        {() => (
          <DataTable
            noun="district"
            rows={districts}
            columns={columns}
            getSearchText={({ name, timeZone, currency }) => `${name} ${timeZone} ${currency}`}
            renderActions={renderActions}
            emptyState={
              <EmptyState
                icon={Building2}
                title="No districts yet"
                message="A district holds the stations, gates and cameras of one canal network."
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
