import range from 'lodash/range';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  canEditRoster,
  getRosterIds,
  listMembersByName,
  MAX_WALK_IN_MATCHES,
  searchRoster,
  wouldExceedCapacity,
} from '../../domain/checkIn/roster';
import { getShortcut, getStampBalance } from '../../domain/checkIn/shortcut';
import { sortMembersByName } from '../../domain/members';
import {
  buildCardTemplate,
  buildLegacyCard,
  buildPaidCheckIn,
  buildSession,
} from '../../dev/writeBuilders';
import { CheckInStudio, STARTS_AT } from '../support/checkInStudio';

let studio;

beforeEach(() => {
  studio = new CheckInStudio({ capacity: 3 });
});

describe('roster', () => {
  function listNames(status) {
    const memberIds = [...getRosterIds(studio.records, studio.session, status)];
    return listMembersByName(studio.records, memberIds).map(({ firstName }) => firstName);
  }

  test('lists assigned, booked and attended members once, in name order', () => {
    studio.recordPayment(studio.addRegular('Zoe'), 'cash');
    studio.addBookedMember('Élodie');
    studio.applyChange(studio.addMember('ben'), { attended: true });
    studio.addMember('Unrelated');
    expect(listNames('live')).toEqual(['ben', 'Élodie', 'Zoe']);
  });

  test('omits an archived regular', () => {
    studio.addRegular('Zoe', { archived: true });
    expect(listNames('live')).toEqual([]);
  });

  test('keeps an absent walk-in whose cash was kept', () => {
    const memberId = studio.addMember('Ben');
    studio.recordPayment(memberId, 'cash');
    studio.applyChange(memberId, { attended: false });
    expect(listNames('live')).toEqual(['Ben']);
  });

  test('drops an undone walk-in', () => {
    studio.undoAction(studio.recordPayment(studio.addMember(), 'cash'));
    expect(listNames('live')).toEqual([]);
  });

  test.each([
    ['scheduled', ['Booker', 'Regular']],
    ['closed', ['Booker']],
    ['cancelled', []],
  ])('of a %s session expects %j', (status, expected) => {
    studio.addRegular('Regular');
    studio.addBookedMember('Booker');
    expect(listNames(status)).toEqual(expected);
  });

  test.each([
    ['scheduled', false, true],
    ['live', false, true],
    ['closed', false, false],
    ['closed', true, true],
    ['cancelled', true, false],
  ])('canEditRoster(%s, isOwner: %s) is %s', (status, isOwner, expected) => {
    expect(canEditRoster(status, isOwner)).toBe(expected);
  });
});

describe('capacity', () => {
  function isWarned(memberId) {
    return wouldExceedCapacity(studio.records, studio.session, studio.getEntry(memberId));
  }

  test('a full session warns only about members who hold no place', () => {
    const bookerIds = [studio.addBookedMember(), studio.addBookedMember()];
    const walkInId = studio.addMember();
    studio.applyChange(walkInId, { attended: true });
    expect([...bookerIds, walkInId].map(isWarned)).toEqual([false, false, false]);
    expect(isWarned(studio.addRegular())).toBe(true);
  });

  test('assigned members hold no place', () => {
    range(5).forEach(() => studio.addRegular());
    expect(isWarned(studio.addMember())).toBe(false);
  });
});

describe('search', () => {
  function findMatches(query, rosterIds = []) {
    return searchRoster(sortMembersByName(studio.records.list('members')), rosterIds, query);
  }

  test('separates the roster from other members, ignoring case and accents', () => {
    const rosterIds = [studio.addRegular('Chloé Martin')];
    const walkInIds = [studio.addMember('Chloe Adams')];
    studio.addMember('Ben Okafor');
    expect(findMatches('CHLOE', rosterIds)).toMatchObject({ rosterIds, walkInIds });
  });

  test('lists archived members last', () => {
    const archivedId = studio.addMember('Ann Adams', { archived: true });
    const activeId = studio.addMember('Ann Young');
    expect(findMatches('ann').walkInIds).toEqual([activeId, archivedId]);
  });

  test('counts the matches beyond the limit', () => {
    range(MAX_WALK_IN_MATCHES + 2).forEach(() => studio.addMember('Ann Adams'));
    expect(findMatches('ann').omittedCount).toBe(2);
  });

  test('lists an exact match first, since no longer query could find it', () => {
    range(MAX_WALK_IN_MATCHES).forEach(() => studio.addMember('Ann Jones'));
    const memberId = studio.addMember('Jo');
    expect(findMatches('jo').walkInIds[0]).toBe(memberId);
  });

  test('reports a namesake only for a full name', () => {
    studio.addMember('Chloé Martin');
    expect(findMatches(' chloe  martin').hasNamesake).toBe(true);
    expect(findMatches('chloe').hasNamesake).toBe(false);
  });
});

describe('shortcut', () => {
  function createEntry(cardFields) {
    const memberId = studio.addRegular();
    if (cardFields) studio.applyWrite(buildLegacyCard(memberId, cardFields));
    return studio.getEntry(memberId);
  }

  function findShortcut(entry, canSellCards = true) {
    return getShortcut(studio.records, studio.session, entry, canSellCards);
  }

  test.each([
    ['usable', 'stamp', { remaining: 1 }],
    ['usedUp', 'sellCard', { remaining: 0 }],
    ['expired', 'sellCard', { expiresAt: STARTS_AT }],
    ['noCard', 'cash', null],
  ])('stamp balance "%s" gives the owner "%s"', (expectedState, expectedShortcut, cardFields) => {
    studio.applyWrite(buildCardTemplate());
    const entry = createEntry(cardFields);
    expect(getStampBalance(entry.cards, STARTS_AT).state).toBe(expectedState);
    expect(findShortcut(entry)).toBe(expectedShortcut);
  });

  test("a card is judged at the session's start, not at the tap", () => {
    expect(findShortcut(createEntry({ expiresAt: '2027-01-07T18:01:00.000Z' }))).toBe('stamp');
  });

  test('an assistant gets the last method instead of a card sale', () => {
    studio.applyWrite(buildCardTemplate());
    const entry = createEntry({ remaining: 0 });
    const member = { ...entry.member, lastMethod: 'card' };
    expect(findShortcut({ ...entry, member }, false)).toBe('card');
  });

  test('a member who has paid per class since the card ran out is not offered a sale', () => {
    studio.applyWrite(buildCardTemplate());
    const entry = createEntry({ remaining: 0 });
    const earlierSessionId = studio.applyWrite(buildSession('2027-01-05T18:00:00.000Z'));
    studio.applyWrite(buildPaidCheckIn(earlierSessionId, entry.member.id, 'cash'));
    expect(findShortcut(entry)).toBe('cash');
  });

  test('a used-up legacy card gives the last method if the studio has no card to sell', () => {
    expect(findShortcut(createEntry({ remaining: 0 }))).toBe('cash');
  });

  test('a session priced 0 spends no stamp', () => {
    studio.updateSession({ price: 0 });
    expect(findShortcut(createEntry({ remaining: 5 }))).toBe('free');
  });

  test('a recorded payment has no shortcut', () => {
    expect(findShortcut(studio.recordPayment(studio.addRegular(), 'due').after)).toBeNull();
  });
});
