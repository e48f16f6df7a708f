import { useNumberField } from '@sugarhouse/client/state/useNumberField';
import { useRecordStore } from '@sugarhouse/client/store/hooks';
import { findDraftProblems } from '@sugarhouse/core/records/record';
import { seasonIdOfYear, type Season } from '@sugarhouse/core/records/season';
import { COUNT } from '@sugarhouse/core/units/measures';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { NumberInput } from '@/components/ui/TextField';
import { useAction } from '@/hooks/useAction';

interface Props {
  year: number;
  season: Season | null;
  onClose: () => void;
}

export function TapCountSheet({ year, season, onClose }: Props): ReactElement {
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
  const save = useAction(async () => {
    if (error) return;
    await store.save([draft]);
    onClose();
  });
  return (
    <Sheet
      title={`Taps in ${year}`}
      onClose={onClose}
      isDirty={taps.isTouched}
      footer={<Button label="Save" busy={save.isBusy} onPress={save.run} />}
    >
      <NumberInput
        label="Tap count"
        hint="Count your own taps only, not your suppliers’."
        field={taps}
        error={error}
        keyboardType="number-pad"
        large
        autoFocus
        onSubmitEditing={() => save.run()}
      />
    </Sheet>
  );
}
