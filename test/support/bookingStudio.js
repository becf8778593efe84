import { randomUUID } from 'node:crypto';
import { buildSession, buildWrite } from '../../dev/writeBuilders';
import { addMilliseconds, DAY_MS } from '../../domain/time';

export function getCancelUrl(mail) {
  return /http\S+\/cancel\/\S+/.exec(mail.text)[0];
}

/** A studio with online booking switched on, and its public routes. */
export class BookingStudio {
  slug = `studio-${randomUUID().slice(0, 8)}`;

  constructor(server, owner) {
    this.server = server;
    this.owner = owner;
  }

  static async create(server, owner) {
    const studio = new BookingStudio(server, owner ?? (await server.createOwner()));
    await studio.updateSettings({ bookingEnabled: true, slug: studio.slug });
    return studio;
  }

  get pageUrl() {
    return `${this.server.url}/book/${this.slug}`;
  }

  updateSettings(fields) {
    return this.owner.applyWrite(buildWrite('studios.update', this.owner.studioId, fields));
  }

  /** The session starts in 24 hours unless `fields` has `startsAt`. Returns its id. */
  publishSession(fields = {}) {
    const startsAt = addMilliseconds(this.server.getNow(), DAY_MS);
    return this.owner.applyWrite(buildSession(startsAt, { published: true, ...fields }));
  }

  updateSession(sessionId, fields) {
    return this.owner.applyWrite(buildWrite('sessions.update', sessionId, fields));
  }

  async book(sessionId, name, email, serverUrl = this.server.url) {
    const response = await fetch(`${serverUrl}/public/${this.slug}/bookings`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ sessionId, name, email }),
    });
    return { status: response.status, body: await response.json() };
  }

  submitForm(sessionId, name, email) {
    return fetch(`${this.pageUrl}/sessions/${sessionId}`, {
      method: 'POST',
      body: new URLSearchParams({ name, email }),
    });
  }

  async fetchPublicSessions(page = 1) {
    return (await fetch(`${this.server.url}/public/${this.slug}/sessions?page=${page}`)).json();
  }

  async listRecords(collection) {
    return (await this.owner.fetchSnapshot()).list(collection);
  }
}
