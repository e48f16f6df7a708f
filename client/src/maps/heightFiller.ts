import { positionsOf, type Feature } from '@sugarhouse/core/maps/document';
import { takeTerrainHeights, wantsTerrain } from '@sugarhouse/core/maps/heights';
import { patched } from '@sugarhouse/core/maps/reshape';
import type { LatLon } from '@sugarhouse/core/records/map';
import type { RecordStore } from '../store/recordStore';
import { saveDerived } from './saveDerived';

export type ElevationsAt = (points: LatLon[]) => Promise<(number | null)[]>;

const FEATURES_PER_SAVE = 200;

/**
 * Gives terrain heights to lines and pins after they are saved, so that a slow or absent
 * terrain server never stands between a producer and a stored line.
 */
export class HeightFiller {
  elevationsAt?: ElevationsAt;
  private readonly waiting = new Map<string, Feature>();
  private isRunning = false;

  constructor(
    private readonly store: RecordStore,
    private readonly newId: () => string,
    private readonly onProgress: () => void,
  ) {}

  isReading(id: string): boolean {
    return this.waiting.has(id);
  }

  offer(features: readonly Feature[]): void {
    if (!this.elevationsAt || this.store.isReadOnly) return;
    for (const feature of features) {
      // A copy, so that an offer made during a read is told from the one being read.
      if (!feature.deleted && wantsTerrain(feature)) this.waiting.set(feature.id, { ...feature });
      else this.waiting.delete(feature.id);
    }
    if (!this.isRunning) void this.run();
  }

  private async run(): Promise<void> {
    this.isRunning = true;
    while (this.waiting.size > 0) {
      const batch = [...this.waiting.values()].slice(0, FEATURES_PER_SAVE);
      // On failure they go on reading "no elevation", and are offered again when the terrain or the map next loads.
      await this.fill(batch).catch(() => undefined);
      for (const feature of batch)
        if (this.waiting.get(feature.id) === feature) this.waiting.delete(feature.id);
      this.onProgress();
    }
    this.isRunning = false;
  }

  private async fill(features: Feature[]): Promise<void> {
    const heights = await this.elevationsAt!(features.flatMap(positionsOf).map(([lat, lon]) => [lat, lon]));
    let read = 0;
    const filled = features.flatMap((feature) => {
      const patch = takeTerrainHeights(feature, heights.slice(read, (read += positionsOf(feature).length)));
      return patch ? [patched(feature, patch)] : [];
    });
    if (filled.length > 0) await saveDerived(this.store, filled, this.newId);
  }
}
