import times from 'lodash/times';
import { COLLECTIONS, type AnyRecord, type ChangeSet, type Collection } from '../../domain/records';
import type { RecordReader } from '../../domain/store/recordReader';

// Android cannot read back a value over about 2 MB, so a collection is split by record id.
const SHARDS_PER_COLLECTION = 32;

function getShardIndex(id: string): number {
  return parseInt(id.slice(-2), 16) % SHARDS_PER_COLLECTION;
}

function getShardName(collection: Collection, id: string): string {
  return `${collection}/${getShardIndex(id)}`;
}

export function getShardCollection(shardName: string): Collection {
  return shardName.split('/')[0] as Collection;
}

export function listAffectedShards({ changes, deleted }: ChangeSet): string[] {
  return COLLECTIONS.flatMap((collection) => {
    const ids = [
      ...(changes[collection]?.map((record) => record.id) ?? []),
      ...(deleted[collection] ?? []),
    ];
    return ids.map((id) => getShardName(collection, id));
  });
}

export function listAllShards(records: RecordReader): string[] {
  return COLLECTIONS.flatMap((collection) =>
    records.list(collection).map(({ id }) => getShardName(collection, id)),
  );
}

/** Returns the records of each of `shardNames`, including shards that have become empty. */
export function collectShards(
  records: RecordReader,
  shardNames: readonly string[],
): Map<string, AnyRecord[]> {
  const shards = new Map(shardNames.map((name): [string, AnyRecord[]] => [name, []]));
  for (const collection of new Set([...shards.keys()].map(getShardCollection))) {
    const shardsByIndex = times(SHARDS_PER_COLLECTION, (index) =>
      shards.get(`${collection}/${index}`),
    );
    for (const record of records.list(collection)) {
      shardsByIndex[getShardIndex(record.id)]?.push(record);
    }
  }
  return shards;
}
