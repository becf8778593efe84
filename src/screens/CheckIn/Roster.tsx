import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SessionStatus } from '../../../domain/records';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { Fill, Row } from '../../components/Row';
import { SearchField } from '../../components/SearchField';
import { space } from '../../theme/tokens';
import { useCheckIn, useRosterIds } from './checkInContext';
import { CheckInHelp } from './CheckInHelp';
import { RosterList } from './RosterList';
import { RunningTotals } from './RunningTotals';
import { SearchResults, type RosterSearch } from './SearchResults';
import { SessionButton } from './SessionButton';
import { StatusNotice } from './StatusNotice';
import { UndoBar } from './UndoBar';

const NO_SEARCH: RosterSearch = { query: '', rosterIds: [] };

interface Props {
  status: SessionStatus;
  onShowSummary: () => void;
}

function EmptyRoster({ status }: Pick<Props, 'status'>) {
  const { t } = useTranslation();
  const state = status === 'closed' || status === 'cancelled' ? status : 'open';
  return (
    <EmptyView
      icon={state === 'cancelled' ? 'calendarCancel' : 'members'}
      title={t(`checkIn.empty.${state}.title`)}
      message={t(`checkIn.empty.${state}.message`)}
    />
  );
}

export function Roster({ status, onShowSummary }: Props) {
  const { t } = useTranslation();
  const { canEdit } = useCheckIn();
  const rosterIds = useRosterIds();
  const [search, setSearch] = useState(NO_SEARCH);
  const deferredSearch = useDeferredValue(search);
  const isSearching = deferredSearch.query.trim() !== '';
  const isEmpty = rosterIds.length === 0;

  return (
    <>
      {!isEmpty && <StatusNotice status={status} />}
      {status !== 'cancelled' && (
        <Row gap="xs" style={styles.search}>
          <Fill>
            <SearchField
              label={t(canEdit ? 'checkIn.search.label' : 'checkIn.search.readOnlyLabel')}
              value={search.query}
              onChangeText={(query) => setSearch({ query, rosterIds })}
            />
          </Fill>
          <CheckInHelp />
        </Row>
      )}
      <Fill>
        {isSearching && <SearchResults {...deferredSearch} />}
        {!isSearching && (isEmpty ? <EmptyRoster status={status} /> : <RosterList />)}
      </Fill>
      <UndoBar />
      <ActionBar>
        <RunningTotals />
        {isSearching ? (
          <Button
            fill
            variant="tonal"
            label={t('checkIn.search.showRoster')}
            onPress={() => setSearch(NO_SEARCH)}
          />
        ) : (
          <SessionButton status={status} onShowSummary={onShowSummary} />
        )}
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  search: {
    paddingTop: space.md,
    paddingBottom: space.xs,
    paddingLeft: space.md,
    paddingRight: space.xs,
  },
});
