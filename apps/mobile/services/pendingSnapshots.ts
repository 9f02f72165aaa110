import type { Snapshot } from '@headgate/domain';
import type { Adapters } from '@/adapters';
import { uploadImage } from './mediaApi';
import { StoredCollection } from './storedCollection';

// A captured frame stays on the phone until the server has it: the JPEG in the file store, and a JSON record
// under `headgate.pendingSnapshot.v1:<takenBy>:<cameraId>:<id>`.

export type PendingSnapshot = Pick<Snapshot, 'id' | 'cameraId' | 'takenAt' | 'takenBy'>;
type SnapshotScope = Pick<Snapshot, 'cameraId' | 'takenBy'>;

function openCollection({ takenBy, cameraId }: SnapshotScope): StoredCollection<PendingSnapshot> {
  return new StoredCollection(`headgate.pendingSnapshot.v1:${takenBy}:${cameraId}:`);
}

function getFileName({ id }: PendingSnapshot): string {
  return `snapshot-${id}.jpg`;
}

export async function storePendingSnapshot(
  { fileStore, createTemporaryFile }: Adapters,
  snapshot: PendingSnapshot,
  dataUrl: string,
): Promise<void> {
  const fileName = getFileName(snapshot);
  if (!(await fileStore.findFileUri(fileName)))
    await fileStore.saveFile(fileName, createTemporaryFile(fileName, dataUrl));
  await openCollection(snapshot).updateItems(() => ({ savedItems: [snapshot] }));
}

/** Oldest first. */
export async function listPendingSnapshots(scope: SnapshotScope): Promise<PendingSnapshot[]> {
  const snapshots = await openCollection(scope).loadItems();
  return [...snapshots].sort((first, second) => Date.parse(first.takenAt) - Date.parse(second.takenAt));
}

export async function deletePendingSnapshot(
  { fileStore }: Adapters,
  snapshot: PendingSnapshot,
): Promise<void> {
  await openCollection(snapshot).updateItems(() => ({ deletedItems: [snapshot] }));
  await fileStore.deleteFile(getFileName(snapshot));
}

/** Safe to repeat after a lost response: the server recognizes the id. */
export async function uploadPendingSnapshot(adapters: Adapters, snapshot: PendingSnapshot): Promise<void> {
  const { id, cameraId, takenAt } = snapshot;
  const uri = await adapters.fileStore.findFileUri(getFileName(snapshot));
  if (!uri) throw new Error(`the file of snapshot ${id} does not exist`);
  await uploadImage(adapters.fileStore, {
    path: `/cameras/${cameraId}/snapshots`,
    uri,
    fields: { id, takenAt },
  });
  await deletePendingSnapshot(adapters, snapshot);
}
