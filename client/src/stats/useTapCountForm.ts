import { findDraftProblems } from '@sugarhouse/core/records/record';
import { seasonIdOfYear, type Season } from '@sugarhouse/core/records/season';
import { COUNT } from '@sugarhouse/core/units/measures';
import { useNumberField, type NumberField } from '../state/useNumberField';
import { useRecordStore } from '../store/hooks';

interface TapCountForm {
  taps: NumberField;
  error?: string;
  /** Resolves to whether the form may close. */
  save: () => Promise<boolean>;
}

export function useTapCountForm(year: number, season: Season | null): TapCountForm {
  const store = useRecordStore();
  const taps = useNumberField(season?.tapCount || null, COUNT);
  const draft = {
    ...season,
    kind: 'season',
    id: seasonIdOfYear(year),
    year,
    tapCount: taps.value ?? 0,
  } as const;
  const error = taps.error ?? findDraftProblems(draft)[0]?.message;
  return { taps, error, save: async () => !error && store.save([draft]).then(() => true) };
}
