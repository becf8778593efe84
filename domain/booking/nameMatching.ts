import sortBy from 'lodash/sortBy';
import { getFullName, splitFullName } from '../members';
import type { Member } from '../records';
import { normalizeText } from '../text';

export function isSameName(first: string, second: string): boolean {
  return normalizeText(first) === normalizeText(second);
}

/** "Elif" is compatible with "Elif Kaya"; "Elif Demir" and "Ada Kaya" are not. */
export function isCompatibleName(first: string, second: string): boolean {
  return (
    isSameName(first, second) ||
    isSameName(first, splitFullName(second).firstName) ||
    isSameName(second, splitFullName(first).firstName)
  );
}

/** Finds a member with exactly this name, or else the only one with a compatible name. */
export function findMemberByName(members: readonly Member[], name: string): Member | undefined {
  const exactMatch = sortBy(members, ['archived', 'createdAt', 'id']).find((member) =>
    isSameName(getFullName(member), name),
  );
  if (exactMatch) return exactMatch;
  const partialMatches = members.filter((member) => isCompatibleName(getFullName(member), name));
  return partialMatches.length === 1 ? partialMatches[0] : undefined;
}
