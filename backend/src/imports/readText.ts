import { isUtf8 } from 'node:buffer';
import { looksLikeDate } from '@sugarhouse/core/imports/cells/date';
import { IMPORT_LIMITS } from '@sugarhouse/core/imports/protocol';
import { ImportRefusal, quoted, refuseOver, type Sheet } from '@sugarhouse/core/imports/sheet';
import { isHeadingRow } from '@sugarhouse/core/imports/tables/headings';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_BYTES = 20_000;
const SAMPLE_ROWS = 60;
/** How é, è, É and ° come out when Mac Roman or code page 850 is read as Windows text. */
const GARBLED_ACCENT = /[a-z][ŽŠ‚]|[A-Z][Ž‚][a-z]|ƒ[a-z]|[¡ø]B(rix|x)/;

export const NOT_A_SPREADSHEET = 'is not a CSV, TSV or xlsx file. Save it as one of those.';

function decode(bytes: Buffer): string {
  // chardet takes seconds over megabytes, so it is shown the part where plain ASCII ends.
  const start = Math.max(0, bytes.findIndex((byte) => byte > 127) - SAMPLE_BYTES / 2);
  const encoding = isUtf8(bytes) ? 'utf8' : chardet.detect(bytes.subarray(start, start + SAMPLE_BYTES));
  if (!encoding || !iconv.encodingExists(encoding)) throw new ImportRefusal(NOT_A_SPREADSHEET);
  const text = iconv.decode(bytes, encoding);
  const garbled = encoding === 'utf8' ? null : GARBLED_ACCENT.exec(text);
  if (garbled) {
    throw new ImportRefusal(
      `has accents in an old Mac or DOS encoding, near ${quoted(text.slice(Math.max(0, garbled.index - 8), garbled.index + 8))}. Save it as “CSV UTF-8” or xlsx.`,
    );
  }
  return text;
}

/** The one under which headings and dates appear. Counting separators is misled by titles and decimal commas. */
function separatorOf(text: string): string {
  const scores = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, SAMPLE_BYTES), {
      delimiter,
      newline: '\n',
      preview: SAMPLE_ROWS,
    });
    const split = data.filter((cells) => cells.length > 1);
    const dated = split.filter((cells) => cells.some(looksLikeDate));
    return Number(split.some(isHeadingRow)) * SAMPLE_ROWS ** 2 + dated.length * SAMPLE_ROWS + split.length;
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))]!;
}

export function readText(bytes: Buffer): Sheet {
  const decoded = decode(bytes).replace(/\r\n?/g, '\n');
  const sample = decoded.slice(0, SAMPLE_BYTES);
  const unprintable = sample.match(/(?![\t\n])[\p{Cc}\uFFFD]/gu)?.length ?? 0;
  if (unprintable > 2 + sample.length / 30 || /^\s*(%PDF|[<{]|\[\s*[[{])/.test(sample)) {
    throw new ImportRefusal(NOT_A_SPREADSHEET);
  }

  const delimiter = separatorOf(decoded);
  // Papa Parse sees a quote only straight after the separator.
  const text = decoded.replace(new RegExp(`[${delimiter}] +"(?!")`, 'g'), `${delimiter}"`);
  const rows: string[][] = [];
  let rowCount = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data: cells, errors }) {
      // A lone quote, such as a ditto mark, would take the rows up to the next one for a single cell.
      if (errors.length > 0 || cells.some((cell) => cell.startsWith(delimiter) && cell.includes('\n'))) {
        throw new ImportRefusal(
          `has a quotation mark in row ${rowCount + 1} that is not closed. Remove it, or save the file again from a spreadsheet.`,
        );
      }
      const width = cells.findLastIndex(Boolean) + 1;
      refuseOver('columns', width);
      // A spreadsheet may write out a million empty rows after the last real one.
      if (width > 0) refuseOver('rows', rowCount);
      if (width > 0) rows[rowCount] = cells.slice(0, IMPORT_LIMITS.columns);
      rowCount++;
    },
  });
  return { name: '', rows: Array.from(rows, (cells) => cells ?? []) };
}
