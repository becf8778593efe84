import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AppDispatch } from '../store/types';
import { ApiError, type ApiFailure, type ApiRequest } from './apiClient';
import { sendRequest } from './sendRequest';

const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiFailure> = async (request, { dispatch }) => {
  try {
    return { data: await (dispatch as AppDispatch)(sendRequest(request)) };
  } catch (error) {
    if (error instanceof ApiError) return { error: { status: error.status, code: error.code } };
    throw error;
  }
};

/** Caches online-only reads such as reports and history. Each feature injects its endpoints. */
export const serverApi = createApi({
  reducerPath: 'serverApi',
  baseQuery,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
