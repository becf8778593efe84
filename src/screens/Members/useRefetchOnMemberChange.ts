import { shallowEqual } from 'react-redux';
import { useRefetchOnChange, type RefetchableQuery } from '../../api/useRefetchOnChange';
import { useAppSelector } from '../../store/hooks';

/** Repeats `query` when a sync changes a record of one of the members. */
export function useRefetchOnMemberChange(query: RefetchableQuery, ...memberIds: string[]): void {
  const syncedRecords = useAppSelector(
    ({ data: { confirmed } }) =>
      memberIds.flatMap((id) => [
        confirmed.get('members', id),
        confirmed.listBy('paymentsByMember', id),
        confirmed.listBy('attendancesByMember', id),
        confirmed.listBy('cardsByMember', id),
      ]),
    shallowEqual,
  );
  useRefetchOnChange(query, syncedRecords);
}
