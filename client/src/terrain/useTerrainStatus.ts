import type { Bounds } from '@sugarhouse/core/maps/geodesy';
import { HEIGHT_ZOOM } from '@sugarhouse/core/terrain/heightTiles';
import { MAX_TERRAIN_ZOOM, MIN_TERRAIN_ZOOM, overlapOf, tilesIn } from '@sugarhouse/core/terrain/tiles';
import { useEffect, useState } from 'react';
import { ApiError } from '../api/apiClient';
import type { Viewport } from '../maps/viewport';
import { useIsOnline } from '../state/hooks';
import { inLanes, type Terrain } from './terrain';
import { useCoverage, useTerrain, type MapOnTerrain } from './useTerrain';

export type TerrainView = Pick<Viewport, 'bounds' | 'zoom'>;

/** `none`: there is no terrain in view. `offline`: there may be, but the device has not seen it and cannot ask. */
export type TerrainStatus = { state: 'ready' | 'none' | 'offline' } | { state: 'failed'; message: string };

export const OFFLINE_MESSAGE = 'Terrain unavailable offline.';

/** From this zoom on lines get drawn, so the heights around the middle of the view are kept along with its picture. */
const DRAWING_ZOOM = 15;
const HEIGHT_TILES_PER_VIEW = 64;

function statusOf(error: Error): TerrainStatus {
  return error instanceof ApiError && error.status === 0
    ? { state: 'offline' }
    : { state: 'failed', message: error.message };
}

const reaches = ({ coverage }: Terrain, view: Bounds): boolean =>
  Boolean(coverage?.some(({ bounds }) => overlapOf(bounds, view)));

/** Keeps the terrain in view on the device, and tells what stands in the way. */
export function useTerrainStatus(
  map: MapOnTerrain,
  view: TerrainView | null,
): TerrainStatus & { retry: () => void } {
  const terrain = useTerrain(map);
  const { query } = useCoverage(map);
  const isOnline = useIsOnline();
  const [failure, setFailure] = useState<Error | null>(null);

  useEffect(() => {
    const zoom = Math.min(Math.round(view?.zoom ?? 0), MAX_TERRAIN_ZOOM);
    if (!view || terrain.source === 'sample' || zoom < MIN_TERRAIN_ZOOM) return setFailure(null);
    const controller = new AbortController();
    const { signal } = controller;
    const report = (error: Error | null): void => void (signal.aborted || setFailure(error));
    inLanes(tilesIn(view.bounds, zoom), 3, (tile) => terrain.keep('pictures', tile), signal).then(() => {
      report(null);
      const tiles =
        zoom < DRAWING_ZOOM ? [] : tilesIn(view.bounds, HEIGHT_ZOOM).slice(0, HEIGHT_TILES_PER_VIEW);
      // A line drawn where these are missing reads "no elevation" until they arrive.
      inLanes(tiles, 2, (tile) => terrain.keep('heights', tile), signal).catch(() => undefined);
    }, report);
    return () => controller.abort();
  }, [terrain, view]);

  function status(): TerrainStatus {
    if (!view) return { state: 'ready' };
    if (reaches(terrain, view.bounds)) return failure ? statusOf(failure) : { state: 'ready' };
    if (terrain.source === 'sample') return { state: 'none' };
    if (!isOnline) return { state: 'offline' };
    if (query.error) return statusOf(query.error);
    return { state: query.data ? 'none' : 'ready' };
  }
  return { ...status(), retry: () => void query.refetch() };
}
