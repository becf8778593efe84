import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { useIsOwner } from '../../store/hooks';
import type { DiaryView } from './useDiaryRows';
import { useOpenScheduling } from './useOpenScheduling';

export function EmptyDiary({ view, isNewStudio }: { view: DiaryView; isNewStudio: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openScheduling = useOpenScheduling();
  const isOwner = useIsOwner();
  const title = t(`diary.empty.${view}`);

  if (!isOwner)
    return <EmptyView icon="diary" title={title} message={t('diary.empty.assistant')} />;
  if (isNewStudio) {
    return (
      <EmptyView
        icon="calendarAdd"
        title={t('diary.empty.newStudio')}
        message={t('diary.empty.newStudioMessage')}
      >
        <Button
          label={t('diary.empty.createTemplate')}
          onPress={() => navigation.navigate('ClassTemplateEditor', {})}
        />
      </EmptyView>
    );
  }
  return (
    <EmptyView icon="diary" title={title} message={t('diary.empty.owner')}>
      <Button variant="outline" label={t('diary.scheduleClass')} onPress={openScheduling} />
    </EmptyView>
  );
}
