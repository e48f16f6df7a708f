import { overlayScene } from '@sugarhouse/client/maps/editorScenes';
import { INK } from '@sugarhouse/client/maps/inks';
import { useEditorFocus } from '@sugarhouse/client/maps/useEditorFocus';
import { useMapEditor } from '@sugarhouse/client/maps/useMapEditor';
import { openingBounds, PLACE_RADIUS_M } from '@sugarhouse/client/maps/viewport';
import { useUnits } from '@sugarhouse/client/state/hooks';
import { useTerrain } from '@sugarhouse/client/terrain/useTerrain';
import { useTerrainStatus } from '@sugarhouse/client/terrain/useTerrainStatus';
import { LeafletMap } from '@sugarhouse/client/views/LeafletMap';
import { positionsOf } from '@sugarhouse/core/maps/document';
import { boundsAround, boundsOf } from '@sugarhouse/core/maps/geodesy';
import type { LatLon, MapDocument } from '@sugarhouse/core/records/map';
import { Search } from 'lucide-react';
import { useEffect, useEffectEvent, useMemo, useState, type CSSProperties, type ReactElement } from 'react';
import { useLocation } from 'react-router-dom';
import { Banner } from '@/components/ui/Banner';
import { showError } from '@/components/ui/overlays';
import { useUnloadWarning } from '@/hooks/useUnloadWarning';
import { ContentsPanel } from './ContentsPanel';
import { CursorReadout } from './CursorReadout';
import { DetailsForm } from './FeatureForms';
import { FeaturePanel } from './FeaturePanel';
import { Tools, ViewControls } from './MapControls';
import { MouseEditing } from './MouseEditing';
import { PlaceSearch } from './PlaceSearch';
import { SketchPanel } from './SketchPanel';
import { SlopeLegend, TerrainNotice } from './TerrainNotes';
import { useShortcuts } from './useShortcuts';

const CLEAR_OF_CONTROLS = { top: 76, right: 68, bottom: 92, left: 32 };
const SELECTED_INK = { '--selected': INK.selected } as CSSProperties;

/** The map with its panel. A link to it may carry the `featureId` to select as its state. */
export function Workspace({ document }: { document: MapDocument }): ReactElement {
  const { map } = document;
  const units = useUnits();
  const terrain = useTerrain(map);
  const view = useMapEditor(map.id, terrain);
  const { editor, state, surface } = view;
  const { tool, selected, viewport } = state;
  const { focus, setFocus, goTo, isNowhere } = useEditorFocus(document, view, terrain, showError);
  const terrainStatus = useTerrainStatus(map, viewport);
  const [editedId, setEditedId] = useState<string>();
  useShortcuts(editor);
  useUnloadWarning(editor.canFinish);

  // The handles are Geoman's, so the scene brings none.
  const overlay = useMemo(() => {
    const scene = overlayScene(state, false, units);
    return { ...scene, marks: scene.marks.filter(({ handleName }) => !handleName) };
  }, [state, units]);

  function show(featureId: string): void {
    editor.select(featureId);
    if (editor.state.selected) setFocus(boundsOf(positionsOf(editor.state.selected)));
  }
  const linkedId: string | undefined = useLocation().state?.featureId;
  const showLinked = useEffectEvent(show);
  useEffect(() => void (linkedId && showLinked(linkedId)), [linkedId]);

  async function click(position: LatLon): Promise<void> {
    if (tool !== 'select' && tool !== 'pin') return;
    await editor.tap(position);
    // A new pin has no type or name yet.
    if (tool === 'pin') setEditedId(editor.state.selected?.id);
  }

  const whole = useMemo(() => openingBounds(document), [document]);
  const isSimulated = terrain.source === 'sample';
  return (
    <div data-testid="map-editor" className="flex min-h-0 flex-1 max-md:flex-col">
      <div
        data-testid="map-canvas"
        data-tool={tool}
        style={SELECTED_INK}
        className="@container relative min-h-0 flex-1"
      >
        <LeafletMap
          map={map}
          scene={surface.scene}
          overlay={overlay}
          focus={focus}
          padding={CLEAR_OF_CONTROLS}
          onViewportChange={surface.onViewportChange}
          onSelect={(_id, position) => void click(position)}
        >
          <MouseEditing editor={editor} state={state} />
          <CursorReadout terrain={terrain} />
        </LeafletMap>
        {viewport && (
          <ViewControls
            viewport={viewport}
            onZoom={(zoom) => setFocus({ zoom })}
            onShowAll={whole ? () => setFocus({ ...whole }) : undefined}
          />
        )}
        <Tools {...view} />
        <div className="pointer-events-none absolute inset-x-3 top-3 flex flex-col items-start gap-2 *:pointer-events-auto *:shadow-md">
          <PlaceSearch onPick={({ position }) => goTo(boundsAround(position, PLACE_RADIUS_M))} />
          {isNowhere ? (
            <Banner icon={Search} message="Where are your woods? Search for the nearest town." />
          ) : (
            <TerrainNotice status={terrainStatus} isSimulated={isSimulated} />
          )}
        </div>
      </div>
      <aside
        aria-label="Details"
        className="flex flex-col border-border bg-card max-md:h-2/5 max-md:border-t md:w-80 md:border-l xl:w-88"
      >
        {/* Keyed, so that a sheet opens at its top however far the list was scrolled. */}
        <div key={`${tool} ${selected?.id}`} className="relative flex-1 space-y-3 overflow-y-auto p-4">
          {state.error && <Banner tone="danger" message={state.error} />}
          {tool !== 'select' ? (
            <SketchPanel {...view} tool={tool} />
          ) : selected ? (
            <FeaturePanel
              key={selected.id}
              editor={editor}
              feature={selected}
              onEdit={() => setEditedId(selected.id)}
            />
          ) : (
            <ContentsPanel document={document} onPick={({ id }) => show(id)} />
          )}
        </div>
        {viewport && terrainStatus.state === 'ready' && !isNowhere && (
          <SlopeLegend viewport={viewport} isSimulated={isSimulated} />
        )}
      </aside>
      {selected && selected.id === editedId && (
        <DetailsForm editor={editor} feature={selected} onClose={() => setEditedId(undefined)} />
      )}
    </div>
  );
}
