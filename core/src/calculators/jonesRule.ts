import { sugarPerVolume } from './sucrose';

/** The two syrup densities that the revised Jones rule has a constant for. */
export type TargetBrix = 66 | 66.9;

export const JONES_CONSTANTS: Record<TargetBrix, number> = { 66: 87, 66.9: 88.1 };

/** Above this the short rule is over 1 % out, and the sugar balance is the better figure. */
export const RAW_SAP_MAX_BRIX = 4;

/** Volumes of sap for one of syrup, by the revised Jones rule. */
export const jonesRatio = (sapBrix: number, targetBrix: TargetBrix = 66): number =>
  JONES_CONSTANTS[targetBrix] / sapBrix;

/** The same ratio from a sugar balance, which stays right for concentrate. */
export const exactRatio = (sapBrix: number, targetBrix = 66): number =>
  sugarPerVolume(targetBrix) / sugarPerVolume(sapBrix);

/** The Jones rule for raw sap and the sugar balance for concentrate, for sums that build on a ratio. */
export const workingRatio = (sapBrix: number, targetBrix: TargetBrix = 66): number =>
  sapBrix > RAW_SAP_MAX_BRIX ? exactRatio(sapBrix, targetBrix) : jonesRatio(sapBrix, targetBrix);
