import type { Page } from '@headgate/domain';
import { asc, type Column, desc, type SQL, sql } from 'drizzle-orm';
import type * as z from 'zod';
import { ApiError } from '../errors';

interface KeysetOptions<Row> {
  /** Sort columns; together they must be unique. */
  columns: Column[];
  direction: 'ascending' | 'descending';
  /** Validates the key in a client's cursor. */
  keySchema: z.ZodType<unknown[]>;
  getKey: (row: Row) => unknown[];
}

interface Keyset<Row> {
  orderBy: SQL[];
  getCursorCondition: (cursor: string | undefined) => SQL | undefined;
  /** `rows` is the result of a query limited to `limit + 1`. */
  toPage: <Item extends Row>(rows: Item[], limit: number) => Page<Item>;
}

export function createKeyset<Row>({
  columns,
  direction,
  keySchema,
  getKey,
}: KeysetOptions<Row>): Keyset<Row> {
  function decodeCursor(cursor: string): unknown[] {
    try {
      return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    } catch {
      throw new ApiError('VALIDATION_FAILED', 'cursor is not a nextCursor value of this list');
    }
  }

  return {
    orderBy: columns.map(direction === 'ascending' ? asc : desc),
    getCursorCondition(cursor) {
      if (cursor === undefined) return undefined;
      const parameters = decodeCursor(cursor).map((value, index) => sql.param(value, columns[index]));
      return sql`${columns} ${sql.raw(direction === 'ascending' ? '>' : '<')} ${parameters}`;
    },
    toPage(rows, limit) {
      const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
      return {
        items: rows.slice(0, limit),
        nextCursor: lastRow ? Buffer.from(JSON.stringify(getKey(lastRow))).toString('base64url') : undefined,
      };
    },
  };
}

export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { ...page, items: page.items.map(toItem) };
}
