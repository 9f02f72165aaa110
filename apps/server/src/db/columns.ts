import { toIsoString } from '@headgate/domain';
import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` column whose values are ISO 8601 strings, as in the API. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  toDriver: toIsoString,
  fromDriver: toIsoString,
});
