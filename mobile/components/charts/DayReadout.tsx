import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { colors, radii, space } from '@/constants/theme';

interface Props {
  /** Names the chart in its buttons' labels. */
  subject: string;
  dayCount: number;
  chosen: number;
  onChoose: (index: number) => void;
  testID?: string;
  children: ReactNode;
}

/** The chosen day's figures, with steps for gloves, keyboards and screen readers. */
export function DayReadout({ subject, dayCount, chosen, onChoose, testID, children }: Props): ReactElement {
  return (
    <View style={styles.readout}>
      <IconButton
        icon={ChevronLeft}
        label={`${subject}: day before`}
        look="quiet"
        disabled={chosen <= 0}
        onPress={() => onChoose(chosen - 1)}
      />
      <View accessible aria-live="polite" style={styles.figures} testID={testID}>
        {children}
      </View>
      <IconButton
        icon={ChevronRight}
        label={`${subject}: day after`}
        look="quiet"
        disabled={chosen >= dayCount - 1}
        onPress={() => onChoose(chosen + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.page,
  },
  figures: { flex: 1, alignItems: 'center', paddingVertical: space.sm },
});
