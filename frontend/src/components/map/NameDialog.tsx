import { createMap } from '@sugarhouse/client/maps/mapActions';
import { useRuntime } from '@sugarhouse/client/state/hooks';
import { useOwnRecordStore, useRecords } from '@sugarhouse/client/store/hooks';
import { nextName } from '@sugarhouse/core/maps/names';
import { requiredName } from '@sugarhouse/core/records/fields';
import type { LatLon } from '@sugarhouse/core/records/map';
import { useState, type ReactElement } from 'react';
import { useNavigate } from 'react-router-dom';
import { TextField } from '@/components/ui/Fields';
import { FormDialog } from '@/components/ui/FormDialog';

interface Props {
  title: string;
  initial: string;
  saveLabel?: string;
  save: (name: string) => Promise<void>;
  onSaved?: () => void;
  onClose: () => void;
}

export function NameDialog({ initial, save, ...dialog }: Props): ReactElement {
  const [name, setName] = useState(initial);
  const error = requiredName.safeParse(name.trim()).error?.issues[0]?.message;
  return (
    <FormDialog {...dialog} isDirty={name !== initial} save={async () => !error && save(name.trim())}>
      <TextField label="Map name" value={name} error={error} onChange={setName} />
    </FormDialog>
  );
}

export function NewMapDialog({
  center,
  onClose,
}: {
  center: LatLon | null;
  onClose: () => void;
}): ReactElement {
  const navigate = useNavigate();
  const store = useOwnRecordStore();
  const maps = useRecords('map');
  const [mapId] = useState(useRuntime().newId);
  return (
    <NameDialog
      title="New map"
      initial={nextName('Woods', maps ?? [])}
      saveLabel="Start map"
      save={(name) => createMap(store, mapId, name, center)}
      onSaved={() => navigate(`/maps/${mapId}`)}
      onClose={onClose}
    />
  );
}
