import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyView } from '../../../components/EmptyView';

export function NoTemplates({ onCreate }: { onCreate: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyView
      icon="stampCard"
      title={t('cards.templates.emptyTitle')}
      message={t('cards.templates.emptyMessage')}
    >
      <Button label={t('cards.templates.create')} onPress={onCreate} />
    </EmptyView>
  );
}
