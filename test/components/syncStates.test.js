import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import * as writes from '../../dev/writeBuilders';
import { ApiError } from '../../src/api/apiClient';
import { FakeApi } from '../support/fakeApi';
import { createMemoryTokenStore } from '../support/memoryStorage';
import { advanceSeconds, renderApp } from './renderApp';

const RETRY_MESSAGE = /Sending failed/;
let api, memberId, sessionId;

beforeEach(() => {
  AppState.currentState = 'active';
  api = new FakeApi();
  memberId = api.studio.applyWrite(writes.buildMember());
  sessionId = api.studio.applyWrite(
    writes.buildSession(api.studio.getNow(), { bookMemberIds: [memberId] }),
  );
});

function pressText(text) {
  return act(async () => fireEvent.press(screen.getAllByText(text).at(-1)));
}

async function openRoster() {
  await renderApp({ api });
  await pressText('Check in');
  await screen.findByText('0 of 12 in');
  await advanceSeconds(1);
}

async function checkInWith(apiSettings) {
  await openRoster();
  Object.assign(api, apiSettings);
  await pressText('Aisha Rahman');
}

function setAppState(state) {
  AppState.currentState = state;
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  return act(async () => listeners.forEach(([, listener]) => listener(state)));
}

test('an ordinary online tap shows no banner while it is sent', async () => {
  await checkInWith({ delayMs: 800 });
  await advanceSeconds(1);
  expect(screen.getByText('1 of 12 in')).toBeOnTheScreen();
  expect(screen.queryByText(/pending/)).toBeNull();
});

test('a slow connection shows a spinner with the pending count', async () => {
  await checkInWith({ delayMs: 15_000 });
  await advanceSeconds(6);
  expect(screen.getByText('Still sending · 1 pending')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sending')).toBeOnTheScreen();
});

test('a timeout shows the offline banner and the retry snackbar', async () => {
  await checkInWith({ delayMs: 15_000, error: new ApiError(0, 'timeout') });
  await advanceSeconds(16);
  expect(screen.getByText('Offline, weak signal · 1 pending')).toBeOnTheScreen();
  expect(screen.getByText(RETRY_MESSAGE)).toBeOnTheScreen();
});

test('Retry in the snackbar sends a failed save', async () => {
  await checkInWith({ error: new ApiError(500, 'internal') });
  await advanceSeconds(1);
  api.error = null;
  await pressText('Retry');
  expect(api.studio.records.list('attendances')).toHaveLength(1);
});

test('a failing sync backs off without repeating the snackbar', async () => {
  await checkInWith({ error: new ApiError(500, 'internal'), requests: [] });
  await advanceSeconds(16);
  // After 0.2, 2.2, 6.2 and 14.2 seconds, each delayed by up to one step of `advanceSeconds`.
  expect(api.requests).toHaveLength(4);
  expect(screen.queryByText(RETRY_MESSAGE)).toBeNull();
});

test('flight mode shows the banner and no retry snackbar', async () => {
  await checkInWith({ error: new ApiError(0, 'unreachable') });
  const [reportNetwork] = NetInfo.addEventListener.mock.lastCall;
  act(() => reportNetwork({ isConnected: false }));
  await advanceSeconds(2);
  expect(screen.getByText(/^Offline · 1 pending/)).toBeOnTheScreen();
  expect(screen.queryByText(RETRY_MESSAGE)).toBeNull();
});

test('a 401 pauses the sync and asks for a new sign-in', async () => {
  await checkInWith({ requests: [] });
  api.expireTokens();
  await advanceSeconds(10);
  expect(screen.getByText('Sign in again')).toBeOnTheScreen();
  expect(api.requests).toHaveLength(1);
});

test('a 409 leaves the roster and can be discarded under Needs attention', async () => {
  await checkInWith({ refusalCode: 'member_deleted' });
  await advanceSeconds(1);
  expect(screen.getByText('0 of 12 in')).toBeOnTheScreen();

  await pressText('1 thing needs attention');
  expect(await screen.findByText('This member has been deleted.')).toBeOnTheScreen();
  await pressText('Discard');
  await screen.findByText('Discard this entry?');
  await pressText('Discard');
  expect(await screen.findByText('All clear')).toBeOnTheScreen();
});

test("an open roster shows another phone's check-in within three seconds", async () => {
  await openRoster();
  api.studio.applyWrite(writes.buildAttendance(sessionId, memberId));
  await advanceSeconds(3);
  expect(screen.getByText('1 of 12 in')).toBeOnTheScreen();
});

test('the app sends no request in the background, and syncs when it returns', async () => {
  await openRoster();
  await setAppState('background');
  api.requests = [];
  await advanceSeconds(20);
  expect(api.requests).toEqual([]);

  await setAppState('active');
  expect(api.requests).toMatchObject([{ path: '/sync' }]);
});

test('a first load without a connection says so, and finishes on Retry', async () => {
  api.disconnect();
  await renderApp({
    api,
    role: null,
    tokenStore: createMemoryTokenStore(api.getCredentials('owner')),
  });
  await screen.findByText('Connect to get your studio');
  api.error = null;
  await pressText('Retry');
  expect(await screen.findByRole('tab', { name: 'Diary' })).toBeOnTheScreen();
});
