import * as z from 'zod';
import { nameSchema, supportedYearCheck } from '../common';

/**
 * Accepts `UTC` and `Area/Location` names only: an abbreviation (`EST`)
 * or a bare offset (`+05:00`) would not follow daylight saving time.
 */
function isTimeZone(name: string): boolean {
  if (!/^(UTC|[A-Za-z]+(\/[\w+-]+){1,2})$/.test(name)) return false;
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone: name }));
  } catch {
    return false;
  }
}

const feeRateSchema = z.object({
  /** `YYYY-MM`; null for the first rate, which covers all earlier time. */
  effectiveMonth: z.string().nullable(),
  feeRatePerM3: z.string(),
});
export type FeeRate = z.infer<typeof feeRateSchema>;

export const districtSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Rate in force in the current month. */
  feeRatePerM3: z.string(),
  feeRates: z.array(feeRateSchema),
  currency: z.string(),
  timeZone: z.string(),
});
export type District = z.infer<typeof districtSchema>;

export const districtCreateSchema = z.object({
  name: nameSchema,
  feeRatePerM3: z
    .string()
    .trim()
    .regex(/^\d{1,9}(\.\d{1,6})?$/, 'Enter a rate such as 0.03, with at most 6 decimals'),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'Enter a three-letter code such as USD'),
  timeZone: z.string().trim().max(64).refine(isTimeZone, 'Choose a time zone such as America/Boise'),
});
export type DistrictCreate = z.infer<typeof districtCreateSchema>;

export const districtUpdateSchema = districtCreateSchema.partial().extend({
  feeRateEffectiveMonth: z
    .string()
    .regex(/^\d{4}-(0[1-9]|1[0-2])$/, { error: 'Choose a month', abort: true })
    .check(supportedYearCheck)
    .optional(),
});
export type DistrictUpdate = z.infer<typeof districtUpdateSchema>;

/** Returns the rate of `month` (`YYYY-MM`). `rates` is in ascending order and starts with the first rate. */
export function getFeeRate(rates: readonly FeeRate[], month: string): string {
  const rate = rates
    .filter(({ effectiveMonth }) => effectiveMonth === null || effectiveMonth <= month)
    .at(-1);
  if (!rate) throw new Error(`rates has no entry that covers month ${month}`);
  return rate.feeRatePerM3;
}

/** Returns `rates` with `feeRatePerM3` in force from `effectiveMonth` until the next listed change. */
export function addFeeRate(
  rates: readonly FeeRate[],
  effectiveMonth: string,
  feeRatePerM3: string,
): FeeRate[] {
  const otherRates = rates.filter((rate) => rate.effectiveMonth !== effectiveMonth);
  if (getFeeRate(otherRates, effectiveMonth) === feeRatePerM3) return otherRates;
  return [...otherRates, { effectiveMonth, feeRatePerM3 }].sort((first, second) =>
    (first.effectiveMonth ?? '').localeCompare(second.effectiveMonth ?? ''),
  );
}
