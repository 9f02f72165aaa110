import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import { type Database, getSingleRow, type Transaction } from '../../db/client';
import { cameras } from '../../db/schema/cameras';
import { requireFound } from '../../errors';
import type { DistrictResourceKey } from '../../plugins/authorization';

export type CameraRow = typeof cameras.$inferSelect;
export type CameraView = CameraRow;

function matchCamera({ id, districtId }: DistrictResourceKey): SQL | undefined {
  return and(eq(cameras.id, id), eq(cameras.districtId, districtId), isNull(cameras.archivedAt));
}

function selectCameras(db: Database, condition: SQL | undefined): Promise<CameraView[]> {
  return db
    .select()
    .from(cameras)
    .where(and(condition, isNull(cameras.archivedAt)))
    .orderBy(cameras.name, cameras.id);
}

export function listDistrictCameras(db: Database, districtId: string): Promise<CameraView[]> {
  return selectCameras(db, eq(cameras.districtId, districtId));
}

export function listCamerasByIds(db: Database, ids: string[]): Promise<CameraView[]> {
  return selectCameras(db, inArray(cameras.id, ids));
}

export async function getCameraView(db: Database, key: DistrictResourceKey): Promise<CameraView> {
  const [row] = await selectCameras(db, matchCamera(key));
  return requireFound(row, 'camera', key.id);
}

/** Lock order: station, camera, then the station's conditions. */
export async function lockCamera(tx: Transaction, key: DistrictResourceKey): Promise<CameraRow> {
  const [row] = await tx.select().from(cameras).where(matchCamera(key)).for('no key update');
  return requireFound(row, 'camera', key.id);
}

export function lockStationCameras(tx: Transaction, stationId: string): Promise<CameraRow[]> {
  return tx
    .select()
    .from(cameras)
    .where(and(eq(cameras.stationId, stationId), isNull(cameras.archivedAt)))
    .orderBy(cameras.id)
    .for('no key update');
}

export async function insertCamera(tx: Transaction, values: typeof cameras.$inferInsert): Promise<CameraRow> {
  const camera = getSingleRow(await tx.insert(cameras).values(values).returning());
  tx.publishChange({ topic: 'camera', districtId: camera.districtId, ids: [camera.id] });
  return camera;
}

export async function updateCameraRow(
  tx: Transaction,
  { id, districtId }: CameraRow,
  values: Partial<CameraRow>,
): Promise<CameraRow> {
  tx.publishChange({ topic: 'camera', districtId, ids: [id] });
  return getSingleRow(await tx.update(cameras).set(values).where(eq(cameras.id, id)).returning());
}
