import { useAllBarrels, useLotLetter, useNextLotCode } from '@sugarhouse/client/barrels/hooks';
import { saveBarrel } from '@sugarhouse/client/barrels/saveBarrels';
import { useRuntime, useUnits } from '@sugarhouse/client/state/hooks';
import { useSeason } from '@sugarhouse/client/state/useSeason';
import { useProfile, useRecordStore } from '@sugarhouse/client/store/hooks';
import { LEGAL_BRIX } from '@sugarhouse/core/calculators/colorClass';
import { drumKey, lastFillByDrum } from '@sugarhouse/core/log/barrels/advice';
import { readBarrelEntry, withDrumNumber, type BarrelEntry } from '@sugarhouse/core/log/barrels/barrelEntry';
import type { Barrel } from '@sugarhouse/core/records/barrel';
import { seasonIdOf, seasonYearOf } from '@sugarhouse/core/records/season';
import { formatDay, toLocalDate } from '@sugarhouse/core/units/dates';
import { formatMeasure } from '@sugarhouse/core/units/format';
import { GALLONS, POUNDS } from '@sugarhouse/core/units/measures';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useEntry } from '@/hooks/useEntry';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { DrumFields, SyrupFields, WhereaboutsFields } from './BarrelFields';

interface Props {
  /** The barrel to edit. Without one, a new barrel is packed. */
  barrel?: Barrel;
  initial: BarrelEntry;
  onSaved: (id: string) => void;
}

/** Satisfies the schema until the save issues the real code. */
const CODE_TO_COME = 'new';

export function BarrelEditor({ barrel, initial, onSaved }: Props): ReactElement {
  const store = useRecordStore();
  const system = useUnits();
  const lotLetter = useLotLetter();
  const { chooseYear } = useSeason();
  const { newId } = useRuntime();
  const [original] = useState(barrel);
  const [id] = useState(() => barrel?.id ?? newId());
  const minimumBrix = useProfile()?.minimumSyrupBrix ?? LEGAL_BRIX.min;
  const allBarrels = useAllBarrels();
  // An edit leaves the tare alone: correcting a drum's number must not change a weight.
  const lastFills = useMemo(() => lastFillByDrum(original ? [] : (allBarrels ?? [])), [original, allBarrels]);
  const lastFillOf = ({ drumNumber }: BarrelEntry): Barrel | undefined => lastFills.get(drumKey(drumNumber));

  const form = useEntry(
    () => initial,
    (typed: BarrelEntry) =>
      readBarrelEntry(typed, {
        id,
        lotCode: original?.lotCode ?? CODE_TO_COME,
        original,
        lastFill: lastFillOf(typed),
        minimumBrix,
        system,
      }),
  );
  const { entry, reading } = form;
  const today = toLocalDate(new Date());
  const filledOn = reading.errors.filledOn ? initial.filledOn : entry.filledOn;
  const nextLotCode = useNextLotCode(seasonIdOf(filledOn));
  const lotCode = original?.lotCode ?? nextLotCode;
  const allowLeaving = useLeaveGuard(form.isDirty);

  const save = useAction(async () => {
    const draft = form.submit();
    if (!draft) return;
    await saveBarrel(store, draft, lotLetter);
    if (!original) chooseYear(seasonYearOf(draft.filledOn));
    allowLeaving();
    onSaved(id);
  });

  const footer = (
    <View style={styles.footer}>
      <View accessible aria-live="polite" style={styles.net} testID="net-weight">
        <Text variant="label">
          Net{reading.gallons !== null && ` · ${formatMeasure(reading.gallons, GALLONS, system)}`}
        </Text>
        <Text variant="figure">
          {reading.netLb === null ? '–' : formatMeasure(reading.netLb, POUNDS, system)}
        </Text>
      </View>
      <Button label="Save barrel" grow={1} busy={save.isBusy} onPress={save.run} />
    </View>
  );

  return (
    <Screen
      title={original ? 'Edit barrel' : 'Pack a barrel'}
      eyebrow={lotCode && `Lot ${lotCode}`}
      footer={footer}
    >
      {!original && seasonIdOf(filledOn) !== seasonIdOf(today) && (
        <Banner
          tone="warning"
          message={`Dated ${formatDay(filledOn)}, so it counts in the ${seasonYearOf(filledOn)} season.`}
          action={{ label: 'Use today', onPress: () => form.change({ filledOn: today }) }}
        />
      )}
      <DrumFields
        form={form}
        lastFill={lastFillOf(entry)}
        onDrumNumber={(text) => form.change(withDrumNumber(entry, text, lastFills, system))}
      />
      <SyrupFields form={form} />
      <WhereaboutsFields form={form} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  net: { flexGrow: 1, flexBasis: 110 },
});
