import {
  isTrackPointDue,
  type LocationFix,
  SECOND_MS,
  toIsoString,
  type TrackPointCreate,
} from '@headgate/domain';
import type { LocationProvider } from '@/adapters/inspection';
import { generateId } from '@/utils/ids';
import { createStore } from '@/utils/store';
import { getServerTimeMs } from './serverClock';

const WATCH_RETRY_DELAY_MS = 5 * SECOND_MS;
/** About 10 cm. */
const COORDINATE_DECIMALS = 6;

/** The latest fix, in server time; null while nothing is recorded. */
export const locationFixStore = createStore<LocationFix | null>(null);

/** True while track points cannot be written to the phone's storage. */
export const hasRecordingFailedStore = createStore(false);

function publishFix({ lat, lng, accuracyM, atMs }: LocationFix): void {
  locationFixStore.setValue({
    lat: Number(lat.toFixed(COORDINATE_DECIMALS)),
    lng: Number(lng.toFixed(COORDINATE_DECIMALS)),
    accuracyM: Math.ceil(accuracyM),
    atMs: getServerTimeMs(atMs),
  });
}

/** Keeps `locationFixStore` current until the returned function is called. */
export function watchLocation(provider: LocationProvider): () => void {
  let subscription: Promise<{ remove: () => void } | void> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function removeSubscription(): void {
    clearTimeout(retryTimer);
    void subscription?.then((watch) => watch?.remove());
    subscription = undefined;
  }

  function handleError(): void {
    removeSubscription();
    if (!isStopped) retryTimer = setTimeout(startWatch, WATCH_RETRY_DELAY_MS);
  }

  function startWatch(): void {
    subscription = provider
      .watchPosition((fix) => !isStopped && publishFix(fix), handleError)
      .catch(handleError);
  }

  startWatch();
  return () => {
    isStopped = true;
    removeSubscription();
    locationFixStore.setValue(null);
  };
}

/** Passes a point to `savePoint` every 15 s or 20 m, until the returned function is called. */
export function recordTrack(savePoint: (point: TrackPointCreate) => Promise<unknown>): () => void {
  let lastPoint: LocationFix | null = null;

  function recordDuePoint(): void {
    const fix = locationFixStore.getValue();
    const nowMs = getServerTimeMs();
    if (!fix || !isTrackPointDue(lastPoint, fix, nowMs)) return;
    const { lat, lng, accuracyM } = fix;
    lastPoint = { ...fix, atMs: nowMs };
    savePoint({ id: generateId(), at: toIsoString(nowMs), lat, lng, accuracyM }).then(
      () => hasRecordingFailedStore.setValue(false),
      () => hasRecordingFailedStore.setValue(true),
    );
  }

  // A stationary phone may report fixes less often than points are due.
  const timer = setInterval(recordDuePoint, SECOND_MS);
  const unsubscribe = locationFixStore.subscribe(recordDuePoint);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
