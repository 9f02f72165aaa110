import { addLocalDays, type EventQuery, type EventType } from '@headgate/domain';
import type { DateRange } from '@/components/ui/DateRangeSheet';

export interface HistoryFilter {
  /** Fixed dates, or a number of days that end today. */
  period: DateRange | number;
  type: EventType | null;
}

/** `outstanding` selects the events behind the tab's indicator, whatever their date. */
export type EventFilter = HistoryFilter | 'outstanding';

export const defaultHistoryFilter: HistoryFilter = { period: 7, type: null };

export function resolvePeriod(period: HistoryFilter['period'], today: string): DateRange {
  return typeof period === 'number' ? { from: addLocalDays(today, 1 - period), to: today } : period;
}

export function toEventQuery(filter: EventFilter, today: string): Partial<EventQuery> {
  if (filter === 'outstanding') return { onlyOutstanding: true };
  const { from, to } = resolvePeriod(filter.period, today);
  // A preset has no end date, so that it includes an event that arrives just after midnight.
  return { from, to: typeof filter.period === 'number' ? undefined : to, type: filter.type ?? undefined };
}
