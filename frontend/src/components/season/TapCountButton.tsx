import { useTapCountForm } from '@sugarhouse/client/stats/useTapCountForm';
import type { Season } from '@sugarhouse/core/records/season';
import { formatCount } from '@sugarhouse/core/units/format';
import { Pencil } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { NumberInput } from '@/components/ui/Fields';
import { FormDialog } from '@/components/ui/FormDialog';

interface Props {
  year: number;
  season: Season | null;
}

function TapCountDialog({ year, season, onClose }: Props & { onClose: () => void }): ReactElement {
  const { taps, error, save } = useTapCountForm(year, season);
  return (
    <FormDialog title={`Taps in ${year}`} isDirty={taps.isTouched} save={save} onClose={onClose}>
      <NumberInput
        label="Tap count"
        hint="Count your own taps only, not your suppliers’."
        field={taps}
        error={error}
      />
    </FormDialog>
  );
}

export function TapCountButton(props: Props): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const count = props.season?.tapCount;
  return (
    <>
      <Button
        label={count ? formatCount(count, 'tap') : 'Set the tap count'}
        icon={Pencil}
        look="outline"
        onClick={() => setOpen(true)}
      />
      {isOpen && <TapCountDialog {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
