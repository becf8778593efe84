import { beforeEach, expect, test } from 'vitest';
import * as writes from '../../dev/writeBuilders';
import { listCardsToRenew } from '../../domain/cards/status';
import { buildDirectory } from '../../domain/memberDirectory';
import { MemoryStudio } from '../support/memoryStudio';

const NOW = '2027-03-01T18:00:00.000Z';

let studio;
let memberId;
let cardId;

beforeEach(() => {
  studio = new MemoryStudio();
  studio.fixedNow = NOW;
  memberId = studio.applyWrite(writes.buildMember());
  const stampSessionId = studio.applyWrite(writes.buildSession(NOW));
  cardId = studio.applyWrite(writes.buildCardSale(memberId, { total: 1, stampSessionId }));
});

test('a card that was just used up is listed for renewal', () => {
  expect(listCardsToRenew(studio.records, NOW)).toMatchObject([{ id: cardId }]);
});

test('a member who just used their last stamp is low on stamps', () => {
  expect(buildDirectory(studio.records, NOW).lowOnStamps).toMatchObject([{ id: memberId }]);
});

test('a used-up card leaves the renewal list after 14 days', () => {
  expect(listCardsToRenew(studio.records, '2027-03-15T18:00:01.000Z')).toEqual([]);
});

test('a used-up card leaves the renewal list when the next card is sold', () => {
  studio.applyWrite(writes.buildCardSale(memberId));
  expect(listCardsToRenew(studio.records, NOW)).toEqual([]);
});

test('an unassigned member who renews at the door is a walk-in', () => {
  expect(studio.records.list('attendances')).toMatchObject([{ source: 'walkin' }]);
});
