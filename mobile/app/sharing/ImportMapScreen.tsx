import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function ImportMapScreen(): ReactElement {
  return <Screen title="ImportMap">{null}</Screen>;
}
