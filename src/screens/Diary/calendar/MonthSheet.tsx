import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { addMonths, formatLocalDate, getMonthRange, WEEKDAYS } from '../../../../domain/time';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Fill, Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useLoadedSessions } from '../useLoadedSessions';
import { CalendarDay, CalendarStateContext, DAY_HEIGHT, type CalendarState } from './CalendarDay';
import { WeekdayNames } from './WeekdayNames';

const WEEK_MARGIN = 5;
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: WEEK_MARGIN };

interface Props extends Omit<CalendarState, 'visibleRange'> {
  onClose: () => void;
}

export function MonthSheet({ onClose, ...state }: Props) {
  const { t } = useTranslation();
  const [month, setMonth] = useState(getMonthRange(state.selectedDate));
  const { status } = useLoadedSessions(month).load;
  const isIncomplete = status === 'offline' || status === 'failed';
  const moveMonth = (monthCount: number) =>
    setMonth(({ from }) => getMonthRange(addMonths(from, monthCount)));
  return (
    <Sheet
      title={t('diary.goToDate')}
      subtitle={isIncomplete ? t('diary.monthIncomplete') : undefined}
      onClose={onClose}
    >
      <Row>
        <IconButton
          icon="previous"
          label={t('diary.previous.month')}
          onPress={() => moveMonth(-1)}
        />
        <Fill>
          <Text role="heading" variant="subheading" align="center">
            {formatLocalDate(month.from, 'MMMM YYYY')}
          </Text>
        </Fill>
        <IconButton icon="next" label={t('diary.next.month')} onPress={() => moveMonth(1)} />
      </Row>
      <CalendarStateContext value={{ ...state, visibleRange: month }}>
        <Calendar
          initialDate={month.from}
          firstDay={WEEKDAYS[0]}
          hideExtraDays
          customHeader={WeekdayNames}
          dayComponent={CalendarDay}
          theme={THEME}
          style={styles.calendar}
        />
      </CalendarStateContext>
      <Button
        variant="tonal"
        label={t('common.today')}
        onPress={() => state.onSelect(state.today)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // High enough for six weeks and the weekday names, so the arrows stay in position between months.
  calendar: { minHeight: 6.5 * (DAY_HEIGHT + 2 * WEEK_MARGIN) },
});
