import { assertNotDeleted, type WriteContext } from '../context';
import { requireRecord } from '../refusal';
import type { Payload } from '../write';

export function setStampCardTemplate(
  context: WriteContext,
  id: string,
  fields: Payload<'stampCardTemplates.set'>,
): void {
  const { draft, author } = context;
  assertNotDeleted(context, id);
  const existing = draft.get('stampCardTemplates', id);
  draft.put('stampCardTemplates', {
    id,
    studioId: author.studioId,
    validDays: null,
    soldCount: 0,
    ...existing,
    ...fields,
  });
}

export function updateStampCardTemplate(
  { draft }: WriteContext,
  id: string,
  fields: Payload<'stampCardTemplates.update'>,
): void {
  draft.put('stampCardTemplates', {
    ...requireRecord(draft.get('stampCardTemplates', id)),
    ...fields,
  });
}

export function deleteStampCardTemplate({ draft }: WriteContext, id: string): void {
  if (draft.get('stampCardTemplates', id)) draft.delete('stampCardTemplates', id);
}

export function adjustSoldCount(
  { draft }: WriteContext,
  templateId: string | null,
  delta: number,
): void {
  const template = draft.get('stampCardTemplates', templateId);
  if (template) {
    draft.put('stampCardTemplates', { ...template, soldCount: template.soldCount + delta });
  }
}
