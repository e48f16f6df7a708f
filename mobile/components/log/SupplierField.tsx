import { formatRate } from '@sugarhouse/core/log/rates';
import { OWN_WOODS_NAME } from '@sugarhouse/core/log/suppliers';
import { OWN_WOODS_ID, type Supplier } from '@sugarhouse/core/records/supplier';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { PickerField } from '@/components/ui/PickerField';
import { SupplierSheet } from './SupplierSheet';

interface Props {
  suppliers: readonly Supplier[];
  value: string;
  onChange: (supplierId: string) => void;
  hint?: string;
  error?: string;
}

export const supplierOptions = (
  suppliers: readonly Supplier[],
): { value: string; label: string; detail: string }[] => [
  { value: OWN_WOODS_ID, label: OWN_WOODS_NAME, detail: 'Nothing is owed' },
  ...suppliers.map(({ id, name, rate }) => ({ value: id, label: name, detail: formatRate(rate) })),
];

/** Picks a supplier, or makes one without leaving the load. */
export function SupplierField({ suppliers, ...field }: Props): ReactElement {
  const [isAdding, setAdding] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        label="Supplier"
        options={supplierOptions(suppliers)}
        footer={(closePicker) => (
          <Button
            label="New supplier"
            icon={UserPlus}
            look="outline"
            onPress={() => {
              closePicker();
              setAdding(true);
            }}
          />
        )}
      />
      {isAdding && (
        <SupplierSheet suppliers={suppliers} onClose={() => setAdding(false)} onSaved={field.onChange} />
      )}
    </>
  );
}
