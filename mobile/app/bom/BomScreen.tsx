import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function BomScreen(): ReactElement {
  return <Screen title="Bom">{null}</Screen>;
}
