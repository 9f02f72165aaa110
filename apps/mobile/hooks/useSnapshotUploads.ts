import { type Camera, toIsoString } from '@headgate/domain';
import { useIsMutating, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { showToast } from '@/components/ui/Toast';
import { useAdapters } from '@/contexts/AdaptersContext';
import { useProfile } from '@/contexts/SessionContext';
import {
  deletePendingSnapshot,
  listPendingSnapshots,
  type PendingSnapshot,
  storePendingSnapshot,
  uploadPendingSnapshot,
} from '@/services/pendingSnapshots';
import { getServerTimeMs } from '@/services/serverClock';
import { upsertById } from '@/utils/collections';
import { playOutcomeHaptic } from '@/utils/haptics';
import { generateId } from '@/utils/ids';

interface Capture {
  snapshot: PendingSnapshot;
  dataUrl: string;
}

export interface SnapshotUploads {
  isUploading: boolean;
  /** This user's snapshots of the camera that the server does not have, also from before a restart. */
  unsavedSnapshots: PendingSnapshot[];
  error: Error | null;
  /** A null `dataUrl` is a failed capture. */
  saveFrame: (dataUrl: string | null) => void;
  retryUploads: () => void;
  discardUploads: () => Promise<void>;
}

export function useSnapshotUploads({ districtId, id: cameraId }: Camera): SnapshotUploads {
  const adapters = useAdapters();
  const queryClient = useQueryClient();
  const scope = { cameraId, takenBy: useProfile().id };
  const queryKey = ['pendingSnapshots', cameraId];
  const storedSnapshots = useQuery({
    queryKey,
    queryFn: () => listPendingSnapshots(scope),
    meta: { isTransient: true },
  }).data;

  async function uploadSnapshots(capture: Capture | undefined): Promise<void> {
    if (capture) await storePendingSnapshot(adapters, capture.snapshot, capture.dataUrl);
    const results = await Promise.allSettled(
      (await listPendingSnapshots(scope)).map((snapshot) => uploadPendingSnapshot(adapters, snapshot)),
    );
    for (const result of results) if (result.status === 'rejected') throw result.reason;
  }

  const {
    mutate,
    reset,
    error,
    variables: lastCapture,
  } = useMutation({
    mutationKey: queryKey,
    // Runs one at a time, so that a snapshot is not uploaded twice at once.
    scope: { id: queryKey.join() },
    mutationFn: uploadSnapshots,
    onSuccess: () => showToast('Snapshot saved'),
    onError: () => playOutcomeHaptic(false),
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: [districtId, 'camera'] });
      return queryClient.invalidateQueries({ queryKey });
    },
  });
  // If the phone's storage is full, the frame exists only in the failed mutation.
  const failedCapture = error ? lastCapture : undefined;
  const unsavedSnapshots = upsertById(storedSnapshots ?? [], failedCapture ? [failedCapture.snapshot] : []);

  return {
    isUploading: useIsMutating({ mutationKey: queryKey }) > 0,
    unsavedSnapshots,
    error,
    saveFrame(dataUrl) {
      const snapshot = { ...scope, id: generateId(), takenAt: toIsoString(getServerTimeMs()) };
      if (dataUrl) mutate({ snapshot, dataUrl });
      else showToast('Snapshot not saved, retry. The picture was blank.', 'danger');
    },
    retryUploads: () => mutate(failedCapture),
    async discardUploads() {
      await Promise.all(unsavedSnapshots.map((snapshot) => deletePendingSnapshot(adapters, snapshot)));
      reset();
      await queryClient.invalidateQueries({ queryKey });
    },
  };
}
