import { withFieldwork } from '@sugarhouse/client/maps/editorScenes';
import { saveCopy } from '@sugarhouse/client/maps/mapActions';
import { useEditorFocus } from '@sugarhouse/client/maps/useEditorFocus';
import { useMapEditor } from '@sugarhouse/client/maps/useMapEditor';
import { centerToReveal, openingBounds, PLACE_RADIUS_M } from '@sugarhouse/client/maps/viewport';
import { useRuntime } from '@sugarhouse/client/state/hooks';
import { useOwnRecordStore } from '@sugarhouse/client/store/hooks';
import { useTerrain } from '@sugarhouse/client/terrain/useTerrain';
import { positionsOf } from '@sugarhouse/core/maps/document';
import { boundsAround, boundsOf } from '@sugarhouse/core/maps/geodesy';
import type { MapDocument } from '@sugarhouse/core/records/map';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileUp from 'lucide-react-native/icons/file-up';
import Search from 'lucide-react-native/icons/search';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { MapCanvas } from '@/components/map/MapCanvas';
import { PlaceSearch } from '@/components/places/PlaceSearch';
import { TerrainNotice } from '@/components/terrain/TerrainNotice';
import { TerrainSheet } from '@/components/terrain/TerrainSheet';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { showError, showToast } from '@/components/ui/overlays';
import { Row } from '@/components/ui/Row';
import { ScreenFrame } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { useAction } from '@/hooks/useAction';
import { useNav } from '@/navigation/hooks';
import { MapMenu } from '../MapMenu';
import { useMapImport } from '../useMapImport';
import { ContentsSheet } from './ContentsSheet';
import { Dock } from './Dock';
import { DetailsForm } from './FeatureForms';
import { HeightsForm } from './HeightsForm';
import { CONTROLS_PADDING, MapControls } from './MapControls';
import { useFieldwork } from './useFieldwork';

type OpenSheet = 'details' | 'heights' | 'contents' | 'menu' | 'search' | 'terrain';

export function Workspace({ document }: { document: MapDocument }): ReactElement {
  const { map } = document;
  const navigation = useNav();
  const ownStore = useOwnRecordStore();
  const { newId } = useRuntime();
  const terrain = useTerrain(map);
  const view = useMapEditor(map.id, terrain);
  const { editor, state, surface } = view;
  const { selected, viewport } = state;
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const { focus, setFocus, goTo, isNowhere } = useEditorFocus(document, view, terrain, showError);
  const close = (): void => setSheet(null);

  const fieldwork = useFieldwork(editor, goTo, setFocus);
  const importing = useMapImport((added) => {
    close();
    setFocus(openingBounds(added));
  }, map);
  const overlay = useMemo(
    () => withFieldwork(surface.overlay, fieldwork.walk, fieldwork.fix),
    [surface.overlay, fieldwork.walk, fieldwork.fix],
  );

  // A sheet that opens takes room from the map, and must not hide what it describes.
  const reveal = useEffectEvent(() => {
    const center = selected && viewport && centerToReveal(positionsOf(selected), viewport, CONTROLS_PADDING);
    if (center && !state.held) setFocus(center);
  });
  useEffect(() => void reveal(), [viewport?.heightPx]);

  // A new pin has no type or name yet, and a first line needs a place.
  const [toolBefore, setToolBefore] = useState(state.tool);
  if (toolBefore !== state.tool) {
    setToolBefore(state.tool);
    if (toolBefore === 'pin' && selected) setSheet('details');
    else if (isNowhere && state.tool !== 'select') setSheet('search');
  }

  const duplicating = useAction(async () => {
    const mapId = await saveCopy(ownStore, document, newId);
    // The copy opens in the app's own stack, outside the read-only one.
    navigation.getParent()?.navigate('MapEditor', { mapId });
    showToast({ message: 'This copy is yours to edit.' });
  });

  const notice = isNowhere ? (
    <Banner
      icon={Search}
      message="Where are your woods?"
      action={{ label: 'Find them', onPress: () => setSheet('search') }}
    />
  ) : (
    <TerrainNotice document={document} viewport={viewport} />
  );
  const canUndo = (state.canUndo || state.sketch.length > 0) && !fieldwork.walk;
  const actions = (
    <>
      {!editor.isReadOnly && (
        <IconButton icon={Undo2} label="Undo" disabled={!canUndo} onPress={() => void editor.undo()} />
      )}
      <IconButton icon={Ellipsis} label="Map menu" onPress={() => setSheet('menu')} />
    </>
  );
  return (
    <ScreenFrame title={map.name} actions={actions} testID="map-editor">
      <MapCanvas
        map={map}
        {...surface}
        overlay={overlay}
        focus={focus}
        padding={CONTROLS_PADDING}
        notice={notice}
        onSelect={fieldwork.walk ? undefined : surface.onSelect}
      >
        <MapControls
          isCompact={selected !== null || state.tool !== 'select' || fieldwork.walk !== null}
          onList={() => setSheet('contents')}
          onSearch={() => setSheet('search')}
          onTerrain={() => setSheet('terrain')}
          onZoom={(by) => viewport && setFocus({ zoom: Math.round(viewport.zoom) + by })}
          onLocate={fieldwork.locate}
        />
      </MapCanvas>
      <Dock
        view={view}
        fieldwork={fieldwork}
        onEdit={() => setSheet('details')}
        onTypeHeights={() => setSheet('heights')}
        onDuplicate={duplicating.run}
      />

      {sheet === 'details' && selected && <DetailsForm editor={editor} feature={selected} onClose={close} />}
      {sheet === 'heights' && selected?.kind === 'line' && (
        <HeightsForm editor={editor} line={selected} onClose={close} />
      )}
      {sheet === 'contents' && (
        <ContentsSheet
          document={document}
          onClose={close}
          onShowAll={() => {
            close();
            setFocus(openingBounds(document));
          }}
          onPick={async (feature) => {
            close();
            await editor.chooseTool('select');
            if (editor.state.tool === 'select') editor.select(feature.id);
            setFocus(boundsOf(positionsOf(feature)));
          }}
        />
      )}
      {sheet === 'menu' && !importing.sheet && (
        <MapMenu
          document={document}
          onClose={close}
          onDeleted={() => navigation.popTo('Tabs', { screen: 'Map' })}
        >
          {!editor.isReadOnly && (
            <Row
              flat
              icon={FileUp}
              title="Add from a file"
              subtitle="GPX, KML or GeoJSON"
              onPress={importing.start}
            />
          )}
        </MapMenu>
      )}
      {sheet === 'terrain' && <TerrainSheet document={document} viewport={viewport} onClose={close} />}
      {sheet === 'search' && (
        <Sheet
          title="Go to a place"
          onClose={close}
          footer={
            <Button
              label="Use my location"
              look="outline"
              onPress={() => {
                close();
                fieldwork.locate();
              }}
            />
          }
        >
          <PlaceSearch
            autoFocus
            onPick={({ position }) => {
              close();
              goTo(boundsAround(position, PLACE_RADIUS_M));
            }}
          />
        </Sheet>
      )}
      {importing.sheet}
    </ScreenFrame>
  );
}
