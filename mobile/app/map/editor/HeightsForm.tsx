import { useHeightsForm } from '@sugarhouse/client/maps/detailForms';
import type { MapEditor } from '@sugarhouse/client/maps/mapEditor';
import { type Line } from '@sugarhouse/core/records/map';
import { type ReactElement } from 'react';
import { FieldRow } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { NumberInput } from '@/components/ui/TextField';
import { EditSheet } from './EditSheet';

export function HeightsForm({
  editor,
  line,
  onClose,
}: {
  editor: MapEditor;
  line: Line;
  onClose: () => void;
}): ReactElement {
  const { ends, isDirty, save } = useHeightsForm(editor, line);
  return (
    <EditSheet title="Type heights" editor={editor} isDirty={isDirty} save={save} onClose={onClose}>
      <Text>
        Only the difference counts. If you know just the drop, give the low end 0 and the high end the drop.
      </Text>
      <FieldRow>
        {ends.map((end) => (
          <NumberInput key={end.label} grow large {...end} />
        ))}
      </FieldRow>
    </EditSheet>
  );
}
