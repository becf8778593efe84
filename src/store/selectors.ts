import { createSelector } from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy';
import { shallowEqual } from 'react-redux';
import type { Review, Studio } from '../../domain/records';
import type { Author } from '../../domain/writes/context';
import { getFirstAttemptId } from '../../domain/writes/refusedPayment';
import { getRecordKey, isPending } from '../sync/queueEntry';
import type { Credentials } from './authSlice';
import type { RootState } from './types';

export function toAuthor(credentials: Credentials | null): Author | null {
  if (!credentials?.account.membership) return null;
  return { userId: credentials.account.userId, ...credentials.account.membership };
}

export const selectAuthor = createSelector(
  [(state: RootState) => state.auth.credentials],
  toAuthor,
);

export function selectIsOwner(state: RootState): boolean {
  return selectAuthor(state)?.role === 'owner';
}

export function selectStudio(state: RootState): Studio | undefined {
  return state.data.view.list('studios')[0];
}

/** Whether an action that needs the server can be tried. */
export function selectIsOnline(state: RootState): boolean {
  return state.connection.isReachable && !state.auth.isExpired;
}

/** Counts the records that have unsent writes. */
export const selectPendingCount = createSelector(
  [(state: RootState) => state.data.queue],
  (queue) => new Set(queue.filter(isPending).map(getRecordKey)).size,
);

const SHALLOW_RESULT = { memoizeOptions: { resultEqualityCheck: shallowEqual } };

export const selectRefusedEntries = createSelector(
  [(state: RootState) => state.data.queue],
  (queue) => queue.filter((entry) => !isPending(entry)),
  SHALLOW_RESULT,
);

/** Newest first. Omits the review of a payment that this phone lists as its own refused write. */
export const selectOpenReviews = createSelector(
  [(state: RootState) => state.data.queue, (state: RootState) => state.data.view.list('reviews')],
  (queue, reviews) => {
    const isQueued = ({ kind, payment }: Review) =>
      kind === 'paymentRefused' &&
      queue.some(({ write }) => getFirstAttemptId(write) === payment?.id);
    const openReviews = reviews.filter((review) => review.status === 'open' && !isQueued(review));
    return orderBy(openReviews, ['createdAt', 'id'], 'desc');
  },
  SHALLOW_RESULT,
);

export function selectAttentionCount(state: RootState): number {
  return selectRefusedEntries(state).length + selectOpenReviews(state).length;
}

export type SyncStatus =
  'unsaved' | 'expired' | 'offline' | 'weak' | 'failing' | 'slow' | 'attention';

/** Returns the most urgent condition that the user should know of, or null if there is none. */
export function selectSyncStatus(state: RootState): SyncStatus | null {
  const { hasUnsavedWrites, hasNetwork, isReachable, isSlow, failureCode } = state.connection;
  if (hasUnsavedWrites) return 'unsaved';
  if (state.auth.isExpired) return 'expired';
  if (!isReachable) return hasNetwork && failureCode === 'timeout' ? 'weak' : 'offline';
  if (failureCode !== null) return 'failing';
  if (isSlow) return 'slow';
  return selectAttentionCount(state) > 0 ? 'attention' : null;
}
