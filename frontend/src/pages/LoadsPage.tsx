import { useSupplierNamer, useSuppliers } from '@sugarhouse/client/log/useSuppliers';
import { useUnits } from '@sugarhouse/client/state/hooks';
import { formatBrix, formatLoadValue } from '@sugarhouse/core/log/arithmetic';
import { loadsCsv } from '@sugarhouse/core/log/exportCsv';
import { newestFirst } from '@sugarhouse/core/log/order';
import { formatRate } from '@sugarhouse/core/log/rates';
import { sapTotals } from '@sugarhouse/core/log/sapTotals';
import { ofSupplier, OWN_WOODS_NAME } from '@sugarhouse/core/log/suppliers';
import { nameKey } from '@sugarhouse/core/maps/places/nameKey';
import type { Load } from '@sugarhouse/core/records/load';
import { OWN_WOODS_ID } from '@sugarhouse/core/records/supplier';
import { formatDayAndTime } from '@sugarhouse/core/units/dates';
import { formatCents, formatCount, formatMeasure } from '@sugarhouse/core/units/format';
import { GALLONS } from '@sugarhouse/core/units/measures';
import { Droplets } from 'lucide-react';
import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useSearchParams } from 'react-router-dom';
import { Page, Toolbar } from '@/components/layout/Page';
import { Clipped, ExportButton, NoRows } from '@/components/log/tableParts';
import { useSeasonRecords } from '@/components/log/useSeasonRecords';
import { SeasonSelect } from '@/components/season/SeasonSelect';
import { Chip } from '@/components/ui/Chip';
import { SearchField, Select } from '@/components/ui/Fields';
import { RecordsLoading } from '@/components/ui/States';
import { Table } from '@/components/ui/Table';

function LoadsTable({ loads, empty }: { loads: readonly Load[]; empty: ReactNode }): ReactElement {
  const units = useUnits();
  const nameOf = useSupplierNamer();
  const totals = useMemo(() => sapTotals(loads), [loads]);
  const unvalued = useMemo(() => loads.filter(({ valueCents }) => valueCents === null).length, [loads]);
  const volume = ({ gallons }: { gallons: number }): string => formatMeasure(gallons, GALLONS, units);
  return (
    <Table
      label="Loads"
      fitsWindow
      pageSize={100}
      rows={loads}
      keyOf={({ id }) => id}
      empty={empty}
      columns={[
        {
          title: 'When',
          sortBy: ({ at }) => Date.parse(`${at}Z`),
          cell: ({ at }) => <span className="whitespace-nowrap">{formatDayAndTime(at)}</span>,
          total: formatCount(totals.loadCount, 'load'),
        },
        {
          title: 'Supplier',
          sortBy: ({ supplierId }) => nameOf(supplierId),
          cell: ({ supplierId }) => <Clipped text={nameOf(supplierId)} />,
        },
        {
          title: 'Sap',
          numeric: true,
          sortBy: ({ gallons }) => gallons,
          cell: volume,
          total: volume(totals),
        },
        {
          title: 'Brix',
          numeric: true,
          sortBy: ({ brix }) => brix,
          cell: ({ brix }) => (brix === null ? 'unknown' : formatBrix(brix)),
          total: totals.averageBrix && `${formatBrix(totals.averageBrix)} average`,
        },
        { title: 'Rate', numeric: true, cell: ({ rate }) => (rate ? formatRate(rate) : '–') },
        {
          title: 'Value',
          numeric: true,
          sortBy: ({ valueCents }) => valueCents,
          cell: ({ supplierId, valueCents }) =>
            supplierId === OWN_WOODS_ID ? '–' : formatLoadValue(valueCents),
          total: formatCents(totals.valueCents),
        },
        {
          title: 'Note',
          cell: ({ note }) => <Clipped text={note} />,
          total: unvalued > 0 && (
            <Chip tone="warning" label={`${formatCount(unvalued, 'load')} not valued`} />
          ),
        },
      ]}
    />
  );
}

export default function LoadsPage(): ReactElement {
  const units = useUnits();
  const suppliers = useSuppliers();
  const { records, all, scope } = useSeasonRecords('load');
  const [query, setQuery] = useSearchParams();
  const choices = [
    { id: '', name: 'All suppliers' },
    { id: OWN_WOODS_ID, name: OWN_WOODS_NAME },
    ...(suppliers ?? []),
  ];
  const supplierId = choices.find(({ id }) => id === query.get('supplier'))?.id ?? '';
  const [typed, setTyped] = useState('');
  const sought = nameKey(useDeferredValue(typed));

  const ordered = useMemo(() => newestFirst(records ?? []), [records]);
  const loads = useMemo(() => {
    const theirs = supplierId ? ofSupplier(ordered, supplierId) : ordered;
    return sought ? theirs.filter(({ note }) => note && nameKey(note).includes(sought)) : theirs;
  }, [ordered, supplierId, sought]);

  return (
    <Page title="Loads">
      <Toolbar
        actions={
          <ExportButton
            name={`loads-${scope}`}
            count={suppliers ? loads.length : 0}
            write={() => loadsCsv(loads, suppliers!, units)}
          />
        }
      >
        <SeasonSelect all={all} />
        <Select
          bare
          label="Supplier"
          options={choices.map(({ id, name }) => ({ value: id, label: name }))}
          value={supplierId}
          onChange={(supplier) => setQuery(supplier ? { supplier } : {}, { replace: true })}
        />
        <SearchField label="Search notes" value={typed} onChange={setTyped} />
      </Toolbar>
      {records && suppliers ? (
        <LoadsTable
          loads={loads}
          empty={<NoRows icon={Droplets} noun="loads" scope={scope} isFiltered={records.length > 0} />}
        />
      ) : (
        <RecordsLoading />
      )}
    </Page>
  );
}
