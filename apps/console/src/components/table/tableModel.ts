import { compareByName } from '@headgate/domain';
import type { ReactNode } from 'react';

export interface Column<Row> {
  title: string;
  /** A CSS length. Columns without one share the remaining width. */
  width?: string;
  renderCell: (row: Row) => ReactNode;
  /** Makes the column sortable. Null is an unknown value. */
  getSortKey?: (row: Row) => string | number | null;
}

export interface SortOrder<Row> {
  column: Column<Row>;
  isDescending: boolean;
}

export interface RowFilter<Row> {
  label: string;
  includesRow: (row: Row) => boolean;
}

/** A stable sort that puts unknown values last in both directions. */
export function sortRows<Row>(rows: readonly Row[], { column, isDescending }: SortOrder<Row>): Row[] {
  return rows
    .map((row) => ({ row, key: column.getSortKey?.(row) ?? null }))
    .sort(({ key: first }, { key: second }) => {
      if (first === null || second === null) return Number(first === null) - Number(second === null);
      const difference =
        typeof first === 'number'
          ? first - Number(second)
          : compareByName({ name: first }, { name: String(second) });
      return isDescending ? -difference : difference;
    })
    .map(({ row }) => row);
}
