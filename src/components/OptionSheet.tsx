import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { createTextMatcher, normalizeText } from '../../domain/text';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import type { Option } from './SegmentedTabs';
import { Sheet } from './Sheet';
import { Text } from './Text';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

export interface DetailedOption<Value> extends Option<Value> {
  detail?: string;
}

interface ListProps<Value> {
  options: readonly DetailedOption<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

function OptionRow<Value>({
  option,
  value,
  onSelect,
}: ListProps<Value> & { option: DetailedOption<Value> }) {
  return (
    <ListRow
      role="radio"
      title={option.label}
      subtitle={option.detail}
      checked={option.value === value}
      onPress={() => onSelect(option.value)}
    />
  );
}

function SearchableOptions<Value>(props: ListProps<Value>) {
  const { options, value } = props;
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const entries = useMemo(() => {
    const selectedFirst = [
      ...options.filter((option) => option.value === value),
      ...options.filter((option) => option.value !== value),
    ];
    return selectedFirst.map((option) => ({
      key: String(option.value),
      option,
      searchText: normalizeText(`${option.label} ${option.detail ?? ''}`),
    }));
  }, [options, value]);
  const isMatch = createTextMatcher(query);
  return (
    <>
      <SearchField label={t('common.search')} value={query} onChangeText={setQuery} />
      <FlatList
        data={entries.filter(({ searchText }) => isMatch(searchText))}
        renderItem={({ item }) => <OptionRow {...props} option={item.option} />}
        ListEmptyComponent={<Text color="secondary">{t('common.noMatches')}</Text>}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
      />
    </>
  );
}

/** Picks one option. A long list gets a search field. */
export function OptionSheet<Value>({
  title,
  onClose,
  ...listProps
}: ListProps<Value> & { title: string; onClose: () => void }) {
  const isSearchable = listProps.options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  return (
    <Sheet title={title} onClose={onClose} fullHeight={isSearchable}>
      {isSearchable ? (
        <SearchableOptions {...listProps} />
      ) : (
        <View>
          {listProps.options.map((option) => (
            <OptionRow key={String(option.value)} {...listProps} option={option} />
          ))}
        </View>
      )}
    </Sheet>
  );
}
