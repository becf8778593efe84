import sortBy from 'lodash/sortBy';
import { expect, test } from 'vitest';
import * as writes from '../../dev/writeBuilders';
import { setUpServer } from '../support/setUpServer';
import { commitImport, downloadCsvRows, previewImport } from '../support/transfer';

const server = setUpServer();
const HEADER = 'Name,Email,Phone,Stamps left,Expires,Owes\n';
const IVO_CSV = `${HEADER}Ivo Brandt,ivo@example.org,07700 900202,1,2099-07-21,8.50`;

test('a row becomes a member, a legacy card and a due, and no revenue', async () => {
  const owner = await server.createOwner();
  const result = await commitImport(owner, IVO_CSV);

  const records = await owner.fetchSnapshot();
  expect(result).toEqual({ newCount: 1, matchedCount: 0, cardCount: 1, owedTotal: 850 });
  expect(records.list('members')).toMatchObject([{ email: 'ivo@example.org', dueBalance: 850 }]);
  expect(records.list('stampCards')).toMatchObject([
    { legacy: true, remaining: 1, expiresAt: '2099-07-21T23:00:00.000Z' },
  ]);
  expect(records.list('payments')).toMatchObject([{ method: 'due', amount: 850 }]);
});

test('importing again adds nothing, even after the stamp is used and the debt is settled', async () => {
  const owner = await server.createOwner();
  await commitImport(owner, IVO_CSV);
  const [member] = (await owner.fetchSnapshot()).list('members');
  const sessionId = await owner.applyWrite(writes.buildSession(server.getNow()));
  await owner.applyWrites([
    writes.buildPaidCheckIn(sessionId, member.id, 'stamp'),
    writes.buildSettlement(member.id, 850),
  ]);
  const { cursor } = await owner.get('/sync');

  await commitImport(owner, IVO_CSV);

  expect((await owner.get('/sync')).cursor).toBe(cursor);
});

test('importing again adds nothing after the member is merged under another name', async () => {
  const owner = await server.createOwner();
  await commitImport(owner, IVO_CSV);
  const [imported] = (await owner.fetchSnapshot()).list('members');
  const keptId = await owner.applyWrite(writes.buildMember());
  await owner.post('/members/merge', { keptId, mergedId: imported.id });

  const result = await commitImport(owner, IVO_CSV);

  expect(result).toEqual({ newCount: 0, matchedCount: 1, cardCount: 0, owedTotal: 0 });
});

test('a matched member gains missing details and keeps existing ones', async () => {
  const owner = await server.createOwner();
  await owner.applyWrite(
    writes.buildMember({ firstName: 'ivo', lastName: 'BRANDT', phone: '+44 7700 900202' }),
  );

  await commitImport(owner, IVO_CSV);

  expect((await owner.fetchSnapshot()).list('members')).toMatchObject([
    { firstName: 'ivo', phone: '+44 7700 900202', email: 'ivo@example.org', dueBalance: 850 },
  ]);
});

test.each([
  ['relatives who share an address', 'Ivo Brandt,home@example.org\nAda Brandt,home@example.org'],
  ['namesakes with different addresses', 'Ivo Brandt,one@example.org\nIvo Brandt,two@example.org'],
])('%s stay separate people', async (_name, lines) => {
  const owner = await server.createOwner();
  expect(await commitImport(owner, HEADER + lines)).toMatchObject({ newCount: 2 });
});

test('two rows of one person give one member with two cards', async () => {
  const owner = await server.createOwner();
  const result = await commitImport(
    owner,
    `${HEADER}Ivo,ivo@example.org,,3\nIvo,ivo@example.org,,5`,
  );
  expect(result).toMatchObject({ newCount: 1, cardCount: 2 });
});

test('an exactly repeated row adds no second card', async () => {
  const owner = await server.createOwner();
  const preview = await previewImport(
    owner,
    `${HEADER}Ivo,ivo@example.org,,3\nIvo,ivo@example.org,,3`,
  );
  expect(preview).toMatchObject({
    rows: [{ rowNumber: 2 }],
    problems: [{ rowNumber: 3, code: 'duplicate_row' }],
  });
});

test('a row that fits two members is a problem', async () => {
  const owner = await server.createOwner();
  await owner.applyWrites([writes.buildMember(), writes.buildMember()]);
  const { problems } = await previewImport(owner, `${HEADER}Aisha Rahman,,,3`);
  expect(problems).toMatchObject([{ code: 'ambiguous_member' }]);
});

test('more than 100 stamps are split over cards', async () => {
  const owner = await server.createOwner();
  await commitImport(owner, `${HEADER}Ivo,,,130`);
  expect(
    sortBy((await owner.fetchSnapshot()).list('stampCards').map((card) => card.remaining)),
  ).toEqual([30, 100]);
});

test('an unanswered date question imports nobody', async () => {
  const owner = await server.createOwner();
  await expect(commitImport(owner, `${HEADER}Ada\nIvo,,,3,05/06/2027`)).rejects.toMatchObject({
    status: 422,
    code: 'ambiguous_date',
  });
  expect((await owner.fetchSnapshot()).list('members')).toEqual([]);
});

test("credit in a person's later row is imported", async () => {
  const owner = await server.createOwner();
  await commitImport(
    owner,
    'Name,Email,Stamps left,Credit held\nIvo,ivo@example.org,3,\nIvo,ivo@example.org,,12.50',
  );
  expect((await owner.fetchSnapshot()).list('members')).toMatchObject([{ dueBalance: -1250 }]);
});

test('an imported debt has a null title, so the app shows it without a class date', async () => {
  const owner = await server.createOwner();
  await commitImport(owner, IVO_CSV);
  expect((await owner.fetchSnapshot()).list('payments')).toMatchObject([{ title: null }]);
});

test('the payments export labels an imported debt', async () => {
  const owner = await server.createOwner();
  await commitImport(owner, IVO_CSV);
  expect(await downloadCsvRows(owner, 'payments')).toMatchObject([{ For: 'Earlier balance' }]);
});
