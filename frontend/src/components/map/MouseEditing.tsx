import type { EditorView } from '@sugarhouse/client/maps/useMapEditor';
import { useLayoutEffect, useReducer, useState } from 'react';
import { useMap } from 'react-leaflet';
import { drawInto, hideHandlesFromKeyboard, reshapeIn } from './geoman';

const SHAPES = { line: 'Line', measure: 'Line', area: 'Polygon', pin: null, select: null } as const;

/** Keeps Geoman in the mode that the editor's state calls for. */
export function MouseEditing({ editor, state: { tool, selected, held } }: Omit<EditorView, 'surface'>): null {
  const map = useMap();
  // Geoman starts afresh from the editor's state after each gesture, also when saving it failed.
  const [round, restart] = useReducer((count: number) => count + 1, 0);
  // Heights or a sync may replace the feature under a drag, and new handles then would drop it.
  const [handled, setHandled] = useState(selected);
  if (handled !== selected && !held) setHandled(selected);

  // Layout effects end before the map is removed, and Geoman cannot be switched off after that.
  useLayoutEffect(() => hideHandlesFromKeyboard(map), [map]);
  useLayoutEffect(() => {
    const shape = SHAPES[tool];
    if (shape) return drawInto(map, editor, shape, () => void editor.finish().then(restart));
  }, [map, editor, tool, round]);
  useLayoutEffect(() => {
    if (handled) return reshapeIn(map, editor, handled, (saving) => void saving.then(restart));
  }, [map, editor, handled, round]);
  return null;
}
