import { useAppSelector } from '../store/hooks';

/** True from a 401 until the next sign-in. `useIsOnline` is false during that time. */
export function useIsSignInExpired(): boolean {
  return useAppSelector((state) => state.auth.isExpired);
}
