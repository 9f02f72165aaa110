import { expect } from 'vitest';
import { addEvents } from '../../../test/eventFixtures';
import { getTestInstant, matchError, test } from '../../../test/fixtures';

const ALL_ON = { threshold: true, offline: true, gateFault: true, gateOperated: true, videoOffline: true };

const listMissedTypes = async (client, query = '') =>
  (await client.get(`/me/notifications${query}`)).items.map(({ type }) => type);
const listStreamTypes = (stream) => stream.listMessages('notification').map(({ type }) => type);

test('toggles default to on, belong to one user, and keep the types that an update omits', async ({
  district,
  lead,
}) => {
  const path = '/me/notification-settings';
  expect(await lead.put(path, { ...ALL_ON, offline: false })).toEqual({ ...ALL_ON, offline: false });
  await lead.put(path, { gateFault: false });
  expect(await lead.get(path)).toEqual({ ...ALL_ON, offline: false, gateFault: false });
  expect(await district.admin.get(path)).toEqual(ALL_ON);
});

test('invalid settings and tokens are refused', async ({ lead }) => {
  for (const [path, body] of [
    ['notification-settings', { threshold: 'no' }],
    ['notification-settings', { flood: true }],
    ['push-token', { token: 'a', platform: 'web' }],
    ...['', 'a\0', 'a'.repeat(2001)].map((token) => ['push-token', { token, platform: 'ios' }]),
  ]) {
    expect(await lead.request('PUT', `/me/${path}`, body)).toMatchObject(
      matchError(400, 'VALIDATION_FAILED'),
    );
  }
  expect(await lead.put('/me/push-token', { token: 'a', platform: 'ios' })).toMatchObject({
    relayConfigured: false,
  });
});

test('with a toggle off nothing is delivered, also after it is turned on again', async ({
  server,
  district,
  lead,
  station,
}) => {
  await lead.put('/me/notification-settings', { threshold: false });
  const stream = await lead.openStream(`${district.path}/stream`);
  await station.sendReading({ levelM: 3.2 });
  await lead.put('/me/notification-settings', ALL_ON);
  await addEvents(server, station, [{ type: 'offline' }]);
  await expect.poll(() => listStreamTypes(stream)).toEqual(['offline']);
  expect(await listMissedTypes(lead)).toEqual(['offline']);
});

test('a lead is notified of the failure of their own command, but not of the command', async ({
  district,
  lead,
  gate,
}) => {
  const secondLead = await district.addUser('secondLead');
  const stream = await lead.openStream(`${district.path}/stream`);
  await gate.reject(await lead.post(`/gates/${gate.id}/commands`, { action: 'open' }), 'motor overload');
  await expect.poll(() => listStreamTypes(stream)).toEqual(['gateFault']);
  expect(await listMissedTypes(lead)).toEqual(['gateFault']);
  expect(await listMissedTypes(secondLead)).toEqual(['gateFault', 'gateOperated']);
});

test('a stream carries the notifications of its user’s other districts, and of no foreign one', async ({
  server,
  district,
  station,
}) => {
  const other = await server.addDistrict();
  const member = await district.addUser('viewer', { districtIds: [district.id, other.id] });
  const [memberStream, adminStream, foreignStream] = await Promise.all(
    [member, server.admin, other.lead].map((client) => client.openStream(`${other.path}/stream`)),
  );
  await server.admin.put('/me/notification-settings', { threshold: false });
  await member.put('/me/notification-settings', { gateFault: false });
  await addEvents(server, station, [{ type: 'threshold' }, { type: 'gateFault' }]);
  await addEvents(server, await other.addStation(), [{ type: 'offline' }]);

  await expect.poll(() => listStreamTypes(memberStream)).toEqual(['threshold', 'offline']);
  await expect.poll(() => listStreamTypes(adminStream)).toEqual(['gateFault', 'offline']);
  await expect.poll(() => listStreamTypes(foreignStream)).toEqual(['offline']);
  expect(memberStream.listMessages('notification')[0]).toEqual((await district.listEvents())[0]);
  expect(await listMissedTypes(other.lead)).toEqual(['offline']);
});

test('missed notifications end with an acknowledgement, a toggle, a lost membership or 7 days', async ({
  server,
  district,
  lead,
  station,
}) => {
  await addEvents(server, station, [
    { type: 'threshold' },
    { type: 'offline' },
    { type: 'gateFault', at: getTestInstant('09:05') },
  ]);
  expect(await listMissedTypes(lead, `?from=${getTestInstant('09:05')}`)).toEqual(['gateFault']);

  await server.admin.post(`${district.path}/events/${(await district.listEvents())[0].id}/acknowledge`);
  expect(await listMissedTypes(lead)).toEqual(['gateFault', 'offline']);
  await lead.put('/me/notification-settings', { offline: false });
  expect(await listMissedTypes(lead)).toEqual(['gateFault']);
  await server.admin.patch(`/users/${lead.user.id}`, { districtIds: [] });
  expect(await listMissedTypes(lead)).toEqual([]);

  server.clock.setTime('2027-07-20T09:01:00Z');
  await server.runJobs();
  expect(await listMissedTypes(server.admin)).toEqual(['gateFault']);
  expect(await district.listEvents()).toHaveLength(3);
});
