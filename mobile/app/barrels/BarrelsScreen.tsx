import { useAllBarrels } from '@sugarhouse/client/barrels/hooks';
import { useSeason } from '@sugarhouse/client/state/useSeason';
import { useIsReadOnly, useRecords } from '@sugarhouse/client/store/hooks';
import { STATUS_NAMES } from '@sugarhouse/core/log/barrels/names';
import {
  countByStatus,
  latestFilledFirst,
  searchBarrels,
  type StatusFilter,
} from '@sugarhouse/core/log/barrels/search';
import { BARREL_STATUSES } from '@sugarhouse/core/records/barrel';
import BarrelIcon from 'lucide-react-native/icons/barrel';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { BarrelRow } from '@/components/barrels/BarrelRow';
import { SelectionBar } from '@/components/barrels/SelectionBar';
import { StockCard } from '@/components/barrels/StockCard';
import { behindAccount } from '@/components/log/behindAccount';
import { SeasonPicker } from '@/components/log/SeasonPicker';
import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListScreen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { EmptyState, RecordsLoading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { SearchField } from '@/components/ui/TextField';
import { useNav } from '@/navigation/hooks';

const FILTERS = ['all', ...BARREL_STATUSES] as const;

function BarrelsScreen(): ReactElement {
  const navigation = useNav();
  const canEdit = !useIsReadOnly();
  const { year, seasonId } = useSeason();
  const seasonBarrels = useRecords('barrel', seasonId);
  const allBarrels = useAllBarrels();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<StatusFilter>('all');
  /** Null unless barrels are being ticked. Ticks outlast a change of search, filter or season. */
  const [ticked, setTicked] = useState<ReadonlySet<string> | null>(null);

  // Syrup keeps, so a search covers every season.
  const isSearching = query.trim() !== '';
  const searched = isSearching ? allBarrels : seasonBarrels;
  const ordered = useMemo(() => latestFilledFirst(searched ?? []), [searched]);
  const found = useMemo(() => searchBarrels(ordered, query), [ordered, query]);
  const counts = countByStatus(found);
  const listed = filter === 'all' ? found : found.filter(({ status }) => status === filter);
  const clashing = allBarrels?.find(({ needsNewLabel }) => needsNewLabel);

  function toggle(id: string): void {
    const next = new Set(ticked);
    if (!next.delete(id)) next.add(id);
    setTicked(next);
  }

  const footer = ticked ? (
    <SelectionBar
      selected={latestFilledFirst(allBarrels?.filter(({ id }) => ticked.has(id)) ?? []).reverse()}
      onSelectAll={() => setTicked(new Set([...ticked, ...listed.map(({ id }) => id)]))}
      onDone={() => setTicked(null)}
    />
  ) : (
    <ButtonRow>
      {found.length > 0 && (
        <Button
          label="Select"
          spokenLabel="Select barrels to ship or print"
          look="outline"
          icon={ListChecks}
          grow={1}
          onPress={() => setTicked(new Set())}
        />
      )}
      <Button label="Pack a barrel" icon={Plus} grow={3} onPress={() => navigation.navigate('PackBarrel')} />
    </ButtonRow>
  );

  function whyEmpty(): ReactElement {
    if (!searched) return <RecordsLoading />;
    if (isSearching || found.length > 0) {
      return (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title="No barrel matches"
          message="Try another lot code, drum, destination or status."
        />
      );
    }
    return (
      <EmptyState
        icon={BarrelIcon}
        title={`No barrels in ${year} yet`}
        message="Weigh a full drum and pack it. It gets a lot code and a label, with or without a signal."
      />
    );
  }

  return (
    <ListScreen
      title="Barrels"
      actions={
        <>
          <SeasonPicker />
          {canEdit && (
            <IconButton
              icon={ScanLine}
              label="Scan a label"
              onPress={() => navigation.navigate('ScanLabel')}
            />
          )}
        </>
      }
      footer={canEdit && footer}
      items={listed}
      keyOf={({ id }) => id}
      renderItem={({ item }) => (
        <BarrelRow
          barrel={item}
          selection={ticked ? { isSelected: ticked.has(item.id), toggle: () => toggle(item.id) } : undefined}
        />
      )}
      empty={whyEmpty()}
    >
      {clashing && (
        <Banner
          tone="danger"
          message={`Lot ${clashing.lotCode} needs a new label.`}
          action={{ label: 'Open', onPress: () => navigation.navigate('Barrel', { id: clashing.id }) }}
        />
      )}
      {seasonBarrels && seasonBarrels.length > 0 && !ticked && <StockCard barrels={seasonBarrels} />}
      {Boolean(allBarrels?.length) && (
        <SearchField
          label="Search lot, drum or destination"
          placeholder="Lot, drum or buyer"
          value={query}
          onChangeText={setQuery}
        />
      )}
      {found.length > 0 && (
        <Segmented
          label="Status"
          options={FILTERS.map((value) => ({
            value,
            label: `${value === 'all' ? 'All' : STATUS_NAMES[value]} ${counts[value]}`,
          }))}
          value={filter}
          onChange={setFilter}
        />
      )}
      {isSearching && <Text variant="caption">Searching every season.</Text>}
    </ListScreen>
  );
}

export default behindAccount('Barrels', BarrelsScreen);
