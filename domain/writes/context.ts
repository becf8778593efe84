import type { Instant, Member, Role, Session, Subject } from '../records';
import type { RecordDraft } from '../store/recordDraft';
import { RefusalError, requireRecord, type RefusalCode } from './refusal';

export interface Author {
  userId: string;
  studioId: string;
  role: Role;
}

/** State that only the server has. A phone predicts a write's result without it. */
export interface ServerState {
  deletedIds: ReadonlySet<string>;
  /** Slugs that belong to other studios. */
  takenSlugs: ReadonlySet<string>;
}

export interface WriteContext {
  draft: RecordDraft;
  author: Author;
  /** The ids of the records that the write creates derive from this id. */
  writeId: string;
  /** When the user acted. */
  at: Instant;
  /** When the write is applied. */
  now: Instant;
  serverState?: ServerState;
}

export const NO_SUBJECT: Subject = { title: null, sessionId: null, sessionStartsAt: null };

export function getSessionSubject(session: Session): Subject {
  return { title: session.title, sessionId: session.id, sessionStartsAt: session.startsAt };
}

export function pickSubject({ title, sessionId, sessionStartsAt }: Subject): Subject {
  return { title, sessionId, sessionStartsAt };
}

export function requireMember({ draft }: WriteContext, memberId: string | null): Member {
  return requireRecord(draft.get('members', memberId), 'member_deleted');
}

export function requireSession({ draft }: WriteContext, sessionId: string | null): Session {
  return requireRecord(draft.get('sessions', sessionId), 'session_deleted');
}

export function assertNotDeleted(
  { serverState }: WriteContext,
  id: string,
  code: RefusalCode = 'not_found',
): void {
  if (serverState?.deletedIds.has(id)) throw new RefusalError(code);
}
