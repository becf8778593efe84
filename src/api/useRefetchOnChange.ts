import { useEffect, useRef } from 'react';

export interface RefetchableQuery {
  isFetching: boolean;
  refetch: () => unknown;
}

/** Repeats `query` whenever `dependency` changes identity. */
export function useRefetchOnChange(
  { isFetching, refetch }: RefetchableQuery,
  dependency: unknown,
): void {
  const fetchedDependencyRef = useRef(dependency);
  useEffect(() => {
    // RTK Query ignores `refetch` during a request, so a change waits for that request to end.
    if (isFetching || fetchedDependencyRef.current === dependency) return;
    fetchedDependencyRef.current = dependency;
    refetch();
  }, [dependency, isFetching, refetch]);
}
