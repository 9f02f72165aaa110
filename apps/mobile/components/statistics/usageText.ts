import {
  formatCount,
  formatLocalDate,
  formatNumber,
  isYearPeriod,
  type MeteredVolume,
  type Usage,
} from '@headgate/domain';
import type { RowNote } from './FigureTable';

const MAX_NAMED_PERIODS = 4;

export function formatMoney(amount: string | null | undefined): string {
  return formatNumber(amount ? Number(amount) : null);
}

/** Formats `2027`, `June 2027` or `Fri 18 Jun`. */
export function formatPeriod(period: string): string {
  if (isYearPeriod(period)) return period;
  return formatLocalDate(period, period.length === 7 ? 'MMMM yyyy' : 'EEE d MMM');
}

/** Formats a volume with every stored decimal that is not zero. */
export function formatExactVolume(volumeM3: number): string {
  return `${formatNumber(volumeM3, 3).replace(/\.?0{1,3}$/, '')} m³`;
}

/** Formats `At 0.01 USD per m³`, followed by each change within a year: `, 0.02 from June`. */
export function describeRates({ buckets, currency, feeRatePerM3 }: Usage): string {
  const changes = buckets
    .filter((bucket, index) => index > 0 && bucket.feeRatePerM3 !== buckets[index - 1]?.feeRatePerM3)
    .map((bucket) => `, ${bucket.feeRatePerM3} from ${formatLocalDate(bucket.period, 'MMMM')}`);
  return `At ${buckets[0]?.feeRatePerM3 ?? feeRatePerM3} ${currency} per m³${changes.join('')}`;
}

export function describeFeeCalculation({
  period,
  currency,
  feeRatePerM3,
  totalVolumeM3,
  totalFee,
}: Usage): string {
  return isYearPeriod(period)
    ? 'A year’s fee is the sum of its months’ fees.'
    : `${formatExactVolume(totalVolumeM3)} × ${feeRatePerM3} ${currency} = ${formatMoney(totalFee)} ${currency}.`;
}

/** Names the days or months that lack readings; null if there are none. */
export function describeIncompleteBuckets({ period, buckets }: Usage): string | null {
  const isYear = isYearPeriod(period);
  const names = buckets
    .filter(({ incomplete }) => incomplete)
    .map((bucket) => formatLocalDate(bucket.period, isYear ? 'MMMM' : 'd'));
  if (names.length === 0) return null;
  const subject =
    names.length > MAX_NAMED_PERIODS
      ? formatCount(names.length, isYear ? 'month' : 'day')
      : names.join(', ').replace(/, (?=\w+$)/, ' and ') + (isYear ? '' : formatLocalDate(period, ' MMMM'));
  return `${subject} ${names.length === 1 ? 'is' : 'are'} incomplete: readings are missing.`;
}

export function getVolumeNote(volume: MeteredVolume & { archived?: boolean }): RowNote {
  const flags = [
    volume.incomplete && 'Incomplete',
    volume.reverseVolumeM3 > 0 && 'Reverse flow',
    volume.archived && 'Deleted',
  ];
  return { text: flags.filter(Boolean).join(' · '), tone: volume.incomplete ? 'warning' : undefined };
}
