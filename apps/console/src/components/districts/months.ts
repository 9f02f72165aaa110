import { type FeeRate, formatLocalDate, toLocalMonth } from '@headgate/domain';
import { getServerTimeMs } from '@/services/apiClient';

/** Returns `YYYY-MM` by the server's clock. */
export function getCurrentMonth(timeZone: string): string {
  return toLocalMonth(getServerTimeMs(), timeZone);
}

export function formatMonth(month: string): string {
  return formatLocalDate(`${month}-01`, 'MMMM yyyy');
}

/** Returns the changes in `feeRates` that take effect after `month`, earliest first. */
export function listLaterRates(feeRates: FeeRate[], month: string): (FeeRate & { effectiveMonth: string })[] {
  return feeRates.flatMap(({ effectiveMonth, feeRatePerM3 }) =>
    effectiveMonth !== null && effectiveMonth > month ? { effectiveMonth, feeRatePerM3 } : [],
  );
}
