import { expect, test } from 'vitest';
import { formatAge, formatDuration, formatNumber } from './format';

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
