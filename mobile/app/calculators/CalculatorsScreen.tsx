import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function CalculatorsScreen(): ReactElement {
  return <Screen title="Calculators">{null}</Screen>;
}
