import type { Generated, JSONColumnType } from 'kysely';
import type { WriteResult } from '../../domain/api/sync';
import type { Collection, Instant, RecordTypes } from '../../domain/records';
import type { RefusalCode } from '../../domain/writes/refusal';
import type { BookingMail } from '../booking/mail/bookingMail';

/** Each collection is a table of its records, marked with the revision of their last change. */
type RecordTables = { [C in Collection]: RecordTypes[C] & { revision: number } };

export interface Tables extends RecordTables {
  users: { id: Generated<string>; email: string; createdAt: Instant };
  signInCodes: {
    email: string;
    codeHash: string | null;
    expiresAt: Instant | null;
    attemptCount: Generated<number>;
    sendCount: number;
    windowStartedAt: Instant;
  };
  authTokens: { tokenHash: string; userId: string; lastUsedAt: Instant };
  cancelTokens: { tokenHash: string; studioId: string; bookingId: string };
  mailOutbox: {
    id: Generated<number>;
    studioId: string;
    memberId: string;
    content: JSONColumnType<BookingMail>;
    attemptCount: Generated<number>;
    nextAttemptAt: Instant;
    expiresAt: Instant;
  };
  revisions: {
    studioId: string;
    revision: number;
    tag: Generated<string>;
    changeCount: number;
    createdAt: Instant;
  };
  invitationMails: {
    id: Generated<number>;
    senderId: string;
    recipientHash: string;
    sentAt: Instant;
  };
  studioDeletions: { studioId: string };
  tombstones: {
    studioId: string;
    collection: Collection;
    id: string;
    revision: number;
    mergedInto: string | null;
  };
  appliedWrites: {
    studioId: string;
    id: string;
    status: WriteResult['status'];
    code: RefusalCode | null;
  };
}
