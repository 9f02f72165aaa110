import { expect } from 'vitest';
import { test } from '../../../test/dispatchFixtures';
import { getTestInstant, matchError } from '../../../test/fixtures';

test('a gate moves to another station only without a pending command, and leaves its controller', async ({
  district,
  gate,
  station,
  requestCommand,
  completeCommand,
}) => {
  const requestMove = () => district.admin.request('PATCH', gate.path, { stationId: station.id });
  await requestCommand({ action: 'open' });
  expect(await requestMove()).toMatchObject(matchError(409, 'RESOURCE_IN_USE'));
  await completeCommand();
  expect((await requestMove()).body).toMatchObject({ stationId: station.id, openingPct: null });

  await requestCommand({ action: 'close' });
  expect(await gate.pollCommands()).toEqual([]);
  expect((await station.device.get('/device/commands?timeoutSeconds=0')).items).toHaveLength(1);
});

test('each faulted gate of a station has an event, which only another fault delays', async ({
  district,
  gate,
  requestCommand,
  advanceTo,
}) => {
  const secondGate = await district.addGate({ station: gate.station });
  const deletedGate = await district.addGate({ station: gate.station });
  await gate.reject((await requestCommand({ action: 'open' })).body, 'local mode');
  for (const { report } of [gate, secondGate, deletedGate]) await report('fault', 10);
  await district.admin.delete(deletedGate.path);
  await advanceTo('09:25');
  expect(await district.listEvents('gateFault')).toMatchObject([
    { gateId: gate.id, at: getTestInstant('09:00'), message: expect.stringContaining('local mode') },
    { gateId: gate.id, at: getTestInstant('09:00') },
    { gateId: secondGate.id, at: getTestInstant('09:10') },
  ]);
});
