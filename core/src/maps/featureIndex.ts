import RBush, { type BBox } from 'rbush';
import { positionsOf, type Feature } from './document';
import { boundsOf, type Bounds } from './geodesy';

type Entry = BBox & { feature: Feature };

const boxOf = ({ south, west, north, east }: Bounds): BBox => ({
  minX: west,
  minY: south,
  maxX: east,
  maxY: north,
});

/** A map's features by id and by place, so that an edit costs what is near it and not what is on the map. */
export class FeatureIndex {
  private readonly tree = new RBush<Entry>();
  private readonly entries = new Map<string, Entry>();

  get(id: string): Feature | undefined {
    return this.entries.get(id)?.feature;
  }

  all(): Feature[] {
    return [...this.entries.values()].map(({ feature }) => feature);
  }

  /** The features whose own bounds touch these. */
  within(bounds: Bounds): Feature[] {
    return this.tree.search(boxOf(bounds)).map(({ feature }) => feature);
  }

  /** Takes in new versions; a deleted one leaves. */
  update(features: readonly Feature[]): void {
    const added = new Map<string, Entry>();
    for (const feature of features) {
      const previous = this.entries.get(feature.id);
      if (previous) this.tree.remove(previous);
      this.entries.delete(feature.id);
      added.delete(feature.id);
      if (feature.deleted) continue;
      const entry = { ...boxOf(boundsOf(positionsOf(feature))!), feature };
      this.entries.set(feature.id, entry);
      added.set(feature.id, entry);
    }
    this.tree.load([...added.values()]);
  }
}
