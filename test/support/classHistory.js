import * as writes from '../../dev/writeBuilders';
import { addMilliseconds, DAY_MS } from '../../domain/time';

export function getDaysAgo(dayCount) {
  return addMilliseconds(new Date().toISOString(), -dayCount * DAY_MS);
}

/** Returns the writes of a session `daysAgo` days in the past and of the member's check-in to it. */
export function buildPastClass(memberId, { daysAgo, method, amount = 800, title = 'Vinyasa 60' }) {
  const at = getDaysAgo(daysAgo);
  const session = writes.buildSession(at, { title });
  return [session, { ...writes.buildPaidCheckIn(session.docId, memberId, method, amount), at }];
}
