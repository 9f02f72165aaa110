import * as z from 'zod';
import { createRangeSchema } from '../common';

/** A client repeats its request at this interval for as long as the camera should move. */
export const PTZ_REPEAT_INTERVAL_MS = 400;
/** The server sends Stop this long after the last request. */
export const PTZ_STOP_DELAY_MS = 1500;

const axisVelocitySchema = createRangeSchema(-1, 1);

/** Positive values pan right, tilt up and zoom in. */
export const ptzVelocitySchema = z.object({
  pan: axisVelocitySchema,
  tilt: axisVelocitySchema,
  zoom: axisVelocitySchema,
});
export type PtzVelocity = z.infer<typeof ptzVelocitySchema>;

export const ZERO_VELOCITY: PtzVelocity = { pan: 0, tilt: 0, zoom: 0 };

export function isZeroVelocity({ pan, tilt, zoom }: PtzVelocity): boolean {
  return pan === 0 && tilt === 0 && zoom === 0;
}
