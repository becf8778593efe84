import type { WriteContext } from '../context';
import { RefusalError, requireRecord } from '../refusal';
import type { Payload } from '../write';

export function updateStudio(
  { draft, serverState }: WriteContext,
  id: string,
  fields: Payload<'studios.update'>,
): void {
  const previous = requireRecord(draft.get('studios', id));
  const studio = { ...previous, ...fields };
  if (studio.currency !== previous.currency && draft.list('payments').length > 0) {
    throw new RefusalError('currency_fixed');
  }
  if (serverState?.takenSlugs.has(studio.slug)) throw new RefusalError('slug_taken');
  draft.put('studios', studio);
}
