import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import fastify from 'fastify';
import { createDemoStudio } from './demo/createDemoStudio';
import { DEMO_ASSISTANT_EMAIL, DEMO_OWNER_EMAIL } from './demo/demoData';
import { spawnExpo } from './expoCli';
import { Inbox } from './inbox';
import { startLocalServer, type LocalServer } from './localServer';
import { ensureDatabase } from './postgres';

const { values: options } = parseArgs({
  options: {
    lan: { type: 'boolean', default: false },
    database: { type: 'string', default: 'stamproll_dev' },
    // The API and the inbox page use the next two ports.
    port: { type: 'string', default: '8081' },
  },
});

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lan = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!lan) throw new Error('--lan needs a network interface with an IPv4 address.');
  return lan.address;
}

function serveInboxPage(inbox: Inbox, port: number): Promise<string> {
  const formatMessages = () =>
    inbox.messages
      .map((mail) => `To: ${mail.recipient}\nSubject: ${mail.subject}\n\n${mail.text}`)
      .reverse()
      .join('\n\n--------\n\n');
  return fastify()
    .get('/', () => formatMessages() || 'No mail yet.')
    .listen({ host: '127.0.0.1', port });
}

async function ensureDemoStudio({ db, url }: LocalServer, inbox: Inbox): Promise<void> {
  if (
    await db
      .selectFrom('staff')
      .select('id')
      .where('email', '=', DEMO_OWNER_EMAIL)
      .executeTakeFirst()
  )
    return;
  const owner = await createDemoStudio(
    { url, inbox, getNow: () => new Date().toISOString() },
    DEMO_OWNER_EMAIL,
  );
  await owner.post('/team/invite', { email: DEMO_ASSISTANT_EMAIL });
}

async function runDevelopment(): Promise<number> {
  const host = options.lan ? getLanAddress() : '127.0.0.1';
  const appPort = Number(options.port);
  const databaseUrl = await ensureDatabase(options.database);
  const inbox = new Inbox();
  await inbox.start();
  const server = await startLocalServer({
    databaseUrl,
    smtpUrl: inbox.smtpUrl,
    host,
    port: appPort + 1,
  });
  const inboxUrl = await serveInboxPage(inbox, appPort + 2);
  await ensureDemoStudio(server, inbox);
  inbox.onMessage = (mail) => console.log(`Mail to ${mail.recipient}: ${mail.subject}`);

  console.log(`
  App     http://localhost:${appPort}${options.lan ? `, or exp://${host}:${appPort} in Expo Go` : ''}
  API     ${server.url}
  Inbox   ${inboxUrl}
  Demo    ${DEMO_OWNER_EMAIL}, ${DEMO_ASSISTANT_EMAIL}

  Sign in with a demo address or any other. Each code is printed here.
`);
  const expo = spawnExpo(
    ['start', 'dev', '--port', options.port, options.lan ? '--lan' : '--localhost'],
    { EXPO_PUBLIC_API_URL: server.url },
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  const [exitCode] = (await once(expo, 'exit')) as [number | null];
  await server.stop();
  return exitCode ?? 0;
}

runDevelopment().then(
  (exitCode) => process.exit(exitCode),
  (error: Error) => {
    console.error(error.message);
    process.exit(1);
  },
);
