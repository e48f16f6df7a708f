import { apportion, compareNumbers, roundUp } from '../../arithmetic';
import { pumpCfmFor } from '../../calculators/pumpRule';
import type { LocalPlane, PlanePoint } from '../../maps/geodesy';
import { Nearby } from '../../maps/nearby';
import type { Pin } from '../../records/map';
import type { Settings } from '../settings';

/** A tank or a pump house: where sap ends up. */
export interface Outlet {
  pin: Pin;
  point: PlanePoint;
  /** Taps whose lines arrive here. */
  taps: number;
  /** Taps that its pump or tank is sized for, which may arrive at a neighbour. */
  servedTaps: number;
  /** A pump house has a tank beside it, or a tank a pump house. */
  paired: boolean;
}

/** A pump house and a tank this close work as one station. */
const STATION_M = 45;

export const findOutlets = (pins: readonly Pin[], plane: LocalPlane): Outlet[] =>
  pins
    .filter(({ type }) => type === 'pumpHouse' || type === 'tank')
    .map((pin) => ({ pin, point: plane.toXY([pin.lat, pin.lon]), taps: 0, servedTaps: 0, paired: false }))
    .sort((one, other) => compareNumbers(one.point, other.point) || (one.pin.id < other.pin.id ? -1 : 1));

export const isOnVacuum = ({ pin, paired }: Outlet): boolean => pin.type === 'pumpHouse' || paired;

/** Sizes the tanks beside a pump house for that pump house's taps, and a pump beside a tank for the tank's. */
export function pairOutlets(outlets: Outlet[]): void {
  const nearby = new Nearby(outlets, ({ point }) => [point]);
  for (const outlet of outlets) {
    outlet.servedTaps += outlet.taps;
    // A tank with lines of its own, beside a pump house with lines of its own, is a separate gravity system.
    const partners = nearby
      .within(outlet.point, STATION_M)
      .filter(
        ({ pin, taps }) => pin.type !== outlet.pin.type && (outlet.pin.type === 'pumpHouse' || taps === 0),
      );
    outlet.paired = partners.length > 0;
    const shares = apportion(
      outlet.taps,
      partners.map(() => 1),
    );
    partners.forEach((partner, index) => (partner.servedTaps += shares[index]!));
  }
}

export const pumpCfmNeeded = (taps: number, settings: Settings): number =>
  pumpCfmFor(taps, settings.cfmPer100Taps);

export const tankGallonsNeeded = (taps: number, settings: Settings): number =>
  roundUp(taps * settings.tankGalPerTap);
