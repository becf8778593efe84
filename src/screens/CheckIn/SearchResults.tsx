import { weakMapMemoize } from '@reduxjs/toolkit';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { searchRoster } from '../../../domain/checkIn/roster';
import { sortMembersByName } from '../../../domain/members';
import { CardList } from '../../components/CardList';
import { EmptyView } from '../../components/EmptyView';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { useRecords } from '../../store/hooks';
import { space } from '../../theme/tokens';
import { useCheckIn } from './checkInContext';
import { QuickMemberCard } from './QuickMemberCard';
import { rosterListStyles } from './RosterList';
import { RosterRow } from './RosterRow';

export interface RosterSearch {
  query: string;
  /** The roster when `query` was typed, so that a walk-in's row stays in its section on a tap. */
  rosterIds: readonly string[];
}

/** `key` is a heading's title or a row's member id. */
interface Item {
  type: 'heading' | 'member';
  key: string;
}

const ROWS_ABOVE_KEYBOARD = 5;

const getSortedMembers = weakMapMemoize(sortMembersByName);

function buildSection(title: string, memberIds: readonly string[]): Item[] {
  if (memberIds.length === 0) return [];
  return [
    { type: 'heading', key: title },
    ...memberIds.map((key): Item => ({ type: 'member', key })),
  ];
}

function renderItem({ item: { type, key } }: ListRenderItemInfo<Item>) {
  return type === 'heading' ? <SectionHeading title={key} /> : <RosterRow memberId={key} />;
}

export const SearchResults = memo(function SearchResults({ query, rosterIds }: RosterSearch) {
  const { t } = useTranslation();
  const { canEdit } = useCheckIn();
  const members = useRecords((records) => records.list('members'));
  const matches = useMemo(
    () => searchRoster(getSortedMembers(members), rosterIds, query),
    [members, rosterIds, query],
  );

  const footer = (
    <View style={styles.footer}>
      {matches.omittedCount > 0 && (
        <Text variant="caption" align="center">
          {t('checkIn.search.omitted', { count: matches.omittedCount })}
        </Text>
      )}
      <QuickMemberCard query={query} hasNamesake={matches.hasNamesake} />
    </View>
  );
  return (
    <CardList
      testID="roster-search-results"
      data={[
        ...buildSection(t('checkIn.search.roster'), matches.rosterIds),
        ...buildSection(t('checkIn.search.walkIns'), canEdit ? matches.walkInIds : []),
      ]}
      renderItem={renderItem}
      initialNumToRender={ROWS_ABOVE_KEYBOARD}
      maxToRenderPerBatch={ROWS_ABOVE_KEYBOARD}
      contentContainerStyle={rosterListStyles.content}
      ListEmptyComponent={
        canEdit ? null : <EmptyView icon="search" title={t('common.noMatches')} />
      }
      ListFooterComponent={canEdit ? footer : null}
    />
  );
});

const styles = StyleSheet.create({
  footer: { gap: space.md, paddingTop: space.xs },
});
