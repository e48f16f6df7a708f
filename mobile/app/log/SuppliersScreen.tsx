import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function SuppliersScreen(): ReactElement {
  return <Screen title="Suppliers">{null}</Screen>;
}
