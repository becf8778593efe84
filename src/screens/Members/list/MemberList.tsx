import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getStampBalance, type StampBalance } from '../../../../domain/checkIn/shortcut';
import {
  buildDirectory,
  getTotalOwed,
  searchDirectory,
  type MemberFilter,
} from '../../../../domain/memberDirectory';
import type { Member } from '../../../../domain/records';
import { isLowOnStamps } from '../../../../domain/stampCards';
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

function describeStamps(balance: StampBalance, t: TFunction): string {
  if (balance.state === 'usable') return t('members.stampsLeft', { count: balance.count });
  if (balance.state === 'noCard') return t('members.stampsLeft', { count: 0 });
  return t(`checkIn.row.${balance.state}`);
}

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
  const { t } = useTranslation();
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
        stampLabel={describeStamps(getStampBalance(cards, now), t)}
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
