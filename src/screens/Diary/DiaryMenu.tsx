import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { LocalDate } from '../../../domain/records';
import { MenuButton } from '../../components/MenuButton';
import { useOpenScheduling } from './useOpenScheduling';

export function DiaryMenu({ selectedDate }: { selectedDate: LocalDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openScheduling = useOpenScheduling();
  return (
    <MenuButton
      title={t('common.tab.Diary')}
      items={[
        {
          icon: 'repeat',
          title: t('diary.scheduleClass'),
          subtitle: t('diary.scheduleClassHint'),
          onPress: openScheduling,
        },
        {
          icon: 'timeOff',
          title: t('diary.timeOff.title'),
          subtitle: t('diary.timeOff.subtitle'),
          onPress: () => navigation.navigate('TimeOff', { date: selectedDate }),
        },
      ]}
    />
  );
}
