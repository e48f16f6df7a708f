import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function CalculatorScreen(): ReactElement {
  return <Screen title="Calculator">{null}</Screen>;
}
