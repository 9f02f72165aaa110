import { type Snapshot, type SnapshotCreate, toEpochMs, toIsoString } from '@headgate/domain';
import type { Actor, ServerContext } from '../../context';
import { ApiError, requireFound } from '../../errors';
import { encodeImage } from '../media/images';
import { findMedia } from '../media/repository';
import { storeImage } from '../media/service';
import { getAccessibleCamera } from './service';
import { findSnapshot, insertSnapshot } from './snapshotRepository';

/** A snapshot has the id of its image, so that the media storage recognizes a repeated upload. */
export async function createSnapshot(
  context: ServerContext,
  actor: Actor,
  cameraId: string,
  input: SnapshotCreate & { file: Buffer },
): Promise<{ snapshot: Snapshot; isReplay: boolean }> {
  const { districtId } = await getAccessibleCamera(context.db, actor, cameraId);
  const image = await encodeImage(input.file);
  return context.runTransaction(async (tx) => {
    const { id, isReplay } = await storeImage(tx, context, image, {
      id: input.id,
      uploadedBy: actor.id,
      districtId,
    });
    const { uploadedAt } = requireFound(await findMedia(tx, id), 'media', id);
    // A time in the future would keep this snapshot the camera's latest.
    const takenAt = toIsoString(Math.min(toEpochMs(input.takenAt), toEpochMs(uploadedAt)));
    if (!isReplay) {
      await insertSnapshot(tx, { id, cameraId, takenAt, imageRef: id, takenBy: actor.id });
      tx.publishChange({ topic: 'camera', districtId, ids: [cameraId] });
    }
    const snapshot = await findSnapshot(tx, id);
    if (snapshot?.cameraId !== cameraId || snapshot.takenAt !== takenAt) {
      throw new ApiError('ID_CONFLICT', `snapshot ${id} exists with another camera or takenAt`);
    }
    return { snapshot, isReplay };
  });
}
