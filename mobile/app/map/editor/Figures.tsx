import { areaFigures } from '@sugarhouse/core/maps/areaFigures';
import { lineFigures, type Fall, type MeasuredLine } from '@sugarhouse/core/maps/lineFigures';
import {
  compassName,
  formatAcres,
  formatGrade,
  formatHeight,
  formatLength,
  NO_ELEVATION,
  TAPS_PER_ACRE,
} from '@sugarhouse/core/maps/wording';
import { useUnits } from '@sugarhouse/client/state/hooks';
import type { Area } from '@sugarhouse/core/records/map';
import { formatNumber } from '@sugarhouse/core/units/format';
import { toShown } from '@sugarhouse/core/units/measures';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors, space, tones } from '@/constants/theme';

interface FigureProps {
  label: string;
  /** Null shows `missing` in its place. */
  value: string | null;
  missing?: string;
  color?: string;
  icon?: ReactNode;
}

export function Figure({ label, value, missing = NO_ELEVATION, color, icon }: FigureProps): ReactElement {
  return (
    <View accessible style={styles.figure} testID={`figure-${label}`}>
      <Text variant="label">{label}</Text>
      <View style={styles.value}>
        {icon}
        <Text variant={value === null ? 'caption' : icon ? 'label' : 'figure'} color={color}>
          {value ?? missing}
        </Text>
      </View>
    </View>
  );
}

export function FigureRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

function FlowFigure({ fall, missing }: { fall: Fall | null; missing?: string }): ReactElement {
  if (!fall || fall.flow === 'level')
    return <Figure label="Flow" value={fall && 'Level'} missing={missing} />;
  const arrow = (
    <View testID="flow-arrow" style={{ transform: [{ rotate: `${Math.round(fall.bearing)}deg` }] }}>
      <ArrowUp size={22} strokeWidth={3} color={colors.primary} />
    </View>
  );
  return <Figure label="Flow" value={compassName(fall.bearing)} icon={arrow} color={colors.ink} />;
}

export function LineFigureRow({ line, missing }: { line: MeasuredLine; missing?: string }): ReactElement {
  const units = useUnits();
  const { lengthM, fall } = lineFigures(line);
  const about = fall?.rough ? '~' : '';
  return (
    <FigureRow>
      <Figure label="Length" value={formatLength(lengthM, units)} />
      <Figure label="Drop" value={fall && about + formatHeight(fall.dropM, units)} missing={missing} />
      <Figure
        label="Grade"
        value={fall && about + formatGrade(fall.gradePct)}
        missing={missing}
        color={fall?.gradeNote === 'tooFlat' ? tones.danger.text : undefined}
      />
      <FlowFigure fall={fall} missing={missing} />
    </FigureRow>
  );
}

export function AreaFigureRow({ area }: { area: Pick<Area, 'polygon' | 'tapsPerAcre'> }): ReactElement {
  const units = useUnits();
  const { acres, estTaps } = areaFigures(area);
  return (
    <FigureRow>
      <Figure label="Area" value={formatAcres(acres, units)} />
      <Figure label="Estimated taps" value={formatNumber(estTaps)} />
      <Figure
        label={`Taps ${TAPS_PER_ACRE[units].symbol}`}
        value={formatNumber(toShown(area.tapsPerAcre, TAPS_PER_ACRE[units]), TAPS_PER_ACRE[units].decimals)}
      />
    </FigureRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  figure: { flexGrow: 1 },
  value: { minHeight: 30, flexDirection: 'row', alignItems: 'center', gap: 2 },
});
