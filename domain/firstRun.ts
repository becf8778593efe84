import type { RecordReader } from './store/recordReader';

export const FIRST_RUN_STEPS = ['template', 'session', 'members'] as const;
export type FirstRunStep = (typeof FIRST_RUN_STEPS)[number];

/** Returns whether each step of setting up a studio is complete. */
export function getFirstRunProgress(records: RecordReader): Record<FirstRunStep, boolean> {
  const templates = records.list('classTemplates');
  return {
    template: templates.length > 0,
    // `scheduledUntil` covers sessions outside the cached window.
    session:
      records.list('sessions').length > 0 ||
      templates.some((template) => template.scheduledUntil !== null),
    members: records.list('members').length > 0,
  };
}
