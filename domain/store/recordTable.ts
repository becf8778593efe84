import type { AnyRecord } from '../records';
import { getIndexKeys, type IndexName } from './recordReader';

type Index = Map<string, AnyRecord[]>;

const NO_RECORDS: readonly AnyRecord[] = [];

function buildIndex(name: IndexName, records: Iterable<AnyRecord>): Index {
  const index: Index = new Map();
  for (const record of records) {
    for (const key of getIndexKeys(name, record)) {
      const group = index.get(key);
      if (group) group.push(record);
      else index.set(key, [record]);
    }
  }
  return index;
}

/**
 * The immutable records of one collection. An index is built on first use and then updated
 * incrementally, so that unaffected groups keep their identity and cause no re-render.
 */
export class RecordTable {
  private allRecords: AnyRecord[] | undefined;

  constructor(
    private readonly recordsById = new Map<string, AnyRecord>(),
    private readonly indexes = new Map<IndexName, Index>(),
  ) {}

  get(id: string): AnyRecord | undefined {
    return this.recordsById.get(id);
  }

  list(): readonly AnyRecord[] {
    this.allRecords ??= [...this.recordsById.values()];
    return this.allRecords;
  }

  listBy(name: IndexName, key: string): readonly AnyRecord[] {
    let index = this.indexes.get(name);
    if (!index) {
      index = buildIndex(name, this.recordsById.values());
      this.indexes.set(name, index);
    }
    return index.get(key) ?? NO_RECORDS;
  }

  applyChanges(changed: readonly AnyRecord[], deletedIds: readonly string[]): RecordTable {
    const recordsById = new Map(this.recordsById);
    for (const id of deletedIds) recordsById.delete(id);
    for (const record of changed) recordsById.set(record.id, record);

    const staleIds = new Set([...deletedIds, ...changed.map((record) => record.id)]);
    const staleRecords = [...staleIds].flatMap((id) => this.recordsById.get(id) ?? []);
    const indexes = new Map<IndexName, Index>();
    for (const [name, previous] of this.indexes) {
      const index = new Map(previous);
      const added = buildIndex(name, changed);
      const affectedKeys = new Set([...buildIndex(name, staleRecords).keys(), ...added.keys()]);
      for (const key of affectedKeys) {
        const unchanged = (previous.get(key) ?? []).filter((record) => !staleIds.has(record.id));
        index.set(key, unchanged.concat(added.get(key) ?? []));
      }
      indexes.set(name, index);
    }
    return new RecordTable(recordsById, indexes);
  }
}
