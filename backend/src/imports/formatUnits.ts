// A cell that holds 850 may show "850 L". Its reader passes on only the number, which would be taken for gallons.
import { namesUnit } from '@sugarhouse/core/imports/cells/units';
import { wordsOf } from '@sugarhouse/core/imports/sheet';
import { attribute } from './sheetLayout';

const MAX_FORMAT_LENGTH = 255;
/** A format's last digit, then only literal text, padding and fill, up to the format for negative numbers. */
const AFTER_DIGITS = /^[^";]*?(?:[0#?]|General)((?:"[^"]*"|[\\_*].|[ $¢/])+)(?:;|$)/i;
const NUMBER_CELL =
  /<((?:\w+:)?c)( [^<>]*)>((?:<(?:\w+:)?f\b[^<>]*>(?:[^<]*<\/(?:\w+:)?f>)?)?<(?:\w+:)?v>)([-+.\de]+)</gi;

function unitShownBy(formatCode: string): string | undefined {
  const code = formatCode.replace(/&quot;|&#34;/g, '"').slice(0, MAX_FORMAT_LENGTH);
  const literal = AFTER_DIGITS.exec(code)?.[1] ?? '';
  const text = literal.replace(/"([^"]*)"|\\(.)|[_*]./g, '$1$2').trim();
  return namesUnit(wordsOf(text)) ? text : undefined;
}

/** By the number of each cell style. */
export function unitsOfStyles(stylesXml: string): (string | undefined)[] {
  const tagsIn = (list: string, name: string): string[] =>
    stylesXml
      .split(new RegExp(`</?(?:\\w+:)?${list}\\b`), 2)[1]
      ?.match(new RegExp(`<(?:\\w+:)?${name}\\b[^<>]*>`, 'g')) ?? [];
  const units = new Map(
    tagsIn('numFmts', 'numFmt').map((tag) => [
      attribute(tag, 'numFmtId'),
      unitShownBy(attribute(tag, 'formatCode') ?? ''),
    ]),
  );
  return tagsIn('cellXfs', 'xf').map((tag) => units.get(attribute(tag, 'numFmtId')));
}

/** Turns each number that shows a unit into text with that unit. The XML is in Latin-1, one character to a byte. */
export function withUnitsWritten(sheetXml: string, units: readonly (string | undefined)[]): string {
  if (!units.some(Boolean)) return sheetXml;
  return sheetXml.replace(NUMBER_CELL, (cell, name, attributes: string, toValue, number: string) => {
    const unit = units[Number(attribute(attributes, 's') ?? 0)];
    if (!unit || (attribute(attributes, 't') ?? 'n') !== 'n') return cell;
    // Three decimals could be read as thousands.
    const digits = String(Number(Number(number).toPrecision(14))).replace(/\.\d{3}$/, '$&0');
    const shown = Buffer.from(`${digits} ${unit}`).toString('latin1');
    return `<${name}${attributes.replace(/\bt="n"/, '')} t="str">${toValue}${shown}<`;
  });
}
