import { inLanes } from '@sugarhouse/client/terrain/terrain';
import { useTerrain, type MapOnTerrain } from '@sugarhouse/client/terrain/useTerrain';
import type { TerrainView } from '@sugarhouse/client/terrain/useTerrainStatus';
import { MAX_TERRAIN_ZOOM, MIN_TERRAIN_ZOOM, tilesIn, type Tile } from '@sugarhouse/core/terrain/tiles';
import { useEffect, useState, type ReactElement } from 'react';
import { UrlTile } from 'react-native-maps';
import { terrainFolder } from '@/services/terrainDevice';

/** While tiles keep arriving, the layer is reloaded no more often than this. */
const RELOAD_MS = 700;

/** Google does not say which level it shows between two zooms, so both are kept. */
function tilesInView({ bounds, zoom }: TerrainView): Tile[] {
  const zooms = new Set(
    [Math.floor, Math.round].map((whole) => Math.min(whole(zoom + 0.01), MAX_TERRAIN_ZOOM)),
  );
  return [...zooms].flatMap((z) => (z < MIN_TERRAIN_ZOOM ? [] : tilesIn(bounds, z)));
}

/**
 * The terrain layer of a react-native-maps view. The library cannot send a token and has no cache on iOS,
 * so the app saves the tiles in view as files and the layer reads those. Google on iOS does not enlarge tiles,
 * so the view must stop at MAX_TERRAIN_ZOOM.
 */
export function TerrainTiles({
  map,
  viewport,
}: {
  map: MapOnTerrain;
  viewport: TerrainView | null;
}): ReactElement | null {
  const terrain = useTerrain(map);
  // The layer remembers a missing file, so it is mounted anew when files arrive.
  const [mounting, setMounting] = useState(0);

  useEffect(() => {
    if (!viewport) return;
    const controller = new AbortController();
    let pending: ReturnType<typeof setTimeout> | undefined;
    function reload(): void {
      clearTimeout(pending);
      pending = undefined;
      setMounting((count) => count + 1);
    }
    // The notice reports failures; here the other tiles go on.
    const keep = async (tile: Tile): Promise<void> => {
      if (await terrain.keep('pictures', tile).catch(() => true)) pending ??= setTimeout(reload, RELOAD_MS);
    };
    void inLanes(tilesInView(viewport), 4, keep, controller.signal).then(() => pending && reload());
    return () => controller.abort();
  }, [terrain, viewport]);

  if (!terrain.coverage?.length) return null;
  return (
    <UrlTile
      key={mounting}
      urlTemplate={`${terrainFolder().uri.replace(/\/$/, '')}/${terrain.folder}/pictures/{z}/{x}/{y}.tile`}
      minimumZ={MIN_TERRAIN_ZOOM}
      zIndex={0}
    />
  );
}
