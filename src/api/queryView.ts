import { defaultSerializeQueryArgs } from '@reduxjs/toolkit/query/react';
import { useEffect, useState } from 'react';

import { type ApiError, isTransientError, toApiError } from './errors';
import { buildStorageKey, type CacheEntry, readCacheEntry } from './offlineCache';
import { useAppSelector } from '../redux/hooks';
import { selectCacheNamespace } from '../redux/sessionSlice';

/** What a screen needs to render one query. */
export interface QueryView<Data> {
  data: Data | undefined;
  error: ApiError | undefined;
  fetchedAt: number | undefined;
  /** True while `data` still belongs to the previous arguments. */
  isStale: boolean;
  refetch: () => PromiseLike<unknown>;
}

export interface QueryState<Data> {
  data?: Data;
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
  refetch: () => PromiseLike<unknown>;
}

export interface QueryOptions {
  skip?: boolean;
  pollingInterval?: number;
}

type SerializerParameters = Parameters<typeof defaultSerializeQueryArgs>[0];

/** Reads the response that the base query stored for these arguments. */
export function useCacheEntry<Payload>(
  endpointName: string,
  queryArgs: unknown,
  { skip }: QueryOptions,
): CacheEntry<Payload> | null {
  const namespace = useAppSelector(selectCacheNamespace);
  const queryKey = defaultSerializeQueryArgs({ endpointName, queryArgs } as SerializerParameters);
  const storageKey = namespace && !skip ? buildStorageKey({ namespace, queryKey }) : null;
  const [entry, setEntry] = useState<CacheEntry<Payload> | null>(null);

  useEffect(() => {
    let isCurrent = true;
    if (storageKey) {
      void readCacheEntry<Payload>(storageKey).then((storedEntry) => {
        if (isCurrent && storedEntry) {
          setEntry(storedEntry);
        }
      });
    }
    return () => {
      isCurrent = false;
    };
  }, [storageKey]);

  return entry?.key === storageKey ? entry : null;
}

/** Prefers the fetched data, then the offline cache, then the data of the previous arguments. */
export function buildQueryView<Data>(
  query: QueryState<Data>,
  cached: Omit<CacheEntry<Data>, 'key'> | null,
): QueryView<Data> {
  const error = query.error ? toApiError(query.error) : undefined;
  const view = {
    data: undefined,
    error,
    fetchedAt: undefined,
    isStale: false,
    refetch: query.refetch,
  };
  if (error && !isTransientError(error)) {
    return view;
  }
  if (query.currentData !== undefined) {
    return { ...view, data: query.currentData, fetchedAt: query.fulfilledTimeStamp };
  }
  if (cached) {
    return { ...view, data: cached.payload, fetchedAt: cached.fetchedAt };
  }
  if (query.isFetching) {
    return { ...view, data: error ? undefined : query.data, error: undefined, isStale: true };
  }
  return view;
}
