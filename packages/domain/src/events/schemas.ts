import * as z from 'zod';
import { idSchema, localDateSchema, MINUTE_MS, pageQuerySchema } from '../common';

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
});
export type EventQuery = z.infer<typeof eventQuerySchema>;
