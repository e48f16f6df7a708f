import type { Bounds } from '@sugarhouse/core/maps/geodesy';
import { overlapOf } from '@sugarhouse/core/terrain/tiles';
import { useContext, useEffect, useMemo, useRef, useState } from 'react';
import { TerrainDeviceContext } from './device';
import { planArea, TYPICAL_TILE_BYTES, type AreaPlan } from './savedArea';
import { ServerTerrain } from './serverTerrain';
import { inLanes } from './terrain';
import type { TileCache } from './tileCache';
import { useTerrain, type MapOnTerrain } from './useTerrain';

export interface SavedArea {
  state: 'noTerrain' | 'tooLarge' | 'checking' | 'unsaved' | 'saving' | 'saved';
  /** From 0 to 1, while saving. */
  fraction: number;
  /** About how much is left to download. */
  missingBytes: number;
  /** Why the last save stopped. What had arrived is kept. */
  error: string | null;
  save: () => Promise<void>;
  stop: () => void;
  /** Removes all terrain from the device, seen or saved. */
  clear: () => Promise<void>;
}

interface Shortfall {
  missing: AreaPlan['tiles'];
  /** Tiles that were only looked at can be evicted, so an area that relies on them is not saved yet. */
  isSaved: boolean;
}

async function shortfallOf(
  terrain: ServerTerrain,
  cache: TileCache,
  { tiles }: AreaPlan,
): Promise<Shortfall> {
  const isCurrent = await Promise.all(tiles.map((tile) => terrain.isCurrent(...tile).catch(() => false)));
  const evictable = await cache.evictable().catch(() => null);
  const missing = tiles.filter((_, at) => !isCurrent[at]);
  return {
    missing,
    isSaved: missing.length === 0 && !tiles.some((tile) => evictable?.has(terrain.keyOf(...tile))),
  };
}

/** Saves the terrain of `bounds` ahead of a day with no signal. Keep `bounds` stable. A save goes on after unmounting. */
export function useSavedArea(map: MapOnTerrain, bounds: Bounds | null): SavedArea {
  const terrain = useTerrain(map);
  const { cache } = useContext(TerrainDeviceContext);
  const { coverage } = terrain;
  const plan = useMemo(
    () =>
      bounds && coverage?.some((patch) => overlapOf(patch.bounds, bounds))
        ? planArea(bounds, coverage)
        : undefined,
    [bounds, coverage],
  );
  const [shortfall, setShortfall] = useState<Shortfall | null>(null);
  const missing = shortfall?.missing;
  const [done, setDone] = useState<number | null>(null);
  const [error, setError] = useState<string | null>(null);
  const [changes, setChanges] = useState(0);
  const saving = useRef<AbortController>(null);

  useEffect(() => {
    let isWanted = true;
    if (plan && terrain instanceof ServerTerrain && !saving.current) {
      void shortfallOf(terrain, cache, plan).then((found) => isWanted && setShortfall(found));
    }
    return () => void (isWanted = false);
  }, [terrain, cache, plan, changes]);

  function recheck(): void {
    setShortfall(null);
    setChanges((count) => count + 1);
  }

  async function save(): Promise<void> {
    if (!plan || !missing || saving.current || !(terrain instanceof ServerTerrain)) return;
    const { signal } = (saving.current = new AbortController());
    setError(null);
    setDone(0);
    const keep = async (tile: AreaPlan['tiles'][number]): Promise<void> => {
      await terrain.keep(...tile);
      setDone((count) => (count === null ? null : count + 1));
    };
    await cache
      .reserve(plan.tiles.map((tile) => terrain.keyOf(...tile)))
      .then(() => inLanes(missing, 4, keep, signal))
      .catch(({ message }: Error) => setError(message));
    saving.current = null;
    setDone(null);
    recheck();
  }

  function state(): SavedArea['state'] {
    if (!plan) return plan === null ? 'tooLarge' : 'noTerrain';
    if (done !== null) return 'saving';
    if (!shortfall) return 'checking';
    return shortfall.isSaved ? 'saved' : 'unsaved';
  }

  return {
    state: state(),
    fraction: (done ?? 0) / (missing?.length || 1),
    missingBytes: (missing?.length ?? 0) * TYPICAL_TILE_BYTES,
    error,
    save,
    stop: () => saving.current?.abort(),
    clear: () => cache.clear().then(recheck),
  };
}
