import { z } from 'zod';
import type { Account, SignInResponse } from '../../domain/api/account';
import type { StudioDetails } from '../../domain/schemas/studio';
import { ApiError } from '../api/apiClient';
import { sendRequest } from '../api/sendRequest';
import { parseStoredJson } from '../device/storage';
import { activateCredentials, saveCredentials } from '../sync/credentials';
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
    if (token && token === getState().auth.credentials?.token)
      await dispatch(saveCredentials({ token, account }));
  };
}

export function createStudio(details: StudioDetails): AppThunk {
  return async (dispatch) => {
    try {
      await dispatch(sendRequest({ method: 'POST', path: '/studios', body: details }));
    } catch (error) {
      // The studio exists already if the response to an earlier attempt was lost.
      if (!(error instanceof ApiError && error.code === 'has_studio')) throw error;
    }
    await dispatch(refreshAccount());
  };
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
