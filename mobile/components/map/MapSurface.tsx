import { hitTest, useFraming, type MapSurfaceProps } from '@sugarhouse/client/maps/surface';
import {
  FIT_PADDING,
  MAPLE_COUNTRY,
  MIN_ZOOM,
  roomyBounds,
  viewportOf,
} from '@sugarhouse/client/maps/viewport';
import { centerOf, type Bounds, type Position } from '@sugarhouse/core/maps/geodesy';
import { MAX_TERRAIN_ZOOM } from '@sugarhouse/core/terrain/tiles';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Region } from 'react-native-maps';
import { TerrainTiles } from '@/components/terrain/TerrainTiles';
import { coordinateOf, latLonOf, NativeScene } from './NativeScene';

function regionOf(bounds: Bounds): Region {
  const { south, west, north, east } = bounds;
  return { ...coordinateOf(centerOf(bounds)), latitudeDelta: north - south, longitudeDelta: east - west };
}

const boundsOfRegion = ({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds => ({
  south: latitude - latitudeDelta / 2,
  west: longitude - longitudeDelta / 2,
  north: latitude + latitudeDelta / 2,
  east: longitude + longitudeDelta / 2,
});

/** A scene on react-native-maps. North stays up, so that arrows and labels need no turning. */
export function MapSurface(props: MapSurfaceProps): ReactElement {
  const { scene, overlay, padding = FIT_PADDING, onSelect, onViewportChange, ...handlers } = props;
  const view = useRef<MapView>(null);
  const [region, setRegion] = useState(() => regionOf(roomyBounds(scene.fit ?? MAPLE_COUNTRY)));
  const [initialRegion] = useState(region);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [loaded, setLoaded] = useState(false);
  const viewport = useMemo(
    () => (width > 0 ? viewportOf(boundsOfRegion(region), width, height) : null),
    [region, width, height],
  );

  const report = useEffectEvent(() => viewport && onViewportChange?.(viewport));
  useEffect(() => void report(), [viewport]);
  useFraming(props, loaded && width > 0, {
    zoom: (zoom) => view.current?.animateCamera({ zoom }),
    pan: (center) => view.current?.animateCamera({ center: coordinateOf(center) }),
    fit: ({ south, west, north, east }) =>
      view.current?.fitToCoordinates([coordinateOf([south, west]), coordinateOf([north, east])], {
        edgePadding: padding,
        animated: false,
      }),
  });

  const press = ([lat, lon]: Position): void => {
    if (viewport) onSelect?.(hitTest(scene, [lat, lon], viewport), [lat, lon]);
  };

  return (
    <MapView
      ref={view}
      testID="map-surface"
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_TERRAIN_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setLoaded(true)}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onRegionChangeComplete={setRegion}
      onPress={({ nativeEvent }) =>
        nativeEvent.action !== 'marker-press' && press(latLonOf(nativeEvent.coordinate))
      }
    >
      <TerrainTiles map={props.map} viewport={viewport} />
      {viewport && <NativeScene scene={scene} viewport={viewport} layer={1} events={{ onPress: press }} />}
      {viewport && overlay && (
        <NativeScene
          scene={overlay}
          viewport={viewport}
          layer={10}
          events={{ ...handlers, onPress: press }}
        />
      )}
    </MapView>
  );
}
