import type { UnitSystem } from '../../units/measures';
import type { Network } from '../network/network';
import { compareNames, wordingFor } from '../wording';
import { SEVERITIES, type Finding } from './finding';
import { LAYOUT_CHECKS } from './layoutChecks';
import { checkGrade, checkSize } from './mainlineChecks';

const ORDER = Object.keys(SEVERITIES);

/** What is wrong with a layout and what it needs, the most serious first. */
export function checkDesign(network: Network, system: UnitSystem = 'us'): Finding[] {
  const words = wordingFor(network.settings, system);
  return [
    ...network.mainlines.flatMap((line) => [
      ...checkSize(line, network, words),
      ...checkGrade(line, network, words),
    ]),
    ...LAYOUT_CHECKS.flatMap((check) => check(network, words)),
  ].sort(
    (one, other) =>
      ORDER.indexOf(one.kind) - ORDER.indexOf(other.kind) || compareNames(one.title, other.title),
  );
}
