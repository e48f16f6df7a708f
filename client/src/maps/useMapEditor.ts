import { positionsOf } from '@sugarhouse/core/maps/document';
import { midpoint } from '@sugarhouse/core/maps/geodesy';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useRuntime, useUnits } from '../state/hooks';
import { useRecordStore } from '../store/hooks';
import type { Terrain } from '../terrain/terrain';
import { backgroundScene, handleOf, overlayScene } from './editorScenes';
import { MapEditor, type EditorState } from './mapEditor';
import type { MapScene } from './scene';
import type { MapSurfaceProps } from './surface';

export interface EditorView {
  editor: MapEditor;
  state: EditorState;
  /** Spread these on `MapCanvas` or `LeafletMap`. */
  surface: Omit<MapSurfaceProps, 'map'> & { overlay: MapScene };
}

/** The editor of a map whose features `useMapDocument` has loaded. */
export function useMapEditor(mapId: string, terrain: Pick<Terrain, 'elevationsAt'>): EditorView {
  const store = useRecordStore();
  const { newId } = useRuntime();
  const units = useUnits();
  const editor = useMemo(() => new MapEditor(store, mapId, newId), [store, mapId, newId]);
  useEffect(() => editor.open(), [editor]);
  useEffect(() => editor.setTerrain((points) => terrain.elevationsAt(points)), [editor, terrain]);

  const state = useSyncExternalStore(editor.subscribe, editor.getState);
  const scene = useMemo(() => backgroundScene(state.background, units), [state.background, units]);
  const overlay = useMemo(() => overlayScene(state, !editor.isReadOnly, units), [state, editor, units]);

  function pressHandle(id: string): void {
    const handle = handleOf(id);
    if (!handle.isNew || !state.selected) return editor.activatePoint(handle.at);
    const points = positionsOf(state.selected);
    void editor.drop(handle, midpoint(points[handle.at - 1]!, points[handle.at % points.length]!));
  }

  return {
    editor,
    state,
    surface: {
      scene,
      overlay,
      onViewportChange: editor.setViewport,
      onSelect: (_id, position) => void editor.tap(position),
      onHandlePress: pressHandle,
      onHandleDrag: (id, position) => editor.drag(handleOf(id), position),
      onHandleDrop: (id, position) => void editor.drop(handleOf(id), position),
    },
  };
}
