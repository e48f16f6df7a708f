import type { Barrel } from '../../records/barrel';
import type { UnitSystem } from '../../units/measures';
import { checkEntry, type EntryReading } from '../entry';
import { syrupTotals, type SyrupTotals } from './figures';
import { readPrice } from './price';
import { whereaboutsErrors, withStatus } from './status';

/** The form that ships one barrel or several, as typed. An empty price leaves each barrel its own. */
export interface ShipmentEntry {
  destination: string;
  shippedOn: string;
  price: string;
}

export interface ShipmentReading extends EntryReading<Barrel[], keyof ShipmentEntry> {
  totals: SyrupTotals;
}

/** Barrels that were all set aside for one buyer start with that buyer. */
export function blankShipmentEntry(barrels: readonly Barrel[], today: string): ShipmentEntry {
  const [buyer = '', ...others] = new Set(barrels.map(({ destination }) => destination));
  return { destination: others.length === 0 ? buyer : '', shippedOn: today, price: '' };
}

const FORM_FIELDS = { destination: 'destination', shippedOn: 'shippedOn', pricePerLb: 'price' } as const;

/** All the barrels ship, or none does. */
export function readShipmentEntry(
  entry: ShipmentEntry,
  barrels: readonly Barrel[],
  system: UnitSystem,
): ShipmentReading {
  const price = readPrice(entry.price, system);
  const shipped = barrels.map((barrel) => ({
    ...withStatus(barrel, 'shipped', entry.shippedOn),
    destination: entry.destination.trim(),
    pricePerLb: price.value ?? barrel.pricePerLb,
  }));
  const totals = syrupTotals(shipped);
  for (const barrel of shipped) {
    const { destination, shippedOn } = whereaboutsErrors(barrel);
    const { draft, errors } = checkEntry<Barrel, keyof ShipmentEntry>(barrel, FORM_FIELDS, {
      destination,
      shippedOn: shippedOn && `Lot ${barrel.lotCode}: ${shippedOn}`,
      price: price.error,
    });
    if (!draft) return { draft: null, errors, totals };
  }
  return { draft: shipped, errors: {}, totals };
}
