import { memo, useCallback, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getSessionTotals, type SessionTotals } from '../../../domain/checkIn/summary';
import type { RecordReader } from '../../../domain/store/recordReader';
import { Fill } from '../../components/Row';
import { Text } from '../../components/Text';
import { joinDetails, useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../store/hooks';
import { useCheckIn } from './checkInContext';

const TotalsText = memo(function TotalsText({
  totals,
  capacity,
}: {
  totals: SessionTotals;
  capacity: number;
}) {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormat();
  const { attendedCount, taken, outstanding } = totals;
  return (
    <Fill style={styles.totals}>
      <Text variant="subheading">
        {t('checkIn.footer.count', { attended: attendedCount, capacity })}
      </Text>
      <Text variant="caption">
        {joinDetails(
          t('checkIn.footer.taken', { amount: formatShortMoney(taken) }),
          t('checkIn.footer.due', { amount: formatShortMoney(outstanding) }),
        )}
      </Text>
    </Fill>
  );
});

export function RunningTotals() {
  const { id, capacity } = useCheckIn().session;
  const totals = useRecords(
    useCallback((records: RecordReader) => getSessionTotals(records, id), [id]),
  );
  // Deferred, so that the tapped row paints first.
  return <TotalsText totals={useDeferredValue(totals)} capacity={capacity} />;
}

const styles = StyleSheet.create({
  totals: { minHeight: 48, justifyContent: 'center' },
});
