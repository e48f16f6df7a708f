import type { EditorView } from '@sugarhouse/client/maps/useMapEditor';
import { useUnits } from '@sugarhouse/client/state/hooks';
import { lineFigures } from '@sugarhouse/core/maps/lineFigures';
import { formatGrade, formatHeight, formatLength } from '@sugarhouse/core/maps/wording';
import { DEFAULT_TAPS_PER_ACRE, type LinePoint } from '@sugarhouse/core/records/map';
import type { ReactElement } from 'react';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { AreaFigureRow, Figure, FigureRow, LineFigureRow } from './Figures';

const HINTS = {
  line: 'Tap along the line. Its ends snap to lines and pins.',
  area: 'Tap each corner of the stand.',
  measure: 'Tap for an elevation, and again for a distance.',
};
const NOT_YET = '–';

function MeasureRow({ points }: { points: LinePoint[] }): ReactElement {
  const units = useUnits();
  const { lengthM, fall } = lineFigures({ points, heightSource: 'terrain' });
  const elevM = points.at(-1)?.[2] ?? null;
  const missing = points.length < 2 ? NOT_YET : undefined;
  return (
    <FigureRow>
      <Figure label="Distance" value={formatLength(lengthM, units)} />
      <Figure
        label="Elevation"
        value={elevM === null ? null : formatHeight(elevM, units)}
        missing={points.length === 0 ? NOT_YET : undefined}
      />
      <Figure
        label={fall?.flow === 'backward' ? 'Rise' : 'Drop'}
        value={fall && formatHeight(fall.dropM, units)}
        missing={missing}
      />
      <Figure label="Grade" value={fall && formatGrade(fall.gradePct)} missing={missing} />
    </FigureRow>
  );
}

/** The running figures of a line, area or measurement while it is tapped out. */
export function SketchPanel({
  editor,
  state,
  tool,
}: EditorView & { tool: keyof typeof HINTS }): ReactElement {
  const { sketch } = state;
  return (
    <>
      <Text variant="caption">{HINTS[tool]}</Text>
      {tool === 'line' && (
        <LineFigureRow
          line={{ points: sketch, heightSource: 'terrain' }}
          missing={sketch.length < 2 ? NOT_YET : undefined}
        />
      )}
      {tool === 'area' && (
        <AreaFigureRow
          area={{ polygon: sketch.map(([lat, lon]) => [lat, lon]), tapsPerAcre: DEFAULT_TAPS_PER_ACRE }}
        />
      )}
      {tool === 'measure' && <MeasureRow points={sketch} />}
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
