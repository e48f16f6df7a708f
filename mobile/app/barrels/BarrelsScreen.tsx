import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function BarrelsScreen(): ReactElement {
  return <Screen title="Barrels">{null}</Screen>;
}
