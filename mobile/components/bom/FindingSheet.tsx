import { useIsReadOnly } from '@sugarhouse/client/store/hooks';
import type { Finding } from '@sugarhouse/core/bom/check/finding';
import type { MapDocument } from '@sugarhouse/core/records/map';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { PlaceMap } from './PlaceMap';

interface Props {
  document: MapDocument;
  finding: Finding;
  onOpenMap: () => void;
  onClose: () => void;
}

export function FindingSheet({ document, finding, onOpenMap, onClose }: Props): ReactElement {
  const label = useIsReadOnly() ? 'Open the map' : 'Edit on the map';
  return (
    <Sheet title={finding.title} onClose={onClose} footer={<Button label={label} onPress={onOpenMap} />}>
      <PlaceMap document={document} place={finding.place} height={300} />
      <Text>{finding.detail}</Text>
    </Sheet>
  );
}
