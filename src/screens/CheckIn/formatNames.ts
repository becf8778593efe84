import type { TFunction } from 'i18next';
import { getFullName } from '../../../domain/members';
import type { Member } from '../../../domain/records';

const MAX_NAME_COUNT = 12;

/** "Aisha Rahman, Ben Okafor", ending in "and 3 more" beyond MAX_NAME_COUNT. */
export function formatNames(members: readonly Member[], t: TFunction): string {
  const names = members.slice(0, MAX_NAME_COUNT).map(getFullName).join(', ');
  const omittedCount = members.length - MAX_NAME_COUNT;
  return omittedCount > 0 ? t('checkIn.namesAndMore', { names, count: omittedCount }) : names;
}
