import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';

const FIRST = 5;
const MORE = 50;

/** The start of a list inside a card, and the button that lengthens it. */
export function useShowMore<Item>(items: readonly Item[], noun: string): [Item[], ReactElement | null] {
  const [limit, setLimit] = useState(FIRST);
  const hidden = items.length - limit;
  const button = (
    <Button label={`Show more ${noun} (${hidden})`} look="quiet" onPress={() => setLimit(limit + MORE)} />
  );
  return [items.slice(0, limit), hidden > 0 ? button : null];
}
