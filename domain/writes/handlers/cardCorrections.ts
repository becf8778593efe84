import { findSalePayment } from '../../cards/sales';
import { deriveId } from '../../ids';
import type { StampCard } from '../../records';
import type { WriteContext } from '../context';
import { removePayment } from '../paymentLedger';
import { RefusalError, requireRecord } from '../refusal';
import { appendStampEvent } from '../stampLedger';
import type { Payload } from '../write';
import { adjustSoldCount } from './stampCardTemplates';

function requireCorrectableCard({ draft }: WriteContext, id: string): StampCard {
  const card = requireRecord(draft.get('stampCards', id));
  if (card.voidedAt !== null) throw new RefusalError('card_voided');
  return card;
}

function voidSale(context: WriteContext, card: StampCard): void {
  const { draft } = context;
  if (card.usedCount > 0) throw new RefusalError('card_used');
  const sale = findSalePayment(draft, card);
  if (sale) removePayment(context, sale);
  adjustSoldCount(context, card.templateId, -1);
  draft.patch('stampCards', card.id, { voidedAt: context.at });
}

export function updateStampCard(
  context: WriteContext,
  id: string,
  payload: Payload<'stampCards.update'>,
): void {
  const card = requireCorrectableCard(context, id);
  const event = {
    id: deriveId(context.writeId, `correction/${id}`),
    stampCardId: id,
    type: 'adjust',
    note: payload.note ?? null,
  } as const;
  if ('voided' in payload) {
    voidSale(context, card);
    appendStampEvent(context, { ...event, correction: 'void', delta: 0 - card.remaining });
  } else if (payload.expiresAt !== card.expiresAt) {
    context.draft.patch('stampCards', id, { expiresAt: payload.expiresAt });
    appendStampEvent(context, { ...event, correction: 'expiry', delta: 0 });
  }
}

export function adjustStamps(
  context: WriteContext,
  id: string,
  payload: Payload<'stampEvents.set'>,
): void {
  requireCorrectableCard(context, payload.stampCardId);
  if (context.draft.get('stampEvents', id)) throw new RefusalError('already_exists');
  appendStampEvent(context, { id, ...payload, correction: 'stamps' });
}
