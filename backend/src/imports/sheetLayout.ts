// What a workbook shows that its reader does not pass on: hidden sheets and merged cells.
import { looksLikeDate } from '@sugarhouse/core/imports/cells/date';
import { isBareNumber } from '@sugarhouse/core/imports/cells/quantity';
import type { Cell } from '@sugarhouse/core/imports/sheet';
import { strFromU8 } from 'fflate';

/** Counted from 0. */
interface Merge {
  column: number;
  firstRow: number;
  lastRow: number;
}

const MERGE = /<(?:\w+:)?mergeCell ref="([A-Z]{1,3})(\d+):[A-Z]{1,3}(\d+)"/g;

export const columnNumber = (letters: string): number =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

export const attribute = (tag: string, name: string): string | undefined =>
  new RegExp(`[\\s:]${name}="([^"]*)"`).exec(tag)?.[1];

/** In the order of the workbook's worksheets. */
export function layoutsOf(parts: Record<string, Uint8Array>): { isHidden: boolean; merges: Merge[] }[] {
  const xmlOf = (name: string): string => strFromU8(parts[`xl/${name}`] ?? new Uint8Array());
  const links = xmlOf('_rels/workbook.xml.rels').match(/<Relationship [^<>]*\/worksheet"[^<>]*>/g) ?? [];
  const targets = new Map(links.map((link) => [attribute(link, 'Id'), attribute(link, 'Target')]));
  return (xmlOf('workbook.xml').match(/<(?:\w+:)?sheet [^<>]*>/g) ?? []).flatMap((tag) => {
    const target = targets.get(attribute(tag, 'id'));
    if (!target) return [];
    const merges = [...xmlOf(target.replace(/^\/xl\//, '')).matchAll(MERGE)].map(
      ([, letters, first, last]) => ({
        column: columnNumber(letters!) - 1,
        firstRow: Number(first) - 1,
        lastRow: Number(last) - 1,
      }),
    );
    return [{ isHidden: /hidden/i.test(attribute(tag, 'state') ?? ''), merges }];
  });
}

/** A date or name merged down several records is each one's. A figure is not, or it would be counted again. */
export function fillDown(rows: Cell[][], { column, firstRow, lastRow }: Merge): void {
  const cell = rows[firstRow]?.[column];
  if (typeof cell !== 'string' || (/^\W*\d/.test(cell) && !looksLikeDate(cell))) return;
  for (let row = firstRow + 1; row <= lastRow && rows[row]?.[column] === null; row++) {
    if (rows[row]!.some(isBareNumber)) rows[row]![column] = cell;
  }
}
