import type { Bounds } from '@sugarhouse/core/maps/geodesy';
import { overlapOf } from '@sugarhouse/core/terrain/tiles';
import { useContext, useEffect, useMemo, useRef, useState } from 'react';
import { TerrainDeviceContext } from './device';
import { planArea, TYPICAL_TILE_BYTES, type AreaPlan } from './savedArea';
import { ServerTerrain } from './serverTerrain';
import { inLanes } from './terrain';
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

async function missingFrom(terrain: ServerTerrain, { tiles }: AreaPlan): Promise<AreaPlan['tiles']> {
  const isCurrent = await Promise.all(tiles.map((tile) => terrain.isCurrent(...tile).catch(() => false)));
  return tiles.filter((_, at) => !isCurrent[at]);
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
  const [missing, setMissing] = useState<AreaPlan['tiles'] | null>(null);
  const [done, setDone] = useState<number | null>(null);
  const [error, setError] = useState<string | null>(null);
  const [changes, setChanges] = useState(0);
  const saving = useRef<AbortController>(null);

  useEffect(() => {
    let isWanted = true;
    if (plan && terrain instanceof ServerTerrain && !saving.current) {
      void missingFrom(terrain, plan).then((tiles) => isWanted && setMissing(tiles));
    }
    return () => void (isWanted = false);
  }, [terrain, plan, changes]);

  function recheck(): void {
    setMissing(null);
    setChanges((count) => count + 1);
  }

  async function save(): Promise<void> {
    if (!missing || saving.current) return;
    saving.current = new AbortController();
    setError(null);
    setDone(0);
    const keep = async (tile: AreaPlan['tiles'][number]): Promise<void> => {
      await terrain.keep(...tile);
      setDone((count) => (count === null ? null : count + 1));
    };
    await inLanes(missing, 4, keep, saving.current.signal).catch(({ message }: Error) => setError(message));
    saving.current = null;
    setDone(null);
    recheck();
  }

  function state(): SavedArea['state'] {
    if (!plan) return plan === null ? 'tooLarge' : 'noTerrain';
    if (done !== null) return 'saving';
    if (!missing) return 'checking';
    return missing.length > 0 ? 'unsaved' : 'saved';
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
