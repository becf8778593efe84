import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useAppSelector } from '../../store/hooks';

interface Query {
  isFetching: boolean;
  refetch: () => unknown;
}

/** Repeats a query once a sync has changed the records and its screen is visible. */
export function useRefetchAfterSync({ isFetching, refetch }: Query): void {
  const isFocused = useIsFocused();
  const position = useAppSelector((state) => state.data.position);
  const fetchedPositionRef = useRef(position);

  useEffect(() => {
    // A refetch during a request is ignored, and that request may have read the older records.
    if (!isFocused || isFetching || fetchedPositionRef.current === position) return;
    fetchedPositionRef.current = position;
    refetch();
  }, [isFocused, isFetching, position, refetch]);
}
