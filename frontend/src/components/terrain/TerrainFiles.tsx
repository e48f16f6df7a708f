import { useUnits } from '@sugarhouse/client/state/hooks';
import { useRemoveTerrainFile, useTerrainFiles } from '@sugarhouse/client/terrain/useTerrainFiles';
import { describeTerrainFile, formatMegabytes } from '@sugarhouse/client/terrain/wording';
import { centerOf } from '@sugarhouse/core/maps/geodesy';
import { formatPosition } from '@sugarhouse/core/maps/wording';
import type { LatLon } from '@sugarhouse/core/records/map';
import type { TerrainFile } from '@sugarhouse/core/terrain/coverage';
import { Mountain, Trash } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { NewMapDialog } from '@/components/map/NameDialog';
import { Button, IconButton } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { confirm } from '@/components/ui/overlays';
import { EmptyState, ErrorState, Loading } from '@/components/ui/States';
import { Table } from '@/components/ui/Table';
import { useAction } from '@/hooks/useAction';

export function TerrainFiles(): ReactElement {
  const units = useUnits();
  const { data: files, error, refetch } = useTerrainFiles();
  const { mutateAsync: remove } = useRemoveTerrainFile();
  const [newCenter, setNewCenter] = useState<LatLon>();
  const removing = useAction(async ({ id, name, status }: TerrainFile) => {
    const question = {
      title: `Remove ${name}?`,
      message: 'Lines keep the heights that they have.',
      confirmLabel: 'Remove',
      danger: true,
    };
    if (status === 'failed' || (await confirm(question))) await remove(id);
  });

  if (!files)
    return (
      <div className="panel">
        {error ? (
          <ErrorState title="Your terrain files did not load" message={error.message} onRetry={refetch} />
        ) : (
          <Loading />
        )}
      </div>
    );
  return (
    <>
      <Table
        label="Terrain files"
        rows={files}
        keyOf={({ id }) => id}
        empty={
          <EmptyState
            icon={Mountain}
            title="No terrain yet"
            message="Until you add a file, you can draw lines and type the heights of their ends."
          />
        }
        columns={[
          {
            title: 'File',
            sortBy: ({ name }) => name,
            cell: ({ name, owner }) => (
              <strong className="block min-w-32 wrap-anywhere">
                {name} {owner === 'server' && <Chip label="For everyone" />}
              </strong>
            ),
          },
          {
            title: 'Ground',
            cell: (file) => (
              <p className={`min-w-40 ${file.status === 'failed' ? 'text-danger' : ''}`}>
                {describeTerrainFile(file, units)}
              </p>
            ),
          },
          {
            title: 'Centre',
            numeric: true,
            cell: ({ facts }) => facts && formatPosition(centerOf(facts.bounds)),
          },
          {
            title: 'Stored',
            numeric: true,
            cell: ({ facts }) => facts && formatMegabytes(facts.storedBytes),
          },
          {
            title: 'Actions',
            numeric: true,
            cell: (file) => (
              <div className="flex justify-end">
                {file.facts && (
                  <Button
                    label="Start a map here"
                    look="quiet"
                    onClick={() => setNewCenter(centerOf(file.facts!.bounds))}
                  />
                )}
                {file.owner === 'account' && (
                  <IconButton
                    icon={Trash}
                    label={`Remove ${file.name}`}
                    look="quietDanger"
                    onClick={() => removing.run(file)}
                  />
                )}
              </div>
            ),
          },
        ]}
      />
      {newCenter && <NewMapDialog center={newCenter} onClose={() => setNewCenter(undefined)} />}
    </>
  );
}
