import { eventTypeLabels, isEventOutstanding } from '@headgate/domain';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { EventCard } from '@/components/events/EventCard';
import { EventLinks } from '@/components/events/EventLinks';
import { outstandingBadge } from '@/components/events/eventStatus';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { OfflineBar } from '@/components/ui/OfflineBar';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { useDistrict, usePermission } from '@/contexts/SessionContext';
import { useAcknowledgeEvents, useEvent } from '@/hooks/useEvents';
import type { StackRouteProps } from '@/navigation/types';
import { playOutcomeHaptic } from '@/utils/haptics';

function AcknowledgeAction({ eventId }: { eventId: string }): ReactNode {
  const { mutate, isPending, error } = useAcknowledgeEvents();
  if (!usePermission('event:acknowledge')) {
    return (
      <Text variant="caption" isCentered>
        Not acknowledged yet. A lead, an inspector or an administrator can acknowledge it.
      </Text>
    );
  }
  return (
    <>
      <ErrorNotice error={error} />
      <Button
        label="Acknowledge"
        icon={Check}
        isLoading={isPending}
        onPress={() => mutate([eventId], { onSettled: (events) => playOutcomeHaptic(events !== undefined) })}
      />
    </>
  );
}

export function EventDetailScreen({ route }: StackRouteProps<'EventDetail'>): ReactNode {
  const query = useEvent(route.params.eventId);
  const event = query.data;
  return (
    <StackScreen
      title={event ? eventTypeLabels[event.type] : 'Event'}
      subtitle={useDistrict().name}
      actions={event && isEventOutstanding(event) && <Badge {...outstandingBadge} />}
      footer={event?.acknowledgedAt === null && <AcknowledgeAction key={event.id} eventId={event.id} />}
    >
      <ScrollBody>
        <OfflineBar query={query} />
        <QueryView query={query} skeletonHeights={[144, 130, 62]}>
          {(loadedEvent) => (
            <>
              <EventCard event={loadedEvent} />
              <EventLinks event={loadedEvent} />
            </>
          )}
        </QueryView>
      </ScrollBody>
    </StackScreen>
  );
}
