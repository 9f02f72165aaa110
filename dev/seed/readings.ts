import { DAY_MS, getDayStartMs, HOUR_MS, MAX_READINGS_PER_REQUEST, MINUTE_MS } from '@headgate/domain';
import { ingestReadings } from '@headgate/server/modules/readings/service';
import { DEMO_TIME_ZONE, type DemoStation, demoStations } from '../demo/district';
import { scenarioDefinitions } from '../scenarios';
import { listSampleTimes, simulateReading } from '../simulator/hydraulics';
import type { DemoDistrict } from './demoDistrict';

const DENSE_HISTORY_MS = 90 * DAY_MS;

/** The simulator sends the remaining readings, except for a station that starts offline. */
function getHistoryEndAgeMs({ name }: DemoStation): number {
  return name === scenarioDefinitions.drainOffline.stationName ? 40 * MINUTE_MS : 10 * HOUR_MS;
}

/** Past incidents as hours before now: [station, start, end]. */
type Incident = [string, number, number];
const outages: Incident[] = [
  ['Orchard Turnout', 82, 71],
  ['Highline Flume', 900, 870],
];
const floods: Incident[] = [
  ['West Lateral', 125, 123],
  ['Mill Check', 52, 51],
  ['Cottonwood Weir', 20, 19],
];

async function seedStationReadings(demo: DemoDistrict, station: DemoStation, nowMs: number): Promise<void> {
  const stationId = demo.stations.get(station.name)?.id;
  if (!stationId) return;
  const isDuring = (incidents: Incident[], atMs: number): boolean =>
    incidents.some(
      ([name, startHours, endHours]) =>
        name === station.name && atMs >= nowMs - startHours * HOUR_MS && atMs < nowMs - endHours * HOUR_MS,
    );
  const startMs = getDayStartMs(`${new Date(nowMs).getFullYear() - 1}-01-01`, DEMO_TIME_ZONE);
  const timesMs = [
    ...listSampleTimes(startMs - 1, nowMs - DENSE_HISTORY_MS, 30 * MINUTE_MS),
    ...listSampleTimes(nowMs - DENSE_HISTORY_MS, nowMs - getHistoryEndAgeMs(station), 15 * MINUTE_MS),
  ].filter((atMs) => !isDuring(outages, atMs));

  // A batch arrives at the time of its last reading, and ends at a flood, so that the flood raises its event.
  let batch: unknown[] = [];
  for (const [index, atMs] of timesMs.entries()) {
    const isFlooded = isDuring(floods, atMs);
    batch.push(simulateReading(station, atMs, undefined, Number(isFlooded)));
    if (!isFlooded && batch.length < MAX_READINGS_PER_REQUEST && index < timesMs.length - 1) continue;
    await ingestReadings(demo.getContextAt(atMs), stationId, batch);
    batch = [];
  }
}

/** Creates every station's readings since 1 January of last year. */
export async function seedReadings(demo: DemoDistrict): Promise<void> {
  const nowMs = demo.context.clock.now();
  await Promise.all(demoStations.map((station) => seedStationReadings(demo, station, nowMs)));
}
