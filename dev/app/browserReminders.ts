import type { Reminders } from '../../src/device/reminders';

async function hasPermission(): Promise<boolean> {
  return localStorage.getItem('notificationPermission') !== 'denied';
}

/** Shows nothing. Keeps the schedule and the permission in localStorage, where tests use them. */
export const browserReminders: Reminders = {
  hasPermission,
  requestPermission: hasPermission,
  openSystemSettings: async () => localStorage.removeItem('notificationPermission'),
  replaceAll: async (reminders) => localStorage.setItem('reminders', JSON.stringify(reminders)),
  subscribeToTaps: () => () => undefined,
};
