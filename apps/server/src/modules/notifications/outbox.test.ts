import { startFakePushRelay } from '@headgate/dev/fakes/pushRelay';
import { expect } from 'vitest';
import { test as baseTest, getTestInstant } from '../../../test/fixtures';
import { signIn } from '../../../test/testDistrict';
import { pushOutboxJob } from './outbox';
import { leaseDueDeliveries } from './outboxRepository';

const registerToken = (client, token) => client.put('/me/push-token', { token, platform: 'android' });
const listDeliveredTokens = (relay) => relay.deliveredNotifications.flatMap(({ tokens }) => tokens).sort();

function runOutboxAt(server, time) {
  server.clock.setTime(getTestInstant(time));
  return pushOutboxJob.run(server.context);
}

/** The server sends to `relay`, and the district's lead has registered the token `lead`. */
const test = baseTest.extend({
  relay: async ({}, provide) => {
    const relay = await startFakePushRelay();
    await provide(relay);
    await relay.close();
  },
  environment: ({ relay }, provide) => provide({ PUSH_RELAY_URL: relay.url }),
  district: async ({ server }, provide) => {
    const district = await server.addDistrict();
    await registerToken(district.lead, 'lead');
    await provide(district);
  },
});

test('two instances push an alarm once to each phone, which then does not fetch it as missed', async ({
  server,
  relay,
  lead,
  station,
}) => {
  const secondPhone = await signIn(() => server.url, lead.user.email);
  const phoneWithoutToken = await signIn(() => server.url, lead.user.email);
  await registerToken(secondPhone, 'replaced');
  expect(await registerToken(secondPhone, 'second')).toMatchObject({ relayConfigured: true });
  await server.startInstance();
  await station.sendReading({ levelM: 3.2 });
  await server.advanceTo(getTestInstant('09:10'));

  expect(listDeliveredTokens(relay)).toEqual(['lead', 'second']);
  expect(relay.deliveredNotifications[0]).toMatchObject({
    title: 'Threshold exceeded · East Lateral',
    message: 'Level 3.20 m is above the 3.00 m limit',
  });
  expect((await lead.get('/me/notifications')).items).toEqual([]);
  expect((await phoneWithoutToken.get('/me/notifications')).items).toHaveLength(1);
});

test.for(['down', 'slow', 'error', 'failing'])(
  'relay mode %s blocks no reading or command, and the push follows a restart and recovery',
  async (mode, { server, relay, lead, station, gate }) => {
    relay.setMode(mode);
    await station.sendReading({ levelM: 3.2 });
    server.jobRunner.start();
    await expect.poll(() => relay.requestCount).toBe(1);

    expect(await station.sendReading({ at: getTestInstant('09:00:01'), levelM: 3.3 })).toMatchObject({
      acceptedCount: 1,
    });
    const command = await lead.post(`/gates/${gate.id}/commands`, { action: 'close' });
    expect(await gate.pollCommands()).toMatchObject([{ id: command.id }]);
    expect((await lead.get('/me/notifications')).items).toHaveLength(1);

    await server.restartAt(getTestInstant('09:00:05'));
    expect(listDeliveredTokens(relay)).toEqual([]);
    relay.setMode('up');
    await runOutboxAt(server, '09:00:05');
    expect(listDeliveredTokens(relay)).toEqual(['lead']);
  },
);

test('retries back off, and end 15 minutes after the event', async ({ server, relay, lead, station }) => {
  relay.setMode('failing');
  await station.sendReading({ levelM: 3.2 });
  const requestCounts = [];
  for (const time of ['09:00:00', '09:00:01', '09:00:02', '09:00:03', '09:00:06', '09:15:00', '09:16:00']) {
    await runOutboxAt(server, time);
    requestCounts.push(relay.requestCount);
  }
  expect(requestCounts).toEqual([1, 2, 2, 3, 3, 4, 4]);
  expect((await lead.get('/me/notifications')).items).toHaveLength(1);
});

test('a push leased by an instance that crashed is sent when the lease ends', async ({
  server,
  relay,
  station,
}) => {
  await station.sendReading({ levelM: 3.2 });
  await leaseDueDeliveries(server.context.db, server.clock.now(), Date.parse(getTestInstant('09:00:30')), 1);
  await runOutboxAt(server, '09:00:29');
  expect(relay.requestCount).toBe(0);
  await runOutboxAt(server, '09:00:30');
  expect(listDeliveredTokens(relay)).toEqual(['lead']);
});

test('a pending push is dropped after a sign-out, a toggle, a receipt or a lost membership', async ({
  server,
  relay,
  district,
  station,
}) => {
  const clients = {};
  for (const name of ['secondLead', 'inspector', 'secondInspector', 'viewer']) {
    clients[name] = await district.addUser(name);
    await registerToken(clients[name], name);
  }
  await station.sendReading({ levelM: 3.2 });
  const [event] = await district.listEvents();

  await clients.secondLead.post('/auth/logout');
  await clients.inspector.put('/me/notification-settings', { threshold: false });
  await clients.secondInspector.post('/me/notifications/receipts', { eventIds: [event.id] });
  await server.admin.patch(`/users/${clients.viewer.user.id}`, { districtIds: [] });
  await server.runJobs();
  expect(listDeliveredTokens(relay)).toEqual(['lead']);
});

test('an acknowledged event is not pushed', async ({ server, relay, district, station }) => {
  await station.sendReading({ levelM: 3.2 });
  await server.admin.post(`${district.path}/events/${(await district.listEvents())[0].id}/acknowledge`);
  await server.runJobs();
  expect(relay.requestCount).toBe(0);
});

test('a token moves to the user who registers it, without the previous user’s pending push', async ({
  server,
  relay,
  station,
}) => {
  await station.sendReading({ levelM: 3.2 });
  const other = await server.addDistrict();
  await registerToken(other.lead, 'lead');
  await (await other.addStation({ levelMax: 1 })).sendReading({ levelM: 2 });
  await server.runJobs();
  expect(relay.deliveredNotifications).toMatchObject([{ data: { body: { districtId: other.id } } }]);
});

test('an unregistered token is deleted, and the rest of its batch is not sent again', async ({
  server,
  relay,
  station,
}) => {
  await registerToken(server.admin, 'uninstalled');
  relay.unregisteredTokens.add('uninstalled');
  await station.sendReading({ levelM: 3.2 });
  await server.advanceTo(getTestInstant('09:05'));
  expect(relay.requestCount).toBe(1);
  expect(listDeliveredTokens(relay)).toEqual(['lead']);
  expect(await server.query('SELECT token FROM push_tokens')).toEqual([{ token: 'lead' }]);
});
