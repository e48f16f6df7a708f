import type { Position } from '@sugarhouse/core/maps/geodesy';
import type { Coverage } from '@sugarhouse/core/terrain/coverage';
import type { Tile } from '@sugarhouse/core/terrain/tiles';

export type TileKind = 'pictures' | 'heights';

/** The ground under one map. It is a new object whenever more of it may be within reach. */
export interface Terrain {
  source: 'own' | 'shared' | 'sample';
  /** Null until the server has been reached once. */
  coverage: Coverage | null;
  /** Its tiles' keys in the cache are `<folder>/<kind>/<z>/<x>/<y>`. */
  folder: string;
  /** Metres, or null where there is no terrain or it cannot be had now. */
  elevationsAt: (points: readonly Position[]) => Promise<(number | null)[]>;
  /** An image file. Null where there is no terrain; rejects where there is but it cannot be had. */
  picture: (tile: Tile) => Promise<Uint8Array<ArrayBuffer> | null>;
  /** Makes sure that the cache holds the tile, and tells whether that changed it. Rejects if it cannot. */
  keep: (kind: TileKind, tile: Tile) => Promise<boolean>;
}

/** Works through `items` in order, a few at a time. It stops at the first failure, or once `signal` aborts. */
export async function inLanes<Item>(
  items: readonly Item[],
  lanes: number,
  job: (item: Item) => Promise<unknown>,
  signal?: AbortSignal,
): Promise<void> {
  let next = 0;
  async function lane(): Promise<void> {
    try {
      while (next < items.length && !signal?.aborted) await job(items[next++]!);
    } catch (error) {
      next = items.length;
      throw error;
    }
  }
  await Promise.all(Array.from({ length: lanes }, lane));
}
