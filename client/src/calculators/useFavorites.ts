import type { CalculatorId } from '@sugarhouse/core/calculators/citations';
import { usePreference } from '../state/hooks';

const NONE: CalculatorId[] = [];

/** Starred calculators, in the order they were starred. */
export function useFavorites(): [CalculatorId[], (id: CalculatorId) => void] {
  const [favorites, setFavorites] = usePreference('favoriteCalculators', NONE);
  const toggle = (id: CalculatorId): void =>
    setFavorites(favorites.includes(id) ? favorites.filter((other) => other !== id) : [...favorites, id]);
  return [favorites, toggle];
}
