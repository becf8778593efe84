import { randomUUID } from 'node:crypto';
import * as writes from '../../../dev/writeBuilders';

const { buildWrite } = writes;

// Every type of write needs an entry here. Its fields are:
//   write             the write, made with the ids of `studio`; the owner always gets status 200
//   otherOwnerStatus  409 by default; 200 if it creates their own record or finds nothing to remove
//   foreignIds        keys of `studio` to replace with another studio's id, with the status

export function getStaffWriteCases({ sessionId, newMemberId }) {
  return {
    'check in with a payment': {
      write: writes.buildPaidCheckIn(sessionId, newMemberId, 'cash'),
      foreignIds: { sessionId: 409, newMemberId: 409 },
    },
    'add a member by name': { write: writes.buildMember(), otherOwnerStatus: 200 },
    'edit notes': { write: buildWrite('members.update', newMemberId, { notes: 'Left knee' }) },
    'close a session': {
      write: buildWrite('sessions.update', sessionId, { status: 'closed', blanksAsDue: true }),
    },
  };
}

function getMemberCases({ newMemberId, templateId }) {
  const updateMember = (fields) => ({ write: buildWrite('members.update', newMemberId, fields) });
  return {
    'add a member with a phone number': {
      write: writes.buildMember({ phone: '07700 900123' }),
      otherOwnerStatus: 200,
    },
    'replace a member': {
      write: buildWrite('members.set', newMemberId, { firstName: 'Replaced' }),
      otherOwnerStatus: 200,
    },
    'rename a member along with notes': updateMember({ notes: 'Left knee', firstName: 'Renamed' }),
    'archive a member': updateMember({ archived: true }),
    'assign a member to a class': {
      ...updateMember({ assignedTemplateIds: [templateId] }),
      foreignIds: { templateId: 200 },
    },
    'delete a member': {
      write: buildWrite('members.delete', newMemberId, {}),
      otherOwnerStatus: 200,
    },
  };
}

function getClassCases({ now, templateId, publishedSessionId, memberId, bookingId, saleId }) {
  const updateSession = (fields) => ({
    write: buildWrite('sessions.update', publishedSessionId, fields),
  });
  return {
    'add a class template': {
      write: writes.buildClassTemplate({ addRegularIds: [memberId] }),
      otherOwnerStatus: 200,
      foreignIds: { memberId: 200 },
    },
    'edit a class template': {
      write: buildWrite('classTemplates.update', templateId, { price: 0 }),
    },
    'delete a class template': {
      write: buildWrite('classTemplates.delete', templateId, {}),
      otherOwnerStatus: 200,
    },
    'add a session': {
      write: writes.buildSession(now, { templateId, bookMemberIds: [memberId] }),
      otherOwnerStatus: 200,
      foreignIds: { templateId: 200, memberId: 200 },
    },
    'edit a session': updateSession({ price: 0 }),
    'edit a session while closing it': updateSession({ status: 'closed', price: 0 }),
    'cancel a session': {
      ...updateSession({ status: 'cancelled', refundPaymentIds: [saleId] }),
      foreignIds: { saleId: 200 },
    },
    'delete a session': {
      write: buildWrite('sessions.delete', publishedSessionId, {}),
      otherOwnerStatus: 200,
    },
    'book a member in': {
      write: buildWrite('bookings.set', randomUUID(), { sessionId: publishedSessionId, memberId }),
      foreignIds: { publishedSessionId: 409, memberId: 409 },
    },
    'cancel a booking': {
      write: buildWrite('bookings.update', bookingId, { status: 'cancelled' }),
    },
  };
}

function getCardCases({ cardTemplateId, cardId, newMemberId, sessionId, dueId }) {
  const adjustment = { stampCardId: cardId, type: 'adjust', delta: 1, note: 'Goodwill' };
  return {
    'add a card template': { write: writes.buildCardTemplate(), otherOwnerStatus: 200 },
    'edit a card template': {
      write: buildWrite('stampCardTemplates.update', cardTemplateId, { price: 0 }),
    },
    'delete a card template': {
      write: buildWrite('stampCardTemplates.delete', cardTemplateId, {}),
      otherOwnerStatus: 200,
    },
    'sell a card': {
      write: writes.buildCardSale(newMemberId, {
        templateId: cardTemplateId,
        stampSessionId: sessionId,
        coverPaymentIds: [dueId],
      }),
      foreignIds: { newMemberId: 409, cardTemplateId: 200, sessionId: 200, dueId: 200 },
    },
    'enter a legacy card': { write: writes.buildLegacyCard(newMemberId) },
    'void a card sale': { write: buildWrite('stampCards.update', cardId, { voided: true }) },
    'adjust stamps': { write: buildWrite('stampEvents.set', randomUUID(), adjustment) },
  };
}

export function getOwnerWriteCases(studio) {
  const { studioId, memberId, settlementId, reviewId } = studio;
  return {
    ...getMemberCases(studio),
    ...getClassCases(studio),
    ...getCardCases(studio),
    'rename the studio': { write: buildWrite('studios.update', studioId, { name: 'Renamed' }) },
    'settle dues': { write: writes.buildSettlement(memberId, 100) },
    'void a settlement': {
      write: buildWrite('payments.delete', settlementId, {}),
      otherOwnerStatus: 200,
    },
    'resolve a review': {
      write: buildWrite('reviews.update', reviewId, { status: 'kept' }),
      otherOwnerStatus: 200,
    },
  };
}
