import type { ServerContext } from '@headgate/server/context';
import { districts, users } from '@headgate/server/db/schema/accounts';
import { type DemoDistrict, loadDemoDistrict } from './demoDistrict';
import { seedEvents } from './events';
import { seedInventory } from './inventory';
import { seedPlanHistory, ensureUpcomingPlans } from './plans';
import { seedReadings } from './readings';
import { seedWorkOrders } from './workOrders';

/** Seeds an empty database; in any other, only adds upcoming plans to the demo district. */
export async function prepareDemoData(context: ServerContext): Promise<DemoDistrict> {
  const isEmpty = (await context.db.$count(districts)) + (await context.db.$count(users)) === 0;
  if (isEmpty) {
    console.log('Seeding the demo district…');
    await seedInventory(context);
    const newDistrict = await loadDemoDistrict(context);
    await seedReadings(newDistrict);
    await seedPlanHistory(newDistrict);
    await seedEvents(newDistrict);
    await seedWorkOrders(newDistrict);
  }
  const demo = await loadDemoDistrict(context);
  await ensureUpcomingPlans(demo);
  return demo;
}
