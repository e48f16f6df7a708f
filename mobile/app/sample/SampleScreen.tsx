import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function SampleScreen(): ReactElement {
  return <Screen title="Sample">{null}</Screen>;
}
