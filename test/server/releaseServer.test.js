import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { startServerProcess } from '../../dev/serverProcess';
import { StudioClient } from '../../dev/studioClient';
import * as writes from '../../dev/writeBuilders';
import { setUpServer } from '../support/setUpServer';
import { createEmail, STUDIO_DETAILS } from '../support/testServer';

const server = setUpServer();

function runUntilExit(env) {
  const { status, stderr } = spawnSync(process.execPath, ['server/dist/main.js'], {
    env,
    encoding: 'utf8',
  });
  return { status, message: stderr.trim() };
}

async function startRelease(databaseUrl = server.databaseUrl) {
  const release = await startServerProcess(databaseUrl, server.inbox.smtpUrl);
  onTestFinished(() => release.stop());
  return { ...release, inbox: server.inbox, getNow: server.getNow };
}

/** A TCP proxy in front of the test database, so that a test can cut the connection. */
async function startDatabaseProxy() {
  const target = new URL(server.databaseUrl);
  const sockets = [];
  const proxy = createServer((incoming) => {
    const outgoing = connect(Number(target.port || 5432), target.hostname);
    for (const socket of [incoming, outgoing])
      sockets.push(socket.on('error', () => socket.destroy()));
    incoming.pipe(outgoing).pipe(incoming);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const { port } = proxy.address();
  const stop = () => {
    proxy.close();
    for (const socket of sockets) socket.destroy();
  };
  onTestFinished(stop);
  const url = Object.assign(new URL(target), { host: `127.0.0.1:${port}` }).href;
  return { url, stop, restart: () => once(proxy.listen(port, '127.0.0.1'), 'listening') };
}

test('missing settings are named in one message', () => {
  expect(runUntilExit({ SMTP_URL: 'mail.example.org', MAIL_FROM: 'hello@example.org' })).toEqual({
    status: 1,
    message:
      'Invalid settings: DATABASE_URL is not set; SMTP_URL must be a URL such as smtps://user:password@host; PUBLIC_URL is not set.',
  });
});

test('an unreachable database is named in one message', async () => {
  const proxy = await startDatabaseProxy();
  proxy.stop();
  const result = runUntilExit({
    DATABASE_URL: proxy.url,
    SMTP_URL: server.inbox.smtpUrl,
    MAIL_FROM: 'hello@example.org',
    PUBLIC_URL: server.url,
  });
  expect(result).toEqual({
    status: 1,
    message: expect.stringMatching(
      /^Cannot use the database .* from DATABASE_URL: connect ECONNREFUSED [\d.:]+$/,
    ),
  });
});

test('the release bundle signs in, creates a studio and records a due', async () => {
  const owner = await StudioClient.signIn(await startRelease(), createEmail());
  await owner.createStudio(STUDIO_DETAILS);
  const memberId = await owner.applyWrite(writes.buildMember());
  const sessionId = await owner.applyWrite(writes.buildSession(server.getNow()));
  await owner.applyWrite(writes.buildPaidCheckIn(sessionId, memberId, 'due'));
  expect((await owner.fetchSnapshot()).get('members', memberId).dueBalance).toBe(800);
});

test('the server answers 503 during a database outage and recovers after it', async () => {
  const proxy = await startDatabaseProxy();
  const { url } = await startRelease(proxy.url);

  proxy.stop();
  const outageResponse = await fetch(`${url}/health`);
  await proxy.restart();

  expect(outageResponse.status).toBe(503);
  expect(await outageResponse.json()).toMatchObject({ code: 'database_unavailable' });
  expect((await fetch(`${url}/health`)).status).toBe(200);
});

test('SIGTERM ends the process with code 0', async () => {
  const release = await startRelease();
  await fetch(`${release.url}/health`);
  expect(await release.stop('SIGTERM')).toBe(0);
});

test('responses carry security headers', async () => {
  const { headers } = await fetch(`${server.url}/health`);
  expect(headers.get('x-content-type-options')).toBe('nosniff');
  expect(headers.get('content-security-policy')).toContain('default-src');
});
