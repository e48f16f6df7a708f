import { formatNumber } from '../../units/format';
import { FEET, PERCENT } from '../../units/measures';
import { TAP_COUNT } from '../commonFields';
import { defineCalculator, MORE_OPTIONS } from '../declaration';
import { MAINLINE_TABLE, mainlineCapacities, smallestMainline, type MainlineRun } from '../mainlineCapacity';
import { GALLONS_PER_HOUR, TAPS } from '../measures';
import type { TablePicture } from '../pictures';
import { PIPE_SIZES, pipeSize } from '../pipeSizes';

const ADVISED_SLOPE_PCT = 2;
const ADVISED_LENGTH_FT = 1000;

/** The estimate is no finer than this. */
const toTens = (taps: number): number => Math.round(taps / 10) * 10;
const sizeName = (nominalIn: number): string => `${pipeSize(nominalIn).name} in`;

/** The run's own slope, between the table's nearest columns. */
function capacityTable(run: MainlineRun, chosenIn: number | undefined): TablePicture {
  const nearest = MAINLINE_TABLE.slopesPct
    .filter((slopePct) => slopePct !== run.slopePct)
    .sort((a, b) => Math.abs(Math.log(a / run.slopePct)) - Math.abs(Math.log(b / run.slopePct)));
  const slopes = [run.slopePct, ...nearest.slice(0, 3)].sort((a, b) => a - b);
  const columns = slopes.map((slopePct) => mainlineCapacities({ ...run, slopePct }));
  const row = MAINLINE_TABLE.rows.findIndex(({ nominalIn }) => nominalIn === chosenIn);
  return {
    kind: 'table',
    title: 'Taps carried, by slope',
    caption: `${MAINLINE_TABLE.label}.${run.vacuum ? ' Where a row stops growing, air is the limit and not slope.' : ''}`,
    columns: slopes.map((slopePct) => `${formatNumber(slopePct, 2)} %`),
    rows: MAINLINE_TABLE.rows.map(({ nominalIn }, index) => ({
      heading: sizeName(nominalIn),
      cells: columns.map((capacities) => formatNumber(toTens(capacities[index]?.taps ?? 0))),
    })),
    marked: row < 0 ? null : { row, column: slopes.indexOf(run.slopePct) },
  };
}

export const mainlineSize = defineCalculator({
  id: 'mainlineSize',
  title: 'Mainline size',
  summary: 'The smallest pipe that carries your taps',
  keywords: 'sizing diameter slope grade tubing capacity table',
  fields: {
    vacuum: {
      label: 'System',
      options: [
        { value: true, label: 'Vacuum' },
        { value: false, label: 'Gravity' },
      ],
      default: true,
    },
    taps: { ...TAP_COUNT, hint: 'All the taps upstream.', max: 20_000 },
    slopePct: { label: 'Slope', hint: 'At the flattest stretch.', measure: PERCENT, min: 0.5, max: 30 },
    lengthFt: { label: 'Length', when: { vacuum: [true] }, measure: FEET, min: 50, max: 5000 },
    peakGalPerTapHour: {
      label: 'Peak flow from a tap',
      hint: 'This app’s own assumption.',
      section: MORE_OPTIONS,
      measure: GALLONS_PER_HOUR,
      min: 0.05,
      max: 1,
      default: MAINLINE_TABLE.peakGalPerTapHour,
      presets: [
        { label: 'Usual', value: MAINLINE_TABLE.peakGalPerTapHour },
        { label: 'High-yield vacuum', value: 0.4 },
      ],
    },
  },
  outputs: {
    nominalIn: {
      label: 'Mainline size',
      words: {
        ...Object.fromEntries(PIPE_SIZES.map(({ nominalIn }) => [nominalIn, sizeName(nominalIn)])),
        null: 'Split the line',
      },
    },
    capacityTaps: { label: 'Carries about', measure: TAPS },
    sapLimitTaps: { label: 'Limit for sap', measure: TAPS },
    airLimitTaps: { label: 'Limit for air', measure: TAPS },
  },
  example: { taps: 600, slopePct: 3, lengthFt: 900 },
  guide: {
    best: 'Lay vacuum mainline at 2 to 4 %, and keep each run under 1,000 ft (300 m).',
    avoid:
      'Sizing to the limit. Sap takes up air space, and some installers allow 3/4 in fewer than 100 taps.',
  },
  compute({ taps, ...run }, { round, exact }) {
    const size = smallestMainline(taps, run);
    const airTaps = size?.airTaps ?? undefined;
    return {
      outputs: {
        nominalIn: size?.nominalIn ?? null,
        capacityTaps: size ? toTens(size.taps) : undefined,
        ...(size && airTaps && { sapLimitTaps: toTens(size.sapTaps), airLimitTaps: toTens(airTaps) }),
      },
      beside: 'capacityTaps',
      tone: size ? 'good' : 'bad',
      advice: size
        ? `Run ${sizeName(size.nominalIn)} mainline or larger, by this engineering estimate.`
        : 'No single pipe carries this many taps: share them between two or more mainlines.',
      cautions: [
        run.slopePct < ADVISED_SLOPE_PCT &&
          `Under ${ADVISED_SLOPE_PCT} %, any sag holds sap. Keep flat stretches short and tight.`,
        run.vacuum &&
          run.lengthFt > ADVISED_LENGTH_FT &&
          `Vacuum fades on a line over ${round(ADVISED_LENGTH_FT, FEET)}. Consider a separate dry line.`,
      ],
      working: [
        [
          'Sap',
          `${formatNumber(taps)} × ${exact(run.peakGalPerTapHour, GALLONS_PER_HOUR)} = ${exact(taps * run.peakGalPerTapHour, GALLONS_PER_HOUR)} at the peak`,
        ],
        [
          'Limit for sap',
          `Manning’s equation for smooth pipe, half full, at ${exact(run.slopePct, PERCENT)}`,
        ],
        run.vacuum && [
          'Limit for air',
          `800 taps on ${round(1000, FEET)} of 1 in, scaled by bore^2.1 and by √length to ${exact(run.lengthFt, FEET)}`,
        ],
      ],
      pictures: [capacityTable(run, size?.nominalIn)],
    };
  },
});
