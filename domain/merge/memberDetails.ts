import compact from 'lodash/compact';
import union from 'lodash/union';
import uniq from 'lodash/uniq';
import { getPhoneKey } from '../members';
import type { Member } from '../records';
import { MAX_NOTES_LENGTH } from '../schemas/member';

/** Lists the contact details of `merged` whose field in `kept` holds a different value. */
function listSecondContacts(kept: Member, merged: Member): string[] {
  return compact([
    kept.email !== null && kept.email !== merged.email && merged.email,
    kept.phone !== null && getPhoneKey(kept.phone) !== getPhoneKey(merged.phone) && merged.phone,
  ]);
}

/** `merged` fills the empty fields of `kept`. A second address or number moves to the notes. */
export function combineMemberDetails(kept: Member, merged: Member): Member {
  const paragraphs = [kept.notes, merged.notes, listSecondContacts(kept, merged).join('\n')];
  return {
    ...kept,
    lastName: kept.lastName ?? merged.lastName,
    email: kept.email ?? merged.email,
    phone: kept.phone ?? merged.phone,
    notes: uniq(compact(paragraphs)).join('\n\n'),
    assignedTemplateIds: union(kept.assignedTemplateIds, merged.assignedTemplateIds),
    archived: kept.archived && merged.archived,
    dueBalance: kept.dueBalance + merged.dueBalance,
    lastMethod: kept.lastMethod ?? merged.lastMethod,
    createdAt: merged.createdAt < kept.createdAt ? merged.createdAt : kept.createdAt,
  };
}

/** Combined notes are never truncated, so a merge whose notes are too long is refused. */
export function hasOverlongNotes(member: Member): boolean {
  return member.notes.length > MAX_NOTES_LENGTH;
}
