import type { ReactElement } from 'react';
import { Page } from '@/components/layout/Page';

export default function BarrelsPage(): ReactElement {
  return <Page title="Barrels">This page is not built yet.</Page>;
}
