import type { Feature } from '@sugarhouse/core/maps/document';
import { patched, type FeaturePatch } from '@sugarhouse/core/maps/reshape';
import type { Draft } from '@sugarhouse/core/records/record';
import type { RecordStore } from '../store/recordStore';

const UNDO_DEPTH = 200;

/** Changed fields, by feature id. */
export type Patches = readonly (readonly [id: string, patch: FeaturePatch])[];

/** Saves edits, each applied to the latest stored versions, and undoes them. */
export class FeatureEdits {
  /** The fields that each edit changed, as they were. Undoing it leaves alone what another device changed since. */
  private readonly steps: Patches[] = [];

  constructor(private readonly store: RecordStore) {}

  get canUndo(): boolean {
    return this.steps.length > 0;
  }

  async add(draft: Draft<Feature>): Promise<void> {
    await this.store.save([draft]);
    this.remember([[draft.id, { deleted: true }]]);
  }

  /** `alongside` gives the changes to other features that are part of the same edit. */
  async change(
    id: string,
    plan: (feature: Feature) => FeaturePatch,
    alongside?: (feature: Feature, patch: FeaturePatch) => Patches,
  ): Promise<void> {
    let before: Patches = [];
    await this.store.save(() => {
      const feature = this.stored(id);
      const patch = plan(feature);
      const patches: Patches = [[id, patch], ...(alongside?.(feature, patch) ?? [])];
      before = patches.map(([changedId, changes]) => [changedId, this.fieldsOf(changedId, changes)]);
      return this.applied(patches);
    });
    this.remember(before);
  }

  async undo(): Promise<void> {
    const step = this.steps.pop();
    if (!step) return;
    try {
      await this.store.save(() => this.applied(step));
    } catch (error) {
      this.steps.push(step);
      throw error;
    }
  }

  private stored(id: string): Feature {
    return this.store.entry(id)!.record as Feature;
  }

  private fieldsOf(id: string, patch: FeaturePatch): FeaturePatch {
    const feature = this.stored(id);
    return Object.fromEntries(Object.keys(patch).map((field) => [field, feature[field as keyof Feature]]));
  }

  private applied(patches: Patches): Feature[] {
    return patches.map(([id, patch]) => patched(this.stored(id), patch));
  }

  private remember(step: Patches): void {
    if (this.steps.push(step) > UNDO_DEPTH) this.steps.shift();
  }
}
