import '../polyfills';
import { formatNumber, resolveLocalDateTime, toLocalDateTime } from '@headgate/domain';

test.each([
  ['America/Los_Angeles', '02:40'],
  ['America/St_Johns', '07:10'],
  ['UTC', '09:40'],
  ['Asia/Kolkata', '15:10'],
  ['Asia/Calcutta', '15:10'],
  ['Asia/Kathmandu', '15:25'],
  ['Europe/Kyiv', '12:40'],
  ['Australia/Adelaide', '19:10'],
])('with the phone’s Intl polyfill, 09:40 UTC in %s is %s', (timeZone, time) => {
  expect(Intl.DateTimeFormat.polyfilled).toBe(true);
  expect(toLocalDateTime('2027-07-13T09:40:00Z', timeZone)).toEqual({ date: '2027-07-13', time });
});

test('the polyfill knows the daylight saving changes', () => {
  expect(resolveLocalDateTime({ date: '2027-03-14', time: '02:30' }, 'America/Los_Angeles')).toEqual([]);
  expect(resolveLocalDateTime({ date: '2030-11-03', time: '01:30' }, 'America/Los_Angeles')).toHaveLength(2);
});

test.each([
  ['America/Vancouver', '2027-01-15T13:00:00Z'],
  ['America/Edmonton', '2027-01-15T12:00:00Z'],
  ['America/Coyhaique', '2027-01-15T09:00:00Z'],
  ['Africa/Casablanca', '2027-01-15T06:00:00Z'],
])('by tzdata 2026c, 06:00 in %s is %s', (timeZone, expected) => {
  expect(resolveLocalDateTime({ date: '2027-01-15', time: '06:00' }, timeZone)).toEqual([
    Date.parse(expected),
  ]);
});

test('numbers are grouped and rounded half up, as on the server', () => {
  expect(Intl.NumberFormat.polyfilled).toBe(true);
  expect([1200, 3.125, -0.001].map((value) => formatNumber(value))).toEqual(['1,200.00', '3.13', '0.00']);
});
