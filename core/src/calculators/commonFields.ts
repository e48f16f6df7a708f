import { BRIX, COUNT, FEET, GALLONS, PERCENT, VACUUM_INHG } from '../units/measures';
import { LEGAL_BRIX } from './colorClass';
import { MORE_OPTIONS } from './declaration';
import { AIR_PRESSURE, SYRUP_BRIX } from './measures';

export const SAP_VOLUME = { label: 'Sap volume', measure: GALLONS, min: 0.1, max: 1_000_000 } as const;
export const SYRUP_VOLUME = { label: 'Syrup volume', measure: GALLONS, min: 0.01, max: 100_000 } as const;
export const SAP_SUGAR = { label: 'Sap sugar', measure: BRIX, min: 0.5, max: 35 } as const;
export const SYRUP_DENSITY = { label: 'Syrup density', measure: SYRUP_BRIX, min: 60, max: 75 } as const;
export const TRANSMITTANCE = { label: 'Light transmittance', measure: PERCENT, min: 0, max: 100 } as const;
export const TAP_COUNT = { label: 'Taps', measure: COUNT, min: 1, max: 200_000, whole: true } as const;
export const GAUGE = { measure: VACUUM_INHG, min: 0, max: 29.9 } as const;
export const ELEVATION = { label: 'Elevation', measure: FEET, min: -500, max: 10_000 } as const;
export const STATION_PRESSURE = { label: 'Air pressure', measure: AIR_PRESSURE, min: 20, max: 32 } as const;

export const TARGET_DENSITY = {
  label: 'Target density',
  options: [
    { value: 66, label: '66.0 Brix' },
    { value: 66.9, label: '66.9 Brix' },
  ],
  default: 66,
  kept: true,
} as const;

export const LEGAL_MINIMUM = {
  label: 'Legal minimum',
  section: MORE_OPTIONS,
  measure: SYRUP_BRIX,
  ...LEGAL_BRIX,
  default: LEGAL_BRIX.min,
  kept: true,
  presets: [
    { label: 'USDA', value: LEGAL_BRIX.min },
    { label: 'Vermont', value: 66.9 },
  ],
} as const;
