import { optionsOf, useAreaForm, useLineForm } from '@sugarhouse/client/maps/detailForms';
import type { MapEditor } from '@sugarhouse/client/maps/mapEditor';
import { useFeatureForm, type FeatureForm } from '@sugarhouse/client/maps/useFeatureForm';
import type { Feature } from '@sugarhouse/core/maps/document';
import { LINE_KIND_NAMES, PIN_TYPE_NAMES, STATUS_NAMES } from '@sugarhouse/core/maps/names';
import type { Area, Line, Pin } from '@sugarhouse/core/records/map';
import type { ComponentProps, ReactElement } from 'react';
import { Field } from '@/components/ui/Field';
import { Segmented } from '@/components/ui/Segmented';
import { NumberInput, TextField } from '@/components/ui/TextField';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { EditSheet } from './EditSheet';

interface Props<Edited> {
  editor: MapEditor;
  feature: Edited;
  onClose: () => void;
}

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
  const { form, taps, diameters, changeKind } = useLineForm(sheet.editor, feature);
  const { lineKind, diameterIn, status, wetDry } = form.shown;
  return (
    <EditSheet title="Edit line" {...sheet} {...form}>
      <NameField form={form} />
      <Choice label="Kind" options={optionsOf(LINE_KIND_NAMES)} value={lineKind} onChange={changeKind} />
      <Choice
        label="Diameter"
        look="pills"
        options={diameters}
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
  const { form, density } = useAreaForm(sheet.editor, feature);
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
