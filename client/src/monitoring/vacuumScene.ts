import type { LineCondition, SiteStatus } from '@sugarhouse/core/monitoring/siteStatus';
import { formatFigure } from '@sugarhouse/core/monitoring/wording';
import type { UnitSystem } from '@sugarhouse/core/units/measures';
import { INK } from '../maps/inks';
import type { MapScene, SceneLine } from '../maps/scene';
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

/**
 * A map's scene with each watched line coloured and labelled by its vacuum. The worst line comes first, so that its
 * label wins a crowded spot. Width and dashes repeat what colour says.
 */
export function vacuumScene(plain: MapScene, status: SiteStatus, system: UnitSystem): MapScene {
  const unwatched = new Map(plain.lines.map((line) => [line.id, line]));
  const watched = status.lines.flatMap(({ sensor, value, condition }): SceneLine[] => {
    const line = unwatched.get(sensor.lineId ?? '');
    if (!line) return [];
    unwatched.delete(line.id);
    const label = `${sensor.name} ${condition === 'stale' ? 'stale' : formatFigure(value, 'vacuum', system)}`;
    const width = condition === 'leak' ? 8 : 5;
    return [
      {
        id: line.id,
        points: line.points,
        color: conditionInk(condition),
        width,
        dashed: condition === 'stale',
        label,
      },
    ];
  });
  const others = [...unwatched.values()].map((line) => ({ ...line, color: INK.existing }));
  const pins = plain.pins.filter(({ type }) => type === 'pumpHouse' || type === 'tank');
  return {
    ...plain,
    lines: [...watched, ...others],
    pins: pins.map((pin) => ({ ...pin, label: undefined })),
    areas: [],
  };
}
