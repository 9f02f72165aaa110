import { createPlanDraft } from '@/components/dispatch/planDraft';
import { describePlanMovements, describeScheduleImpact } from '@/components/dispatch/planText';
import { getTimelinePeriod, proposeInterval } from '@/components/dispatch/timeline';

const getTimeMs = (time) => Date.parse(`2027-07-13T${time}Z`);
const nowMs = getTimeMs('09:40');

function buildPlan(startTime, endTime, values = {}) {
  const isRunning = getTimeMs(startTime) <= nowMs;
  return {
    startAt: getTimeMs(startTime),
    endAt: getTimeMs(endTime),
    targetPct: 25,
    endAction: 'none',
    status: isRunning ? 'running' : 'planned',
    startOutcome: isRunning ? 'done' : null,
    endOutcome: null,
    cancelledAt: null,
    ...values,
  };
}

test.each([
  [
    40,
    [buildPlan('06:00', '13:00', { endAction: 'close' })],
    { message: 'This overrides the running plan, which will still close the gate at 13:00.', canPause: true },
  ],
  [
    25,
    [buildPlan('06:00', '13:00', { endAction: 'close' })],
    { message: 'A plan will close the gate at 13:00.', canPause: true },
  ],
  [
    40,
    [buildPlan('06:00', '13:00'), buildPlan('14:00', '15:00', { targetPct: 50 })],
    {
      message: 'This overrides the running plan. The next plan will set the gate to 50% at 14:00.',
      canPause: true,
    },
  ],
  [40, [buildPlan('06:00', '13:00')], { message: 'This overrides the running plan.', canPause: false }],
  [40, [], null],
])('schedule impact of a command, case %#', (targetPct, plans, expected) => {
  expect(
    describeScheduleImpact({ action: 'set', targetPct }, { schedulePaused: false }, plans, nowMs, 'UTC'),
  ).toEqual(expected);
});

test('the form does not promise a close that the following plan replaces', () => {
  const draft = { startMs: getTimeMs('10:00'), endMs: getTimeMs('14:00'), targetPct: 40, endAction: 'close' };
  expect(describePlanMovements(draft, buildPlan('14:00', '15:00'), nowMs, 'UTC')).toBe(
    'The gate moves to 40% by itself at 10:00 today and goes straight to the next plan’s 25% at 14:00 today.',
  );
});

test.each([
  ['03:00', '10:00', '11:00'],
  ['12:20', '12:10', '13:00'],
  ['18:45', '18:30', '22:30'],
])('a tap at %s proposes %s to %s', (tapTime, startTime, endTime) => {
  const plans = [buildPlan('13:00', '15:00'), buildPlan('11:00', '12:10')];
  expect(proposeInterval(getTimeMs(tapTime), plans, nowMs)).toEqual({
    startMs: getTimeMs(startTime),
    endMs: getTimeMs(endTime),
  });
});

test('a copy keeps its wall-clock start across a daylight saving change', () => {
  const plan = { startAt: '2027-03-13T14:00:00Z', endAt: '2027-03-13T16:00:00Z', targetPct: 30, note: null };
  const draft = createPlanDraft(
    { mode: 'copy', plan },
    Date.parse('2027-03-13T15:00:00Z'),
    'America/Los_Angeles',
  );
  expect(draft).toMatchObject({
    startMs: Date.parse('2027-03-14T13:00:00Z'),
    endMs: Date.parse('2027-03-14T15:00:00Z'),
  });
});

test('ticks of a 23-hour day sit at their wall-clock times', () => {
  const { startMs, ticks } = getTimelinePeriod('day', '2027-03-14', '2027-03-14', 'America/Los_Angeles');
  expect(ticks.map(({ atMs }) => (atMs - startMs) / 3_600_000)).toEqual([0, 5, 11, 17]);
});
