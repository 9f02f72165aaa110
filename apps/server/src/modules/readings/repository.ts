import { idSchema, instantSchema, type Page, type Reading, type ReadingQuery } from '@headgate/domain';
import { and, eq, getTableColumns, gte, lt, max, sql } from 'drizzle-orm';
import * as z from 'zod';
import type { Database } from '../../db/client';
import { createKeyset } from '../../db/pagination';
import { readings, stations } from '../../db/schema/stations';

const readingKeyset = createKeyset<Reading>({
  columns: [readings.at, readings.stationId],
  direction: 'ascending',
  keySchema: z.tuple([instantSchema, idSchema]),
  getKey: ({ at, stationId }) => [at, stationId],
});

/** Station and time identify a reading, so its id is a name-based (version 3) UUID and takes no storage. */
const readingIdExpression = sql<string>`overlay(overlay(
  md5(${readings.stationId}::text || extract(epoch FROM ${readings.at})::text)
  PLACING '3' FROM 13) PLACING '8' FROM 17)::uuid`;

export async function listReadings(
  db: Database,
  districtId: string,
  { stationId, from, to, limit, cursor }: ReadingQuery,
): Promise<Page<Reading>> {
  // The lateral subquery reads at most one page per station from the primary key.
  const stationPage = db
    .select({ ...getTableColumns(readings), id: readingIdExpression.as('reading_id') })
    .from(readings)
    .where(
      and(
        eq(readings.stationId, stations.id),
        from ? gte(readings.at, from) : undefined,
        to ? lt(readings.at, to) : undefined,
        readingKeyset.getCursorCondition(cursor),
      ),
    )
    .orderBy(readings.at)
    .limit(limit + 1)
    .as('station_page');
  const { id, at, flowM3s, levelM } = stationPage;
  const rows = await db
    .select({ id, stationId: stations.id, at, flowM3s, levelM })
    .from(stations)
    .crossJoinLateral(stationPage)
    .where(and(eq(stations.districtId, districtId), stationId ? eq(stations.id, stationId) : undefined))
    .orderBy(at, stations.id)
    .limit(limit + 1);
  return readingKeyset.toPage(rows, limit);
}

export function listBucketPeaks(
  db: Database,
  stationId: string,
  startAt: string,
  bucketSeconds: number,
): Promise<{ bucketIndex: number; flow: number | null; level: number | null }[]> {
  return db
    .select({
      bucketIndex: sql<number>`floor(extract(epoch FROM ${readings.at} - ${startAt}::timestamptz) / ${bucketSeconds})::int`,
      flow: max(readings.flowM3s),
      level: max(readings.levelM),
    })
    .from(readings)
    .where(and(eq(readings.stationId, stationId), gte(readings.at, startAt)))
    .groupBy(sql`1`);
}
