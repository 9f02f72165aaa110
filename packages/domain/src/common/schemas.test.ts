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

test.each([
  '2027-07-13T11:00:00+02:00',
  '2027-07-13T11:00:00+0200',
  '2027-07-13 03:00:00.000000-06',
  '2027-07-13T14:30+05:30',
  '20270713T090000Z',
])('%s is 09:00 UTC', (text) => expect(instantSchema.parse(text)).toBe('2027-07-13T09:00:00.000Z'));

test.each([
  '2027-07-13T09:00:00',
  '2027-07-13 09:00',
  '2027-07-13',
  '2027-07T09:00Z',
  '2027-02-30T09:00:00Z',
  '2027-07-13T09:60:00Z',
  '2027-07-13T09:00:00+25:00',
])('%s is not an instant', (text) => {
  expect(listMessages(instantSchema, text)).toEqual([expect.stringContaining('with Z or an offset')]);
});
