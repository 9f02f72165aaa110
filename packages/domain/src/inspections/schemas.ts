import * as z from 'zod';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  MAX_NAME_LENGTH,
  noteSchema,
  pageQuerySchema,
} from '../common';

const MAX_ORDER_POINTS = 200;
export const MAX_TRACK_BATCH_SIZE = 500;

export const orderStatuses = ['assigned', 'accepted', 'submitted', 'cancelled'] as const;
export type OrderStatus = (typeof orderStatuses)[number];

export const trackPointSchema = z.object({
  id: z.string(),
  workOrderId: z.string(),
  at: z.string(),
  lat: z.number(),
  lng: z.number(),
  accuracyM: z.number(),
});
export type TrackPoint = z.infer<typeof trackPointSchema>;

export const checkInSchema = trackPointSchema.extend({
  stationId: z.string(),
  distanceM: z.number(),
  photoRef: z.string().nullable(),
  note: z.string().nullable(),
  /** Later than `at` by the time that the check-in spent in the phone's upload queue. */
  receivedAt: z.string(),
});
export type CheckIn = z.infer<typeof checkInSchema>;

export const orderSchema = z.object({
  id: z.string(),
  districtId: z.string(),
  title: z.string(),
  note: z.string().nullable(),
  assigneeId: z.string(),
  assigneeName: z.string(),
  createdBy: z.string(),
  createdByName: z.string(),
  createdAt: z.string(),
  /** Station ids in the suggested visiting order. */
  pointIds: z.array(z.string()),
  checkInCount: z.number(),
  dueAt: z.string(),
  status: z.enum(orderStatuses),
  acceptedAt: z.string().nullable(),
  submittedAt: z.string().nullable(),
  cancelledAt: z.string().nullable(),
  cancelledByName: z.string().nullable(),
  /** Length of the drawn track; null while the order is open. */
  trackLengthM: z.number().nullable(),
});
export type WorkOrder = z.infer<typeof orderSchema>;

const orderPointSchema = z.object({
  stationId: z.string(),
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  checkIn: checkInSchema.nullable(),
});
export type OrderPoint = z.infer<typeof orderPointSchema>;

export const orderDetailSchema = orderSchema.extend({ points: z.array(orderPointSchema) });
export type OrderDetail = z.infer<typeof orderDetailSchema>;

export const orderCountsSchema = z.record(z.enum(orderStatuses), z.number());
export type OrderCounts = z.infer<typeof orderCountsSchema>;

export const orderCreateSchema = z.object({
  id: idSchema.optional(),
  title: createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a title'),
  pointIds: z
    .array(idSchema)
    .min(1, 'Choose at least one point')
    .max(MAX_ORDER_POINTS, `Choose at most ${MAX_ORDER_POINTS} points`)
    .refine((ids) => new Set(ids).size === ids.length, 'Choose each point only once'),
  assigneeId: idSchema,
  dueAt: instantSchema,
  note: noteSchema.nullish(),
});
export type OrderCreate = z.infer<typeof orderCreateSchema>;

export const orderQuerySchema = pageQuerySchema.extend({
  /** `open` is assigned or accepted; `closed` is submitted or cancelled. */
  status: z.enum([...orderStatuses, 'open', 'closed']).optional(),
});
export type OrderQuery = z.infer<typeof orderQuerySchema>;

const trackPointCreateSchema = z.object({
  id: idSchema,
  at: instantSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  accuracyM: z.number().min(0),
});
export type TrackPointCreate = z.infer<typeof trackPointCreateSchema>;

export const trackBatchSchema = z.object({
  workOrderId: idSchema,
  points: z
    .array(trackPointCreateSchema)
    .max(MAX_TRACK_BATCH_SIZE, `Send at most ${MAX_TRACK_BATCH_SIZE} track points per request`),
});
export type TrackBatch = z.infer<typeof trackBatchSchema>;

export const trackBatchResultSchema = z.object({
  acceptedCount: z.number(),
  duplicateCount: z.number(),
  /** Points recorded after the order was submitted, which are not stored. */
  ignoredCount: z.number(),
});
export type TrackBatchResult = z.infer<typeof trackBatchResultSchema>;

export const checkInCreateSchema = trackPointCreateSchema.extend({
  workOrderId: idSchema,
  stationId: idSchema,
  photoRef: idSchema.nullish(),
  note: noteSchema.nullish(),
});
export type CheckInCreate = z.infer<typeof checkInCreateSchema>;
