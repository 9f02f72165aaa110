import { addLocalDays, eventTypes, HOUR_MS, toIsoString, toLocalDate } from '@headgate/domain';
import fc from 'fast-check';
import { expect } from 'vitest';
import { addEvents } from '../../../test/eventFixtures';
import { getTestInstant, matchError, test } from '../../../test/fixtures';

test('the first acknowledgement stands, with its user and time, and reaches the stream', async ({
  server,
  district,
  lead,
  station,
}) => {
  const inspector = await district.addUser('inspector');
  await station.sendReading({ levelM: 3.2 });
  const path = `${district.path}/events/${(await district.listEvents())[0].id}`;
  const stream = await lead.openStream(`${district.path}/stream`);

  server.clock.setTime(getTestInstant('09:03'));
  const event = await inspector.post(`${path}/acknowledge`);
  expect(event).toMatchObject({
    acknowledgedBy: inspector.user.id,
    acknowledgedByName: 'East Inspector',
    acknowledgedAt: getTestInstant('09:03'),
  });
  server.clock.setTime(getTestInstant('09:04'));
  expect(await lead.post(`${path}/acknowledge`)).toEqual(event);
  expect(await lead.get(path)).toEqual(event);
  await expect.poll(() => stream.listMessages('event').at(-1)).toEqual(event);
});

test('concurrent acknowledgements of overlapping events agree on one user per event', async ({
  server,
  district,
  lead,
  station,
}) => {
  await addEvents(server, station, Array(20).fill({}));
  const eventIds = (await district.listEvents()).map(({ id }) => id);
  const results = await Promise.all(
    [lead, district.admin, lead, district.admin].map((client, index) =>
      client.post(`${district.path}/events/acknowledge`, {
        eventIds: index % 2 ? eventIds.toReversed() : eventIds,
      }),
    ),
  );
  const events = await district.listEvents();
  expect(events.filter(({ acknowledgedBy }) => acknowledgedBy)).toHaveLength(20);
  for (const { items } of results) expect(items).toEqual(events);
});

test('a viewer and a user of another district cannot acknowledge', async ({ server, district, station }) => {
  await station.sendReading({ levelM: 3.2 });
  const [event] = await district.listEvents();
  const viewer = await district.addUser('viewer');
  const other = await server.addDistrict();
  const body = { eventIds: [event.id] };

  for (const suffix of [`${event.id}/acknowledge`, 'acknowledge']) {
    expect(await viewer.request('POST', `${district.path}/events/${suffix}`, body)).toMatchObject(
      matchError(403, 'FORBIDDEN'),
    );
  }
  for (const path of [district, other].map((owner) => `${owner.path}/events/${event.id}`)) {
    expect(await other.lead.request('GET', path)).toMatchObject(matchError(404, 'NOT_FOUND'));
    expect(await other.lead.request('POST', `${path}/acknowledge`)).toMatchObject(
      matchError(404, 'NOT_FOUND'),
    );
  }
  expect(await other.lead.post(`${other.path}/events/acknowledge`, body)).toEqual({ items: [] });
  expect(await viewer.get(`${district.path}/events/${event.id}`)).toEqual(event);
});

test('outstanding events exclude gate operations and acknowledged events; their count stops at 100', async ({
  server,
  district,
  lead,
  station,
}) => {
  await addEvents(
    server,
    station,
    eventTypes.map((type) => ({ type })),
  );
  await lead.post(`${district.path}/events/${(await district.listEvents('offline'))[0].id}/acknowledge`);
  const { items } = await lead.get(`${district.path}/events?onlyOutstanding=true`);
  expect(items.map(({ type }) => type)).toEqual(['videoOffline', 'gateFault', 'threshold']);
  expect(await lead.get(`${district.path}/event-summary`)).toEqual({ outstandingCount: 3 });
  await addEvents(server, station, Array(100).fill({}));
  expect(await lead.get(`${district.path}/event-summary`)).toEqual({ outstandingCount: 100 });
  expect((await lead.get(`${district.path}/events`)).items, 'default page size').toHaveLength(50);
});

test('the pages of any filter hold each matching event once, with both local end days included', async ({
  server,
}) => {
  const timeZone = 'America/Los_Angeles';
  const district = await server.addDistrict({ timeZone });
  // Each hour and its preceding millisecond, twice, around the 23-hour day of 14 March.
  const events = Array.from({ length: 4 * 60 }, (_, index) => ({
    at: toIsoString(Date.parse('2027-03-13T07:00:00Z') + (index >> 2) * HOUR_MS - (index % 4 < 2 ? 1 : 0)),
    type: eventTypes[index % eventTypes.length],
    message: String(index),
  }));
  await addEvents(server, await district.addStation(), events);

  const property = fc.asyncProperty(
    fc.nat(3),
    fc.nat(2),
    fc.constantFrom(undefined, ...eventTypes),
    fc.integer({ min: 9, max: 70 }),
    async (startDayIndex, extraDayCount, type, limit) => {
      const from = addLocalDays('2027-03-12', startDayIndex);
      const to = addLocalDays(from, extraDayCount);
      const items = [];
      let cursor;
      do {
        const query = new URLSearchParams({
          from,
          to,
          limit,
          ...(type && { type }),
          ...(cursor && { cursor }),
        });
        const page = await district.lead.get(`${district.path}/events?${query}`);
        items.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      const expected = events.filter((event) => {
        const date = toLocalDate(event.at, timeZone);
        return date >= from && date <= to && (!type || event.type === type);
      });
      expect(items).toMatchObject(expected.reverse());
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 20 });
});

test('an invalid filter is refused', async ({ district, lead }) => {
  for (const query of [
    'from=2027-07-02&to=2027-07-01',
    'from=2027-02-30',
    'type=flood',
    'type=offline&onlyOutstanding=true',
    'limit=201',
    'cursor=x',
  ]) {
    expect(await lead.request('GET', `${district.path}/events?${query}`), query).toMatchObject(
      matchError(400, 'VALIDATION_FAILED'),
    );
  }
});
