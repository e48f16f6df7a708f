import { severityOf, type Finding, type Severity } from '../check/finding';
import type { Item, Materials } from '../list/materials';

type ItemSummary = Pick<
  Item,
  'key' | 'name' | 'group' | 'amount' | 'allowance' | 'needed' | 'packs' | 'rule'
> & {
  unit: 'ft' | 'each';
  packSize: number;
};

export interface MaterialsSummary {
  taps: number;
  existingTaps: number;
  acres: number;
  /** Pipe along the slope before allowance, by diameter in inches. */
  mainlineFt: Record<string, number>;
  items: ItemSummary[];
  findings: (Pick<Finding, 'kind' | 'title' | 'detail'> & { severity: Severity })[];
}

/** The list as plain data for other programs. Its numbers are in feet and acres whatever units its words use. */
export const summarise = (
  { taps, existingTaps, acres, items }: Materials,
  findings: Finding[],
): MaterialsSummary => ({
  taps,
  existingTaps,
  acres,
  mainlineFt: Object.fromEntries(
    items.filter(({ kind }) => kind === 'pipe').map(({ sizes, amount }) => [String(sizes[0]), amount]),
  ),
  items: items.map(({ key, name, group, byLength, amount, allowance, needed, pack, packs, rule }) => ({
    key,
    name,
    group,
    unit: byLength ? 'ft' : 'each',
    amount,
    allowance,
    needed,
    packSize: pack.size,
    packs,
    rule,
  })),
  findings: findings.map((finding) => {
    const { kind, title, detail } = finding;
    return { kind, severity: severityOf(finding), title, detail };
  }),
});
