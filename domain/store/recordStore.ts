import {
  COLLECTIONS,
  type ChangeSet,
  type Collection,
  type RecordLists,
  type RecordTypes,
} from '../records';
import { INDEXES, type IndexedRecord, type IndexName, type RecordReader } from './recordReader';
import { RecordTable } from './recordTable';

type Tables = Record<Collection, RecordTable>;

/** An immutable, indexed set of one studio's records. */
export class RecordStore implements RecordReader {
  private constructor(private readonly tables: Tables) {}

  static create(records: RecordLists = {}): RecordStore {
    const tables = Object.fromEntries(COLLECTIONS.map((name) => [name, new RecordTable()]));
    return new RecordStore(tables as Tables).applyChanges({ changes: records, deleted: {} });
  }

  get<C extends Collection>(collection: C, id: string | null): RecordTypes[C] | undefined {
    if (id === null) return undefined;
    return this.tables[collection].get(id) as RecordTypes[C] | undefined;
  }

  list<C extends Collection>(collection: C): readonly RecordTypes[C][] {
    return this.tables[collection].list() as readonly RecordTypes[C][];
  }

  listBy<I extends IndexName>(index: I, key: string): readonly IndexedRecord<I>[] {
    const table: RecordTable = this.tables[INDEXES[index].collection];
    return table.listBy(index, key) as readonly IndexedRecord<I>[];
  }

  /** Returns a new store, or this one if the change set is empty. */
  applyChanges({ changes, deleted }: ChangeSet): RecordStore {
    const affected = COLLECTIONS.filter((name) => changes[name]?.length || deleted[name]?.length);
    if (affected.length === 0) return this;
    const tables = { ...this.tables };
    for (const name of affected) {
      tables[name] = tables[name].applyChanges(changes[name] ?? [], deleted[name] ?? []);
    }
    return new RecordStore(tables);
  }
}
