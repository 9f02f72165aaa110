import { expect } from 'vitest';
import { matchError, test } from '../../../test/fixtures';
import { sendReadings } from '../../../test/readingFixtures';

const getUsage = (district, period, station?) =>
  district.lead.get(`${district.path}/usage?period=${period}${station ? `&stationId=${station.id}` : ''}`);
const listVolumes = ({ buckets }) =>
  Object.fromEntries(
    buckets.filter(({ volumeM3 }) => volumeM3).map(({ period, volumeM3 }) => [period, volumeM3]),
  );
const listIncompletePeriods = ({ buckets }) =>
  buckets.filter(({ incomplete }) => incomplete).map(({ period }) => period);

test('an interval is split at local midnight, and a time zone change moves the split', async ({ server }) => {
  server.clock.setTime('2027-08-01T00:05+08:00');
  const district = await server.addDistrict({ timeZone: 'Asia/Shanghai' });
  const station = await district.addStation();
  await sendReadings(station, '2027-07-31T23:55+08:00', '2027-08-01T00:05+08:00', { flowM3s: 1 }, 10);
  expect(listVolumes(await getUsage(district, '2027'))).toEqual({ '2027-07': 300, '2027-08': 300 });

  await district.admin.delete(station.path);
  await district.admin.patch(district.path, { timeZone: 'Asia/Tokyo' });
  expect(listVolumes(await getUsage(district, '2027'))).toEqual({ '2027-08': 600 });
});

test('a 25-hour day holds 90,000 m³ at 1 m³/s', async ({ server }) => {
  const district = await server.addDistrict({ timeZone: 'America/Los_Angeles' });
  await sendReadings(await district.addStation(), '2026-11-01T00:00-07:00', '2026-11-02T00:00-08:00', {
    flowM3s: 1,
  });
  expect((await getUsage(district, '2026-11')).buckets[0]).toMatchObject({
    volumeM3: 90_000,
    incomplete: false,
  });
});

test('days follow the app’s time zone rules, by which Alberta stays on UTC−6 in winter', async ({
  server,
}) => {
  const district = await server.addDistrict({ timeZone: 'america/edmonton' });
  expect(district.timeZone).toBe('America/Edmonton');
  await sendReadings(
    await district.addStation(),
    '2027-01-31T23:55-06:00',
    '2027-02-01T00:05-06:00',
    { flowM3s: 1 },
    10,
  );
  expect(listVolumes(await getUsage(district, '2027'))).toEqual({ '2027-01': 300, '2027-02': 300 });
});

test('30 minutes count, a longer gap does not, and a late reading closes it', async ({
  district,
  station,
}) => {
  await station.sendReading({ at: '2027-07-13T07:59:59Z', flowM3s: 1 });
  await station.sendReading({ at: '2027-07-13T08:30:00Z', flowM3s: 2 });
  await station.sendReading({ at: '2027-07-13T09:00:00Z', flowM3s: 4 });
  await station.sendReading({ at: '2027-07-13T08:15:00Z', levelM: 1 });
  expect((await getUsage(district, '2027-07')).stations).toMatchObject([
    { volumeM3: 3600, incomplete: true },
  ]);
  await station.sendReading({ at: '2027-07-13T08:15:00Z', flowM3s: 3 });
  expect((await getUsage(district, '2027-07')).stations).toMatchObject([
    { volumeM3: 901 + 2700 + 3600, incomplete: false },
  ]);
});

test('a gap flags every day that it overlaps, up to now or the deletion', async ({
  server,
  district,
  station,
}) => {
  await sendReadings(station, '2027-07-02T12:00Z', '2027-07-04T00:00Z', { flowM3s: 1 });
  await sendReadings(station, '2027-07-06T00:30Z', '2027-07-13T08:30Z', { flowM3s: 1 });
  const gapDates = ['2027-07-04', '2027-07-05', '2027-07-06'];
  expect(listIncompletePeriods(await getUsage(district, '2027-07'))).toEqual(gapDates);

  server.clock.setTime('2027-07-14T06:00Z');
  const usage = await getUsage(district, '2027-07');
  expect(listIncompletePeriods(usage)).toEqual([...gapDates, '2027-07-13', '2027-07-14']);
  await district.admin.delete(station.path);
  server.clock.setTime('2027-08-03T00:00Z');
  expect(await getUsage(district, '2027-07')).toEqual({
    ...usage,
    stations: [{ ...usage.stations[0], archived: true }],
  });
  expect(listIncompletePeriods(await getUsage(district, '2027'))).toEqual(['2027-07']);
  expect((await getUsage(district, '2027-08')).stations).toEqual([]);
});

test('only billable stations enter the totals, and level stations have no usage', async ({
  district,
  station,
}) => {
  const headworks = await district.addStation({ name: 'Headworks', billable: false });
  const gauge = await district.addStation({ name: 'Gauge', kind: 'level' });
  for (const meter of [station, headworks, gauge])
    await sendReadings(meter, '2027-07-13T08:00Z', '2027-07-13T09:00Z', { flowM3s: 1 });
  expect(await getUsage(district, '2027-07')).toMatchObject({
    currency: 'USD',
    feeRatePerM3: '0.10',
    totalVolumeM3: 3600,
    totalFee: '360.00',
    stations: [
      { stationId: station.id, name: 'East Lateral', volumeM3: 3600, fee: '360.00' },
      { stationId: headworks.id, volumeM3: 3600, fee: null },
    ],
  });
  const headworksUsage = await getUsage(district, '2027-07', headworks);
  expect(headworksUsage).toMatchObject({ totalVolumeM3: 0, totalFee: '0.00' });
  expect(listVolumes(headworksUsage)).toEqual({ '2027-07-13': 3600 });

  await district.admin.patch(gauge.path, { kind: 'combined' });
  expect((await getUsage(district, '2027-07')).totalVolumeM3).toBe(7200);
});

test('a station that becomes level-only keeps its usage up to that day, and gains no usage or gap', async ({
  server,
  district,
  station,
}) => {
  await sendReadings(station, '2027-06-30T23:00Z', '2027-07-13T09:00Z', { flowM3s: 1 });
  const pastUsage = await getUsage(district, '2027-06');
  expect(pastUsage.totalFee).toBe('360.00');
  await district.admin.patch(station.path, { kind: 'level' });
  server.clock.setTime('2027-08-02T00:00Z');
  await district.admin.patch(station.path, { kind: 'level', levelMax: 4 });
  expect(await getUsage(district, '2027-06')).toEqual(pastUsage);
  expect(listIncompletePeriods(await getUsage(district, '2027'))).toEqual([]);

  await sendReadings(station, '2027-07-13T09:00Z', '2027-08-02T00:00Z', { flowM3s: 1 });
  const usage = await getUsage(district, '2027');
  expect(listVolumes(usage)).toEqual({ '2027-06': 3600, '2027-07': 13 * 86_400 });
  expect(listIncompletePeriods(usage)).toEqual([]);
  expect((await getUsage(district, '2027-08')).stations).toEqual([]);

  await district.admin.patch(station.path, { kind: 'flow' });
  expect((await getUsage(district, '2027-08')).totalVolumeM3).toBe(86_400);
});

test('reverse flow is netted and reported', async ({ district, station }) => {
  await sendReadings(station, '2027-07-13T08:00Z', '2027-07-13T09:00Z', (index) => ({
    flowM3s: [1, -3, 0][index],
  }));
  expect(await getUsage(district, '2027-07')).toMatchObject({
    totalFee: '-360.00',
    stations: [{ volumeM3: -3600, reverseVolumeM3: 5400 }],
  });
});

test('a new rate applies from its month and reprices no earlier one', async ({ district, station }) => {
  for (const month of ['04', '05', '06', '07'])
    await sendReadings(station, `2027-${month}-01T08:00Z`, `2027-${month}-01T08:30Z`, { flowM3s: 1 });
  await district.admin.patch(district.path, { feeRatePerM3: '0.30' });
  await district.admin.patch(district.path, { feeRatePerM3: '0.20', feeRateEffectiveMonth: '2027-05' });
  expect(
    await district.admin.patch(district.path, { feeRatePerM3: '0.40', feeRateEffectiveMonth: '2027-09' }),
  ).toMatchObject({ feeRatePerM3: '0.30' });
  const usage = await getUsage(district, '2027');
  expect(usage).toMatchObject({ totalFee: '1440.00', feeRatePerM3: '0.30', firstMonth: '2027-04' });
  expect(usage.buckets.slice(3, 7).map(({ fee }) => fee)).toEqual(['180.00', '360.00', '360.00', '540.00']);
  expect((await getUsage(district, '1999-01')).feeRatePerM3).toBe('0.10');
  expect(
    await district.admin.request('PATCH', district.path, { feeRateEffectiveMonth: '2027-05' }),
  ).toMatchObject(matchError(400, 'VALIDATION_FAILED'));
});

test('the default month of a new rate is that of the district’s time zone', async ({ server }) => {
  server.clock.setTime('2027-08-01T00:05+08:00');
  const district = await server.addDistrict({ timeZone: 'Asia/Shanghai' });
  expect((await district.admin.patch(district.path, { feeRatePerM3: '0' })).feeRates).toEqual([
    { effectiveMonth: null, feeRatePerM3: '0.10' },
    { effectiveMonth: '2027-08', feeRatePerM3: '0' },
  ]);
});

test("a malformed period and another district's station are refused", async ({ server, district, lead }) => {
  for (const period of ['', '27', '2027-13', '2027-6', '2027-06-01', '0000'])
    expect(await lead.request('GET', `${district.path}/usage?period=${period}`)).toMatchObject(
      matchError(400, 'VALIDATION_FAILED'),
    );
  const foreignStation = await (await server.addDistrict()).addStation();
  expect(
    await lead.request('GET', `${district.path}/usage?period=2027&stationId=${foreignStation.id}`),
  ).toMatchObject(matchError(404, 'NOT_FOUND'));
  expect(await getUsage(district, '2199')).toMatchObject({
    totalFee: '0.00',
    stations: [],
    firstMonth: null,
  });
});
