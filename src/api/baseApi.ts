import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';

import type { ApiError } from './errors';
import { type ApiRequest, type ApiResult, sendRequest } from './httpClient';
import { writeCacheEntry } from './offlineCache';
import { refreshTokens } from './tokenRefresh';
import { connectionChanged } from '../redux/connectionSlice';
import { accessDenied, selectCacheNamespace } from '../redux/sessionSlice';
import type { AppDispatch, AppThunk } from '../redux/store';

const FRESH_DATA_MAX_AGE_SECONDS = 5;

/** Sends `request`, and after a 401 sends it once more with refreshed tokens. */
function sendWithRefresh(request: ApiRequest): AppThunk<Promise<ApiResult>> {
  return async (dispatch, getState, { httpClient }) => {
    const { tokens } = getState().session;
    const result = await sendRequest(httpClient, request, tokens?.token);
    if (!tokens || result.error?.kind !== 'unauthorized') {
      return result;
    }
    const refresh = await dispatch(refreshTokens(tokens));
    return refresh.data ? sendRequest(httpClient, request, refresh.data.token) : refresh;
  };
}

function executeRequest(request: ApiRequest, queryKey?: string): AppThunk<Promise<ApiResult>> {
  return async (dispatch, getState) => {
    const namespace = selectCacheNamespace(getState());
    const wasOffline = getState().connection.isOffline;
    const result = await dispatch(sendWithRefresh(request));
    if (namespace !== selectCacheNamespace(getState())) {
      // The response belongs to a user or business that is no longer active.
      return { error: { kind: 'unauthorized', code: null } };
    }
    const isOffline = result.error?.kind === 'network';
    // A request that predates the outage does not end it. Reconnecting refetches every query, so
    // one failing route among working ones would otherwise cause a request loop.
    if (isOffline || wasOffline) {
      dispatch(connectionChanged({ isOffline }));
    }
    // `accessDenied` refetches the permissions, so their own 403 must not dispatch it.
    if (result.error?.code === 'forbidden' && request.url !== '/permissions') {
      dispatch(accessDenied());
    }
    const isFirstPage = !request.params?.cursor;
    if (!result.error && namespace && queryKey && isFirstPage) {
      void writeCacheEntry({ namespace, queryKey }, result.data);
    }
    return result;
  };
}

interface EndpointOptions {
  /** Set for large or short-lived responses, which would evict the entries of other screens. */
  skipsOfflineCache?: boolean;
}

const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError, EndpointOptions> = (
  request,
  api,
  { skipsOfflineCache } = {},
) => {
  const queryKey = skipsOfflineCache ? undefined : api.queryCacheKey;
  return (api.dispatch as AppDispatch)(executeRequest(request, queryKey));
};

export const baseApi = createApi({
  baseQuery,
  // The default defers every invalidation until no request is pending, including a report run.
  invalidationBehavior: 'immediately',
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: FRESH_DATA_MAX_AGE_SECONDS,
  endpoints: () => ({}),
});
