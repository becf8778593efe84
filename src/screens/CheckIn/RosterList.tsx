import identity from 'lodash/identity';
import { memo } from 'react';
import { StyleSheet, type ListRenderItemInfo } from 'react-native';
import { CardList } from '../../components/CardList';
import { space } from '../../theme/tokens';
import { useRosterIds } from './checkInContext';
import { RosterRow } from './RosterRow';

/** Every mounted row adds a selector and layout work to each tap. */
const MOUNTED_SCREEN_COUNT = 3;

function renderRow({ item }: ListRenderItemInfo<string>) {
  return <RosterRow memberId={item} />;
}

/** Holds only ids. Each row selects its own records, so a tap does not re-render the list. */
export const RosterList = memo(function RosterList() {
  return (
    <CardList
      data={useRosterIds()}
      keyExtractor={identity}
      renderItem={renderRow}
      windowSize={MOUNTED_SCREEN_COUNT}
      contentContainerStyle={rosterListStyles.content}
    />
  );
});

export const rosterListStyles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.md, paddingVertical: space.sm, gap: space.sm },
});
