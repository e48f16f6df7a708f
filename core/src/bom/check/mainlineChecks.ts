import { leastOf, roundTo, sumOf } from '../../arithmetic';
import {
  mainlineCapacities,
  MAINLINE_TABLE,
  smallestMainline,
  type MainlineRun,
} from '../../calculators/mainlineCapacity';
import { ADVISED_GRADE_PCT } from '../../maps/lineFigures';
import { diameterName, featureName } from '../../maps/names';
import { formatGrade } from '../../maps/wording';
import { METRES_PER_FOOT } from '../../units/measures';
import { reachDropM, reachLengthM } from '../network/flow';
import type { Mainline, Reach } from '../network/joints';
import { reachAt } from '../network/laterals';
import type { Network } from '../network/network';
import { isOnVacuum } from '../network/outlets';
import { dropM, pointAt } from '../network/track';
import { tapsText, type Wording } from '../wording';
import type { Finding } from './finding';

/** The wire carries the pipe over smaller bumps in the ground, so grade is judged over about 100 ft or more. */
const STRETCH_M = 30;
/** The flattest slope in the sizing table. Anything flatter has a finding of its own. */
const LEAST_SIZING_PCT = MAINLINE_TABLE.slopesPct[0]!;

interface Stretch {
  middleM: number;
  lengthM: number;
  /** Along the flow: negative where the sap would have to climb. */
  gradePct: number;
}

const gradeOf = (fallM: number, lengthM: number) => roundTo((100 * fallM) / lengthM, 2);
const overallGrade = ({ reaches }: Mainline) =>
  gradeOf(sumOf(reaches, reachDropM), sumOf(reaches, reachLengthM));

function stretchesOf(mainline: Mainline, stationsM: number[]): Stretch[] {
  const { track } = mainline;
  const marks = [0];
  for (const atM of stationsM) {
    if (atM - marks.at(-1)! >= STRETCH_M && track.lengthM - atM >= STRETCH_M) marks.push(atM);
  }
  return marks.map((fromM, index) => {
    const toM = marks[index + 1] ?? track.lengthM;
    const middleM = (fromM + toM) / 2;
    const { upper, lower } = reachAt(mainline, middleM);
    const fallM = dropM(track, fromM, toM) * (upper.atM <= lower.atM ? 1 : -1);
    return { middleM, lengthM: toM - fromM, gradePct: gradeOf(fallM, toM - fromM) };
  });
}

export function checkGrade(mainline: Mainline, { plane, settings }: Network, words: Wording): Finding[] {
  const { track } = mainline;
  const name = featureName(track.line);
  const featureIds = [track.line.id];
  if (!track.heights) {
    const drains = mainline.reaches[0]!.terminus.outlet;
    return [
      {
        kind: 'noElevation',
        title: `${name} has no elevation`,
        detail: `It counts at its level length of ${words.length(track.lengthFt)}${drains ? ` and is taken to drain to ${featureName(drains.pin)}` : ''}. Type the heights of its two ends on the map to check its grade.`,
        place: { featureIds, spots: [] },
      },
    ];
  }
  const worst = leastOf(stretchesOf(mainline, track.heights.alongM), ({ gradePct }) => gradePct)!;
  if (worst.gradePct >= settings.minGradePct) return [];
  const place = { featureIds, spots: [plane.toLatLon(pointAt(track, worst.middleM))] };
  const over = words.length(worst.lengthM / METRES_PER_FOOT);
  return [
    worst.gradePct < 0
      ? {
          kind: 'uphill',
          title: `${name} runs uphill`,
          detail: `Sap would have to climb at ${formatGrade(-worst.gradePct)} for ${over}, so it will pool and freeze. Reroute the line, or plan a lift.`,
          place,
        }
      : {
          kind: 'tooFlat',
          title: `${name} is too flat`,
          detail: `It falls ${formatGrade(worst.gradePct)} over ${over}. A mainline needs ${words.setting('minGradePct')}, and ${ADVISED_GRADE_PCT} % is better.`,
          place,
        },
  ];
}

function runOf(reach: Reach, lineGradePct: number, { settings }: Network): MainlineRun {
  const lengthM = reachLengthM(reach);
  const gradePct = lengthM >= STRETCH_M ? gradeOf(reachDropM(reach), lengthM) : lineGradePct;
  const { outlet } = reach.terminus;
  return {
    slopePct: reach.track.heights ? Math.max(LEAST_SIZING_PCT, gradePct) : settings.unknownGradePct,
    lengthFt: reach.track.lengthFt,
    vacuum: outlet !== null && isOnVacuum(outlet),
    peakGalPerTapHour: settings.peakGalPerTapHour,
  };
}

/** Sizes each reach for the taps above it, at its own grade, and reports the one that needs the most. */
export function checkSize(mainline: Mainline, network: Network, words: Wording): Finding[] {
  const { line, heights, lengthFt } = mainline.track;
  const lineGradePct = overallGrade(mainline);
  const overloaded = mainline.reaches.flatMap((reach) => {
    const run = runOf(reach, lineGradePct, network);
    const fitting = mainlineCapacities(run).filter(({ nominalIn }) => nominalIn <= line.diameterIn);
    const capacity = fitting.at(-1)?.taps ?? 0;
    if (reach.taps <= capacity) return [];
    return [{ reach, run, capacity, needsIn: smallestMainline(reach.taps, run)?.nominalIn ?? Infinity }];
  });
  const worst = leastOf(
    overloaded.sort((one, other) => other.reach.taps - one.reach.taps),
    ({ needsIn }) => -needsIn,
  );
  if (!worst) return [];
  const { reach, run, capacity, needsIn } = worst;
  const conditions = `${heights ? '' : 'an assumed '}${formatGrade(run.slopePct)} ${run.vacuum ? `over ${words.length(lengthFt)} on vacuum` : 'on gravity'}`;
  const cure =
    needsIn === Infinity
      ? 'No single pipe is enough: split the taps between lines.'
      : `It needs ${diameterName(needsIn)}.`;
  return [
    {
      kind: 'undersized',
      title: `${featureName(line)} is too small`,
      detail: `It carries ${tapsText(reach.taps)}, but ${diameterName(line.diameterIn)} pipe takes about ${tapsText(capacity)} at ${conditions} (${MAINLINE_TABLE.label.toLowerCase()}). ${cure}`,
      place: {
        featureIds: [line.id],
        spots: [network.plane.toLatLon(pointAt(reach.track, reach.lower.atM))],
      },
      resize: needsIn === Infinity ? undefined : { line, diameterIn: needsIn },
    },
  ];
}
