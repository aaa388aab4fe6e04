import type { SessionTokens } from './generated';
import { type ApiResult, sendRequest } from './httpClient';
import { sessionEnded, tokensRefreshed } from '../redux/sessionSlice';
import type { AppThunk } from '../redux/store';

type RefreshResult = ApiResult<SessionTokens>;

const SESSION_CHANGED: RefreshResult = { error: { kind: 'unauthorized', code: null } };

const pendingRefreshes = new WeakMap<SessionTokens, Promise<RefreshResult>>();

/**
 * Resolves to the successor of `rejectedTokens`. Concurrent callers share one request, and a late
 * caller gets the tokens that are already stored. Only a refusal by the server ends the session.
 */
export function refreshTokens(rejectedTokens: SessionTokens): AppThunk<Promise<RefreshResult>> {
  return async (dispatch, getState) => {
    const { tokens } = getState().session;
    if (
      tokens?.userId !== rejectedTokens.userId ||
      tokens.businessId !== rejectedTokens.businessId
    ) {
      return SESSION_CHANGED;
    }
    if (tokens.refreshToken !== rejectedTokens.refreshToken) {
      return { data: tokens };
    }
    const refresh =
      pendingRefreshes.get(tokens) ??
      dispatch(requestNewTokens(tokens)).finally(() => pendingRefreshes.delete(tokens));
    pendingRefreshes.set(tokens, refresh);
    return refresh;
  };
}

function requestNewTokens(tokens: SessionTokens): AppThunk<Promise<RefreshResult>> {
  return async (dispatch, getState, { httpClient }) => {
    const result = await sendRequest<SessionTokens>(httpClient, {
      url: '/auth/refresh',
      method: 'POST',
      body: { refreshToken: tokens.refreshToken },
    });
    if (getState().session.tokens !== tokens) {
      return SESSION_CHANGED;
    }
    if (result.data) {
      dispatch(tokensRefreshed(result.data));
    } else if (result.error.kind === 'unauthorized') {
      dispatch(sessionEnded({ hasExpired: true }));
    }
    return result;
  };
}
