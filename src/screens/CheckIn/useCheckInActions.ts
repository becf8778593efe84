import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  buildAttendanceWrite,
  buildPaymentChange,
  getDefaultTiming,
  type AttendanceChange,
} from '../../../domain/checkIn/attendanceWrites';
import {
  getRosterEntry,
  wouldExceedCapacity,
  type RosterEntry,
} from '../../../domain/checkIn/roster';
import { hasSameState, type RosterAction } from '../../../domain/checkIn/undo';
import { getFullName, type MemberName } from '../../../domain/members';
import { isMoneyMethod } from '../../../domain/money';
import type { Session } from '../../../domain/records';
import { useDialog } from '../../components/DialogProvider';
import { createId } from '../../device/createId';
import { useFormat } from '../../hooks/useFormat';
import { useSubmitWrite } from '../../hooks/useSubmitWrite';
import type { CheckInActions, MemberSheet } from './checkInContext';
import { useGetRecords } from '../../store/hooks';

interface Options {
  session: Session;
  isEarlierDay: boolean;
  /** Called when a control disappears, so that a double tap does not reach the row below it. */
  lockTaps: () => void;
  openSheet: (sheet: MemberSheet) => void;
  onAction: (action: RosterAction) => void;
}

/** Turns taps into writes, after any question that the rules require. */
export function useCheckInActions({
  session,
  isEarlierDay,
  lockTaps,
  openSheet,
  onAction,
}: Options): CheckInActions {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { askChoice, askConfirmation } = useDialog();
  const submitWrite = useSubmitWrite();
  const getRecords = useGetRecords();

  return useMemo((): CheckInActions => {
    const getEntry = (memberId: string) => getRosterEntry(getRecords(), session, memberId);

    function submitChange(shown: RosterEntry, change: AttendanceChange, isNewMember = false) {
      const before = getEntry(shown.member.id);
      if (!submitWrite(buildAttendanceWrite(shown, change))) return;
      const after = getEntry(shown.member.id);
      if (before && after && !hasSameState(before, after)) onAction({ before, after, isNewMember });
      void impactAsync(ImpactFeedbackStyle.Light);
      Keyboard.dismiss();
    }

    async function confirmCapacity(
      name: MemberName,
      entry: RosterEntry | undefined,
      onConfirm: () => void,
    ) {
      if (wouldExceedCapacity(getRecords(), session, entry)) {
        const isConfirmed = await askConfirmation({
          title: t('checkIn.overCapacity.title'),
          message: t('checkIn.overCapacity.message', {
            count: session.capacity,
            name: getFullName(name),
          }),
          confirmLabel: t('checkIn.overCapacity.confirm'),
        });
        lockTaps();
        if (!isConfirmed) return;
      }
      onConfirm();
    }

    function markAttended(entry: RosterEntry, change: AttendanceChange) {
      void confirmCapacity(entry.member, entry, () => submitChange(entry, change));
    }

    async function markAbsent(entry: RosterEntry) {
      const { member, payment } = entry;
      if (!payment || !isMoneyMethod(payment.method))
        return submitChange(entry, { attended: false });
      const paymentText = t(`checkIn.action.${payment.method}`, {
        name: getFullName(member),
        amount: formatMoney(payment.amount),
      });
      const isReturned = await askChoice({
        title: t('checkIn.refund.title'),
        message: t('checkIn.refund.message', { payment: paymentText }),
        choices: [
          { value: true, label: t('checkIn.refund.returned'), variant: 'danger' },
          { value: false, label: t('checkIn.refund.kept'), variant: 'tonal' },
        ],
      });
      lockTaps();
      if (isReturned === null) return;
      submitChange(entry, { attended: false, payment: isReturned ? null : undefined });
    }

    function createAttendedMember(name: MemberName) {
      const memberId = createId();
      submitWrite({ type: 'members.set', docId: memberId, payload: name });
      const entry = getEntry(memberId);
      if (entry) submitChange(entry, { attended: true }, true);
      lockTaps();
    }

    return {
      toggleAttended(entry) {
        if (entry.attended) void markAbsent(entry);
        else markAttended(entry, { attended: true });
      },
      recordPayment: (entry, selection) =>
        markAttended(entry, buildPaymentChange(session, selection)),
      clearPayment: (entry) => submitChange(entry, { attended: entry.attended, payment: null }),
      runShortcut(entry, shortcut) {
        const { member } = entry;
        if (shortcut === 'sellCard') {
          void confirmCapacity(member, entry, () =>
            openSheet({ name: 'sellCard', memberId: member.id }),
          );
          return;
        }
        const selection = {
          method: shortcut,
          amount: session.price,
          timing: getDefaultTiming(isEarlierDay),
        };
        markAttended(entry, buildPaymentChange(session, selection));
      },
      addQuickMember: (name) =>
        void confirmCapacity(name, undefined, () => createAttendedMember(name)),
    };
  }, [
    session,
    isEarlierDay,
    lockTaps,
    openSheet,
    onAction,
    t,
    formatMoney,
    askChoice,
    askConfirmation,
    submitWrite,
    getRecords,
  ]);
}
