import { midpoint } from '@sugarhouse/core/maps/geodesy';
import {
  allStatuses,
  type LineCondition,
  type SensorStatus,
  type SiteStatus,
} from '@sugarhouse/core/monitoring/siteStatus';
import { formatFigure, formatReading } from '@sugarhouse/core/monitoring/wording';
import type { UnitSystem } from '@sugarhouse/core/units/measures';
import { INK } from '../maps/inks';
import type { MapScene, SceneLine, SceneMark } from '../maps/scene';
import { tones, type Tone } from '../theme/tokens';

export const CONDITION_TONES: Record<LineCondition, Tone> = {
  leak: 'danger',
  weak: 'warning',
  stale: 'neutral',
  noVacuum: 'danger',
  frozen: 'info',
  tight: 'success',
  uncompared: 'neutral',
};

/** Warning text is a brown too close to the leak's red to tell apart as a line. */
const WEAK_INK = '#B45F06';

export const conditionInk = (condition: LineCondition): string =>
  condition === 'weak' ? WEAK_INK : tones[CONDITION_TONES[condition]].text;

const NAMED_CONDITIONS: LineCondition[] = ['leak', 'weak', 'stale'];

const formatPinReading = ({ sensor, value, stale }: SensorStatus, system: UnitSystem): string =>
  stale ? 'stale' : formatReading(value, sensor.kind, system);

/**
 * A map's scene with each watched line coloured and labelled by its vacuum. A line in trouble is also marked and
 * named, under the line so that the label does not hide it. Width and dashes repeat what colour says. A sensor
 * on no line shows its reading at its pin, but for the pump's, which stands above the map.
 */
export function vacuumScene(plain: MapScene, status: SiteStatus, system: UnitSystem): MapScene {
  const unwatched = new Map(plain.lines.map((line) => [line.id, line]));
  const watched: SceneLine[] = [];
  const marks: SceneMark[] = [];
  for (const { sensor, value, condition } of status.lines) {
    const line = unwatched.get(sensor.lineId ?? '');
    if (!line) continue;
    const { id, points } = line;
    const color = conditionInk(condition);
    const figure = condition === 'stale' ? 'stale' : formatFigure(value, 'vacuum', system);
    const isNamed = NAMED_CONDITIONS.includes(condition);
    const width = condition === 'leak' ? 8 : 5;
    unwatched.delete(id);
    watched.push({
      id,
      points,
      color,
      width,
      dashed: condition === 'stale',
      label: isNamed ? undefined : figure,
    });
    if (isNamed) {
      const position = midpoint(points[(points.length - 1) >> 1]!, points[points.length >> 1]!);
      marks.push({ id: `${id}:mark`, position, shape: 'warning', color, label: `${sensor.name} ${figure}` });
    }
  }
  const atPins = allStatuses(status).filter(({ sensor }) => !sensor.lineId && !sensor.atPump);
  const others = [...unwatched.values()].map((line) => ({ ...line, color: INK.existing }));
  return {
    ...plain,
    lines: [...watched, ...others],
    marks,
    pins: plain.pins.flatMap((pin) => {
      const here = atPins.filter(({ sensor }) => sensor.pinId === pin.id);
      const label = here.map((each) => formatPinReading(each, system)).join(' · ') || undefined;
      return label || pin.type === 'pumpHouse' ? [{ ...pin, label }] : [];
    }),
  };
}
