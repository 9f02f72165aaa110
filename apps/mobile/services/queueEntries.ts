import { type CheckInCreate, MAX_TRACK_BATCH_SIZE, type TrackPointCreate } from '@headgate/domain';

// These types are a storage format, described in docs/inspections.md. An incompatible change needs a migration.

/** Bounds the bytes that one append rewrites. */
const MAX_POINTS_PER_ENTRY = 50;
const ENTRY_ID_LENGTH = 10;

interface EntryBase {
  /** Zero-padded sequence number. */
  id: string;
  districtId: string;
  workOrderId: string;
  /** Set while the entry waits at the head for the user's decision. `message` is user-facing text. */
  refusal?: { message: string; isPhotoRefused: boolean } | undefined;
}

export interface TrackEntry extends EntryBase {
  type: 'track';
  orderTitle: string;
  points: TrackPointCreate[];
}

export interface CheckInEntry extends EntryBase {
  type: 'checkIn';
  pointName: string;
  checkIn: CheckInCreate;
  isPhotoSent?: boolean;
}

export type QueueEntry = TrackEntry | CheckInEntry;

export function formatEntryId(sequence: number): string {
  return String(sequence).padStart(ENTRY_ID_LENGTH, '0');
}

export function getPhotoFileName(photoRef: string): string {
  return `${photoRef}.jpg`;
}

export function listTrackPoints(entries: readonly QueueEntry[]): TrackPointCreate[] {
  return entries.flatMap((entry) => (entry.type === 'track' ? entry.points : []));
}

/** Returns the head and, if it is a track entry, the same order's other entries before the next check-in. */
export function getHeadGroup(entries: readonly QueueEntry[]): QueueEntry[] {
  const checkInIndex = entries.findIndex(({ type }) => type === 'checkIn');
  return entries
    .slice(0, checkInIndex < 0 ? undefined : Math.max(1, checkInIndex))
    .filter(({ workOrderId }) => workOrderId === entries[0]?.workOrderId);
}

/** Returns the entries of the next request. */
export function getNextBatch(entries: readonly QueueEntry[]): QueueEntry[] {
  return getHeadGroup(entries).slice(0, MAX_TRACK_BATCH_SIZE / MAX_POINTS_PER_ENTRY);
}

/** Returns the order's track entry that can take another point without overtaking a check-in. */
export function findAppendableEntry(
  entries: readonly QueueEntry[],
  workOrderId: string,
): TrackEntry | undefined {
  for (let index = entries.length - 1; index >= 0; index--) {
    const entry = entries[index];
    if (entry?.type !== 'track') break;
    if (entry.workOrderId === workOrderId)
      return entry.points.length < MAX_POINTS_PER_ENTRY ? entry : undefined;
  }
  return undefined;
}
