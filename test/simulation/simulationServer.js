import { startLocalServer } from '../../dev/localServer';
import { Inbox } from '../../dev/inbox';
import { COLLECTIONS } from '../../domain/records';
import { issueToken } from '../../server/auth/tokenRepository';
import { upsertUser } from '../../server/auth/userRepository';
import { ALL_ROWS, loadRecords } from '../../server/db/loadRecords';
import { changeStudio } from '../../server/sync/changeStudio';
import { STUDIO_DETAILS } from '../support/testServer';

/** The real server on PostgreSQL. Requests are injected, because a socket would cost the most. */
export class SimulationServer {
  /** The server's clock, which is the simulation's true time. */
  now = new Date().toISOString();
  getNow = () => this.now;
  inbox = new Inbox();

  async start(databaseUrl) {
    await this.inbox.start();
    const url = new URL(databaseUrl);
    // PostgreSQL is never killed here, so a commit need not wait for the disk.
    url.searchParams.set('options', '-c synchronous_commit=off');
    this.localServer = await startLocalServer({
      databaseUrl: url.href,
      smtpUrl: this.inbox.smtpUrl,
      getNow: this.getNow,
      configure: (fastify) => (this.fastify = fastify),
    });
    this.db = this.localServer.db;
  }

  async stop() {
    await this.localServer.stop();
    await this.inbox.stop();
  }

  /** Rejects on any error status, because no simulated request should get one. */
  async send({ method, path, query, body, token }) {
    const response = await this.fastify.inject({
      method,
      url: query?.since ? `${path}?since=${encodeURIComponent(query.since)}` : path,
      headers: { authorization: `Bearer ${token}` },
      body,
    });
    if (response.statusCode >= 400)
      throw new Error(`${method} ${path} returned ${response.statusCode}: ${response.body}`);
    return response.json();
  }

  async createUser(email) {
    const userId = await upsertUser(this.db, email, this.now);
    return { token: await issueToken(this.db, userId, this.now), account: { userId, email } };
  }

  /** Returns the credentials of a new studio's owner and assistant. */
  async createStudio(name) {
    const owner = await this.createUser(`owner@${name}.example`);
    const assistant = await this.createUser(`assistant@${name}.example`);
    const body = { ...STUDIO_DETAILS, name };
    const { id: studioId } = await this.send({
      method: 'POST',
      path: '/studios',
      body,
      token: owner.token,
    });
    const membership = { studioId, role: 'assistant' };
    const staff = {
      ...assistant.account,
      ...membership,
      id: assistant.account.userId,
      name: null,
      status: 'active',
      invitedAt: this.now,
    };
    await changeStudio(this, studioId, ({ save }) =>
      save({ changes: { staff: [staff] }, deleted: {} }),
    );
    owner.account.membership = { studioId, role: 'owner' };
    assistant.account.membership = membership;
    return { owner, assistant };
  }

  /** Reads the tables directly, so that the result does not depend on the code of a pull. */
  loadAllRecords(studioId) {
    return loadRecords(
      this.db,
      studioId,
      COLLECTIONS.map((collection) => [collection, ALL_ROWS]),
    );
  }
}
