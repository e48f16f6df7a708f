import { OWN_WOODS_NAME } from '../../log/suppliers';
import { nameKey } from '../../maps/places/nameKey';
import { isNothing } from '../cells/quantity';
import { withoutVolumeUnit } from '../cells/units';
import { optionsOf, type Choice } from '../decisions';
import { clipped, filledTexts, oneLine, quoted, wordsOf } from '../sheet';
import { titleWords, type Column } from '../tables/guessColumns';
import { isDitto } from './dates';
import { RowFault, type TableReader } from './tableReader';

const MAX_NAME_LENGTH = 120;
const FROM_TITLES = '(titles)';
/** Any other, over one of several sheets or groups of rows, may be a supplier's. */
const USUAL_TITLE =
  /\d|\b(sap|seve|d?eau|logs?|loads?|data|daily|days?|runs?|collect\w*|season|own|totals?|summary|january|february|march|april|may)\b/;

function checked(name: string): string {
  if (name.length > MAX_NAME_LENGTH) throw new RowFault(`${quoted(name)} is too long for a name.`);
  const isSpreadsheetError = /^#[A-Z][A-Z/0]+[!?]?$/.test(name);
  if (isSpreadsheetError || nameKey(name) === '') throw new RowFault(`${quoted(name)} is not a name.`);
  return name;
}

/** Reads whose row it is: from its own cell, the row above, a title, or the user's answer. */
export class SupplierReader {
  private above = '';

  constructor(private readonly reader: TableReader) {}

  /** Call it for every row, so that a ditto mark means the row above even if that one was left out. */
  noteRow(): void {
    const text = this.written();
    if (!isNothing(text) && !isDitto(text)) this.above = text;
  }

  read(): string {
    return checked(
      oneLine(this.reader.column('supplier')?.samples.length ? this.inColumn() : this.ofTable()),
    );
  }

  ofHeading({ heading }: Column): string {
    return checked(withoutVolumeUnit(heading));
  }

  private written(): string {
    const [first, last] = [this.reader.text('firstName'), this.reader.text('supplier')];
    return isDitto(last) || isNothing(first) ? last : `${first} ${last}`.trim();
  }

  private inColumn(): string {
    const { reader, above } = this;
    const text = this.written();
    if (isDitto(text) && above) return above;
    if (!isNothing(text) && !isDitto(text)) return text;
    const options = optionsOf({ own: OWN_WOODS_NAME, above: 'The supplier above' });
    // A blank under a name is as often "the same again", and taking it for own sap would erase a debt.
    const choice = reader.decide('noSupplier', () => ({
      label: above ? 'Whose are the rows with no supplier?' : 'Rows with no supplier',
      detail: above ? `Row ${reader.row.number} has none, and comes after ${quoted(above)}.` : undefined,
      options,
      guess: above ? null : 'own',
    }));
    const name = (choice === 'above' && above) || OWN_WOODS_NAME;
    reader.doubts.push(choice === null ? 'No supplier.' : `No supplier, so it goes to ${name}.`);
    return name;
  }

  private ofTable(): string {
    const { reader } = this;
    const answer = reader.decide('supplier', () => this.describeTable());
    // The sap still counts in the preview. An open question keeps it from being imported as the producer's own.
    if (answer === null) return OWN_WOODS_NAME;
    return answer === FROM_TITLES ? reader.title.replace(/^supplier\s*:?\s*/i, '') || OWN_WOODS_NAME : answer;
  }

  /** With no supplier named, sap is the producer's own, unless the table holds money or may be titled with a supplier's name. */
  private describeTable(): Choice {
    const { reader } = this;
    const { supplierNames } = reader.reading;
    const { group, isBeside, rows, extraHeadingRows } = reader.table;
    const title = ` ${group ? wordsOf(group) : titleWords(reader.table)} `;
    const named = supplierNames.filter((name) => title.includes(` ${nameKey(name)} `));
    const holdsMoney = reader.columns('rate', 'value', 'paid').some(({ samples }) => samples.length > 0);
    const isBought =
      holdsMoney || named.length > 0 || / (bought|purchased?|supplier|achats?|achetee?) /.test(title);
    const hasLaterTitles = (): boolean => rows.some(({ cells }) => filledTexts(cells).length === 1);
    const mayBeName = (text: string): boolean => text !== '' && !USUAL_TITLE.test(wordsOf(text));
    const startsWithTitle = filledTexts(rows[0]!.cells).length === 1;
    const mayBeBought =
      isBought ||
      (reader.reading.sheetCount > 1 && mayBeName(reader.table.sheet)) ||
      (mayBeName(reader.title) &&
        (isBeside || startsWithTitle || (extraHeadingRows.length > 0 && hasLaterTitles())));
    const guess = named.length === 1 && !hasLaterTitles() ? named[0] : mayBeBought ? null : OWN_WOODS_NAME;
    const names = new Set([OWN_WOODS_NAME, ...named, reader.table.sheet, ...supplierNames].filter(Boolean));
    const options = [...names].map((name) => ({ value: name, label: name }));
    if (reader.title) {
      options.splice(1, 0, {
        value: FROM_TITLES,
        label: `The title above, such as ${quoted(clipped(reader.title, 30))}`,
      });
    }
    return {
      label: guess ? 'Supplier' : 'Who is the supplier?',
      detail: 'The table has no supplier column.',
      options,
      guess,
    };
  }
}
