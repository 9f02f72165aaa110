import fc from 'fast-check';
import { getReadout, listGapRanges, reduceSeries } from '@/components/statistics/linePoints';
import { resolveRangeChoice, resolveSeriesChoice, stepRangeChoice } from '@/components/statistics/selection';
import { listTimeTicks } from '@/components/statistics/timeTicks';
import { describeIncompleteBuckets, formatExactVolume } from '@/components/statistics/usageText';
import { createChartAxis } from '@/utils/chartAxis';

test('a reduced series keeps its extremes, joins no points across a gap, and has a bounded size', () => {
  const pointArbitrary = fc.record({
    stepSeconds: fc.constantFrom(60, 60, 60, 900, 1800, 1801),
    value: fc.integer(),
  });
  fc.assert(
    fc.property(fc.array(pointArbitrary, { minLength: 1, maxLength: 300, size: 'max' }), (rows) => {
      let timestamp = 0;
      const timestamps = rows.map(({ stepSeconds }) => (timestamp += stepSeconds));
      const values = rows.map(({ value }) => value);
      const points = reduceSeries(
        { resolution: 'raw', timestamps, values },
        { startMs: 0, endMs: timestamp * 1000 + 1 },
        10,
      );
      expect(points.map(({ value }) => value)).toEqual(
        expect.arrayContaining([Math.min(...values), Math.max(...values)]),
      );
      expect(points.length).toBeLessThanOrEqual(4 * 10);
      const rowIndexes = points.map(({ fraction }) => timestamps.indexOf(Math.round(fraction * timestamp)));
      const gapRanges = listGapRanges(points);
      for (let index = 1; index < points.length; index++) {
        const steps = rows.slice(rowIndexes[index - 1] + 1, rowIndexes[index] + 1);
        expect(gapRanges.some(({ startIndex, endIndex }) => startIndex < index && index <= endIndex)).toBe(
          steps.some(({ stepSeconds }) => stepSeconds > 1800),
        );
      }
    }),
    { seed: 5 },
  );
});

test('the readout snaps to a reading and has no value for a series in a gap', () => {
  const seriesList = [
    { resolution: 'raw', timestamps: [0, 900, 7200], values: [1, 2, 3] },
    { resolution: 'hour', timestamps: [0, 3600], values: [0, 5] },
    { resolution: 'raw', timestamps: [], values: [] },
  ];
  expect(getReadout(seriesList, 800_000)).toEqual({ atMs: 900_000, values: [2, 0, null] });
  expect(getReadout(seriesList, 9_000_000)).toEqual({ atMs: 7_200_000, values: [3, null, null] });
});

test('an axis covers its values with distinct labels', () => {
  const valueArbitrary = fc.integer({ min: -5_000_000, max: 6_000_000 }).map((value) => value / 1000);
  fc.assert(
    fc.property(valueArbitrary, valueArbitrary, (first, second) => {
      const [low, high] = [Math.min(first, second), Math.max(first, second)];
      const { min, max, ticks, fractionDigits } = createChartAxis(low, high, 4);
      expect(min).toBeLessThanOrEqual(low + 1e-9);
      expect(max).toBeGreaterThanOrEqual(high - 1e-9);
      expect(new Set(ticks.map((tick) => tick.toFixed(fractionDigits))).size).toBe(ticks.length);
    }),
    { seed: 5 },
  );
});

test('the hour labels of a 23-hour day follow the clock', () => {
  expect(listTimeTicks({ from: '2027-03-14', to: '2027-03-14' }, 'America/Boise')[2]).toEqual({
    label: '12:00',
    fraction: 11 / 23,
  });
});

test('a range steps by its own length and stops at today', () => {
  const choice = { kind: 'custom', dayCount: 10, lastDate: '2027-07-10' };
  const step = (direction) =>
    resolveRangeChoice(stepRangeChoice(choice, direction, '2027-07-13'), '2027-07-13');
  expect(step(-1)).toEqual({ from: '2027-06-21', to: '2027-06-30' });
  expect(step(1)).toEqual({ from: '2027-07-04', to: '2027-07-13' });
});

test.each([
  [{}, 'flow', ['flume', 'weir']],
  [{ stationIds: ['gauge'] }, 'level', ['gauge']],
  [{ stationIds: ['weir', 'flume'], metric: 'level' }, 'level', ['weir']],
  [{ stationIds: ['deleted'] }, 'flow', ['flume', 'weir']],
  [{ stationIds: [] }, 'flow', []],
])('the choice %j shows %s of %j', (choice, expectedMetric, expectedIds) => {
  const stations = [
    { id: 'new', kind: 'combined', lastReadingAt: null },
    { id: 'gauge', kind: 'level', lastReadingAt: '2027-07-13T09:00Z' },
    { id: 'flume', kind: 'flow', lastReadingAt: '2027-07-13T09:00Z' },
    { id: 'weir', kind: 'combined', lastReadingAt: '2027-07-13T09:00Z' },
  ];
  expect(resolveSeriesChoice(choice, stations)).toMatchObject({
    metric: expectedMetric,
    selectedStations: expectedIds.map((id) => ({ id })),
  });
});

test('an exact volume drops only trailing decimal zeros', () => {
  expect([0, 1000, 1234.5, -0.025].map(formatExactVolume)).toEqual([
    '0 m³',
    '1,000 m³',
    '1,234.5 m³',
    '-0.025 m³',
  ]);
});

test.each([
  ['2027-06', ['18'], '18 June is'],
  ['2027-06', ['01', '02', '18'], '1, 2 and 18 June are'],
  ['2027-06', ['01', '02', '03', '04', '05'], '5 days are'],
  ['2027', ['05', '06'], 'May and June are'],
])('the incomplete buckets of %s, %j, are named', (period, suffixes, expectedSubject) => {
  const buckets = suffixes.map((suffix) => ({ period: `${period}-${suffix}`, incomplete: true }));
  expect(describeIncompleteBuckets({ period, buckets })).toBe(
    `${expectedSubject} incomplete: readings are missing.`,
  );
});
