import { sql } from 'kysely';
import { getCacheWindow, type PullResponse } from '../../domain/api/sync';
import { filterReadableChanges } from '../../domain/permissions';
import { COLLECTIONS, type ChangeSet, type Instant } from '../../domain/records';
import type { Author } from '../../domain/writes/context';
import { createNoStudioError } from '../auth/access';
import type { ServerContext } from '../context';
import { readConsistently, type Database } from '../db/database';
import { loadRecords } from '../db/loadRecords';
import {
  findHeadRevision,
  listDeletedIds,
  listRevisionsFrom,
  type Revision,
} from './revisionRepository';
import { getStudioTimeZone, loadSnapshot } from './snapshotRepository';

/** A page ends with the revision that reaches this number of changes. */
const PAGE_CHANGE_COUNT = 2000;

function formatCursor({ revision, tag }: Revision): string {
  return `${revision}.${tag}`;
}

async function getHeadCursor(db: Database, studioId: string): Promise<string> {
  const head = await findHeadRevision(db, studioId);
  if (!head) throw createNoStudioError();
  return formatCursor(head);
}

async function loadChanges(
  trx: Database,
  studioId: string,
  after: number,
  last: number,
): Promise<ChangeSet> {
  const inPage = sql`revision > ${after} and revision <= ${last}`;
  const changes = await loadRecords(
    trx,
    studioId,
    COLLECTIONS.map((collection) => [collection, inPage]),
  );
  return { changes, deleted: await listDeletedIds(trx, studioId, after, last) };
}

/** Returns null if `cursor` is unknown: pruned, malformed, or from before a restore. */
async function readPage(
  trx: Database,
  studioId: string,
  cursor: string,
): Promise<PullResponse | null> {
  const cursorRevision = Number(/^\d{1,15}/.exec(cursor)?.[0] ?? 0);
  // Each revision has at least one change, so this limit reaches past the end of a full page.
  const [first, ...later] = await listRevisionsFrom(
    trx,
    studioId,
    cursorRevision,
    PAGE_CHANGE_COUNT + 2,
  );
  if (!first || formatCursor(first) !== cursor) return null;

  let last = first;
  let changeCount = 0;
  for (const revision of later) {
    if (changeCount >= PAGE_CHANGE_COUNT) break;
    last = revision;
    changeCount += revision.changeCount;
  }
  return {
    cursor: formatCursor(last),
    more: later.some(({ revision }) => revision > last.revision),
    snapshot: false,
    ...(await loadChanges(trx, studioId, first.revision, last.revision)),
  };
}

async function readSnapshot(trx: Database, studioId: string, now: Instant): Promise<PullResponse> {
  const timeZone = await getStudioTimeZone(trx, studioId);
  const window = getCacheWindow(now, timeZone);
  return {
    cursor: await getHeadCursor(trx, studioId),
    more: false,
    snapshot: true,
    window,
    changes: await loadSnapshot(trx, studioId, window, timeZone),
    deleted: {},
  };
}

export async function pullChanges(
  { db, getNow }: ServerContext,
  reader: Author,
  cursor: string | undefined,
): Promise<PullResponse> {
  const { studioId } = reader;
  if (cursor && cursor === (await getHeadCursor(db, studioId))) {
    return { cursor, more: false, snapshot: false, changes: {}, deleted: {} };
  }
  const response = await readConsistently(db, async (trx) => {
    const page = cursor ? await readPage(trx, studioId, cursor) : null;
    return page ?? readSnapshot(trx, studioId, getNow());
  });
  return { ...response, ...filterReadableChanges(reader, response) };
}
