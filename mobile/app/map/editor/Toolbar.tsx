import type { Tool } from '@sugarhouse/client/maps/mapEditor';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pentagon from 'lucide-react-native/icons/pentagon';
import Ruler from 'lucide-react-native/icons/ruler';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, space, type Icon } from '@/constants/theme';

const TOOLS: { tool: Tool | 'walk'; label: string; icon: Icon }[] = [
  { tool: 'line', label: 'Draw line', icon: Waypoints },
  { tool: 'walk', label: 'Walk line', icon: Footprints },
  { tool: 'pin', label: 'Pin', icon: MapPin },
  { tool: 'measure', label: 'Measure', icon: Ruler },
  { tool: 'area', label: 'Area', icon: Pentagon },
];

export function Toolbar({ onChoose }: { onChoose: (tool: Tool | 'walk') => void }): ReactElement {
  return (
    <View role="toolbar" aria-label="Map tools" style={styles.bar}>
      {TOOLS.map(({ tool, label, icon: Glyph }) => (
        <Touchable key={tool} aria-label={label} onPress={() => onChoose(tool)} style={styles.tool}>
          <Glyph size={22} color={colors.accent} />
          <Text variant="chip" center color={colors.onPrimary} maxFontSizeMultiplier={1.1}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderRadius: radii.row,
    backgroundColor: colors.primary,
  },
  tool: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, paddingVertical: 10 },
});
