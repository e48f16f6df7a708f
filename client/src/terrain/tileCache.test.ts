import { expect, test } from 'vitest';
import { limitSeenTiles } from './tileCache';

/** A device with room for three seen tiles. `open` starts the app anew. */
function device() {
  const tiles = new Map();
  const store = {
    stampOf: async (key) => tiles.get(key)?.stamp ?? null,
    read: async (key) => tiles.get(key).bytes,
    write: async (key, stamp, bytes) => void tiles.set(key, { stamp, bytes }),
    remove: async (key) => void tiles.delete(key),
    removeFolder: async (folder) =>
      [...tiles.keys()].forEach((key) => key.startsWith(`${folder}/`) && tiles.delete(key)),
    clear: async () => tiles.clear(),
  };
  return {
    store,
    open: () => limitSeenTiles(store, 30),
    held: () => [...tiles.keys()].filter((key) => key.length === 1).join(''),
  };
}

async function see(cache, keys, stamp = 'v1') {
  for (const key of keys) await cache.write(key, stamp, new Uint8Array(10));
  await cache.evictable();
}

test('the tiles used longest ago go first, across restarts', async () => {
  const { open, held } = device();
  await see(open(), 'abc');
  const reopened = open();
  await reopened.stampOf('a');
  await see(reopened, 'de');
  expect(held()).toBe('ade');
});

test('a saved area stays, though it is over the limit, was seen before, or is renewed later', async () => {
  const { open, held } = device();
  const cache = open();
  await see(cache, 'a');
  await cache.reserve([...'abcde']);
  await see(cache, 'bcde');
  const reopened = open();
  await see(reopened, 'ab', 'v2');
  await see(reopened, 'vwxyz');
  expect(held()).toBe('abcdexyz');
  expect([...(await reopened.evictable())]).toEqual([...'xyz']);
});

test('tiles from before there was a ledger may be a saved area, and stay', async () => {
  const { store, open, held } = device();
  await store.write('a', 'v1', new Uint8Array(99));
  await see(open(), 'wxyz');
  expect(held()).toBe('axyz');
});

test('a removed folder takes its saved and seen tiles, and gives back their room', async () => {
  const { open, store } = device();
  const cache = open();
  await cache.reserve(['share/saved']);
  await see(cache, ['share/saved', 'share/seen', 'shared/seen']);
  await cache.removeFolder('share');
  expect(await store.stampOf('share/saved')).toBeNull();
  expect([...(await cache.evictable())]).toEqual(['shared/seen']);
});
