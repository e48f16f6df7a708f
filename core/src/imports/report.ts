import type { Problem, RowNote } from './protocol';

export type Place = Pick<RowNote, 'sheet' | 'row'>;

/** What became of each row that was not simply imported. */
export class Report {
  readonly problems: Problem[] = [];
  readonly duplicates: RowNote[] = [];
  readonly otherRows: RowNote[] = [];

  leaveOut({ sheet, row }: Place, message: string): void {
    this.problems.push({ sheet, row, message, isLeftOut: true });
  }

  /** The row is imported, but the user should look at it. */
  doubt({ sheet, row }: Place, message: string): void {
    this.problems.push({ sheet, row, message, isLeftOut: false });
  }

  duplicate({ sheet, row }: Place, message: string): void {
    this.duplicates.push({ sheet, row, message });
  }

  passOver({ sheet, row }: Place, message: string): void {
    this.otherRows.push({ sheet, row, message });
  }

  /** Puts each list in the file's order. */
  sort(sheetNames: readonly string[]): void {
    const position = new Map(sheetNames.map((name, index) => [name, index]));
    const inFileOrder = (a: Place, b: Place): number =>
      position.get(a.sheet)! - position.get(b.sheet)! || (a.row ?? 0) - (b.row ?? 0);
    for (const list of [this.problems, this.duplicates, this.otherRows]) list.sort(inFileOrder);
  }
}
