import type { MapEditor, Tool } from '@sugarhouse/client/maps/mapEditor';
import type { Feature } from '@sugarhouse/core/maps/document';
import { featureName } from '@sugarhouse/core/maps/names';
import { useEffect } from 'react';
import { offerUndo } from '@/components/ui/overlays';

export const TOOL_KEYS: Record<Tool, string> = { select: 'v', line: 'l', pin: 'p', area: 'a', measure: 'm' };

export async function deleteFeature(editor: MapEditor, feature: Feature): Promise<void> {
  if (await editor.remove(feature.id))
    offerUndo(`${featureName(feature)} deleted.`, () => editor.change(feature.id, { deleted: false }));
}

function actionOf(editor: MapEditor, event: KeyboardEvent): (() => unknown) | undefined {
  const key = event.key.toLowerCase();
  const { selected, sketch } = editor.state;
  if (event.ctrlKey || event.metaKey) return key === 'z' && !event.shiftKey ? () => editor.undo() : undefined;
  if (event.altKey) return undefined;
  if (key === 'escape') return () => editor.select(null);
  if (key === 'enter' && editor.canFinish && !(event.target as Element).closest('button, a'))
    return () => editor.finish();
  if (key === 'backspace' || key === 'delete') {
    if (sketch.length > 0) return () => editor.undo();
    // A held Backspace must not run on from a sketch into what is saved.
    return selected && !event.repeat ? () => deleteFeature(editor, selected) : undefined;
  }
  const tool = (Object.keys(TOOL_KEYS) as Tool[]).find((each) => TOOL_KEYS[each] === key);
  return tool && (() => editor.chooseTool(tool));
}

export function useShortcuts(editor: MapEditor): void {
  useEffect(() => {
    function onKeyDown(event: KeyboardEvent): void {
      const isBusyElsewhere =
        (event.target as Element).closest('input, textarea, select') ?? document.querySelector('dialog');
      const action = isBusyElsewhere || editor.state.held ? undefined : actionOf(editor, event);
      if (!action) return;
      event.preventDefault();
      void action();
    }
    // Ahead of Leaflet, which keeps Escape and the keys that it knows to itself.
    window.addEventListener('keydown', onKeyDown, true);
    return () => window.removeEventListener('keydown', onKeyDown, true);
  }, [editor]);
}
