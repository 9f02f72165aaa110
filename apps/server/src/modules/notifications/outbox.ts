import { buildNotificationContent, getPushRetryDelayMs, SECOND_MS } from '@headgate/domain';
import { PUSH_SEND_TIMEOUT_MS, type PushFailure, type PushSender } from '../../adapters/pushSender';
import type { ServerContext } from '../../context';
import type { Job } from '../../jobs/jobRunner';
import * as repository from './outboxRepository';
import { deletePushTokens } from './repository';

const POLL_INTERVAL_MS = 200;
const LEASE_SIZE = 200;
/** The rows of an instance that crashed during an attempt become due again after this time. */
const LEASE_DURATION_MS = PUSH_SEND_TIMEOUT_MS + 10 * SECOND_MS;

async function handleFailures(
  { db, clock, logger }: ServerContext,
  failures: (repository.Delivery & PushFailure)[],
): Promise<void> {
  // An APNs transport error quotes the request URL, which ends with the token.
  const reasons = new Set(failures.map(({ reason, token }) => reason.replaceAll(token, '<token>')));
  logger.warn({ failureCount: failures.length, reasons: [...reasons] }, 'push delivery failed');
  await deletePushTokens(
    db,
    failures.filter(({ isTokenUnregistered }) => isTokenUnregistered).map(({ token }) => token),
  );
  for (const attemptCount of new Set(failures.map((failure) => failure.attemptCount))) {
    await repository.rescheduleDeliveries(
      db,
      failures.filter((failure) => failure.attemptCount === attemptCount).map(({ id }) => id),
      clock.now() + getPushRetryDelayMs(attemptCount),
    );
  }
}

async function sendDeliveries(
  context: ServerContext,
  pushSender: PushSender,
  leasedIds: string[],
): Promise<void> {
  const { db, clock, shutdownSignal } = context;
  const deliveries = await repository.listSendableDeliveries(db, leasedIds, clock.now());
  const sendableIds = deliveries.map(({ id }) => id);
  const obsoleteIds = leasedIds.filter((id) => !sendableIds.includes(id));
  await repository.finishDeliveries(db, obsoleteIds, false);

  const messages = deliveries.map((delivery) => ({
    ...delivery,
    content: buildNotificationContent(delivery.event),
  }));
  const failuresById = new Map(
    (await pushSender.sendMessages(messages, shutdownSignal)).map((failure) => [failure.messageId, failure]),
  );
  const acceptedIds = sendableIds.filter((id) => !failuresById.has(id));
  await repository.finishDeliveries(db, acceptedIds, true);

  const failures = deliveries.flatMap((delivery) => {
    const failure = failuresById.get(delivery.id);
    return failure ? [{ ...delivery, ...failure }] : [];
  });
  if (failures.length > 0) await handleFailures(context, failures);
}

export const pushOutboxJob: Job = {
  name: 'pushOutbox',
  intervalMs: POLL_INTERVAL_MS,
  async run(context) {
    const { db, clock, pushSender, shutdownSignal } = context;
    while (pushSender && !shutdownSignal.aborted) {
      const nowMs = clock.now();
      const leasedIds = await repository.leaseDueDeliveries(db, nowMs, nowMs + LEASE_DURATION_MS, LEASE_SIZE);
      if (leasedIds.length === 0) return;
      await sendDeliveries(context, pushSender, leasedIds);
    }
  },
};
