import type { Area } from '../records/map';
import { findStands } from './areas/stands';
import { localPlane, pathLengthM } from './geodesy';
import { newArea, unsaved } from './makers';

export interface AreaFigures {
  acres: number;
  estTaps: number;
  perimeterM: number;
}

type Outlined = Pick<Area, 'polygon'>;

const measured = new WeakMap<object, number>();

/** Measured as the bill of materials measures: overlaps count once, and both loops of a crossed outline count. */
function acresOf(areas: readonly Outlined[], version: object): number {
  let acres = measured.get(version);
  if (acres === undefined) {
    const closed = areas
      .filter(({ polygon }) => polygon.length >= 3)
      .map(({ polygon }, index) => unsaved(newArea({ id: `${index}`, mapId: '', polygon })));
    const stands = closed[0] ? findStands(closed, localPlane(closed[0].polygon[0]!)) : [];
    measured.set(version, (acres = stands.reduce((sum, stand) => sum + stand.acres, 0)));
  }
  return acres;
}

export function areaFigures({ polygon, tapsPerAcre }: Pick<Area, 'polygon' | 'tapsPerAcre'>): AreaFigures {
  const acres = acresOf([{ polygon }], polygon);
  return {
    acres,
    estTaps: Math.round(acres * tapsPerAcre),
    perimeterM: pathLengthM([...polygon, ...polygon.slice(0, 1)]),
  };
}

/** A map's acreage. */
export const totalAcres = (areas: readonly Outlined[]): number => acresOf(areas, areas);
