import { DAY_MS, MINUTE_MS, toIsoString } from '@headgate/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { getApiHeaders } from '@/services/apiClient';
import { fetchMissedEvents, sendReceipts } from '@/services/notificationApi';
import {
  claimRelayedEvent,
  deliverEvents,
  deliverInBackground,
  deliverMissedEvents,
} from '@/services/notificationDelivery';
import {
  deleteNotificationLog,
  ensureNotificationLog,
  updateNotificationLog,
} from '@/services/notificationLog';
import { saveSession } from '@/services/sessionStorage';

jest.mock('@/services/notificationApi', () => ({ fetchMissedEvents: jest.fn(), sendReceipts: jest.fn() }));

let nowMs, events, presented;
const gateway = {
  getPermission: async () => 'granted',
  presentNotification: async (content) => void presented.push(content),
};
const listPresentedIds = () => presented.map(({ id }) => id);

function addEvent(type = 'threshold') {
  const event = {
    id: `event${events.length}`,
    districtId: 'district',
    type,
    at: toIsoString(nowMs),
    message: '',
  };
  events.unshift(event);
  return event;
}

async function resetPhone() {
  [nowMs, events, presented] = [Date.parse('2027-07-13T09:00:00Z'), [], []];
  await AsyncStorage.clear();
  await ensureNotificationLog('user');
}

beforeEach(() => {
  jest.spyOn(Date, 'now').mockImplementation(() => nowMs);
  fetchMissedEvents.mockImplementation(async (from) => events.filter(({ at }) => at >= from));
  return resetPhone();
});

test('any concurrent mix of stream, relay and catch-up gives one notification per event', async () => {
  const paths = {
    stream: (event) => deliverEvents(gateway, 'user', [event]),
    relay: async ({ id }) => (await claimRelayedEvent('user', id)) && presented.push({ id }),
    catchUp: () => deliverMissedEvents(gateway, 'user'),
    restart: () => ensureNotificationLog('user'),
  };
  const stepArbitrary = fc.tuple(fc.nat(200), fc.array(fc.constantFrom(...Object.keys(paths))));
  const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 5 }), async (steps) => {
    await resetPhone();
    for (const [delayMinutes, pathNames] of steps) {
      const event = addEvent();
      await Promise.all(pathNames.map((name) => paths[name](event)));
      nowMs += delayMinutes * MINUTE_MS;
    }
    await paths.catchUp();
    expect(listPresentedIds().sort()).toEqual(events.map(({ id }) => id).sort());
  });
  await fc.assert(property, { seed: 4, numRuns: 100 });
});

test('a backlog shows the newest alarms and a summary per district, and sends every receipt', async () => {
  addEvent('gateOperated').districtId = 'other';
  [...Array(10).fill('offline'), ...Array(20).fill('gateOperated')].forEach((type) => addEvent(type));
  await deliverMissedEvents(gateway, 'user');
  expect(presented[0]).toMatchObject({ title: '26 more events', target: { districtId: 'district' } });
  expect(presented[1]).toMatchObject({ title: '1 more event', target: { districtId: 'other' } });
  expect(listPresentedIds().slice(2)).toEqual(['event7', 'event8', 'event9', 'event10']);
  expect(sendReceipts).toHaveBeenLastCalledWith(events.map(({ id }) => id));
});

test('a notification that the system refused is raised by the next catch-up', async () => {
  const failingGateway = { ...gateway, presentNotification: () => Promise.reject(new Error('refused')) };
  await expect(deliverEvents(failingGateway, 'user', [addEvent()])).rejects.toThrow('refused');
  await deliverMissedEvents(gateway, 'user');
  expect(listPresentedIds()).toEqual(['event0']);
});

test('nothing is raised after sign-out, nor at the next sign-in', async () => {
  addEvent();
  await Promise.all([deliverMissedEvents(gateway, 'user'), deleteNotificationLog()]);
  expect(await claimRelayedEvent('user', 'event0')).toBe(false);
  nowMs += MINUTE_MS;
  await ensureNotificationLog('user');
  await deliverMissedEvents(gateway, 'user');
  expect(presented).toEqual([]);
});

test('the log does not grow with time', async () => {
  for (let dayIndex = 0; dayIndex < 30; dayIndex++) {
    nowMs += DAY_MS;
    addEvent();
    await deliverMissedEvents(gateway, 'user');
  }
  expect(presented).toHaveLength(30);
  expect(await updateNotificationLog('user', (log) => Object.keys(log.eventTimesMs))).toEqual([
    'event28',
    'event29',
  ]);
});

test('the background task uses the stored session, and does nothing without one', async () => {
  const tokenStore = { readToken: async () => 'token', writeToken: jest.fn() };
  addEvent();
  await deliverInBackground({ tokenStore, pushGateway: gateway });
  expect(presented).toEqual([]);

  const profile = {
    id: 'user',
    email: '',
    displayName: '',
    role: 'lead',
    districtIds: [],
    active: true,
    districts: [],
  };
  await saveSession(tokenStore, { token: 'token', profile, districtId: null });
  await deliverInBackground({ tokenStore, pushGateway: gateway });
  expect(getApiHeaders()).toEqual({ Authorization: 'Bearer token' });
  expect(listPresentedIds()).toEqual(['event0']);
});
