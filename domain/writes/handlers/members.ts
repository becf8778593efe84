import uniq from 'lodash/uniq';
import { buildNewMember } from '../../members';
import type { Member } from '../../records';
import { assertNotDeleted, requireMember, type WriteContext } from '../context';
import { RefusalError } from '../refusal';
import type { Payload } from '../write';

function saveMember(
  { draft, at }: WriteContext,
  member: Member,
  fields: Payload<'members.update'>,
): void {
  // Another phone may have deleted a template that this write assigns.
  const assignedTemplateIds = fields.assignedTemplateIds
    ? uniq(fields.assignedTemplateIds).filter((id) => draft.get('classTemplates', id))
    : member.assignedTemplateIds;
  draft.put('members', { ...member, ...fields, assignedTemplateIds, updatedAt: at });
}

export function setMember(context: WriteContext, id: string, fields: Payload<'members.set'>): void {
  const { draft, author, at } = context;
  assertNotDeleted(context, id, 'member_deleted');
  const existing = draft.get('members', id);
  if (existing && author.role !== 'owner') throw new RefusalError('forbidden');
  const member =
    existing ??
    buildNewMember({ id, studioId: author.studioId, firstName: fields.firstName, createdAt: at });
  saveMember(context, member, fields);
}

export function updateMember(
  context: WriteContext,
  id: string,
  fields: Payload<'members.update'>,
): void {
  saveMember(context, requireMember(context, id), fields);
}

/** Deletes the member and every record of theirs that is in `draft`. */
export function purgeMember({ draft }: WriteContext, memberId: string): void {
  for (const card of draft.listBy('cardsByMember', memberId)) {
    for (const event of draft.listBy('eventsByCard', card.id)) {
      draft.delete('stampEvents', event.id);
    }
  }
  for (const collection of [
    'attendances',
    'bookings',
    'payments',
    'stampCards',
    'reviews',
  ] as const) {
    for (const record of draft.list(collection)) {
      if (record.memberId === memberId) draft.delete(collection, record.id);
    }
  }
  draft.delete('members', memberId);
}

/** A queued deletion cannot confirm payments that its phone has not seen, so it removes none. */
export function deleteMember(context: WriteContext, id: string): void {
  const { draft } = context;
  if (!draft.get('members', id)) return;
  if (
    draft.listBy('paymentsByMember', id).length > 0 ||
    draft.listBy('cardsByMember', id).length > 0
  ) {
    throw new RefusalError('has_payments');
  }
  purgeMember(context, id);
}
