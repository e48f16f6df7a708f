import { INK } from '@sugarhouse/client/maps/inks';
import { EMPTY_SCENE, type MapScene } from '@sugarhouse/client/maps/scene';
import { PLACE_RADIUS_M, type Viewport } from '@sugarhouse/client/maps/viewport';
import { boundsAround, centerOf } from '@sugarhouse/core/maps/geodesy';
import { newMap, unsaved } from '@sugarhouse/core/maps/makers';
import { formatPosition } from '@sugarhouse/core/maps/wording';
import { mapSchema } from '@sugarhouse/core/records/map';
import { useMemo, useState, type ReactElement } from 'react';
import { MapCanvas } from '@/components/map/MapCanvas';
import { TerrainNotice } from '@/components/terrain/TerrainNotice';
import { Button } from '@/components/ui/Button';
import { Screen, ScreenFrame } from '@/components/ui/Screen';
import { ErrorState } from '@/components/ui/States';
import { useNav, useParams } from '@/navigation/hooks';
import { NewMapSheet } from './NameSheet';

const UNSTARTED = { map: unsaved(newMap({ id: 'unstarted', name: '' })), lines: [], pins: [], areas: [] };

/** Where a search lands. Looking around makes no map until one is started. */
export default function MapPlaceScreen(): ReactElement {
  const navigation = useNav();
  const { lat, lon, name } = useParams<'MapPlace'>();
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [isNaming, setNaming] = useState(false);
  const place = useMemo(() => mapSchema.shape.center.safeParse([Number(lat), Number(lon)]).data, [lat, lon]);
  const scene = useMemo(
    (): MapScene =>
      place
        ? {
            ...EMPTY_SCENE,
            marks: [{ id: 'place', position: place, shape: 'dot', color: INK.pin, label: name }],
            fit: boundsAround(place, PLACE_RADIUS_M),
          }
        : EMPTY_SCENE,
    [place, name],
  );

  if (!place) {
    return (
      <Screen title="Place">
        <ErrorState title="No such place" message="Go back and search again." />
      </Screen>
    );
  }
  return (
    <ScreenFrame
      title={name ?? formatPosition(place)}
      eyebrow="Move the map to your woods"
      footer={<Button label="Start a map here" onPress={() => setNaming(true)} />}
    >
      <MapCanvas
        map={UNSTARTED.map}
        notice={<TerrainNotice document={UNSTARTED} viewport={viewport} />}
        scene={scene}
        onViewportChange={setViewport}
      />
      {isNaming && (
        <NewMapSheet
          name={name ?? 'My woods'}
          center={viewport ? centerOf(viewport.bounds) : place}
          onCreated={(mapId) => navigation.replace('MapEditor', { mapId })}
          onClose={() => setNaming(false)}
        />
      )}
    </ScreenFrame>
  );
}
