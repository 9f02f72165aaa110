import {
  type EndAction,
  getCommandTargetPct,
  HOUR_MS,
  MINUTE_MS,
  type PlanDetail,
  SECOND_MS,
  toEpochMs,
  toIsoString,
} from '@headgate/domain';
import { ApiError } from '@headgate/server/errors';
import { acknowledgeCommand } from '@headgate/server/modules/commands/controllerReports';
import { findStoredPendingCommand } from '@headgate/server/modules/commands/repository';
import { sendManualCommand } from '@headgate/server/modules/commands/service';
import { schedulerJob } from '@headgate/server/modules/dispatch/scheduler';
import { cancelPlan, createPlan, getDispatchSummary } from '@headgate/server/modules/dispatch/service';
import { type DemoGateName, nominalOpenings } from '../demo/district';
import type { DemoDistrict } from './demoDistrict';

interface DemoPlan {
  gateName: DemoGateName;
  targetPct: number;
  startMs: number;
  hours: number;
  endAction?: EndAction;
  note?: string;
}

/** Returns undefined if the gate was deleted or has an overlapping plan. */
async function tryCreatePlan(
  demo: DemoDistrict,
  { gateName, startMs, hours, ...values }: DemoPlan,
): Promise<PlanDetail | undefined> {
  const gateId = demo.gates.get(gateName)?.id;
  if (!gateId) return undefined;
  const context = demo.getContextAt(Math.min(startMs - 14 * HOUR_MS, demo.context.clock.now()));
  const actor = await demo.getActor(values.targetPct % 10 === 0 ? 'secondLead' : 'lead');
  const input = {
    ...values,
    gateId,
    startAt: toIsoString(startMs),
    endAt: toIsoString(startMs + hours * HOUR_MS),
  };
  try {
    return (await createPlan(context, actor, demo.id, input)).plan;
  } catch (error) {
    if (error instanceof ApiError && error.code === 'PLAN_OVERLAP') return undefined;
    throw error;
  }
}

/** Runs the scheduler at a past time and acknowledges every pending command. */
async function replayScheduler(demo: DemoDistrict, timeMs: number): Promise<void> {
  await schedulerJob.run(demo.getContextAt(timeMs));
  for (const { id, stationId } of demo.gates.values()) {
    const command = await findStoredPendingCommand(demo.context.db, id);
    if (!command) continue;
    const ack = { ok: true, state: 'idle', openingPct: getCommandTargetPct(command) ?? 0 } as const;
    await acknowledgeCommand(
      demo.getContextAt(timeMs + 2 * SECOND_MS),
      { stationId, keyHash: '' },
      command.id,
      ack,
    );
  }
}

function getHourMs(demo: DemoDistrict, offsetHours: number): number {
  return (Math.floor(demo.context.clock.now() / HOUR_MS) + offsetHours) * HOUR_MS;
}

/** Creates finished, overridden, missed, running and cancelled plans with their history. */
export async function seedPlanHistory(demo: DemoDistrict): Promise<void> {
  const rows: [
    DemoGateName,
    targetPct: number,
    startHour: number,
    hours: number,
    EndAction?,
    note?: string,
  ][] = [
    ['West Lateral Gate', 55, -30, 8],
    ['East Lateral Gate', 35, -27, 6, 'close'],
    ['Mill Check Gate', 30, -9, 6],
    ['River Headgate', 70, -8, 6],
    ['Bench Gate', 60, -6, 2],
    ['East Lateral Gate', 25, -3, 7, 'close', 'Second watering for the east alfalfa blocks.'],
    ['Mill Check Gate', 60, -3, 12],
  ];
  for (const [gateName, targetPct, startHour, hours, endAction, note] of rows) {
    await tryCreatePlan(demo, {
      gateName,
      targetPct,
      startMs: getHourMs(demo, startHour),
      hours,
      endAction,
      note,
    });
  }

  const lead = await demo.getActor('lead');
  const overriddenGateId = demo.gates.get('West Lateral Gate')?.id ?? '';
  // The scheduler does not run at hour -6, so the Bench Gate plan is missed.
  for (const hour of [-30, -27, -25, -21, -9, -8, -5, -3]) {
    const timeMs = getHourMs(demo, hour);
    if (hour === -25)
      await sendManualCommand(demo.getContextAt(timeMs), lead, overriddenGateId, {
        action: 'set',
        targetPct: 45,
      });
    await replayScheduler(demo, timeMs);
  }

  const plan = await tryCreatePlan(demo, {
    gateName: 'Bench Gate',
    targetPct: 75,
    startMs: getHourMs(demo, 2),
    hours: 3,
  });
  if (plan) await cancelPlan(demo.context, lead, plan);
}

/** Ensures that a plan is running, that one starts within minutes, and that the coming days have some. */
export async function ensureUpcomingPlans(demo: DemoDistrict): Promise<void> {
  const minuteMs = Math.floor(demo.context.clock.now() / MINUTE_MS) * MINUTE_MS;
  const { runningCount, plannedCount, nextPlan } = await getDispatchSummary(demo.context, demo.id);

  async function createPlanOnAnyGate(startMs: number): Promise<void> {
    for (const gateName of Object.keys(nominalOpenings).reverse() as DemoGateName[]) {
      if (
        await tryCreatePlan(demo, { gateName, targetPct: nominalOpenings[gateName] + 10, startMs, hours: 1 })
      )
        return;
    }
  }
  if (runningCount === 0) await createPlanOnAnyGate(minuteMs);
  if (!nextPlan || toEpochMs(nextPlan.startAt) > minuteMs + 5 * MINUTE_MS)
    await createPlanOnAnyGate(minuteMs + 4 * MINUTE_MS);
  if (plannedCount >= 3) return;

  const rows: [DemoGateName, targetPct: number, startHour: number, hours: number][] = [
    ['Orchard Gate', 80, 2, 5],
    ['East Lateral Gate', 50, 5, 6],
    ['Orchard Gate', 35, 10, 5],
    ['West Lateral Gate', 65, 22, 24],
    ['River Headgate', 75, 46, 36],
    ['Bench Gate', 40, 220, 12],
  ];
  for (const [gateName, targetPct, startHour, hours] of rows) {
    await tryCreatePlan(demo, { gateName, targetPct, startMs: getHourMs(demo, startHour), hours });
  }
}
