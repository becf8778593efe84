import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import truncate from 'lodash/truncate';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { getDefaultTiming, type PaymentTiming } from '../../../domain/checkIn/attendanceWrites';
import { getRosterEntry, type RosterEntry } from '../../../domain/checkIn/roster';
import { isCoveredBySettlement } from '../../../domain/dues';
import { getFullName } from '../../../domain/members';
import type { Money, PaymentMethod } from '../../../domain/records';
import { amountSchema } from '../../../domain/schemas/fields';
import { Button, type ButtonProps } from '../../components/Button';
import { MoneyField } from '../../components/form/NumberField';
import { useDiscardConfirmation } from '../../components/form/useDiscardGuard';
import { Notice } from '../../components/Notice';
import { usePaymentAppearance } from '../../components/paymentAppearance';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { joinDetails, useFormat } from '../../hooks/useFormat';
import { useStaffName } from '../../hooks/useStaffName';
import { useRecords } from '../../store/hooks';
import { useCheckIn } from './checkInContext';
import { MethodGrid } from './MethodGrid';
import { TimingChoice } from './TimingChoice';

/** A longer note would push the methods off a small screen. The profile shows all of it. */
const MAX_NOTE_LENGTH = 140;

const formSchema = z.object({ amount: amountSchema.min(1, 'positiveAmount') });

function useSubtitle({ member, attended, payment }: RosterEntry, canEdit: boolean): string {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const getAppearance = usePaymentAppearance();
  const getStaffName = useStaffName();
  if (payment) {
    return joinDetails(
      getAppearance(payment).label,
      formatDateTime(payment.createdAt),
      getStaffName(payment.createdBy),
    );
  }
  if (attended) return t('checkIn.sheet.blank');
  return canEdit
    ? t('checkIn.sheet.checksIn', { name: member.firstName })
    : t('checkIn.sheet.absent');
}

function SheetButton(props: ButtonProps) {
  return <Button variant="outline" style={styles.button} {...props} />;
}

function EntrySheet({ entry, onClose }: { entry: RosterEntry; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatMoney, formatShortMoney } = useFormat();
  const navigation = useNavigation();
  const { session, isEarlierDay, canEdit, isOwner, ...actions } = useCheckIn();
  const { member, payment } = entry;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { amount: payment?.amount || session.price },
  });
  const confirmDiscard = useDiscardConfirmation(formState.isDirty);
  const [chosenTiming, setChosenTiming] = useState<PaymentTiming | null>(null);
  const defaultTiming = getDefaultTiming(isEarlierDay, payment);
  const timing = defaultTiming && (chosenTiming ?? defaultTiming);
  const isSettled = isCoveredBySettlement(payment);

  function closeAndRun(action: () => void) {
    onClose();
    action();
  }

  function selectMethod(method: PaymentMethod) {
    const savePayment = ({ amount }: { amount: Money }) =>
      closeAndRun(() => actions.recordPayment(entry, { method, amount, timing }));
    if (method === 'stamp' || method === 'free') savePayment({ amount: 0 });
    else void handleSubmit(savePayment)();
  }

  return (
    <Sheet
      title={getFullName(member)}
      subtitle={useSubtitle(entry, canEdit)}
      onClose={() => confirmDiscard(onClose)}
    >
      {member.notes !== '' && (
        <Notice
          icon="note"
          message={truncate(member.notes.replace(/\s+/g, ' '), {
            length: MAX_NOTE_LENGTH,
            omission: '…',
          })}
        />
      )}
      {payment && isSettled && (
        <Notice
          tone="paid"
          icon="checkCircle"
          message={t('checkIn.sheet.settled', { amount: formatMoney(payment.settledAmount) })}
        />
      )}
      {canEdit && !isSettled && (
        <>
          <MoneyField
            control={control}
            name="amount"
            label={t('checkIn.sheet.amount')}
            hint={payment?.amount ? t('checkIn.sheet.amountHint') : undefined}
          />
          {timing && <TimingChoice value={timing} onChange={setChosenTiming} />}
          <MethodGrid entry={entry} startsAt={session.startsAt} onSelect={selectMethod} />
        </>
      )}
      <Row wrap>
        {payment && !isSettled && (canEdit || isOwner) && (
          <SheetButton
            label={t('checkIn.sheet.clear')}
            onPress={() => closeAndRun(() => actions.clearPayment(entry))}
          />
        )}
        {isOwner && member.dueBalance > 0 && (
          <SheetButton
            label={t('checkIn.sheet.settle', { amount: formatShortMoney(member.dueBalance) })}
            onPress={() => actions.openSheet({ name: 'settleDues', memberId: member.id })}
          />
        )}
        {isOwner && canEdit && !isSettled && (
          <SheetButton
            label={t('checkIn.sheet.sellCard')}
            onPress={() => closeAndRun(() => actions.runShortcut(entry, 'sellCard'))}
          />
        )}
        <SheetButton
          label={t('checkIn.sheet.openProfile')}
          onPress={() =>
            closeAndRun(() => navigation.navigate('MemberProfile', { memberId: member.id }))
          }
        />
      </Row>
    </Sheet>
  );
}

export function PaymentSheet({ memberId, onClose }: { memberId: string; onClose: () => void }) {
  const { session } = useCheckIn();
  const entry = useRecords((records) => getRosterEntry(records, session, memberId));
  return entry ? <EntrySheet entry={entry} onClose={onClose} /> : null;
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexBasis: '40%' },
});
