export const SEA_LEVEL_INHG = 29.9213;

/** The vacuum that one foot of standing sap holds, or costs. */
export const INHG_PER_FOOT = 0.8826;

/** The pressure on site, from one that has been adjusted to sea level (standard atmosphere). */
export const stationPressure = (elevationFt: number, seaLevelInHg = SEA_LEVEL_INHG): number =>
  seaLevelInHg * (1 - 6.87559e-6 * elevationFt) ** 5.25588;

/** A fit to the IAPWS-IF97 steam equation, within 0.01 °F from 20 to 32 inHg. */
export function waterBoilingPointF(stationInHg: number): number {
  const x = Math.log(stationInHg / SEA_LEVEL_INHG);
  return 211.954 + 50.414 * x + 4.155 * x ** 2;
}
