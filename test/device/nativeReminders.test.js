import * as Notifications from 'expo-notifications';
import { beforeEach, expect, test, vi } from 'vitest';
import { nativeReminders } from '../../src/device/nativeReminders';

vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
vi.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: vi.fn(),
  cancelAllScheduledNotificationsAsync: vi.fn(),
  clearLastNotificationResponse: vi.fn(),
  getLastNotificationResponse: vi.fn(),
  getPermissionsAsync: vi.fn(async () => ({ granted: true })),
  requestPermissionsAsync: vi.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: vi.fn(),
  setNotificationChannelAsync: vi.fn(),
  setNotificationHandler: vi.fn(),
}));

const REMINDER = {
  sessionId: 'session-1',
  title: 'Vinyasa 60',
  body: 'Starts at 18:00',
  remindAt: '2027-03-10T17:30:00.000Z',
};

beforeEach(() => {
  vi.resetAllMocks();
});

test('creates the Android channel before asking for permission', async () => {
  await nativeReminders.requestPermission();

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledBefore(
    Notifications.requestPermissionsAsync,
  );
});

test('schedules a reminder at its instant on the channel', async () => {
  await nativeReminders.replaceAll([REMINDER]);

  const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;
  const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(trigger).toEqual({ type: 'date', date: new Date(REMINDER.remindAt), channelId });
});

test('schedules nothing without permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });

  await nativeReminders.replaceAll([REMINDER]);

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('clearing while reminders are being scheduled leaves none', async () => {
  const scheduled = new Set();
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    scheduled.add(request),
  );
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () =>
    scheduled.clear(),
  );

  await Promise.all([nativeReminders.replaceAll([REMINDER]), nativeReminders.replaceAll([])]);

  expect(scheduled.size).toBe(0);
});

test('reports and clears the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { identifier: REMINDER.sessionId } },
  });
  const onTap = vi.fn();

  nativeReminders.subscribeToTaps(onTap);

  expect(onTap).toHaveBeenCalledExactlyOnceWith(REMINDER.sessionId);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
