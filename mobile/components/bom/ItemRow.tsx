import { costText, isPlainCount, isSoldSingly, needText } from '@sugarhouse/core/bom/list/itemText';
import type { Item } from '@sugarhouse/core/bom/list/materials';
import { formatNumber } from '@sugarhouse/core/units/format';
import type { UnitSystem } from '@sugarhouse/core/units/measures';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors, radii, space } from '@/constants/theme';

/** What to buy leads the row, as it does on an order. */
export function ItemRow({
  item,
  system,
  onPress,
}: {
  item: Item;
  system: UnitSystem;
  onPress?: () => void;
}): ReactElement {
  return (
    <Row
      testID={`item-${item.key}`}
      title={item.name}
      subtitle={isPlainCount(item) ? undefined : needText(item, system)}
      leading={
        <View style={styles.packs}>
          <Text variant="figure" color={colors.primary}>
            {formatNumber(item.packs)}
          </Text>
          {!isSoldSingly(item) && (
            <Text variant="chip" color={colors.primary} style={styles.packName}>
              {` ${item.pack.name}${item.packs === 1 ? '' : 's'} `}
            </Text>
          )}
        </View>
      }
      value={item.costCents === null || item.packs === 0 ? undefined : costText(item)}
      trailing={
        item.packs === 0 ? (
          <Chip label="on hand" tone="success" />
        ) : (
          item.costCents === null && <Chip label={costText(item)} />
        )
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  packs: {
    minWidth: 54,
    minHeight: 42,
    marginVertical: -space.xs,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.tint,
  },
  packName: { marginTop: -space.xs, marginBottom: space.xs },
});
