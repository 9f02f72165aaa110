import AsyncStorage from '@react-native-async-storage/async-storage';

const OFFSET_KEY = 'headgate.clockOffset';
/** Smaller differences are network latency rather than a wrong phone clock. */
const OFFSET_TOLERANCE_MS = 1000;

let offsetMs = 0;

/** Returns the server's time, so that ages and plan statuses are right on a phone whose clock is not. */
export function getServerTimeMs(phoneTimeMs = Date.now()): number {
  return phoneTimeMs + offsetMs;
}

/** The server read `serverTimeMs` at some moment between `requestStartMs` and now, by the phone's clock. */
export function syncServerClock(serverTimeMs: number, requestStartMs: number): void {
  const minOffsetMs = serverTimeMs - Date.now();
  const maxOffsetMs = serverTimeMs - requestStartMs;
  if (offsetMs >= minOffsetMs - OFFSET_TOLERANCE_MS && offsetMs <= maxOffsetMs + OFFSET_TOLERANCE_MS) return;
  offsetMs = minOffsetMs;
  void AsyncStorage.setItem(OFFSET_KEY, String(offsetMs));
}

/** Loads the last known offset, for a start without a connection. */
export async function restoreServerClock(): Promise<void> {
  offsetMs = Number(await AsyncStorage.getItem(OFFSET_KEY));
}
