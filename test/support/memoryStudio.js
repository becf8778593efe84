import { randomUUID } from 'node:crypto';
import { RecordStore } from '../../domain/store/recordStore';
import { applyBatch } from '../../domain/writes/applyBatch';
import { createPendingWrite } from '../../domain/writes/write';

/** One studio in memory, changed by the same rules as on the server. */
export class MemoryStudio {
  /** Freezes the clock at this instant. Null uses the real time. */
  fixedNow = null;
  /** Every applied change set, oldest first. */
  changeSets = [];
  results = new Map();
  deletedIds = new Set();

  constructor(studioFields = {}) {
    const studioId = randomUUID();
    const createdAt = this.getNow();
    this.owner = { userId: randomUUID(), studioId, role: 'owner' };
    this.assistant = { userId: randomUUID(), studioId, role: 'assistant' };
    this.records = RecordStore.create({
      studios: [
        {
          id: studioId,
          name: 'Flow Room',
          currency: 'GBP',
          timeZone: 'Europe/London',
          bookingEnabled: false,
          slug: 'flow-room',
          bookingCutoffHours: 0,
          createdAt,
          ...studioFields,
        },
      ],
      staff: [this.owner, this.assistant].map((author) => ({
        ...author,
        id: randomUUID(),
        name: null,
        email: `${author.role}@example.org`,
        status: 'active',
        invitedAt: createdAt,
      })),
    });
  }

  getNow() {
    return this.fixedNow ?? new Date().toISOString();
  }

  pushWrites(writes, author, sentAt = this.getNow()) {
    const { changeSet, newResults } = applyBatch(this.records, writes, {
      author,
      sentAt,
      now: this.getNow(),
      serverState: { deletedIds: this.deletedIds, takenSlugs: new Set() },
      previousResults: this.results,
    });
    this.records = this.records.applyChanges(changeSet);
    this.changeSets.push(changeSet);
    for (const id of Object.values(changeSet.deleted).flat()) this.deletedIds.add(id);
    for (const [id, result] of newResults) this.results.set(id, result);
    return writes.map(({ id }) => this.results.get(id));
  }

  /** Applies one write request and returns its result, accepted or refused. */
  tryWrite({ at = this.getNow(), ...request }, author = this.owner) {
    return this.pushWrites([createPendingWrite(request, randomUUID(), at)], author)[0];
  }

  /** Applies one write request, throws if it is refused, and returns its `docId`. */
  applyWrite(request, author) {
    const { code } = this.tryWrite(request, author);
    if (code) throw new Error(`Write refused with "${code}": ${JSON.stringify(request)}`);
    return request.docId;
  }
}
