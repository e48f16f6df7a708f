import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function MonitorScreen(): ReactElement {
  return <Screen title="Monitor">{null}</Screen>;
}
