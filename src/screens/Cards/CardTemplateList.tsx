import { useNavigation } from '@react-navigation/native';
import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { AddButton } from '../../components/AddButton';
import { CardList } from '../../components/CardList';
import { useNow } from '../../hooks/useNow';
import { useRecords } from '../../store/hooks';
import { NoTemplates } from './templates/NoTemplates';
import { StudioCardLinks } from './templates/StudioCardLinks';
import { TemplateCard } from './templates/TemplateCard';

export function CardTemplateList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const templates = useRecords((records) =>
    sortBy(records.list('stampCardTemplates'), ['stamps', 'name', 'id']),
  );
  const hasTemplates = templates.length > 0;
  const hasCards = useRecords((records) => records.list('stampCards').length > 0);
  const openEditor = () => navigation.navigate('CardTemplateEditor', {});
  return (
    <>
      <CardList
        hasAddButton={hasTemplates}
        data={templates}
        renderItem={({ item }) => <TemplateCard template={item} now={now} />}
        ListEmptyComponent={<NoTemplates onCreate={openEditor} />}
        ListFooterComponent={hasTemplates || hasCards ? <StudioCardLinks now={now} /> : null}
      />
      {hasTemplates && <AddButton label={t('cards.templates.add')} onPress={openEditor} />}
    </>
  );
}
