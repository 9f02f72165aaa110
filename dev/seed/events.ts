import { HOUR_MS, MAX_PAGE_SIZE, MINUTE_MS, toEpochMs } from '@headgate/domain';
import { type Condition, syncConditions } from '@headgate/server/modules/events/conditions';
import { acknowledgeEvent, listEvents } from '@headgate/server/modules/events/service';
import type { DemoAccountName } from '../accounts';
import type { DemoGateName } from '../demo/district';
import type { DemoDistrict } from './demoDistrict';

/** Newer events are left for the user to acknowledge. */
const ACKNOWLEDGED_AGE_MS = 2 * HOUR_MS;

const pastGateFaults: [DemoGateName, ageHours: number, error: string][] = [
  ['Orchard Gate', 17.6, 'motor overload'],
  ['West Lateral Gate', 99.3, 'upper limit switch not reached'],
  ['Bench Gate', 290.8, 'battery voltage too low'],
];

async function seedGateFaults({ id: districtId, context, gates }: DemoDistrict): Promise<void> {
  for (const [gateName, ageHours, error] of pastGateFaults) {
    const gate = gates.get(gateName);
    if (!gate) continue;
    const source = { districtId, stationId: gate.stationId, gateId: gate.id };
    const fault: Condition = { key: 'fault', type: 'gateFault', message: `${gateName} reported: ${error}` };
    const startMs = context.clock.now() - ageHours * HOUR_MS;
    await context.runTransaction(async (tx) => {
      await syncConditions(tx, source, [fault], startMs);
      await syncConditions(tx, source, [], startMs + HOUR_MS);
    });
  }
}

/** Adds past gate faults to the events of the seeded readings and plans, and acknowledges the older events. */
export async function seedEvents(demo: DemoDistrict): Promise<void> {
  await seedGateFaults(demo);
  const { items } = await listEvents(demo.context, demo.id, { limit: MAX_PAGE_SIZE });
  for (const [index, event] of items.entries()) {
    const atMs = toEpochMs(event.at);
    if (atMs > demo.context.clock.now() - ACKNOWLEDGED_AGE_MS) continue;
    const accountName: DemoAccountName = event.type === 'gateFault' ? 'inspector' : 'secondLead';
    const context = demo.getContextAt(atMs + (2 + (index % 9)) * MINUTE_MS);
    await acknowledgeEvent(context, await demo.getActor(accountName), event);
  }
}
