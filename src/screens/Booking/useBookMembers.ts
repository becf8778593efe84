import { useTranslation } from 'react-i18next';
import { countPlacesAfterBooking } from '../../../domain/booking/sessionBookings';
import { getFullName } from '../../../domain/members';
import type { Member, Session } from '../../../domain/records';
import type { WriteRequest } from '../../../domain/writes/write';
import { useDialog } from '../../components/DialogProvider';
import { useSnackbar } from '../../components/SnackbarProvider';
import { createId } from '../../device/createId';
import { useSubmitWrite } from '../../hooks/useSubmitWrite';
import { useGetRecords } from '../../store/hooks';

function createBookingWrite(sessionId: string, memberIds: string[]): WriteRequest {
  const [memberId] = memberIds;
  return memberId && memberIds.length === 1
    ? { type: 'bookings.set', docId: createId(), payload: { sessionId, memberId } }
    : { type: 'sessions.update', docId: sessionId, payload: { bookMemberIds: memberIds } };
}

/** Returns a function that books members in with one write, after a warning if they do not fit. */
export function useBookMembers({ id, capacity }: Session): (members: Member[]) => Promise<void> {
  const { t } = useTranslation();
  const { askConfirmation } = useDialog();
  const showSnackbar = useSnackbar();
  const submitWrite = useSubmitWrite();
  const getRecords = useGetRecords();

  async function confirmCapacity(memberIds: string[]): Promise<boolean> {
    const taken = countPlacesAfterBooking(getRecords(), id, memberIds);
    if (taken <= capacity) return true;
    return askConfirmation({
      title: t('booking.add.overCapacityTitle'),
      message: t('booking.add.overCapacityMessage', { taken, count: capacity }),
      confirmLabel: t('booking.add.overCapacityConfirm'),
    });
  }

  return async (members) => {
    const memberIds = members.map((member) => member.id);
    if (!(await confirmCapacity(memberIds))) return;
    if (!submitWrite(createBookingWrite(id, memberIds))) return;
    const [name] = members.map(getFullName);
    showSnackbar({ message: t('booking.add.done', { count: members.length, name }) });
  };
}
