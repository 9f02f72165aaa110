import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE_MS } from '../common';
import { findConflictingPlans, findNextFreeInterval } from './intervals';
import { decideDueActions, findNextMovement, listUnsentActions } from './scheduling';

function buildPlan(startMinute, endMinute, values = {}) {
  return {
    id: `plan-${startMinute}`,
    gateId: 'gate',
    targetPct: 40,
    startAt: startMinute * MINUTE_MS,
    endAt: endMinute * MINUTE_MS,
    endAction: 'close',
    startOutcome: null,
    endOutcome: null,
    cancelledAt: null,
    ...values,
  };
}

/** Non-overlapping plans, latest first. */
const plansArbitrary = fc
  .array(
    fc.record({
      gap: fc.nat(6),
      duration: fc.integer({ min: 1, max: 12 }),
      endAction: fc.constantFrom('none', 'close'),
      cancelledAt: fc.constantFrom(null, null, 0),
    }),
    { maxLength: 6 },
  )
  .map((items) => {
    let minute = 0;
    return items
      .map(({ gap, duration, ...values }) => buildPlan((minute += gap), (minute += duration), values))
      .reverse();
  });

const candidateArbitrary = fc.tuple(fc.nat(60), fc.integer({ min: 1, max: 10 })).map(([start, duration]) => ({
  gateId: 'gate',
  startMs: start * MINUTE_MS,
  endMs: (start + duration) * MINUTE_MS,
}));

test('two plans conflict exactly when they share a minute', () => {
  fc.assert(
    fc.property(plansArbitrary, candidateArbitrary, (plans, candidate) => {
      const minutes = Array.from(
        { length: (candidate.endMs - candidate.startMs) / MINUTE_MS },
        (_, index) => candidate.startMs + index * MINUTE_MS,
      );
      const expected = plans.filter(
        (plan) =>
          plan.cancelledAt === null && minutes.some((atMs) => plan.startAt <= atMs && atMs < plan.endAt),
      );
      expect(findConflictingPlans(candidate, plans)).toEqual(expected.reverse());
      expect(findConflictingPlans({ ...candidate, gateId: 'other' }, plans)).toEqual([]);
    }),
    { seed: 4, numRuns: 1000 },
  );
});

test('the next free interval is the earliest one of the same duration', () => {
  fc.assert(
    fc.property(plansArbitrary, candidateArbitrary, (plans, candidate) => {
      let expected = { startMs: candidate.startMs, endMs: candidate.endMs };
      while (findConflictingPlans({ ...candidate, ...expected }, plans).length > 0) {
        expected = { startMs: expected.startMs + MINUTE_MS, endMs: expected.endMs + MINUTE_MS };
      }
      expect(findNextFreeInterval(candidate, plans)).toEqual(expected);
    }),
    { seed: 5, numRuns: 1000 },
  );
});

test('an action is sent only when timely, on an available gate, and after all earlier ones are settled', () => {
  const flagArbitrary = fc.constantFrom(false, false, false, true);
  const gateArbitrary = fc.record({
    isPaused: flagArbitrary,
    isFaulted: flagArbitrary,
    hasPendingCommand: flagArbitrary,
    hasManualCommand: flagArbitrary,
  });
  fc.assert(
    fc.property(plansArbitrary, gateArbitrary, fc.nat(60), (plans, gate, minute) => {
      const { omissions, actionToSend } = decideDueActions(plans, gate, minute * MINUTE_MS);
      fc.pre(actionToSend !== null);
      expect(Object.values(gate)).not.toContain(true);
      expect(minute - actionToSend.dueMs / MINUTE_MS).toSatisfy(
        (delayMinutes) => delayMinutes >= 0 && delayMinutes <= 15,
      );
      const actions = listUnsentActions(plans);
      const earlierActions = actions.slice(
        0,
        actions.findIndex(({ plan, phase }) => plan === actionToSend.plan && phase === actionToSend.phase),
      );
      expect(omissions.map(({ action }) => action)).toEqual(expect.arrayContaining(earlierActions));
    }),
    { seed: 6, numRuns: 500 },
  );
});

test('the next movement omits a close that the following start replaces', () => {
  const running = buildPlan(0, 10, { startOutcome: 'done' });
  expect(findNextMovement([running, buildPlan(10, 20, { targetPct: 70 })]).command).toEqual({
    action: 'set',
    targetPct: 70,
  });
  expect(findNextMovement([running, buildPlan(11, 20)]).command).toEqual({ action: 'close' });
  expect(findNextMovement([{ ...running, endAction: 'none' }])).toBeNull();
});
