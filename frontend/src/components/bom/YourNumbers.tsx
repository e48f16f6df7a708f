import { resetOwn } from '@sugarhouse/client/bom/bomActions';
import { describeDefault, RESETS } from '@sugarhouse/client/bom/wording';
import { useUnits } from '@sugarhouse/client/state/hooks';
import { useNumberField } from '@sugarhouse/client/state/useNumberField';
import { useOwnRecordStore } from '@sugarhouse/client/store/hooks';
import { readSetting } from '@sugarhouse/core/bom/forms';
import { settingRecord } from '@sugarhouse/core/bom/ownRecords';
import {
  lateralSize,
  SETTING_GROUPS,
  SETTING_RULES,
  type SettingKey,
  type Settings,
} from '@sugarhouse/core/bom/settings';
import { diameterName, DIAMETERS_IN } from '@sugarhouse/core/maps/names';
import type { ReactElement } from 'react';
import { Toolbar } from '@/components/layout/Page';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Segmented } from '@/components/ui/Fields';
import { InlineNumber } from '@/components/ui/InlineNumber';
import { confirm, showError } from '@/components/ui/overlays';
import { useAction } from '@/hooks/useAction';

const LATERAL_SIZES = DIAMETERS_IN.lateral.map((value) => ({ value, label: diameterName(value) }));

function Setting({ name, value }: { name: SettingKey; value: number }): ReactElement {
  const store = useOwnRecordStore();
  const system = useUnits();
  const { label, measure } = SETTING_RULES[name];
  const field = useNumberField(value, measure);
  const typed = field.text.trim() === '' ? { value: null } : readSetting(name, field.value, system);
  async function save(next: number | null): Promise<void> {
    await store.save([settingRecord(name, next)]);
    field.reset(value);
  }
  return (
    <div className="flex items-center gap-2 py-2">
      <p className="mr-auto">
        <strong className="block font-semibold">{label}</strong>
        <span className="text-xs text-muted">{describeDefault(name, system)}</span>
      </p>
      {name === 'lateralSizeIn' ? (
        <div className="shrink-0">
          <Segmented
            label={label}
            options={LATERAL_SIZES}
            value={lateralSize(value)}
            onChange={(size) => void save(size).catch(showError)}
          />
        </div>
      ) : (
        <div className="flex shrink-0 items-baseline gap-2">
          <InlineNumber
            label={label}
            column="setting"
            field={field}
            error={'error' in typed ? typed.error : undefined}
            save={async () => 'value' in typed && save(typed.value)}
          />
          <span className="w-12 text-xs text-muted">{field.unit}</span>
        </div>
      )}
    </div>
  );
}

export function YourNumbers({ settings }: { settings: Settings }): ReactElement {
  const store = useOwnRecordStore();
  const resetting = useAction(async ({ label, message, kinds }: (typeof RESETS)[number]) => {
    if (await confirm({ title: `${label}?`, message, confirmLabel: 'Reset', danger: true }))
      await resetOwn(store, kinds);
  });
  return (
    <>
      <Toolbar
        actions={RESETS.map((reset) => (
          <Button
            key={reset.label}
            label={reset.label}
            look="quietDanger"
            onClick={() => resetting.run(reset)}
          />
        ))}
      >
        <p className="text-muted">These apply to all your maps. Clear one to go back to its default.</p>
      </Toolbar>
      <div className="gap-5 lg:columns-2">
        {SETTING_GROUPS.map(({ title, keys }) => (
          <Card key={title} title={title} className="mb-5 break-inside-avoid">
            <div className="divide-y divide-border">
              {keys.map((name) => (
                <Setting key={`${name} ${settings[name]}`} name={name} value={settings[name]} />
              ))}
            </div>
          </Card>
        ))}
      </div>
    </>
  );
}
