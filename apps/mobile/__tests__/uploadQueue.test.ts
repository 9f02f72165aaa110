import fc from 'fast-check';
import { RequestError } from '@/services/requestError';
import { createApiError, createId, createQueueFixture, orders } from './support/queueFixtures';

const drainMicrotasks = () => new Promise(jest.requireActual('timers').setImmediate);

const responses = {
  success: { isCommitted: true, error: null },
  disconnect: { isCommitted: false, error: new RequestError() },
  lostResponse: { isCommitted: true, error: new RequestError() },
  gatewayTimeout: { isCommitted: true, error: new RequestError(504) },
  serverError: { isCommitted: false, error: createApiError(500, 'INTERNAL_ERROR') },
  rateLimit: { isCommitted: false, error: createApiError(429, 'RATE_LIMITED') },
  expiredToken: { isCommitted: false, error: createApiError(401, 'UNAUTHENTICATED') },
};

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'track',
    'track',
    'track',
    'checkIn',
    'photo',
    'flush',
    'flush',
    'flush',
    'restart',
  ),
  order: fc.constantFrom(...orders),
  pointCount: fc.constantFrom(1, 2, 60),
  /** Outcomes of the next requests; a flush step leaves the request after them in flight. */
  responseNames: fc.array(fc.oneof(fc.constant('success'), fc.constantFrom(...Object.keys(responses))), {
    maxLength: 6,
  }),
  /** Lets the step overlap with the next one. */
  isOverlapping: fc.boolean(),
});

test('nothing is lost, duplicated or reordered by disconnects, lost responses, 5xx, 401 and restarts', async () => {
  async function runSteps(steps) {
    const fixture = createQueueFixture();
    const expectedItems = [];
    let pendingRequest = null;
    fixture.handleRequest = (_type, commitRequest) =>
      new Promise((resolve, reject) => (pendingRequest = { commitRequest, resolve, reject }));

    for (const { action, order, pointCount, responseNames, isOverlapping } of steps) {
      const addExpectedItem = (values) =>
        expectedItems.push({ id: createId(expectedItems.length), workOrderId: order.id, ...values }) - 1;
      if (action === 'track') {
        for (let count = 0; count < pointCount; count++)
          fixture.addTrackPoint(addExpectedItem({ type: 'track' }), order);
      } else if (action === 'checkIn' || action === 'photo') {
        const photoRef = action === 'photo' ? createId(expectedItems.length) : null;
        await fixture.addCheckIn(
          addExpectedItem({ type: 'checkIn', photoRef }),
          photoRef && 'file:///photo.jpg',
          order,
        );
      } else if (action === 'flush') {
        for (const { isCommitted, error } of responseNames.map((name) => responses[name])) {
          Promise.allSettled([fixture.queue.flushEntries()]);
          await drainMicrotasks();
          if (isCommitted) pendingRequest?.commitRequest();
          if (error) pendingRequest?.reject(error);
          else pendingRequest?.resolve();
          pendingRequest = null;
        }
        Promise.allSettled([fixture.queue.flushEntries()]);
      } else {
        await drainMicrotasks();
        if (responses[responseNames[0]]?.isCommitted) pendingRequest?.commitRequest();
        pendingRequest = null;
        fixture.restartApp();
      }
      if (!isOverlapping) await drainMicrotasks();
    }
    await drainMicrotasks();
    fixture.handleRequest = async (_type, commitRequest) => commitRequest();
    fixture.restartApp();
    await fixture.queue.flushEntries();

    // Between two check-ins, the track points of different orders are independent.
    for (const order of orders) {
      const selectItems = (items) =>
        items
          .filter(({ type, workOrderId }) => type === 'checkIn' || workOrderId === order.id)
          .map(({ id, workOrderId, photoRef }) => `${id} ${workOrderId} ${photoRef}`);
      expect(selectItems([...fixture.receivedItems.values()])).toEqual(selectItems(expectedItems));
    }
    expect([fixture.storage.values.size, fixture.files.size]).toEqual([0, 0]);
  }
  await fc.assert(fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 50, size: 'max' }), runSteps), {
    seed: 6,
    numRuns: 100,
  });
});

test('15,000 points fit beside a full cache within Android’s limits, at a constant cost per append', async () => {
  const fixture = createQueueFixture();
  fixture.storage.values.set('headgate.cache', 'x'.repeat(1_500_000));
  const bytesPerThousand = [];
  for (let index = 0; index < 15_000; index++) {
    await fixture.addTrackPoint(index);
    if (index % 1000 < 999) continue;
    bytesPerThousand.push(fixture.storage.writtenBytes);
    fixture.storage.writtenBytes = 0;
  }
  expect(bytesPerThousand).toEqual(Array(15).fill(bytesPerThousand[0]));

  fixture.restartApp();
  await fixture.queue.flushEntries();
  expect(fixture.listReceivedIndexes()).toEqual([...Array(15_000).keys()]);
  expect(fixture.requestTypes).toHaveLength(30);
});

function refuseRequests(fixture, refusedType, error) {
  fixture.handleRequest = async (type, commitRequest) => {
    if (type === refusedType) throw error;
    commitRequest();
  };
}

test('a refused item stays at the head, also after a restart, until it is retried or discarded', async () => {
  const fixture = createQueueFixture();
  refuseRequests(fixture, 'checkIn', createApiError(409, 'DISTANCE_EXCEEDED'));
  await fixture.addCheckIn(0, 'file:///photo.jpg');
  await fixture.addTrackPoint(1);
  await fixture.queue.flushEntries();
  fixture.restartApp();
  await fixture.queue.flushEntries();
  expect(fixture.queue.store.getValue()[0].refusal).toEqual({
    message: expect.stringContaining('100 m'),
    isPhotoRefused: false,
  });

  await fixture.queue.clearRefusal();
  await fixture.queue.flushEntries();
  expect(fixture.requestTypes).toEqual(['photo', 'checkIn', 'checkIn']);

  await fixture.queue.discardRefusedEntries();
  await fixture.queue.discardRefusedEntries();
  await fixture.queue.flushEntries();
  expect(fixture.listReceivedIndexes()).toEqual([1]);
  expect(fixture.files.size).toBe(0);
});

test.each([
  ['not an image', (fixture) => refuseRequests(fixture, 'photo', createApiError(400, 'VALIDATION_FAILED'))],
  ['too large for a proxy', (fixture) => refuseRequests(fixture, 'photo', new RequestError(413))],
  ['missing', (fixture) => fixture.files.clear()],
])('a check-in whose photo is %s can be sent without it', async (_cause, invalidatePhoto) => {
  const fixture = createQueueFixture();
  await fixture.addCheckIn(0, 'file:///photo.jpg');
  invalidatePhoto(fixture);
  await fixture.queue.flushEntries();
  expect(fixture.queue.store.getValue()[0].refusal.isPhotoRefused).toBe(true);

  await fixture.queue.clearRefusal({ shouldDropPhoto: true });
  await fixture.queue.flushEntries();
  expect([...fixture.receivedItems.values()]).toMatchObject([{ type: 'checkIn', photoRef: null }]);
});

test('sign-out stops a flush, and the rest is sent only by the same user', async () => {
  const fixture = createQueueFixture();
  await fixture.addCheckIn(0);
  await fixture.addCheckIn(1);
  fixture.handleRequest = async (_type, commitRequest) => {
    commitRequest();
    fixture.queue.setTransport(null);
  };
  await fixture.queue.flushEntries();
  fixture.restartApp('colleague');
  await fixture.queue.flushEntries();
  expect(fixture.listReceivedIndexes()).toEqual([0]);

  fixture.restartApp();
  await fixture.queue.flushEntries();
  expect(fixture.listReceivedIndexes()).toEqual([0, 1]);
});

test('a flush ends although a new point arrives during every request', async () => {
  const fixture = createQueueFixture();
  fixture.handleRequest = (_type, commitRequest) =>
    fixture.addTrackPoint(fixture.requestTypes.length).then(commitRequest);
  await fixture.addTrackPoint(0);
  await fixture.queue.flushEntries();
  await fixture.queue.flushEntries();
  expect(fixture.listReceivedIndexes()).toEqual([0, 1]);
});

test('a check-in that does not fit in storage is rejected, and the queue keeps working', async () => {
  const fixture = createQueueFixture();
  await fixture.addCheckIn(0, 'file:///photo.jpg');
  fixture.storage.values.set('other', 'x'.repeat(6 * 1024 * 1024));
  await expect(fixture.addCheckIn(1, 'file:///photo.jpg')).rejects.toThrow('full');
  await fixture.queue.flushEntries();
  expect(fixture.listReceivedIndexes()).toEqual([0]);
  expect(fixture.files.size).toBe(0);
});

test('a queue stored in format v1 is sent', async () => {
  const fixture = createQueueFixture();
  const fix = '"at":"2027-07-13T09:00:00.000Z","lat":43.38,"lng":-114.22,"accuracyM":8';
  fixture.files.set('c.jpg', 'file:///c.jpg');
  fixture.storage.values
    .set(
      'headgate.queue.v1.inspector.0000000009',
      `{"id":"0000000009","type":"track","districtId":"d","workOrderId":"w","orderTitle":"Round","points":[{"id":"p",${fix}}]}`,
    )
    .set(
      'headgate.queue.v1.inspector.0000000010',
      `{"id":"0000000010","type":"checkIn","districtId":"d","workOrderId":"w","pointName":"Weir","checkIn":{"id":"c","workOrderId":"w","stationId":"s",${fix},"note":null,"photoRef":"c"}}`,
    );
  await fixture.queue.flushEntries();
  expect([...fixture.receivedItems.keys()]).toEqual(['track:p', 'photo:c', 'checkIn:c']);
});
