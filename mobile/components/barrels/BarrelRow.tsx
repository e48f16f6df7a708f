import { useUnits } from '@sugarhouse/client/state/hooks';
import { useSeason } from '@sugarhouse/client/state/useSeason';
import { netLb } from '@sugarhouse/core/log/barrels/figures';
import { GRADE_NAMES } from '@sugarhouse/core/log/barrels/names';
import type { Barrel } from '@sugarhouse/core/records/barrel';
import { formatDay } from '@sugarhouse/core/units/dates';
import { formatMeasure } from '@sugarhouse/core/units/format';
import { POUNDS } from '@sugarhouse/core/units/measures';
import Check from 'lucide-react-native/icons/check';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SyncChip } from '@/components/sync/SyncChip';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii } from '@/constants/theme';
import { useNav } from '@/navigation/hooks';
import { GradeTile, StatusChip } from './look';

interface Props {
  barrel: Barrel;
  flat?: boolean;
  /** Makes the row a checkbox. Without it, a tap opens the barrel. */
  selection?: { isSelected: boolean; toggle: () => void };
}

export function BarrelRow({ barrel, flat, selection }: Props): ReactElement {
  const navigation = useNav();
  const units = useUnits();
  const { id, lotCode, grade, filledOn, drumNumber, destination } = barrel;
  const isThisSeason = useSeason().seasonId === barrel.seasonId;
  const lines = [
    `${GRADE_NAMES[grade]} · ${formatDay(filledOn, isThisSeason ? 'MMM d' : undefined)}`,
    drumNumber && `Drum ${drumNumber}`,
    destination && `${barrel.status === 'shipped' ? 'To' : 'For'} ${destination}`,
  ];
  const content = {
    title: lotCode,
    subtitle: lines.filter(Boolean).join('\n'),
    value: formatMeasure(netLb(barrel), POUNDS, units),
    trailing: (
      <>
        {barrel.needsNewLabel ? (
          <Chip label="New label" tone="danger" icon={Tag} />
        ) : (
          <StatusChip status={barrel.status} />
        )}
        <SyncChip recordId={id} />
      </>
    ),
    testID: 'barrel-row',
  };
  if (!selection) {
    return (
      <Row
        {...content}
        flat={flat}
        leading={<GradeTile grade={grade} />}
        onPress={() => navigation.navigate('Barrel', { id })}
      />
    );
  }
  const { isSelected, toggle } = selection;
  const box = (
    <View style={[styles.box, isSelected && styles.ticked]}>
      {isSelected && <Check size={24} color={colors.onPrimary} strokeWidth={3} />}
    </View>
  );
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={toggle}>
      <Row {...content} leading={box} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.inputBorder,
  },
  ticked: { borderColor: colors.primary, backgroundColor: colors.primary },
});
