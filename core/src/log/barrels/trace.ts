import type { Barrel } from '../../records/barrel';
import type { Load } from '../../records/load';
import { dayOf } from '../../units/dates';
import { oldestFirst } from '../order';

/*
 * Tracing goes by dates, within one season. A barrel has a fill day but no time, so sap received on a fill day
 * may have been boiled that day or held for the next. It counts towards both: a recall must not miss a barrel.
 */

export interface BarrelTrace {
  /** Null for the season's first fill day. */
  previousFillDay: string | null;
  /** Received after the previous fill day, up to and including this one. Oldest first. */
  loads: Load[];
  /** Received on the previous fill day itself, and perhaps held over. */
  heldOver: Load[];
}

export function traceBarrel(
  { filledOn }: Pick<Barrel, 'filledOn'>,
  seasonBarrels: readonly Barrel[],
  seasonLoads: readonly Load[],
): BarrelTrace {
  let previous = '';
  for (const other of seasonBarrels) {
    if (other.filledOn < filledOn && other.filledOn > previous) previous = other.filledOn;
  }
  const received = oldestFirst(
    seasonLoads.filter(({ at }) => dayOf(at) >= previous && dayOf(at) <= filledOn),
  );
  return {
    previousFillDay: previous || null,
    loads: received.filter(({ at }) => dayOf(at) !== previous),
    heldOver: received.filter(({ at }) => dayOf(at) === previous),
  };
}

export interface LoadTrace {
  /** Filled on the day that the load came, or on the first fill day after it. */
  barrels: Barrel[];
  buyers: string[];
}

export function traceLoad({ at }: Pick<Load, 'at'>, seasonBarrels: readonly Barrel[]): LoadTrace {
  const day = dayOf(at);
  let next: string | undefined;
  for (const { filledOn } of seasonBarrels) {
    if (filledOn > day && (next === undefined || filledOn < next)) next = filledOn;
  }
  const barrels = seasonBarrels.filter(({ filledOn }) => filledOn === day || filledOn === next);
  return { barrels, buyers: [...new Set(barrels.map(({ destination }) => destination))].filter(Boolean) };
}
