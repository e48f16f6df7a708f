import { GRADE_COLORS } from '@sugarhouse/client/barrels/looks';
import { useUnits } from '@sugarhouse/client/state/hooks';
import { GRADE_NAMES } from '@sugarhouse/core/log/barrels/names';
import type { GradeTotals } from '@sugarhouse/core/log/stats/seasonStats';
import { formatCount, formatMeasure, formatNumber } from '@sugarhouse/core/units/format';
import { GALLONS, POUNDS } from '@sugarhouse/core/units/measures';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GradeTile } from '@/components/barrels/look';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { radii } from '@/constants/theme';

export function GradesCard({ byGrade }: { byGrade: readonly GradeTotals[] }): ReactElement {
  const units = useUnits();
  return (
    <Card title="Syrup by grade" testID="grades">
      <View aria-hidden style={styles.bar}>
        {byGrade.map(({ grade, share }) => (
          <View
            key={grade}
            style={{ flexGrow: share * 100, minWidth: 3, backgroundColor: GRADE_COLORS[grade] }}
          />
        ))}
      </View>
      <View>
        {byGrade.map(({ grade, share, barrelCount, netLb, gallons }) => (
          <Row
            key={grade}
            flat
            leading={<GradeTile grade={grade} />}
            title={GRADE_NAMES[grade]}
            subtitle={`${formatCount(barrelCount, 'barrel')} · ${formatMeasure(netLb, POUNDS, units, 0)}`}
            value={formatMeasure(gallons, GALLONS, units)}
            trailing={<Text variant="caption">{formatNumber(share * 100)}%</Text>}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 16, overflow: 'hidden', borderRadius: radii.chip },
});
