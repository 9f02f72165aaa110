import * as z from 'zod';
import { createTextSchema, idSchema, instantSchema, nameSchema } from '../common';

const MAX_URL_LENGTH = 2000;
const MAX_CREDENTIAL_LENGTH = 200;

function createHttpUrlSchema(formatMessage: string, credentialsMessage: string): z.ZodType<string, string> {
  return createTextSchema(MAX_URL_LENGTH)
    .regex(/^https?:\/\/[^\s/\\]\S*$/i, { error: formatMessage, abort: true })
    .refine((url) => !/^[^/]*\/\/[^/?#]*@/.test(url), credentialsMessage)
    .pipe(z.url(formatMessage));
}

const streamUrlSchema = z
  .string()
  .refine(
    (url) => !/^\s*rt[sm]ps?:/i.test(url),
    'Phones cannot play RTSP or RTMP. Enter the HLS address of a restreamer',
  )
  .pipe(
    createHttpUrlSchema(
      'Enter an HLS address, such as https://video.example.org/weir/index.m3u8',
      'Remove the user name and password: everyone in the district can see this address',
    ),
  );

const onvifSettingsSchema = z.object({
  url: createHttpUrlSchema(
    'Enter the ONVIF address, such as http://192.0.2.10/onvif/device_service',
    'Enter the user name and password in their own fields',
  ),
  // The ONVIF client writes the name unescaped into XML and into a quoted header value.
  username: createTextSchema(MAX_CREDENTIAL_LENGTH).regex(
    /^[^<>&"\\\r\n]*$/,
    'Use a user name without < > & " or \\',
  ),
  password: z.string().max(MAX_CREDENTIAL_LENGTH, `Use at most ${MAX_CREDENTIAL_LENGTH} characters`),
});
export type OnvifSettings = z.infer<typeof onvifSettingsSchema>;

export const snapshotSchema = z.object({
  id: z.string(),
  cameraId: z.string(),
  takenAt: z.string(),
  /** Media id. */
  imageRef: z.string(),
  takenBy: z.string(),
  takenByName: z.string(),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

/** The text fields of a snapshot upload. */
export const snapshotCreateSchema = z.object({ id: idSchema.optional(), takenAt: instantSchema });
export type SnapshotCreate = z.infer<typeof snapshotCreateSchema>;

export const cameraSchema = z.object({
  id: z.string(),
  districtId: z.string(),
  stationId: z.string(),
  name: z.string(),
  streamUrl: z.string(),
  ptz: z.boolean(),
  online: z.boolean(),
  /** The ONVIF settings themselves are write-only. */
  hasOnvif: z.boolean(),
  snapshotCount: z.number(),
  latestSnapshot: snapshotSchema.pick({ takenAt: true, imageRef: true }).nullable(),
});
export type Camera = z.infer<typeof cameraSchema>;

export const cameraCreateSchema = z.object({
  stationId: idSchema,
  name: nameSchema,
  streamUrl: streamUrlSchema,
  ptz: z.boolean(),
  onvif: onvifSettingsSchema.nullish(),
});
export type CameraCreate = z.infer<typeof cameraCreateSchema>;

/** An omitted `onvif` keeps the stored settings, and null clears them. */
export const cameraUpdateSchema = cameraCreateSchema.partial();
export type CameraUpdate = z.infer<typeof cameraUpdateSchema>;
