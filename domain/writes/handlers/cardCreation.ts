import sortBy from 'lodash/sortBy';
import type { z } from 'zod';
import { getRosterEntry } from '../../checkIn/roster';
import { listUnpaidClasses } from '../../cards/sales';
import { isCoveredBySettlement } from '../../dues';
import { deriveId } from '../../ids';
import type { StampCard } from '../../records';
import type { cardSaleSchema, legacyCardSchema } from '../../schemas/stampCards';
import { getSaleExpiry, isCardUsable } from '../../stampCards';
import { deriveClassPaymentId, setClassPayment } from '../classPayment';
import { pickSubject, requireMember, type WriteContext } from '../context';
import { addPayment, buildPayment, replacePayment } from '../paymentLedger';
import { RefusalError, requireRecord } from '../refusal';
import { toPaymentEntry } from '../reviewLog';
import { appendStampEvent, appendUncountedEvent } from '../stampLedger';
import type { Payload } from '../write';
import { markAttendance } from './attendances';
import { adjustSoldCount } from './stampCardTemplates';

type CardSale = z.output<typeof cardSaleSchema>;

function buildCard(
  { author, at }: WriteContext,
  id: string,
  payload: Payload<'stampCards.set'>,
): StampCard {
  const openingBalance = payload.legacy ? payload.remaining : 0;
  return {
    id,
    studioId: author.studioId,
    memberId: payload.memberId,
    templateId: null,
    name: payload.name,
    price: 0,
    total: payload.total,
    openingBalance,
    remaining: openingBalance,
    usedCount: 0,
    eventCount: 0,
    purchasedAt: at,
    expiresAt: payload.expiresAt ?? null,
    voidedAt: null,
    legacy: payload.legacy ?? false,
  };
}

function addLegacyCard(
  context: WriteContext,
  id: string,
  payload: z.output<typeof legacyCardSchema>,
): void {
  context.draft.put('stampCards', buildCard(context, id, payload));
  sortBy(payload.events, 'at').forEach((event, index) => {
    appendUncountedEvent(context, {
      ...event,
      id: deriveId(id, `legacy/${index}`),
      stampCardId: id,
    });
  });
}

function stampSession(
  context: WriteContext,
  { stampSessionId, memberId, seenPaymentId }: CardSale,
): void {
  // The sale stands even if the session was deleted on another phone.
  const session = context.draft.get('sessions', stampSessionId ?? null);
  if (!session) return;
  const attendance = markAttendance(context, {
    sessionId: session.id,
    memberId,
    source: getRosterEntry(context.draft, session, memberId)?.source ?? 'walkin',
    attended: true,
  });
  setClassPayment(context, attendance, { method: 'stamp', amount: 0 }, seenPaymentId ?? null);
}

/** Uses only the due itself, because its session may be outside the phone's cached window. */
function moveDueToCard(context: WriteContext, dueId: string, cardId: string): void {
  const { draft } = context;
  const due = requireRecord(draft.get('payments', dueId));
  const card = requireRecord(draft.get('stampCards', cardId));
  if (due.attendanceId === null || isCoveredBySettlement(due)) return;
  if (!isCardUsable(card, due.sessionStartsAt ?? context.at)) return;
  const stamp = buildPayment(context, {
    id: deriveClassPaymentId(context.writeId, due.attendanceId),
    kind: 'class',
    method: 'stamp',
    amount: 0,
    memberId: due.memberId,
    attendanceId: due.attendanceId,
    stampCardId: cardId,
    ...pickSubject(due),
  });
  replacePayment(context, due, stamp);
  draft.patch('attendances', due.attendanceId, {
    paymentId: stamp.id,
    replacedPayment: toPaymentEntry(due),
  });
}

function sellCard(context: WriteContext, id: string, sale: CardSale): void {
  const { draft, author, at, writeId } = context;
  const { memberId, payment, coverPaymentIds = [] } = sale;
  const { timeZone } = requireRecord(draft.get('studios', author.studioId));
  const template = draft.get('stampCardTemplates', sale.templateId ?? null);
  const templateId = template?.id ?? null;
  const { validDays = template?.validDays ?? null } = sale;
  const { expiresAt = getSaleExpiry(at, validDays, timeZone) } = sale;
  draft.put('stampCards', {
    ...buildCard(context, id, sale),
    templateId,
    price: payment.method === 'free' ? 0 : payment.amount,
    expiresAt,
  });
  adjustSoldCount(context, templateId, 1);
  appendStampEvent(context, {
    id: deriveId(writeId, 'purchase'),
    stampCardId: id,
    type: 'purchase',
    delta: sale.total,
  });
  addPayment(context, {
    id: deriveId(writeId, 'sale'),
    kind: 'cardSale',
    memberId,
    stampCardId: id,
    title: sale.name,
    ...payment,
  });
  stampSession(context, sale);
  for (const due of listUnpaidClasses(draft, memberId)) {
    if (coverPaymentIds.includes(due.id)) moveDueToCard(context, due.id, id);
  }
}

export function createStampCard(
  context: WriteContext,
  id: string,
  payload: Payload<'stampCards.set'>,
): void {
  requireMember(context, payload.memberId);
  if (context.draft.get('stampCards', id)) throw new RefusalError('already_exists');
  if (payload.legacy) addLegacyCard(context, id, payload);
  else sellCard(context, id, payload);
}
