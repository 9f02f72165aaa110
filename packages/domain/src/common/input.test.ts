import { expect, test } from 'vitest';
import { formatAge, formatDuration, formatNumber } from './format';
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

test.each(['43,41', '43.41', '43.41, ', 'north, west'])('%j is not a coordinate pair', (text) => {
  expect(parseCoordinatePair(text)).toBeNull();
});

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

test('zero is a value, and an unknown value is a dash', () => {
  expect([0, -0.001, -1.5, 1200, null].map((value) => formatNumber(value))).toEqual([
    '0.00',
    '0.00',
    '-1.50',
    '1,200.00',
    '–',
  ]);
});

test('durations and ages use their most significant units', () => {
  expect([1, 12_000_000, 187_260_000].map(formatDuration)).toEqual(['1 min', '3 h 20 min', '2 d 4 h']);
  expect([-5000, 2_820_000, 7_200_000].map((ageMs) => formatAge(0, ageMs))).toEqual([
    'just now',
    '47 min ago',
    '2 h ago',
  ]);
});
