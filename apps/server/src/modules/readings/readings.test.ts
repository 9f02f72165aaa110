import { expect } from 'vitest';
import { getTestInstant, matchError, test } from '../../../test/fixtures';

const listReadings = async (district, station, query = '') =>
  (await district.lead.get(`${district.path}/readings?stationId=${station.id}${query}`)).items;

test('logger codes are missing values, and the other value is kept', async ({ district, station }) => {
  const codes = [null, undefined, 'NAN', 'INF', '-INF', -999, 6999, -6999, 7999, -7999, 9999, -9999, -999999];
  const readings = codes.flatMap((code, index) => [
    { at: getTestInstant(`08:${10 + index}:00`), flowM3s: code, levelM: 0 },
    { at: getTestInstant(`08:${10 + index}:30`), flowM3s: -1.5, levelM: code },
  ]);
  expect(await station.device.post('/device/readings', { readings })).toEqual({
    acceptedCount: 26,
    duplicateCount: 0,
    rejectedReadings: [],
  });
  expect(await listReadings(district, station)).toMatchObject(
    codes.flatMap(() => [
      { flowM3s: null, levelM: 0 },
      { flowM3s: -1.5, levelM: null },
    ]),
  );
});

test('the range limits are values, and an empty string or a value beyond them is missing', async ({
  district,
  station,
}) => {
  const readings = [
    { at: '2027-07-13T10:00:00+0200', flowM3s: 5000, levelM: 6000.1 },
    { at: '2027-07-13 08:01:00+00:00', flowM3s: -5000, levelM: -500.1 },
    { at: '2027-07-13T08:02Z', flowM3s: 5000.1, levelM: 6000 },
    { at: '2027-07-13T08:03Z', flowM3s: -5000.1, levelM: -500 },
    { at: '2027-07-13T08:04Z', flowM3s: '1.5', levelM: '' },
  ];
  await station.device.post('/device/readings', { readings });
  expect(await listReadings(district, station)).toMatchObject([
    { at: getTestInstant('08:00'), flowM3s: 5000, levelM: null },
    { at: getTestInstant('08:01'), flowM3s: -5000, levelM: null },
    { at: getTestInstant('08:02'), flowM3s: null, levelM: 6000 },
    { flowM3s: null, levelM: -500 },
    { flowM3s: 1.5, levelM: null },
  ]);
});

test('a rejected reading does not fail its batch', async ({ station }) => {
  const readings = [
    { at: getTestInstant('09:05:00'), levelM: 1 },
    { at: getTestInstant('09:05:01'), levelM: 1 },
    { at: getTestInstant('08:00'), flowM3s: 'NAN' },
    { at: '2027-07-13 08:00', levelM: 1 },
    { at: getTestInstant('08:00'), levelM: 'high' },
    null,
  ];
  expect(await station.device.post('/device/readings', { readings })).toEqual({
    acceptedCount: 1,
    duplicateCount: 0,
    rejectedReadings: [
      'FUTURE_TIMESTAMP',
      'NO_VALUE',
      'INVALID_READING',
      'INVALID_READING',
      'INVALID_READING',
    ].map((code, index) => ({ index: index + 1, code })),
  });
});

test('a resend fills a missing value and overwrites none', async ({ district, station }) => {
  await station.sendReading({ flowM3s: 1 });
  expect(await station.sendReading({ at: '2027-07-13T11:00:00+02:00', flowM3s: 9, levelM: 2 })).toMatchObject(
    { acceptedCount: 0, duplicateCount: 1 },
  );
  expect(await listReadings(district, station)).toMatchObject([
    { at: getTestInstant('09:00'), flowM3s: 1, levelM: 2 },
  ]);
  expect(await station.load()).toMatchObject({ flowM3s: 1, levelM: 2, status: 'online' });
});

test('a timestamp repeated within one batch is a duplicate', async ({ district, station }) => {
  const at = getTestInstant('08:59:59.123');
  const readings = [
    { at, flowM3s: 1 },
    { at, flowM3s: 2, levelM: 2 },
  ];
  expect(await station.device.post('/device/readings', { readings })).toMatchObject({
    acceptedCount: 1,
    duplicateCount: 1,
  });
  expect(await listReadings(district, station)).toMatchObject([{ at, flowM3s: 1, levelM: 2 }]);
});

test('backfill changes history only', async ({ district, station }) => {
  await station.sendReading({ levelM: 2 });
  await station.sendReading({ at: getTestInstant('08:50'), levelM: 3.5 });
  expect(await station.load()).toMatchObject({
    levelM: 2,
    status: 'online',
    lastReadingAt: getTestInstant('09:00'),
  });
  expect(await district.listEvents()).toEqual([]);
  expect(await listReadings(district, station)).toHaveLength(2);
});

test('concurrent batches leave the newest value on the station', async ({ station }) => {
  await Promise.all(
    Array.from({ length: 30 }, (_, index) =>
      station.sendReading({ at: getTestInstant(`08:${59 - index}`), levelM: index / 100 }),
    ),
  );
  expect(await station.load()).toMatchObject({ levelM: 0, lastReadingAt: getTestInstant('08:59') });
});

test('a reading is evaluated against a threshold edited since the previous one', async ({
  district,
  station,
}) => {
  await station.sendReading({ at: getTestInstant('08:59'), levelM: 1 });
  await district.admin.patch(station.path, { levelMax: 2 });
  await station.sendReading({ levelM: 2.5 });
  expect(await district.listEvents('threshold')).toHaveLength(1);
});

test('the reading list is half-open, oldest first and paged', async ({ district, lead, station }) => {
  for (const time of ['08:30', '08:00', '08:20', '08:10'])
    await station.sendReading({ at: getTestInstant(time), levelM: 1 });
  const path = `${district.path}/readings?stationId=${station.id}&from=${getTestInstant('08:00')}&to=${getTestInstant('08:30')}&limit=2`;
  const firstPage = await lead.get(path);
  const secondPage = await lead.get(`${path}&cursor=${firstPage.nextCursor}`);
  expect([...firstPage.items, ...secondPage.items].map(({ at }) => at)).toEqual(
    ['08:00', '08:10', '08:20'].map(getTestInstant),
  );
});

test('the sparkline keeps peaks and leaves gaps empty', async ({ lead, station }) => {
  for (const [time, levelM] of [
    ['07:40', 1],
    ['08:45', 3.4],
    ['09:00', 2],
  ])
    await station.sendReading({ at: getTestInstant(time), levelM });
  const { level } = await lead.get(`${station.path}/sparkline`);
  expect(level).toHaveLength(48);
  expect(level.slice(-4)).toEqual([null, 1, null, 3.4]);
});

test('oversized requests name their limit and store nothing', async ({ district, station }) => {
  const readings = Array.from({ length: 5001 }, () => ({ at: getTestInstant('08:00'), levelM: 1 }));
  const tooMany = await station.device.request('POST', '/device/readings', { readings });
  expect(tooMany).toMatchObject(matchError(400, 'VALIDATION_FAILED'));
  expect(tooMany.body.message).toContain('5000');
  const tooLarge = await station.device.request('POST', '/device/readings', {
    readings: [],
    padding: 'x'.repeat(1_050_000),
  });
  expect(tooLarge).toMatchObject(matchError(413, 'PAYLOAD_TOO_LARGE'));
  expect(tooLarge.body.message).toContain('1 MB');
  expect(await listReadings(district, station)).toEqual([]);
});
