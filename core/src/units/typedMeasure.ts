import { toShown, type Unit } from './measures';

/** A stored value as a form shows it. One typed in this unit comes back digit for digit; a converted one is rounded. */
export function measureAsTyped(stored: number, unit: Unit): string {
  const shown = toShown(stored, unit);
  const typed = Number(shown.toFixed(Math.max(3, unit.decimals)));
  return String(Math.abs(typed - shown) < 1e-9 ? typed : Number(shown.toFixed(unit.decimals)));
}
