import { DAY_MS } from '@turna/common/calendar/times';
import { deviceLimits } from '@turna/common/limits';
import { BODY_PREFIX, SHAPE } from '@turna/mobile/src/store/cacheRules';
import { openCacheStorage } from '@turna/mobile/src/store/cacheStorage';
import { afterEach, expect, test, vi } from 'vitest';

afterEach(() => vi.useRealTimers());

const keyOf = (...queryKey) => `${SHAPE}-${JSON.stringify(queryKey)}`;

function emptyStorage() {
  const rows = new Map();
  return {
    getItem: async (key) => rows.get(key) ?? null,
    setItem: async (key, value) => rows.set(key, value),
    removeItem: async (key) => rows.delete(key),
    keys: async () => [...rows.keys()],
  };
}

test('rows that lay unused, or have an older shape, are collected; loaded chat stays', async () => {
  const storage = emptyStorage();
  const [reread, shown] = [keyOf('events', 'week', 2), keyOf('today')];
  const kept = [reread, shown, keyOf('chatHistory', 'a'), `${BODY_PREFIX}a`];
  const earlier = await openCacheStorage(storage);
  for (const key of [keyOf('events', 'week', 1), ...kept]) await earlier.setItem(key, '{}');
  await earlier.sweep(new Set());
  await storage.setItem('cache0-["today"]', '{}');

  vi.setSystemTime(Date.now() + (deviceLimits.unusedDays + 1) * DAY_MS);
  const cache = await openCacheStorage(storage);
  await cache.getItem(reread);
  await cache.sweep(new Set([shown]));
  expect(await cache.keys()).toEqual(kept);
});

test('past its limit the cache drops images first, the least recently seen of them', async () => {
  const cache = await openCacheStorage(emptyStorage());
  const keys = [keyOf('contacts', 'book'), keyOf('image', 'a'), keyOf('image', 'b')];
  for (const key of keys) {
    await cache.setItem(key, 'x'.repeat(deviceLimits.queryCharacters / 2));
    vi.setSystemTime(Date.now() + 1000);
  }
  await cache.sweep(new Set());
  expect(await cache.keys()).toEqual([keys[0], keys[2]]);
});

test('a body past the limit is refused until another has gone', async () => {
  const cache = await openCacheStorage(emptyStorage());
  await cache.setItem(`${BODY_PREFIX}a`, 'x'.repeat(deviceLimits.bodyCharacters));
  expect(await cache.setItem(`${BODY_PREFIX}b`, '{}')).toBe(false);
  await cache.removeItem(`${BODY_PREFIX}a`);
  expect(await cache.setItem(`${BODY_PREFIX}b`, '{}')).toBe(true);
});
