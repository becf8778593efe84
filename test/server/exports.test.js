import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import { expect, test } from 'vitest';
import { countUsableStamps } from '../../domain/stampCards';
import { createDemoStudio } from '../../dev/demo/createDemoStudio';
import * as writes from '../../dev/writeBuilders';
import { setUpServer } from '../support/setUpServer';
import { createEmail } from '../support/testServer';
import { commitImport, downloadCsvRows, downloadExport } from '../support/transfer';

const server = setUpServer();

async function summarizeMembers(client) {
  const records = await client.fetchSnapshot();
  const summaries = records.list('members').map((member) => ({
    ...pick(member, ['firstName', 'lastName', 'email', 'phone', 'notes', 'archived', 'dueBalance']),
    stampsLeft: countUsableStamps(records.listBy('cardsByMember', member.id), server.getNow()),
  }));
  return sortBy(summaries, JSON.stringify);
}

async function createStampedMember(owner, fields) {
  const memberId = await owner.applyWrite(writes.buildMember(fields));
  const session = writes.buildSession('2027-07-06T18:00:00.000Z');
  await owner.applyWrites([
    session,
    writes.buildCardSale(memberId),
    writes.buildPaidCheckIn(session.docId, memberId, 'stamp'),
  ]);
  return memberId;
}

test('exported members import into a new studio unchanged', async () => {
  const source = await createDemoStudio(server, createEmail());
  const creditor = writes.buildMember({
    firstName: 'Mary Jane',
    phone: '07700900301',
    notes: '-late\n"often", ok; fine',
  });
  await source.applyWrites([
    creditor,
    writes.buildSettlement(creditor.docId, 500),
    writes.buildMember({ firstName: 'Mei', lastName: null }),
    writes.buildMember({ firstName: 'Mei', lastName: null }),
    writes.buildMember({ firstName: 'Archie', phone: '+44 7700 900302', archived: true }),
  ]);
  const target = await server.createOwner();

  await commitImport(target, await downloadExport(source, 'members'));

  expect(await summarizeMembers(target)).toEqual(await summarizeMembers(source));
});

test("importing a studio's own export changes nothing", async () => {
  const owner = await createDemoStudio(server, createEmail());
  const { cursor } = await owner.get('/sync');
  await commitImport(owner, await downloadExport(owner, 'members'));
  expect((await owner.get('/sync')).cursor).toBe(cursor);
});

test.each(['members', 'payments', 'attendance', 'cards'])(
  'no cell of %s starts a formula',
  async (name) => {
    const owner = await server.createOwner();
    await createStampedMember(owner, {
      firstName: '=1+1',
      lastName: null,
      notes: '@SUM(A1)\nsecond line',
    });

    const cells = (await downloadCsvRows(owner, name)).flatMap(Object.values);

    expect(cells).toContain("'=1+1");
    expect(cells.filter((cell) => /^[=+@]/.test(cell))).toEqual([]);
  },
);

test('a CSV starts with a byte order mark', async () => {
  expect(await downloadExport(await server.createOwner(), 'members')).toMatch(/^\ufeffFirst name,/);
});

test("a period's payments are selected and dated in the studio's zone", async () => {
  server.fixedNow = '2027-08-10T12:00:00.000Z';
  const owner = await server.createOwner();
  const memberId = await owner.applyWrite(writes.buildMember());
  await owner.applyWrites(
    ['2027-06-30T23:30:00.000Z', '2027-07-31T23:30:00.000Z'].map((at) => ({
      ...writes.buildCardSale(memberId),
      at,
    })),
  );

  const rows = await downloadCsvRows(owner, 'payments', { from: '2027-07-01', to: '2027-07-31' });

  expect(rows).toMatchObject([
    {
      Date: '2027-07-01',
      Time: '00:30',
      Type: 'Card sale',
      Received: '70.00',
      'Taken by': owner.account.email,
    },
  ]);
});

test('cards are exported with their events and running balance', async () => {
  const owner = await server.createOwner();
  await createStampedMember(owner);
  expect(await downloadCsvRows(owner, 'cards')).toMatchObject([
    { Event: 'Purchase', Change: '10', 'Balance after': '10' },
    { Event: 'Use', Change: '-1', 'Balance after': '9', Class: 'Vinyasa 60' },
  ]);
});

test('the studio export holds every record across page boundaries', async () => {
  const owner = await server.createOwner();
  await owner.applyWrites(Array.from({ length: 1001 }, () => writes.buildMember()));
  expect(JSON.parse(await downloadExport(owner, 'studio')).members).toHaveLength(1001);
});

test("a member's export holds their records and nobody else's", async () => {
  const owner = await server.createOwner();
  const memberId = await createStampedMember(owner);
  const otherId = await createStampedMember(owner, { firstName: 'Other' });

  const json = await downloadExport(owner, `members/${memberId}`);

  expect(JSON.parse(json)).toMatchObject({
    members: [{ id: memberId }],
    attendances: [{ memberId }],
    stampEvents: [{}, {}],
  });
  expect(json).not.toContain(otherId);
});
