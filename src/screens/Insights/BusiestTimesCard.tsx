import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TimeSlot } from '../../../domain/api/insights';
import { formatWeekday, WEEKDAYS } from '../../../domain/time';
import { Fill, Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme/ThemeProvider';
import { space } from '../../theme/tokens';
import { ChartCard } from './ChartCard';

/** Opacities between the last two would give neither text colour enough contrast. */
const LEVEL_OPACITIES = [0.25, 0.4, 0.55, 1];
/** Seven columns leave no room for larger text. Screen readers get each row as a sentence. */
const MAX_GRID_FONT_SCALE = 1.15;

function formatHour({ hour }: TimeSlot): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

/** The smallest and largest attendance of a slot. */
interface Extent {
  min: number;
  max: number;
}

function getCellOpacity(attendance: number, { min, max }: Extent): number | undefined {
  const ratio = min === max ? 1 : (attendance - min) / (max - min);
  return LEVEL_OPACITIES[Math.round(ratio * (LEVEL_OPACITIES.length - 1))];
}

function Cell({ attendance, extent }: { attendance: number; extent: Extent }) {
  const { colors } = useTheme();
  if (attendance === 0)
    return <View style={[styles.cell, styles.emptyCell, { backgroundColor: colors.raised }]} />;
  const opacity = getCellOpacity(attendance, extent);
  return (
    <View style={styles.cell}>
      <View style={[StyleSheet.absoluteFill, { opacity, backgroundColor: colors.accent }]} />
      <Text
        variant="caption"
        color={opacity === 1 ? 'onAccent' : 'text'}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        style={styles.count}
      >
        {attendance}
      </Text>
    </View>
  );
}

interface HourRowProps {
  hour: string;
  slots: TimeSlot[];
  extent: Extent;
}

function HourRow({ hour, slots, extent }: HourRowProps) {
  const { t } = useTranslation();
  const getAttendance = (weekday: number) =>
    slots.find((slot) => slot.weekday === weekday)?.attendance ?? 0;
  const cells = WEEKDAYS.filter((weekday) => getAttendance(weekday) > 0)
    .map((weekday) =>
      t('insights.busiest.cell', {
        weekday: formatWeekday(weekday, 'dddd'),
        count: getAttendance(weekday),
      }),
    )
    .join(', ');
  return (
    <Row gap="xs" accessible role="img" aria-label={t('insights.busiest.row', { hour, cells })}>
      <Text variant="caption" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE} style={styles.hour}>
        {hour}
      </Text>
      {WEEKDAYS.map((weekday) => (
        <Cell key={weekday} attendance={getAttendance(weekday)} extent={extent} />
      ))}
    </Row>
  );
}

/** `slots` are ordered busiest first. Hours without a check-in get no row. */
export function BusiestTimesCard({ slots }: { slots: TimeSlot[] }) {
  const { t } = useTranslation();
  const busiest = slots[0];
  const quietest = slots.at(-1);
  if (!busiest || !quietest) return null;
  const extent = { min: quietest.attendance, max: busiest.attendance };
  return (
    <ChartCard
      title={t('insights.busiest.title')}
      subtitle={t('insights.busiest.summary', {
        weekday: formatWeekday(busiest.weekday, 'dddd'),
        hour: formatHour(busiest),
      })}
    >
      <View style={styles.grid}>
        <Row gap="xs" aria-hidden>
          <View style={styles.hour} />
          {WEEKDAYS.map((weekday) => (
            <Fill key={weekday}>
              <Text variant="caption" align="center" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
                {formatWeekday(weekday, 'ddd')}
              </Text>
            </Fill>
          ))}
        </Row>
        {Object.entries(groupBy(sortBy(slots, 'hour'), formatHour)).map(([hour, hourSlots]) => (
          <HourRow key={hour} hour={hour} slots={hourSlots} extent={extent} />
        ))}
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  grid: { gap: space.xs },
  hour: { width: 44 },
  cell: { flex: 1, minHeight: 28, borderRadius: 8, justifyContent: 'center', overflow: 'hidden' },
  emptyCell: { opacity: 0.6 },
  count: { fontSize: 12 },
});
