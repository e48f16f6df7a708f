import type { Bom } from '@sugarhouse/client/bom/useBom';
import { useItemForm } from '@sugarhouse/client/bom/useItemForm';
import { useIsReadOnly, useOwnRecordStore } from '@sugarhouse/client/store/hooks';
import { amountText, costText, needText, orderText, priceUnitText } from '@sugarhouse/core/bom/list/itemText';
import type { Item } from '@sugarhouse/core/bom/list/materials';
import { placeOf, shareText, sharesOf } from '@sugarhouse/core/bom/list/views';
import { featureName } from '@sugarhouse/core/maps/names';
import { formatNumber } from '@sugarhouse/core/units/format';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Fact } from '@/components/ui/Fact';
import { FieldRow } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { NumberInput } from '@/components/ui/TextField';
import { colors, radii, space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { PlaceMap } from './PlaceMap';

const MAX_SOURCES = 8;

interface Props {
  bom: Bom;
  item: Item;
  /** Picks out one line's or pin's part of the item on the map. */
  featureId?: string;
  onClose: () => void;
  /** Opens the next item that has no price, so that a dealer's quote is typed in one go. */
  onNext?: () => void;
}

/** Where an item comes from, the rule behind it, and the producer's price, pack size and stock. */
export function ItemSheet({
  bom: { document, network, materials },
  item,
  featureId,
  onClose,
  onNext,
}: Props): ReactElement {
  const store = useOwnRecordStore();
  const isReadOnly = useIsReadOnly();
  const { fields, errors, drafts, isValid, isDirty, preview } = useItemForm(item, document.map.id);
  const { system } = materials;
  const shares = useMemo(() => sharesOf(item).sort((one, other) => other.amount - one.amount), [item]);
  const place = useMemo(
    () => placeOf(shares.find(({ feature }) => feature.id === featureId)?.parts ?? item.parts, network),
    [shares, featureId, item, network],
  );
  const save = useAction(async (then: () => void) => {
    if (!isValid) return;
    await store.save(drafts);
    then();
  });
  const standardPack = amountText(item, item.pack.standardSize, system);

  return (
    <Sheet
      title={item.name}
      onClose={onClose}
      isDirty={isDirty}
      footer={
        <ButtonRow>
          {onNext && (
            <Button
              label="Save and next"
              look="outline"
              grow={1}
              disabled={!isValid}
              onPress={() => save.run(onNext)}
            />
          )}
          <Button
            label="Save"
            grow={2}
            disabled={!isValid}
            busy={save.isBusy}
            onPress={() => save.run(onClose)}
          />
        </ButtonRow>
      }
    >
      <PlaceMap document={document} place={place} height={168} />
      <View style={styles.order} testID="item-order">
        <View style={styles.figures} aria-live="polite">
          <Text variant="figure" color={colors.primary}>
            {preview.packs > 0 ? `Buy ${orderText(preview, system)}` : 'Nothing to buy'}
          </Text>
          <Text variant={preview.costCents === null ? 'label' : 'figure'}>{costText(preview)}</Text>
        </View>
        <Text variant="label" color={colors.ink}>
          {needText(preview, system)}
        </Text>
        <Text variant="caption">{item.rule}</Text>
      </View>
      <FieldRow>
        <NumberInput
          grow
          label={`Price ${priceUnitText(preview)}`}
          field={fields.price}
          error={errors.price}
          submitBehavior="submit"
          onSubmitEditing={() => save.run(onNext ?? onClose)}
        />
        {!isReadOnly && (
          <NumberInput grow label="On hand" placeholder="0" field={fields.onHand} error={errors.onHand} />
        )}
      </FieldRow>
      <NumberInput
        label={`In one ${item.pack.name}`}
        hint={`Clear it to go back to ${standardPack}. Prices and pack sizes apply to all your maps.`}
        placeholder={standardPack}
        field={fields.packSize}
        error={errors.packSize}
      />
      <Text variant="section">Where it goes</Text>
      {shares.slice(0, MAX_SOURCES).map((share) => (
        <Fact key={share.feature.id} label={featureName(share.feature)} value={shareText(share, system)} />
      ))}
      {shares.length > MAX_SOURCES && (
        <Text variant="caption">And {formatNumber(shares.length - MAX_SOURCES)} more, under “By line”.</Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  order: { gap: space.xs, padding: space.md, borderRadius: radii.control, backgroundColor: colors.tint },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
