import {
  buildNotificationContent,
  type DistrictEvent,
  formatCount,
  HOUR_MS,
  isAlarmType,
  type NotificationContent,
  toEpochMs,
  toIsoString,
} from '@headgate/domain';
import type { Adapters } from '@/adapters';
import type { PushGateway } from '@/adapters/push';
import { groupBy } from '@/utils/collections';
import { getApiHeaders, setApiSession } from './apiClient';
import { fetchMissedEvents, sendReceipts } from './notificationApi';
import { updateNotificationLog } from './notificationLog';
import { hasRelayStore } from './pushState';
import { getServerTimeMs } from './serverClock';
import { loadSession } from './sessionStorage';

/** Beyond this many at once, a summary per district counts the remaining events. */
const MAX_BATCH_NOTIFICATION_COUNT = 5;
/** Successive catch-ups overlap by this much, which covers late commits and the relay's retries. */
const CATCH_UP_OVERLAP_MS = HOUR_MS;

/** `events` are newest first. Alarms take precedence, and the most important notification comes last. */
function buildBatchContents(events: readonly DistrictEvent[]): NotificationContent[] {
  const contents = [
    ...events.filter(({ type }) => isAlarmType(type)),
    ...events.filter(({ type }) => !isAlarmType(type)),
  ].map(buildNotificationContent);
  if (contents.length <= MAX_BATCH_NOTIFICATION_COUNT) return contents.reverse();
  const remaining = contents.splice(MAX_BATCH_NOTIFICATION_COUNT - 1);
  const summaries = [...groupBy(remaining, ({ target }) => target.districtId)].map(
    ([districtId, group]): NotificationContent => ({
      id: `summary:${group[0]?.id}`,
      title: formatCount(group.length, 'more event'),
      body: 'Open Events to see what else happened.',
      channelId: group.some(({ channelId }) => channelId === 'alarms') ? 'alarms' : 'operations',
      target: { districtId },
    }),
  );
  return [...summaries, ...contents.reverse()];
}

/** Raises notifications for those of `events` that this phone has not handled yet. */
export async function deliverEvents(
  gateway: PushGateway,
  userId: string,
  events: readonly DistrictEvent[],
): Promise<void> {
  const isSignedIn = await updateNotificationLog(userId, async ({ eventTimesMs }) => {
    const newEvents = events.filter(({ id }) => !(id in eventTimesMs));
    if ((await gateway.getPermission()) === 'granted') {
      for (const content of buildBatchContents(newEvents)) await gateway.presentNotification(content);
    }
    for (const { id, at } of newEvents) eventTimesMs[id] = toEpochMs(at);
    return true;
  });
  // Includes the events that were handled before, whose receipts may have been lost.
  if (isSignedIn && hasRelayStore.getValue() !== false) await sendReceipts(events.map(({ id }) => id));
}

/** Resolves to true if a relayed push is the first notification of its event on this phone. */
export async function claimRelayedEvent(userId: string, eventId: string): Promise<boolean> {
  const isClaimed = await updateNotificationLog(userId, ({ eventTimesMs }) => {
    if (eventId in eventTimesMs) return false;
    eventTimesMs[eventId] = getServerTimeMs();
    return true;
  });
  return isClaimed ?? false;
}

export async function deliverMissedEvents(gateway: PushGateway, userId: string): Promise<void> {
  const fromMs = await updateNotificationLog(userId, (log) => log.fromMs);
  if (fromMs === null) return;
  const requestStartMs = Date.now();
  const events = await fetchMissedEvents(toIsoString(fromMs));
  // Converted after the response, which has corrected the clock offset.
  const nextFromMs = getServerTimeMs(requestStartMs) - CATCH_UP_OVERLAP_MS;
  await deliverEvents(gateway, userId, events);
  await updateNotificationLog(userId, (log) => {
    // Entries are pruned one catch-up late, because a concurrent one may still return events from `fromMs`.
    log.eventTimesMs = Object.fromEntries(
      Object.entries(log.eventTimesMs).filter(([, timeMs]) => timeMs >= fromMs),
    );
    log.fromMs = Math.max(log.fromMs, nextFromMs);
  });
}

/** Body of the periodic background task, which may run without the app being mounted. */
export async function deliverInBackground({
  tokenStore,
  pushGateway,
}: Pick<Adapters, 'tokenStore' | 'pushGateway'>): Promise<void> {
  const session = await loadSession(tokenStore);
  if (!session) return;
  // The app ends a revoked session at its next start, where it can tell the user.
  if (!getApiHeaders().Authorization) setApiSession({ ...session, onUnauthenticated: () => undefined });
  await deliverMissedEvents(pushGateway, session.profile.id);
}
