import { useTranslation } from 'react-i18next';
import { HelpButton } from '../../components/HelpButton';

const TIPS = [
  { key: 'tap', icon: 'checkCircle' },
  { key: 'shortcut', icon: 'stamp' },
  { key: 'chip', icon: 'cash' },
  { key: 'walkIn', icon: 'addMember' },
  { key: 'offline', icon: 'offline' },
] as const;

export function CheckInHelp() {
  const { t } = useTranslation();
  return (
    <HelpButton
      title={t('checkIn.help.title')}
      tips={TIPS.map(({ key, icon }) => ({
        icon,
        title: t(`checkIn.help.${key}.title`),
        text: t(`checkIn.help.${key}.text`),
      }))}
    />
  );
}
