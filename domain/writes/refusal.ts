export const REFUSAL_STATUSES = {
  invalid: 422,
  forbidden: 403,
  session_closed: 403,
  not_found: 409,
  member_deleted: 409,
  session_deleted: 409,
  session_cancelled: 409,
  has_attendance: 409,
  has_payments: 409,
  currency_fixed: 409,
  slug_taken: 409,
  card_used: 409,
  card_voided: 409,
  not_enough_stamps: 409,
  already_exists: 409,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUSES;

/** Thrown by a write handler to discard all changes of the write. */
export class RefusalError extends Error {
  constructor(readonly code: RefusalCode) {
    super(`Write refused with code "${code}"`);
  }
}

export function requireRecord<R>(record: R | undefined, code: RefusalCode = 'not_found'): R {
  if (record === undefined) throw new RefusalError(code);
  return record;
}
