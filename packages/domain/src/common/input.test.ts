import { expect, test } from 'vitest';
import { compareByName, createSearchMatcher, parseCoordinatePair, parseDecimal } from './input';

test.each([
  ['3,25', 3.25],
  ['-33,87', -33.87],
  [' 0 ', 0],
  ['0,125', 0.125],
  ['−114.25', -114.25],
  ['.5', 0.5],
  ['1.200', 1.2],
  ['', null],
])('parseDecimal(%j) is %s', (text, value) => expect(parseDecimal(text)).toEqual({ value }));

test.each([
  ['1,2,3', 'only one decimal'],
  ['1,200.5', 'only one decimal'],
  ['1,200', 'write 1200 or 1.200'],
  ['3 m', 'digits only'],
  ['1e3', 'digits only'],
])('parseDecimal(%j) names the cause', (text, cause) => expect(parseDecimal(text).error).toContain(cause));

test.each([
  '43.41, -114.25',
  '43.41,-114.25',
  '(43.41°, -114.25°)',
  '43,41 -114,25',
  '43,41; -114,25',
  '43,41, -114,25',
  '43.41\t-114.25',
])('%j is a coordinate pair', (text) =>
  expect(parseCoordinatePair(text)).toEqual({ lat: 43.41, lng: -114.25 }),
);

test.each(['43,41', '43.41', '43.41, ', 'north, west', '43° 24.6', '-33 52.2', '43, 41'])(
  '%j is not a coordinate pair',
  (text) => {
    expect(parseCoordinatePair(text)).toBeNull();
  },
);

test('search ignores case, accents and word order', () => {
  expect(['Presa del Cañón', 'Canal 3'].filter(createSearchMatcher(' CANON presa'))).toEqual([
    'Presa del Cañón',
  ]);
});

test('names sort by their numbers, ignoring case and accents', () => {
  const names = ['Écluse', 'mile 3', 'Mile 12', 'Zanja'];
  expect(
    names
      .toReversed()
      .map((name) => ({ name }))
      .sort(compareByName),
  ).toEqual(names.map((name) => ({ name })));
});
