import sumBy from 'lodash/sumBy';
import { isRunningOut } from './cards/status';
import { searchMembers, sortMembersByName } from './members';
import type { Instant, Member, Money } from './records';
import type { RecordReader } from './store/recordReader';

export const MEMBER_FILTERS = ['active', 'owing', 'lowOnStamps', 'archived'] as const;
export type MemberFilter = (typeof MEMBER_FILTERS)[number];

/** The members of each filter, sorted by name. */
type MemberDirectory = Record<MemberFilter, Member[]>;

export function buildDirectory(records: RecordReader, now: Instant): MemberDirectory {
  const members = sortMembersByName(records.list('members'));
  const active = members.filter((member) => !member.archived);
  return {
    active,
    // Archiving keeps a member's dues, so archived members are listed here too.
    owing: members.filter((member) => member.dueBalance > 0),
    lowOnStamps: active.filter(({ id }) => isRunningOut(records, id, now)),
    archived: members.filter((member) => member.archived),
  };
}

/** A search of the active members lists archived matches last, so that nobody is added twice. */
export function searchDirectory(
  directory: MemberDirectory,
  filter: MemberFilter,
  query: string,
): Member[] {
  if (query.trim() === '') return directory[filter];
  const matches = searchMembers(directory[filter], query);
  return filter === 'active' ? matches.concat(searchMembers(directory.archived, query)) : matches;
}

/** One member's credit does not reduce what the others owe. */
export function getTotalOwed(members: readonly Member[]): Money {
  return sumBy(members, (member) => Math.max(0, member.dueBalance));
}
