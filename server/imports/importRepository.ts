import { sql } from 'kysely';
import { RecordStore } from '../../domain/store/recordStore';
import type { Database } from '../db/database';
import { ALL_ROWS, loadRecords } from '../db/loadRecords';
import { matchLatestCards } from '../sync/snapshotRepository';

/** Loads what `planImport` compares a file with. One card per member shows that they have any. */
export async function loadImportRecords(db: Database, studioId: string): Promise<RecordStore> {
  const records = await loadRecords(db, studioId, [
    ['members', ALL_ROWS],
    ['stampCards', matchLatestCards(studioId)],
    ['stampCards', sql`legacy`],
    ['payments', sql`method = 'due' and (session_id is null or settled_amount < amount)`],
  ]);
  return RecordStore.create(records);
}
