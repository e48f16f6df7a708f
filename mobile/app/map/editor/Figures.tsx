import type { ShownFigure } from '@sugarhouse/client/maps/shownFigures';
import { NO_ELEVATION } from '@sugarhouse/core/maps/wording';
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

export function Figures({ figures }: { figures: ShownFigure[] }): ReactElement {
  return (
    <FigureRow>
      {figures.map(({ isAlarming, bearing, ...figure }) => (
        <Figure
          key={figure.label}
          {...figure}
          color={isAlarming ? tones.danger.text : bearing === undefined ? undefined : colors.ink}
          icon={
            bearing !== undefined && (
              <View testID="flow-arrow" style={{ transform: [{ rotate: `${bearing}deg` }] }}>
                <ArrowUp size={22} strokeWidth={3} color={colors.primary} />
              </View>
            )
          }
        />
      ))}
    </FigureRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  figure: { flexGrow: 1 },
  value: { minHeight: 30, flexDirection: 'row', alignItems: 'center', gap: 2 },
});
