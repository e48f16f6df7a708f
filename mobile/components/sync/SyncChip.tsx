import { useSyncState } from '@sugarhouse/client/store/hooks';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';

/** Marks a record that the server does not have yet. */
export function SyncChip({ recordId }: { recordId: string }): ReactElement | null {
  const state = useSyncState(recordId);
  if (state === 'pending') return <Chip label="Pending" tone="warning" icon={CloudUpload} />;
  return state === 'refused' ? <Chip label="Refused" tone="danger" icon={CircleAlert} /> : null;
}
