import { PTZ_STOP_DELAY_MS, toIsoString } from '@headgate/domain';
import { and, eq, lte, sql } from 'drizzle-orm';
import type { Database } from '../../db/client';
import { cameras } from '../../db/schema/cameras';
import { type CameraRow, claimCameras } from './repository';

/** Schedules a Stop after the camera's latest request, which a Stop that is already in flight cannot cancel. */
export async function scheduleStop(db: Database, id: string, requestedAtMs: number): Promise<void> {
  const ptzRequestedAt = sql`greatest(${cameras.ptzRequestedAt}, ${toIsoString(requestedAtMs)})`;
  await db
    .update(cameras)
    .set({
      ptzSequence: sql`${cameras.ptzSequence} + 1`,
      ptzRequestedAt,
      ptzStopAt: sql`${ptzRequestedAt} + ${PTZ_STOP_DELAY_MS} * interval '1 millisecond'`,
    })
    .where(eq(cameras.id, id));
}

/** Has no effect if `scheduleStop` ran after `camera` was read. */
export async function cancelScheduledStop(db: Database, { id, ptzSequence }: CameraRow): Promise<void> {
  await db
    .update(cameras)
    .set({ ptzRequestedAt: null, ptzStopAt: null })
    .where(and(eq(cameras.id, id), eq(cameras.ptzSequence, ptzSequence)));
}

/** Returns the cameras whose Stop is due. Unless it is cancelled, it is due again at `retryAtMs`. */
export function claimDueStops(db: Database, nowMs: number, retryAtMs: number): Promise<CameraRow[]> {
  return claimCameras(db, lte(cameras.ptzStopAt, toIsoString(nowMs)), { ptzStopAt: toIsoString(retryAtMs) });
}
