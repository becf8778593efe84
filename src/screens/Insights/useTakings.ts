import { useCallback } from 'react';
import { getTakings, type Takings } from '../../../domain/insights/takings';
import type { LocalDate } from '../../../domain/records';
import type { RecordReader } from '../../../domain/store/recordReader';
import { useStudio } from '../../hooks/useStudio';
import { useAppSelector, useRecords } from '../../store/hooks';
import { useLoadedRecords, type LoadedRecords } from '../../sync/useLoadedRecords';

/** `takings` is complete only once `load` is ready. It includes this phone's unsent writes. */
export function useTakings(date: LocalDate): { takings: Takings; load: LoadedRecords } {
  const { timeZone } = useStudio();
  // Dates after the window count as cached too: their payments arrived by pull or are queued here.
  const isCached = useAppSelector(
    ({ data }) => data.position !== null && date >= data.position.window.from,
  );
  const load = useLoadedRecords(isCached ? null : `/insights/payments?date=${date}`);
  const takings = useRecords(
    useCallback((records: RecordReader) => getTakings(records, date, timeZone), [date, timeZone]),
  );
  return { takings, load };
}
