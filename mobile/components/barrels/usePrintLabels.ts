import { useUnits } from '@sugarhouse/client/state/hooks';
import { useProfile } from '@sugarhouse/client/store/hooks';
import { LABEL_SIZE, layOutLabel } from '@sugarhouse/core/log/barrels/labelLayout';
import { renderLabelPages } from '@sugarhouse/core/log/barrels/labelPage';
import type { Barrel } from '@sugarhouse/core/records/barrel';
import { loadQr } from '@/components/qr/loadQr';
import { useAction } from '@/hooks/useAction';
import { printHtml } from '@/services/print';

/** Opens the print dialog with one 4 x 6 page for each barrel. */
export function usePrintLabels(): { run: (barrels: readonly Barrel[]) => void; isBusy: boolean } {
  const profile = useProfile();
  const units = useUnits();
  return useAction(async (barrels: readonly Barrel[]) => {
    if (!profile) throw new Error('Your name and address are still loading. Try again.');
    const clashing = barrels.find(({ needsNewLabel }) => needsNewLabel);
    if (clashing) throw new Error(`Lot ${clashing.lotCode} needs a new code first. Open it to get one.`);
    const labels = barrels.map((barrel) => layOutLabel(barrel, profile, units));
    await printHtml(renderLabelPages(labels, (await loadQr()).qrMarkup), LABEL_SIZE);
  });
}
