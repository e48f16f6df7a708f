import type { Feature } from '@sugarhouse/core/maps/document';
import { patched, type FeaturePatch } from '@sugarhouse/core/maps/reshape';
import type { Draft } from '@sugarhouse/core/records/record';
import type { RecordStore } from '../store/recordStore';

const UNDO_DEPTH = 200;

/** The fields that an edit changed, as they were. Undoing it leaves alone what another device changed since. */
interface UndoStep {
  id: string;
  before: FeaturePatch;
}

/** Saves edits to single features, each applied to the latest stored version, and undoes them. */
export class FeatureEdits {
  private readonly steps: UndoStep[] = [];

  constructor(private readonly store: RecordStore) {}

  get canUndo(): boolean {
    return this.steps.length > 0;
  }

  async add(draft: Draft<Feature>): Promise<void> {
    await this.store.save([draft]);
    this.remember({ id: draft.id, before: { deleted: true } });
  }

  async change(id: string, plan: (feature: Feature) => FeaturePatch): Promise<void> {
    let before: FeaturePatch = {};
    await this.store.save(() => {
      const feature = this.stored(id);
      const patch = plan(feature);
      before = Object.fromEntries(
        Object.keys(patch).map((field) => [field, feature[field as keyof Feature]]),
      );
      return [patched(feature, patch)];
    });
    this.remember({ id, before });
  }

  async undo(): Promise<void> {
    const step = this.steps.pop();
    if (!step) return;
    try {
      await this.store.save(() => [patched(this.stored(step.id), step.before)]);
    } catch (error) {
      this.steps.push(step);
      throw error;
    }
  }

  private stored(id: string): Feature {
    return this.store.entry(id)!.record as Feature;
  }

  private remember(step: UndoStep): void {
    if (this.steps.push(step) > UNDO_DEPTH) this.steps.shift();
  }
}
