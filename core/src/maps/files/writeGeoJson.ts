import type { Feature, Geometry, Position } from 'geojson';
import type { Area, LatLon, Line, LinePoint, MapDocument, Pin } from '../../records/map';

const position = ([lat, lon, height]: LatLon | LinePoint): Position =>
  height == null ? [lon, lat] : [lon, lat, height];

const feature = (properties: Record<string, unknown>, geometry: Geometry): Feature => ({
  type: 'Feature',
  properties,
  geometry,
});

function lineFeature(line: Line): Feature {
  const {
    name,
    lineKind: kind,
    diameterIn,
    heightSource,
    heightErrorM,
    typedEndsM,
    gaps,
    taps,
    wetDry,
    status,
  } = line;
  return feature(
    { name, kind, diameterIn, heightSource, heightErrorM, typedEndsM, gaps, taps, wetDry, status },
    { type: 'LineString', coordinates: line.points.map(position) },
  );
}

const pinFeature = ({ name, type, note, status, lat, lon, elevM }: Pin): Feature =>
  feature({ name, type, note, status }, { type: 'Point', coordinates: position([lat, lon, elevM]) });

const areaFeature = ({ name, tapsPerAcre, polygon }: Area): Feature =>
  feature({ name, tapsPerAcre }, { type: 'Polygon', coordinates: [[...polygon, polygon[0]!].map(position)] });

/** A GeoJSON file that any GIS opens, and that `readMapFile` reads back whole. */
export function writeGeoJson({ map, lines, pins, areas }: MapDocument): string {
  return JSON.stringify({
    type: 'FeatureCollection',
    name: map.name,
    sugarhouse: { center: map.center, terrain: map.terrain },
    features: [...lines.map(lineFeature), ...pins.map(pinFeature), ...areas.map(areaFeature)],
  });
}
