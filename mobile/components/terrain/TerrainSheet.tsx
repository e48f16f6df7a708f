import { useSavedArea } from '@sugarhouse/client/terrain/useSavedArea';
import { useTerrain } from '@sugarhouse/client/terrain/useTerrain';
import type { TerrainView } from '@sugarhouse/client/terrain/useTerrainStatus';
import { documentBounds, featuresOf } from '@sugarhouse/core/maps/document';
import type { MapDocument } from '@sugarhouse/core/records/map';
import { overlapOf } from '@sugarhouse/core/terrain/tiles';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Sheet } from '@/components/ui/Sheet';
import { AddTerrain } from './AddTerrain';
import { SaveArea } from './SaveArea';
import { TerrainLegend } from './TerrainLegend';

export interface TerrainProps {
  document: MapDocument;
  viewport: TerrainView | null;
}

/** The legend, saving the map's area for use with no signal, and adding elevation files. Mount it to open it. */
export function TerrainSheet({
  document,
  viewport,
  onClose,
}: TerrainProps & { onClose: () => void }): ReactElement {
  const { source, coverage } = useTerrain(document.map);
  const isDrawn = featuresOf(document).length > 0;
  const [bounds] = useState(() => (isDrawn ? documentBounds(document) : (viewport?.bounds ?? null)));
  const area = useSavedArea(document.map, source === 'sample' ? null : bounds);
  const isInView = viewport && coverage?.some((patch) => overlapOf(patch.bounds, viewport.bounds));
  return (
    <Sheet title="Terrain" onClose={onClose}>
      {source === 'sample' && (
        <Banner message="This hillside is simulated. It is drawn on this device and needs no signal." />
      )}
      {isInView && <TerrainLegend zoom={viewport.zoom} />}
      {area.state !== 'noTerrain' && <SaveArea area={area} subject={isDrawn ? 'this map' : 'this view'} />}
      {source === 'own' && <AddTerrain isFirst={!isInView} />}
      {source === 'shared' && !isInView && (
        <Banner tone="neutral" message="No terrain was shared for this place." />
      )}
    </Sheet>
  );
}
