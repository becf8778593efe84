import sumBy from 'lodash/sumBy';
import { COLLECTIONS, type ChangeSet } from '../records';

export function countChanges({ changes, deleted }: ChangeSet): number {
  return sumBy(COLLECTIONS, (name) => (changes[name]?.length ?? 0) + (deleted[name]?.length ?? 0));
}
