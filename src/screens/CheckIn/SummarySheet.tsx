import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { buildCloseWrite } from '../../../domain/checkIn/attendanceWrites';
import {
  getSessionTotals,
  listAbsentMembers,
  listBlankMembers,
} from '../../../domain/checkIn/summary';
import type { Session } from '../../../domain/records';
import { getUnpaidMethod } from '../../../domain/writes/classPayment';
import { Button } from '../../components/Button';
import { GlowPanel } from '../../components/GlowPanel';
import { Fill, Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { joinDetails, useFormat } from '../../hooks/useFormat';
import { useSubmitWrite } from '../../hooks/useSubmitWrite';
import { useIsOwner, useRecords } from '../../store/hooks';
import { formatNames } from './formatNames';
import { SummaryLine } from './SummaryLine';

function Figure({ label, value }: { label: string; value: string | number }) {
  return (
    <Fill accessible role="group" aria-label={`${label}: ${value}`}>
      <Text variant="caption">{label}</Text>
      <Text variant="title">{value}</Text>
    </Fill>
  );
}

export function SummarySheet({ session, onClose }: { session: Session; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime, toDate } = useFormat();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const submitWrite = useSubmitWrite();
  const { attendedCount, byMethod, taken, outstanding } = useRecords((records) =>
    getSessionTotals(records, session.id),
  );
  const absentMembers = useRecords((records) => listAbsentMembers(records, session.id));
  const blankMembers = useRecords((records) => listBlankMembers(records, session.id));
  const settled = byMethod.due.amount - outstanding;
  const describePeople = (count: number) =>
    count > 0 ? t('checkIn.summary.people', { count }) : '';

  function openTakings() {
    onClose();
    navigation.navigate('Takings', { date: toDate(session.startsAt) });
  }

  const footer = (
    <Row>
      {isOwner && blankMembers.length > 0 && (
        <Button
          fill
          variant="outline"
          label={t(`checkIn.close.${getUnpaidMethod(session)}.fill`)}
          onPress={() => submitWrite(buildCloseWrite(session.id, true))}
        />
      )}
      <Button fill label={t('common.done')} onPress={onClose} />
    </Row>
  );
  return (
    <Sheet
      title={t('checkIn.menu.summary')}
      subtitle={joinDetails(session.title, formatDateTime(session.startsAt))}
      onClose={onClose}
      footer={footer}
    >
      <GlowPanel>
        <Row>
          <Figure label={t('checkIn.summary.attended')} value={attendedCount} />
          <Figure label={t('checkIn.summary.taken')} value={formatMoney(taken)} />
        </Row>
      </GlowPanel>
      <View>
        {(['cash', 'card'] as const).map((method) => (
          <SummaryLine
            key={method}
            icon={method}
            color="paid"
            label={t(`checkIn.summary.method.${method}`)}
            detail={describePeople(byMethod[method].count)}
            value={formatMoney(byMethod[method].amount)}
          />
        ))}
        <SummaryLine
          icon="stamp"
          color="paid"
          label={t('checkIn.summary.method.stamp')}
          value={byMethod.stamp.count}
        />
        <SummaryLine
          icon="free"
          color="free"
          label={t('checkIn.summary.method.free')}
          value={byMethod.free.count}
        />
        <SummaryLine
          icon="due"
          color="due"
          label={t('checkIn.summary.method.due')}
          detail={joinDetails(
            describePeople(byMethod.due.count),
            settled > 0 && t('checkIn.summary.settled', { amount: formatMoney(settled) }),
          )}
          value={formatMoney(outstanding)}
        />
        {blankMembers.length > 0 && (
          <SummaryLine
            icon="warning"
            color="warning"
            label={t('checkIn.summary.blank')}
            detail={formatNames(blankMembers, t)}
            value={blankMembers.length}
          />
        )}
        <SummaryLine
          icon="calendarCancel"
          color="muted"
          label={t('checkIn.summary.absent')}
          detail={formatNames(absentMembers, t)}
          value={absentMembers.length}
        />
      </View>
      {isOwner && (
        <Button
          variant="text"
          icon="cash"
          label={t('checkIn.summary.takings')}
          onPress={openTakings}
        />
      )}
    </Sheet>
  );
}
