import { wallClockOf } from '@sugarhouse/core/imports/cells/date';
import { IMPORT_LIMITS } from '@sugarhouse/core/imports/protocol';
import { ImportRefusal, refuseOver, textOf, type Cell, type Sheet } from '@sugarhouse/core/imports/sheet';
import { strFromU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { unitsOfStyles, withUnitsWritten } from './formatUnits';
import { NOT_A_SPREADSHEET } from './readText';
import { columnNumber, fillDown, layoutsOf } from './sheetLayout';

const FILLED_CELL =
  /<(?:\w+:)?c [^<>]*?\br="([A-Z]{1,3})(\d+)"[^<>]*[^/<>]>|<(?:\w+:)?c r="([A-Z]{1,3})(\d+)">/g;
const FORMULA_WITH_NO_RESULT = /(<c r="\w+"(?: s="\d+")?)><f>[^<]*<\/f>(?:<v ?\/>|<v><\/v>)?<\/c>/g;
const ROW_NUMBER = /<(?:\w+:)?row [^<>]*?\br="(\d{8,})"/;

function unpack(bytes: Uint8Array): Record<string, Uint8Array> {
  let size = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/^xl\/.*\.(xml|rels)$/.test(name)) return false;
      size += originalSize;
      if (size <= IMPORT_LIMITS.unpackedBytes) return true;
      throw new ImportRefusal(`unpacks to over ${IMPORT_LIMITS.unpackedBytes / 1e6} MB. Split it by season.`);
    },
  });
  if (!parts['xl/workbook.xml']) throw new ImportRefusal(NOT_A_SPREADSHEET);
  return parts;
}

/** Measures each sheet before the reader fills in its whole rectangle, and mends what the reader gets wrong. */
function prepare(parts: Record<string, Uint8Array>): Uint8Array {
  const units = unitsOfStyles(strFromU8(parts['xl/styles.xml'] ?? new Uint8Array()));
  let rows = 0;
  for (const [name, part] of Object.entries(parts)) {
    const xml = Buffer.from(part.buffer, part.byteOffset, part.length).toString('latin1');
    if (ROW_NUMBER.test(xml)) refuseOver('rows', Infinity);
    let lastRow = 0;
    for (const [, a, b, letters = a!, row = b] of xml.matchAll(FILLED_CELL)) {
      lastRow = Math.max(lastRow, Number(row));
      refuseOver('columns', columnNumber(letters));
      refuseOver('rows', rows + lastRow - 1);
    }
    rows += lastRow;
    // It would give `#REF!` and a formula with no result as empty cells, and take LibreOffice's 1904 dates as four years earlier.
    const mended = withUnitsWritten(xml, units)
      .replace(/(<(?:\w+:)?c [^<>]*?)\bt="e"/g, '$1t="str"')
      .replace(FORMULA_WITH_NO_RESULT, '$1 t="str"><v>#UNCALCULATED!</v></c>')
      .replace('date1904="true"', 'date1904="1"');
    if (mended !== xml) parts[name] = Buffer.from(mended, 'latin1');
  }
  return zipSync(parts, { level: 0 });
}

/** The reader gives a date cell as that wall-clock time in UTC, and a time alone as one on a day before 1905. */
function cellOf(value: unknown): Cell {
  if (!(value instanceof Date)) return typeof value === 'boolean' ? String(value) : (value as Cell);
  if (Number.isNaN(value.getTime())) return '#DATE!';
  const moment = wallClockOf(value.getTime());
  const isTimeAlone = /^(1899-12-3.|1904-01-01)/.test(moment);
  return isTimeAlone ? moment.slice(11) : moment.replace('T00:00:00', '');
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const parts = unpack(bytes);
    const sheets = await readXlsxFile(new Blob([prepare(parts) as Uint8Array<ArrayBuffer>]));
    const layouts = layoutsOf(parts);
    const countsFrom1904 = strFromU8(parts['xl/workbook.xml']!).includes('date1904="1"');
    return sheets.map(({ sheet, data = [] }, index) => {
      const rows = data.map((row) => row.map(cellOf));
      for (const merge of layouts[index]?.merges ?? []) fillDown(rows, merge);
      return { name: textOf(sheet), isHidden: layouts[index]?.isHidden, countsFrom1904, rows };
    });
  } catch (error) {
    if (error instanceof ImportRefusal) throw error;
    throw new ImportRefusal('is damaged or cut off. Open it in a spreadsheet and save it again.', {
      cause: error,
    });
  }
}
