import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { createApiClient } from '../../../test/apiClient';
import { test as baseTest } from '../../../test/dispatchFixtures';
import { getTestInstant, matchError } from '../../../test/fixtures';

const test = baseTest.extend({
  sendCommand: ({ lead, gate }, provide) =>
    provide((action, targetPct) => lead.post(`/gates/${gate.id}/commands`, { action, targetPct })),
});

describe('sending', () => {
  test('a command is pending until acknowledged, and the gate shows only reported values', async ({
    district,
    lead,
    gate,
    sendCommand,
  }) => {
    const command = await sendCommand('set', 40);
    expect(command).toMatchObject({ status: 'pending', userId: lead.user.id, targetPct: 40, ackAt: null });
    expect(await gate.load()).toMatchObject({ openingPct: null, lastCommandId: command.id });
    expect(await gate.pollCommands()).toEqual([
      {
        id: command.id,
        gateId: gate.id,
        action: 'set',
        targetPct: 40,
        expiresAt: getTestInstant('09:01'),
        expiresInSeconds: 60,
      },
    ]);

    await gate.acknowledge(command, 'moving', 10);
    expect((await lead.get(`/gate-commands/${command.id}`)).status).toBe('done');
    expect(await gate.load()).toMatchObject({ openingPct: 10, state: 'moving' });
    expect(await gate.pollCommands()).toEqual([]);
    expect(await district.listEvents()).toMatchObject([
      { type: 'gateOperated', message: 'Day Lead asked to set East Lateral Gate to 40%' },
    ]);
    expect((await sendCommand('stop')).status).toBe('pending');
  });

  test('a waiting poll on another instance receives the command', async ({ server, gate, sendCommand }) => {
    const { url } = await server.startInstance();
    const poll = createApiClient(() => url, gate.station.device.token).get(
      '/device/commands?timeoutSeconds=30',
    );
    await expect.poll(async () => (await gate.load()).controllerSeenAt).not.toBeNull();
    const { id } = await sendCommand('open');
    let result;
    poll.then((page) => (result = page));
    await expect.poll(() => result).toMatchObject({ items: [{ id }] });
  });

  test('a waiting poll whose key was replaced receives no command', async ({
    server,
    district,
    gate,
    sendCommand,
  }) => {
    const poll = gate.pollCommands(30);
    await expect.poll(async () => (await gate.load()).controllerSeenAt).not.toBeNull();
    await district.admin.post(`${gate.station.path}/device-key`);
    await sendCommand('open');
    // A shutdown ends the poll with the commands that it may receive.
    await server.restartAt(server.clock.now());
    expect(await poll).toEqual([]);
  });

  test.for([
    { action: 'set' },
    { action: 'set', targetPct: 40.5 },
    { action: 'set', targetPct: 101 },
    { action: 'set', targetPct: -1 },
    { action: 'set', targetPct: '40' },
    { action: 'open', targetPct: 40 },
    { action: 'lift' },
  ])('%o is refused', async (body, { gate, requestCommand }) => {
    expect(await requestCommand(body)).toMatchObject(matchError(400, 'VALIDATION_FAILED'));
    expect(await gate.listCommands()).toEqual([]);
  });

  test('50 concurrent commands leave one pending', async ({ district, requestCommand }) => {
    const responses = await Promise.all(
      Array.from({ length: 50 }, (_, targetPct) => requestCommand({ action: 'set', targetPct })),
    );
    expect(responses.filter(({ status }) => status === 201)).toHaveLength(1);
    expect(responses.filter(({ body }) => body.code === 'COMMAND_PENDING')).toHaveLength(49);
    expect(await district.listEvents()).toHaveLength(1);
  });

  test('a repeated id returns the same command and never moves the gate again', async ({
    gate,
    requestCommand,
  }) => {
    const body = { id: randomUUID(), action: 'close' };
    expect((await requestCommand(body)).status).toBe(201);
    await gate.acknowledge(body, 'idle', 0);
    expect(await requestCommand(body)).toMatchObject({ status: 200, body: { id: body.id, status: 'done' } });
    expect(await requestCommand({ ...body, action: 'open' })).toMatchObject(matchError(409, 'ID_CONFLICT'));
    expect(await gate.pollCommands()).toEqual([]);
  });

  test('a request that arrives after validUntil is refused', async ({ gate, requestCommand }) => {
    expect(await requestCommand({ action: 'open', validUntil: getTestInstant('08:59:59') })).toMatchObject(
      matchError(409, 'COMMAND_EXPIRED'),
    );
    expect(await gate.listCommands()).toEqual([]);
  });

  test('a device key reaches only the gates of its station', async ({ district, gate, sendCommand }) => {
    const { device } = await district.addStation({ name: 'Other' });
    const command = await sendCommand('open');
    expect(await device.get('/device/commands?timeoutSeconds=0')).toEqual({ items: [] });
    expect(
      (await device.request('POST', `/device/commands/${command.id}/ack`, { ok: false, error: 'x' })).status,
    ).toBe(404);
    expect(
      (await device.request('PUT', `/device/gates/${gate.id}`, { state: 'idle', openingPct: 1 })).status,
    ).toBe(404);
  });
});

describe('failure and timeout', () => {
  test('an error reply fails the command with one event', async ({ district, gate, sendCommand }) => {
    const command = await sendCommand('open');
    expect(await gate.reject(command, 'local mode')).toMatchObject({ status: 'failed', error: 'local mode' });
    await gate.acknowledge(command, 'idle', 100);
    expect(await gate.load()).toMatchObject({ openingPct: null, lastCommand: { status: 'failed' } });
    expect(await district.listEvents('gateFault')).toMatchObject([
      { message: 'The command to open East Lateral Gate failed: local mode' },
    ]);
  });

  test('an expired command is not delivered, even before the expiry job runs', async ({
    server,
    gate,
    sendCommand,
  }) => {
    await sendCommand('open');
    server.clock.setTime(getTestInstant('09:01:01'));
    expect(await gate.pollCommands()).toEqual([]);
    expect(await gate.listCommands()).toMatchObject([{ status: 'timeout' }]);
  });

  test('a late acknowledgement updates the gate once and leaves the timeout', async ({
    server,
    district,
    gate,
    sendCommand,
  }) => {
    const command = await sendCommand('set', 40);
    server.clock.setTime(getTestInstant('09:01:01'));
    expect((await gate.acknowledge(command, 'idle', 40)).status).toBe('timeout');
    await gate.acknowledge(command, 'idle', 90);
    await server.runJobs();
    expect((await gate.load()).openingPct).toBe(40);
    expect(await district.listEvents('gateFault')).toMatchObject([
      { message: expect.stringContaining('The gate may have moved') },
    ]);
  });

  test('a restart at 20 s still times out at 60 s and accepts the next command', async ({
    server,
    district,
    gate,
    sendCommand,
  }) => {
    await sendCommand('open');
    await server.restartAt(getTestInstant('09:00:20'));
    expect(await gate.pollCommands()).toMatchObject([{ expiresInSeconds: 40 }]);
    await server.advanceTo(getTestInstant('09:01'));
    expect(await district.listEvents('gateFault')).toHaveLength(1);
    await sendCommand('close');
    await server.advanceTo(getTestInstant('09:02'));
    expect(await district.listEvents('gateFault')).toHaveLength(2);
  });

  test('commands are allowed in fault, and only a position report clears it', async ({
    district,
    gate,
    sendCommand,
  }) => {
    await gate.report('fault', 30, 'motor overload');
    await gate.report('fault', 30);
    await gate.acknowledge(await sendCommand('close'), 'idle', 0);
    expect(await gate.load()).toMatchObject({
      state: 'fault',
      openingPct: 0,
      faultMessage: 'motor overload',
    });
    await gate.report('idle', 0);
    expect(await gate.load()).toMatchObject({ state: 'idle', faultMessage: null });
    expect(await district.listEvents('gateFault')).toMatchObject([
      { message: 'East Lateral Gate reported: motor overload' },
    ]);
  });
});

describe('travel', () => {
  test('idle within 2 percentage points of the target is a success', async ({
    server,
    district,
    gate,
    sendCommand,
  }) => {
    await gate.acknowledge(await sendCommand('set', 40), 'moving', 80);
    await gate.report('idle', 42);
    await server.advanceTo(getTestInstant('09:20'));
    expect(await district.listEvents('gateFault')).toEqual([]);
  });

  test('idle away from the target is one fault, shown until the target is reached', async ({
    server,
    district,
    gate,
    sendCommand,
  }) => {
    await gate.acknowledge(await sendCommand('close'), 'moving', 80);
    await gate.report('idle', 70);
    await gate.report('idle', 70);
    await server.advanceTo(getTestInstant('09:20'));
    const message = 'East Lateral Gate stopped at 70% instead of 0%';
    expect(await district.listEvents('gateFault')).toMatchObject([{ message }]);
    expect((await gate.load()).travelError).toBe(message);
    await gate.report('idle', 0);
    expect((await gate.load()).travelError).toBeNull();
  });

  test('silence for 15 minutes is one fault', async ({ server, district, gate, sendCommand }) => {
    await gate.acknowledge(await sendCommand('close'), 'moving', 80);
    await server.advanceTo(getTestInstant('09:40'));
    expect(await district.listEvents('gateFault')).toMatchObject([{ at: getTestInstant('09:15') }]);
  });

  test('a newer command replaces the monitored target', async ({ server, district, gate, sendCommand }) => {
    await gate.acknowledge(await sendCommand('close'), 'moving', 80);
    const stopCommand = await sendCommand('stop');
    await gate.report('idle', 70);
    await gate.acknowledge(stopCommand, 'idle', 70);
    await server.advanceTo(getTestInstant('09:20'));
    expect(await district.listEvents('gateFault')).toEqual([]);
  });

  test.for([
    ['idle', 0, []],
    ['idle', 70, ['East Lateral Gate stopped at 70% instead of 0%']],
    ['moving', 70, ['East Lateral Gate did not report reaching 0% within 15 minutes']],
  ])(
    'a refused command does not replace the target of a gate that is %s at %d',
    async ([state, openingPct, expectedMessages], { server, district, gate, sendCommand }) => {
      await gate.acknowledge(await sendCommand('close'), 'moving', 80);
      const command = await sendCommand('open');
      await gate.report(state, openingPct);
      await gate.reject(command, 'busy');
      await server.advanceTo(getTestInstant('09:20'));
      expect((await district.listEvents('gateFault')).map(({ message }) => message)).toEqual([
        'The command to open East Lateral Gate failed: busy',
        ...expectedMessages,
      ]);
    },
  );

  test('a newer command that times out ends the monitoring, also if it is refused late', async ({
    server,
    district,
    gate,
    sendCommand,
  }) => {
    await gate.acknowledge(await sendCommand('close'), 'moving', 80);
    const command = await sendCommand('open');
    await gate.report('idle', 70);
    server.clock.setTime(getTestInstant('09:01'));
    await gate.reject(command, 'busy');
    await server.advanceTo(getTestInstant('09:20'));
    expect(await district.listEvents('gateFault')).toMatchObject([
      { message: expect.stringContaining('No reply') },
    ]);
    expect(await server.query('SELECT travel_deadline_at FROM gates')).toEqual([
      { travel_deadline_at: null },
    ]);
  });
});
