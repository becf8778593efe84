import { Mutex } from 'async-mutex';
import union from 'lodash/union';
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
const MANIFEST_NAME = 'manifest';

const positionSchema = z.object({
  cursor: z.string(),
  /** The dates whose sessions and rosters the cache holds completely. */
  window: z.object({ from: z.string(), to: z.string() }),
  /** The phone's clock when it took the snapshot. */
  snapshotAt: z.string(),
});

const manifestSchema = z.object({
  version: z.literal(CACHE_FORMAT_VERSION),
  position: positionSchema,
  shardNames: z.array(z.string()),
  confirmedWriteIds: z.array(z.string()),
});

const shardSchema = z.custom<AnyRecord[]>(
  (value) =>
    Array.isArray(value) &&
    value.every((record: Partial<AnyRecord>) => typeof record.id === 'string'),
);

export type SyncPosition = z.output<typeof positionSchema>;

export interface CacheContents {
  records: RecordStore;
  position: SyncPosition;
  /** Writes whose results `records` includes. The app may be killed before they leave the queue. */
  confirmedWriteIds: string[];
}

/** Stores the confirmed records in shards, followed by a manifest with the cursor. */
export class CacheStorage {
  private readonly mutex = new Mutex();
  private shardNames: string[] = [];
  /** False if storage may lack earlier changes, in which case the next save writes every shard. */
  private isCurrent = false;

  constructor(
    private readonly store: KeyValueStore,
    private readonly keyPrefix: string,
  ) {}

  /** Returns null if the cache is absent or damaged. */
  async load(): Promise<CacheContents | null> {
    const manifest = parseStoredJson(
      manifestSchema,
      await this.store.getItem(this.keyPrefix + MANIFEST_NAME),
    );
    if (!manifest) return null;

    const lists: Partial<Record<Collection, AnyRecord[]>> = {};
    for (const [key, json] of await this.store.multiGet(
      manifest.shardNames.map((name) => this.keyPrefix + name),
    )) {
      const records = parseStoredJson(shardSchema, json);
      if (!records) return null;
      (lists[getShardCollection(key.slice(this.keyPrefix.length))] ??= []).push(...records);
    }
    if (!lists.studios?.length) return null;

    this.shardNames = manifest.shardNames;
    this.isCurrent = true;
    const { position, confirmedWriteIds } = manifest;
    return { records: RecordStore.create(lists as RecordLists), position, confirmedWriteIds };
  }

  /** Writes the shards that `changeSet` affects, or all shards if it is null. */
  save(
    { records, position, confirmedWriteIds }: CacheContents,
    changeSet: ChangeSet | null,
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const staleNames =
        changeSet && this.isCurrent
          ? listAffectedShards(changeSet)
          : [...this.shardNames, ...listAllShards(records)];
      const shards = collectShards(records, staleNames);
      this.isCurrent = false;
      this.shardNames = union(this.shardNames, [...shards.keys()]);
      if (shards.size > 0) {
        await this.store.multiSet(
          [...shards].map(([name, shard]) => [this.keyPrefix + name, JSON.stringify(shard)]),
        );
      }
      const manifest = {
        version: CACHE_FORMAT_VERSION,
        position,
        shardNames: this.shardNames,
        confirmedWriteIds,
      };
      await this.store.multiSet([[this.keyPrefix + MANIFEST_NAME, JSON.stringify(manifest)]]);
      this.isCurrent = true;
    });
  }

  clear(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.isCurrent = false;
      this.shardNames = [];
      const keys = await listKeysWithPrefix(this.store, this.keyPrefix);
      if (keys.length > 0) await this.store.multiRemove(keys);
    });
  }
}
