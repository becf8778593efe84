import { useRoute, type RouteProp } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { LocalDate } from '../../../domain/records';
import type { TabRoutes } from '../routes';

/** Holds the Diary's date. It follows the route's `date`, and returns to `today` each midnight. */
export function useSelectedDate(today: LocalDate): [LocalDate, (date: LocalDate) => void] {
  const { params } = useRoute<RouteProp<TabRoutes, 'Diary'>>();
  const [selection, setSelection] = useState({ date: today, selectedOn: today });
  const selectDate = useCallback(
    (date: LocalDate) => setSelection({ date, selectedOn: today }),
    [today],
  );

  const [appliedParams, setAppliedParams] = useState<typeof params>();
  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params?.date) selectDate(params.date);
  }

  return [selection.selectedOn === today ? selection.date : today, selectDate];
}
