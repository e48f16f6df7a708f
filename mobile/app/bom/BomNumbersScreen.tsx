import { resetOwn } from '@sugarhouse/client/bom/bomActions';
import { useBomSettings } from '@sugarhouse/client/bom/useBom';
import { RESETS } from '@sugarhouse/client/bom/wording';
import { useUnitsPreference } from '@sugarhouse/client/state/hooks';
import { useOwnRecordStore } from '@sugarhouse/client/store/hooks';
import { settingRecord } from '@sugarhouse/core/bom/ownRecords';
import { lateralSize, SETTING_GROUPS, SETTING_RULES, type SettingKey } from '@sugarhouse/core/bom/settings';
import { formatSetting } from '@sugarhouse/core/bom/wording';
import { diameterName, DIAMETERS_IN } from '@sugarhouse/core/maps/names';
import { useState, type ReactElement } from 'react';
import { SettingSheet } from '@/components/bom/SettingSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { confirm, showToast } from '@/components/ui/overlays';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { RecordsLoading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';

const UNITS = [
  { value: 'us', label: 'US' },
  { value: 'metric', label: 'Metric' },
] as const;
const LATERAL_SIZES = DIAMETERS_IN.lateral.map((value) => ({ value, label: diameterName(value) }));

export default function BomNumbersScreen(): ReactElement {
  const store = useOwnRecordStore();
  const settings = useBomSettings();
  const [system, setSystem] = useUnitsPreference();
  const [openKey, setOpenKey] = useState<SettingKey>();
  const chooseLateral = useAction((size: number) => store.save([settingRecord('lateralSizeIn', size)]));
  const reset = useAction(async ({ label, kinds, message }: (typeof RESETS)[number]) => {
    if (!(await confirm({ title: `${label}?`, message, confirmLabel: 'Reset', danger: true }))) return;
    await resetOwn(store, kinds);
    showToast({ message: 'Back to the defaults.' });
  });

  const control = (key: SettingKey, value: number): ReactElement => {
    const { label, standard } = SETTING_RULES[key];
    return key === 'lateralSizeIn' ? (
      <Field key={key} label={label}>
        <Segmented
          label={label}
          options={LATERAL_SIZES}
          value={lateralSize(value)}
          onChange={chooseLateral.run}
        />
      </Field>
    ) : (
      <Row
        flat
        key={key}
        title={label}
        subtitle={
          value === standard ? undefined : `Yours. The default is ${formatSetting(key, standard, system)}.`
        }
        trailing={
          <Chip label={formatSetting(key, value, system)} tone={value === standard ? 'neutral' : 'success'} />
        }
        onPress={() => setOpenKey(key)}
      />
    );
  };

  return (
    <Screen title="Your numbers" eyebrow="Bill of materials" testID="bom-numbers">
      <Text color={colors.muted}>
        These apply to all your maps. To set a price or a pack size, tap the item on the list.
      </Text>
      <Segmented label="Units" options={UNITS} value={system} onChange={setSystem} />
      {settings ? (
        SETTING_GROUPS.map(({ title, keys }) => (
          <Card key={title} title={title} style={{ gap: space.xs }}>
            {keys.map((key) => control(key, settings[key]))}
          </Card>
        ))
      ) : (
        <RecordsLoading />
      )}
      {RESETS.map((each) => (
        <Button key={each.label} label={each.label} look="quietDanger" onPress={() => reset.run(each)} />
      ))}
      {settings && openKey && (
        <SettingSheet settingKey={openKey} value={settings[openKey]} onClose={() => setOpenKey(undefined)} />
      )}
    </Screen>
  );
}
