import type { Answering } from '@sugarhouse/client/imports/useImportFlow';
import { useUnits } from '@sugarhouse/client/state/hooks';
import type { BalanceChange, ImportPreview, RowNote, TablePreview } from '@sugarhouse/core/imports/protocol';
import {
  describeAfter,
  describeBefore,
  describePlace,
  describeTable,
  describeTotals,
  noteLists,
  openQuestions,
} from '@sugarhouse/core/imports/wording';
import { formatCents, formatCount, formatMeasure, formatNumber } from '@sugarhouse/core/units/format';
import { BRIX, GALLONS, POUNDS } from '@sugarhouse/core/units/measures';
import { Banknote, Barrel, Droplet, Truck } from 'lucide-react';
import { useMemo, type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { StatGrid, StatTile } from '@/components/ui/StatTile';
import type { Column } from '@/components/ui/Table';
import { DecisionFields } from './DecisionFields';
import { TitledTable } from './TitledTable';

const BALANCE_COLUMNS: Column<BalanceChange>[] = [
  { title: 'Supplier', cell: ({ name }) => <span className="font-semibold">{name}</span> },
  { title: 'Notes', cell: ({ remarks }) => <span className="text-muted">{remarks.join(' ')}</span> },
  { title: 'Before', numeric: true, cell: describeBefore },
  {
    title: 'After',
    numeric: true,
    cell: (balance) =>
      balance.afterCents === null ? (
        <Chip label={describeAfter(balance)} tone="warning" />
      ) : (
        <b>{describeAfter(balance)}</b>
      ),
  },
];

const NOTE_COLUMNS: Column<RowNote>[] = [
  { title: 'Where', cell: (note) => <span className="block w-40 font-semibold">{describePlace(note)}</span> },
  { title: 'What', cell: ({ message }) => <span className="block xl:w-160">{message}</span> },
];

function Totals({ preview }: { preview: ImportPreview }): ReactElement {
  const system = useUnits();
  const { loads, gallons, averageBrix, payments, paidCents, barrels, netLb, seasons } = preview;
  const brix = averageBrix === null ? 'No Brix' : `${formatMeasure(averageBrix, BRIX, system)} on average`;
  return (
    <StatGrid>
      <StatTile
        icon={Truck}
        label="Loads"
        value={formatNumber(loads)}
        caption={formatCount(seasons.length, 'season')}
      />
      <StatTile
        icon={Droplet}
        label="Sap"
        value={formatMeasure(gallons, GALLONS, system)}
        caption={brix}
        testId="import-sap"
      />
      <StatTile
        icon={Banknote}
        label="Payments"
        value={formatNumber(payments)}
        caption={formatCents(paidCents)}
      />
      <StatTile
        icon={Barrel}
        label="Barrels"
        value={formatNumber(barrels)}
        caption={`${formatMeasure(netLb, POUNDS, system)} net`}
      />
    </StatGrid>
  );
}

const TableCard = ({ table, answering }: { table: TablePreview; answering: Answering }): ReactElement => (
  <Card title={describeTable(table)}>
    <ul className="rounded-control bg-tint px-4 py-3 empty:hidden">
      {table.examples.map((example, index) => (
        <li key={index}>{example}</li>
      ))}
    </ul>
    <DecisionFields decisions={table.guesses} answering={answering} />
    {table.columns.length > 0 && <h3 className="font-bold">Columns</h3>}
    <DecisionFields decisions={table.columns} answering={answering} />
  </Card>
);

export function Preview({
  preview,
  answering,
}: {
  preview: ImportPreview;
  answering: Answering;
}): ReactElement {
  const system = useUnits();
  const lists = useMemo(() => noteLists(preview), [preview]);
  const { questions, balances, seasons, names, tables } = preview;
  const open = openQuestions(preview).length;
  return (
    <>
      <Totals preview={preview} />
      {questions.length > 0 && (
        <Card
          title="Questions"
          action={
            open > 0 ? (
              <Chip label={`${open} to answer`} tone="warning" />
            ) : (
              <Chip label="Answered" tone="success" />
            )
          }
        >
          <DecisionFields wide decisions={questions} answering={answering} />
        </Card>
      )}
      <TitledTable label="Balances" rows={balances} columns={BALANCE_COLUMNS} />
      <TitledTable
        label="Seasons"
        rows={seasons}
        columns={[
          { title: 'Season', cell: ({ year }) => <span className="font-semibold">{year}</span> },
          {
            title: 'To import',
            cell: (season) => describeTotals(season, system).map((line) => <p key={line}>{line}</p>),
          },
        ]}
      />
      {lists.map(({ title, notes, isWarning }) => (
        <TitledTable
          key={title}
          label={title}
          rows={notes}
          columns={NOTE_COLUMNS}
          countTone={isWarning ? 'warning' : 'neutral'}
        />
      ))}
      {names.length > 0 && (
        <Card title="Names that are new to your log">
          <DecisionFields decisions={names} answering={answering} />
        </Card>
      )}
      {tables.map((table) => (
        <TableCard key={table.id} table={table} answering={answering} />
      ))}
    </>
  );
}
