import { create } from 'qrcode';

/** How much damage a code survives, from about 7% (L) to 30% (H). More protection makes a denser code. */
export type ErrorCorrection = 'L' | 'M' | 'Q' | 'H';

/** The blank border that the QR standard asks for, in modules. */
export const QUIET_MODULES = 4;

export const qrModules = (value: string, level: ErrorCorrection): { size: number; data: Uint8Array } =>
  create(value, { errorCorrectionLevel: level }).modules;

/** The side of a code in modules. Naming a mask skips the search for the best one, which is most of the work. */
export const qrSide = (value: string, level: ErrorCorrection): number =>
  create(value, { errorCorrectionLevel: level, maskPattern: 0 }).modules.size;
