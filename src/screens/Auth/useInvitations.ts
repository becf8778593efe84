import { useEffect } from 'react';
import type { InvitationsResponse, ReceivedInvitation } from '../../../domain/api/team';
import { serverApi } from '../../api/serverApi';
import { useIsForeground } from '../../hooks/useIsForeground';
import { refreshAccount } from '../../store/accountActions';
import { useAppDispatch } from '../../store/hooks';

const POLLING_INTERVAL_MS = 5000;

const { useListInvitationsQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    // The argument is only the cache key: it keeps one user's invitations from the next user.
    listInvitations: build.query<InvitationsResponse, { email: string }>({
      query: () => ({ method: 'GET', path: '/team/invitations' }),
    }),
  }),
});

/** Polls for invitations, and opens a studio that the user created or joined on another phone. */
export function useInvitations(email: string): ReceivedInvitation[] {
  const dispatch = useAppDispatch();
  const { data, fulfilledTimeStamp } = useListInvitationsQuery(
    { email },
    { pollingInterval: POLLING_INTERVAL_MS, skip: !useIsForeground() },
  );
  const hasStudio = data?.hasStudio;
  useEffect(() => {
    // A failure needs no message, because the next poll repeats the refresh.
    if (hasStudio) dispatch(refreshAccount()).catch(() => undefined);
  }, [dispatch, hasStudio, fulfilledTimeStamp]);
  return data?.invitations ?? [];
}
