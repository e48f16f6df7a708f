import { useSharedMapIds } from '@sugarhouse/client/sharing/useSharedMapIds';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';

/** Marks one of the user's own maps that has a live link. */
export function SharedChip({ mapId }: { mapId: string }): ReactElement | null {
  return useSharedMapIds().includes(mapId) ? <Chip label="Shared" tone="info" icon={QrCode} /> : null;
}
