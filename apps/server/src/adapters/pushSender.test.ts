import { startFakePushRelay } from '@headgate/dev/fakes/pushRelay';
import { buildNotificationContent } from '@headgate/domain';
import { afterEach, beforeEach, expect, test } from 'vitest';
import appManifest from '../../../mobile/app.json';
import { createRelayPushSender } from './pushSender';

const event = {
  id: 'event',
  districtId: 'district',
  type: 'gateFault',
  stationName: 'Weir',
  message: 'Jammed',
};
const target = { districtId: 'district', eventId: 'event' };
let relay;

beforeEach(async () => void (relay = await startFakePushRelay()));
afterEach(() => relay.close());

function sendMessages(
  platforms,
  { url = relay.url, timeoutMs = undefined, content = buildNotificationContent(event) } = {},
) {
  return createRelayPushSender(url, timeoutMs).sendMessages(
    platforms.map((platform, index) => ({ id: `id${index}`, token: `token${index}`, platform, content })),
    new AbortController().signal,
  );
}

test('each platform gets its own gorush fields, and Android gets no topic', async () => {
  expect(await sendMessages(['ios', 'android'])).toEqual([]);
  const [ios, android] = relay.deliveredNotifications.sort(
    (first, second) => first.platform - second.platform,
  );
  const sharedFields = { title: 'Gate fault · Weir', message: 'Jammed', data: { body: target } };
  expect(ios).toMatchObject({
    ...sharedFields,
    notif_id: 'id0',
    tokens: ['token0'],
    topic: appManifest.expo.ios.bundleIdentifier,
    collapse_id: 'event',
  });
  expect(android).toMatchObject({
    ...sharedFields,
    tokens: ['token1'],
    android: { notification: { tag: 'event', channel_id: 'alarms' } },
  });
  expect(android).not.toHaveProperty('topic');
});

test('250 messages take three requests, and a failure is matched by notif_id', async () => {
  relay.unregisteredTokens.add('token170');
  expect(await sendMessages(Array(250).fill('android'))).toEqual([
    { messageId: 'id170', reason: 'Unregistered', isTokenUnregistered: true },
  ]);
  expect(relay.requestCount).toBe(3);
  expect(relay.deliveredNotifications).toHaveLength(249);
});

test('a platform that the relay drops without a log entry is a failure', async () => {
  relay.setMode('iosDisabled');
  expect(await sendMessages(['android', 'ios'])).toMatchObject([
    { messageId: 'id1', reason: 'platform ios is not enabled on the relay' },
  ]);
});

test('credentials in the URL are sent as basic authentication', async () => {
  expect(await sendMessages(['ios'], { url: relay.url.replace('//', '//headgate:p%40ss@') })).toEqual([]);
  expect(relay.lastAuthorization).toBe(`Basic ${btoa('headgate:p@ss')}`);
});

test('a relay that never responds is a failure after the timeout', async () => {
  relay.setMode('slow');
  expect(await sendMessages(['ios'], { timeoutMs: 20 })).toEqual([
    { messageId: 'id0', reason: 'no response in 20 ms', isTokenUnregistered: false },
  ]);
});

test('the longest name and message fit the 4 KB payload limit without a split character', async () => {
  const content = buildNotificationContent({
    ...event,
    stationName: '渠'.repeat(120),
    message: '🌊'.repeat(2000),
  });
  await sendMessages(['ios'], { content });
  expect(Buffer.byteLength(JSON.stringify(relay.deliveredNotifications))).toBeLessThan(4096);
  expect(relay.deliveredNotifications[0].message).toMatch(/^🌊+…$/u);
});
