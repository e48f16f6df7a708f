import type { Barrel } from '../../records/barrel';
import type { Profile } from '../../records/profile';
import { formatDay } from '../../units/dates';
import { formatMeasure, formatNumber } from '../../units/format';
import { GALLONS, POUNDS, type UnitSystem } from '../../units/measures';
import { formatBrix } from '../arithmetic';
import { netLb, syrupGallons } from './figures';
import { fitText, LINE_HEIGHT } from './fitText';
import { labelCodeOf } from './labelCode';
import { gradeStatement } from './names';

/** 4 x 6 inches, in points. Every position below is in points. */
export const LABEL_SIZE = { width: 288, height: 432 } as const;
/** The same label at 300 dots per inch. */
export const LABEL_IMAGE_SIZE = { width: 1200, height: 1800 } as const;

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** One line of text, centered in its box. */
export interface LabelLine extends Box {
  text: string;
  size: number;
  bold: boolean;
  /** White, on one of the black bars. */
  reversed: boolean;
}

/** The printed page and the image are both drawn from this, so they cannot differ. */
export interface LabelLayout {
  title: string;
  bars: Box[];
  lines: LabelLine[];
  qr: Box & { value: string };
}

const MARGIN = 12;
const INNER = LABEL_SIZE.width - 2 * MARGIN;
const THIRD = INNER / 3;
const RULE = 1.5;
const QR_LEFT = MARGIN + INNER / 2;
const PADDING = 5;

const box = (left: number, top: number, width: number, height: number): Box => ({ left, top, width, height });
const row = (top: number, height: number): Box => box(MARGIN, top, INNER, height);

function write(
  text: string,
  area: Box,
  maxSize: number,
  { bold = true, reversed = false } = {},
): LabelLine[] {
  const { size, lines } = fitText(text, { ...area, width: area.width - 2 * PADDING }, maxSize);
  const height = size * LINE_HEIGHT;
  const top = area.top + (area.height - lines.length * height) / 2;
  return lines.map((line, i) => ({
    ...area,
    top: top + i * height,
    height,
    text: line,
    size,
    bold,
    reversed,
  }));
}

const cell = (caption: string, value: string, area: Box, maxSize = 17): LabelLine[] => [
  ...write(caption, { ...area, top: area.top + 5, height: 11 }, 8.5, { bold: false }),
  ...write(value, { ...area, top: area.top + 16, height: area.height - 19 }, maxSize),
];

function heading({ producerName, address }: Pick<Profile, 'producerName' | 'address'>): LabelLine[] {
  const product = 'PURE MAPLE SYRUP';
  if ((producerName + address).trim() === '') return write(product, row(MARGIN, 80), 22);
  return [
    ...write(product, row(17, 14), 11),
    ...write(producerName, row(31, 26), 20),
    ...write(address, row(57, 32), 11, { bold: false }),
  ];
}

export function layOutLabel(
  barrel: Barrel,
  producer: Pick<Profile, 'producerName' | 'address'>,
  units: UnitSystem,
): LabelLayout {
  const grade = gradeStatement(barrel.grade);
  const weight = (lb: number): string => formatMeasure(lb, POUNDS, units);
  const light = barrel.lightTransPct === null ? '–' : `${formatNumber(barrel.lightTransPct, 2)}%`;
  const third = (column: number, top: number): Box => box(MARGIN + column * THIRD, top, THIRD, 42);
  const besideQr = (top: number): Box => box(MARGIN, top, INNER / 2, 66);
  return {
    title: `Lot ${barrel.lotCode}`,
    bars: [
      row(92, 64),
      ...[MARGIN, 204, 246, 288, 420 - RULE].map((top) => row(top, RULE)),
      box(MARGIN, 354, INNER / 2, RULE),
      ...[MARGIN, MARGIN + INNER - RULE].map((left) => box(left, MARGIN, RULE, 408)),
      ...[1, 2].map((column) => box(MARGIN + column * THIRD, 204, RULE, 84)),
      box(QR_LEFT, 288, RULE, 132),
    ],
    lines: [
      ...heading(producer),
      ...write('LOT', row(96, 11), 9, { reversed: true }),
      ...write(barrel.lotCode, row(103, 53), 44, { reversed: true }),
      ...write(grade.title, row(160, 26), 21),
      ...write(grade.detail, row(185, 15), 11, { bold: false }),
      ...cell('BRIX', formatBrix(barrel.brix), third(0, 204)),
      ...cell('LIGHT', light, third(1, 204)),
      ...cell('VOLUME', formatMeasure(syrupGallons(barrel), GALLONS, units), third(2, 204)),
      ...cell('GROSS', weight(barrel.grossLb), third(0, 246)),
      ...cell('TARE', weight(barrel.tareLb), third(1, 246)),
      ...cell('NET', weight(netLb(barrel)), third(2, 246)),
      ...cell('FILLED', formatDay(barrel.filledOn), besideQr(288)),
      ...cell('DRUM', barrel.drumNumber.trim() || '–', besideQr(354), 24),
    ],
    qr: { ...box(QR_LEFT + 2, 290, 128, 128), value: labelCodeOf(barrel) },
  };
}
