import { optionsOf, useAreaForm, useHeightsForm, useLineForm } from '@sugarhouse/client/maps/detailForms';
import type { MapEditor } from '@sugarhouse/client/maps/mapEditor';
import { useFeatureForm, type FeatureForm } from '@sugarhouse/client/maps/useFeatureForm';
import type { Feature } from '@sugarhouse/core/maps/document';
import { LINE_KIND_NAMES, PIN_TYPE_NAMES, STATUS_NAMES } from '@sugarhouse/core/maps/names';
import type { Area, Line, Pin } from '@sugarhouse/core/records/map';
import type { ReactElement, ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Checkbox, NumberInput, Select, TextField } from '@/components/ui/Fields';
import { FormDialog } from '@/components/ui/FormDialog';

interface Props<Edited> {
  editor: MapEditor;
  feature: Edited;
  onClose: () => void;
}

interface FrameProps extends Props<Feature> {
  title?: string;
  form: Pick<FeatureForm<Feature>, 'isDirty' | 'save'>;
  children: ReactNode;
}

const Frame = ({ editor, feature, title, form, onClose, children }: FrameProps): ReactElement => (
  <FormDialog
    title={title ?? `Edit ${feature.kind}`}
    isDirty={form.isDirty}
    save={form.save}
    onClose={onClose}
  >
    {children}
    {editor.state.error && <Banner tone="danger" message={editor.state.error} />}
  </FormDialog>
);

function Name<Edited extends Feature>({ form }: { form: FeatureForm<Edited> }): ReactElement {
  return (
    <TextField
      label="Name"
      value={form.shown.name}
      error={form.errorOf('name')}
      onChange={(name) => form.set({ name } as Partial<Edited>)}
    />
  );
}

function LineForm(props: Props<Line>): ReactElement {
  const { form, taps, diameters, changeKind } = useLineForm(props.editor, props.feature);
  const line = form.shown;
  return (
    <Frame {...props} form={form}>
      <Name form={form} />
      <div className="flex gap-4">
        <Select
          label="Kind"
          options={optionsOf(LINE_KIND_NAMES)}
          value={line.lineKind}
          onChange={changeKind}
        />
        <Select
          label="Diameter"
          options={diameters}
          value={line.diameterIn}
          onChange={(diameterIn) => form.set({ diameterIn })}
        />
      </div>
      <div className="flex gap-4">
        <NumberInput
          label="Taps on this line"
          hint="Leave it empty to estimate taps from areas."
          field={taps}
          error={form.errorOf('taps')}
        />
        <Select
          label="Status"
          hint="Only planned lines go on the bill of materials."
          options={optionsOf(STATUS_NAMES)}
          value={line.status}
          onChange={(status) => form.set({ status })}
        />
      </div>
      {line.lineKind === 'mainline' && (
        <Checkbox
          label="Wet/dry pair"
          hint="Two pipes: one for sap, one for vacuum."
          value={line.wetDry}
          onChange={(wetDry) => form.set({ wetDry })}
        />
      )}
    </Frame>
  );
}

function PinForm(props: Props<Pin>): ReactElement {
  const form = useFeatureForm(props.editor, props.feature);
  const pin = form.shown;
  return (
    <Frame {...props} form={form}>
      <div className="flex gap-4">
        <Select
          label="Type"
          options={optionsOf(PIN_TYPE_NAMES)}
          value={pin.type}
          onChange={(type) => form.set({ type })}
        />
        <Name form={form} />
      </div>
      <TextField
        label="Note"
        multiline
        value={pin.note}
        error={form.errorOf('note')}
        onChange={(note) => form.set({ note })}
      />
      <Checkbox
        label="Already installed"
        hint="Keeps it off the bill of materials."
        value={pin.status !== 'planned'}
        onChange={(isInstalled) => form.set({ status: isInstalled ? 'existing' : 'planned' })}
      />
    </Frame>
  );
}

function AreaForm(props: Props<Area>): ReactElement {
  const { form, density } = useAreaForm(props.editor, props.feature);
  return (
    <Frame {...props} form={form}>
      <Name form={form} />
      <NumberInput label="Taps" field={density} error={form.errorOf('tapsPerAcre')} />
    </Frame>
  );
}

export function HeightsForm(props: Props<Line>): ReactElement {
  const form = useHeightsForm(props.editor, props.feature);
  return (
    <Frame {...props} title="Type heights" form={form}>
      <p className="text-muted">
        Only the difference counts. If you know just the drop, give the low end 0 and the high end the drop.
      </p>
      <div className="flex gap-4">
        {form.ends.map((end) => (
          <NumberInput key={end.label} {...end} />
        ))}
      </div>
    </Frame>
  );
}

export function DetailsForm({ feature, ...rest }: Props<Feature>): ReactElement {
  if (feature.kind === 'pin') return <PinForm {...rest} feature={feature} />;
  if (feature.kind === 'area') return <AreaForm {...rest} feature={feature} />;
  return <LineForm {...rest} feature={feature} />;
}
