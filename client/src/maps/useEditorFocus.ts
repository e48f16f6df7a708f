import { featuresOf } from '@sugarhouse/core/maps/document';
import { centerOf, type Bounds } from '@sugarhouse/core/maps/geodesy';
import type { MapDocument } from '@sugarhouse/core/records/map';
import { useState } from 'react';
import { useOwnRecordStore } from '../store/hooks';
import type { Terrain } from '../terrain/terrain';
import { changeMap } from './mapActions';
import type { Focus } from './surface';
import type { EditorView } from './useMapEditor';
import { openingBounds } from './viewport';

/** Further out than this, nothing can be drawn where it belongs. */
const TOWN_ZOOM = 11;

interface EditorFocus {
  focus: Focus | null;
  setFocus: (focus: Focus | null) => void;
  goTo: (bounds: Bounds) => void;
  /** The map has no place yet, and the view is too wide to draw in. */
  isNowhere: boolean;
}

/** Where an editor's view has been sent. */
export function useEditorFocus(
  document: MapDocument,
  { editor, state }: EditorView,
  terrain: Terrain,
  onError: (error: unknown) => void,
): EditorFocus {
  const ownStore = useOwnRecordStore();
  const [focus, setFocus] = useState<Focus | null>(() => openingBounds(document));

  /** An empty map remembers where it was sent, since nothing drawn on it says where it is. */
  function goTo(bounds: Bounds): void {
    setFocus(bounds);
    if (!editor.isReadOnly && featuresOf(document).length === 0) {
      changeMap(ownStore, editor.mapId, { center: centerOf(bounds) }).catch(onError);
    }
  }
  // A map with no place yet opens on the server's terrain, if it has any.
  const ground = terrain.coverage?.at(-1)?.bounds;
  if (!focus && ground && state.tool === 'select') setFocus(ground);

  const isNowhere = (state.viewport?.zoom ?? Infinity) < TOWN_ZOOM && openingBounds(document) === null;
  return { focus, setFocus, goTo, isNowhere };
}
