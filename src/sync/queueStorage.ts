import { Mutex } from 'async-mutex';
import sortBy from 'lodash/sortBy';
import { z } from 'zod';
import { listKeysWithPrefix, parseStoredJson, type KeyValueStore } from '../device/storage';
import { queueEntrySchema, type QueueEntry } from './queueEntry';

const QUEUE_FORMAT_VERSION = 1;

const storedEntrySchema = z.object({
  version: z.literal(QUEUE_FORMAT_VERSION),
  entry: queueEntrySchema,
});

/** Stores each entry under its own key: a tap writes one small value and cannot damage another. */
export class QueueStorage {
  private readonly mutex = new Mutex();
  private readonly savedEntries = new Map<string, QueueEntry>();
  private areDeletionsDeferred = false;

  constructor(
    private readonly store: KeyValueStore,
    private readonly keyPrefix: string,
  ) {}

  /** An entry that cannot be parsed is skipped and left in storage. */
  async load(): Promise<QueueEntry[]> {
    const keys = await listKeysWithPrefix(this.store, this.keyPrefix);
    for (const [key, json] of await this.store.multiGet(keys)) {
      const stored = parseStoredJson(storedEntrySchema, json);
      if (stored) this.savedEntries.set(key, stored.entry);
    }
    return sortBy([...this.savedEntries.values()], 'sequence');
  }

  /** Writes the entries that changed since the last save, then deletes those that left `queue`. */
  save(queue: readonly QueueEntry[]): Promise<void> {
    const canDelete = !this.areDeletionsDeferred;
    return this.mutex.runExclusive(async () => {
      // A retry has its first attempt's key, so it replaces that entry in one storage call.
      const entries = new Map(
        queue.map((entry) => [this.keyPrefix + (entry.write.retryOf ?? entry.write.id), entry]),
      );
      const changed = [...entries].filter(([key, entry]) => this.savedEntries.get(key) !== entry);
      const removedKeys = [...this.savedEntries.keys()].filter((key) => !entries.has(key));
      if (changed.length > 0) {
        await this.store.multiSet(
          changed.map(([key, entry]) => [
            key,
            JSON.stringify({ version: QUEUE_FORMAT_VERSION, entry }),
          ]),
        );
        for (const [key, entry] of changed) this.savedEntries.set(key, entry);
      }
      if (canDelete && removedKeys.length > 0) {
        await this.store.multiRemove(removedKeys);
        for (const key of removedKeys) this.savedEntries.delete(key);
      }
    });
  }

  /** Keeps confirmed writes in storage until the cache that includes their results is saved. */
  async deferDeletions(cacheSaved: Promise<void>): Promise<void> {
    this.areDeletionsDeferred = true;
    await cacheSaved;
    this.areDeletionsDeferred = false;
  }
}
