import { useMapDocument } from '@sugarhouse/client/maps/useMapDocument';
import { sharedCopy } from '@sugarhouse/core/sharing/sharedCopy';
import MapIcon from 'lucide-react-native/icons/map';
import { useMemo, type ReactElement } from 'react';
import { CopyViewer } from '@/components/sharing/CopyViewer';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, RecordsLoading } from '@/components/ui/States';
import { useParams } from '@/navigation/hooks';

const NOTICE = 'Preview. They see their own tubing numbers and prices, never yours.';

export default function SharePreviewScreen(): ReactElement {
  const { previewId, notes } = useParams<'SharePreview'>();
  const document = useMapDocument(previewId);
  const copy = useMemo(
    () => document && sharedCopy(document, { withNotes: notes === 'yes' }),
    [document, notes],
  );
  if (copy) return <CopyViewer copy={copy} notice={NOTICE} />;
  return (
    <Screen title="Preview">
      {copy === undefined ? <RecordsLoading /> : <EmptyState icon={MapIcon} title="This map is not here" />}
    </Screen>
  );
}
