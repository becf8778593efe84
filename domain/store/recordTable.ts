import type { AnyRecord } from '../records';
import { LayeredMap } from './layeredMap';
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
    private readonly recordsById = new LayeredMap<AnyRecord>(),
    private readonly indexes = new Map<IndexName, LayeredMap<AnyRecord[]>>(),
  ) {}

  get(id: string): AnyRecord | undefined {
    return this.recordsById.get(id);
  }

  list(): readonly AnyRecord[] {
    this.allRecords ??= this.recordsById.listValues();
    return this.allRecords;
  }

  listBy(name: IndexName, key: string): readonly AnyRecord[] {
    let index = this.indexes.get(name);
    if (!index) {
      index = new LayeredMap(buildIndex(name, this.list()));
      this.indexes.set(name, index);
    }
    return index.get(key) ?? NO_RECORDS;
  }

  applyChanges(changed: readonly AnyRecord[], deletedIds: readonly string[]): RecordTable {
    const edits = new Map<string, AnyRecord | undefined>();
    for (const id of deletedIds) edits.set(id, undefined);
    for (const record of changed) edits.set(record.id, record);

    const indexes = new Map<IndexName, LayeredMap<AnyRecord[]>>();
    for (const [name, index] of this.indexes) {
      const staleRecords = [...edits.keys()].flatMap((id) => this.get(id) ?? []);
      const groups = buildIndex(name, changed);
      for (const key of new Set([...buildIndex(name, staleRecords).keys(), ...groups.keys()])) {
        const unchanged = (index.get(key) ?? []).filter((record) => !edits.has(record.id));
        groups.set(key, unchanged.concat(groups.get(key) ?? []));
      }
      indexes.set(name, index.applyEdits(groups));
    }
    return new RecordTable(this.recordsById.applyEdits(edits), indexes);
  }
}
