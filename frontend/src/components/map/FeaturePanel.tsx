import type { MapEditor } from '@sugarhouse/client/maps/mapEditor';
import { figuresOfFeature } from '@sugarhouse/client/maps/shownFigures';
import { useUnits } from '@sugarhouse/client/state/hooks';
import type { Feature } from '@sugarhouse/core/maps/document';
import { lineFigures } from '@sugarhouse/core/maps/lineFigures';
import { featureName } from '@sugarhouse/core/maps/names';
import { describeFeature, heightsNote, lineNotes } from '@sugarhouse/core/maps/wording';
import type { Line } from '@sugarhouse/core/records/map';
import { Pencil, Trash, X } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button, IconButton } from '@/components/ui/Button';
import { SyncChip } from '@/components/ui/Chip';
import { HeightsForm } from './FeatureForms';
import { Figures } from './Figures';
import { deleteFeature } from './useShortcuts';

const RESHAPE_HINT =
  'Drag a point to move it, or a small one to add a point. Right-click a point to remove it.';

function LineNotes({ editor, line }: { editor: MapEditor; line: Line }): ReactElement {
  const units = useUnits();
  const [isTyping, setTyping] = useState(false);
  const isFromTerrain = line.heightSource === 'terrain' && lineFigures(line).fall !== null;
  return (
    <>
      {lineNotes(line, units).map(({ tone, text }) => (
        <Banner key={text} tone={tone} message={text} />
      ))}
      {isFromTerrain ? (
        <p className="text-muted">{heightsNote(line, units)}</p>
      ) : (
        <Banner
          tone="neutral"
          message={heightsNote(line, units)}
          action={{ label: 'Type heights', onClick: () => setTyping(true) }}
        />
      )}
      {isTyping && <HeightsForm editor={editor} feature={line} onClose={() => setTyping(false)} />}
    </>
  );
}

export function FeaturePanel({
  editor,
  feature,
  onEdit,
}: {
  editor: MapEditor;
  feature: Feature;
  onEdit: () => void;
}): ReactElement {
  const units = useUnits();
  return (
    <div data-testid={`${feature.kind}-sheet`} className="flex flex-col gap-3">
      <div className="flex items-start justify-between gap-2">
        <div className="min-w-0">
          <h2 className="text-lg font-bold wrap-anywhere">
            {featureName(feature)} <SyncChip recordId={feature.id} />
          </h2>
          <p className="text-muted">{describeFeature(feature, units)}</p>
        </div>
        <IconButton icon={X} label="Back to the list" onClick={() => editor.select(null)} />
      </div>
      <Figures figures={figuresOfFeature(feature, units, editor.isReadingHeights(feature.id))} />
      {feature.kind === 'line' && <LineNotes editor={editor} line={feature} />}
      {feature.kind === 'pin' && feature.note && (
        <p className="whitespace-pre-wrap wrap-anywhere">{feature.note}</p>
      )}
      <div className="flex gap-2">
        <Button label={`Edit ${feature.kind}`} icon={Pencil} className="flex-1" onClick={onEdit} />
        <Button
          label="Delete"
          icon={Trash}
          look="quietDanger"
          onClick={() => void deleteFeature(editor, feature)}
        />
      </div>
      <p className="text-xs text-muted">
        {feature.kind === 'pin' ? 'Drag the pin to move it.' : RESHAPE_HINT}
      </p>
    </div>
  );
}
