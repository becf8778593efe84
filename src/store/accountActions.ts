import isEqual from 'lodash/isEqual';
import { z } from 'zod';
import type { Account, SignInResponse } from '../../domain/api/account';
import type { StudioDetails } from '../../domain/schemas/studio';
import { ApiError, type ApiRequest } from '../api/apiClient';
import { sendRequest } from '../api/sendRequest';
import { parseStoredJson } from '../device/storage';
import { activateCredentials, saveCredentials } from '../sync/credentials';
import { syncNow } from '../sync/syncNow';
import { selectPendingCount } from './selectors';
import type { AppThunk } from './types';

const credentialsSchema = z.object({
  token: z.string(),
  account: z.object({
    userId: z.string(),
    email: z.string(),
    membership: z.object({ studioId: z.string(), role: z.enum(['owner', 'assistant']) }).nullable(),
  }),
  hasAccessEnded: z.boolean().optional(),
});

/** Opens the stored account, cache and queue without using the network. */
export function restoreAccount(): AppThunk {
  return async (dispatch, _getState, { tokenStore }) => {
    await dispatch(
      activateCredentials(parseStoredJson(credentialsSchema, await tokenStore.read())),
    );
  };
}

export function requestSignInCode(email: string): AppThunk {
  return sendRequest({ method: 'POST', path: '/auth/email/start', body: { email } });
}

export function signIn(email: string, code: string): AppThunk {
  return async (dispatch) => {
    const request = { method: 'POST', path: '/auth/email/verify', body: { email, code } } as const;
    await dispatch(saveCredentials(await dispatch(sendRequest<SignInResponse>(request))));
  };
}

export function refreshAccount(): AppThunk {
  return async (dispatch, getState) => {
    const token = getState().auth.credentials?.token;
    const account = await dispatch(sendRequest<Account>({ method: 'GET', path: '/me' }));
    const { credentials } = getState().auth;
    if (token && token === credentials?.token && !isEqual(credentials, { token, account }))
      await dispatch(saveCredentials({ token, account }));
  };
}

/** `appliedCode` is the error that a retry gets if only the first attempt's response was lost. */
function sendIdempotently(request: ApiRequest, appliedCode: string): AppThunk {
  return async (dispatch) => {
    try {
      await dispatch(sendRequest(request));
    } catch (error) {
      if (!(error instanceof ApiError && error.code === appliedCode)) throw error;
    }
  };
}

function startMembership(request: ApiRequest): AppThunk {
  return async (dispatch) => {
    await dispatch(sendIdempotently(request, 'has_studio'));
    await dispatch(refreshAccount());
  };
}

export function createStudio(details: StudioDetails): AppThunk {
  return startMembership({ method: 'POST', path: '/studios', body: details });
}

export function joinStudio(studioId: string): AppThunk {
  return startMembership({ method: 'POST', path: '/team/join', body: { studioId } });
}

/** Deletes the cache. The queue stays stored and is sent when the same user signs in again. */
export function signOut(): AppThunk {
  return async (dispatch, _getState, { runtime }) => {
    const { storage } = runtime;
    // Signing out must work offline. A token that cannot be revoked expires unused.
    dispatch(sendRequest({ method: 'POST', path: '/auth/sign-out', body: {} })).catch(
      () => undefined,
    );
    await dispatch(saveCredentials(null));
    await storage?.cache.clear();
  };
}

export function signOutEverywhere(): AppThunk {
  return async (dispatch) => {
    await dispatch(
      sendRequest({ method: 'POST', path: '/auth/sign-out', body: { allDevices: true } }),
    );
    await dispatch(signOut());
  };
}

/** Deletes the cache and queue of a studio that the user no longer belongs to. */
export function forgetStudio(): AppThunk {
  return async (dispatch, getState, { runtime }) => {
    const { credentials } = getState().auth;
    const { storage } = runtime;
    if (!credentials) return;
    await dispatch(
      saveCredentials({
        token: credentials.token,
        account: { ...credentials.account, membership: null },
      }),
    );
    await storage?.cache.clear();
    await storage?.queue.save([]);
  };
}

/** Sends the queue first, because the server accepts no write after `request`. */
function endMembership(request: ApiRequest): AppThunk {
  return async (dispatch, getState, { runtime }) => {
    if (selectPendingCount(getState()) > 0) await dispatch(syncNow());
    if (selectPendingCount(getState()) > 0) throw new ApiError(0, 'unsent_writes');
    // The mutex keeps a concurrent sync from reporting the user's own action as lost access.
    await runtime.mutex.runExclusive(async () => {
      await dispatch(sendIdempotently(request, 'no_studio'));
      await dispatch(forgetStudio());
    });
  };
}

export function leaveStudio(): AppThunk {
  return endMembership({ method: 'POST', path: '/team/leave', body: {} });
}

export function deleteStudio(name: string): AppThunk {
  return endMembership({ method: 'POST', path: '/studios/delete', body: { name } });
}

export function closeAccount(): AppThunk {
  return async (dispatch) => {
    await dispatch(endMembership({ method: 'DELETE', path: '/me' }));
    await dispatch(saveCredentials(null));
  };
}
