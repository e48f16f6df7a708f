import { roundTo } from '../../arithmetic';
import { toCsv, type CsvCell } from '../../text/csv';
import { toShown } from '../../units/measures';
import { GROUP_NAMES } from '../list/catalogue';
import { costLines, isSoldSingly, measureOf, NO_PRICE } from '../list/itemText';
import type { Materials } from '../list/materials';

const HEADER = [
  'Group',
  'Item',
  'Buy',
  'Pack',
  'Pack size',
  'Unit',
  'On the map',
  'Allowance',
  'Needed',
  'On hand',
  'Price per pack',
  'Cost',
  'Rule',
];

const money = (cents: number | null) => (cents === null ? NO_PRICE : (cents / 100).toFixed(2));

/** One row an item, then the sums. Amounts are bare numbers, so a spreadsheet can work with them. */
export function materialsCsv(materials: Materials): string {
  const items = materials.items.map((item): CsvCell[] => {
    const unit = measureOf(item)[materials.system];
    const shown = (amount: number) => roundTo(toShown(amount, unit), 1);
    return [
      GROUP_NAMES[item.group],
      item.name,
      item.packs,
      isSoldSingly(item) ? 'each' : item.pack.name,
      shown(item.pack.size),
      unit.symbol || 'each',
      ...[item.amount, item.allowance, item.needed, item.onHand].map(shown),
      money(item.priceCents),
      money(item.costCents),
      item.rule,
    ];
  });
  const gap = HEADER.slice(4).map(() => null);
  const sums = costLines(materials).map(({ label, cents, incomplete }) => [
    'Sums',
    label,
    ...gap,
    money(cents),
    incomplete,
  ]);
  return toCsv([HEADER, ...items, ...(items.length > 0 ? sums : [])]);
}
