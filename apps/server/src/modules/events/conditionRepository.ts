import { type EventType, toIsoString } from '@headgate/domain';
import { and, eq, gt, lte, max, notInArray, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/client';
import { conditions, events } from '../../db/schema/events';

type ConditionRow = typeof conditions.$inferSelect;

/** Serializes a station's conditions, whose sources (station, gates, cameras) hold different row locks. */
export async function lockStationConditions(tx: Transaction, stationId: string): Promise<void> {
  await tx.execute(sql`SELECT pg_advisory_xact_lock(hashtextextended(${stationId}, 0))`);
}

/** Makes `rows` the conditions of `sourceId`. A condition that already exists keeps its times. */
export async function replaceConditions(
  tx: Transaction,
  sourceId: string,
  rows: (typeof conditions.$inferInsert)[],
): Promise<void> {
  const keys = rows.map(({ key }) => key);
  await tx.delete(conditions).where(and(eq(conditions.sourceId, sourceId), notInArray(conditions.key, keys)));
  if (rows.length === 0) return;
  await tx
    .insert(conditions)
    .values(rows)
    .onConflictDoUpdate({
      target: [conditions.sourceId, conditions.key],
      set: { message: sql`excluded.message` },
    });
}

export function listDueConditions(db: Database, nowMs: number, stationId?: string): Promise<ConditionRow[]> {
  return db
    .select()
    .from(conditions)
    .where(
      and(
        lte(conditions.reportAt, toIsoString(nowMs)),
        stationId ? eq(conditions.stationId, stationId) : undefined,
      ),
    )
    .orderBy(conditions.beganAt, conditions.key);
}

export async function setReportTime(
  tx: Transaction,
  { sourceId, key }: ConditionRow,
  reportAt: string | null,
): Promise<void> {
  await tx
    .update(conditions)
    .set({ reportAt })
    .where(and(eq(conditions.sourceId, sourceId), eq(conditions.key, key)));
}

export async function findLastConditionEventTime(
  db: Database,
  stationId: string,
  type: EventType,
  afterMs: number,
): Promise<string | undefined> {
  const [row] = await db
    .select({ at: max(events.at) })
    .from(events)
    .where(
      and(
        eq(events.stationId, stationId),
        eq(events.type, type),
        gt(events.at, toIsoString(afterMs)),
        events.isCondition,
      ),
    );
  return row?.at ?? undefined;
}
