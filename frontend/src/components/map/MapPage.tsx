import { useMapDocument } from '@sugarhouse/client/maps/useMapDocument';
import type { MapDocument } from '@sugarhouse/core/records/map';
import { ClipboardList, Map, QrCode, Waypoints } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { NavLink, useParams } from 'react-router-dom';
import { Page } from '@/components/layout/Page';
import { LinkButton } from '@/components/ui/Button';
import { EmptyState, RecordsLoading } from '@/components/ui/States';
import { ImportMapButton } from './ImportMapButton';
import { MapActions } from './MapActions';

const TABS = [
  { path: '', label: 'Editor', icon: Waypoints },
  { path: '/materials', label: 'Materials', icon: ClipboardList },
  { path: '/share', label: 'Share code', icon: QrCode },
];

/** The frame of every page about the map in the address. */
export function MapPage({
  fill,
  children,
}: {
  fill?: boolean;
  children: (document: MapDocument) => ReactNode;
}): ReactElement {
  const { mapId = '' } = useParams();
  const document = useMapDocument(mapId);
  if (!document) {
    return (
      <Page title="Map">
        {document === undefined ? (
          <RecordsLoading />
        ) : (
          <EmptyState
            icon={Map}
            title="This map is not here"
            message="It was deleted, has not synced yet, or belongs to another account."
          >
            <LinkButton to="/maps" label="Go to your maps" />
          </EmptyState>
        )}
      </Page>
    );
  }
  const tabs = (
    <div className="flex shrink-0 flex-wrap items-center border-b border-border bg-card px-1 sm:gap-x-4 sm:px-4">
      <nav aria-label="Map" className="mr-auto flex">
        {TABS.map(({ path, label, icon: Icon }) => (
          <NavLink
            key={path}
            end
            to={`/maps/${mapId}${path}`}
            className="flex h-13 items-center gap-2 border-y-3 border-transparent px-3 font-semibold whitespace-nowrap text-muted -outline-offset-2 hover:text-ink aria-[current]:border-b-primary aria-[current]:text-primary"
          >
            <Icon size={18} className="max-sm:hidden" />
            {label}
          </NavLink>
        ))}
      </nav>
      <ImportMapButton into={document.map} />
      <MapActions document={document} />
    </div>
  );
  return (
    <Page key={mapId} title={document.map.name} tabs={tabs} fill={fill}>
      {children(document)}
    </Page>
  );
}
