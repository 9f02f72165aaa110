import { capitalizeText, createSearchMatcher, formatCount, formatNumber } from '@headgate/domain';
import { Button, Group, Pagination, Text, useMatches } from '@mantine/core';
import { SearchX } from 'lucide-react';
import type { ReactNode } from 'react';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { useTableParams } from '@/hooks/useTableParams';
import { SearchField } from './SearchField';
import { SortableTable } from './SortableTable';
import { type Column, type RowFilter, sortRows } from './tableModel';

const PAGE_SIZE = 25;
const allRowsFilter: RowFilter<unknown> = { label: 'All', includesRow: () => true };

export const TABLE_SKELETON_HEIGHTS = [46, 62, 62, 62, 62, 62];

interface DataTableProps<Row> {
  /** Singular, in lower case. */
  noun: string;
  rows: Row[];
  /** The first column is the row's title and the default order. */
  columns: readonly [Column<Row>, ...Column<Row>[]];
  filters?: readonly RowFilter<Row>[];
  getSearchText: (row: Row) => string;
  renderActions: (row: Row) => ReactNode;
  emptyState?: ReactNode;
}

/** Searches, filters and sorts all rows in memory, and renders one page of them. */
export function DataTable<Row extends { id: string }>({
  noun,
  rows,
  columns,
  filters = [],
  getSearchText,
  renderActions,
  emptyState,
}: DataTableProps<Row>): ReactNode {
  const [params, updateParams] = useTableParams();
  const hasPageNumbers = useMatches({ base: false, sm: true }, { getInitialValueInEffect: false });
  if (rows.length === 0) return emptyState;

  const matchesSearch = createSearchMatcher(params.search);
  const matchingRows = rows.filter((row) => matchesSearch(getSearchText(row)));
  const filter = filters.find(({ label }) => label === params.filter) ?? allRowsFilter;
  const filterOptions = [allRowsFilter, ...filters].map(({ label, includesRow }) => ({
    value: label,
    label,
    count: matchingRows.filter(includesRow).length,
  }));

  const defaultOrder = { column: columns[0], isDescending: false };
  const sortColumn = columns.find(({ title }) => title === params.sort.replace(/^-/, ''));
  const order = sortColumn ? { column: sortColumn, isDescending: params.sort.startsWith('-') } : defaultOrder;
  const sortedRows = sortRows(sortRows(matchingRows.filter(filter.includesRow), defaultOrder), order);

  const pageCount = Math.ceil(sortedRows.length / PAGE_SIZE);
  const pageNumber = Math.max(1, Math.min(parseInt(params.page) || 1, pageCount));
  const startIndex = (pageNumber - 1) * PAGE_SIZE;
  const pageRows = sortedRows.slice(startIndex, startIndex + PAGE_SIZE);

  return (
    <>
      <Group gap="sm">
        <SearchField
          label={`Search ${noun}s`}
          value={params.search}
          onChange={(search) => updateParams({ search })}
        />
        {filters.length > 0 && (
          <ChipGroup
            label="Filter"
            options={filterOptions}
            value={filter.label}
            onChange={(label) => updateParams({ filter: label })}
          />
        )}
      </Group>
      {pageRows.length > 0 ? (
        <SortableTable
          label={capitalizeText(`${noun}s`)}
          rows={pageRows}
          columns={columns}
          order={order}
          onSort={({ column, isDescending }) =>
            updateParams({ sort: `${isDescending ? '-' : ''}${column.title}` })
          }
          renderActions={renderActions}
        />
      ) : (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={`No matching ${noun}s`}
          message="Try other words or another filter."
        >
          <Button variant="secondary" onClick={() => updateParams({ search: '', filter: '' })}>
            Show all {noun}s
          </Button>
        </EmptyState>
      )}
      <Group justify="space-between">
        <Text role="status" size="sm" c="dimmed" pl={6}>
          {pageCount > 1 &&
            `${formatNumber(startIndex + 1, 0)}–${formatNumber(startIndex + pageRows.length, 0)} of `}
          {formatCount(sortedRows.length, noun)}
        </Text>
        <Pagination
          hideWithOnePage
          gap={6}
          withPages={hasPageNumbers}
          total={pageCount}
          value={pageNumber}
          getControlProps={(control) => ({ 'aria-label': `${capitalizeText(control)} page` })}
          onChange={(page) => updateParams({ page: String(page) })}
        />
      </Group>
    </>
  );
}
