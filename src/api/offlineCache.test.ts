import range from 'lodash/range';

import {
  buildStorageKey,
  clearOfflineCache,
  readCacheEntry,
  writeCacheEntry,
} from './offlineCache';

const cacheKey = { namespace: 'user:business', queryKey: 'summary' };

it('returns a stored payload', async () => {
  await writeCacheEntry(cacheKey, { turnover: '1.00' });

  expect(await readCacheEntry(buildStorageKey(cacheKey))).toMatchObject({
    payload: { turnover: '1.00' },
  });
});

it('keeps namespaces apart', async () => {
  await writeCacheEntry(cacheKey, 'payload');

  expect(await readCacheEntry(buildStorageKey({ ...cacheKey, namespace: 'other' }))).toBeNull();
});

it('evicts the oldest entry beyond the size limit', async () => {
  await writeCacheEntry(cacheKey, 'oldest');

  await Promise.all(
    range(6).map((index) =>
      writeCacheEntry({ ...cacheKey, queryKey: `large-${index}` }, 'x'.repeat(290_000)),
    ),
  );

  expect(await readCacheEntry(buildStorageKey(cacheKey))).toBeNull();
});

it('clears an entry whose write is still pending', async () => {
  void writeCacheEntry(cacheKey, 'payload');

  await clearOfflineCache();

  expect(await readCacheEntry(buildStorageKey(cacheKey))).toBeNull();
});
