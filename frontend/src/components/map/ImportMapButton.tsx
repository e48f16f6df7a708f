import { openMapFile, saveImport } from '@sugarhouse/client/maps/mapActions';
import { useRuntime } from '@sugarhouse/client/state/hooks';
import { useOwnRecordStore } from '@sugarhouse/client/store/hooks';
import { featuresOf } from '@sugarhouse/core/maps/document';
import type { MapFile } from '@sugarhouse/core/maps/files/readMapFile';
import { formatContents } from '@sugarhouse/core/maps/wording';
import type { MapDocument, WoodsMap } from '@sugarhouse/core/records/map';
import { FileUp } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useNavigate } from 'react-router-dom';
import { Banner } from '@/components/ui/Banner';
import { FileButton } from '@/components/ui/FilePicker';
import { FormDialog } from '@/components/ui/FormDialog';
import { Table } from '@/components/ui/Table';
import { useAction } from '@/hooks/useAction';
import { MapThumbnail } from './MapThumbnail';

/** Shows what a GPX, KML or GeoJSON file holds before saving it, as a new map or onto `into`. */
export function ImportMapButton({ into }: { into?: WoodsMap }): ReactElement {
  const navigate = useNavigate();
  const store = useOwnRecordStore();
  const { newId } = useRuntime();
  const [opened, setOpened] = useState<MapFile>();
  const opening = useAction(async (file: File) => {
    const outcome = await openMapFile({ name: file.name, blob: file }, newId);
    if (outcome instanceof Error) throw outcome;
    setOpened(outcome);
  });
  function show(document: MapDocument): void {
    setOpened(undefined);
    void navigate(`/maps/${(into ?? document.map).id}`, {
      state: into && { featureId: featuresOf(document)[0]?.id },
    });
  }

  return (
    <>
      <FileButton
        label={into ? 'Add from a file' : 'Import a file'}
        title="GPX, KML or GeoJSON"
        icon={FileUp}
        look={into ? 'quiet' : 'outline'}
        className={into && 'max-sm:px-2'}
        busy={opening.isBusy}
        onFile={opening.run}
      />
      {opened && (
        <FormDialog
          title="Import a file"
          isDirty={false}
          saveLabel={into ? 'Add to this map' : 'Import as a new map'}
          save={() => saveImport(store, opened.document, into)}
          onSaved={() => show(opened.document)}
          onClose={() => setOpened(undefined)}
        >
          <div className="flex items-center gap-4">
            <MapThumbnail document={opened.document} />
            <p className="min-w-0 wrap-anywhere">
              <strong className="block">{opened.document.map.name}</strong>
              {formatContents(opened.document)}
            </p>
          </div>
          {opened.findings.length === 0 ? (
            <Banner tone="success" message="The whole file was read." />
          ) : (
            <Table
              label="Notes on the file"
              rows={[...opened.findings.entries()]}
              keyOf={([index]) => index}
              pageSize={5}
              columns={[{ title: 'Worth knowing', cell: ([, { message }]) => message }]}
            />
          )}
        </FormDialog>
      )}
    </>
  );
}
