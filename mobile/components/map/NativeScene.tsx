import { AREA_FILL_OPACITY, INK } from '@sugarhouse/client/maps/inks';
import { LABEL_HEIGHT, LAYERS, type GlyphMarker, type LabelMarker } from '@sugarhouse/client/maps/markers';
import type { SceneArea, Stroke } from '@sugarhouse/client/maps/scene';
import type { HandleEvents } from '@sugarhouse/client/maps/surface';
import { sceneView } from '@sugarhouse/client/views/sceneView';
import type { Position } from '@sugarhouse/core/maps/geodesy';
import type { LatLon } from '@sugarhouse/core/records/map';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Marker, Polygon, Polyline, type LatLng, type MapMarkerProps } from 'react-native-maps';
import { SvgXml } from 'react-native-svg';
import { typeStyles } from '@/constants/theme';

export const coordinateOf = ([latitude, longitude]: Position): LatLng => ({ latitude, longitude });
export const latLonOf = ({ latitude, longitude }: LatLng): LatLon => [latitude, longitude];

type Stacked = { layer: number };
type Pressable = { events: HandleEvents & { onPress(position: Position): void } };

const FILL_ALPHA = Math.round(AREA_FILL_OPACITY * 255).toString(16);
const SETTLE_MS = 500;

const StrokeShape = (stroke: Stroke & Stacked & { isCasing: boolean }): ReactElement => (
  <Polyline
    coordinates={stroke.points.map(coordinateOf)}
    strokeColor={stroke.color}
    strokeWidth={stroke.width}
    lineDashPattern={stroke.dashes}
    zIndex={stroke.layer + (stroke.isCasing ? 1 : 2)}
  />
);

const AreaShape = ({ polygon, color, layer }: SceneArea & Stacked): ReactElement => (
  <Polygon
    coordinates={polygon.map(coordinateOf)}
    strokeColor={color}
    strokeWidth={2}
    fillColor={color + FILL_ALPHA}
    zIndex={layer}
  />
);

/** Google Maps shows a snapshot of a marker's view, and retakes it every frame until told to stop. */
function SnapshotMarker({ look, ...marker }: MapMarkerProps & { look: string }): ReactElement {
  const [settledLook, setSettledLook] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSettledLook(look), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [look]);
  return (
    <Marker
      anchor={{ x: 0.5, y: 0.5 }}
      stopPropagation
      tracksViewChanges={settledLook !== look}
      {...marker}
    />
  );
}

function GlyphPoint({
  id,
  position,
  svg,
  size,
  layer,
  handleName,
  events,
}: GlyphMarker & Pressable): ReactElement {
  // While it is held, the finger places the marker and the scene must not.
  const [heldAt, setHeldAt] = useState<Position | null>(null);
  return (
    <SnapshotMarker
      look={svg}
      coordinate={coordinateOf(heldAt ?? position)}
      zIndex={layer}
      accessibilityLabel={handleName}
      draggable={Boolean(handleName)}
      onPress={() => (handleName ? events.onHandlePress?.(id) : events.onPress(position))}
      onDragStart={() => setHeldAt(position)}
      onDrag={({ nativeEvent }) => events.onHandleDrag?.(id, latLonOf(nativeEvent.coordinate))}
      onDragEnd={({ nativeEvent }) => {
        setHeldAt(null);
        events.onHandleDrop?.(id, latLonOf(nativeEvent.coordinate));
      }}
    >
      <SvgXml xml={svg} width={size} height={size} />
    </SnapshotMarker>
  );
}

function LabelPoint({ position, text, color, below, events }: LabelMarker & Pressable): ReactElement {
  return (
    <SnapshotMarker
      look={text + color}
      coordinate={coordinateOf(position)}
      zIndex={LAYERS.label}
      onPress={() => events.onPress(position)}
    >
      <View collapsable={false} style={{ paddingTop: below * 2 }}>
        <Text allowFontScaling={false} style={[styles.label, { borderColor: color }]}>
          {text}
        </Text>
      </View>
    </SnapshotMarker>
  );
}

/** A scene on react-native-maps. Its `layer` is the zIndex of its lowest shapes. */
export const NativeScene = sceneView<number, Pressable['events']>({
  Area: AreaShape,
  Stroke: StrokeShape,
  Label: LabelPoint,
  Glyph: GlyphPoint,
});

const styles = StyleSheet.create({
  label: {
    ...typeStyles.chip,
    height: LABEL_HEIGHT,
    lineHeight: LABEL_HEIGHT - 3,
    paddingHorizontal: 6,
    borderWidth: 1.5,
    borderRadius: 8,
    overflow: 'hidden',
    backgroundColor: INK.paper,
    color: INK.text,
  },
});
