import type { Barrel } from '../../records/barrel';
import { formatDay } from '../../units/dates';
import { formatMeasure } from '../../units/format';
import { POUNDS, type UnitSystem } from '../../units/measures';
import { formatBrix } from '../arithmetic';
import { netLb } from './figures';
import { GRADE_NAMES, STATUS_NAMES } from './names';
import { formatPrice } from './price';

/** Enough of a barrel to tell its versions apart. */
export const describeBarrel = (barrel: Barrel, system: UnitSystem): string =>
  [
    GRADE_NAMES[barrel.grade],
    `${formatBrix(barrel.brix)} Brix`,
    `${formatMeasure(netLb(barrel), POUNDS, system)} net`,
    `filled ${formatDay(barrel.filledOn, 'MMM d')}`,
    STATUS_NAMES[barrel.status],
    barrel.destination,
    barrel.pricePerLb !== null && formatPrice(barrel.pricePerLb, system),
  ]
    .filter(Boolean)
    .join(' · ');
