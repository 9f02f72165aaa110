import { idSchema, instantSchema, type Page, type PageQuery, type Snapshot } from '@headgate/domain';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import type { Database, Transaction } from '../../db/client';
import { createKeyset } from '../../db/pagination';
import { users } from '../../db/schema/accounts';
import { snapshots } from '../../db/schema/cameras';

const keyset = createKeyset<Snapshot>({
  columns: [snapshots.takenAt, snapshots.id],
  direction: 'descending',
  keySchema: z.tuple([instantSchema, idSchema]),
  getKey: ({ takenAt, id }) => [takenAt, id],
});

function selectSnapshots(db: Database, condition: SQL | undefined, limit: number): Promise<Snapshot[]> {
  return db
    .select({ ...getTableColumns(snapshots), takenByName: users.displayName })
    .from(snapshots)
    .innerJoin(users, eq(users.id, snapshots.takenBy))
    .where(condition)
    .orderBy(...keyset.orderBy)
    .limit(limit);
}

export async function listSnapshots(
  db: Database,
  cameraId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<Snapshot>> {
  const condition = and(eq(snapshots.cameraId, cameraId), keyset.getCursorCondition(cursor));
  return keyset.toPage(await selectSnapshots(db, condition, limit + 1), limit);
}

export async function findSnapshot(db: Database, id: string): Promise<Snapshot | undefined> {
  return (await selectSnapshots(db, eq(snapshots.id, id), 1))[0];
}

export async function insertSnapshot(tx: Transaction, values: typeof snapshots.$inferInsert): Promise<void> {
  await tx.insert(snapshots).values(values);
}
