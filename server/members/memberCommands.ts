import { randomUUID } from 'node:crypto';
import type { DeletionPreview, MergePreview, MergeRequest } from '../../domain/api/members';
import { summarizeHistory } from '../../domain/memberHistory';
import { hasOverlongNotes } from '../../domain/merge/memberDetails';
import { mergeMembers } from '../../domain/merge/mergeMembers';
import type { Instant } from '../../domain/records';
import { RecordDraft } from '../../domain/store/recordDraft';
import type { Author, WriteContext } from '../../domain/writes/context';
import { purgeMember } from '../../domain/writes/handlers/members';
import { requireRecord } from '../../domain/writes/refusal';
import type { Database } from '../db/database';
import { HttpError } from '../http/errors';
import type { StudioChange } from '../sync/changeStudio';
import {
  findKeptId,
  loadMemberRecords,
  reassignUnsentMail,
  redirectTombstones,
} from './memberRepository';

async function loadWriteContext(
  trx: Database,
  author: Author,
  memberIds: readonly string[],
  now: Instant,
): Promise<WriteContext> {
  const draft = new RecordDraft(await loadMemberRecords(trx, author.studioId, memberIds));
  return { draft, author, writeId: randomUUID(), at: now, now };
}

export async function previewDeletion(
  trx: Database,
  studioId: string,
  memberId: string,
): Promise<DeletionPreview> {
  const records = await loadMemberRecords(trx, studioId, [memberId]);
  requireRecord(records.get('members', memberId), 'member_deleted');
  return summarizeHistory(records, memberId);
}

/** Succeeds for a member who is already deleted, so that a request can be repeated. */
export async function executeDeletion(
  { trx, now, save }: StudioChange,
  author: Author,
  memberId: string,
  seenTotalReceived: number | undefined,
): Promise<void> {
  const context = await loadWriteContext(trx, author, [memberId], now);
  if (!context.draft.get('members', memberId)) return;
  const { revenue, duesCollected } = summarizeHistory(context.draft, memberId);
  if (seenTotalReceived !== undefined && seenTotalReceived !== revenue + duesCollected) {
    throw new HttpError(
      409,
      'payments_changed',
      "seenTotalReceived differs from the sum of the member's cash and card payments.",
    );
  }
  purgeMember(context, memberId);
  await save(context.draft.toChangeSet());
}

export async function previewMerge(
  trx: Database,
  author: Author,
  request: MergeRequest,
  now: Instant,
): Promise<MergePreview> {
  const context = await loadWriteContext(trx, author, [request.keptId, request.mergedId], now);
  return mergeMembers(context, request);
}

/** Succeeds for a pair that is already merged, so that a request can be repeated. */
export async function executeMerge(
  { trx, studio, now, save }: StudioChange,
  author: Author,
  request: MergeRequest,
): Promise<void> {
  const { keptId, mergedId } = request;
  if ((await findKeptId(trx, studio.id, mergedId)) === keptId) return;
  const context = await loadWriteContext(trx, author, [keptId, mergedId], now);
  if (hasOverlongNotes(mergeMembers(context, request).member)) {
    throw new HttpError(409, 'notes_too_long', 'The combined notes exceed the maximum length.');
  }
  await reassignUnsentMail(trx, studio.id, request);
  await save(context.draft.toChangeSet());
  await redirectTombstones(trx, studio.id, request);
}
