import { type Camera, toIsoString } from '@headgate/domain';
import { and, desc, eq, getTableColumns, inArray, isNull, lte, or, type SQL, sql } from 'drizzle-orm';
import { type Database, getSingleRow, type Transaction } from '../../db/client';
import { cameras, snapshots } from '../../db/schema/cameras';
import { requireFound } from '../../errors';
import type { DistrictResourceKey } from '../../plugins/authorization';

export type CameraRow = typeof cameras.$inferSelect;
export type CameraView = CameraRow & Pick<Camera, 'snapshotCount' | 'latestSnapshot'>;

function matchCamera({ id, districtId }: DistrictResourceKey): SQL | undefined {
  return and(eq(cameras.id, id), eq(cameras.districtId, districtId));
}

function selectCameras(db: Database, condition: SQL | undefined): Promise<CameraView[]> {
  const isOwnSnapshot = eq(snapshots.cameraId, cameras.id);
  const latest = db
    .select({ takenAt: snapshots.takenAt, imageRef: snapshots.imageRef })
    .from(snapshots)
    .where(isOwnSnapshot)
    .orderBy(desc(snapshots.takenAt), desc(snapshots.id))
    .limit(1)
    .as('latest');
  return db
    .select({
      ...getTableColumns(cameras),
      snapshotCount: db.$count(snapshots, isOwnSnapshot),
      latestSnapshot: { takenAt: latest.takenAt, imageRef: latest.imageRef },
    })
    .from(cameras)
    .leftJoinLateral(latest, sql`true`)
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

export async function getCameraRow(db: Database, id: string): Promise<CameraRow> {
  const [row] = await db
    .select()
    .from(cameras)
    .where(and(eq(cameras.id, id), isNull(cameras.archivedAt)));
  return requireFound(row, 'camera', id);
}

/** Lock order: station, camera, then the station's conditions. */
function lockCameras(tx: Transaction, condition: SQL | undefined): Promise<CameraRow[]> {
  return tx
    .select()
    .from(cameras)
    .where(and(condition, isNull(cameras.archivedAt)))
    .orderBy(cameras.id)
    .for('no key update');
}

export async function lockCamera(tx: Transaction, key: DistrictResourceKey): Promise<CameraRow> {
  const [row] = await lockCameras(tx, matchCamera(key));
  return requireFound(row, 'camera', key.id);
}

export function lockStationCameras(tx: Transaction, stationId: string): Promise<CameraRow[]> {
  return lockCameras(tx, eq(cameras.stationId, stationId));
}

/** Returns undefined if the camera was archived or given another stream during the probe. */
export async function lockProbedCamera(
  tx: Transaction,
  { id, streamUrl }: CameraRow,
): Promise<CameraRow | undefined> {
  const [row] = await lockCameras(tx, and(eq(cameras.id, id), eq(cameras.streamUrl, streamUrl)));
  return row;
}

/** Stores `values` in the matching cameras that no other instance holds, and returns them. */
export function claimCameras(
  db: Database,
  condition: SQL | undefined,
  values: Partial<CameraRow>,
): Promise<CameraRow[]> {
  const ids = db
    .select({ id: cameras.id })
    .from(cameras)
    .where(condition)
    .for('no key update', { skipLocked: true });
  return db.update(cameras).set(values).where(inArray(cameras.id, ids)).returning();
}

export function claimDueProbes(db: Database, nowMs: number, intervalMs: number): Promise<CameraRow[]> {
  const isDue = or(isNull(cameras.probedAt), lte(cameras.probedAt, toIsoString(nowMs - intervalMs)));
  return claimCameras(db, and(isDue, isNull(cameras.archivedAt)), { probedAt: toIsoString(nowMs) });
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
