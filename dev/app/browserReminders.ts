import type { Reminders } from '../../src/device/reminders';

async function hasPermission(): Promise<boolean> {
  return localStorage.getItem('notificationPermission') !== 'denied';
}

/** Shows nothing. The schedule and permission are in localStorage, and a tap is a window event. */
export const browserReminders: Reminders = {
  hasPermission,
  requestPermission: hasPermission,
  openSystemSettings: async () => localStorage.removeItem('notificationPermission'),
  replaceAll: async (reminders) => localStorage.setItem('reminders', JSON.stringify(reminders)),
  subscribeToTaps(onTap) {
    const handleEvent = (event: Event) => onTap((event as CustomEvent<string>).detail);
    addEventListener('reminderTap', handleEvent);
    return () => removeEventListener('reminderTap', handleEvent);
  },
};
