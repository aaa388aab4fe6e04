import mapValues from 'lodash/mapValues';
import throttle from 'lodash/throttle';

import { applyRealtimeEvent, CACHE_TAGS } from './cacheUpdates';
import { realtimeModeChanged } from '../../redux/connectionSlice';
import { selectCacheNamespace } from '../../redux/sessionSlice';
import type { AppThunk } from '../../redux/store';
import type { Unsubscribe } from '../../services/AppServices';
import type { TokenProvider } from '../../services/realtime';
import { api, type SessionTokens } from '../generated';
import { refreshTokens } from '../tokenRefresh';

const POLL_INTERVAL_MS = 30_000;
const REFETCH_THROTTLE_MS = 1_000;
// One invalidation of the sales refetches every card of the Dashboard.
const SALES_THROTTLE_MS = 3_000;

function createTokenProvider(): AppThunk<TokenProvider> {
  return (dispatch, getState) => {
    let lastTokens: SessionTokens | null = null;
    return async (wasLastTokenRejected) => {
      if (wasLastTokenRejected && lastTokens) {
        await dispatch(refreshTokens(lastTokens));
      }
      lastTokens = getState().session.tokens;
      return lastTokens?.token;
    };
  };
}

function subscribeCacheToEvents(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { realtimeChannel }) => {
    const namespace = selectCacheNamespace(getState());
    const invalidators = mapValues(CACHE_TAGS, (tag) =>
      throttle(
        () => dispatch(api.util.invalidateTags([tag])),
        tag === CACHE_TAGS.sales ? SALES_THROTTLE_MS : REFETCH_THROTTLE_MS,
      ),
    );
    const unsubscribe = realtimeChannel.subscribeToEvents((event) => {
      // After a business switch, the previous socket stays open until the next render.
      if (namespace === selectCacheNamespace(getState())) {
        dispatch(applyRealtimeEvent(event)).forEach((tagName) => invalidators[tagName]());
      }
    });
    return () => {
      unsubscribe();
      Object.values(invalidators).forEach((invalidator) => invalidator.cancel());
    };
  };
}

/** Polls while the socket is down, and refetches once when it connects. */
function subscribeCacheToStatus(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { realtimeChannel }) => {
    let pollTimer: ReturnType<typeof setInterval> | undefined;

    function refetchRealtimeData(): void {
      // The server also closes the socket when the user's permissions change.
      dispatch(api.util.invalidateTags([...Object.values(CACHE_TAGS), 'permissions']));
    }

    function pollInForeground(): void {
      if (getState().api.config.focused) {
        refetchRealtimeData();
      }
    }

    function stopPolling(): void {
      clearInterval(pollTimer);
      pollTimer = undefined;
    }

    const unsubscribe = realtimeChannel.subscribeToStatus((isConnected) => {
      dispatch(realtimeModeChanged(isConnected ? 'connected' : 'polling'));
      if (isConnected) {
        stopPolling();
        refetchRealtimeData();
      } else {
        pollTimer ??= setInterval(pollInForeground, POLL_INTERVAL_MS);
      }
    });
    return () => {
      unsubscribe();
      stopPolling();
    };
  };
}

/** Keeps the query cache of the active business current until the returned function is called. */
export function startRealtimeSync(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { realtimeChannel }) => {
    dispatch(realtimeModeChanged('connecting'));
    const unsubscribeFromEvents = dispatch(subscribeCacheToEvents());
    const unsubscribeFromStatus = dispatch(subscribeCacheToStatus());
    realtimeChannel.connect(dispatch(createTokenProvider()));
    return () => {
      realtimeChannel.disconnect();
      unsubscribeFromEvents();
      unsubscribeFromStatus();
    };
  };
}
