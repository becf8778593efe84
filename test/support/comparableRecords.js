import keyBy from 'lodash/keyBy';
import { COLLECTIONS } from '../../domain/records';

/** Returns the records by collection and id. Resolved reviews are omitted, as in a snapshot. */
export function toComparableRecords(records) {
  const listRecords = (collection) =>
    records.list(collection).filter(({ status }) => collection !== 'reviews' || status === 'open');
  return Object.fromEntries(COLLECTIONS.map((name) => [name, keyBy(listRecords(name), 'id')]));
}
