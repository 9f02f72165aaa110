import {
  addFeeRate,
  type District,
  type DistrictCreate,
  type DistrictUpdate,
  getFeeRate,
  type Page,
  type PageQuery,
  toLocalMonth,
  type User,
} from '@headgate/domain';
import type { ServerContext } from '../../context';
import { mapPage } from '../../db/pagination';
import { createFieldError } from '../../errors';
import { runQueuedRebuilds } from '../statistics/rebuild';
import { enqueueRebuilds } from '../statistics/rollupRepository';
import * as repository from './repository';

function toDistrict(row: repository.DistrictRow, nowMs: number): District {
  return { ...row, feeRatePerM3: getFeeRate(row.feeRates, toLocalMonth(nowMs, row.timeZone)) };
}

function getAccessibleIds(user: User): string[] | undefined {
  return user.role === 'admin' ? undefined : user.districtIds;
}

/** Corrects the letter case of `timeZone`. */
function normalizeTimeZone(timeZone: string): string {
  return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
}

export async function listUserDistricts({ db, clock }: ServerContext, user: User): Promise<District[]> {
  return (await repository.listDistrictRows(db, getAccessibleIds(user))).map((row) =>
    toDistrict(row, clock.now()),
  );
}

export async function listDistricts(
  { db, clock }: ServerContext,
  user: User,
  query: PageQuery,
): Promise<Page<District>> {
  return mapPage(await repository.listDistrictPage(db, getAccessibleIds(user), query), (row) =>
    toDistrict(row, clock.now()),
  );
}

export async function createDistrict(
  { db, clock }: ServerContext,
  { feeRatePerM3, ...values }: DistrictCreate,
): Promise<District> {
  const row = await repository.insertDistrict(db, {
    ...values,
    timeZone: normalizeTimeZone(values.timeZone),
    feeRates: [{ effectiveMonth: null, feeRatePerM3 }],
  });
  return toDistrict(row, clock.now());
}

/** After a time zone change, resolves when the district's rollups and usage have been rebuilt. */
export async function updateDistrict(
  context: ServerContext,
  id: string,
  { feeRatePerM3, feeRateEffectiveMonth, ...values }: DistrictUpdate,
): Promise<District> {
  const district = await context.runTransaction(async (tx) => {
    if (feeRateEffectiveMonth && !feeRatePerM3) throw createFieldError('feeRatePerM3', 'Enter the new rate');
    const previous = await repository.lockDistrict(tx, id);
    const nowMs = context.clock.now();
    const timeZone = normalizeTimeZone(values.timeZone ?? previous.timeZone);
    const feeRates = feeRatePerM3
      ? addFeeRate(previous.feeRates, feeRateEffectiveMonth ?? toLocalMonth(nowMs, timeZone), feeRatePerM3)
      : previous.feeRates;
    if (timeZone !== previous.timeZone) await enqueueRebuilds(tx, id);
    return toDistrict(await repository.updateDistrictRow(tx, id, { ...values, timeZone, feeRates }), nowMs);
  });
  await runQueuedRebuilds(context, id);
  return district;
}
