import type { Area, Line, Pin } from '../records/map';
import { formatNumber } from '../units/format';

export const PIN_TYPE_NAMES: Record<Pin['type'], string> = {
  pumpHouse: 'Pump house',
  tank: 'Tank',
  gateway: 'Gateway',
  node: 'Node',
  sensor: 'Sensor',
  other: 'Other',
};

export const LINE_KIND_NAMES: Record<Line['lineKind'], string> = { mainline: 'Mainline', lateral: 'Lateral' };

export const STATUS_NAMES: Record<Line['status'], string> = {
  planned: 'Planned',
  existing: 'Existing',
  notTubing: 'Not tubing',
};

/** The sizes that tubing is sold in. */
export const DIAMETERS_IN: Record<Line['lineKind'], readonly number[]> = {
  mainline: [0.5, 0.75, 1, 1.25, 1.5, 2, 3],
  lateral: [3 / 16, 5 / 16],
};

const FRACTIONS = new Map([
  [3 / 16, '3/16'],
  [5 / 16, '5/16'],
  [0.5, '1/2'],
  [0.75, '3/4'],
]);

/** `5/16 in`, `1.25 in`. Tubing is sold by the inch in metric countries too. */
export const diameterName = (diameterIn: number): string =>
  `${FRACTIONS.get(diameterIn) ?? formatNumber(diameterIn, 3)} in`;

type Nameable =
  | Pick<Line, 'kind' | 'name' | 'lineKind'>
  | Pick<Pin, 'kind' | 'name' | 'type'>
  | Pick<Area, 'kind' | 'name'>;

/** What to call a line, pin or area, whether or not it was given a name. */
export function featureName(feature: Nameable): string {
  if (feature.name.trim() !== '') return feature.name;
  if (feature.kind === 'line') return LINE_KIND_NAMES[feature.lineKind];
  if (feature.kind === 'area') return 'Area';
  return feature.type === 'other' ? 'Pin' : PIN_TYPE_NAMES[feature.type];
}

/** `Line 4` after `Line 3`, whatever else the others are called. */
export function nextName(stem: string, others: readonly { name: string }[]): string {
  const highest = others.reduce((found, { name }) => {
    const number = name.startsWith(`${stem} `) ? name.slice(stem.length + 1) : '';
    return /^\d{1,6}$/.test(number) ? Math.max(found, Number(number)) : found;
  }, 0);
  return `${stem} ${highest + 1}`;
}
