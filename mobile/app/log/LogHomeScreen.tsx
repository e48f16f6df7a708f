import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function LogHomeScreen(): ReactElement {
  return <Screen title="Log">{null}</Screen>;
}
