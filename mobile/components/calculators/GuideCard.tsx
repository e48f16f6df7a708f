import type { Calculator } from '@sugarhouse/core/calculators/declaration';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SKETCHES } from './sketches';

export function GuideCard({ sketch, best, avoid }: Calculator['guide']): ReactElement {
  return (
    <Card>
      {sketch && SKETCHES[sketch]}
      <Row flat icon={Check} tone="success" title="Best" subtitle={best} />
      <Row flat icon={X} tone="danger" title="Avoid" subtitle={avoid} />
    </Card>
  );
}
