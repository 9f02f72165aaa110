import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod';

const RFC_3339_PATTERN = z.regexes.datetime({ offset: true });
/** `parseISO` would accept a partial date, and read text without an offset in the system's time zone. */
const DATE_TIME_OFFSET_PATTERN = /^\d{4}-?\d\d-?\d\d[T ]\d[\d:.,]+(Z|[+-]([01]\d|2[0-3])(:?\d\d)?)$/;

/**
 * Returns the epoch milliseconds of ISO 8601 text with `Z` or an offset, or NaN. That includes
 * strftime's `+0200`, a time without seconds and a space in place of `T`.
 */
export function parseInstant(text: string): number {
  // The usual form avoids `parseISO`, which is several times slower.
  if (RFC_3339_PATTERN.test(text)) return Date.parse(text);
  return DATE_TIME_OFFSET_PATTERN.test(text) ? parseISO(text).getTime() : NaN;
}
