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

/** Each class's own syrup color. The grade is always written beside it. */
export const GRADE_COLORS: Record<BarrelGrade, string> = {
  golden: '#F0BE4B',
  amber: '#C96F14',
  dark: '#8C3F10',
  veryDark: '#4A2009',
  processing: colors.placeholder,
};

export const STATUS_LOOKS: Record<BarrelStatus, { icon: Icon; tone: Tone }> = {
  packed: { icon: PackageCheck, tone: 'info' },
  stored: { icon: Warehouse, tone: 'neutral' },
  shipped: { icon: Truck, tone: 'success' },
};

export const StatusChip = ({ status }: { status: BarrelStatus }): ReactElement => (
  <Chip label={STATUS_NAMES[status]} {...STATUS_LOOKS[status]} />
);

export const GradeTile = ({ grade }: { grade: BarrelGrade }): ReactElement => (
  <View aria-hidden style={[styles.tile, { backgroundColor: GRADE_COLORS[grade] }]}>
    <BarrelIcon size={22} color={grade === 'golden' ? GRADE_COLORS.veryDark : colors.onPrimary} />
  </View>
);

const styles = StyleSheet.create({
  tile: { width: 38, height: 38, borderRadius: 11, alignItems: 'center', justifyContent: 'center' },
});
