export type ColorClass = 'golden' | 'amber' | 'dark' | 'veryDark';

/** USDA 2015, lightest first. Only lower bounds are used, so that 74.95 has a class. */
export const COLOR_CLASSES: Record<ColorClass, { name: string; taste: string; minTransmittancePct: number }> =
  {
    golden: { name: 'Golden', taste: 'delicate', minTransmittancePct: 75 },
    amber: { name: 'Amber', taste: 'rich', minTransmittancePct: 50 },
    dark: { name: 'Dark', taste: 'robust', minTransmittancePct: 25 },
    veryDark: { name: 'Very dark', taste: 'strong', minTransmittancePct: 0 },
  };
export const COLOR_CLASS_ORDER = Object.keys(COLOR_CLASSES) as ColorClass[];

export const colorClassOf = (transmittancePct: number): ColorClass =>
  COLOR_CLASS_ORDER.find((id) => transmittancePct >= COLOR_CLASSES[id].minTransmittancePct) ?? 'veryDark';

/** The federal band. Vermont raises the minimum to 66.9. */
export const LEGAL_BRIX = { min: 66, max: 68.9 } as const;

export type DensityVerdict = 'light' | 'legal' | 'heavy';

export function densityVerdict(brix: number, minimumBrix: number = LEGAL_BRIX.min): DensityVerdict {
  if (brix < minimumBrix) return 'light';
  return brix > LEGAL_BRIX.max ? 'heavy' : 'legal';
}
