import { useMemo } from 'react';
import type { ClassTemplate } from '../../../domain/records';
import { sortTemplates } from '../../../domain/schedule/templateSchedule';
import { useRecords } from '../../store/hooks';

/** Returns the studio's class templates in timetable order. */
export function useClassTemplates(): ClassTemplate[] {
  const templates = useRecords((records) => records.list('classTemplates'));
  return useMemo(() => sortTemplates(templates), [templates]);
}
