import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import type { Member } from './records';
import { createTextMatcher, extractDigits, normalizeText } from './text';

export type MemberName = Pick<Member, 'firstName' | 'lastName'>;
export type MemberIdentity = MemberName & Pick<Member, 'email' | 'phone'>;

export interface LikelyDuplicate {
  member: Member;
  matchedField: 'name' | 'email' | 'phone';
}

interface MemberKeys {
  name: string;
  firstName: string;
  email: string;
  phone: string;
  searchText: string;
}

/** Comparing this many trailing digits makes "+44 7700 900123" equal to "07700 900123". */
const SIGNIFICANT_PHONE_DIGITS = 9;
const PHONE_QUERY = /^[\s(+]*\d[\d\s().-]*$/;

export function buildNewMember(
  fields: Pick<Member, 'id' | 'studioId' | 'firstName' | 'createdAt'> & Partial<MemberIdentity>,
): Member {
  return {
    lastName: null,
    email: null,
    phone: null,
    notes: '',
    assignedTemplateIds: [],
    archived: false,
    dueBalance: 0,
    lastMethod: null,
    updatedAt: fields.createdAt,
    ...fields,
  };
}

export function getFullName({ firstName, lastName }: MemberName): string {
  return lastName ? `${firstName} ${lastName}` : firstName;
}

export function splitFullName(fullName: string): MemberName {
  const [firstName = '', ...otherNames] = fullName.trim().split(/\s+/);
  return { firstName, lastName: otherNames.join(' ') || null };
}

/** Returns the same key for different notations of one phone number. */
export function getPhoneKey(phone: string | null): string {
  return extractDigits(phone ?? '').slice(-SIGNIFICANT_PHONE_DIGITS);
}

/** Returns the first number in the free text `phone`, in the form that a tel: URL takes. */
export function getDialString(phone: string): string {
  const number = /\+?\d[\d\s().-]*/.exec(phone)?.[0] ?? '';
  return number.replace('(0)', '').replace(/[^\d+]/g, '');
}

// Records are immutable, so a member is normalized once and not on every keystroke.
const keyCache = new WeakMap<MemberIdentity, MemberKeys>();

function getKeys(member: MemberIdentity): MemberKeys {
  let keys = keyCache.get(member);
  if (keys === undefined) {
    const name = normalizeText(getFullName(member));
    const email = normalizeText(member.email ?? '');
    keys = {
      name,
      firstName: normalizeText(member.firstName),
      email,
      phone: getPhoneKey(member.phone),
      searchText: [name, email, extractDigits(member.phone ?? '')].join('\n'),
    };
    keyCache.set(member, keys);
  }
  return keys;
}

export function sortMembersByName(members: readonly Member[]): Member[] {
  return sortBy(members, [(member) => getKeys(member).name, 'id']);
}

/**
 * Filters by name, e-mail address or phone number, ignoring case and accents. Members with a name
 * that starts with `query` come first; the order is otherwise kept.
 */
export function searchMembers(members: readonly Member[], query: string): Member[] {
  const text = PHONE_QUERY.test(query) ? extractDigits(query) : normalizeText(query);
  const isMatch = createTextMatcher(text);
  const matches = members.filter((member) => isMatch(getKeys(member).searchText));
  return partition(matches, (member) => {
    const { name } = getKeys(member);
    return name.startsWith(text) || name.includes(` ${text}`);
  }).flat();
}

/** A `member` without a last name, such as a quick walk-in, matches by first name alone. */
function findMatchedField(
  identity: MemberIdentity,
  member: MemberIdentity,
): LikelyDuplicate['matchedField'] | undefined {
  const keys = getKeys(identity);
  const memberKeys = getKeys(member);
  if (keys.firstName === memberKeys.name) return 'name';
  return (['name', 'email', 'phone'] as const).find(
    (field) => keys[field] !== '' && keys[field] === memberKeys[field],
  );
}

/** Prefers a match by name, because relatives often share an address or a phone number. */
export function findLikelyDuplicate(
  members: readonly Member[],
  identity: MemberIdentity,
): LikelyDuplicate | undefined {
  const duplicates = members.flatMap((member) => {
    const matchedField = findMatchedField(identity, member);
    return matchedField ? [{ member, matchedField }] : [];
  });
  return duplicates.find(({ matchedField }) => matchedField === 'name') ?? duplicates[0];
}

export function areLikelyDuplicates(first: Member, second: Member): boolean {
  return (findMatchedField(first, second) ?? findMatchedField(second, first)) !== undefined;
}

/** Lists everyone except `member`: likely duplicates first, then by name. */
export function listMergeCandidates(members: readonly Member[], member: Member): Member[] {
  const others = sortMembersByName(members.filter(({ id }) => id !== member.id));
  return partition(others, (other) => areLikelyDuplicates(member, other)).flat();
}
