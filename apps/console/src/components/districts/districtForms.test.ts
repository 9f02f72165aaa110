import { expect, test } from 'vitest';
import { districtFormSchema } from './districtForms';

const parseRate = (text) => districtFormSchema.shape.feeRatePerM3.safeParse(text);

test.each([
  ['0', '0'],
  [' 0,10 ', '0.10'],
  [',5', '0.5'],
  ['0,125', '0.125'],
  ['０．０３', '0.03'],
  ['123456789.000001', '123456789.000001'],
])('the typed rate "%s" is sent as %s', (text, expected) => {
  expect(parseRate(text).data).toBe(expected);
});

test.each([
  ['1,200', 'The comma is ambiguous'],
  ['1,2,3', 'only one decimal'],
  ['$0.03', 'digits only'],
  ['', 'Enter a rate'],
  ['-1', 'Enter a rate'],
  ['0.0000001', 'at most 6 decimals'],
])('the typed rate "%s" is refused with "%s"', (text, message) => {
  expect(parseRate(text).error.issues[0].message).toContain(message);
});

test('a currency code is accepted in any case, and a three-letter name is refused', () => {
  const { currency } = districtFormSchema.shape;
  expect(currency.parse(' jpy ')).toBe('JPY');
  expect(currency.safeParse('yen').error.issues[0].message).toBe('Choose a currency from the list');
});
