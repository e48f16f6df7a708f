import type { Finding } from '@sugarhouse/core/bom/check/finding';
import { materialsCsv } from '@sugarhouse/core/bom/export/csv';
import { orderSheetHtml, type OrderSheet } from '@sugarhouse/core/bom/export/orderSheet';
import { titleOf } from '@sugarhouse/core/bom/list/itemText';
import { formatDay, toLocalDate } from '@sugarhouse/core/units/dates';
import type { FileToSave } from '../files';
import { FeatureEdits } from '../maps/featureEdits';
import type { RecordStore } from '../store/recordStore';
import type { Bom } from './useBom';

export const bomCsvFile = ({ document, materials }: Bom): FileToSave => ({
  name: `${document.map.name} - ${titleOf(materials).toLowerCase()}.csv`,
  mimeType: 'text/csv',
  content: materialsCsv(materials),
});

/** The order sheet, dated today. */
export const bomOrderSheet = (bom: Bom, producer: OrderSheet['producer']): string =>
  orderSheetHtml({ ...bom, producer, date: formatDay(toLocalDate(new Date())) });

/** Applies a finding's size and returns its undo. An existing line becomes planned, since the new pipe must be bought. */
export async function resizeLine(
  store: RecordStore,
  { line, diameterIn }: NonNullable<Finding['resize']>,
): Promise<() => Promise<void>> {
  const edits = new FeatureEdits(store);
  await edits.change(line.id, () => ({ diameterIn, status: 'planned' }));
  return () => edits.undo();
}

/** Deletes the producer's own numbers, or their prices and pack sizes. */
export async function resetOwn(
  store: RecordStore,
  kinds: readonly ('bomSetting' | 'bomPrice' | 'bomPack')[],
): Promise<void> {
  await store.remove((await Promise.all(kinds.map((kind) => store.all(kind)))).flat());
}
