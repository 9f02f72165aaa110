import type { Position } from '@headgate/domain';

const STORAGE_KEY = 'headgate.dev.location';

export interface SimulatedLocation {
  /** Null while there is no GPS signal. */
  position: Position | null;
  isAllowed: boolean;
}

/** The dev panel and the phone's iframe have the same origin, and so the same session storage. */
export function writeSimulatedLocation(simulatedLocation: SimulatedLocation): void {
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(simulatedLocation));
}

/** Returns null when the app runs without the dev panel. */
export function readSimulatedLocation(): SimulatedLocation | null {
  const json = window.parent === window ? null : sessionStorage.getItem(STORAGE_KEY);
  return json ? (JSON.parse(json) as SimulatedLocation) : null;
}
