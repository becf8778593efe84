import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { listSessionColours } from '../../../../domain/diary';
import type { LocalDate } from '../../../../domain/records';
import { getRangeBounds } from '../../../../domain/time';
import { useStudio } from '../../../hooks/useStudio';
import { useRecords } from '../../../store/hooks';
import { radius } from '../../../theme/tokens';

const MAX_DOT_COUNT = 4;

/** One dot for each class colour on `date`. */
export function SessionDots({ date }: { date: LocalDate }) {
  const { timeZone } = useStudio();
  const day = useMemo(() => getRangeBounds({ from: date, to: date }, timeZone), [date, timeZone]);
  const colours = useRecords((records) => listSessionColours(records, day).slice(0, MAX_DOT_COUNT));
  return (
    <View style={styles.dots}>
      {colours.map((colour) => (
        <View key={colour} style={[styles.dot, { backgroundColor: colour }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: 2 },
  dot: { width: 5, height: 5, borderRadius: radius.pill },
});
