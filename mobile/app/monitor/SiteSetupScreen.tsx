import { useSiteEditor } from '@sugarhouse/client/monitoring/siteEditor';
import { OWN_SOURCE_ID } from '@sugarhouse/client/monitoring/sourceIds';
import type { ReactElement } from 'react';
import { ConsentCard } from '@/components/monitor/ConsentCard';
import { PlacementCard } from '@/components/monitor/PlacementCard';
import { WithSite, type SiteProps } from '@/components/monitor/WithSite';
import { Screen } from '@/components/ui/Screen';

function SiteSetup({ site }: SiteProps): ReactElement {
  const editor = useSiteEditor(site.id);
  return (
    <Screen eyebrow={site.name} title="Site setup" testID="site-setup">
      <PlacementCard site={site} editor={editor} />
      <ConsentCard setup={site.setup!} editor={editor} />
    </Screen>
  );
}

export default function SiteSetupScreen(): ReactElement {
  return <WithSite title="Site setup" screen={SiteSetup} allows={({ id }) => id === OWN_SOURCE_ID} />;
}
