import { useIsFocused } from '@react-navigation/native';
import { memo, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { CalendarProvider, WeekCalendar } from 'react-native-calendars';
import type { LocalDate } from '../../../../domain/records';
import { countDaysBetween, getWeekRange, isInRange, WEEKDAYS } from '../../../../domain/time';
import { space } from '../../../theme/tokens';
import { CalendarDay, CalendarStateContext, DAY_HEIGHT, type CalendarState } from './CalendarDay';
import { WeekdayNames } from './WeekdayNames';

// WeekCalendar creates pages for 50 weeks around its first date and cannot jump past them.
const MAX_JUMP_DAYS = 26 * 7;
const THEME = { calendarBackground: 'transparent' };

interface PagerProps {
  weekStart: LocalDate;
  today: LocalDate;
  /** WeekCalendar keeps the handler of its first render, so this may change only with `today`. */
  onSwipe: (date: LocalDate) => void;
}

/** Counts the times that the screen has regained the focus. */
function useRefocusCount(): number {
  const isFocused = useIsFocused();
  const [state, setState] = useState({ isFocused, count: 0 });
  if (state.isFocused !== isFocused)
    setState({ isFocused, count: state.count + (isFocused ? 1 : 0) });
  return state.count;
}

const WeekPager = memo(function WeekPager({ weekStart, today, onSwipe }: PagerProps) {
  const { width } = useWindowDimensions();
  // The pager loses its scroll position while its screen is hidden, so it is then mounted again.
  const refocusCount = useRefocusCount();
  const [firstWeekStart, setFirstWeekStart] = useState(weekStart);
  if (Math.abs(countDaysBetween(firstWeekStart, weekStart)) > MAX_JUMP_DAYS) {
    setFirstWeekStart(weekStart);
  }

  function handleDateChange(date: LocalDate, updateSource: string) {
    if (updateSource === 'weekScroll') onSwipe(isInRange(today, getWeekRange(date)) ? today : date);
  }

  return (
    <CalendarProvider
      key={`${firstWeekStart}/${today}/${width}/${refocusCount}`}
      date={weekStart}
      onDateChanged={handleDateChange}
      style={styles.provider}
    >
      <WeekCalendar
        firstDay={WEEKDAYS[0]}
        hideDayNames
        allowShadow={false}
        calendarWidth={width}
        calendarHeight={DAY_HEIGHT + space.md}
        dayComponent={CalendarDay}
        theme={THEME}
        style={styles.week}
      />
    </CalendarProvider>
  );
});

type Props = Omit<CalendarState, 'visibleRange'> & Pick<PagerProps, 'onSwipe'>;

/** The selected date's week. Swiping it moves to the next or previous week. */
export function WeekStrip({ selectedDate, today, onSelect, onSwipe }: Props) {
  const state = useMemo(
    () => ({ selectedDate, today, onSelect, visibleRange: getWeekRange(selectedDate) }),
    [selectedDate, today, onSelect],
  );
  return (
    <CalendarStateContext value={state}>
      <WeekdayNames style={styles.names} />
      <WeekPager weekStart={state.visibleRange.from} today={today} onSwipe={onSwipe} />
    </CalendarStateContext>
  );
}

const styles = StyleSheet.create({
  provider: { flex: 0, flexBasis: 'auto' },
  names: { paddingHorizontal: space.md },
  week: { marginTop: space.xs, marginBottom: 0, paddingLeft: space.md, paddingRight: space.md },
});
