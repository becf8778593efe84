import { useIsFocused } from '@react-navigation/native';
import type { RecordReader } from '../../../../domain/store/recordReader';
import { useAppSelector } from '../../../store/hooks';

/** Ignores changes while the screen is hidden, so that a check-in does not re-sort every member. */
export function useFocusedRecords(): RecordReader {
  const isFocused = useIsFocused();
  return useAppSelector(
    (state) => state.data.view,
    (previous, next) => !isFocused || previous === next,
  );
}
