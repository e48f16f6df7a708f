import { memo, useMemo, type ComponentType, type ReactElement } from 'react';
import { placeMarkers, type GlyphMarker, type LabelMarker } from '../maps/markers';
import { strokesOf, type LineLook, type MapScene, type SceneArea, type Stroke } from '../maps/scene';
import type { Viewport } from '../maps/viewport';

/** How one map library paints each part of a scene. Shapes are given their `Layer`, and markers the `Events`. */
export interface ScenePainters<Layer, Events> {
  Area: ComponentType<SceneArea & { layer: Layer }>;
  Stroke: ComponentType<Stroke & { layer: Layer; isCasing: boolean }>;
  Label: ComponentType<LabelMarker & { events: Events }>;
  Glyph: ComponentType<GlyphMarker & { events: Events }>;
}

export interface SceneViewProps<Layer, Events> {
  scene: MapScene;
  viewport: Viewport;
  layer: Layer;
  events: Events;
}

/** Makes the component that draws a scene with one library's painters, repainting only the shapes that change. */
export function sceneView<Layer, Events>({
  Area,
  Stroke,
  Label,
  Glyph,
}: ScenePainters<Layer, Events>): ComponentType<SceneViewProps<Layer, Events>> {
  const AreaShape = memo(Area);
  const LineShape = memo(function LineShape({ layer, ...line }: LineLook & { layer: Layer }) {
    return strokesOf(line).map((stroke, at) => (
      <Stroke key={at} {...stroke} layer={layer} isCasing={at === 0} />
    ));
  });

  return function SceneView({ scene, viewport, layer, events }): ReactElement {
    const { glyphs, labels } = useMemo(() => placeMarkers(scene, viewport), [scene, viewport]);
    const shapes = useMemo(
      () => [
        ...scene.areas.map((area) => <AreaShape key={area.id} {...area} layer={layer} />),
        ...scene.lines.map((line) => <LineShape key={line.id} {...line} layer={layer} />),
      ],
      [scene, layer],
    );
    return (
      <>
        <>{shapes}</>
        {labels.map((label) => (
          <Label key={label.id} {...label} events={events} />
        ))}
        {glyphs.map((glyph) => (
          <Glyph key={glyph.id} {...glyph} events={events} />
        ))}
      </>
    );
  };
}
