import { downloadFile } from '@sugarhouse/client/browser/download';
import { changeMap, deleteMap, saveCopy } from '@sugarhouse/client/maps/mapActions';
import { useDeleteQuestion } from '@sugarhouse/client/maps/useDeleteQuestion';
import { useRuntime } from '@sugarhouse/client/state/hooks';
import { useOwnRecordStore } from '@sugarhouse/client/store/hooks';
import { recordsOf } from '@sugarhouse/core/maps/document';
import { writeGeoJson } from '@sugarhouse/core/maps/files/writeGeoJson';
import type { MapDocument } from '@sugarhouse/core/records/map';
import { Copy, Download, Pencil, Trash } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useNavigate } from 'react-router-dom';
import { IconButton } from '@/components/ui/Button';
import { confirm, offerUndo, showToast } from '@/components/ui/overlays';
import { useAction } from '@/hooks/useAction';
import { NameDialog } from './NameDialog';

export function MapActions({ document }: { document: MapDocument }): ReactElement {
  const { id, name } = document.map;
  const navigate = useNavigate();
  const store = useOwnRecordStore();
  const { newId } = useRuntime();
  const deleteQuestion = useDeleteQuestion(document);
  const [isRenaming, setRenaming] = useState(false);

  const duplicating = useAction(() =>
    saveCopy(store, document, newId).then(() => showToast({ message: 'A copy is in your maps.' })),
  );
  const exporting = useAction(() =>
    downloadFile({
      name: `${name}.geojson`,
      mimeType: 'application/geo+json',
      content: writeGeoJson(document),
    }),
  );
  const deleting = useAction(async () => {
    if (!(await confirm({ ...deleteQuestion, danger: true }))) return;
    await deleteMap(store, document);
    offerUndo(`${name} deleted.`, () => store.save(recordsOf(document)));
    await navigate('/maps', { replace: true });
  });

  return (
    <div className="flex justify-end">
      <IconButton icon={Pencil} label={`Rename ${name}`} onClick={() => setRenaming(true)} />
      <IconButton icon={Copy} label={`Duplicate ${name}`} onClick={duplicating.run} />
      <IconButton icon={Download} label={`Export ${name} as GeoJSON`} onClick={exporting.run} />
      <IconButton icon={Trash} label={`Delete ${name}`} look="quietDanger" onClick={deleting.run} />
      {isRenaming && (
        <NameDialog
          title="Rename map"
          initial={name}
          save={(typed) => changeMap(store, id, { name: typed })}
          onClose={() => setRenaming(false)}
        />
      )}
    </div>
  );
}
