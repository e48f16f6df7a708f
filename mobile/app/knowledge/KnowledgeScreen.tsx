import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function KnowledgeScreen(): ReactElement {
  return <Screen title="Knowledge">{null}</Screen>;
}
