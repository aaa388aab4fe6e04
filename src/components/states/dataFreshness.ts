import { useFocusEffect } from '@react-navigation/native';
import { createContext, use, useCallback, useState } from 'react';

import type { QueryView } from '../../api/queryView';

export interface DataFreshness {
  fetchedAt: number;
  hasServerError: boolean;
}

/** Adds an entry and returns the function that removes it. */
type RegisterFreshness = (entry: DataFreshness) => () => void;

export const DataFreshnessContext = createContext<RegisterFreshness | null>(null);

/** Collects the freshness of the data that a screen currently shows. */
export function useFreshnessRegistry(): [DataFreshness[], RegisterFreshness] {
  const [entries, setEntries] = useState<DataFreshness[]>([]);
  const registerEntry = useCallback<RegisterFreshness>((entry) => {
    setEntries((current) => [...current, entry]);
    return () => setEntries((current) => current.filter((other) => other !== entry));
  }, []);
  return [entries, registerEntry];
}

/** Reports the age of `query` to the screen's banner while the caller's tab is focused. */
export function useReportFreshness({ fetchedAt, error }: QueryView<unknown>): void {
  const registerEntry = use(DataFreshnessContext);
  const hasServerError = error?.kind === 'server';
  useFocusEffect(
    useCallback(
      () => (fetchedAt === undefined ? undefined : registerEntry?.({ fetchedAt, hasServerError })),
      [fetchedAt, hasServerError, registerEntry],
    ),
  );
}
