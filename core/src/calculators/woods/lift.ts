import { VACUUM_INHG } from '../../units/measures';
import { INHG_PER_FOOT } from '../atmosphere';
import { GAUGE } from '../commonFields';
import { defineCalculator, type Answer } from '../declaration';
import { FINE_FEET, VACUUM_PER_HEIGHT } from '../measures';

/** The least vacuum that UNH Extension counts as economic at a lateral's end. */
const USEFUL_INHG = 15;

export const lift = defineCalculator({
  id: 'lift',
  title: 'Lifts and sap ladders',
  summary: 'The vacuum that raising sap costs',
  keywords: 'uphill riser height road crossing',
  fields: {
    liftFt: {
      label: 'Height of the lift',
      hint: 'Add up lifts that follow one another.',
      measure: FINE_FEET,
      min: 0,
      max: 35,
    },
    vacuumInHg: { label: 'Vacuum at the top', ...GAUGE },
  },
  outputs: {
    leftInHg: { label: 'Vacuum left below', measure: VACUUM_INHG },
    usedInHg: { label: 'Used by the lift', measure: VACUUM_INHG },
    greatestLiftFt: { label: 'Greatest lift at this vacuum', measure: FINE_FEET },
  },
  example: { liftFt: 10, vacuumInHg: 25 },
  guide: {
    sketch: 'lift',
    best: 'Put a gauge below the lift once it runs. A ladder carries air with the sap, so its real loss varies.',
    avoid: 'Measuring along the pipe. Only the vertical rise counts.',
  },
  compute({ liftFt, vacuumInHg }, { round, exact }) {
    const usedInHg = INHG_PER_FOOT * liftFt;
    const leftInHg = Math.max(vacuumInHg - usedInHg, 0);
    const greatestLiftFt = vacuumInHg / INHG_PER_FOOT;
    const useful = round(USEFUL_INHG, VACUUM_INHG);
    const verdict = (): Pick<Answer, 'advice' | 'tone'> => {
      if (usedInHg > vacuumInHg) {
        return {
          tone: 'bad',
          advice: `A full pipe will not climb past ${round(greatestLiftFt, FINE_FEET)}: lower the lift or pump the sap.`,
        };
      }
      return leftInHg < USEFUL_INHG
        ? {
            tone: 'caution',
            advice: `Lower the lift or raise the vacuum: taps below it get less than ${useful}.`,
          }
        : { advice: `Go ahead: taps below the lift keep at least ${useful}.` };
    };
    return {
      outputs: { leftInHg, usedInHg, greatestLiftFt },
      beside: 'usedInHg',
      ...verdict(),
      working: [
        [
          'Used',
          `${exact(liftFt, FINE_FEET)} × ${round(INHG_PER_FOOT, VACUUM_PER_HEIGHT)} = ${exact(usedInHg, VACUUM_INHG)}`,
        ],
        ['Left', `${exact(vacuumInHg, VACUUM_INHG)} less that leaves ${exact(leftInHg, VACUUM_INHG)}`],
      ],
      pictures: [
        {
          kind: 'scale',
          title: 'Vacuum left',
          bands: [
            { from: 0, tick: '', label: 'Weak', fill: 'caution' },
            { from: USEFUL_INHG, tick: useful, label: 'Useful', fill: 'good' },
          ],
          end: 30,
          value: leftInHg,
          valueText: round(leftInHg, VACUUM_INHG),
        },
      ],
    };
  },
});
