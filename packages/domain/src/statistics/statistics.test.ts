import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addFeeRate, getFeeRate } from '../accounts';
import { MINUTE_MS } from '../common';
import { addPeriods, createDayLocator, listBucketPeriods } from './periods';
import { calculateFee, createUsageReport } from './usage';
import { getVolumeIncrements, integrateFlow } from './volume';

const district = {
  currency: 'USD',
  timeZone: 'UTC',
  feeRates: [
    { effectiveMonth: null, feeRatePerM3: '0.03' },
    { effectiveMonth: '2027-02', feeRatePerM3: '0.012345' },
  ],
};

function createReport(period, litresByStation) {
  const stations = litresByStation.map((litres, index) => ({
    stationId: String(index),
    name: `Turnout ${index}`,
    billable: true,
    flowInterval: null,
    archived: false,
    meteringEndedAt: null,
    totals: new Map(
      litres.map((volumeLitres, bucketIndex) => [
        listBucketPeriods(period)[bucketIndex],
        { volumeLitres, reverseVolumeLitres: 0, coveredMs: 0 },
      ]),
    ),
  }));
  return createUsageReport(district, { period }, stations, Date.parse('2028-01-01'));
}

const sumScaled = (values, scale) => values.reduce((total, value) => total + Math.round(value * scale), 0);

test.each([
  [1234.5, '0.03', '37.04'],
  [12_000, '0.10', '1200.00'],
  [100.5, '0.01', '1.01'],
  [-1234.5, '0.03', '-37.04'],
  [-0.001, '0.03', '0.00'],
])('%d m³ at %s costs %s', (volumeM3, rate, expectedFee) => {
  expect(calculateFee(volumeM3, rate)).toBe(expectedFee);
});

test("the total fee prices the total volume, and the rounding line reconciles the stations' fees", () => {
  expect(createReport('2027-01', [[1_234_500], [1_234_500]])).toMatchObject({
    stations: [{ fee: '37.04' }, { fee: '37.04' }],
    totalFee: '74.07',
    roundingAdjustment: '-0.01',
  });
});

test('days sum to the month and months to the year', () => {
  const dayLitres = fc.array(fc.integer({ min: -1e8, max: 1e9 }), { maxLength: 28 });
  fc.assert(
    fc.property(fc.array(fc.tuple(dayLitres, dayLitres, dayLitres), { maxLength: 4 }), (stations) => {
      const months = ['2027-01', '2027-02', '2027-03'].map((month, index) =>
        createReport(
          month,
          stations.map((station) => station[index]),
        ),
      );
      const year = createReport(
        '2027',
        stations.map((station) => station.map((days) => sumScaled(days, 1))),
      );
      for (const report of [...months, year]) {
        expect(
          sumScaled(
            report.buckets.map(({ volumeM3 }) => volumeM3),
            1000,
          ),
        ).toBe(sumScaled([report.totalVolumeM3], 1000));
        expect(sumScaled([...report.stations.map(({ fee }) => fee), report.roundingAdjustment], 100)).toBe(
          sumScaled([report.totalFee], 100),
        );
      }
      expect(year.buckets.slice(0, 3)).toMatchObject(
        months.map((month) => ({ volumeM3: month.totalVolumeM3, fee: month.totalFee })),
      );
      expect(
        sumScaled(
          months.map(({ totalFee }) => totalFee),
          100,
        ),
      ).toBe(sumScaled([year.totalFee], 100));
    }),
    { seed: 5, numRuns: 40 },
  );
});

test('volume increments in any order add up to exactly the volume of all readings', () => {
  const locateDay = createDayLocator('America/Los_Angeles');
  const sampleArbitrary = fc.record({
    atMs: fc
      .integer({ min: -90 * MINUTE_MS, max: 90 * MINUTE_MS })
      .map((offsetMs) => Date.parse('2026-11-02T00:00-08:00') + offsetMs),
    flowM3s: fc.double({ min: -5000, max: 5000, noNaN: true }),
  });
  const sortByTime = (samples) => samples.toSorted((first, second) => first.atMs - second.atMs);
  fc.assert(
    fc.property(fc.uniqueArray(sampleArbitrary, { selector: ({ atMs }) => atMs }), (samples) => {
      const increments = samples.flatMap((sample, index) =>
        getVolumeIncrements(sortByTime(samples.slice(0, index)), [sample], locateDay),
      );
      for (const day of integrateFlow(sortByTime(samples), locateDay)) {
        const dayIncrements = increments.filter(({ date }) => date === day.date);
        for (const key of ['volumeNl', 'reverseVolumeNl', 'coveredMs'])
          expect(
            dayIncrements.map((increment) => increment[key]).reduce((total, value) => total + value),
          ).toBe(day[key]);
      }
    }),
    { seed: 5 },
  );
});

test.each([
  ['America/Santiago', '2027-09-05T04:00Z', '2027-09-05'],
  ['America/Santiago', '2027-04-04T03:30Z', '2027-04-03'],
  ['America/St_Johns', '2010-11-07T03:00Z', '2010-11-07'],
])('in %s, where clocks change at midnight, %s belongs to %s', (timeZone, instant, expectedDate) => {
  const { date, startMs, endMs } = createDayLocator(timeZone)(Date.parse(instant));
  expect(date).toBe(expectedDate);
  expect(Date.parse(instant)).toSatisfy((atMs) => atMs >= startMs && atMs < endMs);
});

test('a new fee rate applies to its month and changes no earlier month', () => {
  const changeArbitrary = fc.tuple(fc.integer({ min: 0, max: 11 }), fc.constantFrom('0.03', '0.10', '0'));
  const months = listBucketPeriods('2027');
  fc.assert(
    fc.property(fc.array(changeArbitrary), (changes) => {
      let rates = district.feeRates;
      for (const [monthIndex, rate] of changes) {
        const earlierMonths = [addPeriods('2027-01', -1), ...months.slice(0, monthIndex)];
        const expectedRates = earlierMonths.map((month) => getFeeRate(rates, month));
        rates = addFeeRate(rates, months[monthIndex], rate);
        expect([...earlierMonths, months[monthIndex]].map((month) => getFeeRate(rates, month))).toEqual([
          ...expectedRates,
          rate,
        ]);
      }
    }),
    { seed: 5 },
  );
});
