import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function ImportSeasonsScreen(): ReactElement {
  return <Screen title="ImportSeasons">{null}</Screen>;
}
