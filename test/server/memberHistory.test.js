import range from 'lodash/range';
import { beforeAll, expect, test } from 'vitest';
import * as writes from '../../dev/writeBuilders';
import { buildPastClass, getDaysAgo } from '../support/classHistory';
import { setUpServer } from '../support/setUpServer';

const CLASS_COUNT = 40;
const SETTLEMENT_COUNT = 25;

const server = setUpServer();
let owner;
let memberId;

beforeAll(async () => {
  owner = await server.createOwner();
  memberId = await owner.applyWrite(writes.buildMember());
  const settledAt = getDaysAgo(0.5);
  await owner.applyWrites([
    ...range(1, CLASS_COUNT + 1).flatMap((daysAgo) =>
      buildPastClass(memberId, { daysAgo, method: 'due', title: `Class ${daysAgo}` }),
    ),
    ...range(SETTLEMENT_COUNT).map(() => ({
      ...writes.buildSettlement(memberId, 800),
      at: settledAt,
    })),
  ]);
});

async function fetchPages(kind) {
  const pages = [];
  let before;
  do {
    const { entries, nextCursor } = await owner.get(`/members/${memberId}/${kind}`, { before });
    pages.push(entries);
    before = nextCursor;
  } while (before !== null);
  return pages;
}

test('attendance pages list every class once, newest first', async () => {
  const entries = (await fetchPages('attendance')).flat();
  expect(entries.map((entry) => entry.title)).toEqual(
    range(1, CLASS_COUNT + 1).map((daysAgo) => `Class ${daysAgo}`),
  );
});

test('a full last page has no next cursor', async () => {
  expect((await fetchPages('attendance')).map((entries) => entries.length)).toEqual([20, 20]);
});

test('payments with one timestamp are neither lost nor repeated between pages', async () => {
  const ids = (await fetchPages('payments')).flat().map((entry) => entry.id);
  expect(ids).toHaveLength(CLASS_COUNT + SETTLEMENT_COUNT);
  expect(new Set(ids).size).toBe(ids.length);
});

test('an assistant sees settlements in the history', async () => {
  const assistant = await server.createAssistant(owner);
  const { entries } = await assistant.get(`/members/${memberId}/payments`);
  expect(entries[0].payment.kind).toBe('settlement');
});

test('an assistant cannot load the dues ledger, which a phone adds to its store', async () => {
  const assistant = await server.createAssistant(owner);
  await expect(assistant.get(`/members/${memberId}/dues`)).rejects.toMatchObject({ status: 403 });
});

test.each(['payments', 'attendance'])(
  "another studio gets none of the member's %s",
  async (kind) => {
    const otherOwner = await server.createOwner();
    expect(await otherOwner.get(`/members/${memberId}/${kind}`)).toEqual({
      entries: [],
      nextCursor: null,
    });
  },
);

test.each(['', 'yesterday', '2027-01-01T00:00:00.000Z/1'])(
  'the cursor "%s" is invalid',
  async (before) => {
    await expect(owner.get(`/members/${memberId}/payments`, { before })).rejects.toMatchObject({
      code: 'invalid',
    });
  },
);
