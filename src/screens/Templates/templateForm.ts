import minBy from 'lodash/minBy';
import type { z } from 'zod';
import { pickClassDetails } from '../../../domain/schedule/templateSchedule';
import {
  CLASS_COLOURS,
  classTemplateFieldsSchema,
  DEFAULT_CLASS_COLOUR,
} from '../../../domain/schemas/classes';
import { idListSchema } from '../../../domain/schemas/fields';
import { listRegulars } from '../../../domain/sessions';
import type { RecordReader } from '../../../domain/store/recordReader';
import { DEFAULT_CLASS_DETAILS } from '../Diary/fields/ClassDetailsFields';
import type { TemplatesRoutes } from './routes';

export const templateFormSchema = classTemplateFieldsSchema.extend({ regularIds: idListSchema });

export type TemplateFormValues = z.output<typeof templateFormSchema>;

function findLeastUsedColour(records: RecordReader): string {
  const templates = records.list('classTemplates');
  const countUses = (value: string) => templates.filter(({ colour }) => colour === value).length;
  return minBy(CLASS_COLOURS, ({ value }) => countUses(value))?.value ?? DEFAULT_CLASS_COLOUR;
}

export function getInitialValues(
  records: RecordReader,
  { templateId, copyFromId }: TemplatesRoutes['ClassTemplateEditor'],
): TemplateFormValues {
  const source = records.get('classTemplates', templateId ?? copyFromId ?? null);
  if (!source) {
    const colour = findLeastUsedColour(records);
    return { ...DEFAULT_CLASS_DETAILS, colour, weekday: null, startTime: null, regularIds: [] };
  }
  const { weekday, startTime } = source;
  const details = { ...pickClassDetails(source), startTime };
  // A copy is the same class on another day, which has its own regulars.
  if (copyFromId)
    return { ...details, weekday: weekday === null ? null : (weekday + 1) % 7, regularIds: [] };
  return { ...details, weekday, regularIds: listRegulars(records, source.id).map(({ id }) => id) };
}
