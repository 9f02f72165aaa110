import { idSchema, instantSchema, type Page, type PageQuery, type TrackPoint } from '@headgate/domain';
import { and, eq, inArray } from 'drizzle-orm';
import * as z from 'zod';
import type { Database, Transaction } from '../../db/client';
import { createKeyset } from '../../db/pagination';
import { checkIns, trackPoints } from '../../db/schema/inspections';

export type CheckInRow = typeof checkIns.$inferSelect;
type TrackPointRow = typeof trackPoints.$inferSelect;

const checkInKeyset = createKeyset<CheckInRow>({
  columns: [checkIns.at, checkIns.recordedAt, checkIns.id],
  direction: 'ascending',
  keySchema: z.tuple([instantSchema, instantSchema, idSchema]),
  getKey: ({ at, recordedAt, id }) => [at, recordedAt, id],
});

export async function findCheckIn(db: Database, id: string): Promise<CheckInRow | undefined> {
  return (await db.select().from(checkIns).where(eq(checkIns.id, id)))[0];
}

/** Returns undefined if a check-in with this id exists. */
export async function insertCheckIn(
  tx: Transaction,
  values: typeof checkIns.$inferInsert,
): Promise<CheckInRow | undefined> {
  return (
    await tx.insert(checkIns).values(values).onConflictDoNothing({ target: checkIns.id }).returning()
  )[0];
}

export async function listCheckInPage(
  db: Database,
  workOrderId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<CheckInRow>> {
  const rows = await db
    .select()
    .from(checkIns)
    .where(and(eq(checkIns.workOrderId, workOrderId), checkInKeyset.getCursorCondition(cursor)))
    .orderBy(...checkInKeyset.orderBy)
    .limit(limit + 1);
  return checkInKeyset.toPage(rows, limit);
}

/** Skips the rows whose id exists, and returns the number inserted. */
export async function insertTrackPoints(
  tx: Transaction,
  rows: Omit<TrackPointRow, 'at' | 'receivedAt'>[],
  receivedAt: string,
): Promise<number> {
  // One JSON parameter: building a statement with 3,500 parameters takes longer than running it.
  const { rowCount } = await tx.$client.query({
    name: 'insert_track_points',
    text: `INSERT INTO track_points (id, work_order_id, recorded_at, lat, lng, accuracy_m, received_at)
      SELECT *, $2::timestamptz FROM json_to_recordset($1) AS points(
        id uuid, "workOrderId" uuid, "recordedAt" timestamptz, lat float8, lng float8, "accuracyM" float8)
      ON CONFLICT DO NOTHING`,
    values: [JSON.stringify(rows), receivedAt],
  });
  return rowCount ?? 0;
}

export function listTrackPointsByIds(
  db: Database,
  workOrderId: string,
  ids: string[],
): Promise<TrackPointRow[]> {
  return db
    .select()
    .from(trackPoints)
    .where(and(eq(trackPoints.workOrderId, workOrderId), inArray(trackPoints.id, ids)));
}

/** `recordedAt` orders the points whose future times were clamped to the same instant. */
export function listTrackPoints(db: Database, orderId: string): Promise<TrackPoint[]> {
  const { id, workOrderId, at, lat, lng, accuracyM, recordedAt } = trackPoints;
  return db
    .select({ id, workOrderId, at, lat, lng, accuracyM })
    .from(trackPoints)
    .where(eq(workOrderId, orderId))
    .orderBy(at, recordedAt, id);
}
