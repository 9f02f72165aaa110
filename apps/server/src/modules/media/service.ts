import { randomUUID } from 'node:crypto';
import { canAccessDistrict, canReadOrder, type ImageVariant, toIsoString } from '@headgate/domain';
import type { Actor, ServerContext } from '../../context';
import type { Database, Transaction } from '../../db/client';
import { ApiError, requireFound } from '../../errors';
import { assertDistrictAccess } from '../../plugins/authorization';
import type { EncodedImage } from './images';
import * as repository from './repository';
import { readImageFile, writeImageFiles } from './storage';

interface ImageValues {
  /** Client id, with which a repeated upload is recognized. */
  id?: string | undefined;
  uploadedBy: string;
  /** Makes the image readable by every user of this district. */
  districtId?: string;
}

/** Writes the files before `tx` commits, so that a committed row always has them. */
export async function storeImage(
  tx: Transaction,
  { clock, config }: ServerContext,
  image: EncodedImage,
  { id = randomUUID(), uploadedBy, districtId }: ImageValues,
): Promise<{ id: string; isReplay: boolean }> {
  const { sourceHash } = image;
  const row = {
    id,
    districtId: districtId ?? null,
    uploadedBy,
    uploadedAt: toIsoString(clock.now()),
    sourceHash,
  };
  if (await repository.insertMedia(tx, row)) {
    await writeImageFiles(config.mediaDirectory, id, image);
    return { id, isReplay: false };
  }
  const existing = await repository.findMedia(tx, id);
  if (
    existing?.uploadedBy === uploadedBy &&
    existing.sourceHash === sourceHash &&
    existing.districtId === row.districtId
  ) {
    return { id, isReplay: true };
  }
  throw new ApiError('ID_CONFLICT', `media ${id} exists with different content`);
}

async function assertMediaAccess(db: Database, actor: Actor, row: repository.MediaRow): Promise<void> {
  if (row.districtId) return assertDistrictAccess(actor, row.districtId);
  const orders = await repository.listOrdersWithPhoto(db, row.id);
  // Once a check-in has the photo, access follows its order, also for an uploader who has left the district.
  if (orders.length === 0 && row.uploadedBy === actor.id) return;
  const order = orders.find((item) => canAccessDistrict(actor, item.districtId) && canReadOrder(actor, item));
  assertDistrictAccess(actor, requireFound(order, 'media', row.id).districtId);
}

export async function readImage(
  { db, config }: ServerContext,
  actor: Actor,
  id: string,
  variant: ImageVariant,
): Promise<Buffer> {
  await assertMediaAccess(db, actor, requireFound(await repository.findMedia(db, id), 'media', id));
  return readImageFile(config.mediaDirectory, id, variant);
}
