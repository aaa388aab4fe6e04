import AsyncStorage from '@react-native-async-storage/async-storage';

import { readJson, writeJson } from '../services/jsonStorage';

const KEY_PREFIX = 'cache:';
const INDEX_KEY = `${KEY_PREFIX}index`;
// Android limits AsyncStorage to 6 MB, and a UTF-16 code unit takes up to 3 bytes in UTF-8.
const MAX_TOTAL_LENGTH = 1_500_000;
const MAX_ENTRY_LENGTH = 300_000;
const MAX_ENTRY_COUNT = 300;

export interface CacheKey {
  /** Identifies the user and the business. */
  namespace: string;
  queryKey: string;
}

export interface CacheEntry<Payload> {
  key: string;
  payload: Payload;
  fetchedAt: number;
}

/** The stored entries, most recently written first. */
type CacheIndex = { key: string; length: number }[];

let operationQueue = Promise.resolve();

/** Runs writes in order, so that a pending write cannot outlive a later `clearOfflineCache`. */
function enqueueOperation(operation: () => Promise<void>): Promise<void> {
  operationQueue = operationQueue.then(operation).catch((error: unknown) => {
    console.warn('Offline cache operation failed', error);
  });
  return operationQueue;
}

export function buildStorageKey({ namespace, queryKey }: CacheKey): string {
  return `${KEY_PREFIX}${namespace}:${queryKey}`;
}

export function readCacheEntry<Payload>(storageKey: string): Promise<CacheEntry<Payload> | null> {
  return operationQueue.then(() => readJson(storageKey));
}

/** Stores `payload` and evicts the oldest entries beyond the size limits. */
export function writeCacheEntry(cacheKey: CacheKey, payload: unknown): Promise<void> {
  const key = buildStorageKey(cacheKey);
  const json = JSON.stringify({ key, payload, fetchedAt: Date.now() });
  return enqueueOperation(async () => {
    if (json.length > MAX_ENTRY_LENGTH) {
      await AsyncStorage.removeItem(key);
      return;
    }
    const storedIndex = (await readJson<CacheIndex>(INDEX_KEY)) ?? [];
    const index = [{ key, length: json.length }, ...storedIndex.filter((item) => item.key !== key)];
    const evictedItems = index.splice(countRetainedEntries(index));
    await removeKeys(evictedItems.map((item) => item.key));
    await writeJson(INDEX_KEY, index);
    await AsyncStorage.setItem(key, json);
  });
}

export function clearOfflineCache(): Promise<void> {
  return enqueueOperation(async () => {
    const keys = await AsyncStorage.getAllKeys();
    await removeKeys(keys.filter((key) => key.startsWith(KEY_PREFIX)));
  });
}

async function removeKeys(keys: string[]): Promise<void> {
  // AsyncStorage rejects an empty key list.
  if (keys.length > 0) {
    await AsyncStorage.multiRemove(keys);
  }
}

function countRetainedEntries(index: CacheIndex): number {
  let totalLength = 0;
  let entryCount = 0;
  for (const item of index.slice(0, MAX_ENTRY_COUNT)) {
    totalLength += item.length;
    if (totalLength > MAX_TOTAL_LENGTH) {
      break;
    }
    entryCount += 1;
  }
  return entryCount;
}
