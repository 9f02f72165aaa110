import { DAY_MS, HOUR_MS, MINUTE_MS, toIsoString } from '@headgate/domain';
import { type DemoGateName, type DemoStation, getLevelLimit, nominalOpenings } from '../demo/district';
import { sampleNoise } from '../demo/noise';

interface SimulatedReading {
  at: string;
  flowM3s?: number | undefined;
  levelM?: number | undefined;
}

const YEAR_MS = 365.25 * DAY_MS;

function roundValue(value: number): number {
  return Math.round(value * 1000) / 1000;
}

/** A reading from the season, the time of day, noise and the openings of the gates that feed the station. */
export function simulateReading(
  station: DemoStation,
  atMs: number,
  openings: Record<DemoGateName, number> = nominalOpenings,
  floodFraction = 0,
): SimulatedReading {
  const seed = Math.round(station.nominalFlowM3s * 100);
  const getGateRatio = (name: DemoGateName | undefined): number =>
    name ? openings[name] / nominalOpenings[name] : 1;
  const flowRatio =
    (1.1 - 0.2 * Math.cos((2 * Math.PI * atMs) / YEAR_MS)) *
    (1 +
      0.06 * Math.sin((2 * Math.PI * atMs) / DAY_MS + seed) +
      0.14 * sampleNoise(atMs / (2.5 * DAY_MS), seed) +
      0.025 * sampleNoise(atMs / (2 * HOUR_MS), seed) +
      0.006 * sampleNoise(atMs / (MINUTE_MS / 3), seed)) *
    getGateRatio(station.gateName) ** 0.6 *
    getGateRatio(station.upstreamGateName) ** (station.gateName ? 0.2 : 0.6);
  const normalLevelM = station.nominalLevelM * (0.3 + 0.7 * flowRatio ** 0.6);
  const floodLevelM = getLevelLimit(station) * (1.03 + 0.04 * flowRatio);
  const levelM = normalLevelM + (floodLevelM - normalLevelM) * floodFraction;
  return {
    at: toIsoString(atMs),
    flowM3s: station.kind === 'level' ? undefined : roundValue(station.nominalFlowM3s * flowRatio),
    levelM: station.kind === 'flow' ? undefined : roundValue(levelM),
  };
}

/** Returns the multiples of `stepMs` in `(afterMs, untilMs]`. */
export function listSampleTimes(afterMs: number, untilMs: number, stepMs: number): number[] {
  const firstIndex = Math.floor(afterMs / stepMs) + 1;
  return Array.from(
    { length: Math.floor(untilMs / stepMs) - firstIndex + 1 },
    (_, index) => (firstIndex + index) * stepMs,
  );
}
