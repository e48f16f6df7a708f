import { useSuppliers } from '@sugarhouse/client/log/useSuppliers';
import { useUnits } from '@sugarhouse/client/state/hooks';
import { useSeason } from '@sugarhouse/client/state/useSeason';
import { useRecordGroups } from '@sugarhouse/client/store/hooks';
import { barrelsCsv, loadsCsv, paymentsCsv } from '@sugarhouse/core/log/exportCsv';
import { formatCount } from '@sugarhouse/core/units/format';
import Barrel from 'lucide-react-native/icons/barrel';
import Download from 'lucide-react-native/icons/download';
import Droplets from 'lucide-react-native/icons/droplets';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useState, type ReactElement } from 'react';
import { behindAccount } from '@/components/log/behindAccount';
import { SeasonPicker } from '@/components/log/SeasonPicker';
import { Unopened } from '@/components/log/Unopened';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { colors, type Icon } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { saveFile } from '@/services/files';

function ExportScreen(): ReactElement {
  const units = useUnits();
  const { year, seasonId } = useSeason();
  const [isAllSeasons, setAllSeasons] = useState(false);
  const suppliers = useSuppliers();
  const loads = useRecordGroups('load');
  const payments = useRecordGroups('payment');
  const barrels = useRecordGroups('barrel');
  const save = useAction(async (noun: string, write: () => string) =>
    saveFile({
      name: `sugarhouse-${noun}s-${isAllSeasons ? 'all' : year}.csv`,
      mimeType: 'text/csv',
      content: write(),
    }),
  );
  if (!suppliers || !loads || !payments || !barrels) return <Unopened title="Export" />;

  function fileRow<Item extends { seasonId: string }>(
    noun: string,
    icon: Icon,
    seasons: readonly (readonly Item[])[],
    write: (items: Item[]) => string,
  ): ReactElement {
    const items = seasons.filter(([first]) => isAllSeasons || first?.seasonId === seasonId).flat();
    const hasAny = items.length > 0;
    return (
      <Row
        icon={icon}
        tone={hasAny ? 'primary' : 'neutral'}
        title={`Export ${noun}s`}
        subtitle={hasAny ? formatCount(items.length, noun) : 'None to export'}
        trailing={hasAny && <Download size={22} color={colors.primary} />}
        onPress={hasAny ? () => save.run(noun, () => write(items)) : undefined}
      />
    );
  }

  return (
    <Screen title="Export" actions={<SeasonPicker />}>
      <Segmented
        label="Seasons to export"
        options={[
          { value: false, label: `${year} season` },
          { value: true, label: 'All seasons' },
        ]}
        value={isAllSeasons}
        onChange={setAllSeasons}
      />
      {fileRow('load', Droplets, loads, (items) => loadsCsv(items, suppliers, units))}
      {fileRow('payment', HandCoins, payments, (items) => paymentsCsv(items, suppliers))}
      {fileRow('barrel', Barrel, barrels, (items) => barrelsCsv(items, units))}
      <Text variant="caption">
        Each is a CSV file that opens in any spreadsheet, in{' '}
        {units === 'us' ? 'gallons and pounds' : 'litres and kilograms'}. Your notes are included, so give a
        supplier their statement instead.
      </Text>
    </Screen>
  );
}

export default behindAccount('Export', ExportScreen);
