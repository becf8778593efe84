import { signInExpired } from '../store/authSlice';
import { reachabilityChanged } from '../store/connectionSlice';
import type { AppThunk } from '../store/types';
import { ApiError, type ApiRequest } from './apiClient';

/** Sends a request as the signed-in user and records lost connections and expired tokens. */
export function sendRequest<T>(request: ApiRequest): AppThunk<Promise<T>> {
  return async (dispatch, getState, { api }) => {
    const { credentials } = getState().auth;
    const token = credentials?.token;
    try {
      const response = await api.send<T>({
        token,
        studioId: credentials?.account.membership?.studioId,
        ...request,
      });
      if (!getState().connection.isReachable) dispatch(reachabilityChanged(true));
      return response;
    } catch (error) {
      if (error instanceof ApiError) {
        dispatch(reachabilityChanged(error.status !== 0));
        const isCurrentToken = getState().auth.credentials?.token === token;
        const isTokenRefused = error.status === 401 && error.code !== 'wrong_code';
        if (isTokenRefused && isCurrentToken) dispatch(signInExpired());
      }
      throw error;
    }
  };
}
