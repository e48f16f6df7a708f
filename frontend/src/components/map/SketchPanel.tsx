import type { Tool } from '@sugarhouse/client/maps/mapEditor';
import { figuresOfSketch } from '@sugarhouse/client/maps/shownFigures';
import type { EditorView } from '@sugarhouse/client/maps/useMapEditor';
import { useUnits } from '@sugarhouse/client/state/hooks';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Figures } from './Figures';

const WORDS = {
  line: [
    'New line',
    'Click along the line, and double-click or press Enter to finish. Its ends snap to lines and pins.',
  ],
  area: ['New area', 'Click each corner of the stand, then the first one again.'],
  measure: ['Measure', 'Click for an elevation, and again for a distance.'],
  pin: ['New pin', 'Click the map where the pin goes.'],
};

export function SketchPanel({
  editor,
  state,
  tool,
}: EditorView & { tool: Exclude<Tool, 'select'> }): ReactElement {
  const units = useUnits();
  const [title, hint] = WORDS[tool];
  return (
    <div className="flex flex-col gap-3">
      <h2 className="text-lg font-bold">{title}</h2>
      <p className="text-muted">{hint}</p>
      {tool !== 'pin' && <Figures figures={figuresOfSketch(tool, state.sketch, units)} />}
      <div className="flex gap-2">
        <Button
          label={tool === 'measure' ? 'Done' : 'Cancel'}
          look="outline"
          className="flex-1"
          onClick={() => editor.select(null)}
        />
        {(tool === 'line' || tool === 'area') && (
          <Button
            label="Finish"
            className="flex-2"
            disabled={!editor.canFinish}
            onClick={() => void editor.finish()}
          />
        )}
      </div>
      {tool !== 'pin' && <p className="text-xs text-muted">Backspace takes back a point, and Esc cancels.</p>}
    </div>
  );
}
