import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { test } from '../../../test/dispatchFixtures';
import { getTestInstant, matchError } from '../../../test/fixtures';

describe('overlap', () => {
  test('touching plans are accepted; an edit into the next one names it', async ({ plans }) => {
    const first = await plans.create('10:00', '10:30');
    const second = await plans.create('10:30', '11:00');
    expect(await plans.requestUpdate(first, { endAt: getTestInstant('10:45') })).toMatchObject(
      matchError(409, 'PLAN_OVERLAP', {
        conflictingPlans: [{ id: second.id, status: 'planned', issuedByName: 'Day Lead' }],
      }),
    );
    expect(await plans.load(first)).toEqual(first);
  });

  test('cancelled plans, other gates and the edited plan do not conflict', async ({ district, plans }) => {
    await plans.requestCancel(await plans.create('10:00', '11:00'));
    const otherGate = await district.addGate({ name: 'West Gate' });
    await plans.create('10:00', '11:00', { gateId: otherGate.id });
    const plan = await plans.create('10:00', '11:00');
    expect(await plans.requestUpdate(plan, { gateId: otherGate.id })).toMatchObject(
      matchError(409, 'PLAN_OVERLAP'),
    );
    expect((await plans.requestUpdate(plan, { endAt: getTestInstant('11:30') })).status).toBe(200);
  });

  test('50 concurrent overlapping requests create one plan', async ({ plans }) => {
    const responses = await Promise.all(
      Array.from({ length: 50 }, (_, index) => plans.requestCreate(`10:${10 + index}`, '12:00')),
    );
    expect(responses.filter(({ status }) => status === 201)).toHaveLength(1);
    expect(responses.filter(({ body }) => body.code === 'PLAN_OVERLAP')).toHaveLength(49);
  });

  test('a 31-day plan conflicts in its last minute', async ({ plans }) => {
    await plans.create('10:00', '11:00', { endAt: '2027-08-13T10:00:00Z' });
    expect(
      await plans.requestCreate('10:00', '11:00', {
        startAt: '2027-08-13T09:59:00Z',
        endAt: '2027-08-14T00:00:00Z',
      }),
    ).toMatchObject(matchError(409, 'PLAN_OVERLAP'));
  });

  test('the database refuses an overlap that bypasses the service', async ({ server, plans }) => {
    await plans.create('10:00', '11:00');
    await plans.create('11:00', '12:00');
    await expect(
      server.query(`UPDATE dispatch_plans SET end_at = end_at + interval '1 second'`),
    ).rejects.toThrow('dispatch_plans_no_overlap');
  });
});

describe('validation', () => {
  test.for([
    ['10:00', '10:00', {}, 'endAt'],
    ['11:00', '10:00', {}, 'endAt'],
    ['08:54:59', '10:00', {}, 'startAt'],
    ['08:56', '09:00', {}, 'endAt'],
    ['10:00', '11:00', { endAt: '2027-08-13T10:00:01Z' }, 'endAt'],
    ['10:00', '11:00', { startAt: '2027-07-13T10:00:00' }, 'startAt'],
    ['10:00', '11:00', { targetPct: 40.5 }, 'targetPct'],
    ['10:00', '11:00', { note: 'x'.repeat(2001) }, 'note'],
  ])('case %# is refused at its field', async ([startTime, endTime, values, field], { plans }) => {
    expect(await plans.requestCreate(startTime, endTime, values)).toMatchObject(
      matchError(400, 'VALIDATION_FAILED', { fields: { [field]: expect.any(String) } }),
    );
    expect(await plans.list('')).toEqual([]);
  });

  test('a start exactly 5 minutes ago is running at once', async ({ plans }) => {
    expect(await plans.create('08:55', '10:00')).toMatchObject({
      status: 'running',
      endAction: 'none',
      startOutcome: null,
    });
  });

  test('a gate of another district does not exist', async ({ server, plans }) => {
    const foreignGate = await (await server.addDistrict()).addGate();
    expect((await plans.requestCreate('10:00', '11:00', { gateId: foreignGate.id })).status).toBe(404);
    expect(
      (await plans.requestUpdate(await plans.create('10:00', '11:00'), { gateId: foreignGate.id })).status,
    ).toBe(404);
  });

  test('a repeated save creates one plan, also after it has started', async ({ server, plans }) => {
    const id = randomUUID();
    const responses = await Promise.all([1, 2, 3].map(() => plans.requestCreate('09:10', '11:00', { id })));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
    server.clock.setTime(getTestInstant('09:30'));
    expect(await plans.requestCreate('09:10', '11:00', { id })).toMatchObject({ status: 200, body: { id } });
    expect(await plans.requestCreate('12:00', '13:00', { id })).toMatchObject(matchError(409, 'ID_CONFLICT'));
    expect(await plans.list('')).toHaveLength(1);
  });
});

describe('status', () => {
  test('status follows the clock without a job, in the resource and in the filter', async ({
    server,
    plans,
  }) => {
    const plan = await plans.create('23:30', '23:59', { endAt: '2027-07-14T00:30:00Z' });
    for (const [instant, expectedStatus] of [
      ['2027-07-13T23:29:59.999Z', 'planned'],
      ['2027-07-13T23:30:00Z', 'running'],
      ['2027-07-14T00:10:00Z', 'running'],
      ['2027-07-14T00:30:00Z', 'finished'],
    ]) {
      server.clock.setTime(instant);
      expect((await plans.load(plan)).status).toBe(expectedStatus);
      for (const status of ['planned', 'running', 'finished', 'cancelled']) {
        expect(await plans.list(`status=${status}`)).toHaveLength(status === expectedStatus ? 1 : 0);
      }
    }
  });

  test('a range lists the plans that intersect it', async ({ plans }) => {
    const created = await Promise.all(
      [
        ['10:00', '11:00'],
        ['11:00', '13:00'],
        ['13:00', '14:00'],
      ].map(([start, end]) => plans.create(start, end)),
    );
    for (const [from, to] of [
      ['11:00', '13:00'],
      ['11:30', '12:00'],
    ]) {
      expect(await plans.list(`from=${getTestInstant(from)}&to=${getTestInstant(to)}`)).toMatchObject([
        { id: created[1].id },
      ]);
    }
  });

  test('the summary counts plans and names the next change', async ({ district, lead, plans }) => {
    await plans.create('09:00', '09:30');
    const { id } = await plans.create('10:00', '11:00');
    await plans.create('12:00', '13:00');
    expect(await lead.get(`${district.path}/dispatch-summary`)).toMatchObject({
      runningCount: 1,
      plannedCount: 2,
      nextPlan: { id },
      nextChangeAt: getTestInstant('09:30'),
    });
  });
});

describe('editing', () => {
  test('only planned items can be edited or cancelled', async ({ server, plans }) => {
    const created = [
      await plans.create('09:00', '09:30'),
      await plans.create('10:00', '11:00'),
      await plans.create('12:00', '13:00'),
    ];
    await plans.requestCancel(created[2]);
    server.clock.setTime(getTestInstant('10:00'));
    for (const plan of created) {
      expect(await plans.requestUpdate(plan, { targetPct: 1 })).toMatchObject(
        matchError(409, 'PLAN_NOT_EDITABLE'),
      );
      expect(await plans.requestCancel(plan)).toMatchObject(matchError(409, 'PLAN_NOT_EDITABLE'));
    }
  });

  test('any lead can edit; a stale version is refused; history has old and new values', async ({
    server,
    district,
    lead,
    plans,
  }) => {
    const secondLead = await district.addUser('secondLead');
    const plan = await plans.create('10:00', '11:00', { endAction: 'close', note: 'Alfalfa' });
    server.clock.setTime(getTestInstant('09:10'));
    const edited = await secondLead.patch(`${plans.path}/${plan.id}`, {
      version: 1,
      targetPct: 25,
      note: null,
    });
    expect(edited).toMatchObject({
      version: 2,
      targetPct: 25,
      note: null,
      endAction: 'close',
      issuedBy: lead.user.id,
    });
    expect(await plans.requestUpdate(plan, { targetPct: 90 })).toMatchObject(
      matchError(409, 'VERSION_CONFLICT', { currentPlan: { targetPct: 25 } }),
    );
    expect((await plans.requestCancel(plan)).body.history).toMatchObject([
      { at: getTestInstant('09:00'), userName: 'Day Lead', change: { type: 'created' } },
      {
        at: getTestInstant('09:10'),
        userName: 'Night Lead',
        change: { type: 'edited', oldValues: { targetPct: 40 }, newValues: { targetPct: 25 } },
      },
      { userName: 'Day Lead', change: { type: 'cancelled' } },
    ]);
  });

  test('of concurrent edits of one version, one succeeds', async ({ plans }) => {
    const plan = await plans.create('10:00', '11:00');
    const responses = await Promise.all(
      Array.from({ length: 10 }, (_, targetPct) => plans.requestUpdate(plan, { targetPct })),
    );
    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
    expect(responses.filter(({ body }) => body.code === 'VERSION_CONFLICT')).toHaveLength(9);
  });

  test('a cancel that races the start either prevents the command or is refused', async ({
    server,
    district,
    plans,
  }) => {
    const gates = await Promise.all(
      Array.from({ length: 30 }, (_, index) => district.addGate({ name: `Gate ${index}` })),
    );
    const created = await Promise.all(
      gates.map((gate) => plans.create('09:01', '10:00', { gateId: gate.id })),
    );
    const cancellations = created.map(plans.requestCancel);
    await Promise.race(cancellations);
    server.clock.setTime(getTestInstant('09:01'));
    const [responses] = await Promise.all([Promise.all(cancellations), server.runJobs()]);
    await server.runJobs();
    for (const [index, { status }] of responses.entries()) {
      const outcome = [
        status,
        (await plans.load(created[index])).status,
        (await gates[index].listCommands()).length,
      ];
      expect([
        [200, 'cancelled', 0],
        [409, 'running', 1],
      ]).toContainEqual(outcome);
    }
  });

  test('an instance whose clock is behind cannot cancel a plan that has been started', async ({
    server,
    plans,
  }) => {
    const plan = await plans.create('09:01', '10:00');
    await server.advanceTo(getTestInstant('09:01'));
    server.clock.setTime(getTestInstant('09:00:59'));
    expect(await plans.requestCancel(plan)).toMatchObject(matchError(409, 'PLAN_NOT_EDITABLE'));
  });
});
