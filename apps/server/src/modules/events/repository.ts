import {
  type DistrictEvent,
  type EventQuery,
  instantSchema,
  type Interval,
  type Page,
  toIsoString,
} from '@headgate/domain';
import { and, eq, getTableColumns, gte, inArray, lt, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import { type Database, getSingleRow, type Transaction } from '../../db/client';
import { createKeyset } from '../../db/pagination';
import { users } from '../../db/schema/accounts';
import { events } from '../../db/schema/events';
import { stations } from '../../db/schema/stations';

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

export async function insertEvent(tx: Transaction, values: EventValues): Promise<string> {
  return getSingleRow(await tx.insert(events).values(values).returning({ id: events.id })).id;
}

/** Returns the events oldest first. */
export async function listEventsByIds(db: Database, ids: string[]): Promise<EventRow[]> {
  return (await selectEvents(db, inArray(events.id, ids), ids.length)).reverse();
}

export async function listEventPage(
  db: Database,
  districtId: string,
  { type, stationId, limit, cursor }: EventQuery,
  { startMs, endMs }: Partial<Interval>,
): Promise<Page<EventRow>> {
  const condition = and(
    eq(events.districtId, districtId),
    type && eq(events.type, type),
    stationId ? eq(events.stationId, stationId) : undefined,
    startMs === undefined ? undefined : gte(events.at, toIsoString(startMs)),
    endMs === undefined ? undefined : lt(events.at, toIsoString(endMs)),
    eventKeyset.getCursorCondition(cursor),
  );
  return eventKeyset.toPage(await selectEvents(db, condition, limit + 1), limit);
}
