import type { Feature } from '@sugarhouse/core/maps/document';
import { patched, type FeaturePatch } from '@sugarhouse/core/maps/reshape';
import { findProblems } from '@sugarhouse/core/records/record';
import { useState } from 'react';
import type { MapEditor } from './mapEditor';

export interface FeatureForm<Edited extends Feature> {
  /** The feature with the changes so far. */
  shown: Edited;
  set: (change: Partial<Edited>) => void;
  isDirty: boolean;
  errorOf: (field: keyof Edited) => string | undefined;
  /** Resolves to whether the form may close. */
  save: () => Promise<boolean>;
}

/**
 * Edits a feature's details and saves only those that were touched, so that heights or
 * another device's changes that arrive meanwhile are kept. `typed` holds what number fields have changed.
 */
export function useFeatureForm<Edited extends Feature>(
  editor: MapEditor,
  feature: Edited,
  typed: Partial<Edited> = {},
): FeatureForm<Edited> {
  const [chosen, setChosen] = useState<Partial<Edited>>({});
  const patch = { ...chosen, ...typed } as FeaturePatch;
  const shown = patched(feature, patch);
  const isDirty = Object.keys(patch).length > 0;
  const problems = findProblems(shown);
  return {
    shown,
    set: (change) => setChosen((before) => ({ ...before, ...change })),
    isDirty,
    errorOf: (name) => problems.find(({ field }) => field === name)?.message,
    save: async () => !isDirty || (problems.length === 0 && editor.change(feature.id, patch)),
  };
}
