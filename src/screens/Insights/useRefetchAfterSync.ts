import { useRefetchOnChange, type RefetchableQuery } from '../../api/useRefetchOnChange';
import { useAppSelector } from '../../store/hooks';

/** Repeats `query` when a sync changes any record. */
export function useRefetchAfterSync(query: RefetchableQuery): void {
  const position = useAppSelector((state) => state.data.position);
  useRefetchOnChange(query, position);
}
