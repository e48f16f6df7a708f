import { changeMap, deleteMap, saveCopy } from '@sugarhouse/client/maps/mapActions';
import { useDeleteQuestion } from '@sugarhouse/client/maps/useDeleteQuestion';
import { useRuntime } from '@sugarhouse/client/state/hooks';
import { useIsReadOnly, useOwnRecordStore } from '@sugarhouse/client/store/hooks';
import { recordsOf } from '@sugarhouse/core/maps/document';
import { writeGeoJson } from '@sugarhouse/core/maps/files/writeGeoJson';
import type { MapDocument } from '@sugarhouse/core/records/map';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement, type ReactNode } from 'react';
import { confirm, showError, showToast } from '@/components/ui/overlays';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useAction } from '@/hooks/useAction';
import { saveFile } from '@/services/files';
import { NameSheet } from './NameSheet';

interface Props {
  document: MapDocument;
  onClose: () => void;
  onDeleted?: () => void;
  /** More rows, above Delete. */
  children?: ReactNode;
}

export function MapMenu({ document, onClose, onDeleted, children }: Props): ReactElement {
  const { id, name } = document.map;
  const store = useOwnRecordStore();
  const canEdit = !useIsReadOnly();
  const { newId } = useRuntime();
  const deleteQuestion = useDeleteQuestion(document);
  const [isRenaming, setRenaming] = useState(false);

  const duplicating = useAction(async () => {
    await saveCopy(store, document, newId);
    onClose();
    showToast({ message: 'A copy is in your maps.' });
  });
  const exporting = useAction(() =>
    saveFile({ name: `${name}.geojson`, mimeType: 'application/geo+json', content: writeGeoJson(document) }),
  );
  const deleting = useAction(async () => {
    if (!(await confirm({ ...deleteQuestion, icon: Trash, danger: true }))) return;
    await deleteMap(store, document);
    onClose();
    onDeleted?.();
    showToast({
      message: `${name} deleted.`,
      action: { label: 'Undo', onPress: () => void store.save(recordsOf(document)).catch(showError) },
    });
  });

  if (isRenaming) {
    return (
      <NameSheet
        title="Rename map"
        action="Save"
        initial={name}
        onClose={onClose}
        onSave={(typed) => changeMap(store, id, { name: typed }).then(onClose)}
      />
    );
  }
  return (
    <Sheet title={name} onClose={onClose}>
      {canEdit && <Row flat icon={Pencil} title="Rename" onPress={() => setRenaming(true)} />}
      {canEdit && <Row flat icon={Copy} title="Duplicate" onPress={duplicating.run} />}
      <Row flat icon={Download} title="Export GeoJSON" onPress={exporting.run} />
      {children}
      {canEdit && <Row flat icon={Trash} tone="danger" title="Delete" onPress={deleting.run} />}
    </Sheet>
  );
}
