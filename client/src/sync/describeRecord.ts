import type { SyncedRecord } from '@sugarhouse/core/records/record';
import { formatDay } from '@sugarhouse/core/units/dates';
import { formatCents, formatMeasure } from '@sugarhouse/core/units/format';
import { GALLONS, type UnitSystem } from '@sugarhouse/core/units/measures';

function nameOf(record: SyncedRecord, units: UnitSystem): string {
  switch (record.kind) {
    case 'load':
      return `Load of ${formatMeasure(record.gallons, GALLONS, units)}, ${formatDay(record.at)}`;
    case 'payment':
      return `Payment of ${formatCents(record.amountCents)}, ${formatDay(record.at)}`;
    case 'barrel':
      return `Barrel ${record.lotCode}`;
    case 'season':
      return `Tap count for ${record.year}`;
    case 'profile':
      return 'Producer details';
    case 'supplier':
    case 'map':
    case 'line':
    case 'pin':
    case 'area':
      return `${record.kind.charAt(0).toUpperCase()}${record.kind.slice(1)} ${record.name}`.trim();
    default:
      return 'Bill of materials setting';
  }
}

/** A record in a few words, for the list of changes that wait for the server. */
export const describeRecord = (record: SyncedRecord, units: UnitSystem): string =>
  `${nameOf(record, units)}${record.deleted ? ' (deleted)' : ''}`;
