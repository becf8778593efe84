import { startTransition, useCallback, useMemo, useState, type PropsWithChildren } from 'react';
import { canEditRoster, getRosterIds, listMembersByName } from '../../../domain/checkIn/roster';
import { buildUndoWrite, type RosterAction } from '../../../domain/checkIn/undo';
import type { RecordReader } from '../../../domain/store/recordReader';
import { Fill } from '../../components/Row';
import { useSubmitWrite } from '../../hooks/useSubmitWrite';
import { useTapLock } from '../../hooks/useTapLock';
import { useIsOwner, useRecords, useGetRecords } from '../../store/hooks';
import { SellCardSheet } from '../Cards/SellCardSheet';
import { SettleDuesSheet } from '../Members/SettleDuesSheet';
import {
  CheckInContext,
  RosterIdsContext,
  UndoContext,
  type LastAction,
  type MemberSheet,
  type SessionState,
} from './checkInContext';
import { PaymentSheet } from './PaymentSheet';
import { useCheckInActions } from './useCheckInActions';

/** Holds the state of check-in and hosts its sheets, so that a tap does not re-render `children`. */
export function CheckInProvider({
  session,
  status,
  isEarlierDay,
  children,
}: PropsWithChildren<SessionState>) {
  const isOwner = useIsOwner();
  const submitWrite = useSubmitWrite();
  const getRecords = useGetRecords();
  const { lockStyle, lockTaps } = useTapLock();
  const [sheet, setSheet] = useState<MemberSheet | null>(null);
  const [lastAction, setLastAction] = useState<LastAction | null>(null);
  // An un-attended walk-in keeps their row until the screen is left, so that no row moves on a tap.
  const [retainedIds, setRetainedIds] = useState<readonly string[]>([]);

  const rosterIds = useRecords(
    useCallback(
      (records: RecordReader) => {
        const memberIds = [...getRosterIds(records, session, status), ...retainedIds];
        return listMembersByName(records, memberIds).map(({ id }) => id);
      },
      [session, status, retainedIds],
    ),
  );

  const handleAction = useCallback((action: RosterAction) => {
    // The transition lets the row paint before the undo bar renders.
    startTransition(() => setLastAction({ ...action, isUndone: false }));
    if (!action.after.attended) setRetainedIds((ids) => [...ids, action.after.member.id]);
  }, []);

  const actions = useCheckInActions({
    session,
    isEarlierDay,
    lockTaps,
    openSheet: setSheet,
    onAction: handleAction,
  });
  const canEdit = canEditRoster(status, isOwner);
  const checkIn = useMemo(
    () => ({ ...actions, session, isEarlierDay, canEdit, isOwner, openSheet: setSheet }),
    [actions, session, isEarlierDay, canEdit, isOwner],
  );

  function undoAction(action: RosterAction) {
    if (submitWrite(buildUndoWrite(getRecords(), action, isOwner))) {
      setLastAction({ ...action, isUndone: true });
    }
  }

  function closeSheet() {
    setSheet(null);
    lockTaps();
  }

  return (
    <CheckInContext value={checkIn}>
      <RosterIdsContext value={rosterIds}>
        <UndoContext value={{ lastAction, undoAction }}>
          <Fill collapsable={false} style={lockStyle}>
            {children}
          </Fill>
        </UndoContext>
      </RosterIdsContext>
      {sheet?.name === 'payment' && <PaymentSheet memberId={sheet.memberId} onClose={closeSheet} />}
      {sheet?.name === 'sellCard' && (
        <SellCardSheet memberId={sheet.memberId} sessionId={session.id} onClose={closeSheet} />
      )}
      {sheet?.name === 'settleDues' && (
        <SettleDuesSheet memberId={sheet.memberId} onClose={closeSheet} />
      )}
    </CheckInContext>
  );
}
