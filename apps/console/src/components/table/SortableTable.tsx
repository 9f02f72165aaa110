import { UnstyledButton, VisuallyHidden } from '@mantine/core';
import { ArrowDown, ArrowUp } from 'lucide-react';
import type { ReactNode } from 'react';
import classes from './table.module.css';
import type { Column, SortOrder } from './tableModel';

interface SortableTableProps<Row> {
  label: string;
  rows: Row[];
  columns: readonly Column<Row>[];
  order: SortOrder<Row>;
  onSort: (order: SortOrder<Row>) => void;
  renderActions: (row: Row) => ReactNode;
}

export function SortableTable<Row extends { id: string }>({
  label,
  rows,
  columns,
  order,
  onSort,
  renderActions,
}: SortableTableProps<Row>): ReactNode {
  const [direction, DirectionIcon] = order.isDescending
    ? (['descending', ArrowDown] as const)
    : (['ascending', ArrowUp] as const);

  function renderHeader(column: Column<Row>): ReactNode {
    const isSorted = column === order.column;
    return (
      <th
        key={column.title}
        scope="col"
        aria-sort={isSorted ? direction : undefined}
        style={{ width: column.width }}
      >
        {column.getSortKey ? (
          <UnstyledButton
            className={classes.sortButton}
            onClick={() => onSort({ column, isDescending: isSorted && !order.isDescending })}
          >
            {column.title}
            {isSorted && <DirectionIcon size={13} />}
          </UnstyledButton>
        ) : (
          column.title
        )}
      </th>
    );
  }

  return (
    <div className={classes.container}>
      <table aria-label={label} className={classes.table}>
        <thead>
          <tr>
            {columns.map(renderHeader)}
            <th scope="col" style={{ width: '4rem' }}>
              <VisuallyHidden>Actions</VisuallyHidden>
            </th>
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr key={row.id}>
              {columns.map(({ title, renderCell }) => (
                <td key={title} data-label={title}>
                  {renderCell(row)}
                </td>
              ))}
              <td>{renderActions(row)}</td>
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
