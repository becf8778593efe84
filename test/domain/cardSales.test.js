import { beforeEach, describe, expect, test } from 'vitest';
import * as writes from '../../dev/writeBuilders';
import { getClassStampOffer, getPricePerClass, listCardOffers } from '../../domain/cards/sales';
import { getLastValidDate } from '../../domain/stampCards';
import { buildCardUpdate, CardStudio, NOW, TIME_ZONE } from '../support/cardStudio';

const LAST_WEEK = '2026-11-25T10:00:00.000Z';
const TWO_WEEKS_AGO = '2026-11-18T10:00:00.000Z';

let studio;
beforeEach(() => {
  studio = new CardStudio();
});

const addTemplate = (fields) => studio.applyWrite(writes.buildCardTemplate(fields));
const deleteTemplate = (id) =>
  studio.applyWrite(writes.buildWrite('stampCardTemplates.delete', id, {}));

describe('a sale', () => {
  test('creates the card, its purchase event and its payment', () => {
    const cardId = studio.sellCard({ payment: { method: 'card', amount: 6500 } });

    expect(studio.getCard(cardId)).toMatchObject({ total: 10, remaining: 10, price: 6500 });
    expect(studio.listEvents(cardId)).toMatchObject([
      { type: 'purchase', delta: 10, balanceAfter: 10 },
    ]);
    expect(studio.records.list('payments')).toMatchObject([
      { kind: 'cardSale', method: 'card', amount: 6500, stampCardId: cardId },
    ]);
  });

  test('with method due adds the price to the due balance', () => {
    studio.sellCard({ payment: { method: 'due', amount: 7000 } });
    expect(studio.getDueBalance()).toBe(7000);
  });

  test('with method free records no amount', () => {
    const cardId = studio.sellCard({ payment: { method: 'free', amount: 7000 } });
    expect(studio.getCard(cardId).price).toBe(0);
    expect(studio.records.list('payments')).toMatchObject([{ amount: 0 }]);
  });

  test('on 2 December for 90 days is valid through 1 March 2027', () => {
    const { expiresAt } = studio.getCard(
      studio.sellCard({ templateId: addTemplate({ validDays: 90 }) }),
    );
    expect(expiresAt).toBe('2027-03-02T00:00:00.000Z');
    expect(getLastValidDate(expiresAt, TIME_ZONE)).toBe('2027-03-01');
  });

  test.each([
    [1, '2026-12-03T00:00:00.000Z'],
    [null, null],
  ])('uses its own validDays %s in place of the template value', (validDays, expiresAt) => {
    const cardId = studio.sellCard({ templateId: addTemplate({ validDays: 90 }), validDays });
    expect(studio.getCard(cardId).expiresAt).toBe(expiresAt);
  });

  test('is unchanged by editing and deleting its template', () => {
    const templateId = addTemplate({ validDays: 90 });
    const soldCard = studio.getCard(studio.sellCard({ templateId }));
    const fields = { name: 'New', stamps: 5, price: 100, validDays: 1 };

    studio.applyWrite(writes.buildWrite('stampCardTemplates.update', templateId, fields));
    deleteTemplate(templateId);

    expect(studio.getCard(soldCard.id)).toEqual(soldCard);
  });

  test.each([0, 101, 1.5])('of %s stamps is refused', (total) => {
    expect(studio.tryWrite(writes.buildCardSale(studio.memberId, { total })).code).toBe('invalid');
  });
});

describe('a sale at the door', () => {
  const sellCovering = (sessionIds, fields) =>
    studio.sellCard({
      coverPaymentIds: sessionIds.map((id) => studio.getClassPayment(id).id),
      ...fields,
    });

  test('checks the member in with a stamp from the new card', () => {
    const sessionId = studio.applyWrite(writes.buildSession(NOW));
    const cardId = studio.sellCard({ stampSessionId: sessionId });

    expect(studio.records.list('attendances')).toMatchObject([{ attended: true }]);
    expect(studio.getClassPayment(sessionId)).toMatchObject({
      method: 'stamp',
      stampCardId: cardId,
    });
  });

  test('is recorded even if the session was deleted', () => {
    const sessionId = studio.applyWrite(writes.buildSession(NOW));
    studio.applyWrite(writes.buildWrite('sessions.delete', sessionId, {}));
    expect(studio.getCard(studio.sellCard({ stampSessionId: sessionId })).remaining).toBe(10);
  });

  test('creates a review if it replaces cash that its phone had not seen', () => {
    studio.sellCard({ stampSessionId: studio.attendClass('cash'), seenPaymentId: null });
    expect(studio.records.list('reviews')).toMatchObject([{ kind: 'paymentReplaced' }]);
  });

  test('replaces the dues of unpaid classes with stamps', () => {
    const cardId = sellCovering([studio.attendClass('due', LAST_WEEK), studio.attendClass('due')]);
    expect(studio.getCard(cardId).remaining).toBe(8);
    expect(studio.getDueBalance()).toBe(0);
  });

  test('covers the oldest unpaid classes if the card has too few stamps', () => {
    const sessionIds = [LAST_WEEK, TWO_WEEKS_AGO].map((at) => studio.attendClass('due', at));
    sellCovering(sessionIds, { total: 1 });
    expect(sessionIds.map((id) => studio.getClassPayment(id).method)).toEqual(['due', 'stamp']);
  });

  test('does not cover a due that is partly settled', () => {
    const sessionId = studio.attendClass('due');
    studio.applyWrite(writes.buildSettlement(studio.memberId, 300));

    expect(studio.getCard(sellCovering([sessionId])).remaining).toBe(10);
    expect(studio.getDueBalance()).toBe(500);
  });

  test('does not cover the due of a class that was not attended', () => {
    const sessionId = studio.attendClass('due');
    studio.unattendClass(sessionId, { keepSettledDue: true });
    expect(studio.getCard(sellCovering([sessionId])).remaining).toBe(10);
  });
});

describe('getClassStampOffer', () => {
  const getOffer = (sessionId, expiresAt = null) =>
    getClassStampOffer(studio.records, sessionId, studio.memberId, expiresAt);

  test('is the default for a class without a payment', () => {
    expect(getOffer(studio.applyWrite(writes.buildSession(NOW))).isDefault).toBe(true);
  });

  test('is not the default in a session priced 0', () => {
    expect(getOffer(studio.applyWrite(writes.buildSession(NOW, { price: 0 }))).isDefault).toBe(
      false,
    );
  });

  test.each([
    ['due', true],
    ['cash', false],
    ['card', false],
    ['free', false],
  ])('for method %s has isDefault %s', (method, isDefault) => {
    expect(getOffer(studio.attendClass(method))).toMatchObject({ isDefault, payment: { method } });
  });

  test('is null for a settled due', () => {
    const sessionId = studio.attendClass('due');
    studio.applyWrite(writes.buildSettlement(studio.memberId, 800));
    expect(getOffer(sessionId)).toBeNull();
  });

  test('is null for a class that already holds a stamp', () => {
    studio.sellCard({ total: 1 });
    expect(getOffer(studio.attendClass('stamp'))).toBeNull();
  });

  test('is null if the new card expires before the class starts', () => {
    expect(getOffer(studio.applyWrite(writes.buildSession(NOW)), NOW)).toBeNull();
  });
});

describe('listCardOffers', () => {
  const listOffers = () => listCardOffers(studio.records, studio.memberId, TIME_ZONE);

  test("starts with the template of the member's latest card", () => {
    const otherId = addTemplate({ name: 'A' });
    const templateId = addTemplate({ name: 'B' });
    studio.sellCard({ templateId });
    expect(listOffers().map((offer) => offer.templateId)).toEqual([templateId, otherId]);
  });

  test('repeats the original terms of a card whose template was deleted', () => {
    const templateId = addTemplate({ validDays: 90 });
    const cardId = studio.sellCard({ templateId });
    studio.applyWrite(buildCardUpdate(cardId, { expiresAt: null }));
    deleteTemplate(templateId);

    expect(listOffers()).toEqual([
      { templateId: null, name: '10-class card', stamps: 10, price: 7000, validDays: 90 },
    ]);
  });

  test('follows a legacy card with a template of the same size', () => {
    addTemplate({ name: 'A', stamps: 10 });
    addTemplate({ name: 'B', stamps: 5 });
    studio.addLegacyCard({ total: 5, remaining: 0 });
    expect(listOffers().map((offer) => offer.name)).toEqual(['B', 'A']);
  });
});

test('the price per class is rounded to a hundredth', () => {
  expect(getPricePerClass({ price: 5000, stamps: 3 })).toBe(1667);
});
