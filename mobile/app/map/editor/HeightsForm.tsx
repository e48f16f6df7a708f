import type { MapEditor } from '@sugarhouse/client/maps/mapEditor';
import { useNumberField, type NumberField } from '@sugarhouse/client/state/useNumberField';
import { endHeights, typeEndHeights } from '@sugarhouse/core/maps/heights';
import { endNames, HEIGHT } from '@sugarhouse/core/maps/wording';
import { pinSchema, type Line } from '@sugarhouse/core/records/map';
import { useState, type ReactElement } from 'react';
import { FieldRow } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { NumberInput } from '@/components/ui/TextField';
import { EditSheet } from './EditSheet';

function problemOf({ value }: NumberField): string | undefined {
  if (value === null) return 'Enter a height.';
  return pinSchema.shape.elevM.safeParse(value).success ? undefined : 'No ground is that high or low.';
}

export function HeightsForm({
  editor,
  line,
  onClose,
}: {
  editor: MapEditor;
  line: Line;
  onClose: () => void;
}): ReactElement {
  // Heights from GPS or terrain are not offered, since saving one beside a typed one would mix two sources.
  const [firstM, lastM] = line.heightSource === 'typed' ? endHeights(line) : [null, null];
  const first = useNumberField(firstM, HEIGHT);
  const last = useNumberField(lastM, HEIGHT);
  const [wasTried, setTried] = useState(false);
  const [firstName, lastName] = endNames(line);

  async function save(): Promise<boolean> {
    setTried(true);
    if (problemOf(first) || problemOf(last)) return false;
    return editor.change(line.id, (latest) => typeEndHeights(latest as Line, first.value!, last.value!));
  }

  return (
    <EditSheet
      title="Type heights"
      editor={editor}
      isDirty={first.isTouched || last.isTouched}
      save={save}
      onClose={onClose}
    >
      <Text>
        Only the difference counts. If you know just the drop, give the low end 0 and the high end the drop.
      </Text>
      <FieldRow>
        <NumberInput
          grow
          large
          label={firstName}
          field={first}
          error={wasTried ? problemOf(first) : undefined}
        />
        <NumberInput
          grow
          large
          label={lastName}
          field={last}
          error={wasTried ? problemOf(last) : undefined}
        />
      </FieldRow>
    </EditSheet>
  );
}
