import { deleteSupplier } from '@sugarhouse/client/log/supplierEdits';
import { useRecordStore } from '@sugarhouse/client/store/hooks';
import type { Dealings } from '@sugarhouse/core/log/statement';
import { describeHoldings } from '@sugarhouse/core/log/suppliers';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { confirm } from '@/components/ui/overlays';
import { useAction } from '@/hooks/useAction';
import { useNav } from '@/navigation/hooks';
import { useUndoToast } from './useUndoToast';

/** Deletes a supplier who has no records, and otherwise explains why not and offers to reassign them. */
export function useDeleteSupplier(
  { supplier, loads, payments }: Dealings,
  onReassign: () => void,
): () => void {
  const navigation = useNav();
  const store = useRecordStore();
  const offerUndo = useUndoToast();
  return useAction(async () => {
    const holdings = describeHoldings(loads, payments);
    if (!holdings) {
      await deleteSupplier(store, supplier);
      navigation.goBack();
      return offerUndo(`Deleted ${supplier.name}`, [supplier]);
    }
    const wantsToReassign = await confirm({
      icon: ArrowRightLeft,
      title: 'This supplier cannot be deleted yet',
      message: `${supplier.name} has ${holdings}. Reassign the ${loads.length > 0 ? 'loads' : 'payments'} to another supplier, or delete them, first.`,
      confirmLabel: 'Reassign',
    });
    if (wantsToReassign) onReassign();
  }).run;
}
