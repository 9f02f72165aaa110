import AsyncStorage from '@react-native-async-storage/async-storage';
import { RequestError } from '@/services/requestError';
import { UploadQueue } from '@/services/uploadQueue';

const MAX_VALUE_BYTES = 2 * 1024 * 1024;
const MAX_TOTAL_BYTES = 6 * 1024 * 1024;

export const createId = (index) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
export const orders = ['a', 'b'].map((key) => ({
  id: createId(key),
  districtId: createId('d'),
  title: 'T'.repeat(120),
}));
export const createApiError = (status, code, details?) =>
  new RequestError(status, { code, message: '', details });

export function createPoint(index) {
  return {
    id: createId(index),
    at: new Date(1.8e12 + index * 1000).toISOString(),
    lat: -43.381234,
    lng: -114.221234,
    accuracyM: 12,
  };
}

/** Replaces AsyncStorage with an empty store that has Android's size limits. */
function installStorage() {
  const storage = { values: new Map(), writtenBytes: 0 };
  function readValue(key) {
    if (storage.values.get(key).length > MAX_VALUE_BYTES)
      throw new Error('Row too big to fit into CursorWindow');
    return [key, storage.values.get(key)];
  }
  function writeValue([key, value]) {
    let totalBytes = value.length - (storage.values.get(key)?.length ?? 0);
    storage.values.forEach((storedValue, storedKey) => (totalBytes += storedKey.length + storedValue.length));
    if (totalBytes > MAX_TOTAL_BYTES) throw new Error('database or disk is full');
    storage.values.set(key, value);
    storage.writtenBytes += value.length;
  }
  Object.assign(AsyncStorage, {
    getAllKeys: async () => [...storage.values.keys()].reverse(),
    multiGet: async (keys) => keys.map(readValue),
    multiSet: async (pairs) => pairs.forEach(writeValue),
    multiRemove: async (keys) => keys.forEach((key) => storage.values.delete(key)),
  });
  return storage;
}

/** A phone's storage and queue, and a server that deduplicates by id. `handleRequest` decides each request's outcome. */
export function createQueueFixture() {
  const files = new Map();
  const fileStore = {
    saveFile: async (name, uri) => void files.set(name, uri),
    findFileUri: async (name) => files.get(name) ?? null,
    deleteFile: async (name) => void files.delete(name),
  };
  function sendRequest(type, workOrderId, items) {
    fixture.requestTypes.push(type);
    return fixture.handleRequest(type, () =>
      items.forEach((item) =>
        fixture.receivedItems.set(`${type}:${item.id}`, { ...item, type, workOrderId }),
      ),
    );
  }
  const transport = {
    sendPhoto: (id) => sendRequest('photo', null, [{ id }]),
    async sendCheckIn(_districtId, checkIn) {
      if (checkIn.photoRef && !fixture.receivedItems.has(`photo:${checkIn.photoRef}`))
        throw createApiError(400, 'VALIDATION_FAILED');
      await sendRequest('checkIn', checkIn.workOrderId, [checkIn]);
    },
    async sendTrackPoints(_districtId, { workOrderId, points }) {
      if (points.length > 500) throw createApiError(400, 'VALIDATION_FAILED');
      await sendRequest('track', workOrderId, points);
    },
  };

  const fixture = {
    storage: installStorage(),
    files,
    queue: null,
    requestTypes: [],
    /** In the order of first arrival. */
    receivedItems: new Map(),
    handleRequest: async (_type, commitRequest) => commitRequest(),
    restartApp(userId = 'inspector') {
      fixture.queue = new UploadQueue(userId, fileStore);
      fixture.queue.setTransport(transport);
    },
    addTrackPoint: (index, order = orders[0]) => fixture.queue.addTrackPoint(order, createPoint(index)),
    addCheckIn: (index, photoUri = null, { id, districtId } = orders[0]) =>
      fixture.queue.addCheckIn(
        {
          districtId,
          pointName: 'Weir',
          checkIn: { ...createPoint(index), workOrderId: id, stationId: createId('e') },
        },
        photoUri,
      ),
    listReceivedIndexes: () =>
      [...fixture.receivedItems.values()]
        .filter(({ type }) => type !== 'photo')
        .map(({ id }) => Number(id.slice(-12))),
  };
  fixture.restartApp();
  return fixture;
}
