import * as z from 'zod';

/** Response header with the server's clock in epoch milliseconds; clients derive statuses from it. */
export const SERVER_TIME_HEADER = 'x-server-time';

/** Values of the `event` field on a district's event stream. */
export const streamTopics = [
  'station',
  'gate',
  'gateCommand',
  'dispatchPlan',
  'event',
  'camera',
  'workOrder',
  'notification',
  'deletion',
] as const;
export type StreamTopic = (typeof streamTopics)[number];

export const tileMetadataSchema = z.object({
  /** Highest zoom level that has tiles; null if the server has none. */
  maxZoom: z.number().nullable(),
  /** Plain text. */
  attribution: z.string(),
});
export type TileMetadata = z.infer<typeof tileMetadataSchema>;
