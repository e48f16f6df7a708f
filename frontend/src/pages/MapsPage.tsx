import { homeCenter } from '@sugarhouse/client/maps/mapActions';
import { useMapDocuments } from '@sugarhouse/client/maps/useMapDocument';
import { useSharedMapIds } from '@sugarhouse/client/sharing/useSharedMapIds';
import { useUnits } from '@sugarhouse/client/state/hooks';
import { matchingName } from '@sugarhouse/core/log/suppliers';
import { totalAcres } from '@sugarhouse/core/maps/areaFigures';
import { lastChanged } from '@sugarhouse/core/maps/document';
import { formatAcres, formatContents } from '@sugarhouse/core/maps/wording';
import { formatDay, toLocalDate } from '@sugarhouse/core/units/dates';
import { Map, Plus, SearchX } from 'lucide-react';
import { useMemo, useState, type ReactElement } from 'react';
import { Link } from 'react-router-dom';
import { Page, Toolbar } from '@/components/layout/Page';
import { ImportMapButton } from '@/components/map/ImportMapButton';
import { MapActions } from '@/components/map/MapActions';
import { MapThumbnail } from '@/components/map/MapThumbnail';
import { NewMapDialog } from '@/components/map/NameDialog';
import { Button } from '@/components/ui/Button';
import { Chip, SyncChip } from '@/components/ui/Chip';
import { SearchField } from '@/components/ui/Fields';
import { EmptyState, RecordsLoading } from '@/components/ui/States';
import { Table } from '@/components/ui/Table';

export default function MapsPage(): ReactElement {
  const units = useUnits();
  const documents = useMapDocuments();
  const sharedIds = useSharedMapIds();
  const [typed, setTyped] = useState('');
  const [isNaming, setNaming] = useState(false);
  const rows = useMemo(
    () =>
      documents?.map((document) => ({
        document,
        name: document.map.name,
        acres: document.areas.length > 0 ? totalAcres(document.areas) : null,
        latest: lastChanged(document),
      })),
    [documents],
  );
  const empty = rows?.length ? (
    <EmptyState icon={SearchX} title="No map has that name" />
  ) : (
    <EmptyState
      icon={Map}
      title="No maps yet – start one."
      message="Draw your mainlines here, walk them with the phone, or import a GPX, KML or GeoJSON file."
    />
  );

  return (
    <Page title="Maps">
      <Toolbar
        actions={
          <>
            <ImportMapButton />
            <Button label="New map" icon={Plus} onClick={() => setNaming(true)} />
          </>
        }
      >
        <SearchField label="Search maps" value={typed} onChange={setTyped} />
      </Toolbar>
      {!rows ? (
        <RecordsLoading />
      ) : (
        <Table
          label="Maps"
          rows={matchingName(rows, typed)}
          keyOf={({ document }) => document.map.id}
          empty={empty}
          columns={[
            {
              title: 'Map',
              sortBy: ({ name }) => name,
              cell: ({ document, name }) => (
                <Link to={`/maps/${document.map.id}`} className="group flex min-w-56 items-center gap-4 py-1">
                  <MapThumbnail document={document} />
                  <span className="min-w-0 text-muted">
                    <strong className="line-clamp-3 text-base wrap-anywhere text-primary group-hover:underline">
                      {name}
                    </strong>
                    {formatContents(document) || 'Nothing drawn yet'}
                  </span>
                  {sharedIds.includes(document.map.id) && <Chip label="Shared" tone="info" />}
                </Link>
              ),
            },
            {
              title: 'Area',
              numeric: true,
              sortBy: ({ acres }) => acres,
              cell: ({ acres }) => (acres === null ? '–' : formatAcres(acres, units)),
            },
            {
              title: 'Updated',
              numeric: true,
              sortBy: ({ latest }) => latest.updatedAt,
              cell: ({ latest }) => (
                <>
                  <SyncChip recordId={latest.id} /> {formatDay(toLocalDate(new Date(latest.updatedAt)))}
                </>
              ),
            },
            { title: 'Actions', numeric: true, cell: ({ document }) => <MapActions document={document} /> },
          ]}
        />
      )}
      {isNaming && <NewMapDialog center={homeCenter(documents ?? [])} onClose={() => setNaming(false)} />}
    </Page>
  );
}
