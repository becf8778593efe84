import { beforeEach, describe, expect, test } from 'vitest';
import * as writes from '../../dev/writeBuilders';
import { getCardActivity } from '../../domain/cards/activity';
import {
  countStampSlots,
  getCardStatuses,
  getTemplateUsage,
  listCardsToRenew,
} from '../../domain/cards/status';
import { extendExpiry, isLowOnStamps } from '../../domain/stampCards';
import { getStampLayout, GRID_WIDTH } from '../../src/screens/Cards/face/stampLayout';
import { buildAdjustment, CardStudio, NOW, TIME_ZONE } from '../support/cardStudio';

const IN_14_DAYS = '2026-12-16T10:00:00.000Z';
const IN_15_DAYS = '2026-12-17T10:00:00.000Z';
const CARD = {
  total: 10,
  openingBalance: 0,
  remaining: 6,
  usedCount: 4,
  expiresAt: null,
  voidedAt: null,
  legacy: false,
};

let studio;
beforeEach(() => {
  studio = new CardStudio();
});

test.each([
  [{ remaining: 3, expiresAt: IN_15_DAYS }, ['inUse']],
  [{ total: 1, remaining: 1 }, ['inUse']],
  [{ remaining: 2 }, ['runningLow']],
  [{ expiresAt: IN_14_DAYS }, ['expiringSoon']],
  [{ remaining: 1, expiresAt: IN_14_DAYS }, ['runningLow', 'expiringSoon']],
  [{ expiresAt: NOW }, ['expired']],
  [{ remaining: 0, expiresAt: NOW }, ['usedUp']],
  [{ remaining: 0, voidedAt: NOW }, ['voided']],
])('a card with %j has statuses %j', (fields, expected) => {
  expect(getCardStatuses({ ...CARD, ...fields }, NOW)).toEqual(expected);
});

test.each([
  [{}, 10],
  [{ remaining: 8 }, 12],
  [{ remaining: 2 }, 10],
  [{ legacy: true, openingBalance: 7, usedCount: 1, remaining: 6 }, 10],
  [{ legacy: true, openingBalance: 7, usedCount: 0, remaining: 8 }, 11],
])('a card with %j has %i slots', (fields, expected) => {
  expect(countStampSlots({ ...CARD, ...fields })).toBe(expected);
});

test.each([
  [[], false],
  [[0], false],
  [[0, 2], true],
  [[2, 1], false],
])('isLowOnStamps with balances %j is %s', (balances, expected) => {
  expect(
    isLowOnStamps(
      balances.map((remaining) => ({ ...CARD, remaining })),
      NOW,
    ),
  ).toBe(expected);
});

test('extendExpiry keeps local midnight across a clock change', () => {
  expect(extendExpiry('2027-03-25T00:00:00.000Z', 7, TIME_ZONE)).toBe('2027-03-31T23:00:00.000Z');
});

describe('listCardsToRenew', () => {
  const listIds = () => listCardsToRenew(studio.records, NOW).map((card) => card.id);

  test('includes a card that is running low', () => {
    const cardId = studio.addLegacyCard({ remaining: 2 });
    expect(listIds()).toEqual([cardId]);
  });

  test('includes a full card that expires soon', () => {
    const cardId = studio.sellCard({ expiresAt: IN_14_DAYS });
    expect(listIds()).toEqual([cardId]);
  });

  test('omits a low card once the member has bought another', () => {
    studio.addLegacyCard({ remaining: 2 });
    studio.sellCard();
    expect(listIds()).toEqual([]);
  });

  test('omits the cards of an archived member', () => {
    studio.addLegacyCard({ remaining: 2 });
    studio.applyWrite(writes.buildWrite('members.update', studio.memberId, { archived: true }));
    expect(listIds()).toEqual([]);
  });
});

test('template usage counts only cards that are usable', () => {
  const templateId = studio.applyWrite(writes.buildCardTemplate());
  studio.sellCard({ templateId, expiresAt: NOW });
  studio.sellCard({ templateId });
  studio.attendClass('stamp');
  expect(getTemplateUsage(studio.records, templateId, NOW)).toEqual({
    inUseCount: 1,
    outstandingStampCount: 9,
  });
});

test.each([
  [1, [4], null],
  [3, [4, 2], 3],
  [20, [4, 2, 1], 3],
])(
  'getCardActivity with limit %i and event 3 not cached lists %j',
  (limit, sequences, missingSequence) => {
    const cardId = studio.sellCard();
    const eventIds = [1, 1, 1].map((delta) => studio.applyWrite(buildAdjustment(cardId, delta)));
    const records = studio.records.applyChanges({
      changes: {},
      deleted: { stampEvents: [eventIds[1]] },
    });

    expect(getCardActivity(records, studio.getCard(cardId), limit)).toMatchObject({
      events: sequences.map((sequence) => ({ sequence })),
      missingSequence,
    });
  },
);

test('the stamps of every card size fit in a drawing that is wider than high', () => {
  for (let slotCount = 1; slotCount <= 100; slotCount++) {
    const { centers, diameter, height } = getStampLayout(slotCount);
    expect(centers).toHaveLength(slotCount);
    expect(Math.round(Math.max(...centers.map(({ x }) => x)) + diameter / 2)).toBeLessThanOrEqual(
      GRID_WIDTH,
    );
    expect(centers.at(-1).y + diameter / 2).toBeCloseTo(height);
    expect(height).toBeLessThan(GRID_WIDTH);
  }
});
