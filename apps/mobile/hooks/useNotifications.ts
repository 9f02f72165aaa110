import { eventSchema } from '@headgate/domain';
import { useEffect } from 'react';
import type { PushGateway } from '@/adapters/push';
import { useAdapters } from '@/contexts/AdaptersContext';
import { useSession } from '@/contexts/SessionContext';
import { isLiveStore } from '@/services/connection';
import { type StreamMessage, subscribeToStream } from '@/services/eventStream';
import { claimRelayedEvent, deliverEvents, deliverMissedEvents } from '@/services/notificationDelivery';
import { deleteNotificationLog, ensureNotificationLog } from '@/services/notificationLog';
import { pendingTargetStore, refreshPermission, registerDevice } from '@/services/pushState';
import { useStore } from '@/utils/store';
import { useIsAppActive } from './useIsAppActive';

/** Notifies `userId` until the returned function is called. Whatever fails is repeated at the next connect. */
function startDelivery(gateway: PushGateway, userId: string): () => void {
  async function handleMessage({ topic, data }: StreamMessage): Promise<void> {
    if (topic !== 'notification' && topic !== 'event') return;
    const event = eventSchema.parse(data);
    if (event.acknowledgedAt) await gateway.dismissNotification(event.id);
    else if (topic === 'notification') await deliverEvents(gateway, userId, [event]);
  }

  void ensureNotificationLog(userId);
  gateway.setForegroundFilter((eventId) => claimRelayedEvent(userId, eventId));
  const unsubscribeFromStream = subscribeToStream(
    (message) => void Promise.allSettled([handleMessage(message)]),
  );
  const unsubscribeFromConnection = isLiveStore.subscribe(() => {
    if (isLiveStore.getValue())
      void Promise.allSettled([registerDevice(gateway), deliverMissedEvents(gateway, userId)]);
  });
  return () => {
    unsubscribeFromStream();
    unsubscribeFromConnection();
  };
}

/** Connects the push gateway to the session. It must be mounted also while nobody is signed in. */
export function useNotifications(): void {
  const { pushGateway } = useAdapters();
  const { session, selectDistrict } = useSession();
  const userId = session?.profile.id;
  const isPickingDistrict = session?.districtId === null;
  const target = useStore(pendingTargetStore);
  const isAppActive = useIsAppActive();

  useEffect(() => pushGateway.onOpen(pendingTargetStore.setValue), [pushGateway]);
  useEffect(() => {
    if (target && isPickingDistrict) selectDistrict(target.districtId);
  }, [target, isPickingDistrict, selectDistrict]);
  // The user may return from the system settings.
  useEffect(() => void refreshPermission(pushGateway), [pushGateway, isAppActive]);
  useEffect(() => {
    if (userId) return startDelivery(pushGateway, userId);
    // After a sign-out without a connection the server still holds the token, so the phone invalidates it.
    void Promise.all([deleteNotificationLog(), pushGateway.unregister()]);
    return undefined;
  }, [pushGateway, userId]);
}
