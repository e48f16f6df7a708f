import { endHeights, typeEndHeights } from '@sugarhouse/core/maps/heights';
import { DEFAULT_DIAMETER_IN } from '@sugarhouse/core/maps/makers';
import { diameterName, DIAMETERS_IN } from '@sugarhouse/core/maps/names';
import { endNames, HEIGHT, TAPS_PER_ACRE } from '@sugarhouse/core/maps/wording';
import { pinSchema, type Area, type Line } from '@sugarhouse/core/records/map';
import { COUNT } from '@sugarhouse/core/units/measures';
import { useState } from 'react';
import { useNumberField, type NumberField } from '../state/useNumberField';
import type { MapEditor } from './mapEditor';
import { useFeatureForm, type FeatureForm } from './useFeatureForm';

export const optionsOf = <Value extends string>(
  names: Record<Value, string>,
): { value: Value; label: string }[] =>
  (Object.keys(names) as Value[]).map((value) => ({ value, label: names[value] }));

interface LineForm {
  form: FeatureForm<Line>;
  taps: NumberField;
  /** The sizes that its kind is sold in, and its own. */
  diameters: { value: number; label: string }[];
  changeKind: (kind: Line['lineKind']) => void;
}

export function useLineForm(editor: MapEditor, line: Line): LineForm {
  const taps = useNumberField(line.taps, COUNT);
  const form = useFeatureForm(editor, line, taps.isTouched ? { taps: taps.error ? NaN : taps.value } : {});
  const { lineKind, diameterIn } = form.shown;
  const sizes = [...new Set([...DIAMETERS_IN[lineKind], diameterIn])].sort((a, b) => a - b);
  return {
    form,
    taps,
    diameters: sizes.map((value) => ({ value, label: diameterName(value) })),
    changeKind(kind) {
      if (kind !== lineKind)
        form.set({ lineKind: kind, diameterIn: DEFAULT_DIAMETER_IN[kind], wetDry: false });
    },
  };
}

export function useAreaForm(
  editor: MapEditor,
  area: Area,
): { form: FeatureForm<Area>; density: NumberField } {
  const density = useNumberField(area.tapsPerAcre, TAPS_PER_ACRE);
  const form = useFeatureForm(editor, area, density.isTouched ? { tapsPerAcre: density.value ?? NaN } : {});
  return { form, density };
}

function problemOf({ value }: NumberField): string | undefined {
  if (value === null) return 'Enter a height.';
  return pinSchema.shape.elevM.safeParse(value).success ? undefined : 'No ground is that high or low.';
}

interface HeightsForm extends Pick<FeatureForm<Line>, 'isDirty' | 'save'> {
  ends: { label: string; field: NumberField; error?: string }[];
}

export function useHeightsForm(editor: MapEditor, line: Line): HeightsForm {
  // Heights from GPS or terrain are not offered, since saving one beside a typed one would mix two sources.
  const [firstM, lastM] = line.heightSource === 'typed' ? endHeights(line) : [null, null];
  const first = useNumberField(firstM, HEIGHT);
  const last = useNumberField(lastM, HEIGHT);
  const [wasTried, setTried] = useState(false);
  const names = endNames(line);
  return {
    ends: [first, last].map((field, at) => ({
      label: names[at]!,
      field,
      error: wasTried ? problemOf(field) : undefined,
    })),
    isDirty: first.isTouched || last.isTouched,
    async save() {
      setTried(true);
      if (problemOf(first) || problemOf(last)) return false;
      return editor.change(line.id, (latest) => typeEndHeights(latest as Line, first.value!, last.value!));
    },
  };
}
