import type { Tone } from '@sugarhouse/client/theme/tokens';
import { formatNumber } from '@sugarhouse/core/units/format';
import { useMemo, type ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { Table, type Column } from '@/components/ui/Table';

interface Props<Row> {
  label: string;
  rows: readonly Row[];
  columns: readonly Column<Row>[];
  /** Shows the number of rows beside the title. */
  countTone?: Tone;
}

const PAGE_SIZE = 10;

/** Draws nothing for no rows. */
export function TitledTable<Row>({ label, rows, columns, countTone }: Props<Row>): ReactElement | null {
  const positions = useMemo(() => new Map(rows.map((row, index) => [row, index])), [rows]);
  if (rows.length === 0) return null;
  return (
    <section className="flex min-w-0 flex-col gap-3">
      <h2 className="flex items-center gap-2 text-[17px] font-bold">
        {label}
        {countTone && <Chip label={formatNumber(rows.length)} tone={countTone} />}
      </h2>
      <Table
        label={label}
        rows={rows}
        columns={columns}
        keyOf={(row) => positions.get(row)!}
        pageSize={PAGE_SIZE}
      />
    </section>
  );
}
