import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  buildDirectory,
  getTotalOwed,
  searchDirectory,
  type MemberFilter,
} from '../../../../domain/memberDirectory';
import type { Member } from '../../../../domain/records';
import { countUsableStamps, isLowOnStamps } from '../../../../domain/stampCards';
import type { RecordReader } from '../../../../domain/store/recordReader';
import { Pill } from '../../../components/Pill';
import { SectionHeading } from '../../../components/SectionHeading';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { NoResultsView } from './EmptyMemberList';
import { MemberFilters } from './MemberFilters';
import { MemberRow } from './MemberRow';
import { MemberSearchBar } from './MemberSearchBar';
import { SearchResultList } from './SearchResultList';

function ListSummary({ members, hasTotal }: { members: readonly Member[]; hasTotal: boolean }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <SectionHeading
      title={t('members.list.count', { count: members.length })}
      trailing={
        hasTotal && (
          <Pill
            tone="due"
            label={t('members.list.totalOwed', { amount: formatMoney(getTotalOwed(members)) })}
          />
        )
      }
    />
  );
}

export function MemberList({
  records,
  hasAddButton,
}: {
  records: RecordReader;
  hasAddButton: boolean;
}) {
  const navigation = useNavigation();
  const now = useNow();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<MemberFilter>('active');
  const directory = useMemo(() => buildDirectory(records, now), [records, now]);
  const members = useMemo(
    () => searchDirectory(directory, filter, query),
    [directory, filter, query],
  );
  const openProfile = useCallback(
    (memberId: string) => navigation.navigate('MemberProfile', { memberId }),
    [navigation],
  );

  function renderMember({ item }: { item: Member }) {
    const cards = records.listBy('cardsByMember', item.id);
    return (
      <MemberRow
        member={item}
        stampCount={countUsableStamps(cards, now)}
        isLowOnStamps={isLowOnStamps(cards, now)}
        onPress={openProfile}
      />
    );
  }

  return (
    <>
      <MemberSearchBar query={query} onChange={setQuery}>
        <MemberFilters value={filter} onChange={setFilter} />
      </MemberSearchBar>
      <SearchResultList
        key={filter}
        members={members}
        query={query}
        renderItem={renderMember}
        hasAddButton={hasAddButton}
        ListHeaderComponent={
          members.length > 0 ? (
            <ListSummary members={members} hasTotal={filter === 'owing'} />
          ) : null
        }
        ListEmptyComponent={
          <NoResultsView
            filter={filter}
            hasQuery={query.trim() !== ''}
            onClearFilter={() => setFilter('active')}
          />
        }
      />
    </>
  );
}
