import * as fc from 'fast-check';
import omit from 'lodash/omit';
import { expect, test } from 'vitest';
import { hasSameState } from '../../domain/checkIn/undo';
import { isCoveredBySettlement } from '../../domain/dues';
import { PAYMENT_METHODS } from '../../domain/records';
import { addMilliseconds, MINUTE_MS } from '../../domain/time';
import { buildCardSale, buildSettlement, buildWrite } from '../../dev/writeBuilders';
import { CheckInStudio } from '../support/checkInStudio';

const payments = fc.record({
  method: fc.constantFrom(...PAYMENT_METHODS),
  amount: fc.constantFrom(500, 800),
});
const steps = fc.record({
  role: fc.constantFrom('owner', 'assistant'),
  change: fc.oneof(
    fc.record({ attended: fc.boolean(), payment: fc.constantFrom(undefined, null) }),
    fc.record({ attended: fc.constant(true), payment: payments }),
  ),
});

function getComparableState({ attended, payment, member, cards }) {
  return {
    attended,
    payment: omit(payment, 'id'),
    dueBalance: member.dueBalance,
    remainingByCard: new Map(cards.map(({ id, remaining }) => [id, remaining])),
  };
}

function advanceClock(studio) {
  studio.fixedNow = addMilliseconds(studio.fixedNow, MINUTE_MS);
}

function addQuickMember(studio, author) {
  const memberId = studio.addMember();
  const action = { ...studio.applyChange(memberId, { attended: true }, author), isNewMember: true };
  return { memberId, action };
}

test('undoing the last of any sequence of changes restores the state before it', () => {
  fc.assert(
    fc.property(fc.array(steps, { minLength: 1, maxLength: 6 }), (sequence) => {
      const studio = new CheckInStudio();
      const memberId = studio.addMember();
      studio.applyWrite(buildCardSale(memberId, { total: 1 }));
      const actions = sequence.map(({ role, change }) => {
        advanceClock(studio);
        return studio.applyChange(memberId, change, studio[role]);
      });
      advanceClock(studio);
      studio.undoAction(actions.at(-1));
      expect(getComparableState(studio.getEntry(memberId))).toEqual(
        getComparableState(actions.at(-1).before),
      );
      expect(studio.records.list('reviews')).toEqual([]);
    }),
  );
});

test('undo takes the stamp from its original card although another now expires sooner', () => {
  const studio = new CheckInStudio();
  const memberId = studio.addMember();
  const originalCardId = studio.applyWrite(buildCardSale(memberId));
  studio.recordPayment(memberId, 'stamp');
  studio.applyWrite(buildCardSale(memberId, { expiresAt: '2027-02-01T00:00:00.000Z' }));
  studio.undoAction(studio.applyChange(memberId, { attended: false }));
  expect(studio.getEntry(memberId).payment.stampCardId).toBe(originalCardId);
});

test('undoing a due that credit covered returns the credit', () => {
  const studio = new CheckInStudio();
  const memberId = studio.addMember();
  studio.applyWrite(buildSettlement(memberId, 800));
  const action = studio.recordPayment(memberId, 'due');
  expect(isCoveredBySettlement(action.after.payment)).toBe(true);
  studio.undoAction(action);
  expect(studio.getEntry(memberId).member.dueBalance).toBe(-800);
});

test("undo restores an absent member's due whose settlement was voided", () => {
  const studio = new CheckInStudio();
  const memberId = studio.addMember();
  studio.recordPayment(memberId, 'due');
  const settlementId = studio.applyWrite(buildSettlement(memberId, 800));
  studio.applyChange(memberId, { attended: false });
  studio.applyWrite(buildWrite('payments.delete', settlementId, {}));
  const action = studio.recordPayment(memberId, 'cash');
  studio.undoAction(action);
  expect(getComparableState(studio.getEntry(memberId))).toEqual(getComparableState(action.before));
});

test('a settlement supersedes the action that recorded the due', () => {
  const studio = new CheckInStudio();
  const memberId = studio.addMember();
  const { after } = studio.recordPayment(memberId, 'due');
  studio.applyWrite(buildSettlement(memberId, 100));
  expect(hasSameState(after, studio.getEntry(memberId))).toBe(false);
});

test("the owner's undo deletes a quick member", () => {
  const studio = new CheckInStudio();
  studio.undoAction(addQuickMember(studio).action);
  expect(studio.records.list('members')).toEqual([]);
});

test("an assistant's undo keeps a quick member and un-attends them", () => {
  const studio = new CheckInStudio();
  const { memberId, action } = addQuickMember(studio, studio.assistant);
  studio.undoAction(action, studio.assistant);
  expect(studio.getEntry(memberId).attended).toBe(false);
});

test('undo keeps a quick member whose details were edited since', () => {
  const studio = new CheckInStudio();
  const { memberId, action } = addQuickMember(studio);
  advanceClock(studio);
  studio.applyWrite(buildWrite('members.update', memberId, { phone: '07700 900123' }));
  studio.undoAction(action);
  expect(studio.getEntry(memberId)).toMatchObject({
    attended: false,
    member: { phone: '07700 900123' },
  });
});
