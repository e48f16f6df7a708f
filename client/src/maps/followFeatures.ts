import type { Feature } from '@sugarhouse/core/maps/document';
import type { RecordStore } from '../store/recordStore';

const KINDS = ['line', 'pin', 'area'] as const;

/** Reports a map's features, and from then on only those that change, deleted ones included. Returns the way to stop. */
export function followFeatures(
  store: RecordStore,
  mapId: string,
  onChange: (changed: Feature[]) => void,
): () => void {
  const seen: Partial<Record<Feature['kind'], readonly Feature[]>> = {};

  function changesTo(kind: Feature['kind']): Feature[] {
    const [before = [], after = before] = [seen[kind], store.list(kind, mapId)];
    seen[kind] = after;
    if (after === before) return [];
    // An edit leaves the rest of the list in place, so only the middle needs a closer look.
    let [start, beforeEnd, afterEnd] = [0, before.length, after.length];
    while (start < afterEnd && before[start] === after[start]) start++;
    while (beforeEnd > start && afterEnd > start && before[beforeEnd - 1] === after[afterEnd - 1]) {
      beforeEnd--;
      afterEnd--;
    }
    const changed = after.slice(start, afterEnd);
    const ids = new Set(changed.map(({ id }) => id));
    const gone = before.slice(start, beforeEnd).filter(({ id }) => !ids.has(id));
    return [...gone.map((feature) => ({ ...feature, deleted: true })), ...changed];
  }

  function check(): void {
    const changed = KINDS.flatMap(changesTo);
    if (changed.length > 0) onChange(changed);
  }

  check();
  return store.subscribe(check);
}
