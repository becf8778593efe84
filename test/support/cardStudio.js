import { randomUUID } from 'node:crypto';
import sortBy from 'lodash/sortBy';
import * as writes from '../../dev/writeBuilders';
import { MemoryStudio } from './memoryStudio';

export const NOW = '2026-12-02T10:00:00.000Z';
export const TIME_ZONE = 'Europe/London';

export function buildAdjustment(stampCardId, delta, note = 'Correction') {
  return writes.buildWrite('stampEvents.set', randomUUID(), {
    stampCardId,
    type: 'adjust',
    delta,
    note,
  });
}

export function buildCardUpdate(cardId, payload) {
  return writes.buildWrite('stampCards.update', cardId, payload);
}

/** A MemoryStudio at NOW with one member, and shortcuts for that member's cards. */
export class CardStudio extends MemoryStudio {
  fixedNow = NOW;
  memberId = this.applyWrite(writes.buildMember());

  sellCard(fields) {
    return this.applyWrite(writes.buildCardSale(this.memberId, fields));
  }

  addLegacyCard(fields) {
    return this.applyWrite(writes.buildLegacyCard(this.memberId, fields));
  }

  /** Checks the member into a new session and returns its id. */
  attendClass(method, startsAt = NOW) {
    const sessionId = this.applyWrite(writes.buildSession(startsAt));
    this.applyWrite(writes.buildPaidCheckIn(sessionId, this.memberId, method));
    return sessionId;
  }

  unattendClass(sessionId, fields) {
    this.applyWrite(
      writes.buildAttendance(sessionId, this.memberId, { attended: false, ...fields }),
    );
  }

  getCard(cardId) {
    return this.records.get('stampCards', cardId);
  }

  getDueBalance() {
    return this.records.get('members', this.memberId).dueBalance;
  }

  getClassPayment(sessionId) {
    return this.records.listBy('paymentsBySession', sessionId)[0];
  }

  /** Oldest first. */
  listEvents(cardId) {
    return sortBy(this.records.listBy('eventsByCard', cardId), 'sequence');
  }
}
