import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { buildWrite } from '../../dev/writeBuilders';
import { pruneExpiredRows } from '../../server/pruning';
import { markStudioDeleted } from '../../server/studios/deletionRepository';
import { listTableNames, listTablesContaining } from '../support/databaseDump';
import { createPopulatedStudio } from '../support/populatedStudio';
import { setUpServer } from '../support/setUpServer';
import { STUDIO_DETAILS } from '../support/testServer';

const server = setUpServer();
const ACCOUNT_TABLES = ['auth_tokens', 'invitation_mails', 'sign_in_codes', 'users'];

function deleteStudio({ owner, name }) {
  return owner.post('/studios/delete', { name });
}

function closeAccount(client) {
  return client.send({ method: 'DELETE', path: '/me' });
}

async function fetchStatus(path) {
  return (await fetch(server.url + path)).status;
}

describe('deleting a studio', () => {
  test('leaves no row of it in any table', async () => {
    const studio = await createPopulatedStudio(server, 'Erased');
    // The cancellation's mail stays in the outbox while the SMTP server is down.
    await server.inbox.stop();
    onTestFinished(() => server.inbox.start());
    await studio.owner.applyWrite(
      buildWrite('bookings.update', studio.bookingId, { status: 'cancelled' }),
    );
    const values = [studio.studioId, 'Erased', studio.clientEmail, studio.invitedEmail];
    const studioTables = (await listTableNames(server.db)).filter(
      (name) => !ACCOUNT_TABLES.includes(name) && name !== 'studio_deletions',
    );
    expect(new Set(await listTablesContaining(server.db, ...values))).toEqual(
      new Set(studioTables),
    );

    await deleteStudio(studio);

    await expect.poll(() => listTablesContaining(server.db, ...values)).toEqual([]);
  });

  test('ends staff access and removes the public pages', async () => {
    const studio = await createPopulatedStudio(server, 'Public');

    await deleteStudio(studio);

    await expect(studio.assistant.get('/sync')).rejects.toMatchObject({ code: 'no_studio' });
    expect(await fetchStatus(`/book/${studio.slug}`)).toBe(404);
    expect(await fetchStatus(`/cancel/${studio.cancelToken}`)).toBe(404);
  });

  test('responds while a slow purge continues', async () => {
    const studio = await createPopulatedStudio(server, 'Slow');
    const blockingTransaction = await server.db.startTransaction().execute();
    await sql`lock table attendances in share mode`.execute(blockingTransaction);

    await deleteStudio(studio);
    const pageStatus = await fetchStatus(`/book/${studio.slug}`);
    await studio.owner.createStudio(STUDIO_DETAILS);
    await blockingTransaction.rollback().execute();

    expect(pageStatus).toBe(404);
    await expect
      .poll(() => listTablesContaining(server.db, studio.studioId), { timeout: 20_000 })
      .toEqual([]);
  });

  test('is completed by pruning if the process died before the purge', async () => {
    const { studioId } = await server.createOwner();
    await markStudioDeleted(server.db, studioId);

    await pruneExpiredRows(server);

    expect(await listTablesContaining(server.db, studioId)).toEqual([]);
  });

  test('is refused with another name', async () => {
    const owner = await server.createOwner();
    await expect(deleteStudio({ owner, name: 'Flow' })).rejects.toMatchObject({
      code: 'wrong_name',
    });
  });
});

describe('closing an account', () => {
  test('removes the address from current and former studios', async () => {
    const assistant = await server.createAssistant(await server.createOwner());
    const { email } = assistant.account;
    await assistant.post('/team/leave');
    await (await server.createOwner()).post('/team/invite', { email });

    await closeAccount(await server.signIn(email));

    expect(await listTablesContaining(server.db, email)).toEqual([]);
  });

  test('revokes every token', async () => {
    const phone = await server.signIn();

    await closeAccount(await server.signIn(phone.account.email));

    await expect(phone.get('/me')).rejects.toMatchObject({ status: 401 });
  });

  test("reaches the owner's phone as a removal", async () => {
    const owner = await server.createOwner();
    const assistant = await server.createAssistant(owner);
    const { cursor } = await owner.get('/sync');

    await closeAccount(assistant);

    const { changes } = await owner.get('/sync', { since: cursor });
    expect(changes.staff).toMatchObject([{ status: 'removed', email: null }]);
  });

  test('is refused while the user owns a studio', async () => {
    await expect(closeAccount(await server.createOwner())).rejects.toMatchObject({
      code: 'owns_studio',
    });
  });
});
