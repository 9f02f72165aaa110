import { describe, expect } from 'vitest';
import { test } from '../../../test/dispatchFixtures';
import { getTestInstant } from '../../../test/fixtures';

const CLOSE_AT_END = { endAction: 'close' };

describe('execution', () => {
  test('two instances send one set at the start and one close at the end', async ({
    server,
    district,
    plans,
    advanceTo,
    completeCommand,
    listSent,
  }) => {
    await server.startInstance();
    const plan = await plans.create('10:00', '11:00', CLOSE_AT_END);
    await advanceTo('09:59:59');
    expect(await listSent()).toEqual([]);
    await advanceTo('10:00');
    expect((await plans.load(plan)).startOutcome).toBe('pending');
    await completeCommand();
    await advanceTo('11:00');
    await completeCommand();
    await advanceTo('11:30');

    expect(await listSent()).toEqual([40, 'close']);
    const { history, ...finished } = await plans.load(plan);
    expect(finished).toMatchObject({
      status: 'finished',
      startOutcome: 'done',
      endOutcome: 'done',
      overriddenAt: null,
    });
    expect(history.map(({ change }) => change.type)).toEqual([
      'created',
      'commandSent',
      'commandSettled',
      'commandSent',
      'commandSettled',
    ]);
    expect(await district.listEvents()).toMatchObject(
      [1, 2].map(() => ({ type: 'gateOperated', planId: plan.id })),
    );
  });

  test('by default the gate stays as it is, and a restart repeats nothing', async ({
    plans,
    advanceTo,
    restartAt,
    completeCommand,
    listSent,
  }) => {
    const plan = await plans.create('09:00', '09:30');
    await advanceTo('09:00');
    await completeCommand();
    await restartAt('09:01');
    await advanceTo('09:40');
    expect(await listSent()).toEqual([40]);
    expect((await plans.load(plan)).endOutcome).toBeNull();
  });

  test('an edited plan runs with its new values only', async ({ plans, advanceTo, listSent }) => {
    await plans.requestUpdate(await plans.create('09:10', '11:00'), {
      startAt: getTestInstant('09:30'),
      targetPct: 70,
    });
    await advanceTo('09:29');
    expect(await listSent()).toEqual([]);
    await advanceTo('09:30');
    expect(await listSent()).toEqual([70]);
  });

  test('an action waits for a pending command that was sent before it was saved', async ({
    plans,
    advanceTo,
    requestCommand,
    completeCommand,
    listSent,
  }) => {
    await requestCommand({ action: 'open' });
    const plan = await plans.create('08:58', '10:00');
    await advanceTo('09:00:30');
    expect(await listSent()).toEqual(['open']);
    await completeCommand();
    await advanceTo('09:00:31');
    expect(await listSent()).toEqual(['open', 40]);
    expect((await plans.load(plan)).overriddenAt).toBeNull();
  });

  test('back-to-back plans go straight to the next target', async ({
    district,
    plans,
    advanceTo,
    completeCommand,
    listSent,
  }) => {
    const first = await plans.create('09:00', '09:30', CLOSE_AT_END);
    await plans.create('09:30', '10:00', { targetPct: 70 });
    await advanceTo('09:00');
    await completeCommand();
    await advanceTo('09:30');
    await completeCommand();
    await advanceTo('09:40');
    expect(await listSent()).toEqual([40, 70]);
    expect((await plans.load(first)).endOutcome).toBe('skipped');
    expect(await district.listEvents('gateFault')).toEqual([]);
  });

  test('if the next start is not sent, the close is', async ({
    server,
    plans,
    advanceTo,
    restartAt,
    completeCommand,
    listSent,
  }) => {
    await plans.create('09:00', '09:30', CLOSE_AT_END);
    const second = await plans.create('09:30', '09:35', { targetPct: 70 });
    await advanceTo('09:00');
    await completeCommand();
    await restartAt('09:35');
    await server.runJobs();
    expect(await listSent()).toEqual([40, 'close']);
    expect((await plans.load(second)).startOutcome).toBe('missed');
  });
});

describe('downtime', () => {
  test.for([
    ['11:10', 'pending'],
    ['11:15:00', 'pending'],
    ['11:15:01', 'missed'],
  ])(
    'a close due at 11:00 after a restart at %s is %s',
    async (
      [restartTime, expectedOutcome],
      { server, plans, advanceTo, restartAt, completeCommand, listSent },
    ) => {
      const plan = await plans.create('10:00', '11:00', CLOSE_AT_END);
      await advanceTo('10:00');
      await completeCommand();
      await restartAt(restartTime);
      await server.runJobs();
      expect((await plans.load(plan)).endOutcome).toBe(expectedOutcome);
      expect(await listSent()).toEqual(expectedOutcome === 'missed' ? [40] : [40, 'close']);
    },
  );

  test('downtime over the whole plan misses both actions, with an event each', async ({
    district,
    plans,
    advanceTo,
    restartAt,
    listSent,
  }) => {
    const plan = await plans.create('10:00', '11:00', CLOSE_AT_END);
    await restartAt('11:30');
    await advanceTo('11:45');
    expect(await listSent()).toEqual([]);
    expect(await plans.load(plan)).toMatchObject({ startOutcome: 'missed', endOutcome: 'missed' });
    expect(await district.listEvents('gateFault')).toMatchObject([
      {
        planId: plan.id,
        message: 'A plan did not set East Lateral Gate to 40%: it could not be sent in time',
      },
      { planId: plan.id, message: 'A plan did not close East Lateral Gate: it could not be sent in time' },
    ]);
  });

  test('a late close does not reverse a newer manual command', async ({
    district,
    plans,
    advanceTo,
    restartAt,
    requestCommand,
    completeCommand,
    listSent,
  }) => {
    const plan = await plans.create('10:00', '11:00', CLOSE_AT_END);
    await advanceTo('10:00');
    await completeCommand();
    await restartAt('11:10');
    await requestCommand({ action: 'set', targetPct: 80 });
    await completeCommand();
    await advanceTo('11:30');
    expect(await listSent()).toEqual([40, 80]);
    expect((await plans.load(plan)).endOutcome).toBe('skipped');
    expect(await district.listEvents('gateFault')).toEqual([]);
  });
});

describe('failures', () => {
  test('an action on a gate in fault fails without a command', async ({
    district,
    gate,
    plans,
    advanceTo,
    listSent,
  }) => {
    await gate.report('fault', 10);
    const plan = await plans.create('09:01', '10:00');
    await advanceTo('09:01');
    await gate.report('idle', 10);
    await advanceTo('09:05');
    expect(await listSent()).toEqual([]);
    expect((await plans.load(plan)).startOutcome).toBe('failed');
    expect(await district.listEvents('gateFault')).toMatchObject([{ planId: null }, { planId: plan.id }]);
  });

  test.for(['failed', 'timeout'])(
    'a command that ends as %s shows on the plan and is not retried',
    async (outcome, { district, gate, plans, advanceTo, listSent }) => {
      const plan = await plans.create('09:00', '10:00');
      await advanceTo('09:00');
      if (outcome === 'failed') await gate.reject((await gate.pollCommands())[0], 'local mode');
      await advanceTo('09:30');
      expect(await listSent()).toEqual([40]);
      expect((await plans.load(plan)).startOutcome).toBe(outcome);
      expect(await district.listEvents('gateFault')).toMatchObject([{ planId: plan.id }]);
    },
  );

  test('an unreached target shows on the plan', async ({ gate, plans, advanceTo }) => {
    const plan = await plans.create('09:00', '10:00');
    await advanceTo('09:00');
    await gate.acknowledge((await gate.pollCommands())[0], 'moving', 0);
    await gate.report('idle', 12);
    expect(await plans.load(plan)).toMatchObject({
      startOutcome: 'done',
      travelError: 'East Lateral Gate stopped at 12% instead of 40%',
    });
  });
});
