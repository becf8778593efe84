import type { ClientImpact } from '../api/schedule';
import { listNotices } from '../booking/notices';
import { isMoneyMethod } from '../money';
import type { ChangeSet, Instant } from '../records';
import { RecordDraft } from '../store/recordDraft';
import type { RecordStore } from '../store/recordStore';
import type { WriteRequest } from '../writes/write';

/** Returns what the writes change in the session records themselves. */
function predictSessionChanges(records: RecordStore, requests: readonly WriteRequest[]): ChangeSet {
  const draft = new RecordDraft(records);
  for (const { type, docId, payload } of requests) {
    const session = records.get('sessions', docId);
    if (session && type === 'sessions.update') draft.put('sessions', { ...session, ...payload });
    if (session && type === 'sessions.delete') draft.delete('sessions', docId);
  }
  return draft.toChangeSet();
}

export function getClientImpact(
  records: RecordStore,
  sessionRequests: readonly WriteRequest[],
  now: Instant,
): ClientImpact {
  const notices = listNotices(records, predictSessionChanges(records, sessionRequests), now);
  const payments = sessionRequests
    .flatMap((request) => records.listBy('paymentsBySession', request.docId))
    .filter(({ method }) => isMoneyMethod(method))
    .map(({ id, amount }) => ({ id, amount }));
  return { notifiedCount: new Set(notices.map(({ booking }) => booking.memberId)).size, payments };
}
