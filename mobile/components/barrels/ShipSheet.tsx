import { useUnits } from '@sugarhouse/client/state/hooks';
import { useRecordStore } from '@sugarhouse/client/store/hooks';
import { PRICE_PER_POUND } from '@sugarhouse/core/log/barrels/price';
import { blankShipmentEntry, readShipmentEntry } from '@sugarhouse/core/log/barrels/shipmentEntry';
import type { Barrel } from '@sugarhouse/core/records/barrel';
import { toLocalDate } from '@sugarhouse/core/units/dates';
import { formatCents, formatCount, formatMeasure } from '@sugarhouse/core/units/format';
import { GALLONS, POUNDS } from '@sugarhouse/core/units/measures';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { Fact } from '@/components/ui/Fact';
import { showToast } from '@/components/ui/overlays';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useAction } from '@/hooks/useAction';
import { useEntry } from '@/hooks/useEntry';
import { DestinationField } from './DestinationField';

interface Props {
  barrels: readonly Barrel[];
  onClose: () => void;
  onShipped?: () => void;
}

export function ShipSheet({ barrels, onClose, onShipped }: Props): ReactElement {
  const store = useRecordStore();
  const units = useUnits();
  const form = useEntry(
    () => blankShipmentEntry(barrels, toLocalDate(new Date())),
    (entry) => readShipmentEntry(entry, barrels, units),
  );
  const { totals } = form.reading;
  const count = formatCount(barrels.length, 'barrel');
  const alreadyShipped = barrels.filter(({ status }) => status === 'shipped').length;

  const ship = useAction(async () => {
    const shipped = form.submit();
    if (!shipped) return;
    await store.save(shipped);
    onClose();
    onShipped?.();
    showToast({ message: `${count} shipped to ${form.entry.destination.trim()}` });
  });

  return (
    <Sheet
      title={barrels.length === 1 ? `Ship lot ${barrels[0]!.lotCode}` : `Ship ${count}`}
      onClose={onClose}
      isDirty={form.isDirty}
      footer={<Button label={`Ship ${count}`} icon={Truck} busy={ship.isBusy} onPress={ship.run} />}
    >
      {alreadyShipped > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(alreadyShipped, 'barrel')} already shipped will take this destination and date instead.`}
        />
      )}
      <DestinationField {...form.text('destination')} />
      <DateField
        label="Shipped on"
        value={form.entry.shippedOn}
        onChange={(shippedOn) => form.change({ shippedOn })}
        error={form.errors.shippedOn}
      />
      <TextField
        label="Price (optional)"
        suffix={`$ ${PRICE_PER_POUND[units].symbol}`}
        keyboardType="decimal-pad"
        hint={
          barrels.some(({ pricePerLb }) => pricePerLb !== null)
            ? 'Left empty, each barrel keeps its own price.'
            : undefined
        }
        {...form.text('price')}
      />
      <Fact
        label="Net"
        value={`${formatMeasure(totals.netLb, POUNDS, units)} · ${formatMeasure(totals.gallons, GALLONS, units)}`}
      />
      {totals.pricedCount > 0 && (
        <Fact
          label={
            totals.pricedCount === barrels.length
              ? 'Value'
              : `Value of the ${totals.pricedCount} with a price`
          }
          value={formatCents(totals.valueCents)}
          testID="shipment-value"
        />
      )}
    </Sheet>
  );
}
