import { act, renderHook } from '@testing-library/react-native';
import { useCurrentFix } from '@/hooks/useLocation';
import { AcceptedOrders } from '@/services/acceptedOrders';
import { api, setApiSession } from '@/services/apiClient';
import { createQueueTransport } from '@/services/orderApi';
import { recordTrack, watchLocation } from '@/services/trackRecorder';

jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('crypto').randomBytes }));

describe('recording', () => {
  const provider = { watchPosition: jest.fn(async () => ({ remove: jest.fn() })) };
  const reportFix = (northM) =>
    provider.watchPosition.mock.lastCall[0]({
      lat: northM / 111_319.49,
      lng: 10,
      accuracyM: 4.2,
      atMs: Date.now(),
    });
  let stopWatching;

  beforeEach(() => {
    jest.useFakeTimers({ now: 0 });
    provider.watchPosition.mockClear();
    stopWatching = watchLocation(provider);
  });
  afterEach(() => {
    act(stopWatching);
    jest.useRealTimers();
  });

  test('records every 15 s while standing still, and at once after 25 m', () => {
    const recordedSeconds = [];
    const stopRecording = recordTrack(async ({ at }) => recordedSeconds.push(Date.parse(at) / 1000));
    for (let count = 0; count < 3; count++) {
      reportFix(0);
      jest.advanceTimersByTime(20_000);
    }
    jest.advanceTimersByTime(5000);
    reportFix(25);
    stopRecording();
    reportFix(100);
    expect(recordedSeconds).toEqual([0, 15, 30, 45, 60, 65]);
  });

  test('a fix older than 30 s is withdrawn from the check-in buttons', () => {
    reportFix(0);
    const { result } = renderHook(useCurrentFix);
    act(() => jest.advanceTimersByTime(30_000));
    expect(result.current).toMatchObject({ accuracyM: 5 });
    act(() => jest.advanceTimersByTime(500));
    expect(result.current).toBeNull();
  });

  test('a watch that fails is restarted', () => {
    provider.watchPosition.mock.lastCall[1]();
    jest.advanceTimersByTime(5000);
    expect(provider.watchPosition).toHaveBeenCalledTimes(2);
  });
});

test('a stored order keeps a check-in that a stale response lacks', async () => {
  const order = { id: 'order', status: 'accepted', points: [{ stationId: 'weir', checkIn: null }] };
  const acceptedOrders = new AcceptedOrders('inspector');
  await acceptedOrders.replaceOrders([order, { ...order, id: 'cancelled' }]);
  await acceptedOrders.addCheckIn({ workOrderId: 'order', stationId: 'weir' });
  await acceptedOrders.replaceOrders([order]);

  const restoredOrders = new AcceptedOrders('inspector');
  await restoredOrders.loadOrders();
  expect(restoredOrders.store.getValue()).toMatchObject([{ id: 'order', checkInCount: 1 }]);
});

test('the queue’s requests keep their own token after another user signs in', async () => {
  const adapter = jest.fn(async (config) => ({
    status: 200,
    headers: { 'x-server-time': Date.now() },
    config,
  }));
  Object.assign(api.defaults, { adapter, baseURL: 'http://127.0.0.1' });
  const transport = createQueueTransport('own', { createImagePart: async () => 'jpeg' }, jest.fn());
  setApiSession({ token: 'other', districtId: null, onUnauthenticated: jest.fn() });
  await transport.sendPhoto('id', 'file:///photo.jpg');
  await transport.sendCheckIn('district', {});
  await transport.sendTrackPoints('district', {});
  expect(adapter.mock.calls.map(([{ headers }]) => headers.Authorization)).toEqual(
    Array(3).fill('Bearer own'),
  );
});
