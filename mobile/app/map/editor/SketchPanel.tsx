import { figuresOfSketch } from '@sugarhouse/client/maps/shownFigures';
import type { EditorView } from '@sugarhouse/client/maps/useMapEditor';
import { useUnits } from '@sugarhouse/client/state/hooks';
import type { ReactElement } from 'react';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { Figures } from './Figures';

const HINTS = {
  line: 'Tap along the line. Its ends snap to lines and pins.',
  area: 'Tap each corner of the stand.',
  measure: 'Tap for an elevation, and again for a distance.',
};

/** The running figures of a line, area or measurement while it is tapped out. */
export function SketchPanel({
  editor,
  state,
  tool,
}: EditorView & { tool: keyof typeof HINTS }): ReactElement {
  const units = useUnits();
  const { sketch } = state;
  return (
    <>
      <Text variant="caption">{HINTS[tool]}</Text>
      <Figures figures={figuresOfSketch(tool, sketch, units)} />
      <ButtonRow>
        {tool !== 'measure' && <Button label="Cancel" look="outline" onPress={() => editor.select(null)} />}
        <Button
          label="Undo"
          spokenLabel="Undo point"
          look="outline"
          disabled={sketch.length === 0}
          onPress={() => void editor.undo()}
        />
        {tool === 'measure' ? (
          <Button label="Done" grow={1} onPress={() => editor.select(null)} />
        ) : (
          <Button label="Finish" grow={1} disabled={!editor.canFinish} onPress={() => void editor.finish()} />
        )}
      </ButtonRow>
    </>
  );
}
