import { MAX_TERRAIN_ZOOM, MIN_TERRAIN_ZOOM, TILE_POINTS, type Tile } from '@sugarhouse/core/terrain/tiles';
import { GridLayer, type Coords, type DoneCallback } from 'leaflet';
import { useEffect, useState } from 'react';
import { useMap } from 'react-leaflet';
import { MAX_ZOOM } from '../maps/viewport';
import type { Terrain } from '../terrain/terrain';
import { useTerrain, type MapOnTerrain } from '../terrain/useTerrain';

const PIXELS = 2 * TILE_POINTS;
/** With no signal, a tile that was never seen is cut from one seen at up to this many zooms further out. */
const MAX_ENLARGEMENT = 3;

async function imageFor(terrain: Terrain, { z, x, y }: Tile): Promise<ImageBitmap | null> {
  for (let out = 0; out <= MAX_ENLARGEMENT && z - out >= MIN_TERRAIN_ZOOM; out++) {
    const bytes = await terrain.picture({ z: z - out, x: x >> out, y: y >> out }).catch(() => undefined);
    if (bytes === null) break;
    const side = PIXELS >> out;
    if (bytes)
      return createImageBitmap(new Blob([bytes]), (x * side) % PIXELS, (y * side) % PIXELS, side, side);
  }
  return null;
}

/** Tiles are canvases, so that new terrain or new units repaint them in place with no flash. */
class ShadedGround extends GridLayer {
  private readonly canvases = new Map<HTMLCanvasElement, Tile>();

  constructor(private terrain: Terrain) {
    super({
      minZoom: MIN_TERRAIN_ZOOM,
      maxZoom: MAX_ZOOM,
      maxNativeZoom: MAX_TERRAIN_ZOOM,
      noWrap: true,
      updateWhenZooming: false,
      updateWhenIdle: false,
    });
    this.on('tileunload', ({ tile }) => this.canvases.delete(tile as unknown as HTMLCanvasElement));
  }

  show(terrain: Terrain): void {
    if (terrain === this.terrain) return;
    this.terrain = terrain;
    this.canvases.forEach((tile, canvas) => void this.paint(canvas, tile));
  }

  protected override createTile({ z, x, y }: Coords, done: DoneCallback): HTMLElement {
    const canvas = Object.assign(document.createElement('canvas'), { width: PIXELS, height: PIXELS });
    this.canvases.set(canvas, { z, x, y });
    void this.paint(canvas, { z, x, y }).then(() => done(undefined, canvas));
    return canvas;
  }

  private async paint(canvas: HTMLCanvasElement, tile: Tile): Promise<void> {
    const { terrain } = this;
    const image = await imageFor(terrain, tile).catch(() => null);
    if (terrain === this.terrain) {
      const context = canvas.getContext('2d')!;
      context.clearRect(0, 0, PIXELS, PIXELS);
      if (image) context.drawImage(image, 0, 0, PIXELS, PIXELS);
      canvas.dataset.terrain = image ? 'shown' : 'none';
    }
    image?.close();
  }
}

/** Hillshade, slope tint and contours under a Leaflet map. */
export function TerrainLayer({ map }: { map: MapOnTerrain }): null {
  const leaflet = useMap();
  const terrain = useTerrain(map);
  const [layer] = useState(() => new ShadedGround(terrain));
  useEffect(() => layer.show(terrain), [layer, terrain]);
  useEffect(() => {
    layer.addTo(leaflet);
    return () => void layer.remove();
  }, [layer, leaflet]);
  return null;
}
