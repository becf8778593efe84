import { describe, expect, test } from 'vitest';
import * as writes from '../../dev/writeBuilders';
import { buildDirectory, getTotalOwed, searchDirectory } from '../../domain/memberDirectory';
import { formatCursor } from '../../domain/api/paging';
import { combineHistory } from '../../domain/memberHistory';
import {
  findLikelyDuplicate,
  getDialString,
  listMergeCandidates,
  searchMembers,
} from '../../domain/members';
import { buildPastClass } from '../support/classHistory';
import { MemoryStudio } from '../support/memoryStudio';

function createMember(firstName, lastName = null, contact = {}) {
  return { id: firstName, firstName, lastName, email: null, phone: null, ...contact };
}

const listFirstNames = (members) => members.map((member) => member.firstName);

const MEMBERS = [
  createMember('Aisha', 'Rahman', { email: 'aisha@example.org', phone: '07700 900123' }),
  createMember('Chloé', 'Martin'),
  createMember('Dan'),
  createMember('Seán', 'O’Neill', { email: "o'neill@work.test" }),
];

describe('search', () => {
  test.each([
    ['CHLOE', 'Chloé'],
    ['rahman aïsha', 'Aisha'],
    ["sean o'neill", 'Seán'],
    ["o'neill@work", 'Seán'],
    ['07700900123', 'Aisha'],
    ['(07700) 900-123', 'Aisha'],
  ])('"%s" finds %s', (query, firstName) => {
    expect(listFirstNames(searchMembers(MEMBERS, query))).toEqual([firstName]);
  });

  test('a name that starts with the query comes before other matches', () => {
    expect(listFirstNames(searchMembers(MEMBERS, 'ma'))).toEqual(['Chloé', 'Aisha']);
  });

  test('pattern characters are plain text', () => {
    expect(searchMembers(MEMBERS, '.*')).toEqual([]);
  });
});

describe('likely duplicates', () => {
  test.each([
    ['name', createMember('chloe', 'MARTIN '), 'Chloé'],
    ['name', createMember('Dan', 'Whitlock'), 'Dan'],
    ['email', createMember('Zara', null, { email: ' Aisha@Example.org' }), 'Aisha'],
    ['phone', createMember('Zara', null, { phone: '+44 7700 900123' }), 'Aisha'],
  ])('a matching %s is reported', (matchedField, identity, firstName) => {
    expect(findLikelyDuplicate(MEMBERS, identity)).toMatchObject({
      matchedField,
      member: { firstName },
    });
  });

  test('a shared first name with another last name is no duplicate', () => {
    expect(findLikelyDuplicate(MEMBERS, createMember('Aisha', 'Khan'))).toBeUndefined();
  });

  test('an empty form matches nobody', () => {
    expect(
      findLikelyDuplicate(MEMBERS, createMember('', '', { email: '', phone: '' })),
    ).toBeUndefined();
  });

  test('merge candidates start with the likely duplicates', () => {
    const walkIn = createMember('Sean');
    const candidates = listMergeCandidates([walkIn, ...MEMBERS], walkIn);
    expect(listFirstNames(candidates)).toEqual(['Seán', 'Aisha', 'Chloé', 'Dan']);
  });
});

test.each([
  ['07700 900123', '07700900123'],
  ['+44 (0)7700 900-123', '+447700900123'],
  ['Mum: 07700 900123 / 0161 496 0000', '07700900123'],
  ['ask at the desk', ''],
])('the phone field "%s" dials "%s"', (phone, expected) => {
  expect(getDialString(phone)).toBe(expected);
});

describe('directory', () => {
  const studio = new MemoryStudio();
  const addMember = (firstName, archived) =>
    studio.applyWrite(writes.buildMember({ firstName, lastName: 'Lund', archived }));
  for (const request of [
    ...buildPastClass(addMember('Zara'), { daysAgo: 1, method: 'due' }),
    ...buildPastClass(addMember('Ben', true), { daysAgo: 1, method: 'due' }),
    writes.buildLegacyCard(addMember('Élif'), { remaining: 2 }),
    writes.buildSettlement(addMember('freya'), 500),
  ])
    studio.applyWrite(request);
  const directory = buildDirectory(studio.records, studio.getNow());

  test.each([
    ['active', ['Élif', 'freya', 'Zara']],
    ['owing', ['Ben', 'Zara']],
    ['lowOnStamps', ['Élif']],
    ['archived', ['Ben']],
  ])('the filter "%s" lists %j', (filter, expectedNames) => {
    expect(listFirstNames(searchDirectory(directory, filter, ''))).toEqual(expectedNames);
  });

  test('a search lists archived members last', () => {
    const matches = searchDirectory(directory, 'active', 'lund');
    expect(listFirstNames(matches)).toEqual(['Élif', 'freya', 'Zara', 'Ben']);
  });

  test('credit does not reduce the total owed', () => {
    expect(getTotalOwed(studio.records.list('members'))).toBe(1600);
  });
});

describe('history', () => {
  const [january, february, march] = ['01', '02', '03'].map((month) => ({
    id: month,
    at: `2027-${month}-01T10:00:00.000Z`,
  }));

  test('a cached entry replaces its copy from the server', () => {
    const cachedEntry = { ...march, title: 'Changed offline' };
    expect(combineHistory([cachedEntry], [{ entries: [march], nextCursor: null }])).toEqual([
      cachedEntry,
    ]);
  });

  test('a cached entry older than the loaded pages is left out', () => {
    const pages = [{ entries: [february], nextCursor: formatCursor(february) }];
    expect(combineHistory([january, march], pages)).toEqual([march, february]);
  });

  test('every cached entry is listed while no page is loaded', () => {
    expect(combineHistory([january, march], [])).toEqual([march, january]);
  });
});
