import * as fc from 'fast-check';
import filter from 'lodash/filter';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import * as writes from '../../dev/writeBuilders';
import { PAYMENT_METHODS } from '../../domain/records';
import { getDaysAgo } from './classHistory';
import { MemoryStudio } from './memoryStudio';

const SESSION_COUNT = 5;

const sessionIndex = fc.nat(SESSION_COUNT - 1);
export const amountArbitrary = fc.integer({ min: 1, max: 2000 });

const checkInAction = fc.record({
  type: fc.constant('checkIn'),
  sessionIndex,
  method: fc.oneof(fc.constant('due'), fc.constantFrom(...PAYMENT_METHODS)),
  amount: amountArbitrary,
});

/** Generates the actions that change one member's dues. */
export const ledgerActionsArbitrary = fc.array(
  fc.oneof(
    { arbitrary: checkInAction, weight: 4 },
    fc.record({ type: fc.constant('unattend'), sessionIndex }),
    fc.record({
      type: fc.constant('sellCard'),
      method: fc.constantFrom('cash', 'due'),
      amount: amountArbitrary,
    }),
    fc.record({ type: fc.constant('settle'), amount: amountArbitrary }),
    fc.record({ type: fc.constant('voidSettlement'), settlementIndex: fc.nat(2) }),
  ),
  { maxLength: 25, size: 'max' },
);

/** A MemoryStudio with past sessions, to which generated ledger actions are applied. */
export class LedgerStudio extends MemoryStudio {
  sessionIds = range(SESSION_COUNT).map((index) =>
    this.applyWrite(writes.buildSession(getDaysAgo(index + 1))),
  );

  /** Adds a member, applies `actions` to them and returns their id. */
  addMember(actions, fields) {
    const memberId = this.applyWrite(writes.buildMember(fields));
    for (const action of actions) {
      const request = this.buildRequest(memberId, action);
      if (request) this.applyWrite(request);
    }
    return memberId;
  }

  buildRequest(memberId, { type, sessionIndex, settlementIndex, method, amount }) {
    const sessionId = this.sessionIds[sessionIndex];
    switch (type) {
      case 'checkIn':
        return writes.buildPaidCheckIn(sessionId, memberId, method, amount);
      case 'unattend':
        return writes.buildAttendance(sessionId, memberId, { attended: false });
      case 'sellCard':
        return writes.buildCardSale(memberId, { payment: { method, amount } });
      case 'settle':
        return writes.buildSettlement(memberId, amount);
      case 'voidSettlement': {
        const settlement = this.listPayments({ memberId, kind: 'settlement' })[settlementIndex];
        return settlement && writes.buildWrite('payments.delete', settlement.id, {});
      }
    }
  }

  listPayments(fields) {
    return filter(this.records.list('payments'), fields);
  }

  sumPayments(fields) {
    return sumBy(this.listPayments(fields), 'amount');
  }
}
