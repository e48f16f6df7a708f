import { useUnits } from '@sugarhouse/client/state/hooks';
import { describeRule, type AlertRule } from '@sugarhouse/core/monitoring/alerts';
import type { Sensor } from '@sugarhouse/core/monitoring/site';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { space } from '@/constants/theme';

interface Props {
  sensors: readonly Sensor[];
  rules: readonly AlertRule[];
  /** Both are absent where the rules cannot be changed. */
  onSwitch?: (rule: AlertRule) => void;
  onEdit?: (rule: AlertRule) => void;
}

export function RuleList({ sensors, rules, onSwitch, onEdit }: Props): ReactElement {
  const system = useUnits();
  const rows = sensors.flatMap((sensor) =>
    rules
      .filter(({ sensorId }) => sensorId === sensor.id)
      .map((rule) => {
        const label = `${sensor.name}: ${describeRule(rule, sensor.kind, system)}`;
        return (
          <View key={rule.id} style={styles.rule}>
            <View style={styles.toggle}>
              <ToggleRow
                label={sensor.name}
                hint={describeRule(rule, sensor.kind, system)}
                value={rule.enabled}
                disabled={!onSwitch}
                onChange={(enabled) => onSwitch?.({ ...rule, enabled })}
              />
            </View>
            {onEdit && (
              <IconButton icon={Pencil} look="quiet" label={`Edit ${label}`} onPress={() => onEdit(rule)} />
            )}
          </View>
        );
      }),
  );
  return (
    <Card title="Rules">
      {rows}
      {onEdit && (
        <Text variant="caption">
          {rows.length > 0
            ? 'Each rule alerts at most once in 30 minutes.'
            : 'No rules yet. Add one to be told when vacuum drops or a tank fills.'}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  rule: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  toggle: { flex: 1 },
});
