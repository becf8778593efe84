import {
  COLLECTIONS,
  type AnyRecord,
  type ChangeSet,
  type Collection,
  type RecordTypes,
} from '../records';
import {
  getIndexKeys,
  INDEXES,
  type IndexedRecord,
  type IndexName,
  type RecordReader,
} from './recordReader';

/** Edited records by id. Null marks a deletion. */
type Edits = Map<string, AnyRecord | null>;

/** Collects changes on top of a reader without modifying it. Reads see the changes. */
export class RecordDraft implements RecordReader {
  private readonly editsByCollection = new Map<Collection, Edits>();

  constructor(private readonly base: RecordReader) {}

  get<C extends Collection>(collection: C, id: string | null): RecordTypes[C] | undefined {
    if (id === null) return undefined;
    const edited = this.editsByCollection.get(collection)?.get(id);
    if (edited === undefined) return this.base.get(collection, id);
    return (edited ?? undefined) as RecordTypes[C] | undefined;
  }

  list<C extends Collection>(collection: C): readonly RecordTypes[C][] {
    return this.mergeEdits(collection, this.base.list(collection), () => true);
  }

  listBy<I extends IndexName>(index: I, key: string): readonly IndexedRecord<I>[] {
    return this.mergeEdits(INDEXES[index].collection, this.base.listBy(index, key), (record) =>
      getIndexKeys(index, record).includes(key),
    );
  }

  put<C extends Collection>(collection: C, record: RecordTypes[C]): void {
    this.getEdits(collection).set(record.id, record);
  }

  /** Merges `fields` into the record. Does nothing if the record is not in memory. */
  patch<C extends Collection>(
    collection: C,
    id: string | null,
    fields: Partial<RecordTypes[C]>,
  ): void {
    const record = this.get(collection, id);
    if (record) this.put(collection, { ...record, ...fields });
  }

  delete(collection: Collection, id: string): void {
    this.getEdits(collection).set(id, null);
  }

  addChanges({ changes, deleted }: ChangeSet): void {
    for (const collection of COLLECTIONS) {
      deleted[collection]?.forEach((id) => this.delete(collection, id));
      changes[collection]?.forEach((record) => this.put(collection, record));
    }
  }

  toChangeSet(): ChangeSet {
    const changes: Partial<Record<Collection, AnyRecord[]>> = {};
    const deleted: ChangeSet['deleted'] = {};
    for (const [collection, edits] of this.editsByCollection) {
      for (const [id, record] of edits) {
        if (record) (changes[collection] ??= []).push(record);
        else (deleted[collection] ??= []).push(id);
      }
    }
    return { changes: changes as ChangeSet['changes'], deleted };
  }

  private getEdits(collection: Collection): Edits {
    const edits: Edits = this.editsByCollection.get(collection) ?? new Map<string, null>();
    this.editsByCollection.set(collection, edits);
    return edits;
  }

  private mergeEdits<R extends AnyRecord>(
    collection: Collection,
    baseRecords: readonly R[],
    isIncluded: (record: AnyRecord) => boolean,
  ): readonly R[] {
    const edits = this.editsByCollection.get(collection);
    if (!edits) return baseRecords;
    const records = baseRecords.filter((record) => !edits.has(record.id));
    for (const record of edits.values()) {
      if (record && isIncluded(record)) records.push(record as R);
    }
    return records;
  }
}
