import { fork } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { timeoutManager } from '@tanstack/react-query';
import {
  act,
  configure,
  fireEvent,
  isHiddenFromAccessibility,
  render,
  screen,
} from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { api } from '@/services/apiClient';
import { DEMO_PASSWORD, demoAccounts } from '../../../dev/accounts';
import { sendNodeRequest } from './support/httpAdapter';

const mockPageMessages = [];
const renderedComponentNames = new Set();

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-background-task', () => ({ registerTaskAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('node:crypto').randomBytes }));
jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  PermissionStatus: { GRANTED: 'granted' },
  getPermissionsAsync: async () => ({ status: 'denied', canAskAgain: false }),
  getDevicePushTokenAsync: () => Promise.reject(new Error('no push credentials')),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getLastNotificationResponse: () => null,
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  dismissNotificationAsync: jest.fn(async () => {}),
  dismissAllNotificationsAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));
jest.mock('expo-location', () => ({
  Accuracy: {},
  hasServicesEnabledAsync: async () => true,
  getForegroundPermissionsAsync: async () => ({ status: 'granted' }),
  async watchPositionAsync(_options, onPosition) {
    // Orchard Turnout in the demo district.
    onPosition({ coords: { latitude: 43.36203, longitude: -114.17798, accuracy: 5 }, timestamp: Date.now() });
    return { remove: jest.fn() };
  },
}));
jest.mock('react-native-sse');
jest.mock('@react-native-community/datetimepicker', () =>
  // On Android, importing the library requires its native modules.
  process.env.EXPO_OS === 'android'
    ? { DateTimePickerAndroid: { open: jest.fn() } }
    : jest.requireActual('@react-native-community/datetimepicker'),
);
jest.mock('react-native-webview', () => ({
  WebView({ ref, ...props }) {
    const { createElement, useImperativeHandle } = jest.requireActual('react');
    useImperativeHandle(ref, () => ({ postMessage: (json) => mockPageMessages.push(JSON.parse(json)) }));
    return createElement('WebView', props);
  },
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

configure({ asyncUtilTimeout: 20_000 });
jest.setTimeout(180_000);
// The cache's expiry timers would keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

// Not a Jest spy, which the testing library would take for fake timers.
const startTimer = setTimeout;
const timers = [];
globalThis.setTimeout = (...parameters) => {
  timers.push(startTimer(...parameters));
  return timers.at(-1);
};

let serverProcess;
let consoleProblems;

beforeAll(async () => {
  serverProcess = fork(`${__dirname}/support/demoServer.mts`, { execArgv: ['--import', 'tsx'] });
  [process.env.EXPO_PUBLIC_API_URL] = await once(serverProcess, 'message');
  api.defaults.adapter = sendNodeRequest;
  jest.requireActual('../index');
});

afterAll(() => {
  // gifted-charts leaves timers that would fire during the next test file.
  for (const timer of timers) clearTimeout(timer);
  serverProcess.disconnect();
  return once(serverProcess, 'exit');
});

beforeEach(() => {
  consoleProblems = [];
  for (const method of ['error', 'warn']) {
    // Responses of a real server arrive outside `act`.
    jest
      .spyOn(console, method)
      .mockImplementation(
        (...values) => /act\(|`act`/.test(values[0]) || consoleProblems.push(values.join(' ')),
      );
  }
});

afterEach(() => expect(consoleProblems).toEqual([]));

function recordComponents() {
  for (const { type } of screen.UNSAFE_root.findAll(() => true)) renderedComponentNames.add(type.name);
}

function pressElement(element) {
  recordComponents();
  fireEvent.press(element);
  recordComponents();
}

const pressLabel = async (label) => pressElement((await screen.findAllByLabelText(label)).at(-1));
const pressText = async (text) => pressElement((await screen.findAllByText(text))[0]);
const postFromPage = (message) =>
  fireEvent(screen.UNSAFE_getByType('WebView'), 'message', {
    nativeEvent: { data: JSON.stringify(message) },
  });
const expectText = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();

/** Jest has no layout pass, and charts and the video frame render only once they know their size. */
function layOutViews() {
  const layout = { x: 0, y: 0, width: 358, height: 400 };
  const views = screen.UNSAFE_root.findAll(
    (view) => view.type === 'View' && view.props.onLayout && !isHiddenFromAccessibility(view),
  );
  act(() => views.forEach(({ props }) => props.onLayout({ nativeEvent: { layout } })));
}

async function pickTime(date) {
  if (Platform.OS === 'ios') {
    fireEvent(await screen.findByLabelText('Time'), 'valueChange', {}, date);
    return;
  }
  DateTimePickerAndroid.open.mockImplementationOnce(({ onValueChange }) => onValueChange({}, date));
  await pressLabel(/^Time:/);
}

/** Renders the component that the production entry point registers, with its native adapters. */
async function signIn({ email }) {
  const [[RootComponent]] = registerRootComponent.mock.calls;
  render(<RootComponent />);
  fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), DEMO_PASSWORD);
  await pressLabel('Sign in');
}

test('monitoring, dispatch and video screens', async () => {
  await signIn(demoAccounts.lead);
  await pressText('Mill Check');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    'headgate.token',
    expect.any(String),
    expect.anything(),
  );
  await screen.findByLabelText(/^Chart from/);
  await pressText('Mill Check Gate');
  await pressLabel('Set opening %');
  await expectText(/^Set Mill Check Gate to/);
  await pressLabel('Cancel');
  await pressLabel('Plans');
  await pressLabel(/^Mill Check Gate to 60%/);
  await expectText('Plan created');
  await pressLabel('Copy plan');
  await pressLabel(/^Start:/);
  await pickTime(new Date('2000-01-01T23:41:00Z'));
  await pressLabel('Done');
  expect(await screen.findByLabelText(/^Start: .* 23:41$/)).toBeOnTheScreen();
  await pressLabel('Close form');
  await pressLabel('Discard');
  for (let screenCount = 4; screenCount > 0; screenCount--) await pressLabel('Back');

  await pressLabel('Video');
  await pressText('Mill Check upstream');
  layOutViews();
  await expectText('Snapshots');
  await pressLabel('Full screen');
  postFromPage({ type: 'statusChange', status: 'live' });
  expect(await screen.findByLabelText('Snapshot')).toBeEnabled();
});

test('map, statistics, event and work order screens', async () => {
  await signIn(demoAccounts.lead);
  await expectText('Delivering now');
  await pressLabel('Map');
  await screen.findByLabelText('Show all stations');
  postFromPage({ type: 'ready' });
  const { sites } = mockPageMessages.findLast(({ type }) => type === 'setSites');
  postFromPage({ type: 'markerPress', id: sites.find(({ name }) => name === 'Mill Check').id });
  await expectText(/^Flow and level · read/);

  await pressLabel('Statistics');
  await expectText('Daily average');
  layOutViews();
  expect(screen.UNSAFE_getAllByType(LineChart).length).toBe(1);
  await pressLabel('Water use and fees');
  await expectText('Total');
  layOutViews();
  await pressLabel('Back');

  await pressLabel(/^Events/);
  await pressText(/is above the/);
  expect(await screen.findByLabelText('Acknowledge')).toBeOnTheScreen();
  await pressLabel('Back');

  await pressLabel(/^Inspection/);
  await pressText('Main canal bank patrol');
  await pressLabel('Open large map');
  await pressLabel('Back');
  await pressLabel('Repeat order');
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Main canal bank patrol');
});

test('an inspector’s screens', async () => {
  await signIn(demoAccounts.inspector);
  await pressLabel(/^Inspection/);
  await pressText('Weekly east lateral round');
  await pressText(/^You are at Orchard Turnout/);
  expect(await screen.findByLabelText('Save check-in')).toBeEnabled();
});

test('an administrator’s screens', async () => {
  await signIn(demoAccounts.admin);
  await pressText('Birch Flats');
  await pressLabel('Add station');
  await expectText('Count in district totals and fees');
  await pressLabel('Close form');
  await pressLabel('Me');
  await expectText('Threshold exceeded');
  await pressText('Change password');
  await expectText('New password');
});

test('the tests above render every screen', () => {
  const screenNames = readdirSync(`${__dirname}/../screens`, { recursive: true })
    .filter((path) => path.endsWith('Screen.tsx'))
    .map((path) => basename(path, '.tsx'));
  expect(screenNames).toContain('HomeScreen');
  expect(screenNames.filter((name) => !renderedComponentNames.has(name))).toEqual([]);
});
