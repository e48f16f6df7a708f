import { useUnits } from '@sugarhouse/client/state/hooks';
import { describeSap, formatLoadValue } from '@sugarhouse/core/log/arithmetic';
import type { Load } from '@sugarhouse/core/records/load';
import { OWN_WOODS_ID } from '@sugarhouse/core/records/supplier';
import { formatDay, formatTime } from '@sugarhouse/core/units/dates';
import Droplet from 'lucide-react-native/icons/droplet';
import Trees from 'lucide-react-native/icons/trees';
import { memo, type ReactElement } from 'react';
import { SyncChip } from '@/components/sync/SyncChip';
import { Row } from '@/components/ui/Row';
import { useNav } from '@/navigation/hooks';

const NOTE_PREVIEW_LENGTH = 60;

function previewOf(note: string): string {
  const characters = [...note.trim().replace(/\s+/g, ' ')];
  return (
    characters.slice(0, NOTE_PREVIEW_LENGTH).join('') + (characters.length > NOTE_PREVIEW_LENGTH ? '…' : '')
  );
}

interface Props {
  load: Load;
  /** Under a day's heading the row names its supplier. On a supplier's screen it names its day instead. */
  supplierName?: string;
}

export const LoadRow = memo(function LoadRow({ load, supplierName }: Props): ReactElement {
  const navigation = useNav();
  const units = useUnits();
  const isOwn = load.supplierId === OWN_WOODS_ID;
  const details = `${supplierName ?? formatDay(load.at, 'EEE, MMM d')} · ${formatTime(load.at)}`;
  return (
    <Row
      testID="load-row"
      icon={isOwn ? Trees : Droplet}
      tone={isOwn ? 'primary' : 'info'}
      title={describeSap(load, units)}
      subtitle={[details, previewOf(load.note)].filter(Boolean).join('\n')}
      value={isOwn ? undefined : formatLoadValue(load.valueCents)}
      trailing={<SyncChip recordId={load.id} />}
      onPress={() => navigation.navigate('Load', { id: load.id })}
    />
  );
});
