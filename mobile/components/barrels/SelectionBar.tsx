import { useUnits } from '@sugarhouse/client/state/hooks';
import { syrupTotals } from '@sugarhouse/core/log/barrels/figures';
import type { Barrel } from '@sugarhouse/core/records/barrel';
import { formatMeasure } from '@sugarhouse/core/units/format';
import { POUNDS } from '@sugarhouse/core/units/measures';
import Printer from 'lucide-react-native/icons/printer';
import Truck from 'lucide-react-native/icons/truck';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { ShipSheet } from './ShipSheet';
import { usePrintLabels } from './usePrintLabels';

interface Props {
  selected: readonly Barrel[];
  onSelectAll: () => void;
  onDone: () => void;
}

/** The list's footer while barrels are being ticked. */
export function SelectionBar({ selected, onSelectAll, onDone }: Props): ReactElement {
  const units = useUnits();
  const print = usePrintLabels();
  const [isShipping, setShipping] = useState(false);
  const isEmpty = selected.length === 0;
  return (
    <>
      <View style={styles.summary}>
        <IconButton icon={X} label="Stop selecting" look="quiet" onPress={onDone} />
        <Text variant="strong" aria-live="polite" style={styles.count}>
          {isEmpty
            ? 'Tick the barrels'
            : `${selected.length} selected · ${formatMeasure(syrupTotals(selected).netLb, POUNDS, units)}`}
        </Text>
        <Button label="All" spokenLabel="Select all that are listed" look="quiet" onPress={onSelectAll} />
      </View>
      <ButtonRow>
        <Button
          label="Print labels"
          look="outline"
          icon={Printer}
          grow={1}
          disabled={isEmpty}
          busy={print.isBusy}
          onPress={() => print.run(selected)}
        />
        <Button label="Ship" icon={Truck} grow={2} disabled={isEmpty} onPress={() => setShipping(true)} />
      </ButtonRow>
      {isShipping && <ShipSheet barrels={selected} onClose={() => setShipping(false)} onShipped={onDone} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', marginVertical: -8, marginHorizontal: -12 },
  count: { flex: 1 },
});
