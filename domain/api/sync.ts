import type { ChangeSet, Instant, RecordLists } from '../records';
import { addDays, toLocalDate, type DateRange } from '../time';
import type { RefusalCode } from '../writes/refusal';

export const MAX_BATCH_SIZE = 500;
const CACHE_WINDOW_DAYS = 14;

export interface PullResponse extends ChangeSet {
  cursor: string;
  more: boolean;
  snapshot: boolean;
  /** With a snapshot: the dates whose sessions and rosters it holds completely. */
  window?: DateRange;
}

export interface WriteResult {
  id: string;
  status: 200 | 403 | 409 | 422;
  code?: RefusalCode;
}

export interface PushResponse {
  results: WriteResult[];
}

/** Records outside the snapshot, which the phone adds to its cache on demand. */
export interface RecordsResponse {
  records: RecordLists;
}

export function getCacheWindow(now: Instant, timeZone: string): DateRange {
  const today = toLocalDate(now, timeZone);
  return { from: addDays(today, -CACHE_WINDOW_DAYS), to: addDays(today, CACHE_WINDOW_DAYS) };
}
