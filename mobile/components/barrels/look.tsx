import { GRADE_COLORS, STATUS_TONES } from '@sugarhouse/client/barrels/looks';
import { SYRUP_INKS } from '@sugarhouse/client/calculators/inks';
import { STATUS_NAMES } from '@sugarhouse/core/log/barrels/names';
import type { BarrelGrade, BarrelStatus } from '@sugarhouse/core/records/barrel';
import BarrelIcon from 'lucide-react-native/icons/barrel';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Truck from 'lucide-react-native/icons/truck';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { colors, type Icon, type Tone } from '@/constants/theme';

export const STATUS_LOOKS: Record<BarrelStatus, { icon: Icon; tone: Tone }> = {
  packed: { icon: PackageCheck, tone: STATUS_TONES.packed },
  stored: { icon: Warehouse, tone: STATUS_TONES.stored },
  shipped: { icon: Truck, tone: STATUS_TONES.shipped },
};

export const StatusChip = ({ status }: { status: BarrelStatus }): ReactElement => (
  <Chip label={STATUS_NAMES[status]} {...STATUS_LOOKS[status]} />
);

export const GradeTile = ({ grade }: { grade: BarrelGrade }): ReactElement => (
  <View aria-hidden style={[styles.tile, { backgroundColor: GRADE_COLORS[grade] }]}>
    <BarrelIcon size={22} color={grade === 'processing' ? colors.onPrimary : SYRUP_INKS[grade].text} />
  </View>
);

const styles = StyleSheet.create({
  tile: { width: 38, height: 38, borderRadius: 11, alignItems: 'center', justifyContent: 'center' },
});
