import { beforeEach, describe, expect, test } from 'vitest';
import * as writes from '../../dev/writeBuilders';
import { buildAdjustment, buildCardUpdate, CardStudio } from '../support/cardStudio';

const EXPIRY = '2027-01-01T00:00:00.000Z';
const AFTER_EXPIRY = '2027-01-05T00:00:00.000Z';

let studio;
beforeEach(() => {
  studio = new CardStudio();
});

describe('a stamp', () => {
  test('comes from the earliest expiry, then the oldest purchase, then cards without expiry', () => {
    const cardIds = [null, AFTER_EXPIRY, EXPIRY, EXPIRY].map((expiresAt, index) => {
      studio.fixedNow = `2026-12-02T1${index}:00:00.000Z`;
      return studio.sellCard({ total: 1, expiresAt });
    });

    const usedIds = cardIds.map(
      () => studio.getClassPayment(studio.attendClass('stamp')).stampCardId,
    );

    expect(usedIds.map((id) => cardIds.indexOf(id))).toEqual([2, 3, 1, 0]);
  });

  test('is accepted after the expiry for a session that started before it', () => {
    studio.sellCard({ expiresAt: EXPIRY });
    studio.fixedNow = AFTER_EXPIRY;
    const sessionId = studio.attendClass('stamp', '2026-12-31T23:59:00.000Z');
    expect(studio.getClassPayment(sessionId).method).toBe('stamp');
  });

  test('becomes a due for a session that starts at the expiry', () => {
    studio.sellCard({ expiresAt: EXPIRY });
    expect(studio.getClassPayment(studio.attendClass('stamp', EXPIRY)).method).toBe('due');
  });

  test('is refunded to its own card even after that card expired', () => {
    const expiredId = studio.sellCard({ expiresAt: EXPIRY });
    const sessionId = studio.attendClass('stamp');
    studio.fixedNow = AFTER_EXPIRY;
    studio.sellCard();

    studio.unattendClass(sessionId);

    expect(studio.listEvents(expiredId).at(-1)).toMatchObject({
      type: 'refund',
      delta: 1,
      balanceAfter: 10,
      title: 'Vinyasa 60',
    });
  });

  test.each(['cash', 'card', 'free', 'due'])('is refunded by a change to %s', (method) => {
    const cardId = studio.sellCard();
    studio.applyWrite(
      writes.buildPaidCheckIn(studio.attendClass('stamp'), studio.memberId, method),
    );
    expect(studio.listEvents(cardId).map((event) => event.balanceAfter)).toEqual([10, 9, 10]);
  });

  test.each(['purchase', 'use', 'refund'])(
    'event of type %s cannot be written directly',
    (type) => {
      const write = buildAdjustment(studio.sellCard(), 1);
      expect(studio.tryWrite({ ...write, payload: { ...write.payload, type } }).code).toBe(
        'invalid',
      );
    },
  );
});

describe('a legacy card with total 10, 7 left and one old use', () => {
  let cardId;
  beforeEach(() => {
    cardId = studio.addLegacyCard({
      events: [{ type: 'use', delta: -1, at: '2025-05-01T18:00:00Z' }],
    });
  });

  test('lists the old use without counting it', () => {
    expect(studio.getCard(cardId).remaining).toBe(7);
    expect(studio.listEvents(cardId)).toMatchObject([{ type: 'use', balanceAfter: null }]);
  });

  test('has 6 left after a class', () => {
    studio.attendClass('stamp');
    expect(studio.getCard(cardId).remaining).toBe(6);
  });

  test('records no payment', () => {
    expect(studio.records.list('payments')).toEqual([]);
  });
});

test('a legacy card with more stamps left than its total is refused', () => {
  expect(studio.tryWrite(writes.buildLegacyCard(studio.memberId, { remaining: 11 })).code).toBe(
    'invalid',
  );
});

describe('an adjustment', () => {
  test('appends an event with its reason and author', () => {
    const cardId = studio.sellCard();
    studio.applyWrite(buildAdjustment(cardId, -3, 'Used on paper'));
    expect(studio.listEvents(cardId).at(-1)).toMatchObject({
      correction: 'stamps',
      balanceAfter: 7,
      note: 'Used on paper',
      createdBy: studio.owner.userId,
    });
  });

  test('below 0 is refused', () => {
    expect(studio.tryWrite(buildAdjustment(studio.sellCard(), -11)).code).toBe('not_enough_stamps');
  });

  test('without a reason is refused', () => {
    expect(studio.tryWrite(buildAdjustment(studio.sellCard(), 1, ' ')).code).toBe('invalid');
  });
});

test('an expiry change appends an event with the new expiry', () => {
  const cardId = studio.sellCard({ expiresAt: EXPIRY });
  studio.applyWrite(buildCardUpdate(cardId, { expiresAt: AFTER_EXPIRY }));
  expect(studio.listEvents(cardId)).toMatchObject([
    { expiresAt: EXPIRY },
    { correction: 'expiry', delta: 0, expiresAt: AFTER_EXPIRY },
  ]);
});

describe('voiding a sale', () => {
  const voidCard = (cardId) => studio.tryWrite(buildCardUpdate(cardId, { voided: true }));

  test('removes the payment and appends an event that empties the card', () => {
    const cardId = studio.sellCard();
    voidCard(cardId);
    expect(studio.records.list('payments')).toEqual([]);
    expect(studio.listEvents(cardId).at(-1)).toMatchObject({
      correction: 'void',
      delta: -10,
      balanceAfter: 0,
    });
  });

  test('removes its due from the balance', () => {
    voidCard(studio.sellCard({ payment: { method: 'due', amount: 7000 } }));
    expect(studio.getDueBalance()).toBe(0);
  });

  test("lowers the template's soldCount", () => {
    const templateId = studio.applyWrite(writes.buildCardTemplate());
    studio.sellCard({ templateId });
    voidCard(studio.sellCard({ templateId }));
    expect(studio.records.get('stampCardTemplates', templateId).soldCount).toBe(1);
  });

  test('is refused while a class holds one of its stamps', () => {
    const cardId = studio.sellCard();
    studio.attendClass('stamp');
    expect(voidCard(cardId).code).toBe('card_used');
  });

  test('is accepted once every stamp is refunded', () => {
    const cardId = studio.sellCard();
    studio.unattendClass(studio.attendClass('stamp'));
    expect(voidCard(cardId).status).toBe(200);
  });

  test('blocks later corrections', () => {
    const cardId = studio.sellCard();
    voidCard(cardId);
    expect(studio.tryWrite(buildAdjustment(cardId, 1)).code).toBe('card_voided');
  });
});

test('an assistant can neither sell nor correct a card', () => {
  const cardId = studio.sellCard();
  const requests = [
    writes.buildCardTemplate(),
    writes.buildCardSale(studio.memberId),
    writes.buildLegacyCard(studio.memberId),
    buildAdjustment(cardId, 1),
    buildCardUpdate(cardId, { voided: true }),
  ];
  const codes = requests.map((request) => studio.tryWrite(request, studio.assistant).code);
  expect(codes).toEqual(requests.map(() => 'forbidden'));
});
