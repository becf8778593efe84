import { Mutex } from 'async-mutex';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { i18n } from '../i18n';
import type { Reminder, Reminders } from './reminders';

const CHANNEL_ID = 'class-reminders';

/** Keeps the scheduling of one `replaceAll` from outliving the cancellation of the next. */
const scheduleMutex = new Mutex();

// Without a handler, a reminder that falls due while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

async function hasPermission(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

async function ensureAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('settings.reminders.title'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function scheduleReminder({ sessionId, title, body, remindAt }: Reminder): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: sessionId,
    content: { title, body, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(remindAt),
      channelId: CHANNEL_ID,
    },
  });
}

export const nativeReminders: Reminders = {
  hasPermission,

  async requestPermission() {
    // Android 13 shows the prompt only once a channel exists.
    await ensureAndroidChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  openSystemSettings: () => Linking.openSettings(),

  replaceAll: (reminders) =>
    scheduleMutex.runExclusive(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      if (reminders.length === 0 || !(await hasPermission())) return;
      await ensureAndroidChannel();
      for (const reminder of reminders) await scheduleReminder(reminder);
    }),

  subscribeToTaps(onTap) {
    function handleResponse({ notification }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      onTap(notification.request.identifier);
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
