import { useEffect, useRef } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../store/hooks';

interface Query {
  isFetching: boolean;
  refetch: () => unknown;
}

/** Repeats `query` when a sync changes a record of one of the members. */
export function useRefetchOnSync({ isFetching, refetch }: Query, ...memberIds: string[]): void {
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
  const fetchedRecordsRef = useRef(syncedRecords);

  useEffect(() => {
    // RTK Query ignores `refetch` during a request, so a change waits for that request to end.
    if (isFetching || fetchedRecordsRef.current === syncedRecords) return;
    fetchedRecordsRef.current = syncedRecords;
    refetch();
  }, [isFetching, refetch, syncedRecords]);
}
