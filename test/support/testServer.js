import { randomUUID } from 'node:crypto';
import { Inbox } from '../../dev/inbox';
import { startLocalServer } from '../../dev/localServer';
import { dropDatabase, ensureDatabase } from '../../dev/postgres';
import { StudioClient } from '../../dev/studioClient';

export const STUDIO_DETAILS = { name: 'Flow Room', currency: 'GBP', timeZone: 'Europe/London' };

export function createEmail(prefix = 'user') {
  return `${prefix}-${randomUUID().slice(0, 8)}@example.org`;
}

/** The real server with its own PostgreSQL database, SMTP inbox and adjustable clock. */
export class TestServer {
  inbox = new Inbox();
  databaseName = `stamproll_test_${randomUUID().replaceAll('-', '')}`;
  logLines = [];
  /** Freezes the server's clock at this instant. Null uses the real time. */
  fixedNow = null;
  getNow = () => this.fixedNow ?? new Date().toISOString();

  constructor(serverOptions = {}) {
    this.serverOptions = serverOptions;
  }

  async start() {
    this.databaseUrl = await ensureDatabase(this.databaseName);
    await this.inbox.start();
    await this.startApi();
  }

  /** Starting again after `stopApi` reuses the port. */
  async startApi() {
    const { url, db, stop } = await startLocalServer({
      databaseUrl: this.databaseUrl,
      smtpUrl: this.inbox.smtpUrl,
      port: this.url ? Number(new URL(this.url).port) : 0,
      getNow: this.getNow,
      log: { level: 'info', stream: { write: (line) => this.logLines.push(line) } },
      ...this.serverOptions,
    });
    Object.assign(this, { url, db, stopApi: stop });
  }

  async restartApi() {
    await this.stopApi();
    await this.startApi();
  }

  async stop() {
    await this.stopApi();
    await this.inbox.stop();
    await dropDatabase(this.databaseName);
  }

  signIn(email = createEmail()) {
    return StudioClient.signIn(this, email);
  }

  /** Returns the client of a new user who owns a new, empty studio. */
  async createOwner(studioDetails = {}) {
    const owner = await this.signIn(createEmail('owner'));
    await owner.createStudio({ ...STUDIO_DETAILS, ...studioDetails });
    return owner;
  }

  async createAssistant(owner) {
    const email = createEmail('assistant');
    await owner.post('/team/invite', { email });
    return this.signIn(email);
  }
}
