import { Mutex } from 'async-mutex';
import { z } from 'zod';
import type { AnyRecord, ChangeSet, Collection, RecordLists } from '../../domain/records';
import { RecordStore } from '../../domain/store/recordStore';
import { listKeysWithPrefix, parseStoredJson, type KeyValueStore } from '../device/storage';
import {
  collectShards,
  getShardCollection,
  listAffectedShards,
  listAllShards,
} from './cacheShards';

const CACHE_FORMAT_VERSION = 1;
const SHARD_KEY_SUFFIX = /\/\d+$/;

const positionSchema = z.object({
  cursor: z.string(),
  /** The dates whose sessions and rosters the cache holds completely. */
  window: z.object({ from: z.string(), to: z.string() }),
  /** The phone's clock when it took the snapshot. */
  snapshotAt: z.string(),
});

const manifestSchema = z.object({
  version: z.literal(CACHE_FORMAT_VERSION),
  /** Counts the saves. */
  generation: z.number(),
  position: positionSchema,
  /** By shard name: the save that wrote the shard, and the length of its JSON. */
  shards: z.record(z.string(), z.object({ generation: z.number(), length: z.number() })),
  confirmedWriteIds: z.array(z.string()),
});

const shardSchema = z.custom<AnyRecord[]>(Array.isArray);

type Manifest = z.output<typeof manifestSchema>;
export type SyncPosition = z.output<typeof positionSchema>;

export interface CacheContents {
  records: RecordStore;
  position: SyncPosition;
  /** Writes whose results `records` includes. The app may be killed before they leave the queue. */
  confirmedWriteIds: string[];
}

/**
 * Stores the confirmed records in shards. A save writes its shards under new keys and then the
 * manifest that names them, so a kill at any point leaves records and cursor in agreement.
 */
export class CacheStorage {
  private readonly mutex = new Mutex();
  private readonly manifestKey: string;
  /** Null if storage holds no usable cache. */
  private manifest: Manifest | null = null;

  constructor(
    private readonly store: KeyValueStore,
    private readonly keyPrefix: string,
  ) {
    this.manifestKey = `${keyPrefix}manifest`;
  }

  /** Returns null if the cache is absent, damaged or of another format version. */
  async load(): Promise<CacheContents | null> {
    const manifest = parseStoredJson(manifestSchema, await this.store.getItem(this.manifestKey));
    if (!manifest) return null;

    const shards = this.listStoredShards(manifest);
    const jsonByKey = new Map(await this.store.multiGet(shards.map(({ key }) => key)));
    const lists: Partial<Record<Collection, AnyRecord[]>> = {};
    for (const { name, key, length } of shards) {
      const json = jsonByKey.get(key);
      const records = json?.length === length ? parseStoredJson(shardSchema, json) : null;
      if (!records) return null;
      (lists[getShardCollection(name)] ??= []).push(...records);
    }
    if (!lists.studios?.length) return null;

    this.manifest = manifest;
    const { position, confirmedWriteIds } = manifest;
    return { records: RecordStore.create(lists as RecordLists), position, confirmedWriteIds };
  }

  /**
   * Writes the shards that `changeSet` affects, or all shards if it is null. A full store ends up
   * with no cache instead of a stale one, which would hide payments that have left the queue.
   */
  save(contents: CacheContents, changeSet: ChangeSet | null): Promise<void> {
    return this.mutex.runExclusive(async () => {
      try {
        await this.writeGeneration(contents, changeSet);
      } catch {
        // The store may have room for one generation but not for two.
        this.manifest = null;
        await this.writeGeneration(contents, null).catch(() => undefined);
      }
      await this.removeUnusedKeys();
    });
  }

  clear(): Promise<void> {
    return this.mutex.runExclusive(() => {
      this.manifest = null;
      return this.removeUnusedKeys();
    });
  }

  private async writeGeneration(
    { records, position, confirmedWriteIds }: CacheContents,
    changeSet: ChangeSet | null,
  ): Promise<void> {
    const previous = this.manifest;
    if (!previous) await this.removeUnusedKeys();
    const generation = (previous?.generation ?? 0) + 1;
    const isIncremental = previous !== null && changeSet !== null;
    const staleNames = isIncremental ? listAffectedShards(changeSet) : listAllShards(records);

    const shards = isIncremental ? { ...previous.shards } : {};
    const entries: [string, string][] = [];
    for (const [name, shard] of collectShards(records, staleNames)) {
      const json = JSON.stringify(shard);
      shards[name] = { generation, length: json.length };
      entries.push([this.getShardKey(name, generation), json]);
    }
    if (entries.length > 0) await this.store.multiSet(entries);

    const manifest: Manifest = {
      version: CACHE_FORMAT_VERSION,
      generation,
      position,
      shards,
      confirmedWriteIds,
    };
    await this.store.multiSet([[this.manifestKey, JSON.stringify(manifest)]]);
    this.manifest = manifest;
  }

  private async removeUnusedKeys(): Promise<void> {
    const usedKeys = new Set(
      this.manifest && [
        this.manifestKey,
        ...this.listStoredShards(this.manifest).map(({ key }) => key),
      ],
    );
    const keys = await listKeysWithPrefix(this.store, this.keyPrefix);
    // Other keys with the prefix, such as saved reports, are removed only with the whole cache.
    const removableKeys = this.manifest ? keys.filter((key) => SHARD_KEY_SUFFIX.test(key)) : keys;
    const unusedKeys = removableKeys.filter((key) => !usedKeys.has(key));
    if (unusedKeys.length > 0) await this.store.multiRemove(unusedKeys);
  }

  private listStoredShards({ shards }: Manifest) {
    return Object.entries(shards).map(([name, { generation, length }]) => ({
      name,
      key: this.getShardKey(name, generation),
      length,
    }));
  }

  private getShardKey(name: string, generation: number): string {
    return `${this.keyPrefix}${name}/${generation}`;
  }
}
