import { describeDefault } from '@sugarhouse/client/bom/wording';
import { useUnits } from '@sugarhouse/client/state/hooks';
import { useNumberField } from '@sugarhouse/client/state/useNumberField';
import { useOwnRecordStore } from '@sugarhouse/client/store/hooks';
import { readSetting } from '@sugarhouse/core/bom/forms';
import { settingRecord } from '@sugarhouse/core/bom/ownRecords';
import { SETTING_RULES, type SettingKey } from '@sugarhouse/core/bom/settings';
import type { ReactElement } from 'react';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { NumberInput } from '@/components/ui/TextField';
import { useAction } from '@/hooks/useAction';

export function SettingSheet({
  settingKey,
  value,
  onClose,
}: {
  settingKey: SettingKey;
  value: number;
  onClose: () => void;
}): ReactElement {
  const store = useOwnRecordStore();
  const system = useUnits();
  const { label, measure, standard } = SETTING_RULES[settingKey];
  const field = useNumberField(value, measure);
  const typed = readSetting(settingKey, field.value, system);
  const save = useAction(async (next: number | null) => {
    await store.save([settingRecord(settingKey, next)]);
    onClose();
  });
  const submit = (): void => {
    if ('value' in typed) save.run(typed.value);
  };
  return (
    <Sheet
      title={label}
      onClose={onClose}
      isDirty={field.isTouched}
      footer={
        <ButtonRow>
          {value !== standard && (
            <Button label="Reset" look="outline" grow={1} onPress={() => save.run(null)} />
          )}
          <Button label="Save" grow={2} disabled={'error' in typed} busy={save.isBusy} onPress={submit} />
        </ButtonRow>
      }
    >
      <NumberInput
        large
        autoFocus
        label="Your number"
        hint={describeDefault(settingKey, system)}
        field={field}
        error={'error' in typed ? typed.error : undefined}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
