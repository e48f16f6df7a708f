import { useAllBarrels } from '@sugarhouse/client/barrels/hooks';
import { recentDestinations } from '@sugarhouse/core/log/barrels/search';
import { useMemo, type ReactElement } from 'react';
import { Segmented } from '@/components/ui/Segmented';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';

const MOST_SUGGESTED = 4;

type Props = Omit<TextFieldProps, 'label'> & { value: string; onChangeText: (text: string) => void };

/** A buyer or place, with those used before one tap away, so that one buyer keeps one spelling. */
export function DestinationField(props: Props): ReactElement {
  const barrels = useAllBarrels();
  const known = useMemo(() => recentDestinations(barrels ?? []), [barrels]);
  const typed = props.value.trim().toLowerCase();
  const options = known
    .filter((name) => name.toLowerCase().includes(typed) && name !== props.value)
    .slice(0, MOST_SUGGESTED)
    .map((name) => ({ value: name, label: name }));
  return (
    <>
      <TextField label="Destination" placeholder="Buyer or place" autoCapitalize="words" {...props} />
      {options.length > 0 && (
        <Segmented
          label="Recent buyers"
          look="pills"
          options={options}
          value={null}
          onChange={props.onChangeText}
        />
      )}
    </>
  );
}
