import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalDate } from '../../../domain/records';
import { addDays, formatLocalDate } from '../../../domain/time';
import { AddButton } from '../../components/AddButton';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useIsOwner } from '../../store/hooks';
import { useLiveSync } from '../../sync/useLiveSync';
import { MonthSheet } from './calendar/MonthSheet';
import { WeekStrip } from './calendar/WeekStrip';
import { DiaryHelpButton } from './DiaryHelpButton';
import { DiaryList } from './DiaryList';
import { DiaryMenu } from './DiaryMenu';
import { DiaryToolbar } from './DiaryToolbar';
import type { DiaryView } from './useDiaryRows';
import { useSelectedDate } from './useSelectedDate';

const SYNC_INTERVAL_MS = 10_000;

export function DiaryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const now = useNow();
  const today = useFormat().toDate(now);
  const [selectedDate, selectDate] = useSelectedDate(today);
  const [view, setView] = useState<DiaryView>('day');
  const [isMonthOpen, setIsMonthOpen] = useState(false);
  useLiveSync(SYNC_INTERVAL_MS);

  const openDay = useCallback(
    (date: LocalDate) => {
      selectDate(date);
      setView('day');
    },
    [selectDate],
  );

  return (
    <Screen
      title={t('common.tab.Diary')}
      subtitle={formatLocalDate(selectedDate, 'MMMM YYYY')}
      actions={
        <>
          {selectedDate !== today && (
            <Button variant="text" label={t('common.today')} onPress={() => selectDate(today)} />
          )}
          <IconButton
            icon="calendar"
            label={t('diary.goToDate')}
            onPress={() => setIsMonthOpen(true)}
          />
          <DiaryHelpButton />
          {isOwner && <DiaryMenu selectedDate={selectedDate} />}
        </>
      }
      headerContent={
        <WeekStrip
          selectedDate={selectedDate}
          today={today}
          onSelect={openDay}
          onSwipe={selectDate}
        />
      }
    >
      <DiaryToolbar
        view={view}
        onChangeView={setView}
        onMove={(dayCount) => selectDate(addDays(selectedDate, dayCount))}
      />
      <DiaryList selectedDate={selectedDate} view={view} now={now} />
      {isOwner && (
        <AddButton
          label={t('diary.addSession')}
          onPress={() => navigation.navigate('SessionEditor', { date: selectedDate })}
        />
      )}
      {isMonthOpen && (
        <MonthSheet
          selectedDate={selectedDate}
          today={today}
          onSelect={(date) => {
            setIsMonthOpen(false);
            selectDate(date);
          }}
          onClose={() => setIsMonthOpen(false)}
        />
      )}
    </Screen>
  );
}
