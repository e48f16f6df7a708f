import type { UnitSystem } from '../../units/measures';
import type { Choice, Decisions } from '../decisions';
import type { Decision } from '../protocol';
import type { Place, Report } from '../report';
import { textOf, type Cell } from '../sheet';
import type { Row, Table } from '../tables/findTables';
import type { Column } from '../tables/guessColumns';
import type { Role } from '../tables/roles';

/** What the whole file is read with. */
export interface Reading {
  decisions: Decisions;
  report: Report;
  system: UnitSystem;
  today: string;
  sheetCount: number;
  countsFrom1904: boolean;
  /** Of the suppliers that the log holds. */
  supplierNames: readonly string[];
}

/** The row is left out, for this reason. */
export class RowFault extends Error {}

/** The row cannot be read until a question is answered. The message names the question. */
export class Unanswered extends Error {}

/** A record as its row gave it. */
export interface FromRow extends Place {
  /** Shown only if the record turns out to be new. */
  doubts: string[];
}

/** A cursor over one table's rows, once its columns have their roles. */
export class TableReader {
  row: Row = { number: 0, cells: [] };
  doubts: string[] = [];
  /** The nearest title above the row, which may name its supplier. */
  title = '';
  /** The nearest title above the row that holds a year. */
  yearTitle: { row: number; year: string } | null = null;
  private readonly noticed = new Set<string>();

  constructor(
    readonly reading: Reading,
    readonly table: Table,
    private readonly identity: { id: string; name: string; guesses: Decision[] },
    private readonly columnsByRole: ReadonlyMap<string, Column[]>,
  ) {}

  moveTo(row: Row): void {
    this.row = row;
    this.doubts = [];
  }

  get source(): FromRow {
    return { sheet: this.table.sheet, row: this.row.number, doubts: this.doubts };
  }

  columns(...roles: Role[]): Column[] {
    return roles.flatMap((role) => this.columnsByRole.get(role) ?? []);
  }

  column(role: Role): Column | undefined {
    return this.columnsByRole.get(role)?.[0];
  }

  cell(column: Column | undefined): Cell {
    return (column && this.row.cells[column.index]) ?? null;
  }

  /** The text of every column with this role. */
  text(role: Role): string {
    const columns = this.columnsByRole.get(role);
    if (!columns) return '';
    return columns
      .map((column) => textOf(this.cell(column)))
      .filter(Boolean)
      .join('; ');
  }

  /** Decided once for the table, or once for each `part` of it, when a row first needs it. */
  decide(name: string, describe: () => Choice, part?: string | number): string | null {
    const { id, name: tableName, guesses } = this.identity;
    const withTableName = (): Choice => {
      const choice = describe();
      const needsName = choice.guess == null && tableName !== '';
      return needsName ? { ...choice, label: `${tableName}: ${choice.label}` } : choice;
    };
    const fullId = part === undefined ? `${name}.${id}` : `${name}.${id}.${part}`;
    return this.reading.decisions.decide(fullId, withTableName, guesses);
  }

  /** Said once for the table, however many rows it applies to. */
  notice(message: string): void {
    if (this.noticed.has(message)) return;
    this.noticed.add(message);
    this.reading.report.doubt({ sheet: this.table.sheet, row: null }, message);
  }
}
