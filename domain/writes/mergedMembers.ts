import mapValues from 'lodash/mapValues';
import type { PendingWrite } from './write';

const MEMBER_ID_FIELDS = ['memberId', 'addRegularIds', 'removeRegularIds', 'bookMemberIds'];

/** Rewrites references to merged members. `keptIds` maps a merged member's id to the kept one's. */
export function redirectMergedMembers(
  write: PendingWrite,
  keptIds: ReadonlyMap<string, string>,
): PendingWrite {
  // Creating or deleting the merged record must not overwrite or delete the kept one.
  if (write.collection === 'members' && write.op !== 'update') return write;
  const redirectValue = (value: unknown): unknown => {
    if (Array.isArray(value)) return value.map(redirectValue);
    return typeof value === 'string' ? (keptIds.get(value) ?? value) : value;
  };
  return {
    ...write,
    docId: write.docId.split(':').map(redirectValue).join(':'),
    payload: mapValues(write.payload, (value, field) =>
      MEMBER_ID_FIELDS.includes(field) ? redirectValue(value) : value,
    ),
  };
}
