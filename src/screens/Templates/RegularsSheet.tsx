import partition from 'lodash/partition';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { getFullName, searchMembers, sortMembersByName } from '../../../domain/members';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useRecords } from '../../store/hooks';

interface ListProps {
  selectedIds: readonly string[];
  onToggle: (memberId: string) => void;
}

function MemberChecklist({ selectedIds, onToggle }: ListProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  // Ordered by the selection at opening, so that a row does not move when it is tapped.
  const [initialIds] = useState(() => new Set(selectedIds));
  const allMembers = useRecords((records) => records.list('members'));
  const members = useMemo(() => {
    const activeMembers = sortMembersByName(allMembers.filter((member) => !member.archived));
    return partition(activeMembers, ({ id }) => initialIds.has(id)).flat();
  }, [allMembers, initialIds]);
  const emptyText = t(members.length > 0 ? 'common.noMatches' : 'templates.regulars.noMembers');

  return (
    <>
      <SearchField label={t('templates.regulars.search')} value={query} onChangeText={setQuery} />
      <FlatList
        data={searchMembers(members, query)}
        renderItem={({ item: member }) => (
          <ListRow
            title={getFullName(member)}
            subtitle={member.email ?? undefined}
            checked={selectedIds.includes(member.id)}
            onPress={() => onToggle(member.id)}
          />
        )}
        ListEmptyComponent={<Text color="secondary">{emptyText}</Text>}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
      />
    </>
  );
}

export function RegularsSheet({ onClose, ...listProps }: ListProps & { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet
      fullHeight
      title={t('templates.regulars.choose')}
      subtitle={t('templates.regulars.count', { count: listProps.selectedIds.length })}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <MemberChecklist {...listProps} />
    </Sheet>
  );
}
