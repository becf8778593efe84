import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Instant, LocalDate } from '../../../domain/records';
import { getWeekRange } from '../../../domain/time';
import { CardList } from '../../components/CardList';
import { LoadStatus } from '../../components/LoadStatus';
import { SectionHeading } from '../../components/SectionHeading';
import { useFormat } from '../../hooks/useFormat';
import { useIsOwner, useRecords } from '../../store/hooks';
import { space } from '../../theme/tokens';
import { FirstRunChecklist } from '../Settings/FirstRunChecklist';
import { EmptyDiary } from './EmptyDiary';
import { NextSessionPanel } from './NextSessionPanel';
import { SessionCard } from './SessionCard';
import { useDiaryRows, type DiaryRow, type DiaryView } from './useDiaryRows';
import { useLoadedWeek } from './useLoadedWeek';

const INITIAL_ROW_COUNT = 6;

interface Props {
  selectedDate: LocalDate;
  view: DiaryView;
  now: Instant;
}

export function DiaryList({ selectedDate, view, now }: Props) {
  const { t } = useTranslation();
  const { formatDay, toDate } = useFormat();
  const isOwner = useIsOwner();
  const rows = useDiaryRows(selectedDate, view);
  const week = getWeekRange(selectedDate);
  const { load, isDateCached, countsBySessionId } = useLoadedWeek(week);
  const isComplete = load.status === 'ready' || (view === 'day' && isDateCached(selectedDate));
  const listId = `diary-${view}-${view === 'day' ? selectedDate : week.from}`;
  const isToday = selectedDate === toDate(now);
  const isNewStudio = useRecords(
    (records) => records.list('classTemplates').length + records.list('sessions').length === 0,
  );
  // On a small screen, an empty day's message would push the checklist out of view.
  const isChecklistFirst = rows.length === 0 && !isNewStudio;

  function renderRow({ item: row }: { item: DiaryRow }) {
    const isCached = isDateCached(row.date);
    if (row.type === 'session') {
      return (
        <SessionCard
          session={row.session}
          now={now}
          isCached={isCached}
          serverCounts={countsBySessionId?.[row.session.id]}
        />
      );
    }
    const hasCount = (isComplete || isCached) && row.sessionCount > 0;
    return (
      <SectionHeading
        title={formatDay(row.date)}
        detail={hasCount ? t('diary.sessions', { count: row.sessionCount }) : undefined}
      />
    );
  }

  return (
    <CardList
      // A new list starts at the top and renders only its first rows before the next paint.
      key={listId}
      testID={listId}
      data={rows}
      renderItem={renderRow}
      initialNumToRender={INITIAL_ROW_COUNT}
      hasAddButton={isOwner}
      ListHeaderComponent={
        isToday ? (
          <>
            <NextSessionPanel now={now} />
            {isChecklistFirst && <FirstRunChecklist />}
          </>
        ) : null
      }
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={isComplete ? <EmptyDiary view={view} isNewStudio={isNewStudio} /> : null}
      ListFooterComponent={
        <>
          {!isComplete && <LoadStatus {...load} offlineMessage={t('diary.offline')} />}
          {isToday && !isChecklistFirst && <FirstRunChecklist />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm },
});
