import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function MapEditorScreen(): ReactElement {
  return <Screen title="MapEditor">{null}</Screen>;
}
