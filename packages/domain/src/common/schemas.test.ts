import { expect, test } from 'vitest';
import { districtUpdateSchema } from '../accounts';
import { usageQuerySchema } from '../statistics';
import { instantSchema, localDateSchema } from './schemas';

const listMessages = (schema, text) =>
  schema.safeParse(text).error?.issues.map(({ message }) => message) ?? [];

test.each([
  ['YYYY-06-01T12:00:00Z', instantSchema],
  ['YYYY-06-01', localDateSchema],
  ['YYYY-06', districtUpdateSchema.shape.feeRateEffectiveMonth],
  ['YYYY', usageQuerySchema.shape.period],
])('%s takes the years 1970 to 2199', (template, schema) => {
  const message = 'Use a year from 1970 to 2199';
  expect(
    [1969, 1970, 2199, 2200].map((year) => listMessages(schema, template.replace('YYYY', year))),
  ).toEqual([[message], [], [], [message]]);
  expect(listMessages(schema, template)).toEqual([expect.not.stringContaining(message)]);
});
