import { MAX_READINGS_PER_REQUEST, MINUTE_MS, toEpochMs, toIsoString } from '@headgate/domain';

/** Returns a reading every `stepMinutes` from `startAt` to `endAt`, both included. `values` may be a function of the index. */
export function createReadings(startAt, endAt, values, stepMinutes = 30) {
  const count = Math.floor((toEpochMs(endAt) - toEpochMs(startAt)) / (stepMinutes * MINUTE_MS)) + 1;
  return Array.from({ length: count }, (_, index) => ({
    at: toIsoString(toEpochMs(startAt) + index * stepMinutes * MINUTE_MS),
    ...(typeof values === 'function' ? values(index) : values),
  }));
}

/** Posts the result of `createReadings` as the station's logger. */
export async function sendReadings(station, startAt, endAt, values, stepMinutes?) {
  const readings = createReadings(startAt, endAt, values, stepMinutes);
  while (readings.length > 0)
    await station.device.post('/device/readings', { readings: readings.splice(0, MAX_READINGS_PER_REQUEST) });
}
