import type { Actor, ServerContext } from '@headgate/server/context';
import { type GateView, listDistrictGates } from '@headgate/server/modules/gates/repository';
import { listDistrictStations, type StationView } from '@headgate/server/modules/stations/repository';
import { getUser } from '@headgate/server/modules/users/repository';
import { type DemoAccountName, demoAccounts } from '../accounts';

/** Fixed ids keep the demo working after the district or an account is edited. */
export const DEMO_DISTRICT_ID = '00000000-0000-4000-8000-000000000100';

export function getDemoUserId(accountName: DemoAccountName): string {
  return `00000000-0000-4000-8000-00000000020${Object.keys(demoAccounts).indexOf(accountName)}`;
}

/** The demo district as it is stored now. A station or gate that was renamed or deleted is absent. */
export interface DemoDistrict {
  id: string;
  context: ServerContext;
  stations: Map<string, StationView>;
  gates: Map<string, GateView>;
  getActor: (accountName: DemoAccountName) => Promise<Actor>;
  /** Returns a context whose clock is fixed, to create history through the real services. */
  getContextAt: (timeMs: number) => ServerContext;
}

function indexByName<Row extends { name: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.name, row]));
}

export async function loadDemoDistrict(context: ServerContext): Promise<DemoDistrict> {
  return {
    id: DEMO_DISTRICT_ID,
    context,
    stations: indexByName(await listDistrictStations(context.db, DEMO_DISTRICT_ID)),
    gates: indexByName(await listDistrictGates(context.db, DEMO_DISTRICT_ID)),
    getActor: async (accountName) => ({
      ...(await getUser(context.db, getDemoUserId(accountName))),
      sessionId: '',
    }),
    getContextAt: (timeMs) => ({ ...context, clock: { now: () => timeMs } }),
  };
}
