import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import type { LocalDate } from '../../../../domain/records';
import { formatLocalDate, isInRange, type DateRange } from '../../../../domain/time';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createRequiredContext } from '../../../hooks/createRequiredContext';
import { useTheme } from '../../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius } from '../../../theme/tokens';
import { SessionDots } from './SessionDots';

export const DAY_HEIGHT = MIN_TOUCH_SIZE;
const CIRCLE_SIZE = 34;

export interface CalendarState {
  selectedDate: LocalDate;
  /** In the studio's time zone. The library's own "today" is in the phone's. */
  today: LocalDate;
  /** The week or month on screen. The week strip also mounts the pages beside it. */
  visibleRange: DateRange;
  onSelect: (date: LocalDate) => void;
}

const [CalendarStateContext, useCalendarState] =
  createRequiredContext<CalendarState>('CalendarStateContext');
export { CalendarStateContext };

interface DayButtonProps {
  date: LocalDate;
  isSelected: boolean;
  isToday: boolean;
  isVisible: boolean;
  onSelect: (date: LocalDate) => void;
}

const DayButton = memo(function DayButton({
  date,
  isSelected,
  isToday,
  isVisible,
  onSelect,
}: DayButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-label={formatLocalDate(date, 'dddd D MMMM YYYY')}
      aria-checked={isSelected}
      aria-hidden={!isVisible}
      tabIndex={isVisible ? 0 : -1}
      onPress={() => onSelect(date)}
      style={styles.day}
    >
      <View
        collapsable={false}
        style={[
          styles.circle,
          isToday && !isSelected && { borderWidth: 1.5, borderColor: colors.accentText },
          isSelected && { backgroundColor: colors.accent },
        ]}
      >
        <Text color={isSelected ? 'onAccent' : 'text'} maxFontSizeMultiplier={1.3}>
          {Number(date.slice(-2))}
        </Text>
      </View>
      {isVisible && <SessionDots date={date} />}
    </Touchable>
  );
});

/** The `dayComponent` of the week strip and the month picker. */
export function CalendarDay({ date: dateData }: { date?: DateData }) {
  const { selectedDate, today, visibleRange, onSelect } = useCalendarState();
  if (!dateData) return null;
  const date = dateData.dateString;
  return (
    <DayButton
      date={date}
      isSelected={date === selectedDate}
      isToday={date === today}
      isVisible={isInRange(date, visibleRange)}
      onSelect={onSelect}
    />
  );
}

const styles = StyleSheet.create({
  day: { alignSelf: 'stretch', height: DAY_HEIGHT, alignItems: 'center', gap: 2 },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
