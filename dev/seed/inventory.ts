import type { ServerContext } from '@headgate/server/context';
import type { Transaction } from '@headgate/server/db/client';
import { hashPassword, hashToken } from '@headgate/server/modules/auth/secrets';
import { insertDistrict } from '@headgate/server/modules/districts/repository';
import { insertGate } from '@headgate/server/modules/gates/repository';
import { insertStation, upsertDeviceKey } from '@headgate/server/modules/stations/repository';
import { insertUser, replaceMemberships } from '@headgate/server/modules/users/repository';
import { DEMO_PASSWORD, type DemoAccountName, demoAccounts } from '../accounts';
import {
  DEMO_DISTRICT_NAME,
  DEMO_TIME_ZONE,
  type DemoStation,
  demoStations,
  getDemoDeviceKey,
  getLevelLimit,
} from '../demo/district';
import { toCoordinates } from '../demo/geography';
import { DEMO_DISTRICT_ID, getDemoUserId } from './demoDistrict';

async function seedStation(tx: Transaction, station: DemoStation): Promise<void> {
  const { name, kind, billable, gateName } = station;
  const { id } = await insertStation(tx, {
    ...toCoordinates(station.point),
    districtId: DEMO_DISTRICT_ID,
    name,
    kind,
    billable,
    levelMax: kind === 'flow' ? null : getLevelLimit(station),
    flowMax: kind === 'level' ? null : Math.ceil(station.nominalFlowM3s * 2.4),
  });
  await upsertDeviceKey(tx, id, hashToken(getDemoDeviceKey(station)));
  if (gateName) await insertGate(tx, { districtId: DEMO_DISTRICT_ID, stationId: id, name: gateName });
}

/** Creates the two districts, the accounts, the stations and the gates. */
export async function seedInventory({ runTransaction }: ServerContext): Promise<void> {
  const passwordHash = await hashPassword(DEMO_PASSWORD);
  await runTransaction(async (tx) => {
    const settings = {
      currency: 'USD',
      timeZone: DEMO_TIME_ZONE,
      feeRates: [{ effectiveMonth: null, feeRatePerM3: '0.01' }],
    };
    await insertDistrict(tx, { ...settings, id: DEMO_DISTRICT_ID, name: DEMO_DISTRICT_NAME });
    const emptyDistrict = await insertDistrict(tx, { ...settings, name: 'Birch Flats' });

    for (const accountName of Object.keys(demoAccounts) as DemoAccountName[]) {
      const id = await insertUser(tx, {
        ...demoAccounts[accountName],
        id: getDemoUserId(accountName),
        passwordHash,
      });
      await replaceMemberships(
        tx,
        id,
        accountName === 'secondLead' ? [DEMO_DISTRICT_ID, emptyDistrict.id] : [DEMO_DISTRICT_ID],
      );
    }
    for (const station of demoStations) await seedStation(tx, station);
  });
}
