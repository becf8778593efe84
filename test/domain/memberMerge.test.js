import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import { describe, expect, test } from 'vitest';
import * as writes from '../../dev/writeBuilders';
import { getOutstandingAmount } from '../../domain/dues';
import { mergeMembers } from '../../domain/merge/mergeMembers';
import { RecordDraft } from '../../domain/store/recordDraft';
import { ledgerActionsArbitrary, LedgerStudio } from '../support/ledgerStudio';

const CARD_SALE = { type: 'sellCard', method: 'card', amount: 7000 };
const SETTLEMENT = { type: 'settle', amount: 800 };

const buildCheckIn = (method, sessionIndex = 0) => ({
  type: 'checkIn',
  sessionIndex,
  method,
  amount: 800,
});

function applyMerge(studio, keptId, mergedId) {
  const draft = new RecordDraft(studio.records);
  const now = studio.getNow();
  const context = { draft, author: studio.owner, writeId: randomUUID(), at: now, now };
  const preview = mergeMembers(context, { keptId, mergedId });
  studio.records = studio.records.applyChanges(draft.toChangeSet());
  return preview;
}

function mergeDetails(keptFields, mergedFields) {
  const studio = new LedgerStudio();
  return applyMerge(studio, studio.addMember([], keptFields), studio.addMember([], mergedFields))
    .member;
}

function mergeLedgers(keptActions, mergedActions) {
  const studio = new LedgerStudio();
  return {
    studio,
    ...applyMerge(studio, studio.addMember(keptActions), studio.addMember(mergedActions)),
  };
}

describe('details', () => {
  test('empty fields are filled from the merged member', () => {
    const details = { lastName: 'Okafor', email: 'ben@example.org', phone: '07700 900123' };
    const member = mergeDetails(
      { firstName: 'Ben', lastName: null },
      { firstName: 'Benjamin', ...details },
    );
    expect(member).toMatchObject({ firstName: 'Ben', notes: '', ...details });
  });

  test('both notes and the second contact details are kept in the notes', () => {
    const member = mergeDetails(
      { notes: 'Left knee', email: 'new@example.org', phone: '07700 900123' },
      { notes: 'Pays monthly', email: 'old@example.org', phone: '0161 496 0000' },
    );
    expect(member.notes).toBe('Left knee\n\nPays monthly\n\nold@example.org\n0161 496 0000');
  });

  test('equal notes and the same number in another notation are not repeated', () => {
    const member = mergeDetails(
      { notes: 'Left knee', phone: '07700 900123' },
      { notes: 'Left knee', phone: '+44 7700 900123' },
    );
    expect(member.notes).toBe('Left knee');
  });

  test('an archived member merged with an active one is active', () => {
    expect(mergeDetails({ archived: true }, {}).archived).toBe(false);
  });

  test('the assigned classes of both are kept', () => {
    const studio = new LedgerStudio();
    const templateIds = [1, 2].map(() => studio.applyWrite(writes.buildClassTemplate()));
    const memberIds = templateIds.map((id) => studio.addMember([], { assignedTemplateIds: [id] }));
    expect(applyMerge(studio, ...memberIds).member.assignedTemplateIds).toEqual(templateIds);
  });
});

test('different classes and cards add up without an overlap', () => {
  const result = mergeLedgers(
    [CARD_SALE, buildCheckIn('stamp', 0)],
    [CARD_SALE, buildCheckIn('due', 1)],
  );
  expect(result).toMatchObject({
    attendanceCount: 2,
    stampCount: 19,
    member: { dueBalance: 800 },
    overlaps: [],
  });
});

test("one member's credit covers the other's due", () => {
  const { studio } = mergeLedgers([SETTLEMENT], [buildCheckIn('due')]);
  expect(studio.listPayments({ method: 'due' })).toMatchObject([{ settledAmount: 800 }]);
});

describe('both members in one class', () => {
  test('a second cash or card payment stays without an attendance', () => {
    const { studio } = mergeLedgers([buildCheckIn('cash')], [buildCheckIn('card')]);
    expect(studio.listPayments({ attendanceId: null })).toMatchObject([
      { method: 'card', amount: 800 },
    ]);
  });

  test('the owner can void the second payment afterwards', () => {
    const { studio, overlaps } = mergeLedgers([buildCheckIn('cash')], [buildCheckIn('cash')]);
    studio.applyWrite(writes.buildWrite('payments.delete', overlaps[0].surplusPayment.id, {}));
    expect(studio.sumPayments({ method: 'cash' })).toBe(800);
  });

  test('a second stamp is refunded to its card', () => {
    const actions = [CARD_SALE, buildCheckIn('stamp')];
    expect(mergeLedgers(actions, actions).stampCount).toBe(19);
  });

  test('a due for a class that the other record paid is dropped', () => {
    expect(mergeLedgers([buildCheckIn('due')], [buildCheckIn('cash')]).member.dueBalance).toBe(0);
  });

  test('a settled due for a class that the other record paid becomes credit', () => {
    const { member } = mergeLedgers([buildCheckIn('due'), SETTLEMENT], [buildCheckIn('cash')]);
    expect(member.dueBalance).toBe(-800);
  });

  test('one review names the removed and the kept payment', () => {
    const { studio, member } = mergeLedgers(
      [buildCheckIn('due'), SETTLEMENT],
      [buildCheckIn('cash')],
    );
    expect(studio.records.list('reviews')).toMatchObject([
      {
        kind: 'mergeOverlap',
        memberId: member.id,
        payment: { method: 'due' },
        replacement: { method: 'cash' },
      },
    ]);
  });
});

describe('any two histories', () => {
  /** Calls `checkProperty` with the merged studio and the value that `measure` gave before. */
  function assertForEveryMerge(checkProperty, measure = () => undefined) {
    fc.assert(
      fc.property(ledgerActionsArbitrary, ledgerActionsArbitrary, (...histories) => {
        const studio = new LedgerStudio();
        const memberIds = histories.map((actions) => studio.addMember(actions));
        const previousValue = measure(studio);
        checkProperty({ studio, previousValue, ...applyMerge(studio, ...memberIds) });
      }),
    );
  }

  test('the cash and card totals are unchanged', () => {
    const getTotals = (studio) => ['cash', 'card'].map((method) => studio.sumPayments({ method }));
    assertForEveryMerge(
      ({ studio, previousValue }) => expect(getTotals(studio)).toEqual(previousValue),
      getTotals,
    );
  });

  test('every stamp stays on a card or on a class', () => {
    const countStamps = (studio) =>
      sumBy(studio.records.list('stampCards'), 'remaining') +
      studio.listPayments({ method: 'stamp' }).length;
    assertForEveryMerge(
      ({ studio, previousValue }) => expect(countStamps(studio)).toBe(previousValue),
      countStamps,
    );
  });

  test('the balance is the dues minus the settlements', () => {
    assertForEveryMerge(({ studio, member }) => {
      expect(member.dueBalance).toBe(
        studio.sumPayments({ method: 'due' }) - studio.sumPayments({ kind: 'settlement' }),
      );
    });
  });

  test('the outstanding dues add up to the positive balance', () => {
    assertForEveryMerge(({ studio, member }) => {
      expect(sumBy(studio.listPayments(), getOutstandingAmount)).toBe(
        Math.max(0, member.dueBalance),
      );
    });
  });

  test('each attendance and its payment refer to each other', () => {
    assertForEveryMerge(({ studio }) => {
      for (const { id, paymentId } of studio.records.list('attendances')) {
        const paymentIds = studio.listPayments({ attendanceId: id }).map((payment) => payment.id);
        expect(paymentIds).toEqual(paymentId === null ? [] : [paymentId]);
      }
    });
  });
});

test('the preview lists overlapping classes newest first', () => {
  const checkIns = [2, 0, 1].map((sessionIndex) => buildCheckIn('cash', sessionIndex));
  const { studio, overlaps } = mergeLedgers(checkIns, checkIns);
  expect(overlaps.map(({ sessionId }) => sessionId)).toEqual(studio.sessionIds.slice(0, 3));
});
