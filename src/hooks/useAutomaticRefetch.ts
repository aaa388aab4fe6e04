import { setupListeners } from '@reduxjs/toolkit/query/react';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useIsOffline } from './useIsOffline';
import { sendRequest } from '../api/httpClient';
import { connectionChanged } from '../redux/connectionSlice';
import { useAppDispatch } from '../redux/hooks';
import { useServices } from '../services/ServicesContext';

const HEALTH_POLL_INTERVAL_MS = 5_000;

/** Tracks the connection, and refetches active queries on reconnect and in the foreground. */
export function useAutomaticRefetch(): void {
  const dispatch = useAppDispatch();
  const { connectivity, httpClient } = useServices();
  const isOffline = useIsOffline();

  useEffect(
    () =>
      connectivity.subscribe((isConnected) => {
        dispatch(connectionChanged({ isOffline: !isConnected }));
      }),
    [connectivity, dispatch],
  );

  useEffect(
    () =>
      setupListeners(dispatch, (_dispatch, { onFocus, onFocusLost, onOffline, onOnline }) => {
        dispatch(isOffline ? onOffline() : onOnline());
        const subscription = AppState.addEventListener('change', (appState) => {
          dispatch(appState === 'active' ? onFocus() : onFocusLost());
        });
        return () => subscription.remove();
      }),
    [dispatch, isOffline],
  );

  // After a timeout no connectivity event announces the recovery, so poll for it.
  useEffect(() => {
    if (!isOffline) {
      return undefined;
    }
    async function checkHealth(): Promise<void> {
      const { error } = await sendRequest(httpClient, { url: '/health' });
      if (error?.kind !== 'network') {
        dispatch(connectionChanged({ isOffline: false }));
      }
    }
    const interval = setInterval(() => void checkHealth(), HEALTH_POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [dispatch, httpClient, isOffline]);
}
