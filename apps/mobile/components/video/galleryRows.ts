import { type Snapshot, toLocalDate } from '@headgate/domain';
import { groupBy } from '@/utils/collections';

export const GALLERY_COLUMN_COUNT = 2;

export interface GalleryRow {
  key: string;
  /** Set on the first row of each district-local day. */
  date: string | undefined;
  snapshots: Snapshot[];
}

export function listGalleryRows(snapshots: readonly Snapshot[], timeZone: string): GalleryRow[] {
  return [...groupBy(snapshots, ({ takenAt }) => toLocalDate(takenAt, timeZone))].flatMap(
    ([date, daySnapshots]) =>
      Array.from({ length: Math.ceil(daySnapshots.length / GALLERY_COLUMN_COUNT) }, (_item, index) => ({
        key: `${date}:${index}`,
        date: index === 0 ? date : undefined,
        snapshots: daySnapshots.slice(index * GALLERY_COLUMN_COUNT, (index + 1) * GALLERY_COLUMN_COUNT),
      })),
  );
}
