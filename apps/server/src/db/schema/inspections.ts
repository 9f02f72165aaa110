import type { OrderStatus } from '@headgate/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  doublePrecision,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { districts, users } from './accounts';
import { media } from './media';
import { stations } from './stations';

export const workOrders = pgTable(
  'work_orders',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Orders rows that have the same `statusChangedAt`. */
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    districtId: uuid()
      .notNull()
      .references(() => districts.id),
    title: text().notNull(),
    note: text(),
    assigneeId: uuid()
      .notNull()
      .references(() => users.id),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: instant().notNull(),
    dueAt: instant().notNull(),
    status: text().$type<OrderStatus>().notNull().default('assigned'),
    acceptedAt: instant(),
    submittedAt: instant(),
    cancelledAt: instant(),
    cancelledBy: uuid().references(() => users.id),
    statusChangedAt: instant()
      .notNull()
      .generatedAlwaysAs(sql`COALESCE(cancelled_at, submitted_at, accepted_at, created_at)`),
    trackLengthM: doublePrecision(),
  },
  (table) => [
    index('work_orders_district_index').on(table.districtId, table.statusChangedAt, table.sequence),
    index('work_orders_status_index').on(table.districtId, table.status, table.assigneeId),
  ],
);

export const workOrderPoints = pgTable(
  'work_order_points',
  {
    workOrderId: uuid()
      .notNull()
      .references(() => workOrders.id),
    stationId: uuid()
      .notNull()
      .references(() => stations.id),
    pointIndex: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.workOrderId, table.stationId] }),
    index('work_order_points_station_index').on(table.stationId),
  ],
);

const locationFixColumns = {
  /** Time that the phone reported. */
  recordedAt: instant().notNull(),
  receivedAt: instant().notNull(),
  at: instant()
    .notNull()
    .generatedAlwaysAs(sql`LEAST(recorded_at, received_at)`),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  accuracyM: doublePrecision().notNull(),
};

export const checkIns = pgTable(
  'check_ins',
  {
    id: uuid().primaryKey(),
    workOrderId: uuid().notNull(),
    stationId: uuid().notNull(),
    ...locationFixColumns,
    distanceM: doublePrecision().notNull(),
    photoRef: uuid().references(() => media.id),
    note: text(),
  },
  (table) => [
    foreignKey({
      name: 'check_ins_point_fk',
      columns: [table.workOrderId, table.stationId],
      foreignColumns: [workOrderPoints.workOrderId, workOrderPoints.stationId],
    }),
    uniqueIndex('check_ins_one_per_point').on(table.workOrderId, table.stationId),
    index('check_ins_photo_index').on(table.photoRef),
  ],
);

export const trackPoints = pgTable(
  'track_points',
  {
    id: uuid().notNull(),
    workOrderId: uuid()
      .notNull()
      .references(() => workOrders.id),
    ...locationFixColumns,
  },
  (table) => [primaryKey({ columns: [table.workOrderId, table.id] })],
);
