import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useBusiness } from './useBusiness';
import { getBusinessDate, type IsoDate } from '../domain/periods';

const TICK_INTERVAL_MS = 15_000;

function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, TICK_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(interval);
    appStateSubscription.remove();
  };
}

/** Derives a coarse value, such as a date or a minute count, and re-renders when it changes. */
export function useClock<Value extends string | number>(derive: (now: number) => Value): Value {
  return useSyncExternalStore(subscribeToClock, () => derive(Date.now()));
}

/** Returns the current business date. */
export function useToday(): IsoDate {
  const business = useBusiness();
  return useClock((now) => getBusinessDate(now, business));
}
