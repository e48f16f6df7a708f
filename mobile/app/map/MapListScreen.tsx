import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function MapListScreen(): ReactElement {
  return <Screen title="Maps">{null}</Screen>;
}
