import type { Barrel, BarrelStatus } from '../../records/barrel';
import type { EntryErrors } from '../entry';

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

/** What must be fixed before saving. An imported barrel may have shipped to no known buyer, and stays editable. */
export function whereaboutsErrors(
  { filledOn, status, storedOn, shippedOn, destination }: Whereabouts,
  original?: Whereabouts,
): EntryErrors<'storedOn' | 'shippedOn' | 'destination'> {
  const errors: ReturnType<typeof whereaboutsErrors> = {};
  if (storedOn !== null && storedOn < filledOn) errors.storedOn = 'It cannot be stored before it was filled.';
  if (shippedOn !== null && shippedOn < (storedOn ?? filledOn)) {
    errors.shippedOn = `It cannot ship before it was ${storedOn === null ? 'filled' : 'stored'}.`;
  }
  const neverHadBuyer = original?.status === 'shipped' && original.destination === '';
  if (status === 'shipped' && destination === '' && !neverHadBuyer)
    errors.destination = 'Enter where it went.';
  return errors;
}
