import { getDistance } from 'geolib';
import { type Coordinates, formatNumber, SECOND_MS } from '../common';

export const MAX_CHECK_IN_DISTANCE_M = 100;
export const MAX_CHECK_IN_ACCURACY_M = 50;
export const MAX_FIX_AGE_MS = 30 * SECOND_MS;
const TRACK_INTERVAL_MS = 15 * SECOND_MS;
const TRACK_INTERVAL_M = 20;

export interface Position extends Coordinates {
  accuracyM: number;
}

export interface LocationFix extends Position {
  atMs: number;
}

/** Returns whole metres, so that the displayed distance is the one that the rules apply to. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  return getDistance(from, to);
}

/** Formats `78 m` or `6.4 km`, with a no-break space. */
export function formatDistance(distanceM: number): string {
  return distanceM < 1000 ? `${distanceM}\u00A0m` : `${formatNumber(distanceM / 1000, 1)}\u00A0km`;
}

/** Returns the error code with which a check-in is refused, or null if it is allowed. */
export function findCheckInViolation(
  distanceM: number,
  accuracyM: number,
): 'DISTANCE_EXCEEDED' | 'ACCURACY_INSUFFICIENT' | null {
  if (distanceM > MAX_CHECK_IN_DISTANCE_M) return 'DISTANCE_EXCEEDED';
  return accuracyM > MAX_CHECK_IN_ACCURACY_M ? 'ACCURACY_INSUFFICIENT' : null;
}

export function isFixCurrent(fix: LocationFix, nowMs: number): boolean {
  return nowMs - fix.atMs <= MAX_FIX_AGE_MS;
}

export function isTrackPointDue(lastPoint: LocationFix | null, fix: LocationFix, nowMs: number): boolean {
  if (!isFixCurrent(fix, nowMs)) return false;
  // The absolute value keeps recording after the clock was corrected backwards.
  return (
    !lastPoint ||
    Math.abs(nowMs - lastPoint.atMs) >= TRACK_INTERVAL_MS ||
    getDistanceM(lastPoint, fix) >= TRACK_INTERVAL_M
  );
}
