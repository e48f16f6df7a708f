import { clipped } from '../sheet';
import type { DateReader } from './dates';
import type { SupplierReader } from './supplierName';
import type { TableReader } from './tableReader';

export interface RowReaders {
  reader: TableReader;
  dates: DateReader;
  suppliers: SupplierReader;
}

/** Text for a field that holds at most `length` characters. */
export function fitted(reader: TableReader, text: string, length: number): string {
  if (text.length > length) reader.doubts.push(`A text is cut to ${length} characters.`);
  return clipped(text, length);
}

export const noteOf = (reader: TableReader): string => fitted(reader, reader.text('note'), 2000);
