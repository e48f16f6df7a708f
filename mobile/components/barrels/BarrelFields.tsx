import { useUnits } from '@sugarhouse/client/state/hooks';
import { withLight, type BarrelEntry, type BarrelReading } from '@sugarhouse/core/log/barrels/barrelEntry';
import { GRADE_NAMES, STATUS_NAMES } from '@sugarhouse/core/log/barrels/names';
import { PRICE_PER_POUND } from '@sugarhouse/core/log/barrels/price';
import { withStatus } from '@sugarhouse/core/log/barrels/status';
import { BARREL_GRADES, BARREL_STATUSES, type Barrel } from '@sugarhouse/core/records/barrel';
import { formatDay, toLocalDate } from '@sugarhouse/core/units/dates';
import { formatCents } from '@sugarhouse/core/units/format';
import { POUNDS } from '@sugarhouse/core/units/measures';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateField';
import { Field, FieldRow } from '@/components/ui/Field';
import { Segmented } from '@/components/ui/Segmented';
import { TextField } from '@/components/ui/TextField';
import type { EntryForm } from '@/hooks/useEntry';
import { DestinationField } from './DestinationField';

export type BarrelForm = EntryForm<BarrelEntry, BarrelReading>;

const GRADE_OPTIONS = BARREL_GRADES.map((value) => ({ value, label: GRADE_NAMES[value] }));
const STATUS_OPTIONS = BARREL_STATUSES.map((value) => ({ value, label: STATUS_NAMES[value] }));
const FIGURE = {
  keyboardType: 'decimal-pad',
  autoComplete: 'off',
  selectTextOnFocus: true,
  large: true,
  grow: true,
} as const;

interface DrumProps {
  form: BarrelForm;
  /** The drum's last filling, if it has had one. */
  lastFill?: Barrel;
  onDrumNumber: (text: string) => void;
}

export function DrumFields({ form, lastFill, onDrumNumber }: DrumProps): ReactElement {
  const { symbol } = POUNDS[useUnits()];
  const remembered = lastFill && `Last filled ${formatDay(lastFill.filledOn)} as lot ${lastFill.lotCode}`;
  return (
    <Card form title="Drum">
      <TextField
        label="Drum number (optional)"
        autoCapitalize="characters"
        autoCorrect={false}
        hint={remembered ? `${remembered}.` : 'A drum’s tare is remembered by its number.'}
        warning={
          lastFill && lastFill.status !== 'shipped' ? `${remembered}, which has not shipped.` : undefined
        }
        {...form.text('drumNumber')}
        onChangeText={onDrumNumber}
      />
      <FieldRow>
        <TextField label="Tare (empty)" suffix={symbol} {...FIGURE} {...form.text('tare')} />
        <TextField label="Gross (full)" suffix={symbol} {...FIGURE} {...form.text('gross')} />
      </FieldRow>
    </Card>
  );
}

export function SyrupFields({ form }: { form: BarrelForm }): ReactElement {
  const { entry, errors, reading, change } = form;
  return (
    <Card form title="Syrup">
      <FieldRow>
        <TextField
          label="Density"
          suffix="Brix"
          warning={reading.warnings.brix ?? undefined}
          {...FIGURE}
          {...form.text('brix')}
        />
        <TextField
          label="Color (optional)"
          suffix="% light"
          {...FIGURE}
          {...form.text('light')}
          onChangeText={(light) => change(withLight(entry, light))}
        />
      </FieldRow>
      <Field
        label="Grade"
        hint="Light transmittance suggests the class. Grade A also needs good flavor and clarity."
        warning={reading.warnings.grade ?? undefined}
        error={errors.grade}
      >
        <Segmented
          label="Grade"
          look="pills"
          options={GRADE_OPTIONS}
          value={entry.grade}
          onChange={(grade) => change({ grade })}
        />
      </Field>
      <DateField
        label="Filled on"
        value={entry.filledOn}
        onChange={(filledOn) => change({ filledOn })}
        error={errors.filledOn}
      />
    </Card>
  );
}

export function WhereaboutsFields({ form }: { form: BarrelForm }): ReactElement {
  const { entry, errors, reading, change } = form;
  const { symbol } = PRICE_PER_POUND[useUnits()];
  return (
    <Card form title="Where it is">
      <Segmented
        label="Status"
        options={STATUS_OPTIONS}
        value={entry.status}
        onChange={(status) => change(withStatus(entry, status, entry.shippedOn ?? toLocalDate(new Date())))}
      />
      {entry.storedOn !== null && (
        <DateField
          label="Stored on"
          value={entry.storedOn}
          onChange={(storedOn) => change({ storedOn })}
          error={errors.storedOn}
        />
      )}
      {entry.shippedOn !== null && (
        <DateField
          label="Shipped on"
          value={entry.shippedOn}
          onChange={(shippedOn) => change({ shippedOn })}
          error={errors.shippedOn}
        />
      )}
      <DestinationField {...form.text('destination')} />
      <TextField
        label="Price (optional)"
        suffix={`$ ${symbol}`}
        keyboardType="decimal-pad"
        hint={
          reading.valueCents === null ? undefined : `This barrel is worth ${formatCents(reading.valueCents)}.`
        }
        {...form.text('price')}
      />
      <TextField
        label="Note (optional)"
        placeholder="Flavor, buyer’s grade, repacking"
        multiline
        {...form.text('note')}
      />
    </Card>
  );
}
