import * as z from 'zod';
import { MINUTE_MS, SECOND_MS, toEpochMs } from '../common';
import { getDistanceM, type Position } from './location';

const MAX_DRAWN_ACCURACY_M = 100;
/** About 200 km/h. */
const MAX_SPEED_MPS = 55;
/** Number of following points that must agree with a jump before it counts as a real change of position. */
const CONFIRMATION_POINT_COUNT = 2;
const MAX_SEGMENT_GAP_MS = 2 * MINUTE_MS;

const timedPositionSchema = z.object({ at: z.string(), lat: z.number(), lng: z.number() });
type TimedPosition = z.infer<typeof timedPositionSchema>;

/** The drawn form of an order's track points. */
export const trackSchema = z.object({
  /** Polylines of `[lat, lng]` in time order. Between two segments, nothing was recorded. */
  segments: z.array(z.array(z.tuple([z.number(), z.number()]))),
  /** Includes the straight lines between segments. */
  lengthM: z.number(),
  startedAt: z.string().nullable(),
  /** The last vertex, with the latest time at which the phone was there. */
  end: timedPositionSchema.nullable(),
});
export type Track = z.infer<typeof trackSchema>;

export const EMPTY_TRACK: Track = { segments: [], lengthM: 0, startedAt: null, end: null };

function getElapsedMs(from: TimedPosition, to: TimedPosition): number {
  return toEpochMs(to.at) - toEpochMs(from.at);
}

function getMaxTravelM(from: TimedPosition, to: TimedPosition): number {
  return (MAX_SPEED_MPS * getElapsedMs(from, to)) / SECOND_MS + 2 * MAX_DRAWN_ACCURACY_M;
}

function isJumpConfirmed(point: TimedPosition, followingPoints: readonly TimedPosition[]): boolean {
  return (
    followingPoints.length === CONFIRMATION_POINT_COUNT &&
    followingPoints.every((next) => getDistanceM(point, next) <= getMaxTravelM(point, next))
  );
}

function getDistanceFromLastVertexM(segments: Track['segments'], position: TimedPosition): number {
  const vertex = segments.at(-1)?.at(-1);
  return vertex ? getDistanceM({ lat: vertex[0], lng: vertex[1] }, position) : 0;
}

/**
 * Returns `track` continued with those of `points` that are later than its end, leaving out inaccurate
 * points, impossible jumps and the drift of a stationary phone. `points` are in time order, with `at` in UTC.
 */
export function extendTrack(track: Track, points: readonly (TimedPosition & Position)[]): Track {
  const newPoints = points.filter(
    ({ at, accuracyM }) => at > (track.end?.at ?? '') && accuracyM <= MAX_DRAWN_ACCURACY_M,
  );
  if (newPoints.length === 0) return track;
  const segments = track.segments.map((segment) => segment.slice());
  let { lengthM, startedAt, end } = track;

  for (const [index, point] of newPoints.entries()) {
    const { at, lat, lng } = point;
    let distanceM = getDistanceFromLastVertexM(segments, point);
    if (end && distanceM <= point.accuracyM) {
      end = { ...end, at };
      continue;
    }
    if (end && distanceM > getMaxTravelM(end, point)) {
      if (!isJumpConfirmed(point, newPoints.slice(index + 1, index + 1 + CONFIRMATION_POINT_COUNT))) continue;
      // The outlier was the segment's only point, typically the first fix after the app was opened.
      if (segments.at(-1)?.length === 1) {
        segments.pop();
        lengthM -= getDistanceFromLastVertexM(segments, end);
        distanceM = getDistanceFromLastVertexM(segments, point);
      }
      segments.push([]);
    } else if (!end || getElapsedMs(end, point) > MAX_SEGMENT_GAP_MS) {
      segments.push([]);
    }
    segments.at(-1)?.push([lat, lng]);
    lengthM += distanceM;
    startedAt ??= at;
    end = { at, lat, lng };
  }
  return { segments, lengthM, startedAt, end };
}

export function getTrackDurationMs({ startedAt, end }: Track): number {
  return startedAt && end ? toEpochMs(end.at) - toEpochMs(startedAt) : 0;
}
