import { formatLocalDate, toLocalDate } from '@headgate/domain';
import { getServerTimeMs } from '@/services/apiClient';

/** Returns `YYYY-MM` by the server's clock. */
export function getCurrentMonth(timeZone: string): string {
  return toLocalDate(getServerTimeMs(), timeZone).slice(0, 7);
}

export function formatMonth(month: string): string {
  return formatLocalDate(`${month}-01`, 'MMMM yyyy');
}
