import type { MapEditor } from '@sugarhouse/client/maps/mapEditor';
import { useFeatureForm, type FeatureForm } from '@sugarhouse/client/maps/useFeatureForm';
import { useNumberField } from '@sugarhouse/client/state/useNumberField';
import type { Feature } from '@sugarhouse/core/maps/document';
import { DEFAULT_DIAMETER_IN } from '@sugarhouse/core/maps/makers';
import {
  diameterName,
  DIAMETERS_IN,
  LINE_KIND_NAMES,
  PIN_TYPE_NAMES,
  STATUS_NAMES,
} from '@sugarhouse/core/maps/names';
import { TAPS_PER_ACRE } from '@sugarhouse/core/maps/wording';
import type { Area, Line, Pin } from '@sugarhouse/core/records/map';
import { COUNT } from '@sugarhouse/core/units/measures';
import type { ComponentProps, ReactElement } from 'react';
import { Field } from '@/components/ui/Field';
import { Segmented, type Option } from '@/components/ui/Segmented';
import { NumberInput, TextField } from '@/components/ui/TextField';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { EditSheet } from './EditSheet';

interface Props<Edited> {
  editor: MapEditor;
  feature: Edited;
  onClose: () => void;
}

const optionsOf = <Value extends string>(names: Record<Value, string>): Option<Value>[] =>
  (Object.keys(names) as Value[]).map((value) => ({ value, label: names[value] }));

function Choice<Value>({
  hint,
  ...choice
}: ComponentProps<typeof Segmented<Value>> & { hint?: string }): ReactElement {
  return (
    <Field label={choice.label} hint={hint}>
      <Segmented {...choice} />
    </Field>
  );
}

function NameField<Edited extends Feature>({ form }: { form: FeatureForm<Edited> }): ReactElement {
  const rename = (name: string): void => form.set({ name } as Partial<Edited>);
  return (
    <TextField label="Name" value={form.shown.name} onChangeText={rename} error={form.errorOf('name')} />
  );
}

function LineForm({ feature, ...sheet }: Props<Line>): ReactElement {
  const taps = useNumberField(feature.taps, COUNT);
  const form = useFeatureForm(
    sheet.editor,
    feature,
    taps.isTouched ? { taps: taps.error ? NaN : taps.value } : {},
  );
  const { lineKind, diameterIn, status, wetDry } = form.shown;
  const sizes = [...new Set([...DIAMETERS_IN[lineKind], diameterIn])].sort((a, b) => a - b);
  const changeKind = (kind: Line['lineKind']): void => {
    if (kind !== lineKind) form.set({ lineKind: kind, diameterIn: DEFAULT_DIAMETER_IN[kind], wetDry: false });
  };
  return (
    <EditSheet title="Edit line" {...sheet} {...form}>
      <NameField form={form} />
      <Choice label="Kind" options={optionsOf(LINE_KIND_NAMES)} value={lineKind} onChange={changeKind} />
      <Choice
        label="Diameter"
        look="pills"
        options={sizes.map((value) => ({ value, label: diameterName(value) }))}
        value={diameterIn}
        onChange={(size) => form.set({ diameterIn: size })}
      />
      <NumberInput
        label="Taps on this line"
        hint="Leave it empty to estimate taps from areas."
        field={taps}
        error={form.errorOf('taps')}
        keyboardType="number-pad"
      />
      {lineKind === 'mainline' && (
        <ToggleRow
          label="Wet/dry pair"
          hint="Two pipes: one for sap, one for vacuum."
          value={wetDry}
          onChange={(isPair) => form.set({ wetDry: isPair })}
        />
      )}
      <Choice
        label="Status"
        hint="Only planned lines go on the bill of materials."
        options={optionsOf(STATUS_NAMES)}
        value={status}
        onChange={(chosen) => form.set({ status: chosen })}
      />
    </EditSheet>
  );
}

function PinForm({ feature, ...sheet }: Props<Pin>): ReactElement {
  const form = useFeatureForm(sheet.editor, feature);
  const { type, note, status } = form.shown;
  return (
    <EditSheet title="Edit pin" {...sheet} {...form}>
      <Choice
        label="Type"
        look="pills"
        options={optionsOf(PIN_TYPE_NAMES)}
        value={type}
        onChange={(chosen) => form.set({ type: chosen })}
      />
      <NameField form={form} />
      <TextField
        label="Note"
        multiline
        value={note}
        onChangeText={(text) => form.set({ note: text })}
        error={form.errorOf('note')}
      />
      <ToggleRow
        label="Already installed"
        hint="Keeps it off the bill of materials."
        value={status !== 'planned'}
        onChange={(isInstalled) => form.set({ status: isInstalled ? 'existing' : 'planned' })}
      />
    </EditSheet>
  );
}

function AreaForm({ feature, ...sheet }: Props<Area>): ReactElement {
  const density = useNumberField(feature.tapsPerAcre, TAPS_PER_ACRE);
  const form = useFeatureForm(
    sheet.editor,
    feature,
    density.isTouched ? { tapsPerAcre: density.value ?? NaN } : {},
  );
  return (
    <EditSheet title="Edit area" {...sheet} {...form}>
      <NameField form={form} />
      <NumberInput label="Taps" field={density} error={form.errorOf('tapsPerAcre')} />
    </EditSheet>
  );
}

export function DetailsForm({ feature, ...sheet }: Props<Feature>): ReactElement {
  if (feature.kind === 'line') return <LineForm feature={feature} {...sheet} />;
  return feature.kind === 'pin' ? (
    <PinForm feature={feature} {...sheet} />
  ) : (
    <AreaForm feature={feature} {...sheet} />
  );
}
