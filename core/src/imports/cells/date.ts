import { textOf, type Cell } from '../sheet';
import { isBareNumber } from './quantity';

export type DateOrder = 'mdy' | 'dmy' | 'ymd';

export interface CalendarDay {
  year: number | null;
  month: number;
  day: number;
}

/** `parts` are numbers whose order the cell does not show, such as those of `3/4/25`. */
export type WrittenDate = { time: string | null } & (CalendarDay | { parts: string[] });

// English and French, without accents.
const MONTHS = [
  /^jan(uary|v|vier)?$/,
  /^(feb(ruary)?|fev(r|rier)?)$/,
  /^mar(ch|s)?$/,
  /^(apr(il)?|avr(il)?)$/,
  /^ma[yi]$/,
  /^(june?|juin)$/,
  /^(july?|juil(l|let)?)$/,
  /^(aug(ust)?|aout?)$/,
  /^sep(t|tember|tembre)?$/,
  /^oct(ober|obre)?$/,
  /^nov(ember|embre)?$/,
  /^dec(ember|embre)?$/,
];
const FILLER =
  /\b((mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?|lun(di)?|mardi|mer(credi)?|jeu(di)?|ven(dredi)?|sam(edi)?|dim(anche)?|of|the|le|at|a|[ap]m)\b\.?|(?<=\d)(st|nd|rd|th|er)\b|^mar\.? (?=\d+ [a-z]{3})/g;
const CLOCK = String.raw`(\d{1,2})(?: ?[:h] ?(\d\d)(?::(\d\d)(?:[.,]\d+)?)?|(?= ?[ap]\.?m)| ?h)(?: ?([ap])\.? ?m?\.?)?`;
const TIME_ALONE = new RegExp(`^${CLOCK}$`);
const TIME_AT_END = new RegExp(
  String.raw`(?:(?<=\d)t|[ ,])${CLOCK} ?(?:z|utc|gmt|[a-z][sd]t|[-+]\d\d:?(?:\d\d)?)?$`,
);

const MS_PER_DAY = 86_400_000;
const SERIAL_OF_1904 = 1462;
const SERIAL_OF_1970 = 25_569;
const SERIALS = { from: 18_264, to: 73_050 };
const MAX_LENGTH = 60;

const twoDigits = (value: number | string): string => String(value).padStart(2, '0');
const plain = (cell: Cell | undefined): string =>
  textOf(cell)
    .slice(0, MAX_LENGTH)
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/\s+/g, ' ')
    .toLowerCase();

function timeOf([, hours, minutes = '00', seconds = '00', half]: RegExpExecArray): string | null {
  const hour = half && Number(hours) <= 12 ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  return hour < 24 && minutes < '60' && seconds < '60' ? `${twoDigits(hour)}:${minutes}:${seconds}` : null;
}

/** A moment of a workbook, which has no zone, as `2025-03-09T14:30:00`. */
export const wallClockOf = (utcMs: number): string =>
  new Date(Math.round(utcMs / 1000) * 1000).toISOString().slice(0, 19);

/** `14:30:00` from `2:30 PM`, `14h30` or a spreadsheet's fraction of a day. */
export function parseTime(cell: Cell | undefined): string | null {
  const text = plain(cell);
  if (/^0\.\d{3,}$/.test(text)) return wallClockOf(Number(text) * MS_PER_DAY).slice(11);
  const match = TIME_ALONE.exec(text) ?? TIME_AT_END.exec(text);
  return match && timeOf(match);
}

export const monthNamed = (word: string): number => MONTHS.findIndex((name) => name.test(plain(word))) + 1;

export function fullYear(digits: string): number {
  if (digits.length === 4) return Number(digits);
  return digits.length === 2 ? Number(digits) + (digits >= '50' ? 1900 : 2000) : NaN;
}

function withMonthName(text: string): CalendarDay | null {
  // `Mar 14-15` is two days, not a day of 2015.
  if (/[a-z]\.? \d+ ?[-–&/+] ?\d\d?$/.test(text)) return null;
  const tokens = text.match(/[a-z]+|\d+/g) ?? [];
  const [word = '', ...otherWords] = tokens.filter((token) => /[a-z]/.test(token));
  const [first, second, ...more] = tokens.filter((token) => token !== word);
  const month = monthNamed(word);
  if (!month || !first || otherWords.length + more.length > 0) return null;
  if (first.length === 4) return second ? { year: Number(first), month, day: Number(second) } : null;
  if (second && tokens[2] === word) return null;
  return { year: second ? fullYear(second) : null, month, day: Number(first) };
}

/** The time is as the cell states it. A zone after it is not applied, since records keep the wall clock. */
export function parseDate(cell: Cell | undefined, countsFrom1904 = false): WrittenDate | null {
  const whole = plain(cell);
  if (/^\d{5}([.,]\d+)?$/.test(whole)) {
    const serial = Number(whole.replace(',', '.')) + (countsFrom1904 ? SERIAL_OF_1904 : 0);
    if (serial < SERIALS.from || serial > SERIALS.to) return null;
    return parseDate(wallClockOf((serial - SERIAL_OF_1970) * MS_PER_DAY).replace('T00:00:00', ''));
  }
  const clock = TIME_AT_END.exec(whole);
  const time = clock && timeOf(clock);
  const text = whole
    .slice(0, clock?.index)
    .replace(FILLER, ' ')
    .replace(/^[\s,'(]+|[\s,.()]+$/g, '')
    .replace(/^((?:19|20)\d\d)(\d\d)(\d\d)$/, '$1-$2-$3');

  const numeric = /^(\d{1,4}) ?([-/.–]| ) ?(\d{1,2})(?: ?\2 ?'?(\d{1,4}))?$/.exec(text);
  if (!numeric) {
    const day = withMonthName(text);
    return day && { ...day, time };
  }
  const [, first = '', , second = '', third] = numeric;
  if (first.length <= 2) {
    // A workbook's number 3.1 may have been typed as 3.10.
    return typeof cell === 'number'
      ? null
      : { parts: third ? [first, second, third] : [first, second], time };
  }
  return third ? { year: fullYear(first), month: Number(second), day: Number(third), time } : null;
}

/** Unlike `parseDate`, it does not take `45725` or `2.1` for one. */
export const looksLikeDate = (cell: Cell | undefined): boolean =>
  /\d/.test(textOf(cell)) && !isBareNumber(cell) && parseDate(cell) !== null;

const A_LEAP_YEAR = 2000;

/** Null if there is no such day. */
export function dayUnder(written: WrittenDate, order: DateOrder): CalendarDay | null {
  let found: CalendarDay;
  if ('parts' in written) {
    const places = written.parts.length === 2 ? order.replace('y', '') : order;
    const [year, month, day] = [...'ymd'].map((part) => written.parts[places.indexOf(part)]);
    found = { year: year ? fullYear(year) : null, month: Number(month), day: Number(day) };
  } else {
    found = written;
  }
  const probe = new Date(Date.UTC(found.year ?? A_LEAP_YEAR, found.month - 1, found.day));
  return probe.getUTCMonth() === found.month - 1 && probe.getUTCDate() === found.day ? found : null;
}

export const isoDay = (year: number, { month, day }: CalendarDay): string =>
  `${year}-${twoDigits(month)}-${twoDigits(day)}`;
