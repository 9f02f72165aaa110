import Big from 'big.js';
import { type District, getFeeRate } from '../accounts';
import {
  compareByName,
  doIntervalsOverlap,
  getDateRangeInterval,
  type Interval,
  toEpochMs,
  toLocalMonth,
} from '../common';
import { MAX_READING_AGE_MS } from '../stations';
import { createDayLocator, getPeriodDates, isYearPeriod, listBucketPeriods } from './periods';
import type { MeteredVolume, Usage, UsageQuery } from './schemas';

/** The sum of a station's usage days in one bucket. Whole litres add up exactly. */
export interface BucketTotal {
  volumeLitres: number;
  reverseVolumeLitres: number;
  coveredMs: number;
}

export interface MeteredStation {
  stationId: string;
  name: string;
  billable: boolean;
  archived: boolean;
  /** From the first flow reading to the last; null if there is none. */
  flowInterval: Interval | null;
  /** Time at which the station became level-only or was archived. Its usage ends with that day. */
  meteringEndedAt: string | null;
  /** By bucket period; omits buckets without a flow reading. */
  totals: ReadonlyMap<string, BucketTotal>;
}

type Measurement = Omit<BucketTotal, 'coveredMs'> & { incomplete: boolean };

/** Returns `volumeM3` times `feeRatePerM3` with 2 decimals; a half rounds away from zero. */
export function calculateFee(volumeM3: number, feeRatePerM3: string): string {
  return new Big(volumeM3).times(feeRatePerM3).round(2, Big.roundHalfUp).toFixed(2);
}

function sumFees(fees: readonly (string | null)[]): Big {
  return fees.reduce((total, fee) => total.plus(fee ?? 0), new Big(0));
}

function getPeriodInterval(period: string, timeZone: string): Interval {
  const { from, to } = getPeriodDates(period);
  return getDateRangeInterval(from, to, timeZone);
}

/** Returns the time that readings should cover, including an open gap up to `nowMs` or the end of metering. */
function getExpectedInterval(
  { flowInterval, meteringEndedAt }: MeteredStation,
  timeZone: string,
  nowMs: number,
): Interval | null {
  if (!flowInterval) return null;
  const endMs = toEpochMs(meteringEndedAt ?? nowMs);
  if (endMs - flowInterval.endMs > MAX_READING_AGE_MS) return { ...flowInterval, endMs };
  if (!meteringEndedAt) return flowInterval;
  return { ...flowInterval, endMs: Math.min(flowInterval.endMs, createDayLocator(timeZone)(endMs).endMs) };
}

function measureBucket(
  bucket: Interval,
  expected: Interval | null,
  total: BucketTotal | undefined,
): Measurement {
  const expectedMs = expected
    ? Math.min(bucket.endMs, expected.endMs) - Math.max(bucket.startMs, expected.startMs)
    : 0;
  return {
    volumeLitres: total?.volumeLitres ?? 0,
    reverseVolumeLitres: total?.reverseVolumeLitres ?? 0,
    incomplete: (total?.coveredMs ?? 0) < expectedMs,
  };
}

function sumMeasurements(measurements: readonly Measurement[]): Measurement {
  const total = { volumeLitres: 0, reverseVolumeLitres: 0, incomplete: false };
  for (const { volumeLitres, reverseVolumeLitres, incomplete } of measurements) {
    total.volumeLitres += volumeLitres;
    total.reverseVolumeLitres += reverseVolumeLitres;
    total.incomplete ||= incomplete;
  }
  return total;
}

function toMeteredVolume(measurements: readonly Measurement[]): MeteredVolume {
  const { volumeLitres, reverseVolumeLitres, incomplete } = sumMeasurements(measurements);
  return { volumeM3: volumeLitres / 1000, reverseVolumeM3: reverseVolumeLitres / 1000, incomplete };
}

export function createUsageReport(
  { currency, feeRates, timeZone }: Pick<District, 'currency' | 'feeRates' | 'timeZone'>,
  { period, stationId }: UsageQuery,
  meteredStations: readonly MeteredStation[],
  nowMs: number,
): Usage {
  const isYear = isYearPeriod(period);
  const periodInterval = getPeriodInterval(period, timeZone);
  const buckets = listBucketPeriods(period).map((bucketPeriod) => ({
    period: bucketPeriod,
    ...getPeriodInterval(bucketPeriod, timeZone),
  }));
  const months = (isYear ? buckets : [{ period, ...periodInterval }]).map((month) => ({
    ...month,
    feeRatePerM3: getFeeRate(feeRates, month.period),
  }));

  const rows = meteredStations.flatMap((station) => {
    const expected = getExpectedInterval(station, timeZone, nowMs);
    if (station.meteringEndedAt && !(expected && doIntervalsOverlap(expected, periodInterval))) return [];
    const measurements = buckets.map((bucket) =>
      measureBucket(bucket, expected, station.totals.get(bucket.period)),
    );
    return { ...station, measurements, periodTotal: sumMeasurements(measurements) };
  });
  const sumBucket = (summedRows: typeof rows, index: number): MeteredVolume =>
    toMeteredVolume(summedRows.flatMap(({ measurements }) => measurements[index] ?? []));
  const sumPeriod = (summedRows: typeof rows): MeteredVolume =>
    toMeteredVolume(summedRows.map(({ periodTotal }) => periodTotal));
  const listMonthFees = (billedRows: typeof rows): string[] =>
    months.map(({ feeRatePerM3 }, index) =>
      calculateFee((isYear ? sumBucket(billedRows, index) : sumPeriod(billedRows)).volumeM3, feeRatePerM3),
    );

  const stations = rows.sort(compareByName).map((row) => ({
    ...sumPeriod([row]),
    stationId: row.stationId,
    name: row.name,
    archived: row.archived,
    fee: row.billable ? sumFees(listMonthFees([row])).toFixed(2) : null,
  }));
  const billableRows = rows.filter(({ billable }) => billable);
  const monthFees = listMonthFees(billableRows);
  const totalFee = sumFees(monthFees);
  const latestMonth = months.filter(({ startMs }, index) => index === 0 || startMs <= nowMs).at(-1);
  const firstFlowMs = meteredStations.reduce(
    (earliestMs, { flowInterval }) => Math.min(earliestMs, flowInterval?.startMs ?? Infinity),
    Infinity,
  );
  return {
    period,
    currency,
    feeRatePerM3: getFeeRate(feeRates, latestMonth?.period ?? period),
    totalVolumeM3: sumPeriod(billableRows).volumeM3,
    totalFee: totalFee.toFixed(2),
    roundingAdjustment: totalFee.minus(sumFees(stations.map(({ fee }) => fee))).toFixed(2),
    firstMonth: firstFlowMs === Infinity ? null : toLocalMonth(firstFlowMs, timeZone),
    stations,
    buckets: buckets.map((bucket, index) => ({
      period: bucket.period,
      ...sumBucket(stationId ? rows : billableRows, index),
      ...(isYear && { fee: monthFees[index], feeRatePerM3: months[index]?.feeRatePerM3 }),
    })),
  };
}
