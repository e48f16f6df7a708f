import { formatNumber } from '@sugarhouse/core/units/format';
import {
  ArrowDown,
  ArrowUp,
  ChevronFirst,
  ChevronLast,
  ChevronLeft,
  ChevronRight,
  ChevronsUpDown,
} from 'lucide-react';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { IconButton } from './Button';
import { sortRows, type SortKey } from './sortRows';

export interface Column<Row> {
  title: string;
  cell: (row: Row) => ReactNode;
  sortBy?: (row: Row) => SortKey;
  /** Right-aligned and never wrapped. */
  numeric?: boolean;
  /** Stands at the top of a tall row. */
  top?: boolean;
  /** Under the last row. */
  total?: ReactNode;
}

interface Props<Row> {
  label: string;
  /** In the order shown until a heading is clicked. */
  rows: readonly Row[];
  columns: readonly Column<Row>[];
  keyOf: (row: Row) => string | number;
  /** Shown in place of no rows. */
  empty?: ReactNode;
  pageSize?: number;
  /** For a page's main table: its rows scroll, and its headings, totals and paging stay in view. */
  fitsWindow?: boolean;
}

interface Sort<Row> {
  title: string;
  by: (row: Row) => SortKey;
  isDescending: boolean;
}

const cellClass = ({ numeric }: { numeric?: boolean }): string =>
  `px-3 first:sticky first:left-0 first:bg-inherit first:pl-5 last:pr-5 ${numeric ? 'text-right whitespace-nowrap tabular-nums' : 'text-left'}`;

function Heading<Row>({
  column,
  sort,
  onSort,
}: {
  column: Column<Row>;
  sort?: Sort<Row>;
  onSort: (sort: Sort<Row>) => void;
}): ReactElement {
  const { title, sortBy, numeric = false } = column;
  const own = sort?.title === title ? sort : undefined;
  const Arrow = !own ? ChevronsUpDown : own.isDescending ? ArrowDown : ArrowUp;
  return (
    <th
      scope="col"
      aria-sort={own && (own.isDescending ? 'descending' : 'ascending')}
      className={`${cellClass(column)} h-12 font-semibold whitespace-nowrap`}
    >
      {sortBy ? (
        <button
          type="button"
          onClick={() => onSort({ title, by: sortBy, isDescending: own ? !own.isDescending : numeric })}
          className={`inline-flex h-12 min-w-12 -outline-offset-2 items-center gap-1 ${numeric ? 'flex-row-reverse' : ''}`}
        >
          {title}
          <Arrow size={14} className={own ? 'text-accent' : 'opacity-60'} />
        </button>
      ) : (
        title
      )}
    </th>
  );
}

/** Sorts by a click on a heading, and draws one page at a time however many rows there are. */
export function Table<Row>({
  label,
  rows,
  columns,
  keyOf,
  empty,
  pageSize = 25,
  fitsWindow,
}: Props<Row>): ReactElement {
  const [sort, setSort] = useState<Sort<Row>>();
  const sorted = useMemo(() => (sort ? sortRows(rows, sort.by, sort.isDescending) : rows), [rows, sort]);
  // Another order or number of rows starts again from the first page.
  const [turned, setTurned] = useState({ page: 0, sort, count: rows.length });
  const page = turned.sort === sort && turned.count === rows.length ? turned.page : 0;
  const turnTo = (next: number) => () => setTurned({ page: next, sort, count: rows.length });
  const lastPage = Math.ceil(rows.length / pageSize) - 1;
  const shown = sorted.slice(page * pageSize, (page + 1) * pageSize);
  const scroller = useRef<HTMLDivElement>(null);
  useEffect(() => void scroller.current?.scrollTo({ top: 0 }), [page, sort]);

  if (rows.length === 0) return <div className="panel">{empty}</div>;
  return (
    <div className="panel min-w-0 overflow-hidden">
      <div
        role="group"
        aria-label={`${label} table`}
        tabIndex={0}
        ref={scroller}
        className={`relative isolate scroll-py-14 overflow-auto -outline-offset-2 ${fitsWindow ? 'sm:max-h-[max(20rem,100dvh-15rem)]' : ''}`}
      >
        <table aria-label={label} className="w-full">
          <thead className="on-green sticky top-0 z-10 text-on-primary">
            <tr className="bg-heading">
              {columns.map((column) => (
                <Heading key={column.title} column={column} sort={sort} onSort={setSort} />
              ))}
            </tr>
          </thead>
          <tbody>
            {shown.map((row) => (
              <tr key={keyOf(row)} className="bg-card even:bg-stripe hover:bg-tint">
                {columns.map((column) => (
                  <td
                    key={column.title}
                    className={`${cellClass(column)} h-12 ${column.top ? 'py-3.5 align-top' : 'py-1'}`}
                  >
                    {column.cell(row)}
                  </td>
                ))}
              </tr>
            ))}
          </tbody>
          {columns.some(({ total }) => total !== undefined) && (
            <tfoot className="sticky bottom-0 z-10 font-bold">
              <tr className="bg-tint">
                {columns.map((column) => (
                  <td key={column.title} className={`${cellClass(column)} h-12 whitespace-nowrap`}>
                    {column.total}
                  </td>
                ))}
              </tr>
            </tfoot>
          )}
        </table>
      </div>
      {lastPage > 0 && (
        <div className="flex flex-wrap items-center justify-end border-t border-border py-1 pr-2 pl-5">
          <p aria-live="polite" className="mr-auto text-muted">
            {formatNumber(page * pageSize + 1)}–{formatNumber(page * pageSize + shown.length)} of{' '}
            {formatNumber(rows.length)}
          </p>
          <IconButton icon={ChevronFirst} label="First page" disabled={page === 0} onClick={turnTo(0)} />
          <IconButton
            icon={ChevronLeft}
            label="Previous page"
            disabled={page === 0}
            onClick={turnTo(page - 1)}
          />
          <IconButton
            icon={ChevronRight}
            label="Next page"
            disabled={page === lastPage}
            onClick={turnTo(page + 1)}
          />
          <IconButton
            icon={ChevronLast}
            label="Last page"
            disabled={page === lastPage}
            onClick={turnTo(lastPage)}
          />
        </div>
      )}
    </div>
  );
}
