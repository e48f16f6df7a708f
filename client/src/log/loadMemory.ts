import { usePreference } from '../state/hooks';
import { useRecordStore } from '../store/hooks';

/** The supplier of the last load typed on this device. */
export function useLastSupplier(): [string | undefined, (supplierId: string) => void] {
  return usePreference<string | undefined>(`log/${useRecordStore().owner}/lastSupplier`, undefined);
}

export interface ReceiptOffer {
  loadId: string;
  /** In milliseconds. */
  savedAt: number;
}

/** The load just saved, until its receipt is opened. */
export function useReceiptOffer(): [ReceiptOffer | null, (offer: ReceiptOffer | null) => void] {
  return usePreference<ReceiptOffer | null>(`log/${useRecordStore().owner}/receiptOffer`, null);
}
