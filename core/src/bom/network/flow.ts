import { compareNumbers } from '../../arithmetic';
import { LOOP_JOINS, type Joint, type Reach } from './joints';
import { dropM, heightAt } from './track';

export interface Routing {
  /** Every reach after all those that drain into it. */
  downstream: Reach[];
  /** One reach for each loop. */
  loops: Reach[];
}

export const reachLengthM = ({ upper, lower }: Reach): number => Math.abs(upper.atM - lower.atM);
export const reachDropM = ({ track, upper, lower }: Reach): number => dropM(track, upper.atM, lower.atM);

function turn(reach: Reach): void {
  [reach.upper, reach.lower] = [reach.lower, reach.upper];
}

/** With no outlet, sap gathers at the lowest joint; with no heights either, at the free end of the widest pipe. */
function gatheringRank(joint: Joint): number[] {
  const ranks = joint.reaches.map(({ track, upper, lower }) => [
    heightAt(track, (upper.joint === joint ? upper : lower).atM) ?? Number.MAX_VALUE,
    joint.reaches.length,
    -track.line.diameterIn,
  ]);
  return ranks.sort(compareNumbers)[0]!;
}

/**
 * Points every reach towards the outlet that it is joined to, working up from the outlets. A reach whose sap
 * would have to climb is taken last, so with two outlets each line drains to the one that it falls towards.
 */
export function routeSap(joints: Joint[], joinM: number): Routing {
  const terminusOf = new Map<Joint, Joint>();
  const upstream: Reach[] = [];
  const spare = new Set<Reach>();

  function spreadFrom(starts: Joint[]): void {
    const falling: [Reach, Joint][] = [];
    const climbing: [Reach, Joint][] = [];
    const reachJoint = (joint: Joint, terminus: Joint) => {
      terminusOf.set(joint, terminus);
      for (const reach of joint.reaches.filter((each) => each !== joint.drain)) {
        const towardsJointM = reach.lower.joint === joint ? reachDropM(reach) : -reachDropM(reach);
        (towardsJointM < 0 ? climbing : falling).push([reach, joint]);
      }
    };
    for (const start of starts) reachJoint(start, start);
    for (let fell = 0, climbed = 0; fell < falling.length || climbed < climbing.length;) {
      const [reach, joint] = fell < falling.length ? falling[fell++]! : climbing[climbed++]!;
      if (spare.has(reach) || reach.upper.joint.drain === reach) continue;
      if (reach.lower.joint !== joint) turn(reach);
      reach.terminus = terminusOf.get(joint)!;
      if (terminusOf.has(reach.upper.joint)) spare.add(reach);
      else {
        reach.upper.joint.drain = reach;
        upstream.push(reach);
        reachJoint(reach.upper.joint, reach.terminus);
      }
    }
  }

  const outlets = (type: string) => joints.filter(({ outlet }) => outlet?.pin.type === type);
  // Tanks go first, so a level line from a pump house to a tank runs to the tank.
  spreadFrom([...outlets('tank'), ...outlets('pumpHouse')]);
  const adrift = joints
    .filter((joint) => !terminusOf.has(joint))
    .map((joint) => ({ joint, rank: gatheringRank(joint) }));
  for (const { joint } of adrift.sort((one, other) => compareNumbers(one.rank, other.rank))) {
    if (!terminusOf.has(joint)) spreadFrom([joint]);
  }

  const isLoop = (reach: Reach) =>
    terminusOf.get(reach.upper.joint) === reach.terminus &&
    (reach.upper.joint !== reach.lower.joint || reachLengthM(reach) > LOOP_JOINS * joinM);
  return { downstream: [...spare, ...upstream.reverse()], loops: [...spare].filter(isLoop) };
}

/** Carries each reach's taps down to its outlet. */
export function addTapsDownstream(downstream: Reach[]): void {
  for (const reach of downstream) {
    reach.taps += reach.ownTaps;
    const receiver = reach.lower.joint.drain ?? reach.lower.joint.outlet;
    if (receiver) receiver.taps += reach.taps;
  }
}
