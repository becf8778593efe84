import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  areLikelyDuplicates,
  getFullName,
  listMergeCandidates,
  searchMembers,
} from '../../../domain/members';
import type { Member } from '../../../domain/records';
import { EmptyView } from '../../components/EmptyView';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useRecords } from '../../store/hooks';
import type { ScreenProps } from '../routes';
import { MemberSearchBar } from './list/MemberSearchBar';
import { PersonCard } from './list/PersonCard';
import { SearchResultList } from './list/SearchResultList';
import { MergeSheet } from './merge/MergeSheet';
import { useDescribeRecord } from './merge/useDescribeRecord';
import { MissingMemberScreen } from './MissingMemberScreen';

function MergeCandidates({ member }: { member: Member }) {
  const { t } = useTranslation();
  const describeRecord = useDescribeRecord();
  const [query, setQuery] = useState('');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const members = useRecords((records) => records.list('members'));
  const selected = useRecords((records) => records.get('members', selectedId));
  const candidates = useMemo(() => listMergeCandidates(members, member), [members, member]);
  return (
    <Screen title={t('members.merge.title')} subtitle={getFullName(member)}>
      <MemberSearchBar query={query} onChange={setQuery}>
        <Text variant="caption">{t('members.merge.prompt')}</Text>
      </MemberSearchBar>
      <SearchResultList
        query={query}
        members={searchMembers(candidates, query)}
        renderItem={({ item }) => (
          <PersonCard
            name={getFullName(item)}
            detail={describeRecord(item)}
            trailing={
              areLikelyDuplicates(member, item) && <Pill label={t('members.merge.likely')} />
            }
            onPress={() => setSelectedId(item.id)}
          />
        )}
        ListEmptyComponent={
          <EmptyView
            icon="search"
            title={t('members.list.noMatches.title')}
            message={t(
              candidates.length > 0 ? 'members.list.noMatches.message' : 'members.merge.noOthers',
            )}
          />
        }
      />
      {selected && (
        <MergeSheet member={member} other={selected} onClose={() => setSelectedId(null)} />
      )}
    </Screen>
  );
}

export function MergeMembersScreen({ route }: ScreenProps<'MergeMembers'>) {
  const member = useRecords((records) => records.get('members', route.params.memberId));
  return member ? <MergeCandidates member={member} /> : <MissingMemberScreen />;
}
