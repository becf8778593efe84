import type { ApiRequest } from '../api/apiClient';
import { sendRequest } from '../api/sendRequest';
import type { AppThunk } from '../store/types';
import type { StudioStorage } from './studioStorage';

/** Rejects if the user or studio changes, so that no data crosses from one account to another. */
export function sendStudioRequest<T>(
  storage: StudioStorage,
  request: ApiRequest,
): AppThunk<Promise<T>> {
  return async (dispatch, _getState, { runtime }) => {
    const assertActive = () => {
      if (runtime.storage !== storage)
        throw new Error(`The account changed during ${request.path}`);
    };
    assertActive();
    const response = await dispatch(sendRequest<T>(request));
    assertActive();
    return response;
  };
}
