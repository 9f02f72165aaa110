import { expect } from 'vitest';
import { createApiClient } from '../../../test/apiClient';
import { getTestInstant, test } from '../../../test/fixtures';

test('changes reach a stream on another instance as REST resources, and no other district', async ({
  server,
  district,
  lead,
  gate,
}) => {
  const otherDistrict = await server.addDistrict();
  const otherStream = await otherDistrict.lead.openStream(`${otherDistrict.path}/stream`);
  const { url } = await server.startInstance();
  const stream = await createApiClient(() => url, lead.token).openStream(`${district.path}/stream`);

  const command = await lead.post(`/gates/${gate.id}/commands`, { action: 'open' });
  const { history: _history, ...plan } = await lead.post(`${district.path}/dispatch-plans`, {
    gateId: gate.id,
    targetPct: 1,
    startAt: getTestInstant('10:00'),
    endAt: getTestInstant('11:00'),
  });
  await gate.station.sendReading({ levelM: 1.5 });

  const expectedMessages = {
    station: await gate.station.load(),
    gate: await gate.load(),
    gateCommand: command,
    dispatchPlan: plan,
    event: (await district.listEvents())[0],
  };
  for (const [topic, expected] of Object.entries(expectedMessages)) {
    await expect.poll(() => stream.listMessages(topic).at(-1)).toEqual(expected);
    expect(otherStream.listMessages(topic)).toEqual([]);
  }
  expect(otherStream.listMessages('heartbeat')).not.toEqual([]);
});

test('a deleted station is announced by id', async ({ district, lead, station }) => {
  const stream = await lead.openStream(`${district.path}/stream`);
  await district.admin.delete(station.path);
  await expect.poll(() => stream.listMessages('deletion')).toEqual([{ id: station.id }]);
});

test('a lost LISTEN connection closes streams, and new ones work', async ({
  server,
  district,
  lead,
  station,
}) => {
  const stream = await lead.openStream(`${district.path}/stream`);
  await server.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'`,
  );
  await expect.poll(() => stream.isClosed).toBe(true);
  const newStream = await lead.openStream(`${district.path}/stream`);
  await station.sendReading({ levelM: 1 });
  await expect.poll(() => newStream.listMessages('station')).toMatchObject([{ levelM: 1 }]);
});
