import { useTranslation } from 'react-i18next';
import { EmptyView } from '../../components/EmptyView';

export function EmptyHistory() {
  const { t } = useTranslation();
  return (
    <EmptyView
      icon="history"
      title={t('insights.history.emptyTitle')}
      message={t('insights.history.emptyMessage')}
    />
  );
}
