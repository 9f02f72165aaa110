import { toIsoString } from '@headgate/domain';
import { customType } from 'drizzle-orm/pg-core';
import pg from 'pg';

/** Rearranges PostgreSQL's `2027-07-13 09:00:00.12+00`, which is several times faster than going through `Date`. */
function parseTimestamp(text: string): string {
  if (!text.endsWith('+00')) return toIsoString(text);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${text.slice(20, -3).padEnd(3, '0').slice(0, 3)}Z`;
}

/** A `timestamptz` column whose values are ISO 8601 strings, as in the API. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  toDriver: toIsoString,
  fromDriver: parseTimestamp,
});

/** The `types` option with which a driver query also returns instants as ISO 8601 strings. */
export const instantTypes = new pg.TypeOverrides();
instantTypes.setTypeParser(pg.types.builtins.TIMESTAMPTZ, parseTimestamp);
