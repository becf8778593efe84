import range from 'lodash/range';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { startServerProcess } from '../../dev/serverProcess';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time';
import { pruneExpiredRows } from '../../server/pruning';
import { listTablesContaining } from '../support/databaseDump';
import { setUpServer } from '../support/setUpServer';
import { createEmail } from '../support/testServer';

const server = setUpServer();
const UNAUTHORIZED = { status: 401, code: 'unauthorized' };

async function postJson(url, body) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  return { status: response.status, text: await response.text() };
}

function startSignIn(email, baseUrl = server.url) {
  return postJson(`${baseUrl}/auth/email/start`, { email });
}

async function verifyCode({ email, code }, baseUrl = server.url) {
  return (await postJson(`${baseUrl}/auth/email/verify`, { email, code })).status;
}

async function requestCode(email = createEmail()) {
  await startSignIn(email);
  return { email, code: server.inbox.getLatestCode(email) };
}

function withWrongCode({ email, code }) {
  return { email, code: code === '000000' ? '000001' : '000000' };
}

function advanceClock(milliseconds) {
  server.fixedNow = addMilliseconds(server.getNow(), milliseconds);
}

function getCodeRow(email) {
  return server.db
    .selectFrom('signInCodes')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
}

describe('a sign-in code', () => {
  test('is valid until just before 10 minutes', async () => {
    advanceClock(0);
    const attempt = await requestCode();
    advanceClock(10 * MINUTE_MS - 1);
    expect(await verifyCode(attempt)).toBe(200);
  });

  test('expires after 10 minutes', async () => {
    const attempt = await requestCode();
    advanceClock(10 * MINUTE_MS);
    expect(await verifyCode(attempt)).toBe(401);
  });

  test('works once', async () => {
    const attempt = await requestCode();
    expect([await verifyCode(attempt), await verifyCode(attempt)]).toEqual([200, 401]);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong attempts gets status %i', async (wrongCount, expectedStatus) => {
    const attempt = await requestCode();
    for (let index = 0; index < wrongCount; index++) await verifyCode(withWrongCode(attempt));
    expect(await verifyCode(attempt)).toBe(expectedStatus);
  });

  test('is replaced by a newer code', async () => {
    const older = await requestCode();
    const newer = await requestCode(older.email);
    expect([await verifyCode(older), await verifyCode(newer)]).toEqual([401, 200]);
  });

  test('is refused for another address', async () => {
    const { email } = await requestCode();
    const { code } = await requestCode();
    expect(await verifyCode({ email, code })).toBe(401);
  });

  test('is stored only as a hash', async () => {
    const { email, code } = await requestCode();
    const row = await getCodeRow(email);
    expect(row.codeHash).toMatch(/^[0-9a-f]{64}$/);
    expect(Object.values(row).map(String)).not.toContain(code);
  });
});

describe('requesting a code', () => {
  test('gives the same response whether or not the account exists', async () => {
    const { account } = await server.createOwner();
    expect(await startSignIn(account.email)).toEqual(await startSignIn(createEmail()));
  });

  test('ignores the case and outer spaces of the address', async () => {
    const email = createEmail();
    await startSignIn(` ${email.toUpperCase()} `);
    expect(await verifyCode({ email, code: server.inbox.getLatestCode(email) })).toBe(200);
  });

  test.each([
    '',
    'no-at-sign',
    'a@example.org, b@example.org',
    'a@example.org\nBcc: b@example.org',
  ])('refuses the address %j', async (email) =>
    expect((await startSignIn(email)).status).toBe(400),
  );

  test('is limited to 8 codes an hour for an address', async () => {
    const email = createEmail();
    await Promise.all(range(8).map(() => startSignIn(email)));
    expect((await startSignIn(email)).status).toBe(429);
    advanceClock(HOUR_MS);
    expect((await startSignIn(email)).status).toBe(204);
  });
});

describe('during a mail outage', () => {
  async function stopInbox() {
    await server.inbox.stop();
    onTestFinished(() => server.inbox.start());
  }

  test('requesting a code names the cause', async () => {
    await stopInbox();
    const { status, text } = await startSignIn(createEmail());
    expect([status, JSON.parse(text).code]).toEqual([503, 'mail_unavailable']);
  });

  test('the previous code stays valid', async () => {
    const attempt = await requestCode();
    await stopInbox();
    await startSignIn(attempt.email);
    expect(await verifyCode(attempt)).toBe(200);
  });

  test('failed requests do not count against the hourly limit', async () => {
    const { email } = await requestCode();
    await stopInbox();
    await startSignIn(email);
    expect((await getCodeRow(email)).sendCount).toBe(1);
  });
});

describe('parallel requests to two server processes', () => {
  let secondProcess;
  beforeAll(async () => {
    secondProcess = await startServerProcess(server.databaseUrl, server.inbox.smtpUrl);
  });
  afterAll(() => secondProcess.stop());

  function sendInParallel(sendRequest) {
    const baseUrls = range(6).flatMap(() => [server.url, secondProcess.url]);
    return Promise.all(baseUrls.map(sendRequest));
  }

  test('use a code once', async () => {
    const attempt = await requestCode();
    const statuses = await sendInParallel((baseUrl) => verifyCode(attempt, baseUrl));
    expect(statuses.sort()).toEqual([200, ...range(11).fill(401)]);
  });

  test('get five attempts in total', async () => {
    const attempt = await requestCode();
    await sendInParallel((baseUrl) => verifyCode(withWrongCode(attempt), baseUrl));
    expect((await getCodeRow(attempt.email)).attemptCount).toBe(5);
    expect(await verifyCode(attempt)).toBe(401);
  });

  test('get eight codes in total', async () => {
    const email = createEmail();
    await sendInParallel((baseUrl) => startSignIn(email, baseUrl));
    expect(server.inbox.listMessages(email)).toHaveLength(8);
  });
});

describe('a bearer token', () => {
  test('is stored only as a hash', async () => {
    const { token } = await server.signIn();
    expect(await listTablesContaining(server.db, token)).toEqual([]);
  });

  test('expires after 60 idle days', async () => {
    const user = await server.signIn();
    advanceClock(60 * DAY_MS);
    await expect(user.get('/me')).rejects.toMatchObject(UNAUTHORIZED);
  });

  test('stays valid while it is used', async () => {
    const user = await server.signIn();
    advanceClock(59 * DAY_MS);
    await user.get('/me');
    advanceClock(59 * DAY_MS);
    expect(await user.get('/me')).toEqual(user.account);
  });

  test('is the only one revoked by signing out', async () => {
    const phone = await server.signIn();
    const tablet = await server.signIn(phone.account.email);
    await phone.post('/auth/sign-out');
    await expect(phone.get('/me')).rejects.toMatchObject(UNAUTHORIZED);
    expect(await tablet.get('/me')).toEqual(tablet.account);
  });

  test('is revoked by signing out on all devices', async () => {
    const phone = await server.signIn();
    const tablet = await server.signIn(phone.account.email);
    await phone.post('/auth/sign-out', { allDevices: true });
    await expect(tablet.get('/me')).rejects.toMatchObject(UNAUTHORIZED);
  });

  test('is pruned with its code once both have expired', async () => {
    const { account } = await server.signIn();
    advanceClock(61 * DAY_MS);
    await pruneExpiredRows(server);
    expect(await listTablesContaining(server.db, account.userId, account.email)).toEqual(['users']);
  });
});
