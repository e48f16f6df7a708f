import { yearOfSeasonId } from '@sugarhouse/core/records/season';
import { currentSeasonYear, useSeason } from '../state/useSeason';
import { useGroups, useIsReadOnly } from '../store/hooks';

/** The seasons to choose among, newest first: those with records, the one being viewed and the present one. */
export function useSeasonYears(): number[] {
  const seasonIds = [useGroups('load'), useGroups('payment'), useGroups('barrel')].flatMap(
    (ids) => ids ?? [],
  );
  const years = new Set([...seasonIds.map(yearOfSeasonId), useSeason().year]);
  if (!useIsReadOnly()) years.add(currentSeasonYear());
  return [...years].sort((a, b) => b - a);
}
