import { type Station, toIsoString } from '@headgate/domain';
import { and, eq, isNull, lte, type SQL } from 'drizzle-orm';
import { type Database, getSingleRow, type Transaction } from '../../db/client';
import { instantTypes } from '../../db/columns';
import { deviceKeys, stations } from '../../db/schema/stations';
import { requireFound } from '../../errors';
import type { DistrictResourceKey } from '../../plugins/authorization';

export type StationRow = typeof stations.$inferSelect;
export type StationView = Omit<Station, 'status' | 'lastReadingAt'>;

function matchStation({ districtId, id }: DistrictResourceKey): SQL | undefined {
  return and(eq(stations.id, id), eq(stations.districtId, districtId), isNull(stations.archivedAt));
}

const viewConditions = {
  district: 'district_id = $1',
  ids: 'id = ANY($1)',
  key: 'district_id = $1 AND id = $2',
};

/** Every phone loads the whole list at each connect, so it skips the query builder's row mapping. */
async function selectStations(
  db: Database,
  conditionName: keyof typeof viewConditions,
  values: unknown[],
): Promise<StationView[]> {
  const { rows } = await db.$client.query<StationView>({
    name: `select_stations_by_${conditionName}`,
    text: `SELECT id, district_id AS "districtId", name, lat, lng, kind, billable,
        flow_m3s AS "flowM3s", flow_at AS "flowAt", flow_max AS "flowMax",
        level_m AS "levelM", level_at AS "levelAt", level_max AS "levelMax", key_hash IS NOT NULL AS "hasDeviceKey"
      FROM stations LEFT JOIN device_keys ON station_id = id
      WHERE ${viewConditions[conditionName]} AND archived_at IS NULL ORDER BY name, id`,
    values,
    types: instantTypes,
  });
  return rows;
}

export function listDistrictStations(db: Database, districtId: string): Promise<StationView[]> {
  return selectStations(db, 'district', [districtId]);
}

export function listStationsByIds(db: Database, ids: string[]): Promise<StationView[]> {
  return selectStations(db, 'ids', [ids]);
}

export async function getStationView(db: Database, key: DistrictResourceKey): Promise<StationView> {
  const [row] = await selectStations(db, 'key', [key.districtId, key.id]);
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
