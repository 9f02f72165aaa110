import type { CheckInCreate, TrackBatch, TrackPointCreate, WorkOrder } from '@headgate/domain';
import type { FileStore } from '@/adapters/inspection';
import type { Store } from '@/utils/store';
import {
  type CheckInEntry,
  findAppendableEntry,
  formatEntryId,
  getHeadGroup,
  getNextBatch,
  getPhotoFileName,
  listTrackPoints,
  type QueueEntry,
} from './queueEntries';
import { isOutcomeUnknown, RequestError } from './requestError';
import { StoredCollection } from './storedCollection';

export interface QueueTransport {
  sendPhoto: (id: string, uri: string) => Promise<unknown>;
  sendCheckIn: (districtId: string, checkIn: CheckInCreate) => Promise<unknown>;
  sendTrackPoints: (districtId: string, batch: TrackBatch) => Promise<unknown>;
}

const RETRYABLE_STATUSES: unknown[] = [401, 429];

/** True if repeating the request cannot succeed. A reverse proxy sends its 413 without an API error body. */
function isRefusal(error: unknown): error is RequestError {
  return (
    error instanceof RequestError &&
    (error.status === 413 || !(isOutcomeUnknown(error) || RETRYABLE_STATUSES.includes(error.status)))
  );
}

/** One user's check-ins and track points, sent in order. An entry is deleted only after the server confirmed it. */
export class UploadQueue {
  readonly store: Store<readonly QueueEntry[]>;
  private readonly entries: StoredCollection<QueueEntry>;
  private transport: QueueTransport | null = null;
  private activeFlush: Promise<void> | null = null;
  /** Must not grow: a successful response deletes these entries whole. */
  private batchInFlight: QueueEntry[] = [];
  private lastSequence = 0;

  constructor(
    userId: string,
    private readonly fileStore: FileStore,
  ) {
    this.entries = new StoredCollection(`headgate.queue.v1.${userId}.`);
    this.store = this.entries.store;
  }

  /** Null stops sending, for sign-out. */
  setTransport(transport: QueueTransport | null): void {
    this.transport = transport;
  }

  async addTrackPoint(
    order: Pick<WorkOrder, 'id' | 'districtId' | 'title'>,
    point: TrackPointCreate,
  ): Promise<void> {
    const { id: workOrderId, districtId, title: orderTitle } = order;
    await this.entries.updateItems((entries) => {
      const tail = findAppendableEntry(entries, workOrderId);
      const entry: QueueEntry =
        tail && !this.batchInFlight.includes(tail)
          ? { ...tail, points: [...tail.points, point] }
          : { id: this.allocateId(), type: 'track', districtId, workOrderId, orderTitle, points: [point] };
      return { savedItems: [entry] };
    });
  }

  /** The photo at `photoUri` is uploaded under the check-in's own id. */
  async addCheckIn(
    { checkIn, ...values }: Pick<CheckInEntry, 'districtId' | 'pointName' | 'checkIn'>,
    photoUri: string | null,
  ): Promise<void> {
    if (photoUri) await this.fileStore.saveFile(getPhotoFileName(checkIn.id), photoUri);
    const entry = {
      ...values,
      workOrderId: checkIn.workOrderId,
      checkIn: { ...checkIn, photoRef: photoUri && checkIn.id },
    };
    try {
      await this.entries.updateItems(() => ({
        savedItems: [{ id: this.allocateId(), type: 'checkIn', ...entry }],
      }));
    } catch (error) {
      await this.fileStore.deleteFile(getPhotoFileName(checkIn.id));
      throw error;
    }
  }

  /**
   * Sends until every check-in, and every track point queued before this flush began, is sent or an entry is refused.
   * Rejects if a request fails in a way that a later flush can overcome.
   */
  flushEntries(): Promise<void> {
    this.activeFlush ??= this.sendEntries().finally(() => {
      this.activeFlush = null;
      this.batchInFlight = [];
    });
    return this.activeFlush;
  }

  /** Makes the refused head eligible for the next flush. */
  async clearRefusal({ shouldDropPhoto = false } = {}): Promise<void> {
    const [head] = await this.entries.loadItems();
    if (!head?.refusal) return;
    if (shouldDropPhoto && head.type === 'checkIn') {
      await this.patchEntry(head.id, { refusal: undefined, checkIn: { ...head.checkIn, photoRef: null } });
      await this.deletePhoto(head);
    } else {
      await this.patchEntry(head.id, { refusal: undefined });
    }
  }

  async discardRefusedEntries(): Promise<void> {
    const group = getHeadGroup(await this.entries.loadItems());
    if (group[0]?.refusal) await this.deleteEntries(group);
  }

  private allocateId(): string {
    this.lastSequence = Math.max(this.lastSequence, Number(this.store.getValue().at(-1)?.id ?? 0)) + 1;
    return formatEntryId(this.lastSequence);
  }

  private async patchEntry(
    id: string,
    values: Partial<Pick<CheckInEntry, 'refusal' | 'checkIn' | 'isPhotoSent'>>,
  ): Promise<void> {
    await this.entries.updateItems((entries) => ({
      savedItems: entries.filter((entry) => entry.id === id).map((entry) => ({ ...entry, ...values })),
    }));
  }

  private async deletePhoto(entry: QueueEntry): Promise<void> {
    const photoRef = entry.type === 'checkIn' && entry.checkIn.photoRef;
    if (photoRef) await this.fileStore.deleteFile(getPhotoFileName(photoRef));
  }

  private async deleteEntries(deletedItems: QueueEntry[]): Promise<void> {
    await this.entries.updateItems(() => ({ deletedItems }));
    await Promise.all(deletedItems.map((entry) => this.deletePhoto(entry)));
  }

  private async sendEntries(): Promise<void> {
    const lastId = (await this.entries.loadItems()).at(-1)?.id ?? '';
    for (;;) {
      // Selected inside an update, so that no append to these entries is under way.
      const entries = await this.entries.updateItems((items) => {
        this.batchInFlight = getNextBatch(items);
        return {};
      });
      const [head] = entries;
      if (!head || head.refusal || !this.transport) return;
      // On a slow connection new points arrive faster than requests finish, and the flush would never end.
      if (head.id > lastId && entries.every(({ type }) => type === 'track')) return;

      const refusal = await this.sendBatch(this.transport, head);
      if (refusal) await this.patchEntry(head.id, { refusal });
      else await this.deleteEntries(this.batchInFlight);
    }
  }

  private async sendBatch(transport: QueueTransport, head: QueueEntry): Promise<QueueEntry['refusal']> {
    let isSendingPhoto = false;
    try {
      if (head.type === 'track') {
        const points = listTrackPoints(this.batchInFlight);
        await transport.sendTrackPoints(head.districtId, { workOrderId: head.workOrderId, points });
        return undefined;
      }
      const { photoRef } = head.checkIn;
      if (photoRef && !head.isPhotoSent) {
        const uri = await this.fileStore.findFileUri(getPhotoFileName(photoRef));
        if (!uri) return { message: 'The photo is no longer on this phone.', isPhotoRefused: true };
        isSendingPhoto = true;
        await transport.sendPhoto(photoRef, uri);
        isSendingPhoto = false;
        // The flag only saves a repeated upload; full storage must not keep the queue from draining.
        await Promise.allSettled([this.patchEntry(head.id, { isPhotoSent: true })]);
      }
      await transport.sendCheckIn(head.districtId, head.checkIn);
      return undefined;
    } catch (error) {
      if (!isRefusal(error)) throw error;
      return {
        message: error.message,
        isPhotoRefused: isSendingPhoto || Boolean(error.body?.details?.fields?.photoRef),
      };
    }
  }
}
