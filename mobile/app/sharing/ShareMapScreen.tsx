import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function ShareMapScreen(): ReactElement {
  return <Screen title="ShareMap">{null}</Screen>;
}
