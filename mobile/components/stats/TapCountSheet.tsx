import { useTapCountForm } from '@sugarhouse/client/stats/useTapCountForm';
import { type Season } from '@sugarhouse/core/records/season';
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
  const { taps, error, save: saveTaps } = useTapCountForm(year, season);
  const save = useAction(async () => (await saveTaps()) && onClose());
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
