import { expect } from 'vitest';
import { matchError, test } from '../../../test/fixtures';
import { sendReadings } from '../../../test/readingFixtures';

const getPath = (district, stations, metric, from, to = from) =>
  `${district.path}/statistics?stationIds=${stations.map(({ id }) => id)}&metric=${metric}&from=${from}&to=${to}`;
const toEpochSeconds = (instant) => Date.parse(instant) / 1000;

test('a raw series covers whole local days, in the order of the requested stations', async ({ server }) => {
  const district = await server.addDistrict({ timeZone: 'Asia/Kolkata' });
  const [station, silentStation] = [await district.addStation(), await district.addStation()];
  await sendReadings(
    station,
    '2027-07-09T12:00+05:30',
    '2027-07-12T00:00+05:30',
    (index) => ({ flowM3s: 9, levelM: [7, 0, 2, null, 4, 7][index] }),
    720,
  );
  const { series } = await district.lead.get(
    getPath(district, [silentStation, station], 'level', '2027-07-10', '2027-07-11'),
  );
  expect(series).toEqual([
    {
      stationId: silentStation.id,
      resolution: 'raw',
      timestamps: [],
      values: [],
      dailyAverages: [],
      min: null,
      max: null,
      avg: null,
    },
    {
      stationId: station.id,
      resolution: 'raw',
      timestamps: ['2027-07-10T00:00+05:30', '2027-07-10T12:00+05:30', '2027-07-11T12:00+05:30'].map(
        toEpochSeconds,
      ),
      values: [0, 2, 4],
      dailyAverages: [
        { date: '2027-07-10', value: 1 },
        { date: '2027-07-11', value: 4 },
      ],
      min: 0,
      max: 4,
      avg: 2,
    },
  ]);
});

test('above 2,000 points a series has local hours, and the summary of the raw readings', async ({
  server,
}) => {
  const district = await server.addDistrict({ timeZone: 'Asia/Kolkata' });
  const station = await district.addStation();
  const path = getPath(district, [station], 'flow', '2027-07-01', '2027-07-03');
  await sendReadings(
    station,
    '2027-07-01T00:00+05:30',
    '2027-07-02T09:19+05:30',
    (index) => ({ flowM3s: [-59, 121][index] ?? 1 }),
    1,
  );
  const [rawSeries] = (await district.lead.get(path)).series;
  expect([rawSeries.resolution, rawSeries.values.length]).toEqual(['raw', 2000]);

  await station.sendReading({ at: '2027-07-02T20:45:00+05:30', flowM3s: 10 });
  const [series] = (await district.lead.get(path)).series;
  expect(series).toMatchObject({
    resolution: 'hour',
    min: -59,
    max: 121,
    values: [2, ...Array(33).fill(1), 10],
  });
  expect(series.timestamps.slice(-2)).toEqual(
    ['2027-07-02T09:00+05:30', '2027-07-02T20:00+05:30'].map(toEpochSeconds),
  );
  expect(series.avg).toBeCloseTo(2070 / 2001, 5);
  expect(series.dailyAverages[1].value).toBeCloseTo(570 / 561, 5);
});

test('90 days and 4 stations are the limits', async ({ server, district, lead, station }) => {
  const requestStatistics = (stations, from, to) =>
    lead.request('GET', getPath(district, stations, 'flow', from, to));
  expect((await requestStatistics([station], '2027-01-01', '2027-03-31')).status).toBe(200);
  expect(await requestStatistics([station], '2027-01-01', '2027-04-01')).toMatchObject(
    matchError(400, 'VALIDATION_FAILED', {
      fields: { to: 'This range has 91 days. The maximum is 90 days.' },
    }),
  );
  const stations = await Promise.all(Array.from({ length: 4 }, () => district.addStation()));
  expect((await requestStatistics(stations, '2027-01-01')).body.series).toHaveLength(4);
  for (const response of [
    await requestStatistics([...stations, station], '2027-01-01'),
    await requestStatistics([], '2027-01-01'),
    await requestStatistics([station], '2027-01-02', '2027-01-01'),
    await requestStatistics([station], '2027-02-30'),
  ])
    expect(response).toMatchObject(matchError(400, 'VALIDATION_FAILED'));
  const foreignStation = await (await server.addDistrict()).addStation();
  expect(await requestStatistics([station, foreignStation], '2027-01-01')).toMatchObject(
    matchError(404, 'NOT_FOUND'),
  );
});
