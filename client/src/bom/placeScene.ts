import type { Place } from '@sugarhouse/core/bom/place';
import { featuresOf, positionsOf, type Feature } from '@sugarhouse/core/maps/document';
import { boundsOf } from '@sugarhouse/core/maps/geodesy';
import { featureName } from '@sugarhouse/core/maps/names';
import type { MapDocument } from '@sugarhouse/core/records/map';
import { INK } from '../maps/inks';
import { sceneOfFeatures, type MapScene } from '../maps/scene';

/** More dots than this would hide the lines that they stand on. */
const MAX_SPOTS = 300;

/** What helps to find one's way on a small map. Laterals and sensors would only crowd it. */
function isLandmark(feature: Feature): boolean {
  if (feature.kind === 'pin') return feature.type === 'tank' || feature.type === 'pumpHouse';
  return feature.kind === 'area' || feature.lineKind === 'mainline';
}

/** The map faded, with the place of an item or finding picked out and framed. */
export function placeScene(document: MapDocument, { featureIds, spots }: Place): MapScene {
  const ids = new Set(featureIds);
  const features = featuresOf(document);
  const chosen = features.filter(({ id }) => ids.has(id));
  const others = features.filter((feature) => !ids.has(feature.id) && isLandmark(feature));
  const marked = spots.length <= MAX_SPOTS ? spots : [];
  const colorOf = (id: string) => (ids.has(id) ? INK.selected : INK.faded);
  return {
    ...sceneOfFeatures([...others, ...chosen], {
      line: (line) => ({
        color: colorOf(line.id),
        flow: undefined,
        label: ids.has(line.id) && line.lineKind === 'mainline' ? featureName(line) : undefined,
      }),
      pin: ({ id }) => ({ color: colorOf(id), ...(!ids.has(id) && { label: undefined }) }),
      area: ({ id }) => ({ color: colorOf(id) }),
    }),
    marks: marked.map((position, index) => ({
      id: `spot:${index}`,
      position,
      shape: 'dot',
      color: INK.text,
    })),
    fit: boundsOf((chosen.length > 0 ? chosen : features).flatMap(positionsOf)),
  };
}
