import clamp from 'lodash/clamp';
import orderBy from 'lodash/orderBy';
import { isCoveredBySettlement, listOpenDues } from '../dues';
import type { Instant, Money, Payment, Session, StampCard, StampCardTemplate } from '../records';
import { MAX_VALID_DAYS } from '../schemas/stampCards';
import { findClassPayment } from '../sessions';
import { findLatestCard, getLastValidDate, isCardExpired } from '../stampCards';
import type { RecordReader } from '../store/recordReader';
import { countDaysBetween, toLocalDate } from '../time';

export type CardTerms = Pick<StampCardTemplate, 'name' | 'stamps' | 'price' | 'validDays'>;

export interface CardOffer extends CardTerms {
  /** Null for a repeat of a card whose template no longer exists. */
  templateId: string | null;
}

/** The option to stamp the class at which a card is sold. */
export interface ClassStampOffer {
  session: Session;
  /** The payment that the stamp would replace. */
  payment: Payment | undefined;
  isDefault: boolean;
}

export function getPricePerClass({ price, stamps }: Pick<CardTerms, 'price' | 'stamps'>): Money {
  return Math.round(price / stamps);
}

export function findSalePayment(records: RecordReader, card: StampCard): Payment | undefined {
  return records
    .listBy('paymentsByMember', card.memberId)
    .find((payment) => payment.kind === 'cardSale' && payment.stampCardId === card.id);
}

function getSoldValidDays(records: RecordReader, card: StampCard, timeZone: string): number | null {
  // The purchase event, if it is cached, holds the expiry from before any extension.
  const purchase = records.listBy('eventsByCard', card.id).find(({ type }) => type === 'purchase');
  const { expiresAt } = purchase ?? card;
  if (expiresAt === null) return null;
  const purchaseDate = toLocalDate(card.purchasedAt, timeZone);
  const dayCount = countDaysBetween(purchaseDate, getLastValidDate(expiresAt, timeZone)) + 1;
  return clamp(dayCount, 1, MAX_VALID_DAYS);
}

/** Lists what can be sold to the member: their latest card again, then the best sellers. */
export function listCardOffers(
  records: RecordReader,
  memberId: string,
  timeZone: string,
): CardOffer[] {
  const latest = findLatestCard(records.listBy('cardsByMember', memberId));
  const templates = orderBy(
    records.list('stampCardTemplates'),
    [
      (template) => template.id === latest?.templateId,
      (template) => template.stamps === latest?.total,
      'soldCount',
      'name',
    ],
    ['desc', 'desc', 'desc', 'asc'],
  );
  const offers = templates.map(({ id, name, stamps, price, validDays }) => ({
    templateId: id,
    name,
    stamps,
    price,
    validDays,
  }));
  // A legacy card has no price, so it cannot be sold again.
  if (!latest || latest.legacy || records.get('stampCardTemplates', latest.templateId)) {
    return offers;
  }
  const repeat = {
    templateId: null,
    name: latest.name,
    stamps: latest.total,
    price: latest.price,
    validDays: getSoldValidDays(records, latest, timeZone),
  };
  return [repeat, ...offers];
}

/** Returns null if the class cannot be stamped from a new card that expires at `expiresAt`. */
export function getClassStampOffer(
  records: RecordReader,
  sessionId: string,
  memberId: string,
  expiresAt: Instant | null,
): ClassStampOffer | null {
  const session = records.get('sessions', sessionId);
  if (!session || session.status === 'cancelled') return null;
  if (isCardExpired({ expiresAt }, session.startsAt)) return null;
  const payment = findClassPayment(records, sessionId, memberId);
  if (payment?.method === 'stamp' || isCoveredBySettlement(payment)) return null;
  return { session, payment, isDefault: payment ? payment.method === 'due' : session.price > 0 };
}

/** Lists the dues of attended classes that a new card can pay for, oldest first. */
export function listUnpaidClasses(records: RecordReader, memberId: string): Payment[] {
  return listOpenDues(records, memberId).filter((due) => {
    if (due.attendanceId === null || isCoveredBySettlement(due)) return false;
    // The attendance of an old due is not cached on a phone.
    return records.get('attendances', due.attendanceId)?.attended ?? true;
  });
}
