import * as fc from 'fast-check';
import clamp from 'lodash/clamp';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { expect, test } from 'vitest';
import * as writes from '../../dev/writeBuilders';
import { getOutstandingAmount } from '../../domain/dues';
import { amountArbitrary, ledgerActionsArbitrary, LedgerStudio } from '../support/ledgerStudio';

function assertForEveryLedger(checkProperty) {
  fc.assert(
    fc.property(ledgerActionsArbitrary, amountArbitrary, (actions, amount) => {
      const studio = new LedgerStudio();
      const memberId = studio.addMember(actions);
      checkProperty({ studio, member: studio.records.get('members', memberId), amount });
    }),
  );
}

test('the balance is the dues minus the settlements', () => {
  assertForEveryLedger(({ studio, member }) => {
    expect(member.dueBalance).toBe(
      studio.sumPayments({ method: 'due' }) - studio.sumPayments({ kind: 'settlement' }),
    );
  });
});

test('the outstanding dues add up to the positive balance', () => {
  assertForEveryLedger(({ studio, member }) => {
    const dues = studio.listPayments({ method: 'due' });
    expect(sumBy(dues, getOutstandingAmount)).toBe(Math.max(0, member.dueBalance));
  });
});

test('the settled amount of a due is between 0 and its amount', () => {
  assertForEveryLedger(({ studio }) => {
    const invalidDues = studio
      .listPayments({ method: 'due' })
      .filter(({ settledAmount, amount }) => settledAmount < 0 || settledAmount > amount);
    expect(invalidDues).toEqual([]);
  });
});

test('a settlement gives each due only what is left after all older dues', () => {
  assertForEveryLedger(({ studio, member, amount }) => {
    const dues = sortBy(studio.listPayments({ method: 'due' }), [
      (due) => due.sessionStartsAt ?? due.createdAt,
      'id',
    ]);

    studio.applyWrite(writes.buildSettlement(member.id, amount));

    const shares = dues.map(
      (due) => studio.records.get('payments', due.id).settledAmount - due.settledAmount,
    );
    const expectedShares = dues.map((due, index) =>
      clamp(
        amount - sumBy(dues.slice(0, index), getOutstandingAmount),
        0,
        getOutstandingAmount(due),
      ),
    );
    expect(shares).toEqual(expectedShares);
  });
});
