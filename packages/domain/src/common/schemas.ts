import * as z from 'zod';
import { toIsoString } from './calendar';
import { parseInstant } from './instants';

export const MAX_NAME_LENGTH = 120;
const MAX_NOTE_LENGTH = 2000;

/** PostgreSQL rejects NUL characters in `text` and unpaired surrogates in `jsonb`. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/[\uD800-\uDFFF]/u.test(text);
}

const MIN_YEAR = 1970;
const MAX_YEAR = 2199;

/** For ISO 8601 text, which starts with its year. */
export const supportedYearCheck = z.refine<string>((text) => {
  const year = Number(text.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
}, `Use a year from ${MIN_YEAR} to ${MAX_YEAR}`);

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine(isStorableText, 'Contains a character that cannot be saved');
}

export const idSchema = z.guid('Choose one from the list').toLowerCase();
export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a name');
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);
export const instantSchema = z
  .string()
  .overwrite((text) => {
    const epochMs = parseInstant(text);
    return Number.isNaN(epochMs) ? text : toIsoString(epochMs);
  })
  .check(
    z.iso.datetime({
      offset: true,
      abort: true,
      error: 'Use ISO 8601 with Z or an offset, such as 2027-07-13T09:00:00Z',
    }),
    supportedYearCheck,
  );
export const localDateSchema = z.iso.date({ abort: true }).check(supportedYearCheck);

export function createRangeSchema(min: number, max: number): z.ZodNumber {
  const message = `Enter a number from ${min} to ${max}`;
  return z.number(message).min(min, message).max(max, message);
}

export const latitudeSchema = createRangeSchema(-90, 90);
export const longitudeSchema = createRangeSchema(-180, 180);

export interface Coordinates {
  lat: number;
  lng: number;
}
