import { GRADE_COLORS, STATUS_TONES } from '@sugarhouse/client/barrels/looks';
import { optionsOf } from '@sugarhouse/client/maps/detailForms';
import { useUnits } from '@sugarhouse/client/state/hooks';
import { formatBrix } from '@sugarhouse/core/log/arithmetic';
import { barrelValueCents, netLb, syrupGallons, syrupTotals } from '@sugarhouse/core/log/barrels/figures';
import { GRADE_NAMES, STATUS_NAMES } from '@sugarhouse/core/log/barrels/names';
import {
  countByStatus,
  latestFilledFirst,
  searchBarrels,
  type StatusFilter,
} from '@sugarhouse/core/log/barrels/search';
import { barrelsCsv } from '@sugarhouse/core/log/exportCsv';
import { BARREL_GRADES, type Barrel } from '@sugarhouse/core/records/barrel';
import { formatDay } from '@sugarhouse/core/units/dates';
import { formatCents, formatCount, formatMeasure, formatNumber } from '@sugarhouse/core/units/format';
import { GALLONS, POUNDS } from '@sugarhouse/core/units/measures';
import { Barrel as BarrelIcon } from 'lucide-react';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Page, Toolbar } from '@/components/layout/Page';
import { Clipped, ExportButton, NoRows } from '@/components/log/tableParts';
import { useSeasonRecords } from '@/components/log/useSeasonRecords';
import { SeasonSelect } from '@/components/season/SeasonSelect';
import { Chip } from '@/components/ui/Chip';
import { SearchField, Segmented } from '@/components/ui/Fields';
import { RecordsLoading } from '@/components/ui/States';
import { Table } from '@/components/ui/Table';

const FILTERS = optionsOf({ all: 'All', ...STATUS_NAMES });

const lot = ({ lotCode, drumNumber }: Barrel): ReactElement => (
  <p className="whitespace-nowrap">
    <strong>{lotCode}</strong>{' '}
    {drumNumber && <span className="block text-xs text-muted">Drum {drumNumber}</span>}
  </p>
);
const grade = (barrel: Barrel): ReactElement => (
  <span className="flex items-center gap-2 whitespace-nowrap">
    <span style={{ background: GRADE_COLORS[barrel.grade] }} className="size-3.5 rounded-full" />
    {GRADE_NAMES[barrel.grade]}
  </span>
);
const state = ({ status, needsNewLabel }: Barrel): ReactElement => (
  <>
    <Chip label={STATUS_NAMES[status]} tone={STATUS_TONES[status]} />{' '}
    {needsNewLabel && <Chip label="New label" tone="danger" />}
  </>
);
function value(barrel: Barrel): string {
  const cents = barrelValueCents(barrel);
  return cents === null ? '–' : formatCents(cents);
}

function BarrelsTable({ barrels, empty }: { barrels: readonly Barrel[]; empty: ReactNode }): ReactElement {
  const units = useUnits();
  const totals = useMemo(() => syrupTotals(barrels), [barrels]);
  const pricedOnly = totals.pricedCount < totals.barrelCount && (
    <span className="block text-xs font-normal text-muted">
      {formatNumber(totals.pricedCount)} with a price
    </span>
  );
  return (
    <Table
      label="Barrels"
      fitsWindow
      pageSize={100}
      rows={barrels}
      keyOf={({ id }) => id}
      empty={empty}
      columns={[
        {
          title: 'Lot',
          sortBy: ({ lotCode }) => lotCode,
          cell: lot,
          total: formatCount(totals.barrelCount, 'barrel'),
        },
        {
          title: 'Filled',
          sortBy: ({ filledOn }) => filledOn,
          cell: ({ filledOn }) => <span className="whitespace-nowrap">{formatDay(filledOn)}</span>,
        },
        { title: 'Grade', sortBy: (barrel) => BARREL_GRADES.indexOf(barrel.grade), cell: grade },
        { title: 'Brix', numeric: true, sortBy: ({ brix }) => brix, cell: ({ brix }) => formatBrix(brix) },
        {
          title: 'Net weight',
          numeric: true,
          sortBy: netLb,
          cell: (barrel) => formatMeasure(netLb(barrel), POUNDS, units),
          total: formatMeasure(totals.netLb, POUNDS, units),
        },
        {
          title: 'Syrup',
          numeric: true,
          sortBy: syrupGallons,
          cell: (barrel) => formatMeasure(syrupGallons(barrel), GALLONS, units),
          total: formatMeasure(totals.gallons, GALLONS, units),
        },
        {
          title: 'Value',
          numeric: true,
          sortBy: barrelValueCents,
          cell: value,
          total: totals.pricedCount > 0 && (
            <>
              {formatCents(totals.valueCents)}
              {pricedOnly}
            </>
          ),
        },
        { title: 'Status', sortBy: ({ status }) => status, cell: state },
        {
          title: 'Destination',
          sortBy: ({ destination }) => destination || null,
          cell: ({ destination }) => <Clipped text={destination} />,
        },
      ]}
    />
  );
}

export default function BarrelsPage(): ReactElement {
  const units = useUnits();
  const { records, all, scope } = useSeasonRecords('barrel');
  const [filter, setFilter] = useState<StatusFilter>('all');
  const [typed, setTyped] = useState('');
  const ordered = useMemo(() => latestFilledFirst(records ?? []), [records]);
  const found = useMemo(() => searchBarrels(ordered, typed), [ordered, typed]);
  const barrels = useMemo(
    () => found.filter(({ status }) => filter === 'all' || status === filter),
    [found, filter],
  );
  const counts = countByStatus(found);

  return (
    <Page title="Barrels">
      <Toolbar
        actions={
          <ExportButton
            name={`barrels-${scope}`}
            count={barrels.length}
            write={() => barrelsCsv(barrels, units)}
          />
        }
      >
        <SeasonSelect all={all} />
        <Segmented
          label="Status"
          options={FILTERS.map((option) => ({
            ...option,
            label: `${option.label} ${formatNumber(counts[option.value])}`,
          }))}
          value={filter}
          onChange={setFilter}
        />
        <SearchField label="Lot, drum or destination" value={typed} onChange={setTyped} />
      </Toolbar>
      {records ? (
        <BarrelsTable
          barrels={barrels}
          empty={<NoRows icon={BarrelIcon} noun="barrels" scope={scope} isFiltered={records.length > 0} />}
        />
      ) : (
        <RecordsLoading />
      )}
    </Page>
  );
}
