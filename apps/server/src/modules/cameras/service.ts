import { type Camera, type CameraCreate, type CameraUpdate, toIsoString } from '@headgate/domain';
import type { Actor, ServerContext } from '../../context';
import type { Database, Transaction } from '../../db/client';
import { assertDistrictAccess, type DistrictResourceKey } from '../../plugins/authorization';
import { type Condition, syncConditions } from '../events/conditions';
import { lockStation } from '../stations/repository';
import { encryptOnvifSettings } from './credentials';
import * as repository from './repository';

export const OFFLINE_FAILURE_COUNT = 2;

function isOnline({ probeFailureCount }: repository.CameraRow): boolean {
  return probeFailureCount < OFFLINE_FAILURE_COUNT;
}

/** Lists the fields one by one: the event stream has no response schema that would drop the others. */
export function toCamera(view: repository.CameraView): Camera {
  const { id, districtId, stationId, name, streamUrl, ptz, snapshotCount, latestSnapshot } = view;
  return {
    id,
    districtId,
    stationId,
    name,
    streamUrl,
    ptz,
    online: isOnline(view),
    hasOnvif: view.encryptedOnvif !== null,
    snapshotCount,
    latestSnapshot,
  };
}

export async function getCamera(db: Database, key: DistrictResourceKey): Promise<Camera> {
  return toCamera(await repository.getCameraView(db, key));
}

/** Loads the camera of a route outside `/districts/:districtId`. */
export async function getAccessibleCamera(
  db: Database,
  actor: Actor,
  id: string,
): Promise<repository.CameraRow> {
  const camera = await repository.getCameraRow(db, id);
  assertDistrictAccess(actor, camera.districtId);
  return camera;
}

/** Stores `values` in the locked camera, and begins or ends its offline condition. */
export async function updateLockedCamera(
  tx: Transaction,
  lockedCamera: repository.CameraRow,
  values: Partial<repository.CameraRow>,
  nowMs: number,
): Promise<void> {
  const camera = await repository.updateCameraRow(tx, lockedCamera, values);
  const { districtId, stationId, id: cameraId, name, archivedAt } = camera;
  // The key has the station's id, so that the condition follows a camera that is moved.
  const conditions: Condition[] =
    isOnline(camera) || archivedAt
      ? []
      : [{ key: `offline:${stationId}`, type: 'videoOffline', message: `No video from ${name}` }];
  await syncConditions(tx, { districtId, stationId, cameraId }, conditions, nowMs);
}

export function createCamera(
  { runTransaction, config }: ServerContext,
  districtId: string,
  { onvif, ...input }: CameraCreate,
): Promise<Camera> {
  const encryptedOnvif = onvif && encryptOnvifSettings(onvif, config.encryptionKey);
  return runTransaction(async (tx) => {
    await lockStation(tx, { districtId, id: input.stationId });
    return getCamera(tx, await repository.insertCamera(tx, { ...input, districtId, encryptedOnvif }));
  });
}

export function updateCamera(
  { runTransaction, clock, config }: ServerContext,
  key: DistrictResourceKey,
  { onvif, ...input }: CameraUpdate,
): Promise<Camera> {
  const encryptedOnvif = onvif && encryptOnvifSettings(onvif, config.encryptionKey);
  return runTransaction(async (tx) => {
    if (input.stationId) await lockStation(tx, { districtId: key.districtId, id: input.stationId });
    const camera = await repository.lockCamera(tx, key);
    const isSameStream = (input.streamUrl ?? camera.streamUrl) === camera.streamUrl;
    const probedAt = isSameStream ? camera.probedAt : null;
    await updateLockedCamera(tx, camera, { ...input, encryptedOnvif, probedAt }, clock.now());
    return getCamera(tx, key);
  });
}

export function archiveCamera(
  { runTransaction, clock }: ServerContext,
  key: DistrictResourceKey,
): Promise<void> {
  return runTransaction(async (tx) =>
    archiveLockedCamera(tx, await repository.lockCamera(tx, key), clock.now()),
  );
}

/** Snapshots and events keep referring to the archived row. */
export async function archiveLockedCamera(
  tx: Transaction,
  camera: repository.CameraRow,
  nowMs: number,
): Promise<void> {
  await updateLockedCamera(tx, camera, { archivedAt: toIsoString(nowMs), encryptedOnvif: null }, nowMs);
  tx.publishChange({ topic: 'deletion', districtId: camera.districtId, ids: [camera.id] });
}
