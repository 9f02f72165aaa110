import {
  type DistrictEvent,
  type EventQuery,
  instantSchema,
  type Interval,
  MAX_OUTSTANDING_COUNT,
  type Page,
  type PageQuery,
  toIsoString,
} from '@headgate/domain';
import { and, eq, getTableColumns, gte, inArray, isNull, lt, type SQL, sql } from 'drizzle-orm';
import * as z from 'zod';
import { type Database, getSingleRow, type Transaction } from '../../db/client';
import { createKeyset } from '../../db/pagination';
import { users } from '../../db/schema/accounts';
import { events, outstandingEventCondition } from '../../db/schema/events';
import { stations } from '../../db/schema/stations';
import { buildFanOutClauses } from '../notifications/repository';

export type EventValues = typeof events.$inferInsert;
type EventRow = DistrictEvent & typeof events.$inferSelect;

const eventKeyset = createKeyset<EventRow>({
  columns: [events.at, events.sequence],
  direction: 'descending',
  keySchema: z.tuple([instantSchema, z.int()]),
  getKey: ({ at, sequence }) => [at, sequence],
});

function selectEvents(db: Database, condition: SQL | undefined, limit: number): Promise<EventRow[]> {
  return db
    .select({ ...getTableColumns(events), stationName: stations.name, acknowledgedByName: users.displayName })
    .from(events)
    .leftJoin(stations, eq(stations.id, events.stationId))
    .leftJoin(users, eq(users.id, events.acknowledgedBy))
    .where(condition)
    .orderBy(...eventKeyset.orderBy)
    .limit(limit);
}

/**
 * Inserts the event, its recipients and its push outbox rows in one round trip.
 * `streamDistrictIds` are the districts in which a recipient may have an event stream open.
 */
export async function insertEvent(
  tx: Transaction,
  values: EventValues,
): Promise<{ id: string; streamDistrictIds: string[] }> {
  const { rows } = await tx.execute<{ id: string; streamDistrictIds: string[] }>(sql`
    WITH new_event AS ${tx.insert(events).values(values).returning()}, ${buildFanOutClauses(sql`new_event`)}
    SELECT id, ARRAY(
      SELECT district_id FROM recipients JOIN memberships USING (user_id)
      UNION SELECT districts.id FROM districts
      WHERE EXISTS (SELECT FROM recipients JOIN users ON users.id = user_id WHERE role = 'admin')
    ) AS "streamDistrictIds" FROM new_event`);
  return getSingleRow(rows);
}

/** Returns the events oldest first. */
export async function listEventsByIds(db: Database, ids: string[], districtId?: string): Promise<EventRow[]> {
  const condition = and(inArray(events.id, ids), districtId ? eq(events.districtId, districtId) : undefined);
  return (await selectEvents(db, condition, ids.length)).reverse();
}

/** Returns the ids of the events that had no acknowledgement; the others keep theirs. */
export async function recordAcknowledgements(
  tx: Transaction,
  districtId: string,
  ids: string[],
  acknowledgement: Pick<EventValues, 'acknowledgedBy' | 'acknowledgedAt'>,
): Promise<string[]> {
  // Locking in id order prevents a deadlock between overlapping requests.
  const unacknowledgedIds = tx
    .select({ id: events.id })
    .from(events)
    .where(and(eq(events.districtId, districtId), inArray(events.id, ids), isNull(events.acknowledgedAt)))
    .orderBy(events.id)
    .for('no key update');
  const rows = await tx
    .update(events)
    .set(acknowledgement)
    .where(inArray(events.id, unacknowledgedIds))
    .returning({ id: events.id });
  return rows.map(({ id }) => id);
}

export function countOutstandingEvents(db: Database, districtId: string): Promise<number> {
  return db.$count(
    db
      .select({ at: events.at })
      .from(events)
      .where(and(eq(events.districtId, districtId), outstandingEventCondition))
      .orderBy(...eventKeyset.orderBy)
      .limit(MAX_OUTSTANDING_COUNT)
      .as('outstanding_events'),
  );
}

export async function selectEventPage(
  db: Database,
  condition: SQL | undefined,
  { limit, cursor }: PageQuery,
): Promise<Page<EventRow>> {
  const rows = await selectEvents(db, and(condition, eventKeyset.getCursorCondition(cursor)), limit + 1);
  return eventKeyset.toPage(rows, limit);
}

export function listEventPage(
  db: Database,
  districtId: string,
  { type, stationId, onlyOutstanding, ...pageQuery }: EventQuery,
  { startMs, endMs }: Partial<Interval>,
): Promise<Page<EventRow>> {
  const condition = and(
    eq(events.districtId, districtId),
    type && eq(events.type, type),
    stationId ? eq(events.stationId, stationId) : undefined,
    startMs === undefined ? undefined : gte(events.at, toIsoString(startMs)),
    endMs === undefined ? undefined : lt(events.at, toIsoString(endMs)),
    onlyOutstanding ? outstandingEventCondition : undefined,
  );
  return selectEventPage(db, condition, pageQuery);
}
