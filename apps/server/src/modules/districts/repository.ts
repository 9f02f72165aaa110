import { idSchema, nameSchema, type Page, type PageQuery } from '@headgate/domain';
import { and, eq, inArray } from 'drizzle-orm';
import * as z from 'zod';
import { type Database, getSingleRow, type Transaction } from '../../db/client';
import { createKeyset } from '../../db/pagination';
import { districts } from '../../db/schema/accounts';
import { requireFound } from '../../errors';

export type DistrictRow = typeof districts.$inferSelect;

const districtKeyset = createKeyset<DistrictRow>({
  columns: [districts.name, districts.id],
  direction: 'ascending',
  keySchema: z.tuple([nameSchema, idSchema]),
  getKey: ({ name, id }) => [name, id],
});

export async function getDistrictRow(db: Database, id: string): Promise<DistrictRow> {
  const [row] = await db.select().from(districts).where(eq(districts.id, id));
  return requireFound(row, 'district', id);
}

export async function lockDistrict(tx: Transaction, id: string): Promise<DistrictRow> {
  const [row] = await tx.select().from(districts).where(eq(districts.id, id)).for('no key update');
  return requireFound(row, 'district', id);
}

/** Returns all districts if `ids` is undefined. */
export function listDistrictRows(db: Database, ids: string[] | undefined): Promise<DistrictRow[]> {
  return db
    .select()
    .from(districts)
    .where(ids && inArray(districts.id, ids))
    .orderBy(...districtKeyset.orderBy);
}

export async function listDistrictPage(
  db: Database,
  ids: string[] | undefined,
  { limit, cursor }: PageQuery,
): Promise<Page<DistrictRow>> {
  const rows = await db
    .select()
    .from(districts)
    .where(and(ids && inArray(districts.id, ids), districtKeyset.getCursorCondition(cursor)))
    .orderBy(...districtKeyset.orderBy)
    .limit(limit + 1);
  return districtKeyset.toPage(rows, limit);
}

export async function insertDistrict(
  db: Database,
  values: typeof districts.$inferInsert,
): Promise<DistrictRow> {
  return getSingleRow(await db.insert(districts).values(values).returning());
}

export async function updateDistrictRow(
  tx: Transaction,
  id: string,
  values: Partial<DistrictRow>,
): Promise<DistrictRow> {
  return getSingleRow(await tx.update(districts).set(values).where(eq(districts.id, id)).returning());
}
