import {
  formatCount,
  formatDayTime,
  type Instant,
  isOrderOpen,
  isOrderOverdue,
  type OrderStatus,
  type WorkOrder,
} from '@headgate/domain';
import type { BadgeProps } from '@/components/ui/Badge';
import type { QueueEntry } from '@/services/queueEntries';

export const orderBadges: Record<OrderStatus, BadgeProps> = {
  assigned: { label: 'Assigned', tone: 'warning' },
  accepted: { label: 'Accepted', tone: 'primary' },
  submitted: { label: 'Submitted', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

/** Formats `today 17:00` or `Tue 13 Jul 17:00`, for use inside a line. */
export function formatInlineDayTime(instant: Instant, nowMs: number, timeZone: string): string {
  return formatDayTime(instant, nowMs, timeZone).replace(/^(Today|Tomorrow|Yesterday)/, (day) =>
    day.toLowerCase(),
  );
}

/** Formats the due time of an open order, or the time at which a closed one ended. */
export function describeOrderTime(order: WorkOrder, nowMs: number, timeZone: string): string {
  const time = formatInlineDayTime(order.submittedAt ?? order.cancelledAt ?? order.dueAt, nowMs, timeZone);
  if (!isOrderOpen(order)) return time;
  return `${isOrderOverdue(order, nowMs) ? 'overdue since' : 'due'} ${time}`;
}

/** Formats `1 check-in and 34 track points`; returns an empty string without entries. */
export function describeEntries(entries: readonly QueueEntry[]): string {
  const checkInCount = entries.filter(({ type }) => type === 'checkIn').length;
  const pointCount = entries.reduce(
    (sum, entry) => sum + (entry.type === 'track' ? entry.points.length : 0),
    0,
  );
  return [
    checkInCount && formatCount(checkInCount, 'check-in'),
    pointCount && formatCount(pointCount, 'track point'),
  ]
    .filter(Boolean)
    .join(' and ');
}
