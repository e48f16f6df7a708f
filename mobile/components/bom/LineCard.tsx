import { shareText, type ItemShare, type LineSection } from '@sugarhouse/core/bom/list/views';
import type { UnitSystem } from '@sugarhouse/core/units/measures';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import MapPin from 'lucide-react-native/icons/map-pin';
import Spline from 'lucide-react-native/icons/spline';
import Trees from 'lucide-react-native/icons/trees';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { colors, space } from '@/constants/theme';

const ICONS = { line: Spline, pin: MapPin, area: Trees };

interface Props {
  section: LineSection;
  system: UnitSystem;
  isOpen: boolean;
  onToggle: () => void;
  onOpenShare: (share: ItemShare) => void;
}

/** One line or pin, which opens to what must be carried to it. */
export function LineCard({
  section: { feature, title, summary, shares },
  system,
  isOpen,
  onToggle,
  onOpenShare,
}: Props): ReactElement {
  return (
    <Card style={styles.card} testID="bom-line">
      <Row
        flat
        icon={ICONS[feature.kind]}
        title={title}
        subtitle={summary}
        arrow={isOpen ? ChevronUp : ChevronDown}
        onPress={onToggle}
      />
      {isOpen &&
        shares.map((share) => (
          <View key={share.item.key} style={styles.share}>
            <Row
              flat
              title={share.item.name}
              value={shareText(share, system)}
              onPress={() => onOpenShare(share)}
            />
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.sm },
  share: { borderTopWidth: 1, borderTopColor: colors.border },
});
