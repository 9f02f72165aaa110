import { MINUTE_MS, toIsoString } from '@headgate/domain';
import fc from 'fast-check';
import { expect } from 'vitest';
import { createApiClient } from '../../../test/apiClient';
import { test, waitUntilBlocked } from '../../../test/fixtures';
import { createReadings, sendReadings } from '../../../test/readingFixtures';
import { createAppendState } from '../readings/ingest';
import { ingestReadings } from '../readings/service';

/** Compares the station's rollups with an independent calculation in SQL from its stored readings. */
async function expectRollupsToMatchReadings(server, station, timeZone) {
  expect(
    await server.query(
      `SELECT start_at, flow_count, round(flow_sum::numeric, 6) AS flow_sum, flow_min, flow_max,
        level_count, round(level_sum::numeric, 6) AS level_sum, level_min, level_max
      FROM hourly_rollups WHERE station_id = $1 ORDER BY 1`,
      [station.id],
    ),
  ).toEqual(
    await server.query(
      `SELECT date_trunc('hour', at, $2) AS start_at,
        count(flow_m3s)::int AS flow_count, round(coalesce(sum(flow_m3s::numeric), 0), 6) AS flow_sum,
        min(flow_m3s) AS flow_min, max(flow_m3s) AS flow_max,
        count(level_m)::int AS level_count, round(coalesce(sum(level_m::numeric), 0), 6) AS level_sum,
        min(level_m) AS level_min, max(level_m) AS level_max
      FROM readings WHERE station_id = $1 GROUP BY 1 ORDER BY 1`,
      [station.id, timeZone],
    ),
  );
  expect(
    await server.query(
      'SELECT date, volume_m3, covered_ms FROM usage_days WHERE station_id = $1 AND covered_ms <> 0 ORDER BY 1',
      [station.id],
    ),
  ).toEqual(
    await server.query(
      `SELECT (minute AT TIME ZONE $2)::date AS date, round(sum(flow_m3s::numeric * 60), 3) AS volume_m3,
        count(*)::int * 60000 AS covered_ms
      FROM (
        SELECT *, lead(at) OVER (ORDER BY at) AS next_at FROM readings WHERE station_id = $1 AND flow_m3s IS NOT NULL
      ) AS flows, generate_series(at, next_at - interval '1 minute', interval '1 minute') AS minute
      WHERE next_at - at <= interval '30 minutes' GROUP BY 1 ORDER BY 1`,
      [station.id, timeZone],
    ),
  );
}

test('any order, batching and repetition of readings gives the same rollups and usage', async ({
  server,
}) => {
  const district = await server.addDistrict({ timeZone: 'Asia/Kolkata' });
  const valueArbitrary = fc.integer({ min: -2_000_000, max: 5_000_000 }).map((value) => value / 1e6);
  // Each metric is sent separately, within three hours of the midnight that ends a month.
  const readingsArbitrary = fc
    .uniqueArray(fc.tuple(fc.integer({ min: -36, max: 36 }), fc.option(valueArbitrary), valueArbitrary), {
      selector: ([step]) => step,
      minLength: 12,
      maxLength: 30,
    })
    .map((rows) =>
      rows.flatMap(([step, flowM3s, levelM]) => {
        const at = toIsoString(Date.parse('2027-07-01T00:00+05:30') + step * 5 * MINUTE_MS);
        return [
          { at, flowM3s },
          { at, levelM },
        ];
      }),
    );
  const deliveryArbitrary = readingsArbitrary.chain((readings) =>
    fc.record({
      readings: fc.shuffledSubarray([...readings, ...readings.slice(0, 10)], {
        minLength: readings.length + 10,
      }),
      batchSize: fc.integer({ min: 1, max: 12 }),
    }),
  );
  const getBuckets = async (station, period) =>
    (await district.lead.get(`${district.path}/usage?period=${period}&stationId=${station.id}`)).buckets;

  await fc.assert(
    fc.asyncProperty(deliveryArbitrary, async ({ readings, batchSize }) => {
      const [referenceStation, station] = [await district.addStation(), await district.addStation()];
      await referenceStation.device.post('/device/readings', { readings });
      for (let offset = 0; offset < readings.length; offset += batchSize)
        await station.device.post('/device/readings', {
          readings: readings.slice(offset, offset + batchSize),
        });
      await expectRollupsToMatchReadings(server, station, 'Asia/Kolkata');

      for (const month of (await getBuckets(station, '2027')).slice(5, 7)) {
        const days = await getBuckets(station, month.period);
        expect(days).toEqual(await getBuckets(referenceStation, month.period));
        expect(days.reduce((total, day) => total + day.volumeM3, 0)).toBeCloseTo(month.volumeM3, 6);
        expect(days.some((day) => day.incomplete)).toBe(month.incomplete);
      }
    }),
    { seed: 5, numRuns: 15 },
  );
});

test('concurrent readings during a time zone change are all counted once', async ({
  server,
  district,
  station,
}) => {
  const readings = createReadings(
    '2027-07-10T14:00Z',
    '2027-07-11T02:00Z',
    (index) => ({ flowM3s: index / 8 }),
    20,
  );
  await Promise.all([
    district.admin.patch(district.path, { timeZone: 'Asia/Kathmandu' }),
    ...[...readings, ...readings].map((reading) => station.sendReading(reading)),
  ]);
  await expectRollupsToMatchReadings(server, station, 'Asia/Kathmandu');
});

test('a reading that waited for its station during a time zone change uses the new zone', async ({
  server,
  station,
}) => {
  let request;
  await server.context.runTransaction(async (tx) => {
    await tx.$client.query('SELECT FROM stations FOR NO KEY UPDATE');
    request = sendReadings(station, '2027-07-10T18:00Z', '2027-07-10T19:00Z', { flowM3s: 1 });
    await waitUntilBlocked(server);
    await tx.$client.query("UPDATE districts SET time_zone = 'Asia/Kolkata'");
  });
  await request;
  await expectRollupsToMatchReadings(server, station, 'Asia/Kolkata');
});

test('a rebuild restores damaged rollups, and the job finishes an interrupted one', async ({
  server,
  district,
  station,
}) => {
  await sendReadings(
    station,
    '2027-03-12T00:00Z',
    '2027-03-16T00:00Z',
    (index) => ({ flowM3s: index % 7 === 0 ? index / 1000 : null, levelM: 1 }),
    1,
  );
  await server.query('UPDATE usage_days SET exact_volume_m3 = 1; DELETE FROM hourly_rollups');
  await district.admin.post(`${district.path}/rollups/rebuild`);
  await expectRollupsToMatchReadings(server, station, 'UTC');

  await server.query(
    "UPDATE districts SET time_zone = 'America/Boise'; INSERT INTO rollup_rebuilds (station_id) SELECT id FROM stations",
  );
  await server.runJobs();
  await expectRollupsToMatchReadings(server, station, 'America/Boise');
  expect(await server.query('SELECT FROM rollup_rebuilds')).toEqual([]);
});

test('appended readings follow what another instance or a time zone change wrote', async ({
  server,
  district,
  station,
}) => {
  const { url } = await server.startInstance();
  const devices = [station.device, createApiClient(() => url, station.device.token)];
  const readings = createReadings(
    '2027-07-10T16:00Z',
    '2027-07-10T20:00Z',
    (index) => ({ flowM3s: index }),
    15,
  );
  for (const [index, reading] of readings.entries()) {
    if (index === 10) await district.admin.patch(district.path, { timeZone: 'Asia/Kolkata' });
    await devices[Math.floor(index / 3) % 2].post('/device/readings', { readings: [reading] });
  }
  expect(await server.query('SELECT FROM readings')).toHaveLength(readings.length);
  await expectRollupsToMatchReadings(server, station, 'Asia/Kolkata');
});

test('writes that share a statement keep their own readings, also if one is stale or repeated', async ({
  server,
  district,
}) => {
  const stations = await Promise.all([0, 1, 2].map(() => district.addStation()));
  const appendState = createAppendState(server.context);
  for (const hour of [10, 11, 12]) {
    await district.admin.patch(stations[hour - 10].path, { levelMax: hour });
    const results = await Promise.all(
      [0, 1, 2, 0].map((index) => {
        const readings = createReadings(
          `2027-07-10T${hour}:00Z`,
          `2027-07-10T${hour}:59Z`,
          { flowM3s: index },
          10 * (index + 1),
        );
        return ingestReadings(server.context, stations[index].id, readings, appendState);
      }),
    );
    expect(results.map(({ acceptedCount }) => acceptedCount).sort()).toEqual([0, 2, 3, 6]);
  }
  for (const [index, station] of stations.entries()) {
    expect(
      await server.query('SELECT DISTINCT flow_m3s FROM readings WHERE station_id = $1', [station.id]),
    ).toEqual([{ flow_m3s: index }]);
    await expectRollupsToMatchReadings(server, station, 'UTC');
  }
});
