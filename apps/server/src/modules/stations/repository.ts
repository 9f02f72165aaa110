import { toIsoString } from '@headgate/domain';
import { and, eq, getTableColumns, inArray, isNull, lte, type SQL, sql } from 'drizzle-orm';
import { type Database, getSingleRow, type Transaction } from '../../db/client';
import { deviceKeys, serverUptime, stations } from '../../db/schema/stations';
import { requireFound } from '../../errors';
import type { DistrictResourceKey } from '../../plugins/authorization';

export type StationRow = typeof stations.$inferSelect;
export type StationView = Pick<StationRow, keyof typeof viewColumns> & { hasDeviceKey: boolean };

const { lastContactAt, nextEvaluationAt, conditionKeys, archivedAt, ...viewColumns } =
  getTableColumns(stations);

function matchStation({ districtId, id }: DistrictResourceKey): SQL | undefined {
  return and(eq(stations.id, id), eq(stations.districtId, districtId), isNull(stations.archivedAt));
}

function selectStations(db: Database, condition: SQL | undefined): Promise<StationView[]> {
  return db
    .select({ ...viewColumns, hasDeviceKey: sql<boolean>`${deviceKeys.stationId} IS NOT NULL` })
    .from(stations)
    .leftJoin(deviceKeys, eq(deviceKeys.stationId, stations.id))
    .where(and(condition, isNull(stations.archivedAt)))
    .orderBy(stations.name, stations.id);
}

export function listDistrictStations(db: Database, districtId: string): Promise<StationView[]> {
  return selectStations(db, eq(stations.districtId, districtId));
}

export function listStationsByIds(db: Database, ids: string[]): Promise<StationView[]> {
  return selectStations(db, inArray(stations.id, ids));
}

export async function getStationView(db: Database, key: DistrictResourceKey): Promise<StationView> {
  const [row] = await selectStations(db, matchStation(key));
  return requireFound(row, 'station', key.id);
}

/** Lock order: district, station, gate, then the station's conditions. */
export async function lockStation(tx: Transaction, key: DistrictResourceKey): Promise<StationRow> {
  const [row] = await tx.select().from(stations).where(matchStation(key)).for('no key update');
  return requireFound(row, 'station', key.id);
}

export function claimStationsDueForEvaluation(
  tx: Transaction,
  nowMs: number,
  limit: number,
): Promise<StationRow[]> {
  return tx
    .select()
    .from(stations)
    .where(lte(stations.nextEvaluationAt, toIsoString(nowMs)))
    .limit(limit)
    .for('no key update', { skipLocked: true });
}

export async function insertStation(
  tx: Transaction,
  values: typeof stations.$inferInsert,
): Promise<StationRow> {
  return getSingleRow(await tx.insert(stations).values(values).returning());
}

export async function updateStationRow(
  tx: Transaction,
  id: string,
  values: Partial<StationRow>,
): Promise<void> {
  await tx.update(stations).set(values).where(eq(stations.id, id));
}

export async function upsertDeviceKey(tx: Transaction, stationId: string, keyHash: string): Promise<void> {
  await tx
    .insert(deviceKeys)
    .values({ stationId, keyHash })
    .onConflictDoUpdate({ target: deviceKeys.stationId, set: { keyHash, polledAt: null } });
}

export async function deleteDeviceKey(tx: Transaction, stationId: string): Promise<void> {
  await tx.delete(deviceKeys).where(eq(deviceKeys.stationId, stationId));
}

/** Records that an instance is running, and returns the end of the last gap longer than `minDowntimeMs`. */
export async function recordHeartbeat(
  db: Database,
  nowMs: number,
  minDowntimeMs: number,
): Promise<string | null> {
  const heartbeatAt = toIsoString(nowMs);
  const wasDown = sql`${serverUptime.heartbeatAt} < ${toIsoString(nowMs - minDowntimeMs)}`;
  const rows = await db
    .insert(serverUptime)
    .values({ heartbeatAt })
    .onConflictDoUpdate({
      target: serverUptime.isSingleton,
      set: {
        heartbeatAt,
        resumedAt: sql`CASE WHEN ${wasDown} THEN excluded.heartbeat_at ELSE ${serverUptime.resumedAt} END`,
      },
    })
    .returning();
  return getSingleRow(rows).resumedAt;
}
