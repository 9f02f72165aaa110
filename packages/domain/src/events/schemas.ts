import * as z from 'zod';
import { idSchema, localDateSchema, MAX_PAGE_SIZE, MINUTE_MS, pageQuerySchema } from '../common';

/** Minimum interval between two condition events of one type at one station. */
export const EVENT_SUPPRESSION_MS = 10 * MINUTE_MS;

export const eventTypes = ['threshold', 'offline', 'gateFault', 'gateOperated', 'videoOffline'] as const;
export type EventType = (typeof eventTypes)[number];

export const eventTypeLabels: Record<EventType, string> = {
  threshold: 'Threshold exceeded',
  offline: 'Station offline',
  gateFault: 'Gate fault',
  gateOperated: 'Gate operated',
  videoOffline: 'Video offline',
};

export const eventSchema = z.object({
  id: z.string(),
  districtId: z.string(),
  stationId: z.string().nullable(),
  stationName: z.string().nullable(),
  gateId: z.string().nullable(),
  planId: z.string().nullable(),
  cameraId: z.string().nullable(),
  type: z.enum(eventTypes),
  at: z.string(),
  message: z.string(),
  acknowledgedBy: z.string().nullable(),
  acknowledgedByName: z.string().nullable(),
  acknowledgedAt: z.string().nullable(),
});
export type DistrictEvent = z.infer<typeof eventSchema>;

export const eventQuerySchema = pageQuerySchema.extend({
  from: localDateSchema.optional(),
  to: localDateSchema.optional(),
  type: z.enum(eventTypes).optional(),
  stationId: idSchema.optional(),
  /** See `isEventOutstanding`. */
  onlyOutstanding: z.stringbool().optional(),
});
export type EventQuery = z.infer<typeof eventQuerySchema>;

export const eventIdsSchema = z.object({ eventIds: z.array(idSchema).min(1).max(MAX_PAGE_SIZE) });

/** `outstandingCount` stops at this value, so that its cost does not grow with the backlog. */
export const MAX_OUTSTANDING_COUNT = 100;

export const eventSummarySchema = z.object({ outstandingCount: z.number() });
export type EventSummary = z.infer<typeof eventSummarySchema>;

/** A gate operation records routine work; every other type reports a problem. */
export function isAlarmType(type: EventType): boolean {
  return type !== 'gateOperated';
}

/** An outstanding event reports a problem that nobody has acknowledged. */
export function isEventOutstanding({ type, acknowledgedAt }: DistrictEvent): boolean {
  return isAlarmType(type) && acknowledgedAt === null;
}
