import union from 'lodash/union';
import without from 'lodash/without';
import { DEFAULT_CLASS_COLOUR } from '../../schemas/classes';
import { assertNotDeleted, type WriteContext } from '../context';
import { requireRecord } from '../refusal';
import type { Payload } from '../write';

function updateAssignments(
  { draft, at }: WriteContext,
  memberIds: readonly string[],
  getTemplateIds: (currentIds: string[]) => string[],
): void {
  for (const member of memberIds.flatMap((id) => draft.get('members', id) ?? [])) {
    draft.put('members', {
      ...member,
      assignedTemplateIds: getTemplateIds(member.assignedTemplateIds),
      updatedAt: at,
    });
  }
}

export function updateClassTemplate(
  context: WriteContext,
  id: string,
  payload: Payload<'classTemplates.update'>,
): void {
  const { addRegularIds = [], removeRegularIds = [], ...fields } = payload;
  context.draft.put('classTemplates', {
    ...requireRecord(context.draft.get('classTemplates', id)),
    ...fields,
  });
  updateAssignments(context, addRegularIds, (templateIds) => union(templateIds, [id]));
  updateAssignments(context, removeRegularIds, (templateIds) => without(templateIds, id));
}

export function setClassTemplate(
  context: WriteContext,
  id: string,
  payload: Payload<'classTemplates.set'>,
): void {
  const { title, durationMin, capacity, price } = payload;
  assertNotDeleted(context, id);
  if (!context.draft.get('classTemplates', id)) {
    context.draft.put('classTemplates', {
      id,
      studioId: context.author.studioId,
      title,
      durationMin,
      capacity,
      price,
      colour: DEFAULT_CLASS_COLOUR,
      location: null,
      weekday: null,
      startTime: null,
      scheduledUntil: null,
    });
  }
  updateClassTemplate(context, id, payload);
}

export function deleteClassTemplate(context: WriteContext, id: string): void {
  const { draft } = context;
  if (!draft.get('classTemplates', id)) return;
  const regularIds = draft.listBy('membersByTemplate', id).map((member) => member.id);
  updateAssignments(context, regularIds, (templateIds) => without(templateIds, id));
  draft.delete('classTemplates', id);
}
