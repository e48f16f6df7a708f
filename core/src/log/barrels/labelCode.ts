import type { Barrel } from '../../records/barrel';
import { lotCodeKey } from './lotCode';

const LABEL_LINK = 'sugarhouse://barrels/';

/** What a label's QR holds: the barrel's id, as an app link, so that the phone's own camera opens it too. */
export const labelCodeOf = ({ id }: Pick<Barrel, 'id'>): string => LABEL_LINK + id;

export const isLabelCode = (text: string): boolean => text.trim().startsWith(LABEL_LINK);

export const isSampleBarrel = (id: string): boolean => id.startsWith('sample-');
export const SAMPLE_LABEL_PROBLEM = 'That is the label of a simulated barrel in the demo sugarbush.';

export type LabelLookup = { barrel: Barrel } | { problem: string };

/** Finds the barrel for a scanned QR or a typed lot code. Give it deleted barrels too, so that it can say so. */
export function lookUpLabel(text: string, barrels: readonly Barrel[]): LabelLookup {
  const matches = isLabelCode(text)
    ? barrels.filter((barrel) => labelCodeOf(barrel) === text.trim())
    : barrels.filter(({ lotCode }) => lotCodeKey(lotCode) === lotCodeKey(text));
  const live = matches.filter(({ deleted }) => !deleted);
  const barrel = live.find(({ needsNewLabel }) => !needsNewLabel) ?? live[0];
  if (barrel) return { barrel };
  if (matches[0]) return { problem: `Barrel ${matches[0].lotCode} was deleted.` };
  if (isLabelCode(text) && isSampleBarrel(text.trim().slice(LABEL_LINK.length)))
    return { problem: SAMPLE_LABEL_PROBLEM };
  return {
    problem: isLabelCode(text)
      ? 'That barrel is not on this device. If another of your devices packed it, sync both and scan again.'
      : 'That is not one of your barrel labels or lot codes.',
  };
}
