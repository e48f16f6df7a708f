import { roundUp } from '../../arithmetic';
import type { Line } from '../../records/map';
import type { Joint, Mainline } from '../network/joints';
import type { Network } from '../network/network';
import type { Settings } from '../settings';
import type { Basis, ItemSpec } from './catalogue';
import { isPlanned, type Source, type Tally } from './tally';

const BARBS = { coupler: 2, valve: 2, wye: 3, reducer: 1, plug: 1, inlet: 1 };
type FittingSpec = readonly [kind: keyof typeof BARBS, ...sizes: number[]];
type AddFitting = (spec: FittingSpec, count: number, source: Source, basis?: Partial<Basis>) => void;

const pipesIn = (line: Line) => (line.wetDry ? 2 : 1);

function tallyRun(tally: Tally, { track }: Mainline, settings: Settings): void {
  const { line, lengthFt } = track;
  const source = { feature: line };
  const pipes = pipesIn(line);
  const feet = lengthFt * pipes;
  const sideTies = roundUp(lengthFt / settings.sideTieSpacingFt) * pipes;
  const basis = { pipes, feet, dryFeet: feet - lengthFt, levelFeet: track.heights ? 0 : feet };
  tally.add(['pipe', line.diameterIn], feet, source, basis);
  tally.add(['wire'], feet, source, basis);
  tally.add(['wireTie'], (feet * 12) / settings.wireTieSpacingIn, source, basis);
  tally.add(['sideTieWire'], sideTies * settings.sideTieWireFt, source, { places: sideTies });
  tally.add(['anchor'], settings.anchorsPerLine * pipes, source, basis);
  tally.add(['grip'], settings.gripsPerLine * pipes, source, basis);
  tally.add(['tensioner'], roundUp(lengthFt / settings.tensionerSpacingFt) * pipes, source, basis);
  // Both wires of a wet/dry pair hang on the same posts.
  if (settings.postSpacingFt > 0)
    tally.add(['post'], roundUp(lengthFt / settings.postSpacingFt), source, { feet: lengthFt });
}

/** Fits pipes together. Only what the planned ones add is bought: the existing ones are joined already. */
function tallyJunction(addFitting: AddFitting, pipes: Line[], joint: Joint): void {
  const planned = pipes.filter(isPlanned).sort((one, other) => one.diameterIn - other.diameterIn);
  if (!planned[0]) return;
  const largest = pipes.reduce((size, { diameterIn }) => Math.max(size, diameterIn), 0);
  const source = { feature: planned[0], spot: joint.point };
  const existing = pipes.filter((line) => !isPlanned(line));
  const wyes = pipes.length - 2 - Math.max(0, existing.length - 2);
  const upsized = existing.every(({ diameterIn }) => diameterIn < largest);
  const smaller = (upsized ? pipes : planned).filter(({ diameterIn }) => diameterIn < largest);
  if (wyes > 0) addFitting(['wye', largest], wyes, source, { places: 1 });
  else if (smaller.length === 0) addFitting(['coupler', largest], 1, source, { places: 1 });
  for (const line of smaller) {
    addFitting(
      ['reducer', largest, line.diameterIn],
      1,
      isPlanned(line) ? { ...source, feature: line } : source,
    );
  }
}

function tallyJoint(tally: Tally, addFitting: AddFitting, joint: Joint, settings: Settings): void {
  const arriving = joint.reaches.filter(({ lower }) => lower.joint === joint);
  const lines = joint.reaches.map(({ track }) => track.line);
  const at = (line: Line) => ({ feature: line, spot: joint.point });
  if (joint.outlet) {
    for (const { track } of new Set(joint.reaches)) {
      if (isPlanned(track.line))
        addFitting(['inlet', track.line.diameterIn], pipesIn(track.line), at(track.line));
    }
  } else if (arriving.length === 0 && new Set(lines).size === lines.length) {
    // Nothing runs in, so these are tops of lines, even where two of them touch on a ridge.
    for (const line of lines.filter(isPlanned)) {
      addFitting(['plug', line.diameterIn], pipesIn(line), at(line));
      tally.add(['gauge'], settings.gaugesPerEnd * pipesIn(line), at(line), { pipes: pipesIn(line) });
    }
  } else if (lines.length > 1 && joint.reaches.some(({ upper, lower }) => upper.joint !== lower.joint)) {
    // Wet/dry pairs join wet to wet and dry to dry. Where a single line meets them, all the pipes are tied together.
    const doubled = lines.filter(({ wetDry }) => wetDry);
    const layers = doubled.length === lines.length ? [lines, lines] : [[...lines, ...doubled]];
    for (const pipes of layers) tallyJunction(addFitting, pipes, joint);
  }
}

/** Pipe, wire and support for each planned mainline, and the fittings at each joint. */
export function tallyMainlines(
  tally: Tally,
  { mainlines, joints, settings }: Network,
  packSize: (spec: ItemSpec) => number,
): void {
  const addFitting: AddFitting = (spec, count, source, basis) => {
    const [kind, ...sizes] = spec;
    const barbs = count * BARBS[kind];
    tally.add(spec, count, source, basis);
    for (const size of sizes)
      tally.add(['clamp', size], barbs * settings.clampsPerBarb, source, { places: barbs });
  };
  for (const mainline of mainlines.filter(({ track }) => isPlanned(track.line))) {
    const { line, lengthFt } = mainline.track;
    const pipes = pipesIn(line);
    const rolls = roundUp(
      (lengthFt * (1 + settings.pipeAllowancePct / 100)) / packSize(['pipe', line.diameterIn]),
    );
    const [first, last] = [mainline.reaches[0]!, mainline.reaches.at(-1)!];
    const foot = (first.lower.atM < first.upper.atM ? first : last).lower.joint;
    tallyRun(tally, mainline, settings);
    addFitting(['coupler', line.diameterIn], Math.max(0, rolls - 1) * pipes, { feature: line });
    addFitting(
      ['valve', line.diameterIn],
      settings.valvesPerLine * pipes,
      { feature: line, spot: foot.point },
      { pipes },
    );
  }
  for (const joint of joints) tallyJoint(tally, addFitting, joint, settings);
}
