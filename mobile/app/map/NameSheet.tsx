import { createMap } from '@sugarhouse/client/maps/mapActions';
import { useRuntime } from '@sugarhouse/client/state/hooks';
import { useOwnRecordStore } from '@sugarhouse/client/store/hooks';
import { requiredName } from '@sugarhouse/core/records/fields';
import type { LatLon } from '@sugarhouse/core/records/map';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useAction } from '@/hooks/useAction';

interface Props {
  title: string;
  action: string;
  initial: string;
  onSave: (name: string) => Promise<void>;
  onClose: () => void;
}

export function NameSheet({ title, action, initial, onSave, onClose }: Props): ReactElement {
  const [name, setName] = useState(initial);
  const error = requiredName.safeParse(name.trim()).error?.issues[0]?.message;
  const saving = useAction(async () => error ?? onSave(name.trim()));
  return (
    <Sheet
      title={title}
      isDirty={name !== initial}
      onClose={onClose}
      footer={<Button label={action} busy={saving.isBusy} onPress={saving.run} />}
    >
      <TextField
        label="Map name"
        value={name}
        onChangeText={setName}
        error={error}
        autoFocus
        onSubmitEditing={() => saving.run()}
      />
    </Sheet>
  );
}

interface NewMapProps {
  name: string;
  center: LatLon | null;
  onCreated: (mapId: string) => void;
  onClose: () => void;
}

export function NewMapSheet({ name, center, onCreated, onClose }: NewMapProps): ReactElement {
  const store = useOwnRecordStore();
  const { newId } = useRuntime();
  async function create(typed: string): Promise<void> {
    const mapId = newId();
    await createMap(store, mapId, typed, center);
    onClose();
    onCreated(mapId);
  }
  return <NameSheet title="New map" action="Start map" initial={name} onSave={create} onClose={onClose} />;
}
