import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import { registerNotificationTask } from '@/adapters/native/notificationTask';
import { pushAdapters } from '@/adapters/native/pushAdapters';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  PermissionStatus: jest.requireActual('expo-modules-core').PermissionStatus,
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/build/BackgroundTask.types'),
  registerTaskAsync: jest.fn(),
}));

const { pushGateway } = pushAdapters;
const target = {
  districtId: '00000000-0000-4000-8000-000000000001',
  eventId: '00000000-0000-4000-8000-000000000002',
};
const buildNotification = (identifier, trigger = null, data = target) => ({
  date: 1,
  request: { identifier, trigger, content: { data } },
});

beforeEach(() => jest.clearAllMocks());

test('the permission is requested in a dialog while it can be, and then in the settings', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'undetermined', canAskAgain: true });
  await pushGateway.requestPermission();
  expect(Linking.openSettings).not.toHaveBeenCalled();
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });
  await pushGateway.requestPermission();
  // Android, with the runtime permission granted and the app's notification switch off.
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: true, canAskAgain: true });
  await pushGateway.requestPermission();
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(Linking.openSettings).toHaveBeenCalledTimes(2);
});

test('a build without push credentials has no token, and can still sign out', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValueOnce({ type: 'ios', data: 'a1b2' });
  expect(await pushGateway.register()).toEqual({ token: 'a1b2', platform: 'ios' });

  Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('not initialized'));
  Notifications.unregisterForNotificationsAsync.mockRejectedValueOnce(new Error('not initialized'));
  expect(await pushGateway.register()).toBeNull();
  await pushGateway.unregister();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('a local notification is posted, on Android to a channel that exists', async () => {
  await pushGateway.presentNotification({
    id: 'event',
    title: 'Title',
    body: 'Body',
    channelId: 'alarms',
    target,
  });
  const channels = Object.fromEntries(Notifications.setNotificationChannelAsync.mock.calls);
  expect(channels.alarms?.importance).toBe(
    Platform.select({ android: Notifications.AndroidImportance.HIGH }),
  );
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'event',
    content: { title: 'Title', body: 'Body', data: target, sound: true },
    trigger: { channelId: 'alarms' },
  });
});

test('the tap that started the app opens once, and a foreign notification opens nothing', () => {
  const launchResponse = { notification: buildNotification('launch') };
  Notifications.getLastNotificationResponse.mockReturnValue(launchResponse);
  const listener = jest.fn();
  pushGateway.onOpen(listener);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();

  const [[emitResponse]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
  emitResponse(launchResponse);
  emitResponse({ notification: buildNotification('foreign', null, { eventId: 7 }) });
  expect(listener.mock.calls).toEqual([[target]]);
  emitResponse({ notification: buildNotification('later') });
  expect(listener).toHaveBeenCalledTimes(2);
});

test('the foreground filter applies to relayed pushes only', async () => {
  pushGateway.setForegroundFilter((eventId) => Promise.resolve(eventId !== target.eventId));
  const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;
  for (const [trigger, isShown] of [
    [{ type: 'push' }, false],
    [{ type: 'channel' }, true],
    [null, true],
  ]) {
    expect(await handleNotification(buildNotification('event', trigger))).toMatchObject({
      shouldShowBanner: isShown,
      shouldPlaySound: isShown,
    });
  }
});

test('the background task reports its outcome to the system', async () => {
  await registerNotificationTask(
    jest.fn().mockResolvedValueOnce().mockRejectedValueOnce(new Error('offline')),
  );
  const [[taskName, runTask]] = defineTask.mock.calls;
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
  expect([await runTask(), await runTask()]).toEqual([
    BackgroundTaskResult.Success,
    BackgroundTaskResult.Failed,
  ]);
});
