import { MINUTE_MS, toIsoString } from '@headgate/domain';
import { and, eq, lt, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../db/client';
import { serverUptime, stations } from '../../db/schema/stations';

const MIN_DOWNTIME_MS = 5 * MINUTE_MS;

/** An old heartbeat means that a downtime ends at `nowMs`, so the result does not depend on which job runs first. */
function buildDowntimeEndExpression(nowMs: number): SQL<string> {
  const wasDown = lt(serverUptime.heartbeatAt, toIsoString(nowMs - MIN_DOWNTIME_MS));
  return sql`CASE WHEN ${wasDown} THEN ${toIsoString(nowMs)} ELSE ${serverUptime.resumedAt} END`.mapWith(
    serverUptime.resumedAt,
  );
}

/** Records that an instance is running. */
export async function recordHeartbeat(db: Database, nowMs: number): Promise<void> {
  const heartbeatAt = toIsoString(nowMs);
  await db
    .insert(serverUptime)
    .values({ heartbeatAt })
    .onConflictDoUpdate({
      target: serverUptime.isSingleton,
      set: { heartbeatAt, resumedAt: buildDowntimeEndExpression(nowMs) },
    });
}

/** Returns the end of the last server downtime, if the station's last readings arrived before it. */
export async function findDowntimeEndSinceContact(
  db: Database,
  stationId: string,
  nowMs: number,
): Promise<string | undefined> {
  const endAt = buildDowntimeEndExpression(nowMs);
  const [row] = await db
    .select({ endAt })
    .from(serverUptime)
    .innerJoin(stations, and(eq(stations.id, stationId), lt(stations.lastContactAt, endAt)));
  return row?.endAt;
}
