import { MINUTE_MS, SECOND_MS, toIsoString } from '@headgate/domain';
import fc from 'fast-check';
import { expect } from 'vitest';
import { test } from '../../../test/fixtures';
import { schedulerJob } from './scheduler';

const SLOT_MS = 5 * MINUTE_MS;

const planValuesArbitrary = fc.record({
  startSlot: fc.integer({ min: 0, max: 5 }),
  slotCount: fc.integer({ min: 1, max: 4 }),
  targetPct: fc.integer({ min: 1, max: 99 }),
  endAction: fc.constantFrom('none', 'close', 'close'),
});

const createWeightedStep = (weight, type, fields = {}) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...fields }),
});

const stepArbitrary = fc.oneof(
  createWeightedStep(5, 'create', { values: planValuesArbitrary }),
  createWeightedStep(2, 'edit', { planIndex: fc.nat(2), values: planValuesArbitrary }),
  createWeightedStep(1, 'cancel', { planIndex: fc.nat(2) }),
  createWeightedStep(2, 'command', {
    action: fc.constantFrom('open', 'close', 'stop'),
    pauseSchedule: fc.constantFrom(false, false, false, true),
  }),
  createWeightedStep(2, 'pause', { paused: fc.constantFrom(true, false, false) }),
  createWeightedStep(3, 'reply', { ok: fc.constantFrom(true, true, false) }),
  createWeightedStep(1, 'report', { state: fc.constantFrom('idle', 'idle', 'fault') }),
  createWeightedStep(6, 'advance', { seconds: fc.constantFrom(0, 20, 61, 300, 300) }),
  createWeightedStep(2, 'downtime', { seconds: fc.constantFrom(300, 600, 1500) }),
);

/** Applies steps through the API and records, in order, only what a lead could observe. */
function createModel(server, instances, district, gate) {
  const { lead } = district;
  const path = `${district.path}/dispatch-plans`;
  const model = {
    plans: [],
    manualCommands: [],
    seenCommandIds: new Set(),
    isPaused: false,
    isFaulted: false,
    stepIndex: 0,
  };

  function buildBody({ startSlot, slotCount, ...values }) {
    const startMs = (Math.floor(server.clock.now() / SLOT_MS) + startSlot) * SLOT_MS;
    return {
      ...values,
      gateId: gate.id,
      startAt: toIsoString(startMs),
      endAt: toIsoString(startMs + slotCount * SLOT_MS),
    };
  }
  const hasOverlap = (body, id?) =>
    model.plans.some(
      (plan) => plan.id !== id && !plan.cancelledAt && plan.startAt < body.endAt && body.startAt < plan.endAt,
    );
  const isEditable = (plan) => !plan.cancelledAt && server.clock.now() < Date.parse(plan.startAt);

  const handlers = {
    async create({ values }) {
      const body = buildBody(values);
      const response = await lead.request('POST', path, body);
      expect(response.body.code).toBe(hasOverlap(body) ? 'PLAN_OVERLAP' : undefined);
      if (response.status === 201) model.plans.unshift({ ...response.body, savedStepIndex: model.stepIndex });
    },
    async edit({ planIndex, values }) {
      const plan = model.plans[planIndex];
      if (!plan) return;
      const body = { ...buildBody(values), version: plan.version };
      const response = await lead.request('PATCH', `${path}/${plan.id}`, body);
      expect(response.body.code).toBe(
        !isEditable(plan) ? 'PLAN_NOT_EDITABLE' : hasOverlap(body, plan.id) ? 'PLAN_OVERLAP' : undefined,
      );
      if (response.status === 200) Object.assign(plan, response.body, { savedStepIndex: model.stepIndex });
    },
    async cancel({ planIndex }) {
      const plan = model.plans[planIndex];
      if (!plan) return;
      const response = await lead.request('POST', `${path}/${plan.id}/cancel`);
      expect(response.status).toBe(isEditable(plan) ? 200 : 409);
      if (response.status === 200) Object.assign(plan, response.body);
    },
    async command({ action, pauseSchedule }) {
      const { status } = await lead.request('POST', `/gates/${gate.id}/commands`, { action, pauseSchedule });
      if (status === 201) model.manualCommands.push({ atMs: server.clock.now(), stepIndex: model.stepIndex });
      model.isPaused ||= pauseSchedule;
    },
    async pause({ paused }) {
      model.isPaused = (await lead.put(`/gates/${gate.id}/schedule`, { paused })).schedulePaused;
    },
    async reply({ ok }) {
      const [command] = await gate.pollCommands();
      if (command) await (ok ? gate.acknowledge(command, 'moving', 50) : gate.reject(command, 'jammed'));
    },
    async report({ state }) {
      await gate.report(state, 50);
      model.isFaulted = state === 'fault';
    },
    async advance(step) {
      handlers.downtime(step);
      await Promise.all(instances.map(({ context }) => schedulerJob.run(context)));
    },
    downtime: ({ seconds }) => server.clock.setTime(server.clock.now() + seconds * SECOND_MS),
  };

  async function checkNewCommands() {
    for (const command of await gate.listCommands()) {
      if (!command.planId || model.seenCommandIds.has(command.id)) continue;
      model.seenCommandIds.add(command.id);
      const plan = model.plans.find(({ id }) => id === command.planId);
      const nowMs = server.clock.now();
      const dueMs = Date.parse(command.action === 'set' ? plan.startAt : plan.endAt);
      expect({
        isCancelled: Boolean(plan.cancelledAt),
        isPaused: model.isPaused,
        isFaulted: model.isFaulted,
      }).toEqual({ isCancelled: false, isPaused: false, isFaulted: false });
      expect(nowMs - dueMs).toBeGreaterThanOrEqual(0);
      expect(nowMs - dueMs).toBeLessThanOrEqual(15 * MINUTE_MS);
      expect(dueMs).toBeGreaterThanOrEqual(model.lastSentDueMs ?? 0);
      model.lastSentDueMs = dueMs;
      expect(
        model.manualCommands.filter(
          ({ atMs, stepIndex }) => atMs >= dueMs && stepIndex > plan.savedStepIndex,
        ),
      ).toEqual([]);
      if (command.action === 'set')
        expect([command.targetPct, nowMs < Date.parse(plan.endAt)]).toEqual([plan.targetPct, true]);
      else expect([command.action, plan.endAction]).toEqual(['close', 'close']);
    }
  }

  async function applyStep(step) {
    model.stepIndex++;
    await handlers[step.type](step);
    await checkNewCommands();
  }

  /** Checks every action's commands and events against its outcome, and returns the outcomes. */
  async function checkFinalState() {
    const commands = await gate.listCommands();
    const outcomes = [];
    for (const { id } of model.plans) {
      const plan = await lead.get(`${path}/${id}`);
      expect(!plan.cancelledAt && hasOverlap(plan, id)).toBe(false);
      let expectedEventCount = plan.history.filter(
        ({ change }) => change.reason === 'paused' || change.type === 'travelFailed',
      ).length;
      for (const [phase, action] of [
        ['start', 'set'],
        ['end', 'close'],
      ]) {
        const outcome = plan[`${phase}Outcome`];
        const reason = plan.history.find(
          ({ change }) => change.type === 'actionOmitted' && change.phase === phase,
        )?.change.reason;
        const hasAction = !plan.cancelledAt && (phase === 'start' || plan.endAction === 'close');
        expect(hasAction ? ['done', 'failed', 'timeout', 'missed', 'skipped'] : [null]).toContain(outcome);
        expect(commands.filter((command) => command.planId === id && command.action === action)).toHaveLength(
          hasAction && !reason ? 1 : 0,
        );
        if (['failed', 'timeout', 'missed'].includes(outcome)) expectedEventCount++;
        outcomes.push(reason ?? outcome);
      }
      expect(
        await server.query(`SELECT id FROM events WHERE plan_id = $1 AND type = 'gateFault'`, [id]),
      ).toHaveLength(expectedEventCount);
    }
    return outcomes;
  }

  return { applyStep, checkFinalState };
}

test(
  'random operations on two instances keep every dispatch invariant',
  { timeout: 240_000 },
  async ({ server, district }) => {
    const instances = [server, await server.startInstance()];
    const coveredOutcomes = new Set();
    await fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { minLength: 25, maxLength: 45 }), async (steps) => {
        const model = createModel(server, instances, district, await district.addGate());
        for (const step of [...steps, { type: 'advance', seconds: 7200 }]) await model.applyStep(step);
        await server.runJobs();
        for (const outcome of await model.checkFinalState()) coveredOutcomes.add(outcome);
      }),
      { seed: 20270713, numRuns: 40 },
    );
    expect([...coveredOutcomes]).toEqual(
      expect.arrayContaining([
        'done',
        'failed',
        'timeout',
        'late',
        'paused',
        'gateFault',
        'manualCommand',
        'nextPlan',
      ]),
    );
  },
);
