import type { WorkOrder } from '@headgate/domain';
import { eq } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/client';
import { checkIns, workOrders } from '../../db/schema/inspections';
import { media } from '../../db/schema/media';

export type MediaRow = typeof media.$inferSelect;

export async function findMedia(db: Database, id: string): Promise<MediaRow | undefined> {
  return (await db.select().from(media).where(eq(media.id, id)))[0];
}

/** Returns false if a row with this id exists. */
export async function insertMedia(tx: Transaction, row: MediaRow): Promise<boolean> {
  return (await tx.insert(media).values(row).onConflictDoNothing()).rowCount === 1;
}

export function listOrdersWithPhoto(
  db: Database,
  mediaId: string,
): Promise<Pick<WorkOrder, 'districtId' | 'assigneeId'>[]> {
  return db
    .select({ districtId: workOrders.districtId, assigneeId: workOrders.assigneeId })
    .from(checkIns)
    .innerJoin(workOrders, eq(workOrders.id, checkIns.workOrderId))
    .where(eq(checkIns.photoRef, mediaId));
}
