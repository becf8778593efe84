import type { Instant } from '../../domain/records';

export interface Reminder {
  sessionId: string;
  title: string;
  body: string;
  remindAt: Instant;
}

/** Notifications that the phone shows by itself, with no server or push service. */
export interface Reminders {
  hasPermission(): Promise<boolean>;
  /** Resolves with false, without a prompt, if the system no longer allows asking. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** Cancels every scheduled reminder, then schedules `reminders` if the app has permission. */
  replaceAll(reminders: readonly Reminder[]): Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that unsubscribes. */
  subscribeToTaps(onTap: (sessionId: string) => void): () => void;
}
