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
type EditIndex = Map<string, Set<AnyRecord>>;

function addToEditIndex(editIndex: EditIndex, index: IndexName, record: AnyRecord): void {
  for (const key of getIndexKeys(index, record)) {
    editIndex.set(key, (editIndex.get(key) ?? new Set<AnyRecord>()).add(record));
  }
}

/** Collects changes on top of a reader without modifying it. Reads see the changes. */
export class RecordDraft implements RecordReader {
  private readonly editsByCollection = new Map<Collection, Edits>();
  private readonly editIndexes = new Map<IndexName, EditIndex>();

  constructor(private readonly base: RecordReader) {}

  get<C extends Collection>(collection: C, id: string | null): RecordTypes[C] | undefined {
    if (id === null) return undefined;
    const edited = this.editsByCollection.get(collection)?.get(id);
    if (edited === undefined) return this.base.get(collection, id);
    return (edited ?? undefined) as RecordTypes[C] | undefined;
  }

  list<C extends Collection>(collection: C): readonly RecordTypes[C][] {
    const edits = this.editsByCollection.get(collection);
    return this.mergeEdits(collection, this.base.list(collection), [...(edits?.values() ?? [])]);
  }

  listBy<I extends IndexName>(index: I, key: string): readonly IndexedRecord<I>[] {
    const { collection } = INDEXES[index];
    const edited = [...(this.getEditIndex(index).get(key) ?? [])];
    // The index also holds versions that were replaced or deleted later.
    const current = edited.filter((record) => this.get(collection, record.id) === record);
    return this.mergeEdits(collection, this.base.listBy(index, key), current);
  }

  put<C extends Collection>(collection: C, record: RecordTypes[C]): void {
    this.getEdits(collection).set(record.id, record);
    for (const [index, editIndex] of this.editIndexes) {
      if (INDEXES[index].collection === collection) addToEditIndex(editIndex, index, record);
    }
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

  private getEditIndex(index: IndexName): EditIndex {
    let editIndex = this.editIndexes.get(index);
    if (!editIndex) {
      editIndex = new Map();
      for (const record of this.getEdits(INDEXES[index].collection).values()) {
        if (record) addToEditIndex(editIndex, index, record);
      }
      this.editIndexes.set(index, editIndex);
    }
    return editIndex;
  }

  private mergeEdits<R extends AnyRecord>(
    collection: Collection,
    baseRecords: readonly R[],
    editedRecords: readonly (AnyRecord | null)[],
  ): readonly R[] {
    const edits = this.getEdits(collection);
    const unchanged = baseRecords.filter((record) => !edits.has(record.id));
    return unchanged.concat(editedRecords.filter((record) => record !== null) as R[]);
  }
}
