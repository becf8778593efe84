import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createTextMatcher, normalizeText } from '../../../domain/text';
import { AddButton } from '../../components/AddButton';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyView } from '../../components/EmptyView';
import { SearchField } from '../../components/SearchField';
import { useNow } from '../../hooks/useNow';
import { ClassTemplateCard } from './ClassTemplateCard';
import { describeTemplate } from './describeTemplate';
import { useClassTemplates } from './useClassTemplates';

const MAX_TEMPLATES_WITHOUT_SEARCH = 8;
const INITIAL_ROW_COUNT = 6;

export function ClassTemplateList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const templates = useClassTemplates();
  const [query, setQuery] = useState('');
  const createTemplate = () => navigation.navigate('ClassTemplateEditor', {});

  const hasTemplates = templates.length > 0;
  const isSearching = query !== '';
  const isMatch = createTextMatcher(query);
  const listedTemplates = isSearching
    ? templates.filter((template) =>
        isMatch(normalizeText(`${template.title} ${describeTemplate(template, t)}`)),
      )
    : templates;

  return (
    <>
      <CardList
        hasAddButton={hasTemplates}
        data={listedTemplates}
        renderItem={({ item }) => <ClassTemplateCard template={item} now={now} />}
        initialNumToRender={INITIAL_ROW_COUNT}
        ListHeaderComponent={
          isSearching || templates.length > MAX_TEMPLATES_WITHOUT_SEARCH ? (
            <SearchField label={t('templates.search')} value={query} onChangeText={setQuery} />
          ) : null
        }
        ListEmptyComponent={
          isSearching ? (
            <EmptyView icon="search" title={t('common.noMatches')} />
          ) : (
            <EmptyView
              icon="templates"
              title={t('templates.emptyTitle')}
              message={t('diary.empty.newStudioMessage')}
            >
              <Button label={t('diary.empty.createTemplate')} onPress={createTemplate} />
            </EmptyView>
          )
        }
      />
      {hasTemplates && <AddButton label={t('templates.add')} onPress={createTemplate} />}
    </>
  );
}
