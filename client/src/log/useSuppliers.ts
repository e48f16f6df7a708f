import type { Dealings } from '@sugarhouse/core/log/statement';
import { ofSupplier, sortedByName, supplierNamer } from '@sugarhouse/core/log/suppliers';
import type { Supplier } from '@sugarhouse/core/records/supplier';
import { useMemo } from 'react';
import { useProfile, useRecord, useRecordGroups, useRecords } from '../store/hooks';

/** In order of name, without Own woods. Undefined while loading. */
export function useSuppliers(): readonly Supplier[] | undefined {
  const suppliers = useRecords('supplier');
  return useMemo(() => suppliers && sortedByName(suppliers), [suppliers]);
}

export function useSupplierNamer(): (supplierId: string) => string {
  const suppliers = useRecords('supplier');
  return useMemo(() => (suppliers ? supplierNamer(suppliers) : () => ''), [suppliers]);
}

/** A supplier with every season's loads and payments. Undefined while loading; null if there is no such supplier. */
export function useDealings(supplierId: string): Dealings | null | undefined {
  const supplier = useRecord('supplier', supplierId);
  const producerName = useProfile()?.producerName;
  const loads = useRecordGroups('load');
  const payments = useRecordGroups('payment');
  return useMemo(() => {
    if (!supplier) return supplier;
    if (!loads || !payments || producerName === undefined) return undefined;
    return {
      producerName,
      supplier,
      loads: loads.flatMap((season) => ofSupplier(season, supplier.id)),
      payments: ofSupplier(payments.flat(), supplier.id),
    };
  }, [supplier, producerName, loads, payments]);
}
