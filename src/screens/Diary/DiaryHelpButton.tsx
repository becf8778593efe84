import { useTranslation } from 'react-i18next';
import { HelpButton } from '../../components/HelpButton';
import { useIsOwner } from '../../store/hooks';

const STAFF_TIPS = [
  { key: 'checkIn', icon: 'checkCircle' },
  { key: 'places', icon: 'members' },
  { key: 'offline', icon: 'offline' },
] as const;

const OWNER_TIPS = [
  ...STAFF_TIPS,
  { key: 'plan', icon: 'repeat' },
  { key: 'timeOff', icon: 'timeOff' },
] as const;

export function DiaryHelpButton() {
  const { t } = useTranslation();
  const tips = (useIsOwner() ? OWNER_TIPS : STAFF_TIPS).map(({ key, icon }) => ({
    icon,
    title: t(`diary.help.${key}.title`),
    text: t(`diary.help.${key}.text`),
  }));
  return <HelpButton title={t('diary.help.title')} tips={tips} />;
}
