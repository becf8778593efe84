import { useTranslation } from 'react-i18next';
import { HelpButton } from '../../components/HelpButton';
import { useIsOwner } from '../../store/hooks';

const STAFF_TOPICS = { checkIn: 'checkCircle', places: 'members', offline: 'offline' } as const;

const OWNER_TOPICS = { ...STAFF_TOPICS, plan: 'repeat', timeOff: 'timeOff' } as const;

export function DiaryHelpButton() {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  return (
    <HelpButton
      title={t('diary.help.title')}
      topics={isOwner ? OWNER_TOPICS : STAFF_TOPICS}
      texts={t('diary.help', { returnObjects: true })}
    />
  );
}
