import { useEffect } from 'react';

import { useIsForeground } from './useIsForeground';
import { useIsOffline } from './useIsOffline';
import { startRealtimeSync } from '../api/realtime/realtimeSync';
import { useAppDispatch } from '../redux/hooks';
import { useServices } from '../services/ServicesContext';

/** Holds the realtime connection. The caller must remount when the business changes. */
export function useRealtimeSync(): void {
  const dispatch = useAppDispatch();
  const { realtimeChannel } = useServices();
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();

  useEffect(() => dispatch(startRealtimeSync()), [dispatch]);

  useEffect(() => {
    if (isForeground && !isOffline) {
      realtimeChannel.skipBackoff();
    }
  }, [isForeground, isOffline, realtimeChannel]);
}
