import type { Barrel, BarrelStatus } from '../../records/barrel';
import type { RecordProblem } from '../../records/record';

type Whereabouts = Pick<Barrel, 'filledOn' | 'status' | 'storedOn' | 'shippedOn' | 'destination'>;

/** Moves a barrel to `status` on `day`. Moving it back drops the dates of the steps undone. */
export function withStatus<Moved extends Whereabouts>(
  barrel: Moved,
  status: BarrelStatus,
  day: string,
): Moved {
  if (status === 'packed') return { ...barrel, status, storedOn: null, shippedOn: null };
  if (status === 'stored') return { ...barrel, status, storedOn: barrel.storedOn ?? day, shippedOn: null };
  return { ...barrel, status, shippedOn: day };
}

export interface Shipment {
  destination: string;
  shippedOn: string;
  /** Null leaves each barrel's own price. */
  pricePerLb: number | null;
}

export const shipped = (barrel: Barrel, { destination, shippedOn, pricePerLb }: Shipment): Barrel => ({
  ...withStatus(barrel, 'shipped', shippedOn),
  destination: destination.trim(),
  pricePerLb: pricePerLb ?? barrel.pricePerLb,
});

/** What a producer must fix before saving. Imported barrels may lack these, so the record itself allows them. */
export function whereaboutsProblems(barrel: Whereabouts): RecordProblem[] {
  const { filledOn, storedOn, shippedOn } = barrel;
  const problems: RecordProblem[] = [];
  if (storedOn !== null && storedOn < filledOn) {
    problems.push({ field: 'storedOn', message: 'It cannot be stored before it was filled.' });
  }
  if (shippedOn !== null && shippedOn < filledOn) {
    problems.push({ field: 'shippedOn', message: 'It cannot ship before it was filled.' });
  } else if (shippedOn !== null && storedOn !== null && shippedOn < storedOn) {
    problems.push({ field: 'shippedOn', message: 'It cannot ship before it was stored.' });
  }
  if (barrel.status === 'shipped' && barrel.destination.trim() === '') {
    problems.push({ field: 'destination', message: 'Enter where it went.' });
  }
  return problems;
}
