import { formatOutstandingCount } from '@/components/events/eventStatus';
import { useOutstandingCount } from './useEvents';

export function useEventsTabBadge(): string | undefined {
  const count = useOutstandingCount();
  return count > 0 ? `${formatOutstandingCount(count)} new` : undefined;
}
