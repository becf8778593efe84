import { createSelector } from '@reduxjs/toolkit';
import type { Studio } from '../../domain/records';
import type { Author } from '../../domain/writes/context';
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

/** Counts refused writes and open reviews. */
export const selectAttentionCount = createSelector(
  [(state: RootState) => state.data.queue, (state: RootState) => state.data.view.list('reviews')],
  (queue, reviews) =>
    queue.filter((entry) => !isPending(entry)).length +
    reviews.filter((review) => review.status === 'open').length,
);
