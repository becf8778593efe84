import { sql } from 'kysely';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { buildMember } from '../../dev/writeBuilders';
import { setUpServer } from '../support/setUpServer';
import { createEmail } from '../support/testServer';

// access/access.test.js checks the log lines of every route for tokens and personal details.

const server = setUpServer();

beforeEach(() => {
  server.logLines.length = 0;
});

test('signing in logs the route, but no address, code or token', async () => {
  const email = createEmail();
  const { token } = await server.signIn(email);

  const logText = server.logLines.join('');
  expect(logText).toContain('/auth/email/verify');
  expect(logText).not.toContain(email);
  expect(logText).not.toContain(token);
  expect(logText).not.toMatch(new RegExp(`\\b${server.inbox.getLatestCode(email)}\\b`));
});

test.each([
  '/cancel/secret-token',
  '/cancel/secret-token/',
  '/cancel/secret-token%',
  '/missing?secret-token',
])('a request to %s does not log its URL', async (path) => {
  await fetch(server.url + path);

  expect(server.logLines.join('')).not.toContain('secret-token');
});

test('a database error is logged with its code, but not the failing row', async () => {
  const owner = await server.createOwner();
  await sql`alter table members add constraint reject_all check (false)`.execute(server.db);
  onTestFinished(() => sql`alter table members drop constraint reject_all`.execute(server.db));

  await expect(owner.applyWrite(buildMember({ lastName: 'Rahman' }))).rejects.toMatchObject({
    status: 500,
  });

  const logText = server.logLines.join('');
  expect(logText).toContain('"message":"23514"');
  expect(logText).not.toContain('Rahman');
});
