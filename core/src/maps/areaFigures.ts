import { union } from 'polyclip-ts';
import type { Area } from '../records/map';
import { SQUARE_METRES_PER_ACRE } from '../units/measures';
import { pathLengthM, polygonAreaM2, type Position } from './geodesy';

export interface AreaFigures {
  acres: number;
  estTaps: number;
  perimeterM: number;
}

/** The acres that the outlines cover. Overlaps count once, and both loops of a crossed outline count. */
export function coveredAcres(outlines: readonly (readonly Position[])[]): number {
  const polygons = outlines
    .filter((outline) => outline.length >= 3)
    .map((outline) => [outline.map(([lat, lon]): [number, number] => [lat, lon])]);
  let squareMetres = 0;
  for (const rings of polygons.length > 0 ? union(polygons) : []) {
    rings.forEach((ring, index) => (squareMetres += polygonAreaM2(ring) * (index === 0 ? 1 : -1)));
  }
  return squareMetres / SQUARE_METRES_PER_ACRE;
}

const acresByOutline = new WeakMap<Area['polygon'], number>();

export function areaFigures({ polygon, tapsPerAcre }: Pick<Area, 'polygon' | 'tapsPerAcre'>): AreaFigures {
  const acres = acresByOutline.get(polygon) ?? coveredAcres([polygon]);
  acresByOutline.set(polygon, acres);
  return {
    acres,
    estTaps: Math.round(acres * tapsPerAcre),
    perimeterM: pathLengthM([...polygon, ...polygon.slice(0, 1)]),
  };
}

/** A map's acreage. */
export const totalAcres = (areas: readonly Pick<Area, 'polygon'>[]): number =>
  coveredAcres(areas.map(({ polygon }) => polygon));
