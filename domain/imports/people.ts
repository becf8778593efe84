import groupBy from 'lodash/groupBy';
import type { ImportProblem, ImportRow } from '../api/imports';
import { deriveId } from '../ids';
import { getFullName, getPhoneKey, type MemberIdentity } from '../members';
import type { Member } from '../records';
import type { RecordReader } from '../store/recordReader';
import { normalizeText } from '../text';

export type OpeningCollection = 'stampCards' | 'payments';

/** One person in the file. Rows after the first hold further cards or debts. */
export interface ImportedPerson {
  rows: [ImportRow, ...ImportRow[]];
  /** The existing member that this person is. */
  member?: Member;
}

function getNameKey(contact: MemberIdentity): string {
  return `name:${normalizeText(getFullName(contact))}`;
}

/** Each key includes the name, because relatives share an address or a phone. */
function getContactKeys(contact: MemberIdentity): string[] {
  const details = [contact.email, getPhoneKey(contact.phone) || contact.phone];
  return details.filter(Boolean).map((detail) => `${getNameKey(contact)}\n${detail}`);
}

function getIdentityKeys(row: ImportRow): string[] {
  if (row.reference) return [`${getNameKey(row)}\nid:${row.reference}`];
  return row.email || row.phone ? getContactKeys(row) : [getNameKey(row)];
}

/** The id of a person's first imported card or debt. It outlives a rename or a merge. */
export function getOpeningRecordId(collection: OpeningCollection, row: ImportRow): string {
  return deriveId(getIdentityKeys(row).join('\n'), `import/${collection}`);
}

function findImportedMember(records: RecordReader, row: ImportRow): Member | undefined {
  const getRecord = (collection: OpeningCollection) =>
    records.get(collection, getOpeningRecordId(collection, row));
  const record =
    (row.stampsLeft ? getRecord('stampCards') : undefined) ??
    (row.owed ? getRecord('payments') : undefined);
  return records.get('members', record?.memberId ?? null);
}

function groupRows(rows: readonly ImportRow[], problems: ImportProblem[]): ImportedPerson[] {
  const people: ImportedPerson[] = [];
  const peopleByKey = new Map<string, ImportedPerson>();
  const rowNumbersByContent = new Map<string, number>();
  for (const row of rows) {
    const { rowNumber, ...content } = row;
    const value = getFullName(row);
    const duplicatedRowNumber = rowNumbersByContent.get(JSON.stringify(content));
    const keys = getIdentityKeys(row);
    const earlier = keys.map((key) => peopleByKey.get(key)).find(Boolean);

    if (duplicatedRowNumber) {
      problems.push({
        rowNumber,
        code: 'duplicate_row',
        value,
        otherRowNumber: duplicatedRowNumber,
      });
    } else if (earlier && keys.includes(getNameKey(row))) {
      problems.push({
        rowNumber,
        code: 'repeated_name',
        value,
        otherRowNumber: earlier.rows[0].rowNumber,
      });
    } else {
      rowNumbersByContent.set(JSON.stringify(content), rowNumber);
      const person: ImportedPerson = earlier ?? { rows: [row] };
      if (earlier) earlier.rows.push(row);
      else people.push(person);
      for (const key of keys) peopleByKey.set(key, person);
    }
  }
  return people;
}

/** Applies to a namesake who shares no contact detail: a detail that both have must differ. */
function hasConflictingDetails(row: MemberIdentity, member: MemberIdentity): boolean {
  return Boolean((row.email && member.email) || (row.phone && member.phone));
}

/** Groups rows into people and pairs each person with at most one existing member. */
export function identifyPeople(
  records: RecordReader,
  rows: readonly ImportRow[],
): { people: ImportedPerson[]; problems: ImportProblem[] } {
  const problems: ImportProblem[] = [];
  const people = new Set(groupRows(rows, problems));
  const entriesByKey = groupBy(
    records
      .list('members')
      .flatMap((member) =>
        [getNameKey(member), ...getContactKeys(member)].map((key) => ({ key, member })),
      ),
    'key',
  );
  const listMembers = (key: string) => entriesByKey[key]?.map(({ member }) => member) ?? [];

  // Most specific first, so that a match by name cannot claim a member that another row identifies.
  const strategies: ((row: ImportRow) => Member[])[] = [
    (row) => [records.get('members', row.reference) ?? []].flat(),
    (row) =>
      getContactKeys(row)
        .map(listMembers)
        .find((members) => members.length > 0) ?? [],
    (row) => listMembers(getNameKey(row)).filter((member) => !hasConflictingDetails(row, member)),
  ];
  // After a merge, several people of an earlier import share one member.
  for (const person of people) person.member = findImportedMember(records, person.rows[0]);
  const pairedMembers = new Set([...people].map(({ member }) => member));
  for (const listCandidates of strategies) {
    for (const person of [...people].filter(({ member }) => !member)) {
      const [row] = person.rows;
      const [member, secondMember] = listCandidates(row).filter(
        (candidate) => !pairedMembers.has(candidate),
      );
      if (secondMember) {
        problems.push({
          rowNumber: row.rowNumber,
          code: 'ambiguous_member',
          value: getFullName(row),
        });
        people.delete(person);
      } else if (member) {
        person.member = member;
        pairedMembers.add(member);
      }
    }
  }
  return { people: [...people], problems };
}
