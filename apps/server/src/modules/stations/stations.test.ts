import { expect } from 'vitest';
import { getTestInstant, matchError, test } from '../../../test/fixtures';

test('a name is stored as literal text, and zero is a value', async ({ district }) => {
  const values = { name: `<b>Weir</b> & "Co"'); --`, lat: 0, lng: 0, levelMax: 0 };
  expect(await (await district.addStation(values)).load()).toMatchObject({
    ...values,
    billable: true,
    flowMax: null,
    hasDeviceKey: true,
  });
});

test.for([
  { lat: 91 },
  { lng: '12' },
  { name: ' ' },
  { name: 'x'.repeat(121) },
  { name: 'a\0b' },
  { kind: 'pump' },
  { lat: null },
])('an update with %o names the field and changes nothing', async (change, { district, station }) => {
  const previous = await station.load();
  const response = await district.admin.request('PATCH', station.path, { flowMax: 1, ...change });
  expect(response).toMatchObject(matchError(400, 'VALIDATION_FAILED'));
  expect(Object.keys(response.body.details.fields)).toEqual(Object.keys(change));
  expect(await station.load()).toEqual(previous);
});

test('a new device key replaces the previous one', async ({ district, station }) => {
  await district.admin.post(`${station.path}/device-key`);
  expect(await station.device.request('POST', '/device/readings', { readings: [] })).toMatchObject(
    matchError(401, 'UNAUTHENTICATED'),
  );
});

test('deletion archives the station and its gates and keeps its history', async ({
  server,
  district,
  lead,
  station,
}) => {
  await district.addGate({ station });
  await station.sendReading({ levelM: 3.5 });
  expect((await district.admin.request('DELETE', station.path)).status).toBe(204);
  await server.advanceTo(getTestInstant('10:00'));
  expect((await lead.get(`${district.path}/stations`)).items).toEqual([]);
  expect((await lead.get(`${district.path}/gates`)).items).toEqual([]);
  expect((await station.device.request('POST', '/device/readings', { readings: [] })).status).toBe(401);
  expect(await district.listEvents()).toMatchObject([{ type: 'threshold', stationName: station.name }]);
  expect((await lead.get(`${district.path}/readings?stationId=${station.id}`)).items).toHaveLength(1);
});

test('deletion is refused while a command is pending or a plan is unfinished', async ({
  server,
  district,
  lead,
  gate,
}) => {
  async function expectRefusal(cause) {
    for (const path of [gate.path, gate.station.path]) {
      expect(await district.admin.request('DELETE', path)).toMatchObject(
        matchError(409, 'RESOURCE_IN_USE', { cause }),
      );
    }
  }
  const command = await lead.post(`/gates/${gate.id}/commands`, { action: 'close' });
  await expectRefusal('pendingCommand');
  await gate.acknowledge(command, 'idle', 0);
  await lead.post(`${district.path}/dispatch-plans`, {
    gateId: gate.id,
    targetPct: 40,
    startAt: getTestInstant('09:10'),
    endAt: getTestInstant('09:20'),
  });
  await expectRefusal('activePlan');
  await server.advanceTo(getTestInstant('09:15'));
  await expectRefusal('activePlan');
  await server.advanceTo(getTestInstant('09:20'));
  expect((await district.admin.request('DELETE', gate.path)).status).toBe(204);
  expect((await lead.request('POST', `/gates/${gate.id}/commands`, { action: 'open' })).status).toBe(404);
});
