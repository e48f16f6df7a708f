import type { Barrel } from '../../records/barrel';
import type { Load } from '../../records/load';
import type { Payment } from '../../records/payment';
import type { Supplier } from '../../records/supplier';
import type { Reading } from '../rows/tableReader';

/** What the account holds, in every season. */
export interface StoredLog {
  suppliers: readonly Supplier[];
  loads: readonly Load[];
  payments: readonly Payment[];
  /** Deleted ones too, since they keep their lot codes. */
  barrels: readonly Barrel[];
}

export const EMPTY_LOG: StoredLog = { suppliers: [], loads: [], payments: [], barrels: [] };

export interface Planning extends Reading {
  log: StoredLog;
  importId: string;
  /** A hash that is fit to be a record's id. */
  digest: (text: string) => string;
}
