import { createLocks } from '../store/deviceStorage';

type Bytes = Uint8Array<ArrayBuffer>;

/** Tiles kept on the device, apart from its records. A stamp says what a tile was made from. */
export interface TileStore {
  /** Null if the tile is not there. */
  stampOf: (key: string) => Promise<string | null>;
  read: (key: string) => Promise<Bytes>;
  write: (key: string, stamp: string, bytes: Bytes) => Promise<void>;
  remove: (key: string) => Promise<void>;
  /** Removes every tile whose key starts with `folder` and a slash. */
  removeFolder: (folder: string) => Promise<void>;
  clear: () => Promise<void>;
}

export interface TileCache extends TileStore {
  /** Exempts tiles from eviction, whether they are here yet or not. */
  reserve: (keys: readonly string[]) => Promise<void>;
  /** The tiles that are here only because they were looked at. */
  evictable: () => Promise<ReadonlySet<string>>;
}

export const MAX_SEEN_BYTES = 100e6;
const LEDGER = 'seen';
const SETTLE_MS = 1000;

/** Each evictable tile's size, the one used longest ago first. */
type Ledger = Map<string, number>;

/**
 * Drops the tiles used longest ago once those merely seen pass `maxBytes`. Only a tile in the ledger is ever dropped,
 * so a crash or a lost ledger can keep too much, but never costs a saved area.
 */
export function limitSeenTiles(store: TileStore, maxBytes = MAX_SEEN_BYTES): TileCache {
  const inTurn = createLocks();
  const reserved = new Set<string>();
  /** Used since the ledger was last written, with the sizes of new tiles. */
  const used = new Map<string, number | undefined>();
  let settling: ReturnType<typeof setTimeout> | undefined;

  async function readLedger(): Promise<Ledger> {
    if (!(await store.stampOf(LEDGER))) return new Map();
    return new Map(JSON.parse(new TextDecoder().decode(await store.read(LEDGER))));
  }

  const settle = (isGone?: (key: string) => boolean): Promise<Ledger> =>
    inTurn(LEDGER, async () => {
      clearTimeout(settling);
      settling = undefined;
      const ledger = await readLedger();
      const before = JSON.stringify([...ledger]);
      for (const [key, newBytes] of used) {
        const bytes = newBytes ?? ledger.get(key);
        ledger.delete(key);
        if (bytes !== undefined) ledger.set(key, bytes);
      }
      used.clear();
      reserved.forEach((key) => ledger.delete(key));
      if (isGone)
        for (const keys of [ledger, reserved])
          [...keys.keys()].filter(isGone).forEach((key) => keys.delete(key));
      let total = [...ledger.values()].reduce((sum, bytes) => sum + bytes, 0);
      for (const [key, bytes] of ledger) {
        if (total <= maxBytes) break;
        await store.remove(key);
        ledger.delete(key);
        total -= bytes;
      }
      const after = JSON.stringify([...ledger]);
      if (after !== before) await store.write(LEDGER, LEDGER, new TextEncoder().encode(after));
      return ledger;
    });

  return {
    read: store.read,
    remove: store.remove,
    async stampOf(key) {
      const stamp = await store.stampOf(key);
      if (stamp && !used.has(key)) used.set(key, undefined);
      return stamp;
    },
    async write(key, stamp, bytes) {
      const isNew = (await store.stampOf(key)) === null;
      await store.write(key, stamp, bytes);
      if (isNew) used.set(key, bytes.length);
      settling ??= setTimeout(() => void settle().catch(() => undefined), SETTLE_MS);
    },
    async reserve(keys) {
      keys.forEach((key) => reserved.add(key));
      await settle();
    },
    async removeFolder(folder) {
      await store.removeFolder(folder);
      await settle((key) => key.startsWith(`${folder}/`));
    },
    evictable: async () => new Set((await settle()).keys()),
    clear: () =>
      inTurn(LEDGER, () => {
        reserved.clear();
        used.clear();
        return store.clear();
      }),
  };
}
