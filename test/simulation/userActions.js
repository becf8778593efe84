import sortBy from 'lodash/sortBy';
import * as writes from '../../dev/writeBuilders';
import { buildAttendanceWrite, buildCloseWrite } from '../../domain/checkIn/attendanceWrites';
import { isCoveredBySettlement } from '../../domain/dues';
import { getAttendanceId } from '../../domain/ids';
import { isMoneyMethod } from '../../domain/money';
import { canRestoreReview } from '../../domain/reviews';

// Each action reads one phone's view and returns nothing if the app would not offer it, or else:
//   request        the write request
//   checkIn        the attendance that it sets, as { sessionId, memberId, attended }
//   undoneAmount   the amount of a payment that the user sees and chooses to replace or remove
// Each cash or card entry has its own amount, which identifies it in the server's records.

function pickRecord({ view, random }, collection, isEligible = () => true) {
  return random.pickItem(sortBy(view.list(collection).filter(isEligible), 'id'));
}

function pickRosterEntry(context) {
  const session = pickRecord(context, 'sessions', ({ status }) => status !== 'cancelled');
  const member = pickRecord(context, 'members');
  if (!session || !member) return undefined;
  const attendance = context.view.get('attendances', getAttendanceId(session.id, member.id));
  const payment = context.view.get('payments', attendance?.paymentId ?? null);
  return { sessionId: session.id, member, source: 'roster', attendance, payment };
}

function defineRosterAction(getChange) {
  return (context) => {
    const entry = pickRosterEntry(context);
    const change = entry && getChange(context, entry);
    if (!change) return undefined;
    const replacesPayment = change.payment !== undefined;
    if (replacesPayment && isCoveredBySettlement(entry.payment)) return undefined;
    const request = buildAttendanceWrite(entry, change);
    return {
      request,
      checkIn: request.payload,
      undoneAmount: replacesPayment ? entry.payment?.amount : undefined,
    };
  };
}

function defineRecordAction(collection, getAction, isEligible) {
  return (context) => {
    const record = pickRecord(context, collection, isEligible);
    return record && getAction(context, record);
  };
}

const checkIn = defineRosterAction(() => ({ attended: true }));
const useStamp = defineRosterAction(() => ({
  attended: true,
  payment: { method: 'stamp', amount: 0 },
}));
const setDue = defineRosterAction(() => ({
  attended: true,
  payment: { method: 'due', amount: 800 },
}));
const takeMoney = defineRosterAction(({ createMoneyEntry }) => ({
  attended: true,
  payment: createMoneyEntry(),
}));

const undoCheckIn = defineRosterAction(({ random }, { payment }) => {
  const isMoneyReturned = isMoneyMethod(payment?.method) && random.getBoolean(0.5);
  return { attended: false, payment: isMoneyReturned ? null : undefined };
});

const undoPayment = defineRosterAction((_context, { attendance }) => {
  if (!attendance?.replacedPayment) return undefined;
  const { id, method, amount, createdAt } = attendance.replacedPayment;
  return { attended: true, payment: { method, amount, takenAt: createdAt, restorePaymentId: id } };
});

function addMember({ random }) {
  return { request: { ...writes.buildMember(), docId: random.createId() } };
}

const editNotes = defineRecordAction('members', ({ random }, { id }) => ({
  request: writes.buildWrite('members.update', id, { notes: random.createId() }),
}));

const closeSession = defineRecordAction('sessions', ({ random }, { id }) => ({
  request: buildCloseWrite(id, random.getBoolean(0.5)),
}));

const cancelOrReopenSession = defineRecordAction('sessions', (_context, { id, status }) => ({
  request: writes.buildWrite('sessions.update', id, {
    status: status === 'scheduled' ? 'cancelled' : 'scheduled',
  }),
}));

const deleteSession = defineRecordAction('sessions', (_context, { id }) => ({
  request: writes.buildWrite('sessions.delete', id, {}),
}));

const deleteMember = defineRecordAction('members', (_context, { id }) => ({
  request: writes.buildWrite('members.delete', id, {}),
}));

function sellCard(context) {
  const { view, random, createMoneyEntry } = context;
  const entry = pickRosterEntry(context);
  if (!entry) return undefined;
  const { sessionId, member, payment } = entry;
  const isAtDoor = !isCoveredBySettlement(payment) && random.getBoolean(0.5);
  const sale = writes.buildCardSale(member.id, {
    total: 2,
    payment: createMoneyEntry(),
    coverPaymentIds: view
      .listBy('paymentsByMember', member.id)
      .filter(({ method }) => method === 'due')
      .map(({ id }) => id),
    ...(isAtDoor && { stampSessionId: sessionId, seenPaymentId: payment?.id }),
  });
  return {
    request: { ...sale, docId: random.createId() },
    ...(isAtDoor && {
      checkIn: { sessionId, memberId: member.id, attended: true },
      undoneAmount: payment?.amount,
    }),
  };
}

const voidSale = defineRecordAction(
  'stampCards',
  (_context, { id, price }) => ({
    request: writes.buildWrite('stampCards.update', id, { voided: true }),
    undoneAmount: price,
  }),
  (card) => !card.legacy,
);

const settleDues = defineRecordAction(
  'members',
  ({ random, createMoneyEntry }, { id }) => {
    const { method, amount } = createMoneyEntry();
    return { request: { ...writes.buildSettlement(id, amount, method), docId: random.createId() } };
  },
  (member) => member.dueBalance > 0,
);

const voidSettlement = defineRecordAction(
  'payments',
  (_context, { id, amount }) => ({
    request: writes.buildWrite('payments.delete', id, {}),
    undoneAmount: amount,
  }),
  (payment) => payment.kind === 'settlement',
);

const resolveReview = defineRecordAction(
  'reviews',
  ({ view, random }, review) => {
    const status = canRestoreReview(view, review) && random.getBoolean(0.7) ? 'restored' : 'kept';
    const request = writes.buildWrite('reviews.update', review.id, { status });
    return {
      request,
      review,
      undoneAmount: (status === 'kept' ? review.payment : review.replacement)?.amount,
    };
  },
  (review) => review.status === 'open',
);

const STAFF_ACTIONS = [
  [3, checkIn],
  [8, useStamp],
  [8, takeMoney],
  [3, setDue],
  [4, undoCheckIn],
  [4, undoPayment],
  [1, addMember],
  [1, editNotes],
  [1, closeSession],
];

/** Pairs of a weight and an action, by role. */
export const USER_ACTIONS = {
  assistant: STAFF_ACTIONS,
  owner: [
    ...STAFF_ACTIONS,
    [3, cancelOrReopenSession],
    [1, deleteSession],
    [3, deleteMember],
    [2, sellCard],
    [1, voidSale],
    [4, settleDues],
    [2, voidSettlement],
    [5, resolveReview],
  ],
};
