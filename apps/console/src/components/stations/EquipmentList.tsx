import { type Camera, capitalizeText, type Gate, type Station } from '@headgate/domain';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { PageHeader } from '@/components/layout/PageHeader';
import { DataTable, TABLE_SKELETON_HEIGHTS } from '@/components/table/DataTable';
import { RowTitle } from '@/components/table/RowTitle';
import type { Column } from '@/components/table/tableModel';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { DialogButton } from '@/components/ui/DialogButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconDisc } from '@/components/ui/IconDisc';
import { QueryView } from '@/components/ui/QueryView';
import { useDistrict } from '@/contexts/SessionContext';
import { combineQueries, type QueryState, useStations } from '@/hooks/useResources';
import { StationDialog } from './StationDialog';

interface EquipmentListProps<Item> {
  noun: string;
  icon: LucideIcon;
  query: QueryState<Item[]>;
  /** The columns after the name and the status. */
  columns: Column<Item>[];
  emptyMessage: string;
  getBadge: (item: Item) => BadgeProps;
  /** Returns the form for `item`, or for a new item. */
  renderDialog: (item?: Item) => ReactElement;
  renderActions: (item: Item) => ReactNode;
}

/** The page body for a district's gates or cameras, each shown with its station. */
export function EquipmentList<Item extends Gate | Camera>({
  noun,
  icon,
  query,
  columns,
  emptyMessage,
  getBadge,
  renderDialog,
  renderActions,
}: EquipmentListProps<Item>): ReactNode {
  const district = useDistrict();
  const combinedQuery = combineQueries({ items: query, stations: useStations() });
  const addButton = <DialogButton label={`Add ${noun}`} dialog={renderDialog()} />;

  function renderTable({ items, stations }: { items: Item[]; stations: Station[] }): ReactNode {
    const stationNames = new Map(stations.map(({ id, name }) => [id, name]));
    const titleColumn: Column<Item> = {
      title: capitalizeText(noun),
      getSortKey: ({ name }) => name,
      renderCell: (item) => (
        <RowTitle
          leading={<IconDisc icon={icon} tone={getBadge(item).tone} />}
          title={item.name}
          subtitle={stationNames.get(item.stationId)}
          target={renderDialog(item)}
        />
      ),
    };
    const statusColumn: Column<Item> = {
      title: 'Status',
      width: '12%',
      getSortKey: (item) => getBadge(item).label,
      renderCell: (item) => <Badge {...getBadge(item)} />,
    };
    const hasStations = stations.length > 0;
    return (
      <DataTable
        noun={noun}
        rows={items}
        columns={[titleColumn, statusColumn, ...columns]}
        getSearchText={({ name, stationId }) => `${name} ${stationNames.get(stationId)}`}
        renderActions={renderActions}
        emptyState={
          <EmptyState
            icon={icon}
            title={`No ${noun}s yet`}
            message={hasStations ? emptyMessage : `A ${noun} belongs to a station, so add its station first.`}
          >
            {hasStations ? addButton : <DialogButton label="Add station" dialog={<StationDialog />} />}
          </EmptyState>
        }
      />
    );
  }

  return (
    <>
      <PageHeader overline={district.name} title={capitalizeText(`${noun}s`)}>
        {combinedQuery.data?.items[0] && addButton}
      </PageHeader>
      <QueryView query={combinedQuery} timeZone={district.timeZone} skeletonHeights={TABLE_SKELETON_HEIGHTS}>
        {renderTable}
      </QueryView>
    </>
  );
}
