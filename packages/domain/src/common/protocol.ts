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

/** Returns a PATCH body with only the changed fields, so that a concurrent edit of the others is kept. */
export function pickChangedFields<Input extends object>(input: Input, original: object): Partial<Input> {
  const originalValues: Record<string, unknown> = { ...original };
  return Object.fromEntries(
    Object.entries(input).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(originalValues[name]),
    ),
  ) as Partial<Input>;
}
