import { SECOND_MS } from '@headgate/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import type { FileStore } from '@/adapters/inspection';
import { useAdapters } from '@/contexts/AdaptersContext';
import { useDistrict, usePermission, useProfile, useSession } from '@/contexts/SessionContext';
import { AcceptedOrders, type StoredOrder } from '@/services/acceptedOrders';
import { createQueueTransport, fetchAcceptedOrders } from '@/services/orderApi';
import type { QueueEntry } from '@/services/queueEntries';
import { UploadQueue } from '@/services/uploadQueue';
import { useStore } from '@/utils/store';

const FLUSH_INTERVAL_MS = 15 * SECOND_MS;
const MAX_REFETCH_DELAY_MS = 3 * SECOND_MS;

/** What one user keeps on this phone in order to work without a connection. */
interface FieldWork {
  queue: UploadQueue;
  acceptedOrders: AcceptedOrders;
}

/** Outlives a session: a request from before sign-out may still be writing to the user's storage. */
const fieldWorkByUser = new Map<string, FieldWork>();

function getFieldWork(userId: string, fileStore: FileStore): FieldWork {
  const fieldWork = fieldWorkByUser.get(userId) ?? {
    queue: new UploadQueue(userId, fileStore),
    acceptedOrders: new AcceptedOrders(userId),
  };
  fieldWorkByUser.set(userId, fieldWork);
  return fieldWork;
}

export function useFieldWork(): FieldWork {
  return getFieldWork(useProfile().id, useAdapters().fileStore);
}

export function useQueueEntries(): readonly QueueEntry[] {
  return useStore(useFieldWork().queue.store);
}

export function useIsUploadRefused(): boolean {
  const { store } = useFieldWork().queue;
  return useSyncExternalStore(store.subscribe, () => Boolean(store.getValue()[0]?.refusal));
}

/** Returns the user's accepted orders in all districts. */
export function useAcceptedOrders(): readonly StoredOrder[] {
  return useStore(useFieldWork().acceptedOrders.store);
}

/** Starts a flush without waiting for it. After a failure the entries stay queued for the next one. */
export function requestFlush(queue: UploadQueue): void {
  void Promise.allSettled([queue.flushEntries()]);
}

/** Sends the upload queue and keeps the stored orders current while the user is signed in. */
export function useFieldWorkSync(): void {
  const { queue, acceptedOrders } = useFieldWork();
  const { fileStore } = useAdapters();
  const token = useSession().session?.token;
  const canPerform = usePermission('workOrder:perform');

  useQuery({
    queryKey: [useDistrict().id, 'workOrder', 'accepted', canPerform],
    async queryFn({ signal }) {
      await acceptedOrders.loadOrders();
      // Every reconnect and refresh runs this query, and so flushes. While it waits, stream messages are
      // held back, so a backlog of check-ins causes one refetch of the orders rather than one each.
      await Promise.race([
        Promise.allSettled([queue.flushEntries()]),
        new Promise((resolve) => setTimeout(resolve, MAX_REFETCH_DELAY_MS)),
      ]);
      await acceptedOrders.replaceOrders(canPerform ? await fetchAcceptedOrders(signal) : []);
      return null;
    },
    meta: { isTransient: true },
  });

  useEffect(() => {
    if (!token) return undefined;
    // The stored order gets the check-in before the queue drops it, so its point never looks open again.
    // If storage is full, that write fails, and the queue must drain all the same.
    queue.setTransport(
      createQueueTransport(token, fileStore, (checkIn) =>
        Promise.allSettled([acceptedOrders.addCheckIn(checkIn)]),
      ),
    );
    requestFlush(queue);
    const timer = setInterval(() => requestFlush(queue), FLUSH_INTERVAL_MS);
    return () => {
      queue.setTransport(null);
      clearInterval(timer);
    };
  }, [queue, acceptedOrders, fileStore, token]);
}
