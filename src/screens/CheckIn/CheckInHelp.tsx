import { useTranslation } from 'react-i18next';
import { HelpButton } from '../../components/HelpButton';

const HELP_TOPICS = {
  tap: 'checkCircle',
  shortcut: 'stamp',
  chip: 'cash',
  walkIn: 'addMember',
  offline: 'offline',
} as const;

export function CheckInHelp() {
  const { t } = useTranslation();
  return (
    <HelpButton
      title={t('checkIn.help.title')}
      topics={HELP_TOPICS}
      texts={t('checkIn.help', { returnObjects: true })}
    />
  );
}
