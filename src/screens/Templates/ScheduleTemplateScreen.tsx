import { useTranslation } from 'react-i18next';
import { EmptyView } from '../../components/EmptyView';
import { Screen } from '../../components/Screen';
import { useRecords } from '../../store/hooks';
import type { ScreenProps } from '../routes';
import { ScheduleForm } from './ScheduleForm';

export function ScheduleTemplateScreen({ route }: ScreenProps<'ScheduleTemplate'>) {
  const { t } = useTranslation();
  const template = useRecords((records) => records.get('classTemplates', route.params.templateId));
  if (template) return <ScheduleForm template={template} />;
  return (
    <Screen title={t('templates.schedule')}>
      <EmptyView icon="templates" title={t('templates.plan.deleted')} />
    </Screen>
  );
}
