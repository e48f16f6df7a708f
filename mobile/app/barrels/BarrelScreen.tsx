import { useLotLetter } from '@sugarhouse/client/barrels/hooks';
import { saveBarrel } from '@sugarhouse/client/barrels/saveBarrels';
import { useUnits } from '@sugarhouse/client/state/hooks';
import { useIsReadOnly, useProfile, useRecordStore } from '@sugarhouse/client/store/hooks';
import { formatBrix } from '@sugarhouse/core/log/arithmetic';
import { brixWarning } from '@sugarhouse/core/log/barrels/advice';
import { describeBarrel } from '@sugarhouse/core/log/barrels/describe';
import { barrelValueCents, netLb, syrupGallons } from '@sugarhouse/core/log/barrels/figures';
import { gradeStatement } from '@sugarhouse/core/log/barrels/names';
import { formatPrice } from '@sugarhouse/core/log/barrels/price';
import { withStatus } from '@sugarhouse/core/log/barrels/status';
import type { Barrel } from '@sugarhouse/core/records/barrel';
import { toLocalDate } from '@sugarhouse/core/units/dates';
import { formatCents, formatMeasure, formatNumber } from '@sugarhouse/core/units/format';
import { GALLONS, POUNDS } from '@sugarhouse/core/units/measures';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { BarrelTrace } from '@/components/barrels/BarrelTrace';
import { Journey } from '@/components/barrels/Journey';
import { STATUS_LOOKS } from '@/components/barrels/look';
import { NewLabelBanner } from '@/components/barrels/NewLabelBanner';
import { ShipSheet } from '@/components/barrels/ShipSheet';
import { WithBarrel } from '@/components/barrels/WithBarrel';
import { behindAccount } from '@/components/log/behindAccount';
import { RecordHistory } from '@/components/log/RecordHistory';
import { SyncChip } from '@/components/sync/SyncChip';
import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { HeroCard } from '@/components/ui/HeroCard';
import { IconButton } from '@/components/ui/IconButton';
import { confirm, showError, showToast } from '@/components/ui/overlays';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useNav } from '@/navigation/hooks';

function BarrelScreen(): ReactElement {
  return <WithBarrel>{(barrel) => <BarrelDetail barrel={barrel} />}</WithBarrel>;
}

function BarrelDetail({ barrel }: { barrel: Barrel }): ReactElement {
  const navigation = useNav();
  const store = useRecordStore();
  const units = useUnits();
  const canEdit = !useIsReadOnly();
  const lotLetter = useLotLetter();
  const profile = useProfile();
  const [isShipping, setShipping] = useState(false);
  const { id, lotCode, status, pricePerLb, lightTransPct } = barrel;
  const warning = profile && brixWarning(barrel.brix, profile.minimumSyrupBrix);
  const valueCents = barrelValueCents(barrel);

  const markStored = useAction(() => store.save([withStatus(barrel, 'stored', toLocalDate(new Date()))]));
  const restore = useAction((version: Barrel) => saveBarrel(store, version, lotLetter));
  const remove = useAction(async () => {
    const isSure = await confirm({
      title: `Delete lot ${lotCode}?`,
      message: 'It leaves the season’s totals and its trace. Its code is never used again.',
      icon: Trash,
      confirmLabel: 'Delete',
      danger: true,
    });
    if (!isSure) return;
    await store.remove([barrel]);
    navigation.goBack();
    showToast({
      message: `Lot ${lotCode} deleted`,
      action: { label: 'Undo', onPress: () => store.save([barrel]).catch(showError) },
    });
  });

  const canShip = canEdit && status !== 'shipped';
  const footer = (
    <ButtonRow>
      <Button
        label="Print label"
        icon={Printer}
        look={canShip ? 'outline' : 'primary'}
        grow={1}
        onPress={() => navigation.navigate('BarrelLabel', { id })}
      />
      {canShip && (
        <Button
          label="Mark shipped"
          icon={STATUS_LOOKS.shipped.icon}
          grow={1}
          onPress={() => setShipping(true)}
        />
      )}
    </ButtonRow>
  );
  const actions = canEdit && (
    <IconButton icon={Pencil} label="Edit barrel" onPress={() => navigation.navigate('EditBarrel', { id })} />
  );

  return (
    <Screen
      title={`Lot ${lotCode}`}
      eyebrow={barrel.drumNumber && `Drum ${barrel.drumNumber}`}
      actions={actions}
      footer={footer}
    >
      <NewLabelBanner barrel={barrel} />
      <HeroCard
        label={gradeStatement(barrel.grade).title}
        figure={`${formatMeasure(netLb(barrel), POUNDS, units)} net`}
        caption={`${formatMeasure(barrel.grossLb, POUNDS, units)} gross − ${formatMeasure(barrel.tareLb, POUNDS, units)} tare`}
        facts={[
          { label: 'Volume', value: formatMeasure(syrupGallons(barrel), GALLONS, units) },
          { label: 'Brix', value: formatBrix(barrel.brix) },
          ...(lightTransPct === null
            ? []
            : [{ label: 'Light', value: `${formatNumber(lightTransPct, 2)}%` }]),
        ]}
      />
      {warning && <Banner tone="warning" message={warning} />}
      <Card title="Where it is" action={<SyncChip recordId={id} />}>
        <Journey barrel={barrel} />
        {barrel.destination !== '' && <Fact label="Destination" value={barrel.destination} />}
        {pricePerLb !== null && <Fact label="Price" value={formatPrice(pricePerLb, units)} />}
        {valueCents !== null && <Fact label="Value" value={formatCents(valueCents)} />}
        {barrel.formerLotCode !== undefined && <Fact label="First labelled" value={barrel.formerLotCode} />}
        {canEdit && status === 'packed' && (
          <Button
            label="Mark stored"
            look="outline"
            icon={STATUS_LOOKS.stored.icon}
            busy={markStored.isBusy}
            onPress={markStored.run}
          />
        )}
      </Card>
      {barrel.note !== '' && (
        <Card title="Note">
          <Text>{barrel.note}</Text>
        </Card>
      )}
      <BarrelTrace barrel={barrel} />
      <RecordHistory
        record={barrel}
        describe={(version) => describeBarrel(version, units)}
        onRestore={restore.run}
      />
      {canEdit && <Button label="Delete barrel" look="quietDanger" icon={Trash} onPress={remove.run} />}
      {isShipping && <ShipSheet barrels={[barrel]} onClose={() => setShipping(false)} />}
    </Screen>
  );
}

export default behindAccount('Barrel', BarrelScreen);
