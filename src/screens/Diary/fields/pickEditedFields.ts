import pickBy from 'lodash/pickBy';

/** Returns the primitive fields that differ, so that a save overwrites no other phone's edit. */
export function pickEditedFields<Values extends object>(
  initial: Values,
  edited: Values,
): Partial<Values> {
  return pickBy<Values>(edited, (value, name) => value !== initial[name as keyof Values]);
}
