import { ASK_HEIGHT_UNIT, type HeightUnit } from '@sugarhouse/core/terrain/coverage';
import { METRES_PER_FOOT } from '@sugarhouse/core/units/measures';
import { toProj4 } from 'geotiff-geokeys-to-proj4';
import proj4 from 'proj4';
import { refusal } from './refusal';

export type GeoKeys = Parameters<typeof toProj4>[0] & {
  GTRasterTypeGeoKey?: number;
  GTModelTypeGeoKey?: number;
  GTCitationGeoKey?: string;
  PCSCitationGeoKey?: string;
};

export interface Crs {
  definition: string;
  name: string;
  /** Turns the file's coordinates into the definition's. */
  scale: number;
  isInFeet: boolean;
}

const USER_DEFINED = 32767;
const PROJECTED_MODEL = 1;
const METRES_PER_SURVEY_FOOT = 1200 / 3937;
const GRS80_RADIUS_M = 6_378_137;
const REPROJECT = 'Reproject it to NAD83 or WGS 84, in UTM or degrees, and add it again.';

const isFoot = (metres: number): boolean => Math.abs(metres - METRES_PER_FOOT) < 1e-3;
const epsgCode = (code: number | undefined): number | undefined =>
  code && code !== USER_DEFINED ? code : undefined;

function crsFromKeys(keys: GeoKeys): Omit<Crs, 'name' | 'isInFeet'> | null {
  const projected = epsgCode(keys.ProjectedCSTypeGeoKey);
  // Given both codes, the library takes the geographic one and reads metres as degrees.
  const { GeographicTypeGeoKey, ...withoutGeographic } = keys;
  const {
    proj4: definition,
    conversionParameters,
    isGCS,
    errors,
  } = toProj4(projected ? withoutGeographic : keys);
  if (errors.CRSNotSupported || errors.conversionNotSupported || errors.coordinateTransformationNotSupported)
    return null;
  if (errors.ProjLinearUnitsGeoKeyNotSupported || errors.ProjLinearUnitSizeGeoKeyNotDefined) return null;
  if (isGCS && (keys.GTModelTypeGeoKey === PROJECTED_MODEL || !GeographicTypeGeoKey)) return null;
  // The library leaves out which origin an oblique Mercator has. Michigan's is the one that producers meet.
  const isOblique = definition.includes('+proj=omerc');
  if (isOblique && !definition.includes('+lonc=-86 ')) return null;
  const complete = isOblique ? `${definition} +no_uoff` : definition;
  // With a unit key the library scales the coordinates, yet leaves the code's own unit in the definition.
  const isScaled = keys.ProjLinearUnitsGeoKey !== undefined;
  return {
    definition: complete.replace(isScaled ? / \+(axis|to_meter)=\S+/g : / \+axis=\S+/, ''),
    scale: conversionParameters.x,
  };
}

function parsed(definition: string): { a?: number; to_meter?: number; datum_params?: unknown } | null {
  try {
    return new proj4.Proj(definition) as object;
  } catch {
    return null;
  }
}

export function readCrs(keys: GeoKeys): Crs {
  const code = epsgCode(keys.ProjectedCSTypeGeoKey ?? keys.GeographicTypeGeoKey);
  const name = code ? `EPSG:${code}` : (keys.GTCitationGeoKey?.split('|')[0]?.slice(0, 80) ?? 'unnamed');
  // ArcGIS writes a projection that has no code as WKT in the citation.
  const esriText = /ESRI PE String = (.+\])/.exec(keys.PCSCitationGeoKey ?? '')?.[1];
  const crs = crsFromKeys(keys) ?? (esriText ? { definition: esriText, scale: 1 } : null);
  const projection = crs && parsed(crs.definition);
  if (!crs || !projection) throw refusal(`has an unknown projection (${name}). ${REPROJECT}`);
  if (projection.a !== GRS80_RADIUS_M && !projection.datum_params) {
    throw refusal(
      `is on an older datum (${name}), which would put the ground in the wrong place. ${REPROJECT}`,
    );
  }
  return { ...crs, name, isInFeet: isFoot(crs.scale * (projection.to_meter ?? 1)) };
}

const NAMED_UNITS: [spelling: RegExp, metres: number][] = [
  [/^(m|meters?|m[eè]tres?)$/, 1],
  [/^(us(survey)?(ft|foot|feet)|(ft|foot|feet)us|survey(foot|feet))$/, METRES_PER_SURVEY_FOOT],
  [/^(international)?(ft|foot|feet)$/, METRES_PER_FOOT],
  [/^(cm|centimet(er|re)s?)$/, 0.01],
];

function statedMetresPerUnit(keys: GeoKeys, bandUnit: string): number | undefined {
  if (bandUnit !== '') {
    const spelling = bandUnit.toLowerCase().replace(/[\s_.()-]/g, '');
    const metres = NAMED_UNITS.find(([pattern]) => pattern.test(spelling))?.[1];
    if (metres) return metres;
    throw refusal(`holds values in “${bandUnit.slice(0, 40)}”, so it is not elevation.`);
  }
  // The unit key comes first: many files name the metre CRS of NAVD88 and then say feet.
  const { VerticalUnitsGeoKey, VerticalCSTypeGeoKey } = keys;
  for (const key of [{ VerticalUnitsGeoKey }, { VerticalCSTypeGeoKey }]) {
    const { conversionParameters, errors } = toProj4(key);
    if (epsgCode(Object.values(key)[0]) && Object.keys(errors).length === 0) return conversionParameters.z;
  }
  return undefined;
}

/** Metres in one of the file's height units. `given` overrides the file. */
export function metresPerHeightUnit(keys: GeoKeys, crs: Crs, bandUnit: string, given?: HeightUnit): number {
  if (given) return given === 'feet' ? METRES_PER_FOOT : 1;
  const stated = statedMetresPerUnit(keys, bandUnit);
  // Such files come both ways, and the wrong guess makes every grade wrong by 3.28 times.
  if (!stated && crs.isInFeet)
    throw refusal(`is laid out in feet but does not name its height unit. ${ASK_HEIGHT_UNIT}`);
  return stated ?? 1;
}

export const heightUnitOf = (metresPerUnit: number): HeightUnit =>
  isFoot(metresPerUnit) ? 'feet' : 'metres';
