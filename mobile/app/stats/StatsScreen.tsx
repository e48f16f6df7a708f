import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function StatsScreen(): ReactElement {
  return <Screen title="Stats">{null}</Screen>;
}
