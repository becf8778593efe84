import { skipToken } from '@reduxjs/toolkit/query/react';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useGetSlugAvailabilityQuery } from './bookingApi';

const DEBOUNCE_MS = 300;

type SlugStatus = 'unknown' | 'checking' | 'available' | 'taken';

/** Checks the availability of `slug` once typing pauses. A null `slug` is not checked. */
export function useSlugStatus(slug: string | null): SlugStatus {
  const debouncedSlug = useDebouncedValue(slug, DEBOUNCE_MS);
  const { currentData, isError } = useGetSlugAvailabilityQuery(
    slug !== null && slug === debouncedSlug ? slug : skipToken,
  );

  if (slug === null || isError) return 'unknown';
  if (!currentData) return 'checking';
  return currentData.isAvailable ? 'available' : 'taken';
}
