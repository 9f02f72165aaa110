import '../polyfills';
import { resolveLocalDateTime, toLocalDateTime } from '@headgate/domain';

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
