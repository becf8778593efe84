import { randomUUID } from 'node:crypto';
import range from 'lodash/range';
import { beforeEach, describe, expect, test } from 'vitest';
import * as writes from '../../dev/writeBuilders';
import { buildAdjustment, NOW } from '../support/cardStudio';
import { setUpServer } from '../support/setUpServer';

const EXPIRED = '2026-11-21T00:00:00.000Z';
const EXPIRY = '2027-01-01T00:00:00.000Z';
const EXTENDED_EXPIRY = '2027-01-08T00:00:00.000Z';

const server = setUpServer();
let owner;
let memberId;

beforeEach(async () => {
  server.fixedNow = NOW;
  owner = await server.createOwner();
  memberId = await owner.applyWrite(writes.buildMember());
});

const sellCard = (fields) => owner.applyWrite(writes.buildCardSale(memberId, fields));
const fetchCard = async (cardId) => (await owner.get(`/cards/${cardId}`)).records.stampCards[0];

async function fetchAllPages(path, query) {
  const pages = [await owner.get(path, query)];
  while (pages.at(-1).next)
    pages.push(await owner.get(path, { ...query, after: pages.at(-1).next }));
  return pages;
}

async function sellCardWithEvents(eventCount) {
  const cardId = await sellCard();
  await owner.applyWrites(range(eventCount - 1).map(() => buildAdjustment(cardId, 1)));
  return cardId;
}

describe('GET /cards/:id', () => {
  test.each([
    [undefined, range(26, 46)],
    [25, range(6, 26)],
    [5, range(1, 6)],
  ])('with lastSequence %s returns one page of events', async (lastSequence, expected) => {
    const { records } = await owner.get(`/cards/${await sellCardWithEvents(45)}`, { lastSequence });
    expect(new Set(records.stampEvents.map((event) => event.sequence))).toEqual(new Set(expected));
  });

  test('includes the sale payment for the owner only', async () => {
    const path = `/cards/${await sellCard()}`;
    const assistant = await server.createAssistant(owner);

    expect((await owner.get(path)).records.payments).toMatchObject([{ kind: 'cardSale' }]);
    expect((await assistant.get(path)).records).toMatchObject({
      payments: [],
      stampEvents: [{ type: 'purchase' }],
    });
  });

  test('returns no card of another studio', async () => {
    const otherOwner = await server.createOwner();
    const { records } = await otherOwner.get(`/cards/${await sellCard()}`);
    expect(records).toEqual({ stampCards: [], payments: [], stampEvents: [] });
  });
});

describe('GET /cards/finished', () => {
  test('pages through cards with equal purchase times and omits cards in use', async () => {
    const sales = range(25).map(() => writes.buildCardSale(memberId, { expiresAt: EXPIRED }));
    await owner.applyWrites([...sales, writes.buildCardSale(memberId)]);

    const pages = await fetchAllPages('/cards/finished', { memberId });

    expect(pages.map((page) => page.cards.length)).toEqual([20, 5]);
    expect(new Set(pages.flatMap((page) => page.cards.map((card) => card.id)))).toEqual(
      new Set(sales.map((sale) => sale.docId)),
    );
  });

  test('filters by template', async () => {
    const templateId = await owner.applyWrite(writes.buildCardTemplate());
    const cardId = await sellCard({ templateId, expiresAt: EXPIRED });
    await sellCard({ expiresAt: EXPIRED });
    expect(await owner.get('/cards/finished', { templateId })).toMatchObject({
      cards: [{ id: cardId }],
      next: null,
    });
  });
});

describe('GET /cards/activity', () => {
  test('pages through events with equal times, latest first', async () => {
    await sellCardWithEvents(40);
    const pages = await fetchAllPages('/cards/activity', { before: EXPIRY });
    expect(pages.map((page) => page.events.map((event) => event.sequence))).toEqual([
      range(40, 20),
      range(20, 0),
    ]);
  });

  test('returns only events before the given instant, with their cards', async () => {
    const cardId = await owner.applyWrite({ ...writes.buildCardSale(memberId), at: EXPIRED });
    await sellCard();
    expect(await owner.get('/cards/activity', { before: NOW })).toMatchObject({
      events: [{ stampCardId: cardId }],
      cards: [{ id: cardId }],
    });
  });
});

describe('extending all cards', () => {
  const extendCards = (fields) =>
    owner.post('/cards/extension', { id: randomUUID(), dayCount: 7, note: 'Time off', ...fields });

  test('changes the previewed cards: those in use that have an expiry', async () => {
    const cardId = await sellCard({ expiresAt: EXPIRY });
    await sellCard({ expiresAt: null });
    await sellCard({ expiresAt: EXPIRED });
    await owner.applyWrite(writes.buildLegacyCard(memberId, { remaining: 0, expiresAt: EXPIRY }));
    const preview = await owner.get('/cards/extension');
    const { cursor } = await owner.get('/sync');

    await extendCards();

    expect(preview).toMatchObject({ cardCount: 1, cards: [{ id: cardId }] });
    expect((await owner.get('/sync', { since: cursor })).changes).toMatchObject({
      stampCards: [{ id: cardId, expiresAt: EXTENDED_EXPIRY }],
      stampEvents: [{ stampCardId: cardId, correction: 'expiry', note: 'Time off' }],
    });
  });

  test.each([
    ['2026-11-20', '2026-11-28T00:00:00.000Z'],
    ['2026-11-21', EXPIRED],
  ])(
    'with expiredSince %s sets a card valid through 20 November to %s',
    async (expiredSince, expected) => {
      const cardId = await sellCard({ expiresAt: EXPIRED });
      await extendCards({ expiredSince });
      expect((await fetchCard(cardId)).expiresAt).toBe(expected);
    },
  );

  test('applies two requests with the same id once', async () => {
    const cardId = await sellCard({ expiresAt: EXPIRY });
    const id = randomUUID();

    const responses = await Promise.all([extendCards({ id }), extendCards({ id })]);

    expect(responses.map((response) => response.isRepeat).sort()).toEqual([false, true]);
    expect(await fetchCard(cardId)).toMatchObject({ expiresAt: EXTENDED_EXPIRY, eventCount: 2 });
  });

  test('succeeds in a studio without cards', async () => {
    expect(await extendCards()).toEqual({ isRepeat: false });
  });

  test('refuses a dayCount outside 1 to 366', async () => {
    for (const dayCount of [0, 367, 1.5]) {
      await expect(extendCards({ dayCount })).rejects.toMatchObject({ code: 'invalid' });
    }
  });
});

test('malformed parameters are refused', async () => {
  const paths = [
    '/cards/unknown',
    `/cards/${randomUUID()}?lastSequence=99999999999`,
    '/cards/finished',
    '/cards/activity?before=yesterday',
    '/cards/extension?expiredSince=2026-02-30',
  ];
  for (const path of paths)
    await expect(owner.get(path)).rejects.toMatchObject({ code: 'invalid' });
});

test('an assistant cannot use the routes that cover the whole studio', async () => {
  const assistant = await server.createAssistant(owner);
  const requests = [
    { method: 'GET', path: `/cards/activity?before=${NOW}` },
    { method: 'GET', path: `/cards/finished?templateId=${randomUUID()}` },
    { method: 'GET', path: '/cards/extension' },
    { method: 'POST', path: '/cards/extension', body: {} },
  ];
  for (const request of requests) {
    await expect(assistant.send(request)).rejects.toMatchObject({ status: 403 });
  }
});
