import { useTranslation } from 'react-i18next';
import type { Instant, LocalDate } from '../../../domain/records';
import { getWeekRange } from '../../../domain/time';
import { CardList } from '../../components/CardList';
import { LoadStatus } from '../../components/LoadStatus';
import { SectionHeading } from '../../components/SectionHeading';
import { useFormat } from '../../hooks/useFormat';
import { useIsOwner } from '../../store/hooks';
import { FirstRunChecklist } from '../Settings/FirstRunChecklist';
import { EmptyDiary } from './EmptyDiary';
import { NextSessionPanel } from './NextSessionPanel';
import { SessionCard } from './SessionCard';
import { useDiaryRows, type DiaryRow, type DiaryView } from './useDiaryRows';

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
  const { rows, load, isDateLoaded } = useDiaryRows(selectedDate, view);
  const listId = `diary-${view}-${view === 'day' ? selectedDate : getWeekRange(selectedDate).from}`;
  const isToday = selectedDate === toDate(now);

  function renderRow({ item: row }: { item: DiaryRow }) {
    const isLoaded = isDateLoaded(row.date);
    if (row.type === 'session') {
      return <SessionCard session={row.session} now={now} hasRoster={isLoaded} />;
    }
    const hasCount = isLoaded && row.sessionCount > 0;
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
      ListHeaderComponent={isToday ? <NextSessionPanel now={now} /> : null}
      ListEmptyComponent={load.status === 'ready' ? <EmptyDiary view={view} /> : null}
      ListFooterComponent={
        <>
          <LoadStatus {...load} offlineMessage={t('diary.offline')} />
          {isToday && <FirstRunChecklist />}
        </>
      }
    />
  );
}
