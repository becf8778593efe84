import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { REMINDER_LEAD_MINUTES } from '../../../domain/reminders';
import { useDialog } from '../../components/DialogProvider';
import { SwitchRow } from '../../components/form/SwitchRow';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { useServices } from '../../device/services';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useAppSelector } from '../../store/hooks';
import { ControlRow, SettingsSection } from './SettingsSection';
import { useUpdatePreferences } from './useUpdatePreferences';

export function RemindersSection() {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const { askConfirmation } = useDialog();
  const { runAction } = useAsyncAction();
  const updatePreferences = useUpdatePreferences();
  const { remindersEnabled, reminderLeadMinutes } = useAppSelector((state) => state.preferences);
  const isForeground = useIsForeground();
  const [hasPermission, setHasPermission] = useState(true);
  const isBlocked = remindersEnabled && !hasPermission;
  const isOn = remindersEnabled && hasPermission;

  // The user can change the permission in the system settings while the app is in the background.
  useEffect(() => {
    if (isForeground)
      reminders.hasPermission().then(setHasPermission, () => setHasPermission(false));
  }, [isForeground, reminders]);

  async function enableReminders() {
    const isGranted = await reminders.requestPermission();
    setHasPermission(isGranted);
    if (isGranted) return updatePreferences({ remindersEnabled: true });
    const shouldOpenSettings = await askConfirmation({
      title: t('settings.reminders.blockedTitle'),
      message: t('settings.reminders.blockedMessage'),
      confirmLabel: t('settings.reminders.openSettings'),
    });
    // Enabled in advance, so that reminders start as soon as the user returns with the permission.
    updatePreferences({ remindersEnabled: shouldOpenSettings });
    if (shouldOpenSettings) await reminders.openSystemSettings();
  }

  const leadOptions = REMINDER_LEAD_MINUTES.map((minutes) => ({
    value: minutes,
    label:
      minutes < 60
        ? t('settings.reminders.minutes', { count: minutes })
        : t('settings.reminders.hours', { count: minutes / 60 }),
  }));

  return (
    <SettingsSection title={t('settings.sections.reminders')}>
      <SwitchRow
        icon="bell"
        label={t('settings.reminders.title')}
        hint={t(isBlocked ? 'settings.reminders.blockedMessage' : 'settings.reminders.hint')}
        value={isOn}
        onChange={(shouldEnable) =>
          shouldEnable ? runAction(enableReminders) : updatePreferences({ remindersEnabled: false })
        }
      />
      {isOn && (
        <ControlRow label={t('settings.reminders.lead')}>
          <SegmentedTabs
            options={leadOptions}
            value={reminderLeadMinutes}
            onChange={(minutes) => updatePreferences({ reminderLeadMinutes: minutes })}
          />
        </ControlRow>
      )}
    </SettingsSection>
  );
}
