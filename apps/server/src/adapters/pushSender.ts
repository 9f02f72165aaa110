import { addAbortListener } from 'node:events';
import { unescape } from 'node:querystring';
import { type NotificationContent, pushPlatforms, type PushToken, SECOND_MS } from '@headgate/domain';
import * as z from 'zod';
import { describeError } from '../errors';

export const PUSH_SEND_TIMEOUT_MS = 20 * SECOND_MS;
/** Default of gorush's `core.max_notification`. */
const MAX_NOTIFICATIONS_PER_REQUEST = 100;
/** `ios.bundleIdentifier` in apps/mobile/app.json. */
const IOS_BUNDLE_ID = 'org.headgate.app';
/** The errors of APNs and FCM for a token whose app is no longer installed. */
const UNREGISTERED_ERROR_PATTERN = /Unregistered|NotRegistered|Requested entity was not found/i;

interface PushMessage extends PushToken {
  id: string;
  content: NotificationContent;
}

export interface PushFailure {
  messageId: string;
  reason: string;
  /** The token will never work again. */
  isTokenUnregistered: boolean;
}

export interface PushSender {
  /** Resolves within `PUSH_SEND_TIMEOUT_MS` to the failures; every other message was accepted. */
  sendMessages: (messages: readonly PushMessage[], signal: AbortSignal) => Promise<PushFailure[]>;
}

const relayResponseSchema = z.object({
  counts: z.number().optional(),
  logs: z
    .array(z.object({ notif_id: z.string(), type: z.string(), error: z.string().default('') }))
    .nullish(),
});

/** One token per notification: gorush masks the tokens in its failure log, so `notif_id` identifies them. */
function toRelayNotification({ id, token, platform, content }: PushMessage): object {
  const { title, body, channelId, target } = content;
  const notification = { notif_id: id, tokens: [token], title, message: body, priority: 'high' };
  // expo-notifications reads custom data from `body`.
  if (platform === 'ios') {
    return {
      ...notification,
      platform: 1,
      topic: IOS_BUNDLE_ID,
      push_type: 'alert',
      collapse_id: content.id,
      sound: 'default',
      data: { body: target },
    };
  }
  // A `topic` would make gorush broadcast an Android notification to that FCM topic.
  return {
    ...notification,
    platform: 2,
    // The system reads `android` while the app is in the background; expo-notifications reads `data` otherwise.
    android: { priority: 'high', notification: { tag: content.id, channel_id: channelId } },
    data: { body: target, tag: content.id, channelId },
  };
}

interface RelayEndpoint {
  url: string;
  headers: Record<string, string>;
}

/** `fetch` rejects a URL with credentials, and quotes them in its error, so they move to a header. */
function parseEndpoint(url: string): RelayEndpoint {
  const { origin, pathname, search, username, password } = new URL(url);
  const credentials = Buffer.from(unescape(`${username}:${password}`)).toString('base64');
  return {
    url: origin + pathname + search,
    headers: {
      'content-type': 'application/json',
      ...(username && { authorization: `Basic ${credentials}` }),
    },
  };
}

async function postBatch(
  { url, headers }: RelayEndpoint,
  batch: PushMessage[],
  signal: AbortSignal,
): Promise<PushFailure[]> {
  const response = await fetch(url, {
    method: 'POST',
    headers,
    body: JSON.stringify({ notifications: batch.map(toRelayNotification) }),
    redirect: 'error',
    signal,
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`the relay responded with status ${response.status}`);
  // gorush responds with 200 also when deliveries fail, and drops a disabled platform without a log entry.
  const { counts, logs } = relayResponseSchema.parse(JSON.parse(text));
  if (counts === 0) throw new Error(`platform ${batch[0]?.platform} is not enabled on the relay`);
  return (logs ?? [])
    .filter(({ type }) => type === 'failed-push')
    .map(({ notif_id: messageId, error }) => ({
      messageId,
      reason: error,
      isTokenUnregistered: UNREGISTERED_ERROR_PATTERN.test(error),
    }));
}

/** A batch has one platform, so that the response's `counts` reveals a disabled one. */
function splitIntoBatches(messages: readonly PushMessage[]): PushMessage[][] {
  const batches: PushMessage[][] = [];
  for (const platform of pushPlatforms) {
    const remaining = messages.filter((message) => message.platform === platform);
    while (remaining.length > 0) batches.push(remaining.splice(0, MAX_NOTIFICATIONS_PER_REQUEST));
  }
  return batches;
}

/** Posts to a relay that implements gorush's `POST /api/push`; `url` is that endpoint, if there is one. */
export function createRelayPushSender(
  url: string | undefined,
  timeoutMs = PUSH_SEND_TIMEOUT_MS,
): PushSender | undefined {
  if (url === undefined) return undefined;
  const endpoint = parseEndpoint(url);
  return {
    async sendMessages(messages, signal) {
      const controller = new AbortController();
      const timer = setTimeout(
        () => controller.abort(new Error(`no response in ${timeoutMs} ms`)),
        timeoutMs,
      );
      const abortListener = addAbortListener(signal, () => controller.abort());
      const failures = await Promise.all(
        splitIntoBatches(messages).map((batch) =>
          postBatch(endpoint, batch, controller.signal).catch((error: unknown) => {
            // `fetch` wraps the socket's error.
            const reason = describeError((error instanceof Error && error.cause) || error);
            return batch.map(({ id }) => ({ messageId: id, reason, isTokenUnregistered: false }));
          }),
        ),
      );
      clearTimeout(timer);
      abortListener[Symbol.dispose]();
      return failures.flat();
    },
  };
}
