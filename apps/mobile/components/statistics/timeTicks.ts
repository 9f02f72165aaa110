import { formatLocalDate, getDateRangeInterval, listDates, resolveLocalDateTime } from '@headgate/domain';
import type { TimeTick } from '@/components/ui/ChartAxes';
import type { DateRange } from '@/components/ui/DateRangeSheet';
import { getFraction } from './linePoints';

/** Labels the centre of every `step`th of the equally wide `periods`, from `firstIndex`. */
export function listPeriodTicks(
  periods: readonly string[],
  pattern: string,
  step = 1,
  firstIndex = 0,
): TimeTick[] {
  return periods.flatMap((period, index) =>
    index % step === firstIndex
      ? { fraction: (index + 0.5) / periods.length, label: formatLocalDate(period, pattern) }
      : [],
  );
}

export function listDateTicks(dates: readonly string[]): TimeTick[] {
  if (dates.length > 4 && dates.length <= 7) return listPeriodTicks(dates, 'EEE');
  const step = Math.ceil(dates.length / 4);
  return listPeriodTicks(dates, 'd MMM', step, Math.floor((step - 1) / 2));
}

/** Labels the hours of a single day, and otherwise days. */
export function listTimeTicks({ from, to }: DateRange, timeZone: string): TimeTick[] {
  if (from !== to) return listDateTicks(listDates(from, to));
  const interval = getDateRangeInterval(from, to, timeZone);
  return ['00:00', '06:00', '12:00', '18:00'].flatMap((time) =>
    resolveLocalDateTime({ date: from, time }, timeZone)
      .slice(0, 1)
      .map((atMs) => ({ fraction: getFraction(atMs, interval), label: time })),
  );
}
