import { BARREL_GRADES, type Barrel, type BarrelGrade } from '../../records/barrel';
import type { Load } from '../../records/load';
import { OWN_WOODS_ID } from '../../records/supplier';
import { syrupTotals, type SyrupTotals } from '../barrels/figures';
import { sapTotals, type SapTotals } from '../sapTotals';

export interface GradeTotals extends SyrupTotals {
  grade: BarrelGrade;
  /** Of the season's syrup, 0 to 1. */
  share: number;
}

export interface SeasonStats {
  sap: SapTotals;
  syrup: SyrupTotals;
  /** The grades that were made, lightest first. */
  byGrade: GradeTotals[];
  /** All syrup over the season's taps. Null at 0 taps. */
  gallonsPerTap: number | null;
  /** Only the syrup that own sap accounts for. Null at 0 taps, and where no sap was bought. */
  ownWoodsGallonsPerTap: number | null;
}

/** Own sap's share of the sugar received. A load with no Brix is taken to be average. */
function ownShareOfSugar(ownLoads: readonly Load[], all: SapTotals): number {
  const usualBrix = all.averageBrix ?? 1;
  const ownSugar = ownLoads.reduce((sum, { gallons, brix }) => sum + gallons * (brix ?? usualBrix), 0);
  return ownSugar / (all.gallons * usualBrix);
}

export function seasonStats(
  loads: readonly Load[],
  barrels: readonly Barrel[],
  tapCount: number,
): SeasonStats {
  const sap = sapTotals(loads);
  const syrup = syrupTotals(barrels);
  const byGrade = BARREL_GRADES.map((grade) => {
    const totals = syrupTotals(barrels.filter((barrel) => barrel.grade === grade));
    return { grade, ...totals, share: totals.gallons / syrup.gallons };
  }).filter(({ barrelCount }) => barrelCount > 0);

  const gallonsPerTap = tapCount > 0 ? syrup.gallons / tapCount : null;
  const ownLoads = loads.filter(({ supplierId }) => supplierId === OWN_WOODS_ID);
  // With no own sap logged, the woods' share is unknown and not 0.
  const ownWoodsGallonsPerTap =
    gallonsPerTap !== null && ownLoads.length > 0 && ownLoads.length < loads.length
      ? gallonsPerTap * ownShareOfSugar(ownLoads, sap)
      : null;
  return { sap, syrup, byGrade, gallonsPerTap, ownWoodsGallonsPerTap };
}
