import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  getDateRangeInterval,
  getDayStartMs,
  HOUR_MS,
  MINUTE_MS,
  resolveLocalDateTime,
  toIsoString,
  toLocalDate,
  toLocalDateTime,
} from './calendar';
import { formatDuration } from './format';

const resolveInLosAngeles = (date, time) => resolveLocalDateTime({ date, time }, 'America/Los_Angeles');

test('01:00 to 04:00 across the spring change lasts 2 h, and 02:30 does not exist', () => {
  const [[startMs], [endMs]] = ['01:00', '04:00'].map((time) => resolveInLosAngeles('2027-03-14', time));
  expect([startMs, endMs].map(toIsoString)).toEqual(['2027-03-14T09:00:00.000Z', '2027-03-14T11:00:00.000Z']);
  expect(formatDuration(endMs - startMs)).toBe('2 h');
  expect(resolveInLosAngeles('2027-03-14', '02:30')).toEqual([]);
});

test('a time in the repeated hour has two instants, earliest first', () => {
  expect(resolveInLosAngeles('2026-11-01', '01:30').map(toIsoString)).toEqual([
    '2026-11-01T08:30:00.000Z',
    '2026-11-01T09:30:00.000Z',
  ]);
});

test.each([
  ['America/Los_Angeles', '2026-11-01', 25],
  ['America/Santiago', '2026-09-06', 23],
  ['Asia/Kolkata', '2027-01-01', 24],
])('in %s, %s has %i hours', (timeZone, date, expectedHours) => {
  const { startMs, endMs } = getDateRangeInterval(date, date, timeZone);
  expect((endMs - startMs) / HOUR_MS).toBe(expectedHours);
});

test('local times round-trip, and a day starts at its first instant', () => {
  const timeZones = fc.constantFrom(
    'UTC',
    'America/Boise',
    'America/Santiago',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Africa/Cairo',
  );
  fc.assert(
    fc.property(fc.integer({ min: 28_000_000, max: 32_000_000 }), timeZones, (epochMinutes, timeZone) => {
      const local = toLocalDateTime(epochMinutes * MINUTE_MS, timeZone);
      expect(resolveLocalDateTime(local, timeZone)).toContain(epochMinutes * MINUTE_MS);
      const startMs = getDayStartMs(local.date, timeZone);
      expect(toLocalDate(startMs, timeZone)).toBe(local.date);
      expect(toLocalDate(startMs - 1, timeZone)).not.toBe(local.date);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
