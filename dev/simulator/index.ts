import { MAX_READINGS_PER_REQUEST, MINUTE_MS, SECOND_MS, toEpochMs } from '@headgate/domain';
import { type DemoStation, demoStations, getDemoDeviceKey, nominalOpenings } from '../demo/district';
import { scenarioDefinitions, type ScenarioEffect, type ScenarioName } from '../scenarios';
import type { DemoDistrict } from '../seed/demoDistrict';
import { startDemoCameras } from './camera/demoCameras';
import { createDeviceRequest, runDeviceLoop } from './deviceClient';
import { runGateController } from './gateController';
import { listSampleTimes, simulateReading } from './hydraulics';

const LIVE_INTERVAL_MS = 10 * SECOND_MS;
const FLOOD_RISE_MS = 600 * MINUTE_MS;
const BACKFILL_STEP_MS = 15 * MINUTE_MS;

/**
 * Plays the demo district's loggers, gate controllers and cameras over their protocols until the server shuts down.
 * Resolves when the loggers have backfilled the time since their last reading.
 */
export async function startSimulator(
  demo: DemoDistrict,
  serverUrl: string,
  activeScenarios: ReadonlySet<ScenarioName>,
): Promise<void> {
  const signal = demo.context.shutdownSignal;
  const openings = { ...nominalOpenings };

  function hasStationEffect(stationName: string, effect: ScenarioEffect): boolean {
    return [...activeScenarios].some(
      (name) =>
        scenarioDefinitions[name].stationName === stationName && scenarioDefinitions[name].effect === effect,
    );
  }

  async function startStation(station: DemoStation): Promise<void> {
    const row = demo.stations.get(station.name);
    if (!row) return;
    const request = createDeviceRequest(serverUrl, getDemoDeviceKey(station), signal);
    const hasEffect = (effect: ScenarioEffect): boolean => hasStationEffect(station.name, effect);
    let lastReadingMs = toEpochMs(row.flowAt ?? row.levelAt ?? Date.now());

    /** Like a real logger, first sends what it recorded while it could not reach the server. */
    async function sendReadings(): Promise<void> {
      if (hasEffect('offline')) return;
      const nowMs = Date.now();
      const timesMs = [...listSampleTimes(lastReadingMs, nowMs, BACKFILL_STEP_MS), nowMs].slice(
        0,
        MAX_READINGS_PER_REQUEST,
      );
      const readings = timesMs.map((atMs) =>
        simulateReading(
          station,
          atMs,
          openings,
          hasEffect('alarm') ? Math.max(0, 1 - (nowMs - atMs) / FLOOD_RISE_MS) ** 2 : 0,
        ),
      );
      await request('POST', '/readings', { readings });
      lastReadingMs = Math.max(...timesMs);
    }

    const { gateName } = station;
    const gate = gateName && demo.gates.get(gateName);
    if (gateName && gate) {
      openings[gateName] = gate.openingPct ?? openings[gateName];
      const onMove = (openingPct: number): Promise<void> => {
        openings[gateName] = openingPct;
        return sendReadings();
      };
      void runGateController(
        {
          gateId: gate.id,
          openingPct: openings[gateName],
          request,
          onMove,
          isFaulted: () => hasEffect('fault'),
          isOffline: () => hasEffect('offline'),
        },
        signal,
      );
    }
    // The loop reports a failure.
    await Promise.allSettled([sendReadings()]);
    void runDeviceLoop(signal, LIVE_INTERVAL_MS, sendReadings);
  }

  await Promise.all(demoStations.map(startStation));
  await startDemoCameras(demo, new URL(serverUrl).hostname, (stationName) =>
    hasStationEffect(stationName, 'videoOffline'),
  );
}
