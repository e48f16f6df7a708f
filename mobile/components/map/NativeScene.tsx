import { AREA_FILL_OPACITY, CASING_WIDTH, DASHES, INK } from '@sugarhouse/client/maps/inks';
import {
  LABEL_HEIGHT,
  LAYERS,
  placeMarkers,
  type GlyphMarker,
  type LabelMarker,
} from '@sugarhouse/client/maps/markers';
import { strokesOf, type MapScene, type SceneArea, type SceneLine } from '@sugarhouse/client/maps/scene';
import type { HandleEvents } from '@sugarhouse/client/maps/surface';
import type { Viewport } from '@sugarhouse/client/maps/viewport';
import type { Position } from '@sugarhouse/core/maps/geodesy';
import type { LatLon } from '@sugarhouse/core/records/map';
import { memo, useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Marker, Polygon, Polyline, type LatLng, type MapMarkerProps } from 'react-native-maps';
import { SvgXml } from 'react-native-svg';
import { typeStyles } from '@/constants/theme';

export const coordinateOf = ([latitude, longitude]: Position): LatLng => ({ latitude, longitude });
export const latLonOf = ({ latitude, longitude }: LatLng): LatLon => [latitude, longitude];

type Stacked = { depth: number };
type Pressable = { onPress(position: Position): void };

const FILL_ALPHA = Math.round(AREA_FILL_OPACITY * 255).toString(16);
const SETTLE_MS = 500;

const LineShape = memo(function LineShape({
  points,
  gaps,
  dashed,
  color,
  width,
  depth,
}: SceneLine & Stacked) {
  return (
    <>
      <Polyline
        coordinates={points.map(coordinateOf)}
        strokeColor={INK.paper}
        strokeWidth={width + CASING_WIDTH}
        zIndex={depth + 1}
      />
      {strokesOf({ points, gaps, dashed }).map((stroke, at) => (
        <Polyline
          key={at}
          coordinates={stroke.points.map(coordinateOf)}
          strokeColor={color}
          strokeWidth={width}
          lineDashPattern={stroke.dashed ? DASHES : undefined}
          zIndex={depth + 2}
        />
      ))}
    </>
  );
});

const AreaShape = memo(function AreaShape({ polygon, color, depth }: SceneArea & Stacked) {
  return (
    <Polygon
      coordinates={polygon.map(coordinateOf)}
      strokeColor={color}
      strokeWidth={2}
      fillColor={color + FILL_ALPHA}
      zIndex={depth}
    />
  );
});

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
  ...events
}: GlyphMarker & HandleEvents & Pressable): ReactElement {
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

function LabelPoint({ position, text, color, below, onPress }: LabelMarker & Pressable): ReactElement {
  return (
    <SnapshotMarker
      look={text + color}
      coordinate={coordinateOf(position)}
      zIndex={LAYERS.label}
      onPress={() => onPress(position)}
    >
      <View collapsable={false} style={{ paddingTop: below * 2 }}>
        <Text allowFontScaling={false} style={[styles.label, { borderColor: color }]}>
          {text}
        </Text>
      </View>
    </SnapshotMarker>
  );
}

type Props = { scene: MapScene; viewport: Viewport } & Stacked & Pressable & HandleEvents;

export function NativeScene({ scene, viewport, depth, ...events }: Props): ReactElement {
  const { glyphs, labels } = useMemo(() => placeMarkers(scene, viewport), [scene, viewport]);
  const shapes = useMemo(
    () => [
      ...scene.areas.map((area) => <AreaShape key={area.id} {...area} depth={depth} />),
      ...scene.lines.map((line) => <LineShape key={line.id} {...line} depth={depth} />),
    ],
    [scene, depth],
  );
  return (
    <>
      <>{shapes}</>
      {labels.map((label) => (
        <LabelPoint key={label.id} {...label} onPress={events.onPress} />
      ))}
      {glyphs.map((glyph) => (
        <GlyphPoint key={glyph.id} {...glyph} {...events} />
      ))}
    </>
  );
}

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
