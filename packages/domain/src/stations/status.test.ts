import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE_MS } from '../common';
import { evaluateStation, sumDeliveredFlow } from './status';

const timeArbitrary = fc.nat(90).map((minutes) => minutes * MINUTE_MS);
const stationArbitrary = fc.record({
  kind: fc.constantFrom('combined', 'flow', 'level'),
  flowM3s: fc.integer({ min: -2, max: 4 }),
  flowAt: fc.option(timeArbitrary),
  flowMax: fc.option(fc.nat(4)),
  levelM: fc.nat(4),
  levelAt: fc.option(timeArbitrary),
  levelMax: fc.option(fc.nat(4)),
});

test('status depends only on values that are at most 30 minutes old', () => {
  fc.assert(
    fc.property(stationArbitrary, timeArbitrary, (station, nowMs) => {
      const freshValues = [
        [station.flowAt, station.flowM3s, station.flowMax],
        [station.levelAt, station.levelM, station.levelMax],
      ].filter(([atMs]) => atMs !== null && nowMs - atMs <= 30 * MINUTE_MS);
      const isExceeded = freshValues.some(([, value, limit]) => limit !== null && value > limit);
      expect(evaluateStation(station, nowMs).status).toBe(
        freshValues.length === 0 ? 'offline' : isExceeded ? 'alarm' : 'online',
      );
    }),
    { seed: 2, numRuns: 2000 },
  );
});

test('the evaluation changes exactly at nextChangeMs', () => {
  fc.assert(
    fc.property(stationArbitrary, timeArbitrary, (station, nowMs) => {
      const evaluation = evaluateStation(station, nowMs);
      expect(evaluateStation(station, (evaluation.nextChangeMs ?? 1e12) - 1)).toEqual(evaluation);
      if (evaluation.nextChangeMs !== null)
        expect(evaluateStation(station, evaluation.nextChangeMs)).not.toEqual(evaluation);
    }),
    { seed: 3, numRuns: 2000 },
  );
});

test('the total flow leaves out stations that are offline, not billable or level-only', () => {
  const station = { kind: 'combined', billable: true, status: 'online', flowM3s: 2 };
  const excludedStations = [{ status: 'offline' }, { billable: false }, { kind: 'level' }].map((values) => ({
    ...station,
    ...values,
  }));
  expect(sumDeliveredFlow(excludedStations)).toBeNull();
  expect(sumDeliveredFlow([...excludedStations, station, { ...station, status: 'alarm' }])).toBe(4);
});
