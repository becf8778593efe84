import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { AppRegistry, Platform } from 'react-native';
import { createExampleStudio, NOW } from './exampleStudio';
import { advanceSeconds, navigateTo, pressButton, renderRoot } from './renderApp';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ granted: false }),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

const API_URL = 'https://stamproll.example';
const { api, nextSessionId } = createExampleStudio();
const credentials = api.getCredentials('owner');
let ReleaseApp;

/** Serves the release app's real HTTP client from the fake API. */
async function fetchFromFakeApi(url, { method, headers, body }) {
  const { origin, pathname, searchParams } = new URL(url);
  if (origin !== API_URL) throw new Error(`Unexpected origin in "${url}"`);
  const responseBody = await api.send({
    method,
    path: pathname,
    query: Object.fromEntries(searchParams),
    body: body && JSON.parse(body),
    token: headers.authorization?.replace('Bearer ', ''),
  });
  return { ok: true, status: 200, json: async () => responseBody };
}

beforeAll(() => {
  process.env.EXPO_PUBLIC_API_URL = API_URL;
  globalThis.fetch = fetchFromFakeApi;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  ReleaseApp = getRootComponent();
});

beforeEach(async () => {
  jest.setSystemTime(new Date(NOW));
  await AsyncStorage.clear();
});

async function launchApp(storedCredentials) {
  SecureStore.getItemAsync.mockResolvedValue(
    storedCredentials && JSON.stringify(storedCredentials),
  );
  await renderRoot(<ReleaseApp />);
}

async function signIn(response) {
  api.routes['POST /auth/email/start'] = () => null;
  api.routes['POST /auth/email/verify'] = () => response;
  api.routes['GET /me'] = () => response.account;
  api.routes['GET /team/invitations'] = () => ({ invitations: [], hasStudio: false });
  await launchApp(null);
  fireEvent.changeText(screen.getByLabelText('E-mail'), response.account.email);
  await pressButton('Send code');
  fireEvent.changeText(screen.getByLabelText('Code'), '123456');
  await advanceSeconds(2);
}

test('a new user who signs in is asked to create a studio', async () => {
  await signIn({ ...credentials, account: { ...credentials.account, membership: null } });
  expect(screen.getByRole('button', { name: 'Create studio' })).toBeOnTheScreen();
});

test('signing in saves the token in the secure store', async () => {
  await signIn(credentials);
  const [, storedValue] = SecureStore.setItemAsync.mock.lastCall;
  expect(JSON.parse(storedValue)).toEqual(credentials);
});

test('a stored token opens the Diary', async () => {
  await launchApp(credentials);
  expect(screen.getByRole('tab', { name: 'Diary', selected: true })).toBeOnTheScreen();
});

const picker = Platform.select({
  android: {
    getProps: () => DateTimePickerAndroid.open.mock.lastCall[0],
    confirmDate: (date) => act(async () => picker.getProps().onValueChange({}, date)),
    cancelDate: () => act(async () => picker.getProps().onDismiss()),
  },
  ios: {
    getProps: () => screen.UNSAFE_getByType(DateTimePicker).props,
    async confirmDate(date) {
      await act(async () => picker.getProps().onValueChange({}, date));
      await pressButton('Done');
    },
    async cancelDate(date) {
      await act(async () => picker.getProps().onValueChange({}, date));
      await pressButton('Close');
    },
  },
});

describe.each([
  {
    mode: 'date',
    initial: { label: /14 Jan/, date: new Date('2027-01-14T12:00:00Z') },
    picked: { label: /21 Jul/, date: new Date('2027-07-21T00:00:00Z') },
  },
  {
    mode: 'time',
    initial: { label: /18:00/, date: new Date('2020-01-15T18:00:00Z') },
    picked: { label: /00:15/, date: new Date('2020-01-15T00:15:00Z') },
  },
])('the $mode picker', ({ mode, initial, picked }) => {
  beforeEach(async () => {
    await launchApp(credentials);
    await navigateTo('SessionEditor', { sessionId: nextSessionId });
    await pressButton(initial.label);
  });

  test("opens on the field's value in UTC, whatever the phone's zone", () => {
    expect(picker.getProps()).toMatchObject({ mode, value: initial.date, timeZoneName: 'UTC' });
  });

  test('sets the field when confirmed', async () => {
    await picker.confirmDate(picked.date);
    expect(screen.getByRole('button', { name: picked.label })).toBeOnTheScreen();
  });

  test('keeps the field when cancelled', async () => {
    await picker.cancelDate(picked.date);
    expect(screen.getByRole('button', { name: initial.label })).toBeOnTheScreen();
  });

  test('opens again after it was cancelled', async () => {
    await picker.cancelDate(picked.date);
    DateTimePickerAndroid.open.mockClear();
    await pressButton(initial.label);
    expect(picker.getProps().value).toEqual(initial.date);
  });
});
