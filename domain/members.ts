import sortBy from 'lodash/sortBy';
import type { Member } from './records';
import { createTextMatcher, normalizeText } from './text';

export type MemberName = Pick<Member, 'firstName' | 'lastName'>;

export function getFullName({ firstName, lastName }: MemberName): string {
  return lastName ? `${firstName} ${lastName}` : firstName;
}

export function splitFullName(fullName: string): MemberName {
  const [firstName = '', ...otherNames] = fullName.trim().split(/\s+/);
  return { firstName, lastName: otherNames.join(' ') || null };
}

// Records are immutable, so a member is normalized once and not on every keystroke.
const searchTextCache = new WeakMap<Member, string>();

/** The text starts with the name, so it also serves as the sort key. */
function getSearchText(member: Member): string {
  let searchText = searchTextCache.get(member);
  if (searchText === undefined) {
    const phoneDigits = member.phone?.replace(/\D/g, '');
    searchText = [normalizeText(getFullName(member)), member.email, member.phone, phoneDigits].join(
      '\n',
    );
    searchTextCache.set(member, searchText);
  }
  return searchText;
}

export function sortMembersByName(members: readonly Member[]): Member[] {
  return sortBy(members, [getSearchText, 'id']);
}

/** Filters by name, e-mail address or phone number, ignoring case and accents. Keeps the order. */
export function searchMembers(members: readonly Member[], query: string): Member[] {
  const isMatch = createTextMatcher(query);
  return members.filter((member) => isMatch(getSearchText(member)));
}
