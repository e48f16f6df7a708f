import { FEET, VACUUM_INHG } from '../../units/measures';
import { INHG_PER_FOOT, stationPressure } from '../atmosphere';
import { ELEVATION, GAUGE, STATION_PRESSURE } from '../commonFields';
import { defineCalculator, MORE_OPTIONS } from '../declaration';
import { FINE_FEET, VACUUM_PER_HEIGHT } from '../measures';

export const naturalVacuum = defineCalculator({
  id: 'naturalVacuum',
  title: 'Natural vacuum',
  summary: 'What a drop gives in 3/16 tubing',
  keywords: 'gravity hybrid slope fall lateral',
  fields: {
    dropFt: {
      label: 'Drop below the tap',
      hint: 'Vertical, from the tap to the outlet.',
      measure: FINE_FEET,
      min: 0,
      max: 500,
    },
    elevationFt: { ...ELEVATION, default: 0 },
    pumpInHg: { label: 'Pump vacuum at the outlet', ...GAUGE, optional: true },
    stationInHg: {
      ...STATION_PRESSURE,
      hint: 'Measured here. It takes the place of elevation.',
      section: MORE_OPTIONS,
      optional: true,
    },
  },
  outputs: {
    inHg: { label: 'Vacuum at most', measure: VACUUM_INHG },
    ceilingInHg: { label: 'Ceiling here', measure: VACUUM_INHG },
    dropForCeilingFt: { label: 'Drop that reaches the ceiling', measure: FINE_FEET },
  },
  example: { dropFt: 20, elevationFt: 1200 },
  guide: {
    sketch: 'drop',
    best: 'Keep the line full and free of leaks. Each tap gets only the drop below it.',
    avoid: 'Expecting the same yield every year. 3/16 tubing can clog from its second season.',
  },
  compute({ dropFt, elevationFt, pumpInHg = 0, stationInHg }, { round, exact }) {
    const ceilingInHg = stationInHg ?? stationPressure(elevationFt);
    if (pumpInHg > ceilingInHg) {
      return {
        field: 'pumpInHg',
        message: `No pump can pass the air pressure here, ${round(ceilingInHg, VACUUM_INHG)}.`,
      };
    }
    const pulled = INHG_PER_FOOT * dropFt + pumpInHg;
    const dropForCeilingFt = (ceilingInHg - pumpInHg) / INHG_PER_FOOT;
    const pump = pumpInHg ? ` + ${exact(pumpInHg, VACUUM_INHG)}` : '';
    return {
      outputs: { inHg: Math.min(pulled, ceilingInHg), ceilingInHg, dropForCeilingFt },
      beside: 'ceilingInHg',
      advice:
        pulled >= ceilingInHg
          ? 'More drop adds nothing here, so spend your time on leaks.'
          : `Find another ${round(dropForCeilingFt - dropFt, FINE_FEET)} of drop to reach full vacuum.`,
      working: [
        [
          'Pull',
          `${exact(dropFt, FINE_FEET)} × ${round(INHG_PER_FOOT, VACUUM_PER_HEIGHT)}${pump} = ${exact(pulled, VACUUM_INHG)}`,
        ],
        [
          'Ceiling',
          `Air pressure ${stationInHg ? 'here' : `at ${exact(elevationFt, FEET)}`} is ${exact(ceilingInHg, VACUUM_INHG)}`,
        ],
      ],
    };
  },
});
