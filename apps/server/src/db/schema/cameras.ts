import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { districts, users } from './accounts';
import { media } from './media';
import { stations } from './stations';

export const cameras = pgTable(
  'cameras',
  {
    id: uuid().primaryKey().defaultRandom(),
    districtId: uuid()
      .notNull()
      .references(() => districts.id),
    stationId: uuid()
      .notNull()
      .references(() => stations.id),
    name: text().notNull(),
    streamUrl: text().notNull(),
    ptz: boolean().notNull(),
    /** Output of `encryptOnvifSettings`. */
    encryptedOnvif: text(),
    /** Start of the last probe; null makes the next one due at once. */
    probedAt: instant(),
    /** Consecutive failed probes. */
    probeFailureCount: integer().notNull().default(0),
    /** Increases around each move, so that a confirmed Stop cancels only the deadline that it was sent for. */
    ptzSequence: integer().notNull().default(0),
    /** Time of the last PTZ request; null once the camera has confirmed a Stop after it. */
    ptzRequestedAt: instant(),
    /** Time at which any instance sends the next Stop; null together with `ptzRequestedAt`. */
    ptzStopAt: instant(),
    archivedAt: instant(),
  },
  (table) => [
    index('cameras_district_index').on(table.districtId),
    index('cameras_station_index').on(table.stationId),
    index('cameras_ptz_stop_index')
      .on(table.ptzStopAt)
      .where(sql`ptz_stop_at IS NOT NULL`),
  ],
);

export const snapshots = pgTable(
  'snapshots',
  {
    id: uuid().primaryKey(),
    cameraId: uuid()
      .notNull()
      .references(() => cameras.id),
    takenAt: instant().notNull(),
    imageRef: uuid()
      .notNull()
      .references(() => media.id),
    takenBy: uuid()
      .notNull()
      .references(() => users.id),
  },
  (table) => [index('snapshots_camera_index').on(table.cameraId, table.takenAt, table.id)],
);
