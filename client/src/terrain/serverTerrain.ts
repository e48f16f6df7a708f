import type { Position } from '@sugarhouse/core/maps/geodesy';
import { patchesUnder, type Coverage } from '@sugarhouse/core/terrain/coverage';
import { heightInTile, heightTileAt } from '@sugarhouse/core/terrain/heightTiles';
import { unpackHeights } from '@sugarhouse/core/terrain/packing';
import { tileName, type Tile } from '@sugarhouse/core/terrain/tiles';
import type { UnitSystem } from '@sugarhouse/core/units/measures';
import { ApiError, type ApiClient } from '../api/apiClient';
import { OWN_TERRAIN_PATH } from './device';
import { inLanes, type Terrain, type TileKind } from './terrain';
import type { TileCache } from './tileCache';

export interface ServerTerrainOptions {
  api: ApiClient;
  cache: TileCache;
  path: string;
  coverage: Coverage | null;
  units: UnitSystem;
}

type Bytes = Uint8Array<ArrayBuffer>;

/** What a download brought, and why the cache would not take it. */
interface Download {
  bytes: Bytes;
  storageError?: Error;
}

/** Where the cache keeps the tiles of the routes at `path`. */
export const folderOf = (path: string): string => path.replace(/[^\w-]/g, '_');

/** The map, its notice and its heights all ask for the same tiles at once. */
const downloads = new Map<string, Promise<Download>>();

/**
 * Terrain from the server, through the device's cache. A tile is stamped with its layer and the ids of the files
 * under it. A tile with another stamp is fetched again, and meanwhile stands in if the viewer may still see its files.
 */
export class ServerTerrain implements Terrain {
  readonly source: Terrain['source'];
  readonly coverage: Coverage | null;
  readonly folder: string;

  constructor(private readonly options: ServerTerrainOptions) {
    this.source = options.path === OWN_TERRAIN_PATH ? 'own' : 'shared';
    this.coverage = options.coverage;
    this.folder = folderOf(options.path);
  }

  elevationsAt = async (points: readonly Position[]): Promise<(number | null)[]> => {
    const byTile = new Map<string, { tile: Tile; indexes: number[] }>();
    points.forEach((point, index) => {
      const tile = heightTileAt(point);
      const group = byTile.get(tileName(tile)) ?? { tile, indexes: [] };
      byTile.set(tileName(tile), group);
      group.indexes.push(index);
    });
    const heights: (number | null)[] = points.map(() => null);
    await inLanes([...byTile.values()], 4, async ({ tile, indexes }) => {
      const packed = await this.bytesOf('heights', tile).catch(() => null);
      if (!packed) return;
      const grid = unpackHeights(packed);
      for (const index of indexes) heights[index] = heightInTile(grid, points[index]!);
    });
    return heights;
  };

  picture(tile: Tile): Promise<Bytes | null> {
    return this.bytesOf('pictures', tile);
  }

  async keep(kind: TileKind, tile: Tile): Promise<boolean> {
    const { download, wasRemoved } = await this.refresh(kind, tile);
    if (download?.storageError) {
      throw new Error('This device has no room for more terrain.', { cause: download.storageError });
    }
    return Boolean(download) || wasRemoved;
  }

  /** Whether the cache holds the tile as it is now. */
  async isCurrent(kind: TileKind, tile: Tile): Promise<boolean> {
    return (await this.options.cache.stampOf(this.keyOf(kind, tile))) === this.stampFor(kind, tile);
  }

  keyOf(kind: TileKind, tile: Tile): string {
    return `${this.folder}/${kind}/${tileName(tile)}`;
  }

  private layerOf(kind: TileKind): string {
    return kind === 'heights' ? kind : this.options.units;
  }

  /** Null where there is no terrain. */
  private stampFor(kind: TileKind, tile: Tile): string | null {
    const ids = patchesUnder(tile, this.coverage ?? []).map(({ id }) => id);
    return ids.length > 0 ? [this.layerOf(kind), ...ids].join(' ') : null;
  }

  private async bytesOf(kind: TileKind, tile: Tile): Promise<Bytes | null> {
    if (this.stampFor(kind, tile) === null) return null;
    const { download } = await this.refresh(kind, tile);
    return download?.bytes ?? this.options.cache.read(this.keyOf(kind, tile));
  }

  private async refresh(kind: TileKind, tile: Tile): Promise<{ download?: Download; wasRemoved: boolean }> {
    const { cache } = this.options;
    const [key, wanted] = [this.keyOf(kind, tile), this.stampFor(kind, tile)];
    const held = await cache.stampOf(key).catch(() => null);
    if (held === wanted || !this.coverage) return { wasRemoved: false };

    const [, ...heldIds] = held?.split(' ') ?? [];
    const wasRemoved = heldIds.some((heldId) => !this.coverage?.some(({ id }) => id === heldId));
    if (wasRemoved) await cache.remove(key);
    if (wanted === null) return { wasRemoved };
    try {
      return {
        download: await this.download(key, wanted, `${this.layerOf(kind)}/${tileName(tile)}`),
        wasRemoved,
      };
    } catch (error) {
      if (held === null || wasRemoved) throw error;
      return { wasRemoved };
    }
  }

  private download(key: string, stamp: string, address: string): Promise<Download> {
    const { api, cache, path } = this.options;
    const name = `${key} ${stamp}`;
    const download =
      downloads.get(name) ??
      api
        .send(`${path}/tiles/${address}`, {}, readTile)
        .then((bytes) =>
          cache.write(key, stamp, bytes).then(
            () => ({ bytes }),
            (storageError) => ({ bytes, storageError }),
          ),
        )
        .finally(() => downloads.delete(name));
    downloads.set(name, download);
    return download;
  }
}

async function readTile(response: Response): Promise<Bytes> {
  // A Wi-Fi sign-in page answers 200 to everything, and must not be kept as ground.
  if (response.headers.get('content-type')?.startsWith('text/'))
    throw new ApiError(0, 'The server cannot be reached.');
  return new Uint8Array(await response.arrayBuffer());
}
