import { useSeasonYears } from '@sugarhouse/client/log/useSeasonYears';
import { useSeason } from '@sugarhouse/client/state/useSeason';
import type { ReactElement } from 'react';
import { Select } from '@/components/ui/Fields';

/** Chooses the season that every page shows. With `all`, it offers every season at once too. */
export function SeasonSelect({
  all,
}: {
  all?: { isOn: boolean; set: (isOn: boolean) => void };
}): ReactElement {
  const { year, chooseYear } = useSeason();
  const years = useSeasonYears().map((value) => ({ value, label: `${value} season` }));
  return (
    <Select<number | null>
      bare
      label="Season"
      options={all ? [...years, { value: null, label: 'All seasons' }] : years}
      value={all?.isOn ? null : year}
      onChange={(chosen) => {
        all?.set(chosen === null);
        if (chosen !== null) chooseYear(chosen);
      }}
    />
  );
}
