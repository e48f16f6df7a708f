import { useUnits } from '@sugarhouse/client/state/hooks';
import { useIsReadOnly, useProfile } from '@sugarhouse/client/store/hooks';
import { LABEL_SIZE, layOutLabel } from '@sugarhouse/core/log/barrels/labelLayout';
import type { Barrel } from '@sugarhouse/core/records/barrel';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LabelView } from '@/components/barrels/LabelView';
import { NewLabelBanner } from '@/components/barrels/NewLabelBanner';
import { SaveImageButton } from '@/components/barrels/SaveImageButton';
import { usePrintLabels } from '@/components/barrels/usePrintLabels';
import { WithBarrel } from '@/components/barrels/WithBarrel';
import { behindAccount } from '@/components/log/behindAccount';
import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { RecordsLoading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { cardShadow, colors, radii, space } from '@/constants/theme';
import { useNav, useParams } from '@/navigation/hooks';

const PREVIEW_WIDTH = LABEL_SIZE.width * 1.125;

function BarrelLabelScreen(): ReactElement {
  return <WithBarrel>{(barrel) => <Label barrel={barrel} />}</WithBarrel>;
}

function Label({ barrel }: { barrel: Barrel }): ReactElement {
  const navigation = useNav();
  const units = useUnits();
  const profile = useProfile();
  const isReadOnly = useIsReadOnly();
  const isJustPacked = useParams<'BarrelLabel'>().after === 'packing' && !isReadOnly;
  const width = Math.min(PREVIEW_WIDTH, useWindowDimensions().width - 2 * space.gutter);
  const label = useMemo(() => profile && layOutLabel(barrel, profile, units), [barrel, profile, units]);
  const print = usePrintLabels();
  const lacksProducer =
    profile && !isReadOnly && (profile.producerName.trim() === '' || profile.address.trim() === '');

  const footer = label && !barrel.needsNewLabel && (
    <>
      <ButtonRow>
        <SaveImageButton label={label} />
        <Button
          label="Print label"
          icon={Printer}
          grow={2}
          busy={print.isBusy}
          onPress={() => print.run([barrel])}
        />
      </ButtonRow>
      {isJustPacked && (
        <Button
          label="Pack another from this batch"
          look="quiet"
          icon={Plus}
          onPress={() => navigation.replace('PackBarrel', { batchOf: barrel.id })}
        />
      )}
    </>
  );

  return (
    <Screen title={isJustPacked ? 'Barrel saved' : 'Label'} eyebrow={`Lot ${barrel.lotCode}`} footer={footer}>
      <NewLabelBanner barrel={barrel} />
      {lacksProducer && (
        <Banner
          message="Your name and address belong on the label."
          action={{ label: 'Add them', onPress: () => navigation.navigate('Producer') }}
        />
      )}
      {label ? (
        <View style={styles.sticker} testID="label">
          <LabelView label={label} width={width} />
        </View>
      ) : (
        <RecordsLoading />
      )}
      <Text variant="caption" center>
        4 x 6 in, for a thermal printer
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sticker: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.card,
    ...cardShadow,
  },
});

export default behindAccount('Label', BarrelLabelScreen);
