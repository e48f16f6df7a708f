import type { CalculatorState } from '@sugarhouse/client/calculators/useCalculator';
import { useUnitsPreference } from '@sugarhouse/client/state/hooks';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/overlays';
import { Segmented } from '@/components/ui/Segmented';
import { space } from '@/constants/theme';

const SYSTEMS = [
  { value: 'us', label: 'US' },
  { value: 'metric', label: 'Metric' },
] as const;

export function FormToolbar({ state }: { state: CalculatorState }): ReactElement {
  const [system, setSystem] = useUnitsPreference();
  const clear = (): void =>
    showToast({ message: 'Cleared.', action: { label: 'Undo', onPress: state.clear() } });
  return (
    <View style={styles.toolbar}>
      <View style={styles.units}>
        <Segmented label="Units" options={SYSTEMS} value={system} onChange={setSystem} />
      </View>
      {state.isClear ? (
        <Button look="quiet" label="Try an example" onPress={state.fillExample} style={styles.button} />
      ) : (
        <Button
          look="quiet"
          label={state.hasExample ? 'Clear the example' : 'Clear'}
          onPress={clear}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  units: { minWidth: 150 },
  button: { paddingHorizontal: space.sm },
});
