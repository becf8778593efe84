import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getSessionTotals } from '../../../domain/checkIn/summary';
import type { RecordReader } from '../../../domain/store/recordReader';
import { Fill } from '../../components/Row';
import { Text } from '../../components/Text';
import { joinDetails, useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../store/hooks';
import { useCheckIn } from './checkInContext';

export function RunningTotals() {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormat();
  const { id, capacity } = useCheckIn().session;
  const { attendedCount, taken, outstanding } = useRecords(
    useCallback((records: RecordReader) => getSessionTotals(records, id), [id]),
  );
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
}

const styles = StyleSheet.create({
  totals: { minHeight: 48, justifyContent: 'center' },
});
