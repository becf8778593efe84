import isEqual from 'lodash/isEqual';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { listSessionReminders, type SessionReminder } from '../../../domain/reminders';
import { toInstant, toWallTime } from '../../../domain/time';
import { useSnackbar } from '../../components/SnackbarProvider';
import type { Reminder } from '../../device/reminders';
import { useServices } from '../../device/services';
import { joinDetails } from '../../hooks/useFormat';
import { useIsForeground } from '../../hooks/useIsForeground';
import { i18n } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectStudio } from '../../store/selectors';

function formatReminder({ session, remindAt }: SessionReminder, timeZone: string): Reminder {
  const { time } = toWallTime(session.startsAt, timeZone);
  const body = joinDetails(i18n.t('settings.reminders.startsAt', { time }), session.location);
  return { sessionId: session.id, title: session.title, body, remindAt };
}

/**
 * Keeps the phone's scheduled notifications equal to the diary. It stays mounted without an
 * account, so signing out or losing access, which both empty the diary, cancels them.
 */
export function ReminderScheduler() {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const showSnackbar = useSnackbar();
  const isForeground = useIsForeground();
  const { remindersEnabled, reminderLeadMinutes } = useAppSelector((state) => state.preferences);
  const timeZone = useAppSelector((state) => selectStudio(state)?.timeZone);
  const sessions = useAppSelector((state) =>
    remindersEnabled ? state.data.view.list('sessions') : null,
  );
  const scheduledRef = useRef<Reminder[] | null>(null);

  // Forces a reschedule, because the permission may have been granted in the system settings.
  useEffect(() => {
    if (isForeground) scheduledRef.current = null;
  }, [isForeground]);

  useEffect(() => {
    const expected =
      sessions && timeZone
        ? listSessionReminders(sessions, reminderLeadMinutes, toInstant(Date.now())).map(
            (reminder) => formatReminder(reminder, timeZone),
          )
        : [];
    if (isEqual(expected, scheduledRef.current)) return;
    scheduledRef.current = expected;
    reminders.replaceAll(expected).catch(() => {
      if (expected.length > 0) showSnackbar({ message: t('settings.reminders.failed') });
    });
  }, [isForeground, reminderLeadMinutes, reminders, sessions, showSnackbar, t, timeZone]);

  return null;
}
