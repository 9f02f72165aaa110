import { expect } from 'vitest';
import { getTestInstant, test } from '../../../test/fixtures';

test('a value above its threshold is one alarm; an equal value is none', async ({
  server,
  district,
  station,
}) => {
  await station.sendReading({ levelM: 3, flowM3s: 6 });
  expect((await station.load()).status).toBe('online');
  for (const time of ['09:01', '09:02', '09:20']) {
    await server.advanceTo(getTestInstant(time));
    await station.sendReading({ levelM: 3.2, flowM3s: 1 });
  }
  expect((await station.load()).status).toBe('alarm');
  expect(await district.listEvents()).toMatchObject([
    { type: 'threshold', stationId: station.id, message: 'Level 3.20 m is above the 3.00 m limit' },
  ]);
});

test('suppression delays the event of a lasting alarm', async ({ server, district, station }) => {
  for (const [time, levelM] of [
    ['09:00', 3.2],
    ['09:02', 2],
    ['09:05', 3.3],
  ]) {
    await server.advanceTo(getTestInstant(time));
    await station.sendReading({ levelM });
  }
  await server.advanceTo(getTestInstant('09:25'));
  expect((await district.listEvents()).map(({ at }) => at)).toEqual(['09:00', '09:10'].map(getTestInstant));
});

test('a suppressed alarm that ends in time has no event', async ({ server, district, station }) => {
  for (const [time, levelM] of [
    ['09:00', 3.2],
    ['09:02', 2],
    ['09:05', 3.3],
    ['09:07', 2],
  ]) {
    await server.advanceTo(getTestInstant(time));
    await station.sendReading({ levelM });
  }
  await server.advanceTo(getTestInstant('09:25'));
  expect(await district.listEvents()).toHaveLength(1);
});

test('each exceeded threshold gets its own event', async ({ server, district, station }) => {
  await station.sendReading({ levelM: 3.001, flowM3s: 7 });
  await server.advanceTo(getTestInstant('09:25'));
  expect(await district.listEvents()).toMatchObject([
    { at: getTestInstant('09:00'), message: 'Flow 7.00 m³/s is above the 6.00 m³/s limit' },
    { at: getTestInstant('09:10'), message: 'Level 3.001 m is above the 3.000 m limit' },
  ]);
});

test('offline begins after exactly 30 minutes and takes precedence over alarm', async ({
  server,
  district,
  station,
}) => {
  await server.startInstance();
  await station.sendReading({ levelM: 3.2, flowM3s: 1 });
  await server.advanceTo(getTestInstant('09:30'));
  expect((await station.load()).status).toBe('alarm');
  await server.advanceTo(getTestInstant('09:30:01'));
  expect(await station.load()).toMatchObject({ status: 'offline', levelM: 3.2 });
  await server.advanceTo(getTestInstant('10:30'));
  expect(await district.listEvents('offline')).toMatchObject([{ message: 'No readings since 09:00' }]);
});

test('a silent sensor keeps its alarm for 30 minutes, then is named in an event', async ({
  server,
  district,
  station,
}) => {
  await station.sendReading({ levelM: 3.2, flowM3s: 1 });
  await server.advanceTo(getTestInstant('09:20'));
  await station.sendReading({ flowM3s: 2 });
  expect(await station.load()).toMatchObject({ status: 'alarm', levelM: 3.2, flowM3s: 2 });
  await server.advanceTo(getTestInstant('09:31'));
  expect(await station.load()).toMatchObject({ status: 'online', levelM: null, flowM3s: 2 });
  expect(await district.listEvents('offline')).toMatchObject([
    { message: 'No readings from the level sensor since 09:00' },
  ]);
});

test('editing a threshold re-evaluates the status', async ({ district, station }) => {
  await station.sendReading({ levelM: 2.5 });
  expect((await district.admin.patch(station.path, { levelMax: 0 })).status).toBe('alarm');
  expect(await district.admin.patch(station.path, { levelMax: null })).toMatchObject({
    status: 'online',
    levelMax: null,
    flowMax: 6,
  });
  expect(await district.listEvents()).toMatchObject([{ type: 'threshold' }]);
});

test('a station that never reported has no event until a stale first reading', async ({
  server,
  district,
  station,
}) => {
  await server.advanceTo(getTestInstant('10:00'));
  expect(await station.load()).toMatchObject({ status: 'offline', lastReadingAt: null });
  expect(await district.listEvents()).toEqual([]);
  await station.sendReading({ at: getTestInstant('09:29'), levelM: 3.5 });
  expect((await station.load()).status).toBe('offline');
  expect(await district.listEvents()).toMatchObject([{ type: 'offline' }]);
});

test('after downtime, only the station that stays silent for 15 minutes gets an event', async ({
  server,
  district,
}) => {
  const stations = await Promise.all(
    Array.from({ length: 50 }, (_, index) => district.addStation({ name: `Station ${index}` })),
  );
  await Promise.all(stations.map((station) => station.sendReading({ levelM: 1 })));
  await server.runJobs();
  await server.restartAt(getTestInstant('09:40'));
  await server.advanceTo(getTestInstant('09:54'));
  expect((await stations[1].load()).status).toBe('offline');
  expect(await district.listEvents()).toEqual([]);
  await Promise.all(stations.slice(1).map((station) => station.sendReading({ levelM: 1 })));
  await server.advanceTo(getTestInstant('09:55'));
  expect(await district.listEvents()).toMatchObject([{ type: 'offline', stationId: stations[0].id }]);
});

test.for([
  [['09:33:00'], '09:33:00'],
  [['09:33:01'], '09:48:01'],
  [['09:40', '10:00'], '10:15'],
])(
  'downtime from 09:28 with restarts at %j delays the offline event to %s',
  async ([restartTimes, expectedTime], { server, district, station }) => {
    await station.sendReading({ levelM: 1 });
    await server.advanceTo(getTestInstant('09:28'));
    for (const time of restartTimes) {
      await server.restartAt(getTestInstant(time));
      await server.runJobs();
    }
    await server.advanceTo(getTestInstant('10:20'));
    expect(await district.listEvents()).toMatchObject([{ at: getTestInstant(expectedTime) }]);
  },
);

test('after downtime, neither an edit nor a logger that sends each metric separately raises an event', async ({
  server,
  district,
  station,
}) => {
  await station.sendReading({ levelM: 1, flowM3s: 1 });
  await server.runJobs();
  await server.restartAt(getTestInstant('09:40'));
  await district.admin.patch(station.path, { name: 'Renamed' });
  await station.sendReading({ levelM: 1 });
  await station.sendReading({ flowM3s: 1 });
  await server.advanceTo(getTestInstant('10:00'));
  expect(await district.listEvents()).toEqual([]);
});
