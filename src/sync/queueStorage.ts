import { Mutex } from 'async-mutex';
import sortBy from 'lodash/sortBy';
import { z } from 'zod';
import { getFirstAttemptId } from '../../domain/writes/refusedPayment';
import { listKeysWithPrefix, parseStoredJson, type KeyValueStore } from '../device/storage';
import { queueEntrySchema, removeSuperseded, type QueueEntry } from './queueEntry';

const QUEUE_FORMAT_VERSION = 1;

const storedEntrySchema = z.object({
  version: z.literal(QUEUE_FORMAT_VERSION),
  entry: queueEntrySchema,
});

/** Stores each entry under its own key: a tap writes one small value and cannot damage another. */
export class QueueStorage {
  private readonly mutex = new Mutex();
  private readonly savedEntries = new Map<string, QueueEntry>();
  /** Ids of writes that a pull has confirmed and that storage may still hold. */
  private confirmedIds = new Set<string>();
  private areDeletionsDeferred = false;

  constructor(
    private readonly store: KeyValueStore,
    private readonly keyPrefix: string,
  ) {}

  /** Omits `confirmedWriteIds`. An entry that cannot be parsed is skipped and left in storage. */
  async load(confirmedWriteIds: readonly string[]): Promise<QueueEntry[]> {
    this.confirmedIds = new Set(confirmedWriteIds);
    const keys = await listKeysWithPrefix(this.store, this.keyPrefix);
    for (const [key, json] of await this.store.multiGet(keys)) {
      const stored = parseStoredJson(storedEntrySchema, json);
      if (stored) this.savedEntries.set(key, stored.entry);
    }
    const entries = sortBy([...this.savedEntries.values()], 'sequence');
    // A kill can fall between saving a write and deleting the refused write that it supersedes.
    return removeSuperseded(entries).filter(({ write }) => !this.confirmedIds.has(write.id));
  }

  /** Writes the entries that changed since the last save, then deletes those that left `queue`. */
  save(queue: readonly QueueEntry[]): Promise<void> {
    const canDelete = !this.areDeletionsDeferred;
    return this.mutex.runExclusive(async () => {
      // A retry has its first attempt's key, so it replaces that entry in one storage call.
      const entries = new Map(
        queue.map((entry) => [this.keyPrefix + getFirstAttemptId(entry.write), entry]),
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

  /**
   * Keeps `writeIds` in storage until `saveCache` has stored their results. `saveCache` receives
   * the ids of all confirmed writes that are still stored, including those of earlier pulls.
   */
  async confirmWrites(
    writeIds: readonly string[],
    saveCache: (confirmedWriteIds: string[]) => Promise<void>,
  ): Promise<void> {
    const storedIds = [...this.savedEntries.values()].map(({ write }) => write.id);
    const earlierIds = storedIds.filter((id) => this.confirmedIds.has(id));
    this.confirmedIds = new Set([...earlierIds, ...writeIds]);
    this.areDeletionsDeferred = true;
    try {
      await saveCache([...this.confirmedIds]);
    } finally {
      this.areDeletionsDeferred = false;
    }
  }
}
