import { useBalances } from '@sugarhouse/client/log/useBalances';
import { useSuppliers } from '@sugarhouse/client/log/useSuppliers';
import { useUnits } from '@sugarhouse/client/state/hooks';
import { useSeason } from '@sugarhouse/client/state/useSeason';
import { useRecords } from '@sugarhouse/client/store/hooks';
import { formatBrix } from '@sugarhouse/core/log/arithmetic';
import { NO_BALANCE, totalOwedCents, type Balance } from '@sugarhouse/core/log/balances';
import { formatRate } from '@sugarhouse/core/log/rates';
import { NO_SAP, sapTotalsBy, sumSapTotals, type SapTotals } from '@sugarhouse/core/log/sapTotals';
import { describeBalance, matchingName } from '@sugarhouse/core/log/suppliers';
import type { Supplier } from '@sugarhouse/core/records/supplier';
import { formatCents, formatCount, formatMeasure, formatNumber } from '@sugarhouse/core/units/format';
import { GALLONS } from '@sugarhouse/core/units/measures';
import { Users } from 'lucide-react';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Link } from 'react-router-dom';
import { Page, Toolbar } from '@/components/layout/Page';
import { NoRows } from '@/components/log/tableParts';
import { SeasonSelect } from '@/components/season/SeasonSelect';
import { Chip } from '@/components/ui/Chip';
import { SearchField } from '@/components/ui/Fields';
import { RecordsLoading } from '@/components/ui/States';
import { Table } from '@/components/ui/Table';

type Row = Supplier & Balance & { sap: SapTotals };

function BalanceCell({ balanceCents, unvaluedLoads }: Balance): ReactElement {
  const words = describeBalance(balanceCents);
  return (
    <>
      {unvaluedLoads > 0 && <Chip label={`${formatNumber(unvaluedLoads)} not valued`} tone="warning" />}{' '}
      {balanceCents > 0 ? (
        <strong>{words}</strong>
      ) : (
        <Chip label={words} tone={balanceCents < 0 ? 'info' : 'success'} />
      )}
    </>
  );
}

function SuppliersTable({
  rows,
  year,
  empty,
}: {
  rows: Row[];
  year: number;
  empty: ReactNode;
}): ReactElement {
  const units = useUnits();
  const bought = sumSapTotals(rows.map(({ sap }) => sap));
  const brixOf = ({ averageBrix }: SapTotals): string =>
    averageBrix === null ? '–' : formatBrix(averageBrix);
  return (
    <Table
      label="Suppliers"
      fitsWindow
      pageSize={100}
      rows={rows}
      keyOf={({ id }) => id}
      empty={empty}
      columns={[
        {
          title: 'Supplier',
          sortBy: ({ name }) => name,
          total: formatCount(rows.length, 'supplier'),
          cell: ({ id, name, phone, email }) => (
            <div className="min-w-36 wrap-anywhere">
              <Link to={`/loads?${new URLSearchParams({ supplier: id })}`} className="link">
                {name}
              </Link>
              <p className="text-xs text-muted">{[phone, email].filter(Boolean).join(' · ')}</p>
            </div>
          ),
        },
        { title: 'Rate', numeric: true, cell: ({ rate }) => formatRate(rate) },
        {
          title: `Sap in ${year}`,
          numeric: true,
          sortBy: ({ sap }) => sap.gallons,
          cell: ({ sap }) => formatMeasure(sap.gallons, GALLONS, units),
          total: formatMeasure(bought.gallons, GALLONS, units),
        },
        {
          title: 'Brix',
          numeric: true,
          sortBy: ({ sap }) => sap.averageBrix,
          cell: ({ sap }) => brixOf(sap),
          total: brixOf(bought),
        },
        {
          title: 'Value to date',
          numeric: true,
          sortBy: ({ valueCents }) => valueCents,
          cell: ({ valueCents }) => formatCents(valueCents),
        },
        {
          title: 'Paid to date',
          numeric: true,
          sortBy: ({ paidCents }) => paidCents,
          cell: ({ paidCents }) => formatCents(paidCents),
        },
        {
          title: 'Balance',
          numeric: true,
          sortBy: ({ balanceCents }) => balanceCents,
          cell: (row) => <BalanceCell {...row} />,
          total: `${formatCents(totalOwedCents(new Map(rows.map((row) => [row.id, row]))))} owed`,
        },
      ]}
    />
  );
}

export default function SuppliersPage(): ReactElement {
  const { year, seasonId } = useSeason();
  const suppliers = useSuppliers();
  const balances = useBalances();
  const loads = useRecords('load', seasonId);
  const [typed, setTyped] = useState('');
  const rows = useMemo(() => {
    if (!suppliers || !balances || !loads) return undefined;
    const sap = sapTotalsBy(loads, ({ supplierId }) => supplierId);
    return suppliers.map((supplier): Row => ({
      ...supplier,
      ...(balances.get(supplier.id) ?? NO_BALANCE),
      sap: sap.get(supplier.id) ?? NO_SAP,
    }));
  }, [suppliers, balances, loads]);

  return (
    <Page title="Suppliers">
      <Toolbar>
        <SeasonSelect />
        <SearchField label="Search suppliers" value={typed} onChange={setTyped} />
      </Toolbar>
      {rows ? (
        <SuppliersTable
          rows={matchingName(rows, typed)}
          year={year}
          empty={<NoRows icon={Users} noun="suppliers" isFiltered={rows.length > 0} />}
        />
      ) : (
        <RecordsLoading />
      )}
      {Boolean(rows?.length) && (
        <p className="text-muted">
          Value, paid and balance run across all seasons. One supplier’s credit does not offset what another
          is owed.
        </p>
      )}
    </Page>
  );
}
