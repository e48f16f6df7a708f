import { useShare } from '@sugarhouse/client/sharing/useShare';
import { WAY_OPTIONS } from '@sugarhouse/client/sharing/wording';
import type { MapDocument } from '@sugarhouse/core/records/map';
import { Globe, QrCode } from 'lucide-react';
import type { ReactElement } from 'react';
import { MapPage } from '@/components/map/MapPage';
import { CodeCard } from '@/components/share/CodeCard';
import { ShareOptions } from '@/components/share/ShareOptions';
import { Banner } from '@/components/ui/Banner';
import { LinkButton } from '@/components/ui/Button';
import { Segmented } from '@/components/ui/Fields';
import { EmptyState } from '@/components/ui/States';

function Share({ document }: { document: MapDocument }): ReactElement {
  // This is a tab, and looking through tabs must publish nothing.
  const share = useShare(document, 'read');
  if (share.code.state === 'empty') {
    return (
      <EmptyState icon={QrCode} title="Nothing to share yet" message="Draw a line, a pin or an area first.">
        <LinkButton to={`/maps/${document.map.id}`} label="Open the editor" />
      </EmptyState>
    );
  }
  return (
    <>
      {share.chooseWay && (
        <Segmented label="Way to share" options={WAY_OPTIONS} value={share.way} onChange={share.chooseWay} />
      )}
      {share.notice && <Banner tone="info" icon={Globe} message={share.notice} />}
      <div className="grid items-start gap-5 lg:grid-cols-2">
        <CodeCard share={share} />
        <ShareOptions share={share} />
      </div>
    </>
  );
}

export default function SharePage(): ReactElement {
  return <MapPage>{(document) => <Share document={document} />}</MapPage>;
}
