import type { Place } from '@sugarhouse/core/maps/places/search';
import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useMemo } from 'react';

export type { Place };

/** Searches the bundled gazetteer, which loads with the first letter. `places` is undefined until it has. */
export function usePlaceSearch(typed: string): {
  places: Place[] | undefined;
  error: Error | null;
  retry: () => void;
} {
  const {
    data: search,
    error,
    refetch,
  } = useQuery({
    queryKey: ['gazetteer'],
    queryFn: async () => (await import('@sugarhouse/core/maps/places/search')).searchPlaces,
    enabled: typed !== '',
    staleTime: Infinity,
  });
  const query = useDeferredValue(typed);
  return { places: useMemo(() => search?.(query), [search, query]), error, retry: () => void refetch() };
}
