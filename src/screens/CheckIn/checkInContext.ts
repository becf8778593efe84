import type { PaymentSelection } from '../../../domain/checkIn/attendanceWrites';
import type { RosterEntry } from '../../../domain/checkIn/roster';
import type { Shortcut } from '../../../domain/checkIn/shortcut';
import type { RosterAction } from '../../../domain/checkIn/undo';
import type { MemberName } from '../../../domain/members';
import type { Session, SessionStatus } from '../../../domain/records';
import { createRequiredContext } from '../../hooks/createRequiredContext';

export interface SessionState {
  session: Session;
  status: SessionStatus;
  isEarlierDay: boolean;
}

export interface MemberSheet {
  name: 'payment' | 'sellCard' | 'settleDues';
  memberId: string;
}

export interface CheckInActions {
  toggleAttended: (entry: RosterEntry) => void;
  recordPayment: (entry: RosterEntry, selection: PaymentSelection) => void;
  clearPayment: (entry: RosterEntry) => void;
  runShortcut: (entry: RosterEntry, shortcut: Shortcut) => void;
  addQuickMember: (name: MemberName) => void;
}

interface CheckIn extends Omit<SessionState, 'status'>, CheckInActions {
  canEdit: boolean;
  isOwner: boolean;
  openSheet: (sheet: MemberSheet) => void;
}

export interface LastAction extends RosterAction {
  isUndone: boolean;
}

interface Undo {
  lastAction: LastAction | null;
  undoAction: (action: RosterAction) => void;
}

/** Every row reads this context, so its value must not change on a tap. */
export const [CheckInContext, useCheckIn] = createRequiredContext<CheckIn>('CheckInContext');

export const [UndoContext, useUndo] = createRequiredContext<Undo>('UndoContext');

export const [RosterIdsContext, useRosterIds] =
  createRequiredContext<readonly string[]>('RosterIdsContext');
