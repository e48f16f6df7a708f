import { formatNumber } from '@sugarhouse/core/units/format';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';

interface Props<Item> {
  title: string;
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactNode;
  /** How many show at first. */
  first: number;
  action?: ReactNode;
  form?: boolean;
}

const STEP = 50;

/** A card of items that may number thousands. It draws nothing for none. */
export function ListCard<Item>({ items, renderItem, first, ...card }: Props<Item>): ReactElement | null {
  const [shown, setShown] = useState(first);
  const more = Math.min(STEP, items.length - shown);
  if (items.length === 0) return null;
  return (
    <Card {...card}>
      {items.slice(0, shown).map(renderItem)}
      {more > 0 && (
        <Button
          label={shown === 0 ? 'Show' : `Show ${formatNumber(more)} more`}
          spokenLabel={`Show ${more} more: ${card.title}`}
          look="quiet"
          onPress={() => setShown(shown + STEP)}
        />
      )}
    </Card>
  );
}
